import { apportion, priceOrder, promoFault, shareValue, splitOverUnits, sumShares } from '@lukoshko/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const SEEDED = { seed: 20260131, numRuns: 2000 };
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

describe('the published figures', () => {
  test.each([
    [
      '2,000 ₽ with a balance of 1,000',
      { goods: 2000_00, balance: 1000, bonusWanted: 1000 },
      { bonusSpent: 600, total: 1400_00, earned: 70, bonusLimit: 'share' },
    ],
    ['999.99 ₽ rounds down twice', { goods: 999_99, balance: 1000 }, { maxBonus: 299, earned: 49 }],
    ['a small balance stops the slider', { goods: 2000_00, balance: 100 }, { maxBonus: 100, bonusLimit: 'balance' }],
    ['a debt spends nothing', { goods: 2000_00, balance: -20, bonusWanted: 5 }, { bonusSpent: 0, total: 2000_00 }],
    ['a gift card is subtracted once', { goods: 3000_00, giftCardBalance: 1000_00 }, { total: 2000_00, earned: 100 }],
    ['paid wholly by gift card', { goods: 3000_00, giftCardBalance: 3000_00 }, { total: 0, earned: 0 }],
    ['nothing is burnt', { goods: 500_00, giftCardBalance: 3000_00 }, { giftCardUsed: 500_00, total: 0 }],
    [
      'a fixed code stops at the goods',
      { goods: 300_00, promo: { kind: 'fixed', value: 500_00 } },
      { promoDiscount: 300_00, total: 0 },
    ],
    [
      'a gift card being bought takes no discount',
      {
        goods: 1000_00,
        giftCardsBought: 5000_00,
        promo: { kind: 'percent', value: 10 },
        balance: 9000,
        bonusWanted: 9000,
      },
      { subtotal: 6000_00, promoDiscount: 100_00, bonusSpent: 270, total: 5630_00, earned: 31 },
    ],
  ])('%s', (_title, basket, expected) => expect(priceOrder(basket)).toMatchObject(expected));

  test('100 ₽ off three 500 ₽ units leaves exactly 1,400 ₽ to refund', () => {
    const shares = splitOverUnits([500_00, 500_00, 500_00], { promoDiscount: 100_00, bonusSpent: 0, giftCardUsed: 0 });
    expect(shares.map(({ cash }) => cash)).toEqual([466_66, 466_67, 466_67]);
  });

  test("a promo code's faults come in order, and its last day counts", () => {
    const promo = { validTo: '2026-03-08', minSubtotal: 1000_00, perUserLimit: 1 };
    expect(promoFault(promo, { today: '2026-03-09', goods: 999_99, timesUsed: 1 })).toBe('code_expired');
    expect(promoFault(promo, { today: '2026-03-08', goods: 999_99, timesUsed: 1 })).toBe('code_min_subtotal');
    expect(promoFault(promo, { today: '2026-03-08', goods: 1000_00, timesUsed: 1 })).toBe('code_limit_reached');
    expect(promoFault(promo, { today: '2026-03-08', goods: 1000_00, timesUsed: 0 })).toBeNull();
  });
});

describe('any basket', () => {
  const price = fc.oneof(...[300, 5000_00, 10_000_000_00].map((max) => fc.integer({ min: 1, max })));
  const prices = fc.array(price, { minLength: 1, maxLength: 40 });
  const terms = fc.record({
    giftCardsBought: fc.constantFrom(0, 500_00, 50_000_00),
    promo: fc.oneof(
      fc.constant(null),
      fc.record({ kind: fc.constant('percent'), value: fc.integer({ min: 1, max: 100 }) }),
      fc.record({ kind: fc.constant('fixed'), value: price }),
    ),
    balance: fc.integer({ min: -1000, max: 100_000 }),
    bonusWanted: fc.nat(100_000),
    giftCardBalance: fc.oneof(fc.constant(0), fc.nat(50_000_00)),
  });
  const forAll = (check) =>
    fc.assert(
      fc.property(prices, terms, (units, rest) => {
        const basket = { ...rest, goods: sum(units) };
        check({ units, basket, priced: priceOrder(basket) });
      }),
      SEEDED,
    );

  test('is paid for to the kopeck, within every limit', () =>
    forAll(({ basket, priced: { subtotal, promoDiscount, bonusSpent, giftCardUsed, total, earned } }) => {
      const parts = [promoDiscount, bonusSpent * 100, giftCardUsed, total];
      expect(sum(parts)).toBe(subtotal);
      expect([...parts, earned].every((part) => Number.isSafeInteger(part) && part >= 0)).toBe(true);
      expect(bonusSpent * 1000).toBeLessThanOrEqual((basket.goods - promoDiscount) * 3);
      expect(bonusSpent).toBeLessThanOrEqual(Math.max(0, basket.balance));
      expect(giftCardUsed).toBeLessThanOrEqual(basket.giftCardBalance);
      expect(earned).toBe(Math.floor((total - basket.giftCardsBought) / 2000));
    }));

  test('costs exactly their nominals more with gift cards in it', () =>
    forAll(({ basket, priced }) => {
      const bare = priceOrder({ ...basket, giftCardsBought: 0 });
      const added = basket.giftCardsBought;
      expect(priced).toEqual({ ...bare, subtotal: bare.subtotal + added, total: bare.total + added });
    }));

  test('splits over its units with nothing lost', () =>
    forAll(({ units, basket, priced }) => {
      const shares = splitOverUnits(units, priced);
      expect(sumShares(shares)).toEqual({
        promo: priced.promoDiscount,
        bonus: priced.bonusSpent,
        gift: priced.giftCardUsed,
        cash: priced.total - basket.giftCardsBought,
      });
      expect(shares.flatMap(Object.values).every((part) => Number.isSafeInteger(part) && part >= 0)).toBe(true);
      // A whole bonus can't be split, so only units worth a rouble or more refund exactly their own price.
      if (shares.every((share, index) => units[index] - share.promo >= 100))
        expect(shares.map(shareValue)).toEqual(units);
    }));

  test('gives each unit its proportion, to within one', () =>
    forAll(({ units, basket, priced: { promoDiscount } }) =>
      apportion(promoDiscount, units).forEach((size, index) =>
        expect(Math.abs(size - (promoDiscount * units[index]) / basket.goods)).toBeLessThan(1),
      ),
    ));
});
