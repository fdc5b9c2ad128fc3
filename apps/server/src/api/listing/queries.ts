import type { Facets, Page, PageQuery, ProductList, ProductQuery, Tile } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { anyId } from '../../db/any-id';
import { rows } from '../../db/database';
import type { Shop } from '../../shop';
import { findGoods, type Matches } from '../search/find';
import { recordMiss } from '../search/misses';
import type { Good } from './goods';
import { currentMirror, type Mirror } from './mirror';
import { pickPage } from './order';
import { isExpensiveResult, ResultCache } from './result-cache';
import { Sieve } from './sieve';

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

type Sifted = Matches & { facets: Facets; examined: number; firstPages: Record<string, Page<Tile>> };

/** Each page and sort of a large list needs the same filtering. It is kept until anything in the catalogue changes. */
const largeLists = new ResultCache<Sifted>({ max: 32 }, isExpensiveResult);

export async function listProducts(shop: Shop, query: ProductQuery): Promise<ProductList> {
  const { sort, limit, cursor, ...filters } = query;
  const mirror = await currentMirror(shop);

  async function sift(): Promise<Sifted> {
    const scope = await scopeOf(shop, mirror, query);
    const sieve = new Sieve(mirror.goods, query);
    return {
      ...scope,
      found: sieve.sift(scope.found),
      facets: sieve.facets(),
      examined: scope.found.length,
      firstPages: {},
    };
  }

  // The mirror doesn't follow which goods are in a deal.
  const sifted = await (query.dealId ? sift() : largeLists.getOrCompute(mirror.edition, filters, sift));
  const { found, facets, searchedInstead = null } = sifted;
  const pick = (): Page<Tile> => pickPage(mirror.goods, sifted, { sort, limit, cursor });
  const page = cursor ? pick() : (sifted.firstPages[`${sort} ${limit}`] ??= pick());
  return { ...page, total: found.length, facets, searchedInstead };
}

/** The feed: goods in stock, the most ordered first. */
export async function popularTiles(
  shop: Shop,
  { ageMonths, ...page }: PageQuery & { ageMonths?: number },
): Promise<Page<Tile>> {
  const { goods } = await currentMirror(shop);
  const admits = (good: Good): boolean =>
    goods.inStock.at(good) === 1 && (ageMonths === undefined || goods.suitsAge(good, ageMonths));
  const ranked = goods.byPopularity();
  // The top few hundred nearly always fill the page.
  for (let top = 500; ; top *= 8) {
    const picked = pickPage(goods, { found: ranked.slice(-top), admits }, page);
    if (picked.nextCursor || top >= ranked.length) return picked;
  }
}

/** The tiles of those of these products that are on sale, for favourites and wish lists. */
export async function tilesById(shop: Shop, productIds: string[]): Promise<Map<string, Tile>> {
  if (productIds.length === 0) return new Map();
  // It reprices the listing if a deal has just begun or ended.
  await currentMirror(shop);
  const listed = await rows<{ tile: Tile }>(
    shop.db,
    sql`select tile from listing where on_sale and product_id = ${anyId(productIds)}`,
  );
  return new Map(listed.map(({ tile }) => [tile.id, tile]));
}
