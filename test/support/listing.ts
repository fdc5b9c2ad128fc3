import { refreshListing } from '@lukoshko/server/api/listing/refresh';
import { transaction } from '@lukoshko/server/db/database';
import { addCategory, addProduct } from './goods';

/** Creates a category with one product for each of `productFields`, and returns functions that list it. */
export async function addCategoryWithProducts(shop, ...productFields) {
  const { id: categoryId } = await addCategory(shop, 'Игрушки');
  const products = [];
  for (const fields of productFields) products.push(await addProduct(shop, { categoryId, ...fields }));
  const listProducts = (query = {}) => shop.guest.listProducts({ query: { categoryId, ...query } });
  const listTitles = async (query = {}) => (await listProducts(query)).items.map(({ title }) => title);
  return { categoryId, products, listProducts, listTitles };
}

/** Runs `statement` with the product's id as $1, and refreshes its listing row. `beforeCommit` runs last. */
export function updateProduct(shop, product, statement, beforeCommit = undefined) {
  return transaction(shop.db, async (tx) => {
    await tx.$client.query(statement, [product.id]);
    await refreshListing(tx, [product.id], shop.clock.now());
    await beforeCommit?.();
  });
}
