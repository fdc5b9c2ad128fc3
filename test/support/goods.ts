import { categories, products, stock, variants } from '@lukoshko/server/api/catalogue/tables';
import { refreshListing } from '@lukoshko/server/api/listing/refresh';
import { promoCodes } from '@lukoshko/server/api/promo/tables';
import { stores } from '@lukoshko/server/api/stores/tables';
import { transaction } from '@lukoshko/server/db/database';

export const insert = async (db, table, values) => (await db.insert(table).values(values).returning())[0];

export function addStore(shop, fields = {}) {
  const usual = {
    title: 'Лукошко на Баумана',
    city: 'Казань',
    address: 'ул. Баумана, 5',
    hours: '10:00–21:00',
    lat: 55.79,
    lng: 49.11,
  };
  return insert(shop.db, stores, { ...usual, ...fields });
}

export function addCategory(shop, title, fields = {}) {
  return insert(shop.db, categories, { title, ...fields });
}

export function addPromo(shop, code, fields = {}) {
  return insert(shop.db, promoCodes, {
    code,
    kind: 'percent',
    value: 10,
    minSubtotal: 0,
    validTo: '2099-01-01',
    perUserLimit: 1,
    ...fields,
  });
}

/** Adds a product. `price` and `stock` (units by location) serve each variant that gives none of its own. */
export function addProduct(
  shop,
  { price = 1000_00, stock: levels = { online: 100 }, variants: wanted = [{}], ...fields } = {},
) {
  return transaction(shop.db, async (tx) => {
    const product = await insert(tx, products, { title: 'Мишка Тоша', ...fields });
    const made = [];
    for (const { stock: own = levels, ...variant } of wanted) {
      const row = await insert(tx, variants, { productId: product.id, price, ...variant });
      for (const [location, onHand] of Object.entries(own))
        await insert(tx, stock, { variantId: row.id, location, onHand });
      made.push(row);
    }
    await refreshListing(tx, [product.id], shop.clock.now());
    return { ...product, variants: made, variantId: made[0].id };
  });
}

export async function forSale(shop, product, location = 'online') {
  const { items } = await shop.guest.getStock({ query: { productId: product.id } });
  return items.find((level) => level.variantId === product.variantId && level.storeId === location).qty;
}
