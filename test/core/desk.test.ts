import { bonusesEarned, priceOrder } from '@lukoshko/core';
import { afterReturns, readLookup, splitReturn } from '@lukoshko/core/staff';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const NOTHING = { sum: 0, bonusSpent: 0, giftCardUsed: 0, total: 0, earned: 0 };

test('partial returns of any receipt add up to exactly what was paid', () => {
  const money = fc.oneof(fc.integer({ min: 1, max: 1000 }), fc.integer({ min: 1, max: 10_000_000_00 }));
  const property = fc.property(money, fc.nat(), fc.nat(50_000_00), fc.array(money), (sum, bonuses, gift, wanted) => {
    const priced = priceOrder({ goods: sum, balance: bonuses, bonusWanted: bonuses, giftCardBalance: gift });
    const receipt = { ...priced, sum, returns: [] };
    for (const part of [...wanted, sum]) {
      const left = afterReturns(receipt);
      expect(Math.min(...Object.values(left))).toBeGreaterThanOrEqual(0);
      expect(left.earned).toBe(bonusesEarned(left.total));
      const back = left.sum > 0 && splitReturn(left, Math.min(part, left.sum));
      if (!back) continue;
      expect(back.bonusSpent * 100 + back.giftCardUsed + back.total).toBe(back.sum);
      receipt.returns.push(back);
    }
    expect(afterReturns(receipt)).toEqual(NOTHING);
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
});

test('a return never splits a bonus', () => {
  expect(splitReturn({ ...NOTHING, sum: 150, bonusSpent: 1, total: 50 }, 70)).toBeNull();
});

test.each([
  ['8 (900) 123-45-67', { by: 'phone', phone: '+79001234567' }],
  ['9001234567', { by: 'phone', phone: '+79001234567' }],
  ['2 990000 000019', { by: 'card', number: '2990000000019' }],
  ['2-990000-000019', { by: 'card', number: '2990000000019' }],
  ['1042', { by: 'order', number: 1042 }],
  ['Заказ № 1 042', { by: 'order', number: 1042 }],
  ['#1042', { by: 'order', number: 1042 }],
  ['%', null],
  ['99999999999999999999', null],
])('a search for «%s» is understood', (typed, lookup) => {
  expect(readLookup(typed)).toEqual(lookup);
});
