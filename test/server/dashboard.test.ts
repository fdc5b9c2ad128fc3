import { DAY, plusDays } from '@lukoshko/core';
import { parse } from 'csv-parse/sync';
import { afterAll, expect, test } from 'vitest';
import { addProduct } from '../support/goods';
import { buy, deliver, line } from '../support/orders';
import { addEmployee, addShopper, giveBonuses } from '../support/people';
import { openShop } from '../support/shop';
import { addTill, paidGiftCard, startDay } from '../support/till';

const shop = await openShop();
afterAll(shop.close);

const manager = async () => (await addEmployee(shop, 'manager')).api;

async function download(from = shop.today()) {
  const { tokens } = await addEmployee(shop, 'manager');
  const headers = { authorization: `Bearer ${tokens.accessToken}` };
  return fetch(`${shop.url}/staff/exports/orders?from=${from}&to=${shop.today()}`, { headers });
}
const exported = async () => parse(await (await download()).text(), { delimiter: ';', columns: true });

test("the dashboard sums each of the shop's days, net of returns, and what is owed", async () => {
  startDay(shop);
  const yesterday = shop.today();
  const [anna, till] = [await addShopper(shop, { bonuses: 1000 }), await addTill(shop)];
  const bear = await addProduct(shop);
  await deliver(shop, await buy(anna, [line(bear, 2)], { bonusSpent: 600 }));
  const gift = await paidGiftCard(shop, till.storeId, 3000_00);
  const receipt = await till.sell({ sum: 1000_00, cardNumber: (await anna.api.getCard()).number });
  await shop.advance(24);
  await till.takeBack(receipt, 400_00);
  await till.sell({ sum: 500_00, giftCardCode: gift.code });
  await buy(anna, [line(bear)]);

  const { getDashboard } = await manager();
  const { days, owed } = await getDashboard({ query: { days: 3 } });
  // Date, orders placed and delivered, receipts, order and till sales, bonuses earned and spent.
  expect(days.map(Object.values)).toEqual([
    [plusDays(yesterday, -1), 0, 0, 0, 0, 0, 0, 0],
    [yesterday, 2, 2, 1, 4400_00, 600_00, 100, 600],
    [shop.today(), 1, 0, 1, 0, 0, 0, 0],
  ]);
  expect(owed).toEqual({ bonuses: 400, pendingBonuses: 150, giftCards: 2500_00, giftCardCount: 1 });
  const at = async (location) => (await getDashboard({ query: { days: 2, location } })).days[0];
  expect(await at('online')).toMatchObject({ orderSales: 1400_00, tillSales: 0 });
  expect(await at(till.storeId)).toMatchObject({ orderSales: 3000_00, tillSales: 600_00 });

  shop.clock.advance(400 * DAY);
  expect((await (await manager()).getDashboard()).owed).toMatchObject({
    bonuses: 500,
    pendingBonuses: 50,
    giftCards: 0,
  });
});

test("due bonuses repay a card's debt before they count as owed", async () => {
  startDay(shop);
  const getOwedBonuses = async () => (await (await manager()).getDashboard()).owed.bonuses;
  const anna = await addShopper(shop);
  await deliver(shop, await buy(anna, [line(await addProduct(shop, { price: 1000_00 }))]));
  await giveBonuses(shop, anna, -30);
  const owedBefore = await getOwedBonuses();

  shop.clock.advance(15 * DAY);

  expect(await getOwedBonuses()).toBe(owedBefore + 20);
});

test("the export opens in Russian Excel and keeps customers' text as text", async () => {
  startDay(shop);
  const anna = await addShopper(shop, { name: '=1+1;"Аня"', phone: '+79001234567' });
  const order = await buy(anna, [line(await addProduct(shop, { price: 999_99, title: 'Носки; «Зайка»' }), 2)]);
  const answer = await download();
  expect(answer.headers.get('transfer-encoding')).toBe('chunked');
  expect(Buffer.from(await answer.arrayBuffer()).toString()).toMatch(/^\ufeffНомер;Оформлен;.*\r\n/);
  expect(await exported()).toMatchObject([
    {
      Номер: order.number,
      Оформлен: expect.stringContaining(`${shop.today().split('-').reverse().join('.')} 00:3`),
      Покупатель: `'=1+1;"Аня"`,
      Телефон: '8 900 123-45-67',
      Карта: expect.stringMatching(/^2-99\d{4}-\d{6}$/),
      Состав: 'Носки; «Зайка» × 2',
      'Итого, ₽': '1999,98',
    },
  ]);
});

test('a long export holds each order once, and a wrong period is refused', async () => {
  startDay(shop);
  const { id } = await buy(await addShopper(shop), [line(await addProduct(shop))]);
  const copied = `card_id, request_hash, status, status_history, fulfilment, subtotal, promo_discount, bonus_spent,
                  gift_card_used, total, earned, created_at`;
  await shop.sql(
    `insert into orders (id, key_hash, ${copied})
     select gen_random_uuid(), n, ${copied} from orders, generate_series(1, 2100) n where id = $1`,
    [id],
  );
  const numbers = (await exported()).map((row) => row['Номер']);
  expect([numbers.length, new Set(numbers).size]).toEqual([2101, 2101]);
  for (const from of [plusDays(shop.today(), 1), plusDays(shop.today(), -366), '2026-02-30'])
    expect((await download(from)).status).toBe(400);
});
