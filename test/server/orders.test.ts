import { DAY, later } from '@lukoshko/core';
import { findDiscrepancies } from '@lukoshko/server/api/card/reconcile';
import { dealPrices, deals } from '@lukoshko/server/api/content/tables';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { addProduct, addPromo, addStore, forSale, insert } from '../support/goods';
import { bonusesOf, byId, cancel, giftCardsOf, giveGiftCard, setClock, shortPick, takeBack } from '../support/loyalty';
import { buy, deliver, line, moveTo } from '../support/orders';
import { outcome, tally } from '../support/outcomes';
import { addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
afterEach(async () => expect(await findDiscrepancies(shop.db)).toEqual([]));

const quote = (shopper, items, rest) => shopper.api.quoteOrder({ body: { items, fulfilment: 'delivery', ...rest } });
const levels = (product) => shop.sql('select on_hand, reserved from stock where variant_id = $1', [product.variantId]);

describe('placing', () => {
  test('check 3: 2,000 ₽ with a balance of 1,000 spends 600 and earns 70', async () => {
    const anna = await addShopper(shop, { bonuses: 1000 });
    const items = [line(await addProduct(shop), 2)];
    expect(await quote(anna, items, { bonusSpent: 1000 })).toMatchObject({ bonusSpent: 600, bonusLimit: 'share' });
    expect(await outcome(buy(anna, items, { bonusSpent: 601 }))).toBe('bonus_over_limit');
    expect(await buy(anna, items, { bonusSpent: 600 })).toMatchObject({ total: 1400_00, earned: 70 });
    expect(await bonusesOf(anna)).toEqual([400, 70]);
  });

  test('a sale price counts from its start, and a changed total is refused with a new quote', async () => {
    const [anna, toy] = [await addShopper(shop), await addProduct(shop)];
    const now = shop.clock.now();
    const deal = await insert(shop.db, deals, {
      title: 'Весна',
      startsAt: later(now, DAY),
      endsAt: later(now, 3 * DAY),
    });
    await insert(shop.db, dealPrices, { dealId: deal.id, variantId: toy.variantId, price: 800_00 });
    expect((await quote(anna, [line(toy)])).total).toBe(1000_00);
    await shop.advance(24);
    await expect(buy(anna, [line(toy)], { expectedTotal: 1000_00 })).rejects.toMatchObject({
      reason: 'total_changed',
      details: { subtotal: 800_00, total: 800_00 },
    });
    expect(await forSale(shop, toy)).toBe(100);
  });

  test("an order keeps its own copy of the goods and the address, and is its buyer's alone", async () => {
    const [anna, stranger, toy] = [await addShopper(shop), await addShopper(shop), await addProduct(shop)];
    const order = await buy(anna, [line(toy)]);
    expect(await outcome(buy(stranger, [line(toy)], { addressId: order.addressId }))).toBe('address_required');
    await shop.sql("update products set title = 'Другой' where id = $1", [toy.id]);
    await shop.sql('update variants set price = 1 where id = $1', [toy.variantId]);
    await anna.api.removeAddress({ params: { id: order.addressId } });
    expect(await anna.api.getOrder(byId(order))).toEqual(order);
    expect(await tally([stranger.api.getOrder(byId(order)), cancel(stranger, order)])).toEqual({ not_found: 2 });
  });

  test('a retried order is one order, even with the last unit and the last bonuses gone', async () => {
    const anna = await addShopper(shop, { bonuses: 300 });
    const items = [line(await addProduct(shop, { stock: { online: 1 } }))];
    const copies = await Promise.all(Array.from({ length: 8 }, () => buy(anna, items, { bonusSpent: 300 }, 'key')));
    expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
    expect(await bonusesOf(anna)).toEqual([0, 35]);
    expect(await outcome(buy(anna, items, {}, 'key'))).toBe('key_reused');
  });

  test('a line holds 30 units, and a person 20 open orders', async () => {
    const [anna, toy] = [await addShopper(shop), await addProduct(shop)];
    expect(await outcome(buy(anna, [line(toy, 30), line(toy)]))).toBe('too_many_units');
    const first = await buy(anna, [line(toy, 30)]);
    const more = Array.from({ length: 22 }, () => buy(anna, [line(toy)]));
    expect(await tally(more)).toEqual({ ok: 19, too_many_open_orders: 3 });
    await cancel(anna, first);
    expect(await outcome(buy(anna, [line(toy)]))).toBe('ok');
  });
});

describe('stock', () => {
  test('5 on hand with 2 reserved leaves 3 for sale, and handing over lowers both', async () => {
    const toy = await addProduct(shop, { stock: { online: 5 } });
    const order = await buy(await addShopper(shop), [line(toy, 2)]);
    expect(await levels(toy)).toEqual([{ on_hand: 5, reserved: 2 }]);
    expect(await forSale(shop, toy)).toBe(3);
    await deliver(shop, order);
    expect(await levels(toy)).toEqual([{ on_hand: 3, reserved: 0 }]);
  });

  test('a shortage names its lines and reserves nothing', async () => {
    const [plenty, scarce] = [await addProduct(shop), await addProduct(shop, { stock: { online: 1 } })];
    await expect(buy(await addShopper(shop), [line(plenty), line(scarce, 2)])).rejects.toMatchObject({
      reason: 'out_of_stock',
      details: [{ variantId: scarce.variantId, qty: 2, available: 1 }],
    });
    expect(await forSale(shop, plenty)).toBe(100);
  });

  test('a pickup draws on its store, and lapses 7 days after it is ready', async () => {
    const [anna, { id: storeId }] = [await addShopper(shop, { bonuses: 100 }), await addStore(shop)];
    const toy = await addProduct(shop, { stock: { online: 5, [storeId]: 1 } });
    const order = await moveTo(shop, await buy(anna, [line(toy)], { storeId, bonusSpent: 100 }), 'ready');
    await shop.advance(7 * 24 - 1);
    expect([await forSale(shop, toy), await forSale(shop, toy, storeId)]).toEqual([5, 0]);
    await shop.advance(1);
    expect((await anna.api.getOrder(byId(order))).status).toBe('cancelled');
    expect([await forSale(shop, toy, storeId), await bonusesOf(anna)]).toEqual([1, [100, 0]]);
  });
});

describe('promo codes', () => {
  test('check 4: a code lasts to the end of its day in Moscow, and then is refused as expired', async () => {
    setClock(shop, '2090-03-08T23:30:00+03:00');
    await addPromo(shop, 'ВЕСНА', { validTo: '2090-03-08' });
    const [anna, items] = [await addShopper(shop), [line(await addProduct(shop))]];
    expect((await quote(anna, items, { promoCode: ' весна ' })).total).toBe(900_00);
    await shop.advance(0.5);
    expect(await outcome(buy(anna, items, { promoCode: 'ВЕСНА' }))).toBe('code_expired');
    expect(await outcome(buy(anna, items, { promoCode: 'ЛЕТО' }))).toBe('code_unknown');
  });

  test("checking uses nothing up, and a new account doesn't reset the limit", async () => {
    await addPromo(shop, 'ONCE');
    const [anna, items] = [await addShopper(shop), [line(await addProduct(shop))]];
    await anna.api.checkPromo({ body: { code: 'once', subtotal: 1000_00 } });
    await quote(anna, items, { promoCode: 'ONCE' });
    await deliver(shop, await buy(anna, items, { promoCode: 'ONCE' }));
    await anna.api.deleteMe();
    const again = await addShopper(shop, { phone: anna.phone });
    expect(await outcome(buy(again, items, { promoCode: 'ONCE' }))).toBe('code_limit_reached');
  });

  test("a gift card being bought takes no discount and doesn't count toward the minimum", async () => {
    await addPromo(shop, 'TEN', { minSubtotal: 1000_00 });
    await addPromo(shop, 'BIG', { minSubtotal: 1000_01 });
    const [anna, items] = [await addShopper(shop, { bonuses: 5000 }), [line(await addProduct(shop))]];
    const giftCards = [{ nominal: 5000_00, recipientPhone: anna.phone }];
    expect(await outcome(buy(anna, items, { giftCards, promoCode: 'BIG' }))).toBe('code_min_subtotal');
    const { maxBonus } = await quote(anna, items, { giftCards, promoCode: 'TEN' });
    const order = await buy(anna, items, { giftCards, promoCode: 'TEN', bonusSpent: maxBonus });
    expect(order).toMatchObject({ promoDiscount: 100_00, bonusSpent: 270, total: 5630_00, earned: 31 });
  });
});

describe('undoing', () => {
  test('check 11: cancelling restores bonuses, gift card, promo use and stock, once', async () => {
    await addPromo(shop, 'BACK');
    const [anna, toy] = [await addShopper(shop, { bonuses: 500 }), await addProduct(shop)];
    const { code } = await giveGiftCard(shop, anna, anna, 500_00);
    const terms = { promoCode: 'BACK', bonusSpent: 200, giftCardCode: code };
    const order = await buy(anna, [line(toy)], terms);
    expect(order).toMatchObject({ giftCardUsed: 500_00, total: 200_00 });
    const presses = await Promise.all([1, 2, 3, 4].map(() => cancel(anna, order)));
    expect(presses.map(({ status }) => status)).toEqual(Array(4).fill('cancelled'));
    expect(await bonusesOf(anna)).toEqual([500, 0]);
    expect(await giftCardsOf(anna)).toMatchObject([{ balance: 500_00 }]);
    expect(await forSale(shop, toy)).toBe(100);
    expect(await outcome(buy(anna, [line(toy)], terms))).toBe('ok');
  });

  test("a buyer can't cancel once assembling has begun", async () => {
    const anna = await addShopper(shop);
    const order = await moveTo(shop, await buy(anna, [line(await addProduct(shop))]), 'assembling');
    expect(await outcome(cancel(anna, order))).toBe('cannot_cancel');
  });

  test('100 ₽ off three 500 ₽ lines, returned one by one, refunds exactly 1,400 ₽', async () => {
    await addPromo(shop, 'HUNDRED', { kind: 'fixed', value: 100_00 });
    const [anna, toy] = [await addShopper(shop), await addProduct(shop, { price: 500_00, variants: [{}, {}, {}] })];
    const items = toy.variants.map(({ id }) => ({ variantId: id, qty: 1 }));
    const order = await deliver(shop, await buy(anna, items, { promoCode: 'HUNDRED' }));
    const refunds = [];
    for (const item of items) refunds.push((await takeBack(shop, order, [item])).back.cash);
    expect(refunds).toEqual([466_66, 466_67, 466_67]);
    expect(await anna.api.getOrder(byId(order))).toMatchObject({ refunded: 1400_00, total: 0, earned: 0 });
    expect(await outcome(takeBack(shop, order, [items[0]]))).toBe('nothing_to_return');
  });

  test('a short pick lowers what is due, and a second that empties the order cancels it', async () => {
    const [anna, toy] = [await addShopper(shop, { bonuses: 600 }), await addProduct(shop)];
    const order = await moveTo(shop, await buy(anna, [line(toy, 2)], { bonusSpent: 600 }), 'assembling');
    expect((await shortPick(shop, order, [line(toy)])).order).toMatchObject({ status: 'assembling', total: 700_00 });
    expect(await bonusesOf(anna)).toEqual([300, 35]);
    expect((await shortPick(shop, order, [line(toy)])).order.status).toBe('cancelled');
    expect(await bonusesOf(anna)).toEqual([600, 0]);
  });
});
