import { formatAddress, formatMoney, type UnitShare } from '@lukoshko/core';
import type { DeskOrder } from '@lukoshko/core/staff';

/** A line of goods, or a gift card being bought: the desk lists, picks and returns both alike. */
export interface Entry {
  /** The variant's or the gift card's. */
  id: string;
  isGiftCard: boolean;
  title: string;
  details: string;
  photo: string | null;
  price: number;
  /** How each unit still in the order was paid for, the next to leave first. */
  kept: UnitShare[];
  /** What became of the others. */
  losses: string[];
}

export function entriesOf({ items, giftCards }: DeskOrder): Entry[] {
  const goods = items.map(({ variantId, attributes, sku, shares, missingQty, returnedQty, ...line }) => ({
    ...line,
    id: variantId,
    isGiftCard: false,
    details: [...Object.entries(attributes).map((pair) => pair.join(': ')), sku && `арт. ${sku}`]
      .filter(Boolean)
      .join(' · '),
    kept: shares.slice(missingQty + returnedQty),
    losses: [missingQty ? `Не нашли: ${missingQty}` : [], returnedQty ? `Вернули: ${returnedQty}` : []].flat(),
  }));
  const cards = giftCards.map(({ id, nominal, voided }) => ({
    id,
    isGiftCard: true,
    title: `Подарочная карта на ${formatMoney(nominal)}`,
    details: 'Электронная, собирать не нужно',
    photo: null,
    price: nominal,
    kept: voided ? [] : [{ promo: 0, bonus: 0, gift: 0, cash: nominal }],
    losses: voided ? ['Аннулирована'] : [],
  }));
  return [...goods, ...cards];
}

export function buyerOf({ contactName, profileId }: DeskOrder): string {
  return contactName || (profileId ? 'Без имени' : 'Аккаунт удалён');
}

export function destinationOf({ store, address }: DeskOrder): { way: string; place: string } {
  if (store) return { way: 'Самовывоз', place: store.title };
  return { way: 'Доставка', place: address ? formatAddress(address) : 'Адрес удалён' };
}
