import { STAFF_ROLE_TITLES } from '@lukoshko/core';
import { openSession } from '@lukoshko/server/api/auth/sessions';
import { lockCard, post } from '@lukoshko/server/api/card/ledger';
import { staff } from '@lukoshko/server/api/team/tables';
import { transaction } from '@lukoshko/server/db/database';
import { addStore } from './goods';
import { clientFor } from './shop';

let made = 0;
export const newPhone = () => `+7955${String((made += 1)).padStart(7, '0')}`;

export const HOME = { label: 'Дом', city: 'Казань', street: 'ул. Садовая', house: '12' };

export function lastCode(shop, phone) {
  return shop.outbox.texts.find((sms) => sms.phone === phone).text.match(/\d+/)[0];
}

/** Signs a shopper in. Unless told otherwise, she has a name and a default address. */
export async function addShopper(shop, { phone = newPhone(), name = 'Анна', address = HOME, bonuses = 0 } = {}) {
  await shop.guest.requestCode({ body: { phone } });
  const { profile, accessToken, refreshToken } = await shop.guest.verifyCode({
    body: { phone, code: lastCode(shop, phone) },
  });
  const tokens = { accessToken, refreshToken };
  const shopper = { id: profile.id, phone, name, tokens, ...clientFor(shop.url, tokens) };
  if (name) await shopper.api.updateMe({ body: { name } });
  if (address) await shopper.api.addAddress({ body: address });
  if (bonuses) await giveBonuses(shop, shopper, bonuses);
  return shopper;
}

export async function giveBonuses(shop, shopper, amount) {
  const { id } = await shopper.api.getCard();
  await transaction(shop.db, async (tx) => post(shop, tx, await lockCard(shop, tx, id), [{ kind: 'promo', amount }]));
}

export async function addEmployee(shop, role, { storeId = null, name = STAFF_ROLE_TITLES[role] } = {}) {
  if (role === 'store') storeId ??= (await addStore(shop)).id;
  const [employee] = await shop.db
    .insert(staff)
    .values({ role, storeId, name, email: `${role}${(made += 1)}@lukoshko.test` })
    .returning();
  const tokens = await openSession(shop, shop.db, { staffId: employee.id });
  return { ...employee, tokens, ...clientFor(shop.url, tokens) };
}
