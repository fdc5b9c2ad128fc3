import type { Page, ProductQuery, ProductSort, Tile } from '@lukoshko/core';
import { and, sql, type SQL } from 'drizzle-orm';
import { array, rows } from '../../db/database';
import { byOffset } from '../../db/paging';
import type { Shop } from '../../shop';
import { refreshStale } from './refresh';

const ORDERS: Record<ProductSort, SQL> = {
  popular: sql`in_stock desc, rating desc`,
  rating: sql`rating desc`,
  price_asc: sql`price`,
  price_desc: sql`price desc`,
};

export async function listProducts(shop: Shop, query: ProductQuery): Promise<Page<Tile> & { total: number }> {
  await refreshStale(shop);
  const { q, categoryId, dealId, ageMonths, inStock, sort } = query;
  const subtree = sql`with recursive tree as (select ${categoryId}::uuid as id union select c.id from categories c join tree on c.parent_id = tree.id) select id from tree`;
  const matches = and(
    sql`on_sale`,
    sql`words @@ plainto_tsquery('russian', ${q?.toLowerCase()})`.if(q),
    sql`category_id in (${subtree})`.if(categoryId),
    sql`product_id in (select product_id from deal_products where deal_id = ${dealId})`.if(dealId),
    sql`${ageMonths} between age_from and age_to`.if(ageMonths !== undefined),
    sql`in_stock`.if(inStock),
  );
  const page = await byOffset(query, (skip, take) =>
    rows<{ tile: Tile; total: number }>(
      shop.db,
      sql`select tile, count(*) over ()::int as total from listing where ${matches}
          order by ${ORDERS[sort]}, product_id offset ${skip} limit ${take}`,
    ),
  );
  return { ...page, items: page.items.map(({ tile }) => tile), total: page.items[0]?.total ?? 0 };
}

/** The tiles of those of these products that are on sale, for favourites and wish lists. */
export async function tilesById(shop: Shop, productIds: string[]): Promise<Map<string, Tile>> {
  await refreshStale(shop);
  const tiles = await rows<{ tile: Tile }>(
    shop.db,
    sql`select tile from listing where on_sale and product_id = any(${array(productIds)})`,
  );
  return new Map(tiles.map(({ tile }) => [tile.id, tile]));
}
