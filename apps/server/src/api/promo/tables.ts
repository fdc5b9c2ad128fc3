import { PROMO_KINDS } from '@lukoshko/core';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { uuidKey } from '../../db/columns';
import { orders } from '../orders/tables';

export const promoCodes = pgTable('promo_codes', {
  id: uuidKey(),
  /** In upper case. */
  code: text().notNull().unique(),
  kind: text({ enum: PROMO_KINDS }).notNull(),
  value: integer().notNull(),
  minSubtotal: integer().notNull(),
  validTo: date().notNull(),
  perUserLimit: integer().notNull(),
});

/** Counted against a keyed hash of the phone, so that a new account doesn't reset them. */
export const promoUses = pgTable(
  'promo_uses',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id),
    promoId: uuid()
      .notNull()
      .references(() => promoCodes.id, { onDelete: 'cascade' }),
    phoneHash: text().notNull(),
  },
  (t) => [index().on(t.promoId, t.phoneHash)],
);
