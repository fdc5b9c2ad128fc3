import { boolean, index, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { moment, uuidKey } from '../../db/columns';
import { addresses } from '../addresses/tables';
import { families } from '../family/tables';

export const profiles = pgTable(
  'profiles',
  {
    id: uuidKey(),
    phone: text().notNull().unique(),
    name: text().notNull().default(''),
    defaultAddressId: uuid().references((): AnyPgColumn => addresses.id, { onDelete: 'set null' }),
    familyId: uuid()
      .notNull()
      .references((): AnyPgColumn => families.id),
    joinedAt: moment().notNull(),
    pushOrders: boolean().notNull().default(true),
    pushPromo: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (t) => [index().on(t.familyId), index().on(t.defaultAddressId)],
);

export type ProfileRow = typeof profiles.$inferSelect;
