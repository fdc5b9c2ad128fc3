import { Refusal, type Shortage } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { array, rows, type Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { refreshListing } from '../listing/refresh';

export interface Units {
  variantId: string;
  productId: string;
  qty: number;
}

/** What each movement does to what is on hand and what is reserved, for one unit. */
const MOVEMENTS = {
  reserve: { onHand: 0, reserved: 1 },
  release: { onHand: 0, reserved: -1 },
  /** Handed over, or not found on the shelf. */
  writeOff: { onHand: -1, reserved: -1 },
  restock: { onHand: 1, reserved: 0 },
};

/** Moves units at one location, and refuses to reserve more than is for sale. Each variant may appear once. */
export async function moveStock(
  shop: Shop,
  tx: Tx,
  movement: keyof typeof MOVEMENTS,
  location: string,
  lines: Units[],
): Promise<void> {
  if (lines.length === 0) return;
  const { onHand, reserved } = MOVEMENTS[movement];
  const [ids, counts] = [array(lines.map((line) => line.variantId)), array(lines.map((line) => line.qty))];
  // The arrays are in subqueries for the reason given at anyId.
  const moved = await rows<{ variantId: string; before: number; after: number }>(
    tx,
    sql`with locked as (
          select s.variant_id, line.qty, s.on_hand - s.reserved as before
          from unnest((select ${ids}::uuid[]), (select ${counts}::int[])) line(id, qty)
          join stock s on s.variant_id = line.id and s.location = ${location}
          order by s.variant_id for no key update of s
        )
        update stock s
        set on_hand = greatest(s.on_hand + ${onHand}::int * qty, 0), reserved = s.reserved + ${reserved}::int * qty
        from locked where s.variant_id = locked.variant_id and s.location = ${location}
        returning s.variant_id as "variantId", before, s.on_hand - s.reserved as after`,
  );
  const levels = new Map(moved.map((row) => [row.variantId, row]));
  const changes = lines.map((line) => ({ before: 0, after: 0, ...line, ...levels.get(line.variantId) }));
  if (movement === 'reserve')
    refuseShortages(changes.map((line) => ({ ...line, available: Math.max(line.before, 0) })));

  const flipped = changes.filter(({ before, after }) => before > 0 !== after > 0);
  await refreshListing(
    tx,
    flipped.map((line) => line.productId),
    shop.clock.now(),
  );
}

export function refuseShortages(lines: Shortage[]): void {
  const details = lines
    .filter((line) => line.available < line.qty)
    .map(({ variantId, qty, available }) => ({ variantId, qty, available }));
  if (details.length > 0) throw new Refusal('out_of_stock', { details });
}
