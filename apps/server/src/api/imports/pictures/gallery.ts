import { and, eq, sql } from 'drizzle-orm';
import { array, rows, transaction, type Tx } from '../../../db/database';
import { savePicture } from '../../catalogue/pictures';
import { refreshListing } from '../../listing/refresh';
import { importPictures } from '../tables';
import type { Importer } from '../turn';

export const MAX_PICTURE_BYTES = 15 * 1024 ** 2;

export interface Picture {
  productId: string;
  address: string;
  digest?: string | null;
}

function hostOf(address: string): string | null {
  return /^https?:\/\//i.test(address) && URL.canParse(address) ? new URL(address).host : null;
}

/** Shows the pictures that have arrived. Until one has, the earlier photos stay; a manager's own always do. */
async function showPictures(tx: Tx, productIds: string[]): Promise<void> {
  await rows(
    tx,
    sql`update products p set photos = arrived.photos
        from (select product_id, array_agg(photo order by position) as photos
              from (select product_id, photo, min(position) as position from import_pictures
                    where product_id = any(${array(productIds)}) and photo is not null group by 1, 2) different
              group by product_id) arrived
        where p.id = arrived.product_id and p.photos <> arrived.photos and 'photos' <> all(p.edited_fields)`,
  );
}

/** Records which pictures the files name for these products. Those already copied are kept. */
export async function listPictures(tx: Tx, lists: { productId: string; addresses: string[] }[]): Promise<void> {
  if (lists.length === 0) return;
  const productIds = lists.map(({ productId }) => productId);
  const pictures = lists.flatMap(({ productId, addresses }) =>
    addresses.map((address, position) => ({ id: productId, address, position, host: hostOf(address) })),
  );
  await rows(
    tx,
    sql`with given as (
          select * from json_to_recordset(${JSON.stringify(pictures)}) as given(id uuid, address text, position int, host text)
        ), dropped as (
          delete from import_pictures
          where product_id = any(${array(productIds)}) and (product_id, address) not in (select id, address from given)
        )
        insert into import_pictures (product_id, address, position, host) table given
        on conflict (product_id, address) do update set position = excluded.position`,
  );
  await showPictures(tx, productIds);
}

export async function receivePicture(
  shop: Importer,
  { productId, address, digest }: Picture,
  bytes: Buffer,
): Promise<void> {
  const photo = await savePicture(shop.files, bytes);
  await transaction(shop.db, async (tx) => {
    // Of two pictures that arrive together, the later must see the earlier.
    await rows(tx, sql`select from products where id = ${productId} for no key update`);
    await tx
      .update(importPictures)
      .set({ photo, digest })
      .where(and(eq(importPictures.productId, productId), eq(importPictures.address, address)));
    await showPictures(tx, [productId]);
    await refreshListing(tx, [productId], shop.clock.now());
  });
}
