import { DAY, isOpenOrder, later, nextStatus, Refusal, type OrderStatus } from '@lukoshko/core';
import { eq, lte } from 'drizzle-orm';
import { transaction, type Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { startWait } from '../card/ledger';
import { moveStock } from '../catalogue/stock';
import { activateGiftCards, voidGiftCard } from '../gift-cards/issuing';
import { promoUses } from '../promo/tables';
import { audit } from '../team/audit';
import { freeUnboughtWishes } from '../wishes/giving';
import { announceOrder, readySms, STATUS_NEWS, tellBuyer } from './announce';
import { keptUnits, locationOf, lockOrder, orderById, type FullOrder, type LockedOrder } from './queries';
import { refund } from './refund';
import { orders } from './tables';

/** Erases all that could name an order's buyer. A reason for cancelling is free text, so it goes too. */
export const NO_CONTACT = { contactName: null, contactPhone: null, addressId: null, address: null, cancelReason: null };

async function undo(shop: Shop, tx: Tx, locked: LockedOrder): Promise<void> {
  const { order } = locked;
  await refund(shop, tx, locked, { bonus: order.bonusSpent, gift: order.giftCardUsed, earned: order.earned });
  for (const { id } of order.giftCards.filter(({ voided }) => !voided)) await voidGiftCard(shop, tx, id);
  await tx.delete(promoUses).where(eq(promoUses.orderId, order.id));
  await freeUnboughtWishes(tx, order.id);
  await moveStock(shop, tx, 'release', locationOf(order), keptUnits(order));
}

async function handOver(shop: Shop, tx: Tx, { order }: LockedOrder): Promise<void> {
  await startWait(shop, tx, order.id);
  await activateGiftCards(shop, tx, order.id);
  await moveStock(shop, tx, 'writeOff', locationOf(order), keptUnits(order));
}

/** What entering a status does, beyond recording it. */
const EFFECTS: Partial<Record<OrderStatus, (shop: Shop, tx: Tx, locked: LockedOrder) => Promise<void>>> = {
  ready: (shop, tx, { order }) => shop.jobs.add(tx, readySms, { orderId: order.id }),
  delivered: handOver,
  cancelled: undo,
};

/** Takes an order one step on, or cancels it. Who may do so is the caller's business. */
export async function changeStatus(
  shop: Shop,
  tx: Tx,
  locked: LockedOrder,
  status: OrderStatus,
  reason?: string | null,
): Promise<FullOrder> {
  const { order } = locked;
  const cancelling = status === 'cancelled';
  if (cancelling && !isOpenOrder(order.status)) throw new Refusal('cannot_cancel');
  if (!cancelling && nextStatus(order) !== status) throw new Refusal('wrong_status');

  const now = shop.clock.now();
  // A deleted account's order keeps its contact details only while it is on its way.
  const forget = !order.profileId && !isOpenOrder(status);
  await tx
    .update(orders)
    .set({
      status,
      statusHistory: [...order.statusHistory, { status, at: now.toISOString() }],
      cancelReason: cancelling ? reason : null,
      collectBy: status === 'ready' ? later(now, shop.settings.PICKUP_DAYS * DAY) : null,
      deliveredAt: status === 'delivered' ? now : null,
      ...(forget && NO_CONTACT),
    })
    .where(eq(orders.id, order.id));
  await tellBuyer(shop, tx, order, cancelling && reason ? `${STATUS_NEWS[status]}. ${reason}` : STATUS_NEWS[status]);
  await announceOrder(tx, order);
  await EFFECTS[status]?.(shop, tx, locked);
  return orderById(tx, order.id);
}

/** A change made by an employee, a till or (with null) the server itself, which goes in the audit log. */
export async function changeStatusAs(
  actorId: string | null,
  ...[shop, tx, ...change]: Parameters<typeof changeStatus>
): Promise<FullOrder> {
  const order = await changeStatus(shop, tx, ...change);
  const { id, number, status } = order;
  await audit(shop, tx, { actorId, action: 'order_status', subjectId: id, details: { number, status } });
  return order;
}

export async function lapseUncollected(shop: Shop): Promise<void> {
  const overdue = await shop.db.select({ id: orders.id }).from(orders).where(lte(orders.collectBy, shop.clock.now()));
  for (const { id } of overdue) {
    await transaction(shop.db, async (tx) => {
      const locked = await lockOrder(shop, tx, id);
      if (locked.order.status !== 'ready') return;
      await changeStatusAs(null, shop, tx, locked, 'cancelled', 'Истёк срок хранения');
    });
  }
}
