import type { Page, ProductList, ProductQuery, ProductSort, Tile } from '@lukoshko/core';
import { and, sql, type SQL } from 'drizzle-orm';
import { array, rows } from '../../db/database';
import { byOffset } from '../../db/paging';
import type { Shop } from '../../shop';
import { refreshStale } from './refresh';

const ORDERS: Record<ProductSort, SQL> = {
  popular: sql`in_stock desc, rating desc`,
  rating: sql`rating desc`,
  new: sql`(select seq from products where id = product_id) desc`,
  price_asc: sql`price`,
  price_desc: sql`price desc`,
};

export async function listProducts(shop: Shop, query: ProductQuery): Promise<ProductList> {
  await refreshStale(shop);
  const { q, categoryId, dealId, ageMonths, inStock, sort = 'popular' } = query;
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
  return {
    ...page,
    items: page.items.map(({ tile }) => tile),
    total: page.items[0]?.total ?? 0,
    facets: { price: null, inStock: 0, ageBands: [], brands: [], attributes: [] },
    searchedInstead: null,
  };
}

/** The feed: goods in stock, the most ordered first. */
export async function popularTiles(
  shop: Shop,
  query: { ageMonths?: number; limit: number; cursor?: string },
): Promise<Page<Tile>> {
  const { items, nextCursor } = await listProducts(shop, { ...query, inStock: true });
  return { items, nextCursor };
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
