import { formatCardNumber, formatPhone } from '@lukoshko/core';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { addProduct } from '../support/goods';
import { join } from '../support/loyalty';
import { buy, line } from '../support/orders';
import { outcome, tally } from '../support/outcomes';
import { addEmployee, addShopper } from '../support/people';
import { openShop } from '../support/shop';
import { addTill, paidGiftCard, startDay } from '../support/till';

const shop = await openShop();
afterAll(shop.close);
startDay(shop);

const adjust = ({ api }, { id }, amount, key = randomUUID(), reason = 'Анна ждала курьера') =>
  api.adjustBonuses({ params: { id }, headers: { 'idempotency-key': key }, body: { amount, reason } });

test('a customer is found by phone, card or order, with her family and ledger', async () => {
  const { api } = await addEmployee(shop, 'support');
  const [anna, granny] = [await addShopper(shop), await addShopper(shop, { name: 'Бабушка' })];
  const [card, oldCard] = [await anna.api.getCard(), await granny.api.getCard()];
  await join(granny, anna);
  const order = await buy(granny, [line(await addProduct(shop))]);
  const names = async (q) => (await api.listCustomers({ query: { q } })).items.map(({ name }) => name).sort();
  expect(await names(formatPhone(anna.phone).replace('+7', '8'))).toEqual(['Анна']);
  expect(await names(formatCardNumber(card.number))).toEqual(['Анна', 'Бабушка']);
  expect(await names(oldCard.number)).toEqual(['Анна', 'Бабушка']);
  expect(await names(`№ ${order.number}`)).toEqual(['Бабушка']);
  expect(await names('%')).toEqual([]);

  const params = { id: anna.id };
  expect(await api.getCustomer({ params })).toMatchObject({
    card: { number: card.number, pending: 50 },
    members: [
      { name: 'Анна', owner: true },
      { name: 'Бабушка', owner: false },
    ],
  });
  expect((await api.getCustomerLedger({ params })).items).toMatchObject([
    { amount: 50, memberName: 'Бабушка', orderNumber: order.number },
  ]);
});

test('an unknown customer or gift card is not found', async () => {
  const support = await addEmployee(shop, 'support');
  const params = { id: randomUUID() };
  const { getCustomer, getCustomerLedger, blockGiftCard } = support.api;
  const calls = [getCustomer, getCustomerLedger, blockGiftCard].map((call) => call({ params }));
  expect(await tally([...calls, adjust(support, params, 5)])).toEqual({ not_found: 4 });
});

describe('adjusting bonuses', () => {
  test('the reason goes to the statement and not to the audit log, and a retry adds nothing', async () => {
    const [support, anna] = [await addEmployee(shop, 'support'), await addShopper(shop)];
    expect(await tally([1, 2, 3].map(() => adjust(support, anna, 700, 'once')))).toEqual({ ok: 3 });
    expect(await outcome(adjust(support, anna, 100, 'once'))).toBe('adjustment_key_reused');
    expect((await anna.api.getCardHistory()).items).toMatchObject([
      { kind: 'adjustment', amount: 700, note: 'Анна ждала курьера' },
    ]);
    expect(await shop.sql('select details from audit_log where actor_id = $1', [support.id])).toEqual([
      { details: { amount: 700 } },
    ]);
  });

  test('it needs an amount and a reason, and makes no debt', async () => {
    const [manager, anna] = [await addEmployee(shop, 'manager'), await addShopper(shop, { bonuses: 100 })];
    expect(await outcome(adjust(manager, anna, 0))).toBe('invalid_input');
    expect(await outcome(adjust(manager, anna, 5, 'blank', ' '))).toBe('invalid_input');
    expect(await outcome(adjust(manager, anna, -101))).toBe('adjustment_over_balance');
    expect((await adjust(manager, anna, -100)).balance).toBe(0);
  });

  test('all of support shares 1,000 a card a day, in either direction and in a race', async () => {
    const anna = await addShopper(shop);
    const agents = await Promise.all([1, 2, 3, 4, 5].map(() => addEmployee(shop, 'support')));
    expect((await adjust(await addEmployee(shop, 'manager'), anna, 5000)).balance).toBe(5000);
    expect(await tally(agents.map((agent) => adjust(agent, anna, 300)))).toEqual({ ok: 3, adjustment_over_limit: 2 });
    expect(await outcome(adjust(agents[0], anna, -101))).toBe('adjustment_over_limit');
    expect((await adjust(agents[0], anna, -100)).balance).toBe(5800);
    await shop.advance(24);
    expect((await adjust(await addEmployee(shop, 'support'), anna, 1000)).balance).toBe(6800);
  });
});

test('support blocks a gift card without seeing its code, and a manager lifts the block', async () => {
  const [support, till] = [await addEmployee(shop, 'support'), await addTill(shop)];
  const [buyer, recipient] = [await addShopper(shop), await addShopper(shop)];
  const { id, code } = await paidGiftCard(shop, till.storeId, 3000_00, { buyer, recipient });
  for (const person of [buyer, recipient]) {
    const shown = await support.api.getCustomer({ params: { id: person.id } });
    expect(shown.giftCards).toMatchObject([{ codeEnd: code.slice(-4), status: 'active', owned: person === recipient }]);
    const orders = await support.api.listDeskOrders({ query: { profileId: person.id } });
    expect(JSON.stringify([shown, orders])).not.toContain(code.slice(0, 12));
  }
  const pay = () => outcome(till.sell({ sum: 100_00, giftCardCode: code }));
  await support.api.blockGiftCard({ params: { id } });
  expect(await pay()).toBe('gift_card_blocked');
  expect(await outcome(support.api.unblockGiftCard({ params: { id } }))).toBe('forbidden');
  await (await addEmployee(shop, 'manager')).api.unblockGiftCard({ params: { id } });
  expect(await pay()).toBe('ok');
});
