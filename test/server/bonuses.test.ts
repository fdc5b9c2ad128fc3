import { DAY, HOUR } from '@lukoshko/core';
import { findDiscrepancies } from '@lukoshko/server/api/card/reconcile';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { addProduct } from '../support/goods';
import { bonusesOf, byId, earnAndSpend, takeBack } from '../support/loyalty';
import { buy, deliver, line, moveTo } from '../support/orders';
import { addEmployee, addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
afterEach(async () => expect(await findDiscrepancies(shop.db)).toEqual([]));

const toy = await addProduct(shop);
const signUpAgain = ({ phone }) => addShopper(shop, { phone });

test('check 5: 50 pending bonuses reach the balance 14 days after delivery, with no job running', async () => {
  const anna = await addShopper(shop);
  const order = await buy(anna, [line(toy)]);
  await shop.advance(30 * 24);
  expect(await anna.api.getCard()).toMatchObject({ balance: 0, pending: 50, nextArrival: null });
  await deliver(shop, order);
  shop.clock.advance(14 * DAY - HOUR);
  expect(await anna.api.getCard()).toMatchObject({ balance: 0, pending: 50, nextArrival: { amount: 50 } });
  shop.clock.advance(HOUR);
  expect(await bonusesOf(anna)).toEqual([50, 0]);
  expect((await buy(anna, [line(toy)], { bonusSpent: 50 })).total).toBe(950_00);
});

test("returning a 400 ₽ line of a 1,000 ₽ order leaves 30 bonuses, which don't lapse", async () => {
  const [anna, cheap] = [await addShopper(shop), await addProduct(shop, { price: 200_00 })];
  await takeBack(shop, await deliver(shop, await buy(anna, [line(cheap, 5)])), [line(cheap, 2)]);
  expect(await bonusesOf(anna)).toEqual([0, 30]);
  await shop.advance(390 * 24);
  expect(await bonusesOf(anna)).toEqual([30, 0]);
});

test('taking back spent bonuses makes a debt, and later earnings repay it', async () => {
  const anna = await addShopper(shop);
  const { spending, returnLine } = await earnAndSpend(shop, anna);
  await returnLine();
  expect(await bonusesOf(anna)).toEqual([-20, 27]);
  await deliver(shop, spending);
  await shop.advance(14 * 24);
  expect(await bonusesOf(anna)).toEqual([7, 0]);
});

test('the ledger is append-only', async () => {
  await addShopper(shop, { bonuses: 10 });
  await expect(shop.sql('update bonus_txns set amount = 1')).rejects.toThrow('append-only');
  await expect(shop.sql('delete from bonus_txns')).rejects.toThrow('append-only');
});

test('nobody can join a card in debt, and pay it with her own bonuses', async () => {
  const anna = await addShopper(shop);
  await (await earnAndSpend(shop, anna)).returnLine();
  const { api } = await addShopper(shop, { bonuses: 300 });
  await expect(api.joinFamily({ body: await anna.api.createInvite() })).rejects.toMatchObject({
    reason: 'card_in_debt',
  });
});

describe('a debt and a deleted account', () => {
  test('the debt follows the phone through any number of accounts', async () => {
    let anna = await addShopper(shop);
    const { spending, returnLine } = await earnAndSpend(shop, anna);
    await deliver(shop, spending);
    await returnLine();
    expect(await anna.api.previewDeletion()).toMatchObject({ debt: 20, bonusesLost: 27 });
    for (let round = 0; round < 3; round += 1) {
      await anna.api.deleteMe();
      anna = await signUpAgain(anna);
      expect(await bonusesOf(anna)).toEqual([-20, 0]);
    }
  });

  test('an order that the deletion cancels repays the debt first', async () => {
    const anna = await addShopper(shop);
    await (await earnAndSpend(shop, anna)).returnLine();
    expect((await anna.api.previewDeletion()).debt).toBe(0);
    await anna.api.deleteMe();
    expect(await bonusesOf(await signUpAgain(anna))).toEqual([0, 0]);
  });

  test('a return made while there is no account waits for the next one', async () => {
    const anna = await addShopper(shop);
    const { spending, returnLine } = await earnAndSpend(shop, anna);
    await deliver(shop, spending);
    await anna.api.deleteMe();
    await returnLine();
    expect(await bonusesOf(await signUpAgain(anna))).toEqual([-20, 0]);
  });

  test('a later return reaches her new card, and a refund to the old one clears the debt and no more', async () => {
    const anna = await addShopper(shop);
    const { spending, returnLine } = await earnAndSpend(shop, anna);
    await moveTo(shop, spending, 'shipped');
    await anna.api.deleteMe();
    const again = await signUpAgain(anna);
    await returnLine();
    expect(await bonusesOf(again)).toEqual([-20, 0]);
    const { api } = await addEmployee(shop, 'support');
    await api.setOrderStatus({ ...byId(spending), body: { status: 'cancelled', reason: 'Не дозвонились' } });
    expect(await bonusesOf(again)).toEqual([0, 0]);
  });

  test.each([
    ['pending', 0],
    ['on the balance', 14 * 24],
  ])('bonuses that were written off while %s make no debt', async (_where, hours) => {
    const anna = await addShopper(shop);
    const order = await deliver(shop, await buy(anna, [line(toy)]));
    await shop.advance(hours);
    await anna.api.deleteMe();
    await takeBack(shop, order, [line(toy)]);
    expect(await bonusesOf(await signUpAgain(anna))).toEqual([0, 0]);
  });
});
