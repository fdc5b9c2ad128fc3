import { products } from '@lukoshko/server/api/catalogue/tables';
import { orderLines } from '@lukoshko/server/api/orders/tables';
import type { Shop } from '@lukoshko/server/shop';
import { eq, sql } from 'drizzle-orm';
import type { DemoProduct } from './catalogue';
import { drawPicture } from './pictures';

const PAINTERS = 3;

/** Pictures' addresses, by product id. */
type Galleries = Map<string, string[]>;

export async function drawGalleries({ files }: Shop, goods: DemoProduct[]): Promise<Galleries> {
  const galleries: Galleries = new Map();
  const queue = goods.values();
  const paint = async (): Promise<void> => {
    for (const { id, picture, colours } of queue) {
      const shown = colours.length > 0 ? colours : [undefined];
      galleries.set(id, await Promise.all(shown.map((colour) => drawPicture(files, picture, colour))));
    }
  };
  await Promise.all(Array.from({ length: PAINTERS }, paint));
  return galleries;
}

/** Gives the goods their pictures, and with them the orders that were placed while they were being drawn. */
export async function attachGalleries({ db }: Shop, galleries: Galleries): Promise<void> {
  for (const [id, photos] of galleries) await db.update(products).set({ photos }).where(eq(products.id, id));
  await db
    .update(orderLines)
    .set({ photo: sql`${products.photos}[1]` })
    .from(products)
    .where(eq(products.id, orderLines.productId));
}
