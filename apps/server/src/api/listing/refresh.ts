import { isAnywhere, type Tile } from '@lukoshko/core';
import { sql, type SQL } from 'drizzle-orm';
import { anyId } from '../../db/any-id';
import { rows, transaction, type Database, type Tx } from '../../db/database';
import { offersOf, priced, type RawOffer } from '../catalogue/offers';
import { indexTexts, type ProductText } from '../search/texts';

const BATCH = 1000;
/** Of a longer description, search reads only the start. */
const SEARCHED_CHARACTERS = 5000;

interface Source extends Omit<Tile, 'price' | 'oldPrice' | 'priceVaries' | 'inStock' | 'soleVariantId'> {
  seq: number;
  description: string;
  offers: RawOffer[];
  staleAt: Date | null;
}

function rowsFor({ seq, description, offers, staleAt, ...product }: Source): { listed: object; searched: ProductText } {
  const variants = offers.map(priced).sort((a, b) => a.price - b.price);
  const stocked = variants.filter(isAnywhere);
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
  const choices = offers.flatMap(({ attributes }) => Object.values(attributes));
  return {
    listed: {
      product_id: product.id,
      category_id: product.categoryId,
      on_sale: offers.length > 0,
      tile,
      variants: offers.map((offer) => ({ attributes: offer.attributes, inStock: isAnywhere(offer) })),
      stale_at: staleAt,
    },
    searched: {
      id: product.id,
      seq,
      text: [product.title, product.brand, ...choices, description].join(' '),
      skus: offers.map(({ sku }) => sku).filter(Boolean),
    },
  };
}

/** Call it last in any transaction that changes these products, their prices, or whether they are in stock. */
export async function refreshListing(tx: Tx, productIds: readonly string[], now: Date): Promise<void> {
  const sorted = [...new Set(productIds)].sort();
  for (let start = 0; start < sorted.length; start += BATCH) {
    const ids = anyId(sorted.slice(start, start + BATCH));
    // Locked before reading, so that of two racing changes the later sees the earlier.
    await rows(tx, sql`select from listing where product_id = ${ids} order by product_id for no key update`);
    const sources = await rows<Source>(
      tx,
      sql`select p.id, p.seq::float8, p.category_id as "categoryId", p.title, p.brand, p.photos[1] as photo,
                 left(p.description, ${SEARCHED_CHARACTERS}) as description,
                 p.age_min_months as "ageMinMonths", p.age_max_months as "ageMaxMonths",
                 p.rating_avg as "ratingAvg", p.rating_count as "ratingCount", ${offersOf(now)} as offers,
                 (select min(case when d.starts_at > ${now} then d.starts_at else d.ends_at end)
                  from variants v join deal_prices dp on dp.variant_id = v.id join deals d on d.id = dp.deal_id
                  where v.product_id = p.id and d.ends_at > ${now}) as "staleAt"
          from products p where p.id = ${ids}`,
    );
    const fresh = sources.map(rowsFor);
    await rows(
      tx,
      sql`insert into listing as l (product_id, category_id, on_sale, tile, variants, stale_at)
          select * from json_to_recordset(${JSON.stringify(fresh.map(({ listed }) => listed))})
            as given(product_id uuid, category_id uuid, on_sale bool, tile json, variants json, stale_at timestamptz)
          on conflict (product_id) do update
          set category_id = excluded.category_id, on_sale = excluded.on_sale, tile = excluded.tile,
              variants = excluded.variants, stale_at = excluded.stale_at, changed_by = default
          where (l.tile::text, l.variants::text, l.stale_at)
                is distinct from (excluded.tile::text, excluded.variants::text, excluded.stale_at)`,
    );
    await indexTexts(
      tx,
      fresh.map(({ searched }) => searched),
    );
  }
}

/** Refreshes the products whose `id` a query gives, holding few locks at a time so that checkouts go on. */
export async function refreshFound(db: Database, query: SQL, now: Date): Promise<void> {
  const ids = (await rows<{ id: string }>(db, query)).map(({ id }) => id);
  for (let start = 0; start < ids.length; start += BATCH)
    await transaction(db, (tx) => refreshListing(tx, ids.slice(start, start + BATCH), now));
}
