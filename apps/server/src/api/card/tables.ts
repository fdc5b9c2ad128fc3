import { BONUS_KINDS } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { moment, sequence, uuidKey } from '../../db/columns';
import { profiles } from '../profile/tables';

/** `balance` and `pending` are the ledger's sums. Only ledger.ts changes them. */
export const cards = pgTable(
  'cards',
  {
    id: uuidKey(),
    number: text().notNull().unique(),
    /** Below zero after a return of goods whose bonuses were already spent. */
    balance: integer().notNull().default(0),
    pending: integer().notNull().default(0),
    closedAt: moment(),
    /** The family card that took this one over. */
    mergedInto: uuid().references((): AnyPgColumn => cards.id),
  },
  () => [check('pending_not_negative', sql`pending >= 0`)],
);

/** What is kept of a card whose last member deleted her account, so that a debt outlives the account. */
export const closedCards = pgTable(
  'closed_cards',
  {
    cardId: uuid()
      .primaryKey()
      .references(() => cards.id),
    /** A keyed hash of her phone. */
    phoneHash: text().notNull(),
    /** The account that has that phone now. */
    successorId: uuid().references((): AnyPgColumn => profiles.id, { onDelete: 'set null' }),
    /** The bonuses that she left unspent. */
    writtenOff: integer().notNull().default(0),
    /** The debt that has moved on to her later cards. */
    debtMoved: integer().notNull().default(0),
  },
  (t) => [index().on(t.phoneHash), index().on(t.successorId)],
);

/**
 * The wait of one purchase's earnings; its id is the order's or the receipt's. Ledger rows under a hold count as
 * pending until it is released, so the ledger itself never has to change.
 */
export const bonusHolds = pgTable(
  'bonus_holds',
  {
    id: uuid().primaryKey(),
    cardId: uuid()
      .notNull()
      .references(() => cards.id),
    amount: integer().notNull(),
    /** Null until the goods are handed over. */
    availableAt: moment(),
    released: boolean().notNull().default(false),
  },
  (t) => [
    index()
      .on(t.cardId, t.availableAt)
      .where(sql`not released`),
    index()
      .on(t.availableAt)
      .where(sql`not released and available_at is not null`),
    check('hold_not_negative', sql`amount >= 0`),
  ],
);

/** The ledger. A trigger refuses to delete a row or to change its sums. */
export const bonusTxns = pgTable(
  'bonus_txns',
  {
    seq: sequence().primaryKey(),
    cardId: uuid()
      .notNull()
      .references(() => cards.id),
    amount: integer().notNull(),
    kind: text({ enum: BONUS_KINDS }).notNull(),
    holdId: uuid(),
    orderId: uuid(),
    receiptId: uuid(),
    /** The store whose till made the entry. */
    storeId: uuid(),
    /** The member who earned or spent. */
    profileId: uuid().references((): AnyPgColumn => profiles.id, { onDelete: 'set null' }),
    note: text(),
    createdAt: moment().notNull(),
  },
  (t) => [index().on(t.cardId, t.seq), index().on(t.profileId), check('amount_not_zero', sql`amount <> 0`)],
);
