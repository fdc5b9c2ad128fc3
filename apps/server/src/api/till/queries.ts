import { Refusal } from '@lukoshko/core';
import { readLookup, type ReceiptKey } from '@lukoshko/core/staff';
import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { rows, type Db, type Tx } from '../../db/database';
import type { KeyCaller, StaffCaller } from '../auth/callers';
import { cards } from '../card/tables';
import { cardIdBy } from '../customers/lookup';
import { receiptReturns, receipts, type ReceiptReturnRow, type ReceiptRow } from './tables';

export type Cashier = StaffCaller | KeyCaller;
export type StoreKey = ReceiptKey & { storeId: string };

/** The store that a call is about. Those tied to one store can name no other. */
export function storeOf(cashier: Cashier, named: string | null | undefined): string {
  const storeId = cashier.storeId ?? named;
  if (!storeId) throw new Refusal('till_store_required');
  if (named && named !== storeId) throw new Refusal('forbidden');
  return storeId;
}

export async function scannedCardId(db: Db, number: string): Promise<string> {
  const [card] = await db.select().from(cards).where(eq(cards.number, number));
  if (!card) throw new Refusal('card_unknown');
  if (card.closedAt || card.mergedInto) throw new Refusal('card_closed');
  return card.id;
}

/** Matches the parts of a key that are given. */
export function hasKey(table: typeof receipts | typeof receiptReturns, key: Partial<StoreKey>): SQL | undefined {
  const parts = ['storeId', 'register', 'shift', 'number'] as const;
  return and(...parts.map((part) => (key[part] === undefined ? undefined : eq(table[part], key[part]))));
}

/** Makes copies of one document take turns. They may name no card, or different ones, so there is no row to lock. */
export async function lockKey(tx: Tx, { storeId, register, shift, number }: StoreKey): Promise<void> {
  await rows(tx, sql`select pg_advisory_xact_lock(hashtextextended(${[storeId, shift, number, register].join()}, 0))`);
}

export function receiptsMatching(typed: string): SQL {
  const lookup = readLookup(typed);
  if (!lookup) return sql`false`;
  return lookup.by === 'order' ? eq(receipts.number, lookup.number) : eq(receipts.cardId, cardIdBy(lookup));
}

export interface FullReceipt extends ReceiptRow {
  cardNumber: string | null;
  orderNumber: string | null;
  returns: ReceiptReturnRow[];
}

/** Matching receipts, newest first. */
export async function findReceipts(db: Db, where: SQL | undefined, limit = 1): Promise<FullReceipt[]> {
  const sales = await db
    .select({
      ...getTableColumns(receipts),
      cardNumber: sql<string | null>`(select c.number from cards c where c.id = receipts.card_id)`,
      orderNumber: sql<string | null>`(select o.number::text from orders o where o.id = receipts.order_id)`,
    })
    .from(receipts)
    .where(where)
    .orderBy(desc(receipts.seq))
    .limit(limit);
  const touched = sales.filter(({ purchased, sum }) => purchased < sum).map(({ id }) => id);
  const returns = touched.length
    ? await db
        .select()
        .from(receiptReturns)
        .where(inArray(receiptReturns.receiptId, touched))
        .orderBy(receiptReturns.seq)
    : [];
  return sales.map((sale) => ({ ...sale, returns: returns.filter(({ receiptId }) => receiptId === sale.id) }));
}
