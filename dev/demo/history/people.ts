import { bindRoutes, type Api } from '@lukoshko/client';
import { MINUTE, shopRoutes, type StaffRole } from '@lukoshko/core';
import { staffRoutes } from '@lukoshko/core/staff';
import { openSession } from '@lukoshko/server/api/auth/sessions';
import { sendMessage } from '@lukoshko/server/api/chat/send';
import { staff } from '@lukoshko/server/api/team/tables';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { DevServer } from '../../server/create';
import { testEmployee } from '../../server/staff';
import { STAFF_NAMES } from '../logins';

const ROUTES = { ...shopRoutes, ...staffRoutes };
const TOKEN_REUSE = 30 * MINUTE;

/** Someone who acts through the real routes. */
export interface Person extends Api<typeof ROUTES> {
  id: string;
  say(roomId: string, text: string): Promise<string>;
}

/** Calls the routes inside the process, because nothing listens until the demo is whole. */
export function routesFor({ http }: DevServer, token?: () => Promise<string>): Api<typeof ROUTES> {
  return bindRoutes(ROUTES, async ({ method, path }, { params, query, headers, body }) => {
    const response = await http.inject({
      method,
      url: path.replace(/:(\w+)/g, (_, name: string) => String(params?.[name])),
      query: { ...query },
      headers: { ...headers, ...(token && { authorization: `Bearer ${await token()}` }) },
      body: body as object,
    });
    if (response.statusCode >= 400) throw new Error(`The demo's ${method} ${path} was refused: ${response.body}`);
    return response.body ? response.json() : undefined;
  });
}

function actAs(server: DevServer, role: StaffRole | 'shopper', id: string): Person {
  const { shop, clock } = server;
  let session = { accessToken: '', openedAt: 0 };
  const token = async (): Promise<string> => {
    const now = clock.now().getTime();
    if (now - session.openedAt > TOKEN_REUSE)
      session = {
        ...(await openSession(shop, shop.db, role === 'shopper' ? { profileId: id } : { staffId: id })),
        openedAt: now,
      };
    return session.accessToken;
  };
  return {
    ...routesFor(server, token),
    id,
    say: (roomId, text) => sendMessage(shop, { role, id }, { roomId, text, clientId: randomUUID() }),
  };
}

export async function signUp(
  server: DevServer,
  { name, phone }: { name: string; phone: string },
  pushPromo = false,
): Promise<Person> {
  const guest = routesFor(server);
  await guest.requestCode({ body: { phone } });
  const code = server.outbox.texts.find((sms) => sms.phone === phone)?.text.match(/\d+/)?.[0] ?? '';
  const { profile } = await guest.verifyCode({ body: { phone, code } });
  const person = actAs(server, 'shopper', profile.id);
  await person.updateMe({ body: { name, pushPromo } });
  return person;
}

export async function hire(server: DevServer, role: StaffRole): Promise<Person> {
  const { id } = await testEmployee(server.shop.db, role);
  await server.shop.db.update(staff).set({ name: STAFF_NAMES[role] }).where(eq(staff.id, id));
  return actAs(server, role, id);
}
