import { sql } from 'drizzle-orm';
import { check, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { sequence } from '../../db/columns';
import { variants } from '../catalogue/tables';
import { profiles } from '../profile/tables';

export const cartItems = pgTable(
  'cart_items',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    variantId: uuid()
      .notNull()
      .references(() => variants.id, { onDelete: 'cascade' }),
    qty: integer().notNull(),
    seq: sequence(),
  },
  (t) => [primaryKey({ columns: [t.profileId, t.variantId] }), check('qty_positive', sql`qty > 0`)],
);
