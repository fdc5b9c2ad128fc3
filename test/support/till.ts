import { DAY, HOUR } from '@lukoshko/core';
import { KEY_PREFIX } from '@lukoshko/server/api/auth/callers';
import { apiKeys } from '@lukoshko/server/api/auth/tables';
import { randomToken, tokenHash } from '@lukoshko/server/runtime/secrets';
import { addStore, insert } from './goods';
import { buy, deliver } from './orders';
import { addShopper } from './people';
import { clientFor } from './shop';

/** A store's till software. `sell` and `takeBack` number their documents themselves. */
export async function addTill(shop, storeId) {
  storeId ??= (await addStore(shop)).id;
  const key = KEY_PREFIX + randomToken();
  const row = { role: 'till', title: 'Касса', storeId, hash: tokenHash(key), createdAt: shop.clock.now() };
  const { id } = await insert(shop.db, apiKeys, row);
  const { api } = clientFor(shop.url, { accessToken: key, refreshToken: key });
  let printed = 0;
  const nextKey = () => ({ register: '1', shift: 1, number: (printed += 1) });
  return {
    id,
    storeId,
    api,
    nextKey,
    sell: (sale) => api.commitReceipt({ body: { ...nextKey(), ...sale } }),
    takeBack: (receipt, sum, returnKey = nextKey()) =>
      api.returnReceipt({ params: { id: receipt.id }, body: { ...returnKey, sum } }),
  };
}

/** A gift card that has been bought and paid for, with its code. */
export async function paidGiftCard(shop, storeId, nominal, { buyer, recipient } = {}) {
  buyer ??= await addShopper(shop);
  const giftCards = [{ nominal, recipientPhone: (recipient ?? buyer).phone }];
  const order = await deliver(shop, await buy(buyer, [], { storeId, giftCards }));
  return (await shop.sql('select id, code from gift_cards where order_id = $1', [order.id]))[0];
}

/** Moves the clock on to half past midnight in Moscow, while it is still yesterday in UTC. */
export function startDay(shop) {
  const sinceMidnight = (shop.clock.now().getTime() + 3 * HOUR) % DAY;
  shop.clock.advance(DAY - sinceMidnight + HOUR / 2);
}
