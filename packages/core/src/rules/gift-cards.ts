export const GIFT_CARD_STATUSES = ['pending_payment', 'active', 'spent', 'expired', 'blocked', 'void'] as const;
export type GiftCardStatus = (typeof GIFT_CARD_STATUSES)[number];

export const GIFT_CARD_STATUS_TITLES: Record<GiftCardStatus, string> = {
  pending_payment: 'Ждёт оплаты',
  active: 'Действует',
  spent: 'Потрачена',
  expired: 'Срок истёк',
  blocked: 'Заблокирована',
  void: 'Аннулирована',
};

interface StoredGiftCard {
  state: Exclude<GiftCardStatus, 'spent' | 'expired'>;
  balance: number;
  /** The last day on which the card pays, in the shop's time zone. */
  validTo: string | null;
}

export function giftCardStatus({ state, balance, validTo }: StoredGiftCard, today: string): GiftCardStatus {
  if (state !== 'active') return state;
  if (balance === 0) return 'spent';
  return validTo !== null && validTo < today ? 'expired' : 'active';
}
