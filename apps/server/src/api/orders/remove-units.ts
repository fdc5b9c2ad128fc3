import { bonusesEarned, formatMoney, Refusal, shareValue, sumOf, sumShares, type UnitShare } from '@lukoshko/core';
import { and, eq } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { moveStock } from '../catalogue/stock';
import { voidGiftCard } from '../gift-cards/issuing';
import { takeBackReviewBonuses } from '../reviews/bonus';
import { freeUnboughtWishes } from '../wishes/giving';
import { announceOrder, tellBuyer } from './announce';
import { keptUnits, locationOf, orderById, type FullOrder, type LockedOrder } from './queries';
import { refund } from './refund';
import { changeStatus } from './status';
import { orderLines, orders } from './tables';

export interface Removal {
  items: { variantId: string; qty: number }[];
  giftCardIds: string[];
}

function leavingUnits(
  order: FullOrder,
  items: Removal['items'],
): { line: FullOrder['items'][number]; qty: number; shares: UnitShare[] }[] {
  const leaving = order.items.flatMap((line) => {
    const gone = line.missingQty + line.returnedQty;
    const shares = line.shares.slice(
      gone,
      gone + sumOf(items, ({ variantId, qty }) => (variantId === line.variantId ? qty : 0)),
    );
    return shares.length > 0 ? { line, qty: shares.length, shares } : [];
  });
  if (sumOf(leaving, ({ qty }) => qty) !== sumOf(items, ({ qty }) => qty)) throw new Refusal('nothing_to_return');
  return leaving;
}

/**
 * Takes units out of an order: a short pick while it is open, a return once it is delivered. Each part of their price
 * goes back where it came from; `back.cash` is what to hand to the buyer, or no longer to collect.
 */
export async function removeUnits(
  shop: Shop,
  tx: Tx,
  locked: LockedOrder,
  removal: Removal,
): Promise<{ order: FullOrder; back: UnitShare }> {
  const { order, card } = locked;
  if (order.status === 'cancelled') throw new Refusal('wrong_status');
  const isReturn = order.status === 'delivered';
  const leaving = leavingUnits(order, removal.items);
  const cards = order.giftCards.filter(({ voided }) => !voided);
  const leavingCards = cards.filter(({ id }) => removal.giftCardIds.includes(id));
  if (leavingCards.length !== removal.giftCardIds.length || leaving.length + leavingCards.length === 0) {
    throw new Refusal('nothing_to_return');
  }

  const goods = sumShares(leaving.flatMap(({ shares }) => shares));
  const nominals = sumOf(leavingCards, ({ nominal }) => nominal);
  const back = { ...goods, cash: goods.cash + nominals };
  const earned = bonusesEarned(order.total - sumOf(cards, ({ nominal }) => nominal) - goods.cash);
  await tx
    .update(orders)
    .set({
      subtotal: order.subtotal - shareValue(back),
      promoDiscount: order.promoDiscount - back.promo,
      bonusSpent: order.bonusSpent - back.bonus,
      giftCardUsed: order.giftCardUsed - back.gift,
      total: order.total - back.cash,
      refunded: order.refunded + (isReturn ? back.cash : 0),
      earned,
    })
    .where(eq(orders.id, order.id));
  for (const { line, qty } of leaving) {
    await tx
      .update(orderLines)
      .set(isReturn ? { returnedQty: line.returnedQty + qty } : { missingQty: line.missingQty + qty })
      .where(and(eq(orderLines.orderId, order.id), eq(orderLines.position, line.position)));
  }
  await refund(shop, tx, locked, { ...back, earned: order.earned - earned });
  for (const { id } of leavingCards) await voidGiftCard(shop, tx, id);
  const changed = await orderById(tx, order.id);
  await freeUnboughtWishes(tx, order.id);
  if (isReturn) await takeBackReviewBonuses(shop, tx, changed);
  await moveStock(
    shop,
    tx,
    isReturn ? 'restock' : 'writeOff',
    locationOf(order),
    leaving.map(({ line, qty }) => ({ ...line, qty })),
  );

  if (!isReturn && keptUnits(changed).length === 0 && cards.length === leavingCards.length) {
    return {
      order: await changeStatus(shop, tx, { order: changed, card }, 'cancelled', 'Товаров не оказалось в наличии'),
      back,
    };
  }
  const news = isReturn
    ? `Возврат оформлен. К выплате: ${formatMoney(back.cash)}`
    : `Части товаров не оказалось в наличии. Теперь к оплате ${formatMoney(changed.total)}`;
  await tellBuyer(shop, tx, order, news);
  await announceOrder(tx, order);
  return { order: changed, back };
}
