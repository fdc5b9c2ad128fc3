import { ONLINE, type orderSchema } from '@lukoshko/core';
import { desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { rows, type Db, type Tx } from '../../db/database';
import { found } from '../../db/errors';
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

const columns = {
  ...getTableColumns(orders),
  seq: orders.number,
  number: sql<string>`orders.number::text`.as('number_text'),
  items: sql<FullOrder['items']>`to_json(array(
    select json_build_object('position', position, 'variantId', variant_id, 'productId', product_id, 'title', title,
      'sku', sku, 'attributes', attributes, 'photo', photo, 'price', price, 'qty', qty, 'missingQty', missing_qty,
      'returnedQty', returned_qty, 'shares', shares)
    from order_lines where order_id = orders.id order by position))`,
  giftCards: sql<Shown['giftCards']>`to_json(array(
    select json_build_object('id', g.id, 'nominal', nominal, 'recipientPhone', recipient_phone, 'voided', state = 'void')
    from gift_cards g where g.order_id = orders.id order by g.seq))`,
  store: sql<Shown['store']>`(select to_json(s) from stores s where s.id = orders.store_id)`,
};

/** Matching orders, newest first. */
export function findOrders(db: Db, where: SQL | undefined, limit = 1): Promise<FullOrder[]> {
  return db.select(columns).from(orders).where(where).orderBy(desc(orders.number)).limit(limit);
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
