import type { Page } from '@lukoshko/core';
import type { AuditEntry, AuditQuery } from '@lukoshko/core/staff';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { newestFirst } from '../../db/paging';
import { auditLog } from './tables';

// The log holds ids. Names are looked up as it is read, and a customer is never named.
const actor = sql<string | null>`coalesce(
  (select name from staff where id = actor_id),
  (select 'Ключ «' || title || '»' from api_keys where id = actor_id))`;

const subject = sql<string | null>`coalesce(
  (select 'Заказ № ' || number from orders where id = subject_id),
  (select title from products where id = subject_id),
  (select name from staff where id = subject_id),
  (select title from api_keys where id = subject_id),
  (select title from stores where id = subject_id),
  (select 'Карта ' || number from cards where id = subject_id),
  details ->> 'title')`;

const store = sql<string | null>`(
  select title from stores where id::text = coalesce(details ->> 'storeId', details ->> 'location'))`;

export function readAuditLog(
  db: Db,
  { action, actorId, ...page }: AuditQuery,
): Promise<Page<Omit<AuditEntry, 'createdAt'> & { createdAt: Date }>> {
  const wanted = and(
    action ? eq(auditLog.action, action) : undefined,
    actorId ? eq(auditLog.actorId, actorId) : undefined,
  );
  return newestFirst(page, auditLog.seq, (older, take) =>
    db
      .select({ ...getTableColumns(auditLog), id: sql<string>`seq::text`.as('id'), actor, subject, store })
      .from(auditLog)
      .where(and(older, wanted))
      .orderBy(desc(auditLog.seq))
      .limit(take),
  );
}
