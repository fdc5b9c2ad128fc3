import { ONLINE, type orderSchema } from '@lukoshko/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import { rows, type Db, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import { columnsOf } from '../../db/records';
import type { Answer } from '../../http/domain';
import type { Shop } from '../../shop';
import { lockCard, type LockedCard } from '../card/ledger';
import type { Units } from '../catalogue/stock';
import { orders, type OrderLineRow, type OrderRow } from './tables';

type Shown = Answer<typeof orderSchema>;

/** An order with all its parts. It is a valid answer wherever the contract expects an Order. */
export interface FullOrder extends Omit<OrderRow, 'number'>, Pick<Shown, 'number' | 'giftCards' | 'store'> {
  seq: number;
  items: Omit<OrderLineRow, 'orderId'>[];
}

const columns = sql`${columnsOf(orders)},
  to_json(array(
    select json_build_object('position', position, 'variantId', variant_id, 'productId', product_id, 'title', title,
      'sku', sku, 'attributes', attributes, 'photo', photo, 'price', price, 'qty', qty, 'missingQty', missing_qty,
      'returnedQty', returned_qty, 'shares', shares)
    from order_lines where order_id = orders.id order by position)) as items,
  to_json(array(
    select json_build_object('id', g.id, 'nominal', nominal, 'recipientPhone', recipient_phone, 'voided', state = 'void')
    from gift_cards g where g.order_id = orders.id order by g.seq)) as "giftCards",
  (select to_json(s) from stores s where s.id = orders.store_id) as store`;

/** Matching orders, newest first. */
export async function findOrders(db: Db, where: SQL = sql`true`, limit = 1): Promise<FullOrder[]> {
  const matches = await rows<Omit<FullOrder, 'seq' | 'number'> & { number: number }>(
    db,
    sql`select ${columns} from (select * from orders where ${where} order by number desc limit ${limit}) orders
        order by number desc`,
  );
  return matches.map((order) => ({ ...order, seq: order.number, number: String(order.number) }));
}

export async function orderById(db: Db, id: string): Promise<FullOrder> {
  return found(await findOrders(db, eq(orders.id, id)));
}

export interface LockedOrder {
  order: FullOrder;
  card: LockedCard;
}

/** Every change to an order is made under its card's lock, so that one lock serves for both. */
export async function lockOrder(shop: Shop, tx: Tx, id: string): Promise<LockedOrder> {
  const { cardId } = found(
    await rows<{ cardId: string }>(tx, sql`select card_id as "cardId" from orders where id = ${id}`),
  );
  const card = await lockCard(shop, tx, cardId);
  return { card, order: await orderById(tx, id) };
}

export function locationOf({ storeId }: { storeId: string | null }): string {
  return storeId ?? ONLINE;
}

/** The units still in the order, after short picks and returns. */
export function keptUnits({ items }: FullOrder): Units[] {
  return items
    .map((line) => ({ ...line, qty: line.qty - line.missingQty - line.returnedQty }))
    .filter(({ qty }) => qty > 0);
}
