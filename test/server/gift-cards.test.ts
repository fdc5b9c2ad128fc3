import { groupCode } from '@lukoshko/core';
import { findDiscrepancies } from '@lukoshko/server/api/card/reconcile';
import { afterAll, afterEach, expect, test } from 'vitest';
import { addProduct } from '../support/goods';
import { cancel, giftCardsOf, giveGiftCard, orderGiftCard, setClock, takeBack } from '../support/loyalty';
import { buy, deliver, line } from '../support/orders';
import { outcome, tally } from '../support/outcomes';
import { addShopper, newPhone } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
afterEach(async () => expect(await findDiscrepancies(shop.db)).toEqual([]));

const toy = await addProduct(shop, { price: 500_00 });
const payWith = (shopper, giftCardCode, qty = 1) => buy(shopper, [line(toy, qty)], { giftCardCode });

test('a card is paid for, texted to its recipient, and spent in parts unseen by its buyer', async () => {
  const [buyer, recipient] = [await addShopper(shop), await addShopper(shop)];
  const order = await orderGiftCard(shop, buyer, recipient.phone, 3000_00);
  expect(order).toMatchObject({ total: 3000_00, earned: 0 });
  expect(await giftCardsOf(recipient)).toEqual([]);
  expect(await giftCardsOf(buyer)).toMatchObject([{ status: 'pending_payment', recipientPhone: recipient.phone }]);

  await deliver(shop, order);
  await shop.advance(0);
  const [card] = await giftCardsOf(recipient);
  expect(card).toMatchObject({ status: 'active', balance: 3000_00, ownerProfileId: recipient.id, orderId: null });
  expect(shop.outbox.texts.find(({ phone }) => phone === recipient.phone).text).toContain(groupCode(card.code));

  expect(await payWith(recipient, groupCode(card.code).toLowerCase())).toMatchObject({
    giftCardUsed: 500_00,
    total: 0,
  });
  await payWith(recipient, card.code, 3);
  expect(await payWith(recipient, card.code, 6)).toMatchObject({ giftCardUsed: 1000_00, total: 2000_00, earned: 100 });
  expect(await outcome(payWith(recipient, card.code))).toBe('gift_card_spent');
  expect(await giftCardsOf(recipient)).toMatchObject([{ status: 'spent', balance: 0 }]);
  expect(await giftCardsOf(buyer)).toMatchObject([{ mine: false, status: 'active', code: null, balance: null }]);
});

test('a card belongs to the phone: it waits for a first account, and outlives a deleted one', async () => {
  const phone = newPhone();
  await deliver(shop, await orderGiftCard(shop, await addShopper(shop), phone, 500_00));
  const recipient = await addShopper(shop, { phone });
  const [{ code }] = await giftCardsOf(recipient);
  await recipient.api.deleteMe();
  expect(await giftCardsOf(await addShopper(shop, { phone }))).toMatchObject([{ code, balance: 500_00 }]);
});

test('nominals run from 500 to 50,000 ₽, and a card alone is paid for in a store', async () => {
  const anna = await addShopper(shop);
  const tries = [499_99, 500_00, 50_000_00, 50_000_01].map((sum) =>
    outcome(orderGiftCard(shop, anna, anna.phone, sum)),
  );
  expect(await Promise.all(tries)).toEqual(['invalid_input', 'ok', 'ok', 'invalid_input']);
  const giftCards = [{ nominal: 500_00, recipientPhone: anna.phone }];
  expect(await outcome(buy(anna, [], { giftCards }))).toBe('pickup_required');
});

test('cancelling its order voids a card', async () => {
  const anna = await addShopper(shop);
  const order = await orderGiftCard(shop, anna, anna.phone, 500_00);
  expect(await giftCardsOf(anna)).toMatchObject([{ mine: true, code: null, status: 'pending_payment' }]);
  expect((await cancel(anna, order)).giftCards).toMatchObject([{ voided: true }]);
  expect(await giftCardsOf(anna)).toEqual([]);
});

test('only an untouched card can be returned, which voids it', async () => {
  const anna = await addShopper(shop);
  const [used, untouched] = [
    await giveGiftCard(shop, anna, anna, 1000_00),
    await giveGiftCard(shop, anna, anna, 1000_00),
  ];
  await payWith(anna, used.code);
  expect(await outcome(takeBack(shop, used.order, [], [used.id]))).toBe('gift_card_touched');
  expect((await takeBack(shop, untouched.order, [], [untouched.id])).back.cash).toBe(1000_00);
  expect(await outcome(payWith(anna, untouched.code))).toBe('gift_card_unknown');
});

test("guessing codes is limited, and a new account doesn't reset the count", async () => {
  const guesser = await addShopper(shop);
  const guesses = Array.from({ length: 12 }, (_, index) => payWith(guesser, `AAAA-BBBB-CCCC-${2222 + index}`));
  expect(await tally(guesses)).toEqual({ gift_card_unknown: 10, too_many_attempts: 2 });
  await guesser.api.deleteMe();
  expect(await outcome(payWith(await addShopper(shop, { phone: guesser.phone }), 'AAAA'))).toBe('too_many_attempts');
});

test('a card lasts 12 months, and a refund after that revives it for 30 days', async () => {
  setClock(shop, '2090-03-01T12:00:00+03:00');
  const anna = await addShopper(shop);
  const { code, validTo } = await giveGiftCard(shop, anna, anna, 1000_00);
  expect(validTo).toBe('2091-03-01');
  setClock(shop, '2091-03-01T23:00:00+03:00');
  const order = await payWith(anna, code);
  await shop.advance(1);
  expect(await outcome(payWith(anna, code))).toBe('gift_card_expired');
  expect(await giftCardsOf(anna)).toMatchObject([{ status: 'expired' }]);
  await cancel(anna, order);
  expect(await giftCardsOf(anna)).toMatchObject([{ status: 'active', balance: 1000_00, validTo: '2091-04-01' }]);
});

test("a gift card counts among the family's purchases once, when it is spent", async () => {
  const anna = await addShopper(shop);
  const { code } = await giveGiftCard(shop, anna, anna, 1000_00);
  await deliver(shop, await buy(anna, [line(await addProduct(shop))], { giftCardCode: code }));
  expect((await anna.api.getFamily()).purchases).toBe(1000_00);
});
