import { STAFF_ROLES } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, sequence, uuidKey } from '../../db/columns';
import { stores } from '../stores/tables';

export const staff = pgTable(
  'staff',
  {
    id: uuidKey(),
    email: text().notNull().unique(),
    name: text().notNull(),
    role: text({ enum: STAFF_ROLES }).notNull(),
    storeId: uuid().references(() => stores.id),
    disabled: boolean().notNull().default(false),
  },
  () => [check('store_role_has_store', sql`(role = 'store') = (store_id is not null)`)],
);

export const auditLog = pgTable(
  'audit_log',
  {
    seq: sequence().primaryKey(),
    /** An employee or a key; null for the server itself. */
    actorId: uuid(),
    action: text().notNull(),
    subjectId: uuid(),
    details: jsonb().$type<Record<string, string | number | boolean | null>>().notNull(),
    createdAt: moment().notNull(),
  },
  (t) => [index().on(t.subjectId), index().on(t.actorId, t.seq), index().on(t.action, t.seq)],
);
