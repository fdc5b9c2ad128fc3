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

const suitsAge = ({ ageFrom, ageTo }: Good, months: number | undefined): boolean =>
  months === undefined || (months >= ageFrom && months <= ageTo);

/** The goods that the list is about, before the filters that have facets. */
async function scopeOf(shop: Shop, mirror: Mirror, query: ProductQuery): Promise<Matches> {
  const { q, dealId, categoryId, ageMonths, cursor } = query;
  const matches = q ? await findGoods(shop.db, mirror, q) : undefined;
  let goods = matches?.goods;
  if (q && goods?.length === 0 && !cursor) await recordMiss(shop, q);
  if (dealId) {
    const dealt = await rows<{ seq: number }>(
      shop.db,
      sql`select p.seq::float8 from deal_products dp join products p on p.id = dp.product_id where dp.deal_id = ${dealId}`,
    );
    const seqs = new Set(dealt.map(({ seq }) => seq));
    goods = goods?.filter(({ seq }) => seqs.has(seq)) ?? mirror.goods.withSeqs([...seqs]);
  }
  if (categoryId) {
    const ids = mirror.tree.idsUnder(categoryId);
    const subtree = new Set<string | null>(ids);
    goods = goods?.filter((good) => subtree.has(good.categoryId)) ?? mirror.goods.inCategories(ids);
  }
  goods ??= mirror.goods.all();
  return { ...matches, goods: ageMonths === undefined ? goods : goods.filter((good) => suitsAge(good, ageMonths)) };
}

export async function listProducts(shop: Shop, query: ProductQuery): Promise<ProductList> {
  const mirror = await currentMirror(shop);
  const { goods, relevanceOf, searchedInstead = null } = await scopeOf(shop, mirror, query);
  const { kept, facets } = sift(goods, query, mirror.goods);
  const { items, nextCursor } = pickPage(kept, query, relevanceOf);
  return { total: kept.length, items: await tilesOf(shop.db, items), nextCursor, facets, searchedInstead };
}

/** The feed: goods in stock, the most ordered first. */
export async function popularTiles(shop: Shop, query: PageQuery & { ageMonths?: number }): Promise<Page<Tile>> {
  const { goods } = await currentMirror(shop);
  const { items, nextCursor } = pickPage(
    goods.all().filter((good) => good.inStock && suitsAge(good, query.ageMonths)),
    query,
  );
  return { items: await tilesOf(shop.db, items), nextCursor };
}

/** The tiles of those of these products that are on sale, for favourites and wish lists. */
export async function tilesById(shop: Shop, productIds: string[]): Promise<Map<string, Tile>> {
  await currentMirror(shop);
  const tiles = await tilesOf(
    shop.db,
    productIds.map((id) => ({ id })),
  );
  return new Map(tiles.map((tile) => [tile.id, tile]));
}
