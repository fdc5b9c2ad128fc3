import { KOPECKS_PER_BONUS, sumOf, type Pricing } from './pricing';

/** How one unit was paid for: `bonus` in points, the rest in kopecks. A return sends each part back to its source. */
export interface UnitShare {
  promo: number;
  bonus: number;
  gift: number;
  cash: number;
}

/** Splits a whole amount in proportion to the weights, by largest remainder. */
export function apportion(amount: number, weights: readonly number[]): number[] {
  if (amount === 0) return weights.map(() => 0);
  // Kopecks times kopecks can pass 2^53.
  const whole = BigInt(sumOf(weights, (weight) => weight));
  const parts = weights.map((weight) => {
    const exact = BigInt(amount) * BigInt(weight);
    return { size: Number(exact / whole), remainder: Number(exact % whole) };
  });
  const left = amount - sumOf(parts, (part) => part.size);
  for (const part of [...parts].sort((a, b) => b.remainder - a.remainder).slice(0, left)) part.size += 1;
  return parts.map((part) => part.size);
}

export function splitOverUnits(
  unitPrices: readonly number[],
  { promoDiscount, bonusSpent, giftCardUsed }: Pick<Pricing, 'promoDiscount' | 'bonusSpent' | 'giftCardUsed'>,
): UnitShare[] {
  const units = unitPrices.map((price) => ({ unpaid: price, share: { promo: 0, bonus: 0, gift: 0, cash: 0 } }));
  const spread = (part: keyof UnitShare, amount: number, worth = 1): void => {
    // A whole bonus can outweigh a unit that costs under a rouble, so weights stop at zero.
    const sizes = apportion(
      amount,
      units.map((unit) => Math.max(0, unit.unpaid)),
    );
    units.forEach((unit, index) => {
      unit.share[part] = sizes[index] ?? 0;
      unit.unpaid -= unit.share[part] * worth;
    });
  };
  spread('promo', promoDiscount);
  spread('bonus', bonusSpent, KOPECKS_PER_BONUS);
  spread('gift', giftCardUsed);
  spread(
    'cash',
    sumOf(units, (unit) => unit.unpaid),
  );
  return units.map((unit) => unit.share);
}

export function sumShares(shares: readonly UnitShare[]): UnitShare {
  return {
    promo: sumOf(shares, (share) => share.promo),
    bonus: sumOf(shares, (share) => share.bonus),
    gift: sumOf(shares, (share) => share.gift),
    cash: sumOf(shares, (share) => share.cash),
  };
}

/** The price that a share's parts add up to, in kopecks. */
export function shareValue({ promo, bonus, gift, cash }: UnitShare): number {
  return promo + bonus * KOPECKS_PER_BONUS + gift + cash;
}
