import { Refusal, type Product } from '@lukoshko/core';
import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';
import { anyId } from '../../db/any-id';
import { rows } from '../../db/database';
import type { Shop } from '../../shop';
import { offersOf, priced, type RawOffer } from './offers';

type ProductRow = Omit<Product, 'variants'> & { offers: RawOffer[] };
type ProductLoader = DataLoader<string, ProductRow | undefined>;

const loadersByShop = new WeakMap<Shop, ProductLoader>();

async function selectProducts({ db, clock }: Shop, ids: readonly string[]): Promise<(ProductRow | undefined)[]> {
  const products = await rows<ProductRow>(
    db,
    sql`select p.id, p.category_id as "categoryId", p.title, p.brand, p.description, p.photos,
               p.age_min_months as "ageMinMonths", p.age_max_months as "ageMaxMonths",
               p.rating_avg as "ratingAvg", p.rating_count as "ratingCount", ${offersOf(clock.now())} as offers
        from products p where p.id = ${anyId(ids)}`,
  );
  const productsById = new Map(products.map((product) => [product.id, product]));
  return ids.map((id) => productsById.get(id));
}

/** Requests from one event loop iteration share one query. Nothing is cached, so price and stock are current. */
function createProductLoader(shop: Shop): ProductLoader {
  return new DataLoader((ids) => selectProducts(shop, ids), { cache: false, batchScheduleFn: setImmediate });
}

/** Throws `not_found` if `productId` is unknown or has no variant on sale. */
export async function loadProduct(shop: Shop, productId: string): Promise<Product> {
  const loader = loadersByShop.get(shop) ?? createProductLoader(shop);
  loadersByShop.set(shop, loader);
  const product = await loader.load(productId);
  if (!product || product.offers.length === 0) throw new Refusal('not_found');
  return { ...product, variants: product.offers.map(priced) };
}
