import { formatMoney, Refusal } from '@lukoshko/core';
import type { ReceiptRequest } from '@lukoshko/core/staff';
import { and, eq } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { findOrders, lockOrder } from '../orders/queries';
import { changeStatusAs } from '../orders/status';
import { orders } from '../orders/tables';
import type { Cashier } from './queries';
import { receipts } from './tables';

/** Hands over the app order that a receipt names, so that a paid order can't lapse, shrink or be cancelled. */
export async function payForOrder(
  shop: Shop,
  tx: Tx,
  cashier: Cashier,
  { orderNumber, storeId, sum }: ReceiptRequest & { storeId: string },
): Promise<string | null> {
  if (typeof orderNumber !== 'number') return null;
  const [named] = await findOrders(tx, and(eq(orders.number, orderNumber), eq(orders.storeId, storeId)));
  if (!named) throw new Refusal('order_unknown');
  const locked = await lockOrder(shop, tx, named.id);
  const { id, status, total } = locked.order;
  if (await tx.$count(receipts, eq(receipts.orderId, id))) throw new Refusal('order_paid');
  if (status !== 'ready' && status !== 'delivered')
    throw new Refusal('wrong_status', { message: 'Оплатить можно только заказ, готовый к выдаче' });
  if (total !== sum) {
    const message = `К оплате по заказу ${formatMoney(total)}. Другие товары пробейте отдельным чеком`;
    throw new Refusal('order_sum_differs', { message, details: { total } });
  }
  if (status === 'ready') await changeStatusAs(cashier.id, shop, tx, locked, 'delivered');
  return id;
}
