import type { Wish } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { rows, type Db } from '../../db/database';
import type { Shop } from '../../shop';
import { isOnSale, offerOf, priced, type RawOffer } from '../catalogue/offers';

type Stored = Omit<Wish, 'productId' | 'attributes' | 'price' | 'inStock'> & { offer: RawOffer; onSale: boolean };

/** The wishes of all the children in a person's family: newest first, given ones last. */
export async function wishesSeenBy(shop: Shop, profileId: string, db: Db = shop.db): Promise<Wish[]> {
  const all = await rows<Stored>(
    db,
    sql`select w.id, c.id as "childId", c.name as "childName", v.id as "variantId", p.title, p.photos[1] as photo,
               ${offerOf(shop.clock.now())} as offer, ${isOnSale} as "onSale",
               case when w.order_id is not null then 'given' when w.taken_by is not null then 'taken' else 'open' end
                 as status,
               (w.taken_by = me.id) is true as "takenByMe",
               (select nullif(name, '') from profiles where id = w.taken_by and family_id = me.family_id)
                 as "takenByName",
               (me.id in (w.added_by, c.created_by)) is true as "canRemove"
        from profiles me
        join profiles member on member.family_id = me.family_id
        join children c on c.created_by = member.id
        join wishes w on w.child_id = c.id
        join variants v on v.id = w.variant_id
        join products p on p.id = v.product_id
        where me.id = ${profileId}
        order by w.order_id is not null, w.seq desc`,
  );
  return all.map(({ offer, onSale, ...wish }) => {
    const { productId, attributes, price, stock } = priced(offer);
    // A variant that has left the catalogue may have lost its price.
    return { ...wish, productId, attributes, price: price ?? 0, inStock: onSale && stock.some(({ qty }) => qty > 0) };
  });
}
