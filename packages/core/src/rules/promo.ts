export interface PromoLimits {
  minSubtotal: number;
  /** The last day on which the code works, in the shop's time zone. */
  validTo: string;
  perUserLimit: number;
}

export function promoFault(
  promo: PromoLimits,
  use: { today: string; goods: number; timesUsed: number },
): 'code_expired' | 'code_min_subtotal' | 'code_limit_reached' | null {
  if (use.today > promo.validTo) return 'code_expired';
  if (use.goods < promo.minSubtotal) return 'code_min_subtotal';
  if (use.timesUsed >= promo.perUserLimit) return 'code_limit_reached';
  return null;
}
