import { bonusesEarned, KOPECKS_PER_BONUS, sumOf } from './pricing';
import { apportion } from './shares';

/** A receipt's sum by how it was paid, or the part of that which a return undoes. `total` is the money. */
export interface ReceiptSums {
  sum: number;
  bonusSpent: number;
  giftCardUsed: number;
  total: number;
  earned: number;
}

export function afterReturns(receipt: ReceiptSums & { returns: ReceiptSums[] }): ReceiptSums {
  const left = (part: keyof ReceiptSums): number => receipt[part] - sumOf(receipt.returns, (back) => back[part]);
  return {
    sum: left('sum'),
    bonusSpent: left('bonusSpent'),
    giftCardUsed: left('giftCardUsed'),
    total: left('total'),
    earned: left('earned'),
  };
}

/**
 * Splits a return of up to `left.sum` in proportion to how the receipt was paid. Bonuses round up, so that a return
 * doesn't turn them into money. Null when the sum can't be made of whole bonuses and the money that is left.
 */
export function splitReturn(left: ReceiptSums, sum: number): ReceiptSums | null {
  const money = left.giftCardUsed + left.total;
  const [inBonuses = 0] = apportion(sum, [left.bonusSpent * KOPECKS_PER_BONUS, money]);
  const bonusSpent = Math.min(Math.ceil(inBonuses / KOPECKS_PER_BONUS), Math.floor(sum / KOPECKS_PER_BONUS));
  const inMoney = sum - bonusSpent * KOPECKS_PER_BONUS;
  if (inMoney > money) return null;
  const [giftCardUsed = 0, total = 0] = apportion(inMoney, [left.giftCardUsed, left.total]);
  const earned = Math.max(0, left.earned - bonusesEarned(left.total - total));
  return { sum, bonusSpent, giftCardUsed, total, earned };
}
