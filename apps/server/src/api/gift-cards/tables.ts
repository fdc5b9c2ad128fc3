import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, sequence, uuidKey } from '../../db/columns';
import { orders } from '../orders/tables';

export const giftCards = pgTable(
  'gift_cards',
  {
    id: uuidKey(),
    seq: sequence(),
    /** The order that bought it. */
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    /** Made when the card is paid for. */
    code: text().unique(),
    nominal: integer().notNull(),
    /** The sum of its ledger rows. */
    balance: integer().notNull().default(0),
    /** The card belongs to whoever signs in with the phone that has this keyed hash. */
    recipientHash: text().notNull(),
    recipientPhone: text(),
    /** "Spent" and "expired" aren't stored: they follow from the balance and the date. */
    state: text({ enum: ['pending_payment', 'active', 'blocked', 'void'] })
      .notNull()
      .default('pending_payment'),
    validTo: date(),
  },
  (t) => [
    index().on(t.orderId),
    index().on(t.recipientHash),
    check('balance_within_nominal', sql`balance between 0 and nominal`),
  ],
);

export type GiftCardRow = typeof giftCards.$inferSelect;

export const giftCardTxns = pgTable(
  'gift_card_txns',
  {
    seq: sequence().primaryKey(),
    giftCardId: uuid()
      .notNull()
      .references(() => giftCards.id),
    amount: integer().notNull(),
    kind: text({ enum: ['issue', 'spend', 'refund', 'void'] }).notNull(),
    /** The order or the till receipt. */
    purchaseId: uuid().notNull(),
    createdAt: moment().notNull(),
  },
  (t) => [index().on(t.giftCardId)],
);
