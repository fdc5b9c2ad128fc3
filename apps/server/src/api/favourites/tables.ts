import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { sequence } from '../../db/columns';
import { products } from '../catalogue/tables';
import { profiles } from '../profile/tables';

export const favourites = pgTable(
  'favourites',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
    seq: sequence(),
  },
  (t) => [primaryKey({ columns: [t.profileId, t.productId] })],
);
