import { formatCardNumber, formatPhone } from '@lukoshko/core';
import { afterAll, expect, test } from 'vitest';
import { addProduct, addPromo, forSale } from '../support/goods';
import { buy, deliver, line, moveTo } from '../support/orders';
import { outcome, tally } from '../support/outcomes';
import { addEmployee, addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);

async function scene() {
  const clerk = await addEmployee(shop, 'store');
  const { storeId } = clerk;
  const anna = await addShopper(shop);
  const goods = (price) => addProduct(shop, { price, stock: { [storeId]: 10, online: 10 } });
  const [socks, bear] = [await goods(400_00), await goods(600_00)];
  const order = (rest = { storeId }) => buy(anna, [line(socks), line(bear)], rest);
  return { clerk, storeId, anna, socks, bear, goods, order };
}
const numbers = async ({ api }, query) => (await api.listDeskOrders({ query })).items.map(({ number }) => number);
const about = ({ id }, body) => ({ params: { id }, body });

test('the queue is by store and status, longest waiting first, in pages', async () => {
  const { clerk, storeId, order } = await scene();
  const placed = [await order(), await order(), await order(), await order(), await order({})];
  const [first, second, third, fourth, delivery] = placed.map(({ number }) => number);
  await moveTo(shop, placed[1], 'ready');
  await deliver(shop, placed[3]);
  expect(await clerk.api.countDeskOrders()).toEqual({ placed: 2, ready: 1 });
  expect(await numbers(clerk, { status: 'placed' })).toEqual([first, third]);
  expect(await numbers(clerk, {})).toEqual([fourth, third, second, first]);
  const { items, nextCursor } = await clerk.api.listDeskOrders({ query: { status: 'open', limit: 2 } });
  expect(items).toMatchObject([{ number: first, contactName: 'Анна', total: 1000_00 }, { number: second }]);
  expect(await numbers(clerk, { status: 'open', cursor: nextCursor })).toEqual([third]);
  expect(await outcome(numbers(clerk, { status: 'open', cursor: 'x' }))).toBe('invalid_input');
  const manager = await addEmployee(shop, 'manager');
  expect(await numbers(manager, { location: storeId, status: 'delivered' })).toEqual([fourth]);
  expect(await numbers(manager, { location: 'online', limit: 1 })).toEqual([delivery]);
});

test('search takes a number, a phone or a card as people type them', async () => {
  const { clerk, anna, order } = await scene();
  const { number } = await order();
  const card = formatCardNumber((await anna.api.getCard()).number);
  for (const q of [` № ${number} `, formatPhone(anna.phone), anna.phone.replace('+7', '8'), card])
    expect(await numbers(clerk, { q })).toEqual([number]);
  for (const q of ['%', 'Анна', '9'.repeat(30)]) expect(await numbers(clerk, { q })).toEqual([]);
});

test('search by the number of a merged card finds the orders of the family card', async () => {
  const { clerk, anna, order } = await scene();
  const { number } = await order();
  const mergedCard = await anna.api.getCard();
  const { code } = await (await addShopper(shop)).api.createInvite();
  await anna.api.joinFamily({ body: { code } });
  expect(await numbers(clerk, { q: mergedCard.number })).toEqual([number]);
});

test("a store neither sees nor changes deliveries or another store's orders", async () => {
  const { storeId, socks, order } = await scene();
  const stranger = await addEmployee(shop, 'store');
  const { api } = stranger;
  for (const other of [await order(), await order({})]) {
    expect(await numbers(stranger, { q: other.number })).toEqual([]);
    const calls = [
      api.listDeskOrders({ query: { location: other.storeId ?? 'online' } }),
      api.countDeskOrders({ query: { location: storeId } }),
      api.getDeskOrder(about(other)),
      api.setOrderStatus(about(other, { status: 'confirmed' })),
      api.shortPickOrder(about(other, { items: [line(socks)] })),
      api.returnOrderUnits(about(other, { items: [line(socks)] })),
    ];
    expect(await tally(calls)).toEqual({ forbidden: calls.length });
  }
});

test('support only cancels, with a reason that the buyer sees and the audit log does not', async () => {
  const { anna, order } = await scene();
  const ready = await moveTo(shop, await order(), 'ready');
  const support = await addEmployee(shop, 'support');
  const set = (body) => outcome(support.api.setOrderStatus(about(ready, body)));
  expect(await set({ status: 'delivered' })).toBe('forbidden');
  expect(await set({ status: 'cancelled' })).toBe('invalid_input');
  expect(await set({ status: 'cancelled', reason: 'Анна передумала' })).toBe('ok');
  expect(await anna.api.getOrder(about(ready))).toMatchObject({ status: 'cancelled', cancelReason: 'Анна передумала' });
  expect(await shop.sql('select details from audit_log where actor_id = $1', [support.id])).toEqual([
    { details: { number: ready.number, status: 'cancelled' } },
  ]);
});

test('a short pick lowers the amount to collect, and one that leaves nothing cancels the order', async () => {
  const { clerk, storeId, anna, socks, bear, order } = await scene();
  const ready = await moveTo(shop, await order(), 'ready');
  expect(await outcome(clerk.api.returnOrderUnits(about(ready, { items: [line(socks)] })))).toBe('wrong_status');
  const { back } = await clerk.api.shortPickOrder(about(ready, { items: [line(socks)] }));
  expect(back.cash).toBe(400_00);
  expect(await anna.api.getOrder(about(ready))).toMatchObject({ total: 600_00, refunded: 0, earned: 30 });
  expect((await anna.api.getCard()).pending).toBe(30);
  expect(await forSale(shop, socks, storeId)).toBe(9);
  const stale = { status: 'delivered', expectedSubtotal: ready.subtotal };
  expect(await outcome(clerk.api.setOrderStatus(about(ready, stale)))).toBe('order_changed');
  expect((await clerk.api.shortPickOrder(about(ready, { items: [line(bear)] }))).order.status).toBe('cancelled');
});

test('three discounted units returned one by one refund exactly what was paid, however often each is sent', async () => {
  const { clerk, storeId, anna, goods } = await scene();
  const hat = await goods(500_00);
  await addPromo(shop, 'STO', { kind: 'fixed', value: 100_00 });
  const bought = await deliver(shop, await buy(anna, [line(hat, 3)], { storeId, promoCode: 'STO' }));
  const items = [line(hat)];
  expect(await outcome(clerk.api.shortPickOrder(about(bought, { items })))).toBe('wrong_status');
  for (const expectedSubtotal of [1500_00, 1000_00, 500_00]) {
    const presses = [1, 2].map(() => clerk.api.returnOrderUnits(about(bought, { items, expectedSubtotal })));
    expect(await tally(presses)).toEqual({ ok: 1, order_changed: 1 });
  }
  expect(await anna.api.getOrder(about(bought))).toMatchObject({ refunded: 1400_00, items: [{ returnedQty: 3 }] });
  expect(await anna.api.getCard()).toMatchObject({ balance: 0, pending: 0 });
  expect(await outcome(clerk.api.returnOrderUnits(about(bought, { items })))).toBe('nothing_to_return');
});

test('an uncollected order lapses and leaves the queue', async () => {
  const { storeId, order } = await scene();
  const ready = await moveTo(shop, await order(), 'ready');
  await shop.advance(7 * 24);
  const { api } = await addEmployee(shop, 'store', { storeId });
  expect(await api.countDeskOrders()).toEqual({});
  expect(await api.getDeskOrder(about(ready))).toMatchObject({ cancelReason: 'Истёк срок хранения' });
});
