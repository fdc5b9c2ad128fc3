import type { Page, PageQuery, ProductList, ProductQuery, Tile } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { rows } from '../../db/database';
import type { Shop } from '../../shop';
import { findGoods, type Matches } from '../search/find';
import { recordMiss } from '../search/misses';
import type { Good } from './goods';
import { currentMirror, type Mirror } from './mirror';
import { pickPage } from './order';
import { sift } from './sift';
import { tilesOf } from './tiles';

/** The goods that the list is about, before the filters that have facets. */
async function scopeOf(shop: Shop, mirror: Mirror, query: ProductQuery): Promise<Matches> {
  const { q, dealId, categoryId, ageMonths, cursor } = query;
  const { goods, tree } = mirror;
  const matches = q ? await findGoods(shop.db, mirror, q) : undefined;
  let found = matches?.found;
  if (q && found?.length === 0 && !cursor) await recordMiss(shop, q);
  if (dealId) {
    const dealt = await rows<{ seq: number }>(
      shop.db,
      sql`select p.seq::float8 from deal_products dp join products p on p.id = dp.product_id where dp.deal_id = ${dealId}`,
    );
    const inDeal = new Set(goods.withSeqs(dealt.map(({ seq }) => seq)));
    found = found?.filter((good) => inDeal.has(good)) ?? [...inDeal];
  }
  if (categoryId) {
    const ids = tree.idsUnder(categoryId);
    const subtree = new Set<string | null>(ids);
    found = found?.filter((good) => subtree.has(goods.categoryOf(good))) ?? goods.inCategories(ids);
  }
  found ??= goods.all();
  return {
    ...matches,
    found: ageMonths === undefined ? found : found.filter((good) => goods.suitsAge(good, ageMonths)),
  };
}

export async function listProducts(shop: Shop, query: ProductQuery): Promise<ProductList> {
  const mirror = await currentMirror(shop);
  const { found, relevanceOf, searchedInstead = null } = await scopeOf(shop, mirror, query);
  const { kept, facets } = sift(mirror.goods, found, query);
  const { items, nextCursor } = pickPage(mirror.goods, { found: kept, relevanceOf }, query);
  return { total: kept.length, items: await tilesOf(shop.db, items), nextCursor, facets, searchedInstead };
}

/** The feed: goods in stock, the most ordered first. */
export async function popularTiles(
  shop: Shop,
  { ageMonths, ...page }: PageQuery & { ageMonths?: number },
): Promise<Page<Tile>> {
  const { goods } = await currentMirror(shop);
  const admits = (good: Good): boolean =>
    goods.inStock.at(good) === 1 && (ageMonths === undefined || goods.suitsAge(good, ageMonths));
  const { items, nextCursor } = pickPage(goods, { found: goods.all(), admits }, page);
  return { items: await tilesOf(shop.db, items), nextCursor };
}

/** The tiles of those of these products that are on sale, for favourites and wish lists. */
export async function tilesById(shop: Shop, productIds: string[]): Promise<Map<string, Tile>> {
  if (productIds.length === 0) return new Map();
  // It reprices the listing if a deal has just begun or ended.
  await currentMirror(shop);
  return new Map((await tilesOf(shop.db, productIds)).map((tile) => [tile.id, tile]));
}
