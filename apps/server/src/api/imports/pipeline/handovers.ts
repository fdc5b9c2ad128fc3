import { later, MINUTE, ONLINE } from '@lukoshko/core';
import { and, eq, min } from 'drizzle-orm';
import type pg from 'pg';
import type { Db } from '../../../db/database';
import { imports } from '../tables';

/** Units handed to buyers since the files were made, by `slotOf`. */
export type Handovers = (db: Db, variantIds: string[]) => Promise<Map<string, number>>;
export type HandoversOfBatch = (variantKeys: string[]) => Promise<Handovers>;

interface Handed {
  id: string;
  location: string;
  qty: number;
}

export const slotOf = (variantId: string, location: string): string => `${variantId}/${location}`;

/** The earliest of the dates that the files state. One with no zone is in the shop's, and nonsense is passed over. */
export async function statedDate(session: pg.Client, dates: Set<string>, zone: string): Promise<Date | undefined> {
  await session.query(`select set_config('timezone', $1, false), set_config('datestyle', 'ISO, DMY', false)`, [zone]);
  const moments: number[] = [];
  for (const date of [...dates].filter((text) => /^\s*\d/.test(text))) {
    const result = await session.query<{ at: Date }>('select $1::timestamptz as at', [date]).catch(() => undefined);
    if (result?.rows[0]) moments.push(result.rows[0].at.getTime());
  }
  return moments.length > 0 ? new Date(Math.min(...moments)) : undefined;
}

/** A spreadsheet states no date, so its counts are as old as their first import. */
export async function firstSeen(db: Db, fingerprint: string): Promise<Date | undefined> {
  const [first] = await db
    .select({ at: min(imports.createdAt) })
    .from(imports)
    .where(and(eq(imports.fingerprint, fingerprint), eq(imports.status, 'done')));
  return first?.at ?? undefined;
}

const handedOver = (condition: string): string => `
  select l.variant_id as id, coalesce(o.store_id::text, '${ONLINE}') as location,
         sum(l.qty - l.missing_qty - l.returned_qty)::int as qty
  from orders o join order_lines l on l.order_id = o.id where o.delivered_at > $1 and ${condition} group by 1, 2`;

/** An old file may be behind by a million orders, so those are summed once, and only the latest for each batch. */
export async function handoversSince(session: pg.Client, madeAt: Date, now: Date): Promise<HandoversOfBatch> {
  const settled = new Date(Math.max(madeAt.getTime(), later(now, -5 * MINUTE).getTime()));
  await session.query(
    'create temp table handed (key text, id uuid, location text, qty int); create index on handed (key)',
  );
  await session.query(
    `insert into handed select v.external_id, sums.* from (${handedOver('o.delivered_at <= $2')}) sums join variants v using (id)`,
    [madeAt, settled],
  );
  await session.query('analyze handed');
  return async (keys) => {
    const earlier = await session.query<Handed>('select id, location, qty from handed where key = any($1)', [keys]);
    return async (db, variantIds) => {
      const latest = await db.$client.query<Handed>(handedOver('l.variant_id = any($2)'), [settled, variantIds]);
      const units = new Map<string, number>();
      for (const { id, location, qty } of [...earlier.rows, ...latest.rows])
        units.set(slotOf(id, location), (units.get(slotOf(id, location)) ?? 0) + qty);
      return units;
    };
  };
}
