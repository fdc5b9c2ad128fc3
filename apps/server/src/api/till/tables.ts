import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment, sequence, uuidKey } from '../../db/columns';
import { cards } from '../card/tables';
import { giftCards } from '../gift-cards/tables';
import { orders } from '../orders/tables';
import { profiles } from '../profile/tables';
import { stores } from '../stores/tables';

/** What a sale and a return both have: the till's key, and a sum split by how it was paid. */
const tillDocument = {
  id: uuidKey(),
  storeId: uuid()
    .notNull()
    .references(() => stores.id),
  register: text().notNull(),
  shift: integer().notNull(),
  number: integer().notNull(),
  sum: integer().notNull(),
  bonusSpent: integer().notNull(),
  giftCardUsed: integer().notNull(),
  total: integer().notNull(),
  earned: integer().notNull(),
  createdAt: moment().notNull(),
};
const addsUp = sql`total >= 0 and total = sum - bonus_spent * 100 - gift_card_used`;

export const receipts = pgTable(
  'receipts',
  {
    ...tillDocument,
    seq: sequence(),
    requestHash: text().notNull(),
    cardId: uuid().references(() => cards.id),
    /** The member who bought, where that is known. */
    profileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    giftCardId: uuid().references(() => giftCards.id),
    /** The app order that it paid for. */
    orderId: uuid().references(() => orders.id),
    /** What counts as the family's purchases: the sum less returns, or 0 when an order counts already. */
    purchased: integer().notNull(),
  },
  (t) => [
    uniqueIndex().on(t.storeId, t.number, t.shift, t.register),
    index().on(t.storeId, t.seq),
    uniqueIndex().on(t.orderId),
    index().on(t.cardId),
    index().on(t.profileId),
    index().on(t.createdAt),
    check('receipt_adds_up', addsUp),
    check('purchased_within_sum', sql`purchased between 0 and sum`),
  ],
);

export const receiptReturns = pgTable(
  'receipt_returns',
  {
    ...tillDocument,
    seq: sequence(),
    receiptId: uuid()
      .notNull()
      .references(() => receipts.id),
  },
  (t) => [
    uniqueIndex().on(t.storeId, t.number, t.shift, t.register),
    index().on(t.receiptId),
    check('return_adds_up', addsUp),
  ],
);

export type ReceiptRow = typeof receipts.$inferSelect;
export type ReceiptReturnRow = typeof receiptReturns.$inferSelect;
