import type { Category, Variant } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { anyId } from '../../db/any-id';
import { rows, type Db } from '../../db/database';
import { isOnSale, offerOf, priced, type RawOffer } from './offers';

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
