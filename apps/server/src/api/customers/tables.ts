import { boolean, date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { cards } from '../card/tables';
import { staff } from '../team/tables';

/** Backs support's daily limit and makes retries safe. The bonuses and the reason are in the ledger. */
export const bonusAdjustments = pgTable(
  'bonus_adjustments',
  {
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    keyHash: text().notNull(),
    cardId: uuid()
      .notNull()
      .references(() => cards.id),
    amount: integer().notNull(),
    bySupport: boolean().notNull(),
    /** In the shop's time zone. */
    day: date().notNull(),
  },
  (t) => [primaryKey({ columns: [t.staffId, t.keyHash] }), index().on(t.cardId, t.day)],
);
