import { categories, products, stock, variants } from '@lukoshko/server/api/catalogue/tables';
import { refreshListing } from '@lukoshko/server/api/listing/refresh';
import { stores } from '@lukoshko/server/api/stores/tables';
import { transaction } from '@lukoshko/server/db/database';
import { found } from '@lukoshko/server/db/errors';
import type { Shop } from '@lukoshko/server/shop';
import { randomUUID } from 'node:crypto';
import { DEPARTMENTS } from './goods';
import type { Shelf } from './goods/types';
import type { Colour } from './pictures/colours';
import { variantsOf, type DemoVariant } from './variants';

// prettier-ignore
export const STORES = [
  { title: 'Лукошко на Баумана', city: 'Казань', address: 'ул. Баумана, 44', hours: 'Ежедневно 10:00–21:00', lat: 55.7903, lng: 49.1146 },
  { title: 'Лукошко на Ямашева', city: 'Казань', address: 'пр-т Ямашева, 71', hours: 'Ежедневно 10:00–22:00', lat: 55.8268, lng: 49.1421 },
  { title: 'Лукошко в Сокольниках', city: 'Москва', address: 'ул. Русаковская, 22', hours: 'Ежедневно 09:00–22:00', lat: 55.7876, lng: 37.6772 },
  { title: 'Лукошко на Ленинском', city: 'Москва', address: 'Ленинский пр-т, 64', hours: 'Ежедневно 10:00–22:00', lat: 55.6929, lng: 37.5531 },
  { title: 'Лукошко на Петроградской', city: 'Санкт-Петербург', address: 'Каменноостровский пр-т, 38', hours: 'Ежедневно 10:00–21:00', lat: 59.9661, lng: 30.3109 },
];

export interface DemoProduct {
  id: string;
  title: string;
  shelf: string;
  picture: string;
  colours: Colour[];
  ageMinMonths: number;
  ageMaxMonths: number;
  variants: (DemoVariant & { id: string })[];
}

export interface Catalogue {
  storeIds: string[];
  goods: DemoProduct[];
}

async function fillShelf(
  shop: Shop,
  shelf: Shelf,
  categoryId: string,
  code: number,
  storeIds: string[],
): Promise<DemoProduct[]> {
  const goods = shelf.items.map((item, place) => {
    const [title, brand, , ageMinMonths, ageMaxMonths, picture, about, ...colours] = item;
    const id = randomUUID();
    return {
      id,
      categoryId,
      title,
      brand,
      ageMinMonths,
      ageMaxMonths,
      shelf: shelf.title,
      description: shelf.care ? `${about}\n\n${shelf.care}` : about,
      picture,
      colours,
      variants: variantsOf(item, shelf, storeIds).map((variant, index) => ({
        ...variant,
        id: randomUUID(),
        productId: id,
        sku: `${code + place}-${index + 1}`,
      })),
    };
  });
  const offers = goods.flatMap((product) => product.variants);
  await shop.db.insert(products).values(goods);
  await shop.db.insert(variants).values(offers);
  await shop.db
    .insert(stock)
    .values(
      offers.flatMap(({ id, levels }) => levels.map(([location, onHand]) => ({ variantId: id, location, onHand }))),
    );
  return goods;
}

export function relist({ db, clock }: Shop, goods: DemoProduct[]): Promise<void> {
  const ids = goods.map(({ id }) => id);
  return transaction(db, (tx) => refreshListing(tx, ids, clock.now()));
}

/** Adds the stores, the category tree and the goods, as yet without pictures. */
export async function loadCatalogue(shop: Shop): Promise<Catalogue> {
  const addCategory = async (category: typeof categories.$inferInsert): Promise<string> =>
    found(await shop.db.insert(categories).values(category).returning()).id;

  const storeIds = (await shop.db.insert(stores).values(STORES).returning()).map(({ id }) => id);
  const goods: DemoProduct[] = [];
  for (const [sort, { title, icon, shelves }] of DEPARTMENTS.entries()) {
    const parentId = await addCategory({ title, icon, sort });
    for (const [place, shelf] of shelves.entries()) {
      const categoryId = await addCategory({ title: shelf.title, parentId, sort: place });
      goods.push(...(await fillShelf(shop, shelf, categoryId, (sort + 11) * 1000 + place * 100, storeIds)));
    }
  }
  await relist(shop, goods);
  return { storeIds, goods };
}
