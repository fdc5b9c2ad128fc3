import type { Category, Product, Variant } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { anyId } from '../../db/any-id';
import { rows, type Db } from '../../db/database';
import { found } from '../../db/errors';
import { isOnSale, offerOf, offersOf, priced, type RawOffer } from './offers';

/** Costs one index probe for each category, however many goods there are. */
export function categoriesOnSale(db: Db): Promise<Category[]> {
  return rows(
    db,
    sql`with recursive stocked as (
          select c.* from categories c
          where c.id = (select category_id from listing where on_sale and category_id >= c.id order by 1 limit 1)
          union
          select parent.* from categories parent join stocked on stocked.parent_id = parent.id
        )
        select id, parent_id as "parentId", title, sort, icon from stocked order by sort, title`,
  );
}

export async function productOnSale(db: Db, id: string, now: Date): Promise<Product> {
  const matches = await rows<Omit<Product, 'variants'> & { offers: RawOffer[] }>(
    db,
    sql`select p.id, p.category_id as "categoryId", p.title, p.brand, p.description, p.photos,
               p.age_min_months as "ageMinMonths", p.age_max_months as "ageMaxMonths",
               p.rating_avg as "ratingAvg", p.rating_count as "ratingCount", ${offersOf(now)} as offers
        from products p where p.id = ${id}`,
  );
  const product = found(matches.filter(({ offers }) => offers.length > 0));
  return { ...product, variants: product.offers.map(priced) };
}

export interface Offer extends Variant {
  title: string;
  photo: string | null;
}

/** Variants by id, as a cart or an order shows them. One that is no longer on sale comes back with no stock. */
export async function offersById(db: Db, variantIds: string[], now: Date): Promise<Map<string, Offer>> {
  const matches = await rows<{ offer: RawOffer; title: string; photo: string | null; onSale: boolean }>(
    db,
    sql`select ${offerOf(now)} as offer, p.title, p.photos[1] as photo, ${isOnSale} as "onSale"
        from variants v join products p on p.id = v.product_id where v.id = ${anyId(variantIds)}`,
  );
  return new Map(
    matches.map(({ offer, title, photo, onSale }) => {
      const variant = onSale ? priced(offer) : { ...offer, price: offer.price ?? 0, stock: [] };
      return [offer.id, { ...variant, title, photo }];
    }),
  );
}
