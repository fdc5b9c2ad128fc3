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
  (select 'Чек № ' || number from receipts where id = subject_id),
  (select 'Подарочная карта …' || right(code, 4) from gift_cards where id = subject_id),
  (select p.title from reviews r join products p on p.id = r.product_id where r.id = subject_id),
  (select 'Семья с картой ' || c.number from profiles p join families f on f.id = p.family_id join cards c on c.id = f.card_id
   where p.id = coalesce((select created_by from children where id = subject_id), subject_id)),
  details ->> 'title')`;

const store = sql<string | null>`(
  select title from stores where id::text = coalesce(
    details ->> 'storeId', details ->> 'location', (select store_id::text from receipts where id = subject_id)))`;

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
