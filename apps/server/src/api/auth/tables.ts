import { KEY_ROLES } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, uuidKey } from '../../db/columns';
import { profiles } from '../profile/tables';
import { stores } from '../stores/tables';
import { staff } from '../team/tables';

export const sessions = pgTable(
  'sessions',
  {
    id: uuidKey(),
    profileId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    staffId: uuid().references(() => staff.id, { onDelete: 'cascade' }),
    refreshHash: text().notNull().unique(),
    previousHash: text().unique(),
    /** Hash of the `retryKey` sent with the token in `previousHash`, if any. */
    retryKeyHash: text(),
    rotatedAt: moment().notNull(),
    expiresAt: moment().notNull(),
  },
  (t) => [
    index().on(t.profileId),
    index().on(t.staffId),
    index().on(t.expiresAt),
    check('one_holder', sql`num_nonnulls(profile_id, staff_id) = 1`),
  ],
);

export const accessTokens = pgTable(
  'access_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: moment().notNull(),
  },
  (t) => [index().on(t.sessionId)],
);

/** Keys of programs. A till's key belongs to one store. */
export const apiKeys = pgTable(
  'api_keys',
  {
    id: uuidKey(),
    role: text({ enum: KEY_ROLES }).notNull(),
    title: text().notNull(),
    storeId: uuid().references(() => stores.id),
    hash: text().notNull().unique(),
    createdAt: moment().notNull(),
    revokedAt: moment(),
  },
  () => [check('till_has_store', sql`(role = 'till') = (store_id is not null)`)],
);

/** Both the subject and the code are keyed hashes. */
export const oneTimeCodes = pgTable('one_time_codes', {
  subject: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: moment().notNull(),
});

export const attempts = pgTable('attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: moment().notNull(),
});
