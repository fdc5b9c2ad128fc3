import { index, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { sequence, uuidKey } from '../../db/columns';
import { variants } from '../catalogue/tables';
import { children } from '../children/tables';
import { orders } from '../orders/tables';
import { profiles } from '../profile/tables';

/** A wish is given if it has an order, taken if it has only a giver, and otherwise open. */
export const wishes = pgTable(
  'wishes',
  {
    id: uuidKey(),
    seq: sequence(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: 'cascade' }),
    variantId: uuid()
      .notNull()
      .references(() => variants.id, { onDelete: 'cascade' }),
    addedBy: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    takenBy: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    orderId: uuid().references(() => orders.id),
  },
  (t) => [
    uniqueIndex().on(t.childId, t.variantId),
    index().on(t.variantId),
    index().on(t.addedBy),
    index().on(t.takenBy),
    index().on(t.orderId),
  ],
);
