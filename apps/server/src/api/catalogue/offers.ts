import { shelfPrice, type Variant } from '@lukoshko/core';
import { sql, type SQL } from 'drizzle-orm';

// The one definition of what is on sale, at what price and where. Product pages, the listing and checkout all use it.

/** Whether the variant `v` of the product `p` can be bought. */
export const isOnSale = sql`(v.price is not null and not v.hidden and not p.hidden)`;

/** What `offerOf` gives for one variant. */
export type RawOffer = Variant & { salePrice: number | null };

/** The variant `v` as JSON, with its sale price and what is for sale at each open location. */
export function offerOf(now: Date): SQL {
  return sql`json_build_object(
    'id', v.id, 'productId', v.product_id, 'sku', v.sku, 'attributes', v.attributes,
    'price', v.price, 'oldPrice', v.old_price,
    'salePrice', (select min(dp.price) from deal_prices dp join deals d on d.id = dp.deal_id
                  where dp.variant_id = v.id and d.starts_at <= ${now} and d.ends_at > ${now}),
    'stock', array(select json_build_object('storeId', s.location, 'qty', greatest(s.on_hand - s.reserved, 0))
                   from stock s
                   where s.variant_id = v.id and s.location not in (select id::text from stores where closed)))`;
}

/** The offers of the product `p`, as a JSON array. */
export function offersOf(now: Date): SQL {
  return sql`to_json(array(select ${offerOf(now)} from variants v where v.product_id = p.id and ${isOnSale} order by v.seq))`;
}

export function priced(offer: RawOffer): Variant {
  return { ...offer, ...shelfPrice(offer) };
}
