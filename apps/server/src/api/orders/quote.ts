import { counted, ONLINE, priceOrder, Refusal, sumOf, type OrderRequest, type Quote } from '@lukoshko/core';
import type { Db } from '../../db/database';
import type { Shop } from '../../shop';
import { readCard } from '../card/queries';
import { offersById } from '../catalogue/queries';
import { refuseShortages } from '../catalogue/stock';
import { giftCardByCode, spendableBalance } from '../gift-cards/spending';
import type { GiftCardRow } from '../gift-cards/tables';
import { memberOf } from '../profile/service';
import { usablePromo, type UsablePromo } from '../promo/service';

export function checkLineUnits({ settings: { MAX_LINE_UNITS: max } }: Shop, qty: number): void {
  if (qty <= max) return;
  const message = `Одного товара можно заказать не больше ${counted(max, ['штуки', 'штук', 'штук'])}`;
  throw new Refusal('too_many_units', { message, details: { max } });
}

export async function quoteLines(shop: Shop, db: Db, request: OrderRequest): Promise<Quote['items']> {
  const { items, giftCards, fulfilment, storeId } = request;
  if (items.length + giftCards.length === 0) throw new Refusal('order_empty');
  const wanted = new Map<string, number>();
  for (const { variantId, qty } of items) wanted.set(variantId, qty + (wanted.get(variantId) ?? 0));
  const offers = await offersById(db, [...wanted.keys()], shop.clock.now());
  // Until a store is chosen, a pickup has nothing to draw on.
  const location = fulfilment === 'pickup' ? storeId : ONLINE;
  refuseShortages(
    [...wanted].filter(([id]) => !offers.has(id)).map(([variantId, qty]) => ({ variantId, qty, available: 0 })),
  );
  return [...wanted].flatMap(([variantId, qty]) => {
    checkLineUnits(shop, qty);
    const offer = offers.get(variantId);
    if (!offer) return [];
    const { productId, title, sku, attributes, photo, price, stock } = offer;
    const available = stock.find((level) => level.storeId === location)?.qty ?? 0;
    return { variantId, productId, title, sku, attributes, photo, price, qty, available };
  });
}

interface Purse {
  phone: string;
  balance: number;
  giftCard: GiftCardRow | null;
}

/** Prices a request against what the buyer holds. Quoting and placing both go through here. */
export async function priceRequest(
  shop: Shop,
  db: Db,
  request: OrderRequest,
  items: Quote['items'],
  { phone, balance, giftCard }: Purse,
): Promise<Quote & { promo: UsablePromo | null }> {
  const goods = sumOf(items, (line) => line.price * line.qty);
  const promo = request.promoCode ? await usablePromo(shop, db, request.promoCode, phone, goods) : null;
  const giftCardBalance = giftCard ? spendableBalance(shop, giftCard) : 0;
  const giftCardsBought = sumOf(request.giftCards, (card) => card.nominal);
  const pricing = priceOrder({
    goods,
    giftCardsBought,
    promo,
    balance,
    bonusWanted: request.bonusSpent,
    giftCardBalance,
  });
  return { ...pricing, items, balance, promo, promoCode: promo?.code ?? null, giftCardBalance };
}

/** The gift card that a request pays with. Misses count against the phone, which a new account doesn't change. */
export async function giftCardFor(
  shop: Shop,
  profileId: string,
  { giftCardCode }: OrderRequest,
): Promise<GiftCardRow | null> {
  return giftCardCode ? giftCardByCode(shop, (await memberOf(shop.db, profileId)).phone, giftCardCode) : null;
}

export async function quoteOrder(shop: Shop, profileId: string, request: OrderRequest): Promise<Quote> {
  const { phone, cardId } = await memberOf(shop.db, profileId);
  const { balance } = await readCard(shop, shop.db, cardId);
  return priceRequest(shop, shop.db, request, await quoteLines(shop, shop.db, request), {
    phone,
    balance,
    giftCard: await giftCardFor(shop, profileId, request),
  });
}
