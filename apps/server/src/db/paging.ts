import { Refusal, type Page, type PageQuery } from '@lukoshko/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

export function badCursor(): Refusal {
  return new Refusal('invalid_input', { details: [{ path: 'cursor', message: 'Такой страницы нет' }] });
}

export function cursorNumber(cursor: string): number {
  if (!/^\d{1,15}$/.test(cursor)) throw badCursor();
  return Number(cursor);
}

/**
 * A page of a list that grows, newest first. `read` applies `older` and `take`, and orders by `seq` descending;
 * rows that arrive meanwhile shift nothing.
 */
export async function newestFirst<Row extends { seq: number }>(
  { limit, cursor }: PageQuery,
  seq: SQLWrapper,
  read: (older: SQL, take: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  const items = await read(cursor ? sql`${seq} < ${cursorNumber(cursor)}::bigint` : sql`true`, limit + 1);
  return { items: items.slice(0, limit), nextCursor: items.length > limit ? String(items[limit - 1]?.seq) : null };
}

/** A page of a list in any stable order. */
export async function byOffset<Row>(
  { limit, cursor }: PageQuery,
  read: (skip: number, take: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  const skip = cursor ? cursorNumber(cursor) : 0;
  const items = await read(skip, limit + 1);
  return { items: items.slice(0, limit), nextCursor: items.length > limit ? String(skip + limit) : null };
}
