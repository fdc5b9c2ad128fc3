import { isOpenOrder, ONLINE, ORDER_STATUSES, Refusal, type OrderStatus, type Page } from '@lukoshko/core';
import { readLookup, type DeskQuery } from '@lukoshko/core/staff';
import { and, count, eq, gt, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { cursorNumber, newestFirst } from '../../db/paging';
import type { StaffCaller } from '../auth/callers';
import { cardIdBy } from '../customers/lookup';
import { findOrders, type FullOrder } from '../orders/queries';
import { isOpen, orders } from '../orders/tables';

/** Spelled as a list, which the indexes on status can serve. */
const inWork = inArray(orders.status, ORDER_STATUSES.filter(isOpenOrder));

export function ordersAt(location: string | undefined): SQL {
  if (!location) return sql`true`;
  return location === ONLINE ? isNull(orders.storeId) : eq(orders.storeId, location);
}

/** A store's employee works with that store's orders alone. */
export function checkLocation({ storeId }: StaffCaller, location: string | undefined): void {
  if (storeId && location && location !== storeId) throw new Refusal('forbidden');
}

function visibleTo(employee: StaffCaller, location: string | undefined): SQL {
  checkLocation(employee, location);
  return ordersAt(employee.storeId ?? location);
}

function ordersMatching(typed: string): SQL | undefined {
  const lookup = readLookup(typed);
  if (!lookup) return sql`false`;
  if (lookup.by === 'order') return eq(orders.number, lookup.number);
  if (lookup.by === 'card') return eq(orders.cardId, cardIdBy(lookup));
  return or(
    eq(orders.profileId, sql`(select p.id from profiles p where p.phone = ${lookup.phone})`),
    // A deleted account's order may still be on its way.
    and(isNull(orders.profileId), isOpen, eq(orders.contactPhone, lookup.phone)),
  );
}

async function longestWaiting(db: Db, where: SQL | undefined, { limit, cursor }: DeskQuery): Promise<Page<FullOrder>> {
  const next = db
    .select({ id: orders.id })
    .from(orders)
    .where(and(where, cursor ? gt(orders.number, sql`${cursorNumber(cursor)}::bigint`) : undefined))
    // Open orders are the newest, so walking the index of numbers would pass all history first. The sum rules that out.
    .orderBy(sql`${orders.number} + 0`)
    .limit(limit + 1);
  const waiting = (await findOrders(db, inArray(orders.id, next), limit + 1)).reverse();
  return {
    items: waiting.slice(0, limit),
    nextCursor: waiting.length > limit ? String(waiting[limit - 1]?.seq) : null,
  };
}

export function listQueue(db: Db, employee: StaffCaller, query: DeskQuery): Promise<Page<FullOrder>> {
  const { location, status, profileId, q } = query;
  const where = and(
    visibleTo(employee, location),
    status && (status === 'open' ? inWork : eq(orders.status, status)),
    profileId ? eq(orders.profileId, profileId) : undefined,
    q ? ordersMatching(q) : undefined,
  );
  if (status === 'open' || (status && isOpenOrder(status))) return longestWaiting(db, where, query);
  return newestFirst(query, orders.number, (older, take) => findOrders(db, and(where, older), take));
}

export async function countQueue(
  db: Db,
  employee: StaffCaller,
  location: string | undefined,
): Promise<Partial<Record<OrderStatus, number>>> {
  const groups = await db
    .select({ status: orders.status, size: count() })
    .from(orders)
    .where(and(visibleTo(employee, location), inWork))
    .groupBy(orders.status);
  return Object.fromEntries(groups.map(({ status, size }) => [status, size]));
}
