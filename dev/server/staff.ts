import { STAFF_ROLE_TITLES, type StaffRole } from '@lukoshko/core';
import type { Employee } from '@lukoshko/core/staff';
import { stores } from '@lukoshko/server/api/stores/tables';
import { staff } from '@lukoshko/server/api/team/tables';
import type { Db } from '@lukoshko/server/db/database';
import { found } from '@lukoshko/server/db/errors';

async function firstStoreId(db: Db): Promise<string> {
  const [first] = await db.select().from(stores).orderBy(stores.city, stores.title).limit(1);
  const sample = {
    title: 'Лукошко на Садовой',
    city: 'Казань',
    address: 'ул. Садовая, 1',
    hours: '10:00–21:00',
    lat: 55.79,
    lng: 49.12,
  };
  return (first ?? found(await db.insert(stores).values(sample).returning())).id;
}

export const testEmail = (role: StaffRole): string => `${role}@lukoshko.test`;

/** The test login of a role, made on first use. A `store` employee works in the first store that GET /stores lists. */
export async function testEmployee(db: Db, role: StaffRole): Promise<Employee> {
  const storeId = role === 'store' ? await firstStoreId(db) : null;
  const rights = { role, storeId, disabled: false };
  return found(
    await db
      .insert(staff)
      .values({ email: testEmail(role), name: STAFF_ROLE_TITLES[role], ...rights })
      .onConflictDoUpdate({ target: staff.email, set: rights })
      .returning(),
  );
}
