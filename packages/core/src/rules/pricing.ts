import { DAY } from './time';

export const KOPECKS_PER_BONUS = 100;
export const EARN_PERCENT = 5;
export const SPEND_PERCENT = 30;
export const BONUS_WAIT = 14 * DAY;
export const REVIEW_BONUS = 50;
export const GIFT_CARD_NOMINAL = { min: 500_00, max: 50_000_00 };

export interface PromoTerms {
  kind: 'percent' | 'fixed';
  /** Per cent, or kopecks. */
  value: number;
}

/** Money is in kopecks, bonuses in whole points. */
export interface Basket {
  goods: number;
  /** Gift cards being bought: they take no discount and earn nothing. */
  giftCardsBought?: number;
  promo?: PromoTerms | null;
  balance?: number;
  bonusWanted?: number;
  giftCardBalance?: number;
}

export interface Pricing {
  subtotal: number;
  promoDiscount: number;
  maxBonus: number;
  /** What stops the slider: the 30% share or the card's balance. */
  bonusLimit: 'share' | 'balance';
  bonusSpent: number;
  giftCardUsed: number;
  total: number;
  earned: number;
}

export function sumOf<Item>(items: readonly Item[], amount: (item: Item) => number): number {
  return items.reduce((total, item) => total + amount(item), 0);
}

export function bonusesEarned(paidForGoods: number): number {
  return Math.floor((paidForGoods * EARN_PERCENT) / (100 * KOPECKS_PER_BONUS));
}

/** Prices every order and till receipt, on the server and in previews. */
export function priceOrder(basket: Basket): Pricing {
  const { goods, giftCardsBought = 0, promo, balance = 0, bonusWanted = 0, giftCardBalance = 0 } = basket;
  const offered = promo?.kind === 'percent' ? Math.floor((goods * promo.value) / 100) : (promo?.value ?? 0);
  const promoDiscount = Math.min(goods, offered);
  const share = Math.floor(((goods - promoDiscount) * SPEND_PERCENT) / (100 * KOPECKS_PER_BONUS));
  const maxBonus = Math.max(0, Math.min(balance, share));
  const bonusSpent = Math.min(bonusWanted, maxBonus);
  const afterBonuses = goods - promoDiscount - bonusSpent * KOPECKS_PER_BONUS;
  const giftCardUsed = Math.min(giftCardBalance, afterBonuses);
  const paidForGoods = afterBonuses - giftCardUsed;
  return {
    subtotal: goods + giftCardsBought,
    promoDiscount,
    maxBonus,
    bonusLimit: balance < share ? 'balance' : 'share',
    bonusSpent,
    giftCardUsed,
    total: paidForGoods + giftCardsBought,
    earned: bonusesEarned(paidForGoods),
  };
}

export interface ShelfPrice {
  price: number;
  /** The crossed-out price, if there is one. */
  oldPrice: number | null;
}

/** What a variant sells for, given the lowest sale price among the deals running now. */
export function shelfPrice({ price, oldPrice, salePrice }: ShelfPrice & { salePrice: number | null }): ShelfPrice {
  if (salePrice !== null && salePrice < price) return { price: salePrice, oldPrice: price };
  return { price, oldPrice: oldPrice !== null && oldPrice > price ? oldPrice : null };
}
