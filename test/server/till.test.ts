import { groupCode, MINUTE, withCheckDigit } from '@lukoshko/core';
import { afterAll, describe, expect, test } from 'vitest';
import { addProduct } from '../support/goods';
import { bonusesOf, join } from '../support/loyalty';
import { buy, line, moveTo } from '../support/orders';
import { outcome, tally } from '../support/outcomes';
import { addEmployee, addShopper, lastCode } from '../support/people';
import { openShop } from '../support/shop';
import { addTill, paidGiftCard } from '../support/till';

const shop = await openShop();
afterAll(shop.close);
const till = await addTill(shop);
const { storeId } = till;

async function customer(bonuses = 0, name = 'Анна') {
  const shopper = await addShopper(shop, { bonuses, name, address: null });
  return { ...shopper, cardNumber: (await shopper.api.getCard()).number };
}
async function relativeOf(owner) {
  const relative = await customer(0, 'Бабушка');
  await join(relative, owner);
  return relative;
}
const codeOf = async (shopper) => (await shopper.api.createSpendCode()).code;
const spend = ({ cardNumber }, code, rest = {}) =>
  till.sell({ sum: 2000_00, bonusSpent: 600, cardNumber, code, ...rest });
const giftBalance = async ({ id }) => (await shop.sql('select balance from gift_cards where id = $1', [id]))[0].balance;

describe('earning', () => {
  test('the barcode alone earns 5%, which shows in the statement and arrives after 14 days', async () => {
    const anna = await customer();
    const receipt = await till.sell({ sum: 999_99, cardNumber: anna.cardNumber.replace(/(.{4})/g, '$1 ') });
    expect(receipt).toMatchObject({ total: 999_99, earned: 49, cardNumber: anna.cardNumber });
    expect((await anna.api.getCardHistory()).items).toMatchObject([
      { amount: 49, pending: true, mine: true, storeTitle: 'Лукошко на Баумана' },
    ]);
    await shop.advance(14 * 24 - 1);
    expect(await bonusesOf(anna)).toEqual([0, 49]);
    await shop.advance(1);
    expect(await bonusesOf(anna)).toEqual([49, 0]);
  });

  test('a misread, unknown or replaced card is named as such', async () => {
    const { cardNumber: replaced } = await relativeOf(await customer());
    const scan = (number) => outcome(till.api.getTillCard({ params: { number } }));
    expect(await scan('2990000000018')).toBe('invalid_input');
    expect(await scan(withCheckDigit('460000000000'))).toBe('card_unknown');
    expect(await scan(replaced)).toBe('card_closed');
  });

  test('a numbered register and blank fields mean what their tidy spellings do', async () => {
    const receipt = await till.sell({ sum: 100_00, register: 7, cardNumber: '', orderNumber: '' });
    expect(receipt).toMatchObject({ register: '7', earned: 0, orderNumber: null });
  });

  test('a receipt that pays for an app order hands it over, once, and earns nothing more', async () => {
    const anna = await customer();
    const order = await buy(anna, [line(await addProduct(shop, { stock: { [storeId]: 5 } }))], { storeId });
    const payment = { sum: 1000_00, cardNumber: anna.cardNumber, orderNumber: `№ ${order.number}` };
    expect(await outcome(till.sell(payment))).toBe('wrong_status');
    await moveTo(shop, order, 'ready');
    expect(await outcome(till.sell({ ...payment, sum: 1500_00 }))).toBe('order_sum_differs');
    expect(await outcome(till.sell({ ...payment, bonusSpent: 1 }))).toBe('invalid_input');
    expect(await outcome((await addTill(shop)).sell(payment))).toBe('order_unknown');
    const receipt = await till.sell(payment);
    expect((await anna.api.getOrder({ params: order })).status).toBe('delivered');
    expect(await outcome(till.sell(payment))).toBe('order_paid');
    expect(receipt).toMatchObject({ earned: 0, orderNumber: order.number });
    expect(await bonusesOf(anna)).toEqual([0, 50]);
    expect(await outcome(till.takeBack(receipt, 100))).toBe('receipt_pays_order');
  });
});

