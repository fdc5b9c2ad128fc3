// The same steps on the fake that screen tests use and on the real server, so that the two can't drift.
import { bindRoutes } from '@lukoshko/client';
import { plusMonths, shopRoutes, utcDate } from '@lukoshko/core';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { fakeShop } from '../fake';
import { addFakeProduct } from '../fake/browsing';
import { addProduct, addPromo } from '../support/goods';
import { buy, line } from '../support/orders';
import { outcome } from '../support/outcomes';
import { addShopper, HOME } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
const promos = [await addPromo(shop, 'TEN'), await addPromo(shop, 'OLD', { validTo: '2020-01-01' })];

const SIDES = {
  server: async () => ({
    api: (await addShopper(shop, { address: null, bonuses: 1000 })).api,
    stock: (fields) => addProduct(shop, fields),
  }),
  async fake() {
    const { state, services } = fakeShop();
    Object.assign(state, { promos }).card.balance = 1000;
    return {
      api: bindRoutes(shopRoutes, services(true).connection.send),
      stock: (fields) => addFakeProduct(state, fields),
    };
  },
};

test('the fake answers every route that the app calls', () => {
  const { handlers } = fakeShop();
  const unanswered = Object.entries(shopRoutes).filter(([name, route]) => !route.download && !handlers[name]);
  expect(unanswered.map(([name]) => name)).toEqual(['getStock', 'checkPromo']);
});

describe.each(Object.entries(SIDES))('the %s', (_, open) => {
  test('prices, places, repeats and cancels an order', async () => {
    const side = await open();
    const { api } = side;
    const items = [line(await side.stock({ stock: { online: 3 } }), 2)];
    await api.setCartLine({ params: items[0], body: items[0] });
    const quote = (promoCode) =>
      api.quoteOrder({ body: { items, fulfilment: 'delivery', promoCode, bonusSpent: 9999 } });
    expect(await quote(' ten ')).toMatchObject({
      promoDiscount: 200_00,
      bonusSpent: 540,
      total: 1260_00,
      earned: 63,
      items: [{ available: 3 }],
    });
    expect(await Promise.all([quote('OLD'), quote('NONE'), buy(side, items)].map(outcome))).toEqual([
      'code_expired',
      'code_unknown',
      'address_required',
    ]);

    expect((await api.addAddress({ body: HOME })).id).toBe((await api.getMe()).defaultAddressId);
    expect(await outcome(buy(side, items, { expectedTotal: 1 }))).toBe('total_changed');
    expect(await outcome(buy(side, items, { bonusSpent: 601 }))).toBe('bonus_over_limit');
    const order = await buy(side, items, { bonusSpent: 600, fromCart: true }, 'key');
    expect(order).toMatchObject({ status: 'placed', total: 1400_00, address: HOME });
    expect((await buy(side, items, { bonusSpent: 600, fromCart: true }, 'key')).id).toBe(order.id);
    expect(await outcome(buy(side, items))).toBe('out_of_stock');
    expect([await api.getCard(), await api.getCart()]).toMatchObject([{ balance: 400, pending: 70 }, { items: [] }]);

    expect(await api.cancelOrder({ params: order })).toMatchObject({
      statusHistory: [{ status: 'placed' }, { status: 'cancelled' }],
    });
    expect(await api.getCard()).toMatchObject({ balance: 1000, pending: 0 });
    expect((await api.listOrders({ query: { state: 'open' } })).items).toEqual([]);
    expect(await api.repeatOrder({ params: order })).toMatchObject({ items, skipped: 0 });
  });

  test("keeps children, their feed, wishes and a parent's favourites", async () => {
    const { api, stock } = await open();
    const rattle = await stock({ title: 'Погремушка', ageMinMonths: 0, ageMaxMonths: 12 });
    await stock({ title: 'Самокат', ageMinMonths: 36 });
    expect(await outcome(api.addChild({ body: { name: 'Маша', birthDate: '2099-01-01' } }))).toBe('birth_date_future');
    expect(await outcome(api.addChild({ body: { name: ' ', birthDate: '2024-01-01' } }))).toBe('invalid_input');
    const child = await api.addChild({ body: { name: 'Маша', birthDate: plusMonths(utcDate(new Date()), -10) } });
    expect(await api.getFeed()).toMatchObject({
      childId: child.id,
      children: [{ ageMonths: 10 }],
      items: [{ title: 'Погремушка', soleVariantId: rattle.variantId }],
    });

    await api.addFavourite({ params: rattle });
    expect(await outcome(api.addFavourite({ params: { id: randomUUID() } }))).toBe('not_found');
    expect((await api.listFavourites()).items).toMatchObject([{ id: rattle.id }]);
    await api.removeFavourite({ params: rattle });
    expect((await api.listFavouriteIds()).items).toEqual([]);

    const wish = await api.addWish({ body: { childId: child.id, variantId: rattle.variantId } });
    expect(await api.takeWish({ params: wish })).toMatchObject({ childName: 'Маша', status: 'taken', takenByMe: true });
    expect(await api.previewDeletion()).toMatchObject({ cardFate: 'closes', bonusesLost: 1000, children: ['Маша'] });
  });

  test('makes an invite, and refuses its own or an unknown one', async () => {
    const { api } = await open();
    const invite = await api.createInvite();
    expect(await api.getFamily()).toMatchObject({ invite, members: [{ role: 'owner' }] });
    expect(await outcome(api.previewJoin({ body: invite }))).toBe('already_member');
    expect(await outcome(api.joinFamily({ body: { code: '222222' } }))).toBe('invite_unknown');
  });
});
