import { index, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { sequence, uuidKey } from '../../db/columns';
import { profiles } from '../profile/tables';

export const addresses = pgTable(
  'addresses',
  {
    id: uuidKey(),
    seq: sequence(),
    profileId: uuid()
      .notNull()
      .references((): AnyPgColumn => profiles.id, { onDelete: 'cascade' }),
    label: text().notNull(),
    city: text().notNull(),
    street: text().notNull(),
    house: text().notNull(),
    flat: text(),
    comment: text(),
  },
  (t) => [index().on(t.profileId)],
);