describe('spending', () => {
  test('a quote shows what may be spent, and a code from the app spends it once', async () => {
    const anna = await customer(2000);
    const quote = await till.api.quoteReceipt({ body: { sum: 2000_00, cardNumber: anna.cardNumber, bonusSpent: 900 } });
    expect(quote).toMatchObject({ maxBonus: 600, bonusSpent: 600, total: 1400_00, earned: 70 });
    expect(await outcome(spend(anna))).toBe('spend_code_required');
    const code = await codeOf(anna);
    expect(await outcome(spend(anna, code, { bonusSpent: 601 }))).toBe('bonus_over_limit');
    expect(await tally([spend(anna, code), spend(anna, code), spend(anna, code)])).toEqual({ ok: 1, otp_expired: 2 });
    expect(await bonusesOf(anna)).toEqual([1400, 70]);
  });

  test('a code lasts five minutes and five tries, and fits no other card', async () => {
    const [anna, olga] = [await customer(1000), await customer(1000)];
    const old = await codeOf(anna);
    expect(await outcome(spend(olga, old))).toBe('otp_expired');
    shop.clock.advance(5 * MINUTE);
    expect(await outcome(spend(anna, old))).toBe('otp_expired');
    const code = await codeOf(anna);
    for (let tries = 0; tries < 5; tries += 1) expect(await outcome(spend(anna, '1'))).toBe('otp_wrong');
    expect(await outcome(spend(anna, code))).toBe('too_many_attempts');
    expect(await bonusesOf(anna)).toEqual([1000, 0]);
  });

  test('the SMS goes to the member who is named, and to nobody outside the family', async () => {
    const anna = await customer(2000);
    const granny = await relativeOf(anna);
    const text = (memberId) => till.api.sendSpendCode({ body: { cardNumber: anna.cardNumber, memberId } });
    expect((await till.api.getTillCard({ params: { number: anna.cardNumber } })).members).toEqual([
      { id: anna.id, name: 'Анна', phoneEnd: anna.phone.slice(-4) },
      { id: granny.id, name: 'Бабушка', phoneEnd: granny.phone.slice(-4) },
    ]);
    expect(await outcome(text((await customer()).id))).toBe('member_unknown');
    const annasOwn = await codeOf(anna);
    await text(granny.id);
    await spend(anna, lastCode(shop, granny.phone));
    await spend(anna, annasOwn);
    const spent = (await anna.api.getCardHistory()).items.filter(({ kind }) => kind === 'order_spend');
    expect(spent.map(({ memberName }) => memberName)).toEqual(['Анна', 'Бабушка']);
  });

  test("a removed member's code and cached barcode spend nothing", async () => {
    const anna = await customer(1000);
    const granny = await relativeOf(anna);
    const before = await codeOf(granny);
    await anna.api.removeMember({ params: { profileId: granny.id } });
    expect(await outcome(spend(anna, before))).toBe('otp_expired');
    expect(await outcome(spend(anna, await codeOf(granny)))).toBe('otp_expired');
  });

  test('two members at two tills cannot spend the same bonuses', async () => {
    const anna = await customer(600);
    const codes = [await codeOf(anna), await codeOf(await relativeOf(anna))];
    expect(await tally(codes.map((code) => spend(anna, code)))).toEqual({ ok: 1, bonus_over_limit: 1 });
  });

  test('a gift card pays without a bonus card, burns nothing, and is never overdrawn', async () => {
    const gift = await paidGiftCard(shop, storeId, 3000_00);
    const pay = (sum) => till.sell({ sum, giftCardCode: groupCode(gift.code).toLowerCase() });
    expect(await pay(500_00)).toMatchObject({ giftCardUsed: 500_00, total: 0, earned: 0, cardNumber: null });
    const racing = await Promise.all([pay(2000_00), pay(2000_00)]);
    expect(racing.map(({ total }) => total).sort()).toEqual([0, 1500_00]);
    expect(await outcome(pay(100))).toBe('gift_card_spent');
  });
});

