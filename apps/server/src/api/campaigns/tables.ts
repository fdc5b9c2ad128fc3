import type { AgeBandId } from '@lukoshko/core';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { moment, sequence, uuidKey } from '../../db/columns';

export const campaigns = pgTable('campaigns', {
  id: uuidKey(),
  seq: sequence(),
  /** The hash of the sender's idempotency key. */
  keyHash: text().notNull().unique(),
  title: text().notNull(),
  body: text().notNull(),
  link: text().notNull(),
  ageBand: text().$type<AgeBandId>(),
  createdAt: moment().notNull(),
  /** Null until the notices have been written. */
  recipients: integer(),
});
