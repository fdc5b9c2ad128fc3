import { MAX_AGE_MONTHS, type Tile } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { array, rows, transaction, type Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { offersOf, priced, type RawOffer } from '../catalogue/offers';

const BATCH = 1000;

interface Source extends Omit<Tile, 'price' | 'oldPrice' | 'priceVaries' | 'inStock' | 'soleVariantId'> {
  description: string;
  offers: RawOffer[];
  staleAt: Date | null;
}

function listingRow({ offers, description, staleAt, ...product }: Source): object {
  const variants = offers.map(priced).sort((a, b) => a.price - b.price);
  const stocked = variants.filter((variant) => variant.stock.some(({ qty }) => qty > 0));
  const shown = stocked.length > 0 ? stocked : variants;
  const { price = 0, oldPrice = null } = shown[0] ?? {};
  const tile: Tile = {
    ...product,
    price,
    oldPrice,
    priceVaries: shown.some((variant) => variant.price !== price),
    inStock: stocked.length > 0,
    soleVariantId: variants.length === 1 ? (variants[0]?.id ?? null) : null,
  };
  const hasAge = product.ageMinMonths !== null || product.ageMaxMonths !== null;
  return {
    product_id: product.id,
    category_id: product.categoryId,
    on_sale: variants.length > 0,
    in_stock: tile.inStock,
    price,
    age_from: hasAge ? (product.ageMinMonths ?? 0) : null,
    age_to: hasAge ? (product.ageMaxMonths ?? MAX_AGE_MONTHS) : null,
    rating: product.ratingAvg,
    // Folded here, because a database with locale C can't fold Cyrillic.
    text: `${product.title} ${product.brand} ${description}`.toLowerCase(),
    tile,
    stale_at: staleAt,
  };
}

/** Call it last in any transaction that changes these products, their prices, or whether they are in stock. */
export async function refreshListing(tx: Tx, productIds: readonly string[], now: Date): Promise<void> {
  const sorted = [...new Set(productIds)].sort();
  for (let start = 0; start < sorted.length; start += BATCH) {
    const ids = array(sorted.slice(start, start + BATCH));
    // Locked before reading, so that of two racing changes the later sees the earlier.
    await rows(tx, sql`select from listing where product_id = any(${ids}) order by product_id for no key update`);
    const sources = await rows<Source>(
      tx,
      sql`select p.id, p.category_id as "categoryId", p.title, p.brand, p.description, p.photos[1] as photo,
                 p.age_min_months as "ageMinMonths", p.age_max_months as "ageMaxMonths",
                 p.rating_avg as "ratingAvg", p.rating_count as "ratingCount", ${offersOf(now)} as offers,
                 (select min(case when d.starts_at > ${now} then d.starts_at else d.ends_at end)
                  from variants v join deal_prices dp on dp.variant_id = v.id join deals d on d.id = dp.deal_id
                  where v.product_id = p.id and d.ends_at > ${now}) as "staleAt"
          from products p where p.id = any(${ids})`,
    );
    await rows(
      tx,
      sql`insert into listing (product_id, category_id, on_sale, in_stock, price, age_from, age_to, rating, words, tile, stale_at)
          select product_id, category_id, on_sale, in_stock, price, age_from, age_to, rating, to_tsvector('russian', text), tile, stale_at
          from json_to_recordset(${JSON.stringify(sources.map(listingRow))}) as given(
            product_id uuid, category_id uuid, on_sale bool, in_stock bool, price int, age_from int, age_to int,
            rating float8, text text, tile json, stale_at timestamptz)
          on conflict (product_id) do update set
            category_id = excluded.category_id, on_sale = excluded.on_sale, in_stock = excluded.in_stock,
            price = excluded.price, age_from = excluded.age_from, age_to = excluded.age_to, rating = excluded.rating,
            words = excluded.words, tile = excluded.tile, stale_at = excluded.stale_at`,
    );
  }
}

/** Reprices the products whose deal has just begun or ended. */
export async function refreshStale({ db, clock }: Shop): Promise<void> {
  const now = clock.now();
  const stale = await rows<{ id: string }>(db, sql`select product_id as id from listing where stale_at <= ${now}`);
  if (stale.length > 0)
    await transaction(db, (tx) =>
      refreshListing(
        tx,
        stale.map(({ id }) => id),
        now,
      ),
    );
}
