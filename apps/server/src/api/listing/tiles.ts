import type { Tile } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { array, rows, type Db } from '../../db/database';

/** The tiles of those that are on sale, in the order given. Every price that a list shows is read here, afresh. */
export async function tilesOf(db: Db, productIds: string[]): Promise<Tile[]> {
  if (productIds.length === 0) return [];
  const [page] = await rows<{ tiles: (Tile | null)[] }>(
    db,
    sql`select to_json(array(select (select tile from listing where product_id = id and on_sale)
                             from unnest((select ${array(productIds)}::uuid[])) id)) as tiles`,
  );
  return page?.tiles.filter((tile) => tile !== null) ?? [];
}