describe('repeating', () => {
  test('the same receipt changes nothing, even with its code and gift card used up', async () => {
    const anna = await customer(600);
    const gift = await paidGiftCard(shop, storeId, 500_00);
    const code = await codeOf(anna);
    const sale = { ...till.nextKey(), giftCardCode: gift.code };
    const copies = await Promise.all([1, 2, 3, 4].map(() => spend(anna, code, sale)));
    for (const copy of [...copies, await spend(anna, code, sale)]) expect(copy).toEqual(copies[0]);
    expect(await bonusesOf(anna)).toEqual([0, 45]);
    expect(await shop.sql('select actor_id, action from audit_log where subject_id = $1', [copies[0].id])).toEqual([
      { actor_id: till.id, action: 'receipt' },
    ]);
  });

  test('the same key with other content is refused, while another shift or store is another receipt', async () => {
    const sale = { ...till.nextKey(), sum: 100_00, cardNumber: (await customer()).cardNumber };
    const { id } = await till.sell(sale);
    expect(await outcome(till.sell({ ...sale, sum: 200_00 }))).toBe('receipt_number_taken');
    expect(await outcome(till.sell({ ...sale, cardNumber: null }))).toBe('receipt_number_taken');
    expect((await till.sell({ ...sale, shift: 2 })).id).not.toBe(id);
    expect((await (await addTill(shop)).sell(sale)).id).not.toBe(id);
  });
});

describe('returns', () => {
  test('each part goes back where it came from, and the parts add up', async () => {
    const anna = await customer(600);
    const gift = await paidGiftCard(shop, storeId, 500_00);
    const receipt = await spend(anna, await codeOf(anna), { giftCardCode: gift.code });
    const half = await till.takeBack(receipt, 1000_00);
    expect(half).toMatchObject({ bonusSpent: 300, giftCardUsed: 250_00, total: 450_00, earned: 23 });
    expect(await outcome(till.takeBack(receipt, 1000_01))).toBe('return_too_large');
    const rest = [await till.takeBack(receipt, 333_33), await till.takeBack(receipt, 666_67)];
    expect(rest[0].total + rest[1].total).toBe(450_00);
    expect([await bonusesOf(anna), await giftBalance(gift)]).toEqual([[600, 0], 500_00]);
  });

  test('a repeated return changes nothing, and racing ones cannot pass the sum', async () => {
    const receipt = await till.sell({ sum: 1000_00 });
    const key = till.nextKey();
    const copies = await Promise.all([1, 2, 3].map(() => till.takeBack(receipt, 400_00, key)));
    expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
    expect(await outcome(till.takeBack(receipt, 100_00, key))).toBe('receipt_number_taken');
    expect(await tally([1, 2, 3].map(() => till.takeBack(receipt, 400_00)))).toEqual({ ok: 1, return_too_large: 2 });
    expect(await shop.sql('select purchased from receipts where id = $1', [receipt.id])).toEqual([
      { purchased: 200_00 },
    ]);
  });

  test('earnings that are already spent leave a debt', async () => {
    const anna = await customer();
    const receipt = await till.sell({ sum: 1000_00, cardNumber: anna.cardNumber });
    await shop.advance(14 * 24);
    await spend(anna, await codeOf(anna), { bonusSpent: 50 });
    await till.takeBack(receipt, 400_00);
    expect((await bonusesOf(anna))[0]).toBe(-20);
  });
});

test('a till and a store keep to their own receipts, and a manager names the store', async () => {
  const anna = await customer();
  const receipt = await till.sell({ sum: 100_00, cardNumber: anna.cardNumber });
  const body = { ...till.nextKey(), sum: 100_00 };
  for (const { api } of [await addTill(shop), await addEmployee(shop, 'store')]) {
    expect((await api.listReceipts()).items).toEqual([]);
    expect(await outcome(api.listReceipts({ query: { storeId } }))).toBe('forbidden');
    expect(await outcome(api.commitReceipt({ body: { ...body, storeId } }))).toBe('forbidden');
    expect(await outcome(api.returnReceipt({ params: { id: receipt.id }, body }))).toBe('forbidden');
  }
  const { api } = await addEmployee(shop, 'manager');
  expect(await outcome(api.commitReceipt({ body }))).toBe('till_store_required');
  for (const q of [anna.phone, anna.cardNumber, `№${receipt.number}`])
    expect((await api.listReceipts({ query: { storeId, q } })).items).toEqual([receipt]);
});
