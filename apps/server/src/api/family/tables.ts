import { pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { moment, uuidKey } from '../../db/columns';
import { cards } from '../card/tables';

/** Its members are the profiles that point to it. The lock on its card guards its membership too. */
export const families = pgTable('families', {
  id: uuidKey(),
  ownerId: uuid().notNull(),
  cardId: uuid()
    .notNull()
    .unique()
    .references((): AnyPgColumn => cards.id),
  inviteCode: text().unique(),
  inviteExpires: moment(),
});

export type FamilyRow = typeof families.$inferSelect;
