import { findDiscrepancies } from '@lukoshko/server/api/card/reconcile';
import { setTimeout } from 'node:timers/promises';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { addProduct, addPromo, forSale } from '../support/goods';
import { addFamily, bonusesOf, byId, cancel, expel, giveGiftCard } from '../support/loyalty';
import { buy, deliver, line, moveTo } from '../support/orders';
import { outcome, tally } from '../support/outcomes';
import { addEmployee, addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
afterEach(async () => expect(await findDiscrepancies(shop.db)).toEqual([]));

const toy = await addProduct(shop, { stock: { online: 10_000 } });
const manager = await addEmployee(shop, 'manager');
await addPromo(shop, 'ONCE');

test('50 buyers racing for 5 units get exactly 5 orders', async () => {
  const scarce = await addProduct(shop, { stock: { online: 5 } });
  const buyers = await Promise.all(Array.from({ length: 50 }, () => addShopper(shop)));
  // Lines in both orders, to invite a deadlock.
  const baskets = [
    [line(scarce), line(toy)],
    [line(toy), line(scarce)],
  ];
  expect(await tally(buyers.map((buyer, index) => buy(buyer, baskets[index % 2])))).toEqual({
    ok: 5,
    out_of_stock: 45,
  });
  expect([await forSale(shop, scarce), await forSale(shop, toy)]).toEqual([0, 9995]);
});

// Each race is run with either side ahead by a little, so that both get to win. The checks hold whoever does.
describe.each([-12, -4, 0, 4, 12])('with a head start of %i ms', (lead) => {
  const after = (delay, act) => outcome(setTimeout(Math.max(0, delay)).then(act));
  const race = (first, second) => Promise.all([after(-lead, first), after(lead, second)]);
  const both = async ([first, second], act) =>
    (
      await race(
        () => act(first),
        () => act(second),
      )
    ).sort();

  test('two members spend the same 600 bonuses', async () => {
    const members = await addFamily(shop, { bonuses: 600 }, {});
    expect(await both(members, (buyer) => buy(buyer, [line(toy, 2)], { bonusSpent: 600 }))).toEqual([
      'bonus_over_limit',
      'ok',
    ]);
    expect(await bonusesOf(members[0])).toEqual([0, 70]);
  });

  test('two people take the sixth place', async () => {
    const [owner] = await addFamily(shop, {}, {}, {}, {}, {});
    const rivals = [await addShopper(shop, { bonuses: 100 }), await addShopper(shop, { bonuses: 100 })];
    const body = await owner.api.createInvite();
    expect(await both(rivals, ({ api }) => api.joinFamily({ body }))).toEqual(['family_full', 'ok']);
    expect(await owner.api.getCard()).toMatchObject({ memberCount: 6, balance: 100 });
  });

  test('two owners join each other', async () => {
    const [anna, vera] = [await addShopper(shop, { bonuses: 100 }), await addShopper(shop, { bonuses: 20 })];
    const joins = [
      [anna, await vera.api.createInvite()],
      [vera, await anna.api.createInvite()],
    ];
    expect(await both(joins, ([{ api }, body]) => api.joinFamily({ body }))).toEqual(['invite_unknown', 'ok']);
    expect(await anna.api.getCard()).toMatchObject({ memberCount: 2, balance: 120 });
  });

  test('a once-only code is used from two phones', async () => {
    const anna = await addShopper(shop);
    const phones = [anna, await addShopper(shop, { phone: anna.phone })];
    expect(await both(phones, (buyer) => buy(buyer, [line(toy)], { promoCode: 'ONCE' }))).toEqual([
      'code_limit_reached',
      'ok',
    ]);
  });

  test('one gift card is used by two people', async () => {
    const [anna, vera] = [await addShopper(shop), await addShopper(shop)];
    const { code } = await giveGiftCard(shop, anna, vera, 1000_00);
    expect(await both([anna, vera], (buyer) => buy(buyer, [line(toy)], { giftCardCode: code }))).toEqual([
      'gift_card_spent',
      'ok',
    ]);
  });

  test('a gift card is spent while it is returned', async () => {
    const vera = await addShopper(shop);
    const { id, code, order } = await giveGiftCard(shop, await addShopper(shop), vera, 1000_00);
    const results = await race(
      () => buy(vera, [line(toy)], { giftCardCode: code }),
      () => manager.api.returnOrderUnits({ ...byId(order), body: { giftCardIds: [id] } }),
    );
    expect(['ok,gift_card_touched', 'gift_card_unknown,ok']).toContain(results.join());
  });

  test('a cancel meets a status change', async () => {
    const anna = await addShopper(shop, { bonuses: 300 });
    const order = await moveTo(shop, await buy(anna, [line(toy)], { bonusSpent: 300 }), 'confirmed');
    const results = await race(
      () => cancel(anna, order),
      () => manager.api.setOrderStatus({ ...byId(order), body: { status: 'assembling' } }),
    );
    expect(['ok,wrong_status', 'cannot_cancel,ok']).toContain(results.join());
    expect(await bonusesOf(anna)).toEqual(results[0] === 'ok' ? [300, 0] : [0, 35]);
  });

  test('a join meets an order and a cancel', async () => {
    const [owner, joiner] = [await addShopper(shop, { bonuses: 1000 }), await addShopper(shop, { bonuses: 900 })];
    const earlier = await buy(joiner, [line(toy)], { bonusSpent: 300 });
    const body = await owner.api.createInvite();
    const results = await race(
      () => joiner.api.joinFamily({ body }),
      () => Promise.all([buy(joiner, [line(toy, 2)], { bonusSpent: 600 }), cancel(joiner, earlier)]),
    );
    expect([...results, await bonusesOf(owner)]).toEqual(['ok', 'ok', [1300, 70]]);
  });

  test("a removal meets an order that spends the family's bonuses", async () => {
    const [owner, relative] = await addFamily(shop, { bonuses: 300 }, {});
    const [, ordered] = await race(
      () => expel(owner, relative),
      () => buy(relative, [line(toy)], { bonusSpent: 300 }),
    );
    expect(await bonusesOf(owner)).toEqual(ordered === 'ok' ? [0, 35] : [300, 0]);
    expect(await bonusesOf(relative)).toEqual([0, 0]);
  });

  test("a review's approval meets the return of its product", async () => {
    const anna = await addShopper(shop);
    const order = await deliver(shop, await buy(anna, [line(toy)]));
    const review = await anna.api.addReview({ body: { orderId: order.id, productId: toy.id, rating: 5, text: '' } });
    const results = await race(
      () => manager.api.setReviewStatus({ ...byId(review), body: { status: 'approved' } }),
      () => manager.api.returnOrderUnits({ ...byId(order), body: { items: [line(toy)] } }),
    );
    expect([...results, await bonusesOf(anna)]).toEqual(['ok', 'ok', [0, 0]]);
  });

  test('both members delete their accounts', async () => {
    const members = await addFamily(shop, { bonuses: 100 }, {});
    const { id } = await members[0].api.getCard();
    expect(await both(members, ({ api }) => api.deleteMe())).toEqual(['ok', 'ok']);
    expect(await shop.sql('select balance from cards where id = $1 and closed_at is not null', [id])).toEqual([
      { balance: 0 },
    ]);
  });

  test('a deletion meets a new order and the delivery of an old one', async () => {
    const anna = await addShopper(shop);
    const shipped = await moveTo(shop, await buy(anna, [line(toy)]), 'shipped');
    const handOver = () => manager.api.setOrderStatus({ ...byId(shipped), body: { status: 'delivered' } });
    const results = await race(
      () => anna.api.deleteMe(),
      () => Promise.all([outcome(buy(anna, [line(toy)])), handOver()]),
    );
    expect(results).toEqual(['ok', 'ok']);
    expect(await shop.sql('select status from orders where contact_phone = $1', [anna.phone])).toEqual([]);
  });
});
