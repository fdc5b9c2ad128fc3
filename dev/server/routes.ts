import { HOUR, phone, STAFF_ROLES } from '@lukoshko/core';
import { openSession } from '@lukoshko/server/api/auth/sessions';
import type { Server } from '@lukoshko/server/server';
import { z } from 'zod';
import { remember } from './memory';
import { testEmployee } from './staff';
import type { MovableClock, Outbox } from './stand-ins';

/** The routes that only the dev server has. */
export function addDevRoutes({ http, shop }: Server, outbox: Outbox, clock: MovableClock): void {
  http.get('/dev/sms', async (request) => {
    const wanted = z.object({ phone: phone.optional() }).parse(request.query).phone;
    await shop.jobs.drain(shop);
    return { items: outbox.texts.filter((sms) => !wanted || sms.phone === wanted) };
  });

  http.post('/dev/clock', async (request) => {
    clock.advance(z.object({ advanceHours: z.number().min(0).max(200_000) }).parse(request.body).advanceHours * HOUR);
    await remember(shop.db, 'clockOffset', clock.offset());
    await shop.jobs.runChores(shop);
    await shop.jobs.drain(shop);
    return { now: clock.now() };
  });

  http.post('/dev/staff-token', async (request) => {
    const { id } = await testEmployee(shop.db, z.object({ role: z.enum(STAFF_ROLES) }).parse(request.body).role);
    return openSession(shop, shop.db, { staffId: id });
  });
}
