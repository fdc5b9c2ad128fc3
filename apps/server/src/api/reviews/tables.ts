import { REVIEW_STATUSES } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment, sequence, uuidKey } from '../../db/columns';
import { cards } from '../card/tables';
import { products } from '../catalogue/tables';
import { orders } from '../orders/tables';
import { profiles } from '../profile/tables';

export const reviews = pgTable(
  'reviews',
  {
    id: uuidKey(),
    seq: sequence(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    /** Null once the account is deleted. */
    profileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    rating: integer().notNull(),
    /** Stored with phone numbers already masked. */
    text: text().notNull(),
    status: text({ enum: REVIEW_STATUSES }).notNull().default('pending'),
    revision: integer().notNull().default(1),
    /** The card that got the review's bonus, until a return takes it back. */
    bonusCardId: uuid().references(() => cards.id),
    createdAt: moment().notNull(),
  },
  (t) => [
    uniqueIndex().on(t.orderId, t.productId),
    uniqueIndex().on(t.seq),
    index().on(t.productId, t.status, t.seq),
    index().on(t.status, t.seq),
    index().on(t.profileId, t.seq),
    check('rating_in_stars', sql`rating between 1 and 5`),
  ],
);

export type ReviewRow = typeof reviews.$inferSelect;
