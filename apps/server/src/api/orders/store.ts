import type { OrderRequest } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { rows, together, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import { inserterOf } from '../../db/records';
import { publishing } from '../../runtime/events';
import { keyedHash } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { giftCards } from '../gift-cards/tables';
import { orderEvent } from './announce';
import type { FullOrder } from './queries';
import { orderLines, orders } from './tables';

const insertOrders = inserterOf(orders);
const insertLines = inserterOf(orderLines);

const UNTOUCHED = { refunded: 0, cancelReason: null, collectBy: null, deliveredAt: null };

export type NewOrder = Omit<FullOrder, keyof typeof UNTOUCHED | 'seq' | 'number' | 'giftCards'>;

/** Writes a new order with its lines and the gift cards that it buys, and announces it. */
export async function storeOrder(
  shop: Shop,
  tx: Tx,
  cardsBought: OrderRequest['giftCards'],
  { items, ...order }: NewOrder,
): Promise<FullOrder> {
  const orderId = order.id;
  const { number } = found(
    await rows<{ number: number }>(
      tx,
      together(
        [insertLines(items.map((line) => ({ ...line, orderId })))],
        sql`${insertOrders([order])} returning number, ${publishing(orderEvent(order))}`,
      ),
    ),
  );
  const bought = cardsBought.map((card) => ({
    ...card,
    id: randomUUID(),
    orderId,
    recipientHash: keyedHash(shop, card.recipientPhone),
    voided: false,
  }));
  if (bought.length > 0) await tx.insert(giftCards).values(bought);
  return { ...order, ...UNTOUCHED, items, giftCards: bought, seq: number, number: String(number) };
}
