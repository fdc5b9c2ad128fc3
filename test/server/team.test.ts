import { identify } from '@lukoshko/server/api/auth/callers';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { at } from '../support/editor-forms';
import { addStore } from '../support/goods';
import { outcome } from '../support/outcomes';
import { addEmployee } from '../support/people';
import { clientFor, openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
const admin = await addEmployee(shop, 'admin', { name: 'Ольга' });
const store = await addStore(shop);

function change({ id, email, name, role, storeId }, fields, by = admin) {
  return by.api.updateEmployee({ params: { id }, body: { email, name, role, storeId, ...fields } });
}

describe('an invitation', () => {
  const invite = (email, fields = {}) =>
    admin.api.inviteEmployee({ body: { email, name: 'Вера', role: 'support', ...fields } });

  test('names the office, where she then signs in', async () => {
    const email = 'vera@lukoshko.test';
    await invite(' Vera@Lukoshko.test ', { role: 'store', storeId: store.id });
    expect(shop.outbox.letters[0]).toMatchObject({ to: email, text: expect.stringContaining(`${shop.url}/office`) });
    await shop.guest.requestStaffCode({ body: { email } });
    const tokens = await shop.guest.verifyStaffCode({
      body: { email, code: shop.outbox.letters[0].text.match(/\d+/)[0] },
    });
    expect(await clientFor(shop.url, tokens).api.getStaffMe()).toMatchObject({ role: 'store', storeId: store.id });
    expect(await outcome(invite(email))).toBe('email_taken');
  });

  test('ties the store role to a store, and no other role', async () => {
    expect(await outcome(invite('a@lukoshko.test', { role: 'store' }))).toBe('invalid_input');
    expect(await invite('a@lukoshko.test', { storeId: store.id })).toMatchObject({ storeId: null });
  });

  test("that can't be mailed may be tried again", async () => {
    vi.spyOn(shop.mail, 'send').mockRejectedValueOnce(new Error('down'));
    expect(await outcome(invite('b@lukoshko.test'))).toBe('mail_unavailable');
    expect(await outcome(invite('b@lukoshko.test'))).toBe('ok');
  });
});

describe('changing an employee', () => {
  test('disabling ends her sessions at once, and enabling brings none back', async () => {
    const manager = await addEmployee(shop, 'manager');
    await change(manager, { disabled: true });
    expect(await outcome(manager.api.getStaffMe())).toBe('unauthorized');
    await change(manager, { disabled: false });
    expect(await outcome(clientFor(shop.url, manager.tokens).api.getStaffMe())).toBe('unauthorized');
  });

  test('a new role signs her out, and a new name does not', async () => {
    const doctor = await addEmployee(shop, 'doctor');
    await change(doctor, { name: 'Ирина Павловна' });
    expect(await doctor.api.getStaffMe()).toMatchObject({ name: 'Ирина Павловна' });
    await change(doctor, { role: 'support' });
    expect(await outcome(doctor.api.getStaffMe())).toBe('unauthorized');
  });

  test('is logged by id, and read back by name', async () => {
    const clerk = await addEmployee(shop, 'support', { name: 'Дина' });
    await change(clerk, { role: 'store', storeId: store.id });
    const { items } = await admin.api.readAuditLog({ query: { action: 'staff_change', actorId: admin.id, limit: 1 } });
    expect(items).toMatchObject([{ actor: 'Ольга', subject: 'Дина', store: store.title, details: { role: 'store' } }]);
    expect(JSON.stringify(await shop.sql('select * from audit_log'))).not.toMatch(/Дина|@/);
  });
});

test('a key is shown once, kept only as a hash, and dead once revoked', async () => {
  expect(await outcome(admin.api.createKey({ body: { title: 'Касса 1', role: 'till' } }))).toBe('invalid_input');
  const made = await admin.api.createKey({ body: { title: 'Касса 1', role: 'till', storeId: store.id } });
  expect(await identify(shop, made.key)).toEqual({ id: made.id, role: 'till', storeId: store.id });
  const kept = [await admin.api.findKeys(), await shop.sql('select * from api_keys'), await admin.api.readAuditLog()];
  expect(JSON.stringify(kept)).not.toContain(made.key);
  await admin.api.revokeKey(at(made));
  expect(await identify(shop, made.key)).toBeNull();
  expect((await admin.api.findKeys()).items).toMatchObject([{ revokedAt: expect.any(String) }]);
});

test("the last admin can't be lost, even when two step down at once", async () => {
  for (const fields of [{ disabled: true }, { role: 'manager' }])
    expect(await outcome(change(admin, fields))).toBe('last_admin');
  const admins = [admin, await addEmployee(shop, 'admin')];
  const results = await Promise.all(admins.map((self) => outcome(change(self, { role: 'manager' }, self))));
  expect(results.sort()).toEqual(['last_admin', 'ok']);
});
