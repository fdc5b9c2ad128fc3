import { HOUR, phone, STAFF_ROLES } from '@lukoshko/core';
import { openSession } from '@lukoshko/server/api/auth/sessions';
import type { Server } from '@lukoshko/server/server';
import { z } from 'zod';
import { remember } from './memory';
import { testEmployee } from './staff';
import type { MovableClock, Outbox } from './stand-ins';

const smsQuery = z.object({ phone: phone.optional() });
const clockBody = z.object({ advanceHours: z.number().min(0).max(200_000) });
const tokenBody = z.object({ role: z.enum(STAFF_ROLES) });

/** The routes that only the dev server has. */
export function addDevRoutes({ http, shop }: Server, outbox: Outbox, clock: MovableClock): void {
  http.get<{ Querystring: z.output<typeof smsQuery> }>(
    '/dev/sms',
    { schema: { querystring: smsQuery } },
    async ({ query }) => {
      await shop.jobs.drain(shop);
      return { items: outbox.texts.filter((sms) => !query.phone || sms.phone === query.phone) };
    },
  );

  http.post<{ Body: z.output<typeof clockBody> }>('/dev/clock', { schema: { body: clockBody } }, async ({ body }) => {
    clock.advance(body.advanceHours * HOUR);
    await remember(shop.db, 'clockOffset', clock.offset());
    await shop.jobs.runChores(shop);
    await shop.jobs.drain(shop);
    return { now: clock.now() };
  });

  http.post<{ Body: z.output<typeof tokenBody> }>(
    '/dev/staff-token',
    { schema: { body: tokenBody } },
    async ({ body }) => {
      const { id } = await testEmployee(shop.db, body.role);
      return openSession(shop, shop.db, { staffId: id });
    },
  );
}
