import { formatBonuses, formatMoney, KOPECKS_PER_BONUS, type Order } from '@lukoshko/core';
import type { TallyParts } from '../../kit/Tally';

type Sums = Pick<Order, 'subtotal' | 'bonusSpent' | 'giftCardUsed' | 'total' | 'earned'> &
  Partial<Pick<Order, 'promoCode' | 'promoDiscount' | 'refunded'>>;

/** How an order or a receipt comes to its total. */
export function paymentParts(sums: Sums): TallyParts {
  const { subtotal, promoCode, promoDiscount = 0, bonusSpent, giftCardUsed, total, refunded = 0, earned } = sums;
  return {
    Товары: subtotal !== total && formatMoney(subtotal),
    [`Промокод ${promoCode}`]: promoDiscount && formatMoney(-promoDiscount),
    Бонусами: bonusSpent && formatMoney(-bonusSpent * KOPECKS_PER_BONUS),
    'Подарочной картой': giftCardUsed && formatMoney(-giftCardUsed),
    'Уже вернули деньгами': refunded && formatMoney(refunded),
    'Покупателю на карту': earned && `+${formatBonuses(earned)}`,
  };
}
