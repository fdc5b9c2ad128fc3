// Lists and search are served from memory, and must reflect every committed change.
import { HOUR, later } from '@lukoshko/core';
import { dealPrices, dealProducts, deals } from '@lukoshko/server/api/content/tables';
import { refreshListing } from '@lukoshko/server/api/listing/refresh';
import { transaction } from '@lukoshko/server/db/database';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { insert } from '../support/goods';
import { addCategoryWithProducts, updateProduct } from '../support/listing';
import { buy, line } from '../support/orders';
import { addShopper } from '../support/people';
import { openShop } from '../support/shop';

let shop;
beforeAll(async () => {
  shop = await openShop();
});
afterAll(() => shop.close());

test('prices, their order and their filter change at the instant when a deal starts and ends', async () => {
  const { products, listProducts, listTitles } = await addCategoryWithProducts(
    shop,
    { title: 'По акции', price: 900_00 },
    { title: 'Обычный', price: 700_00 },
  );
  const now = shop.clock.now();
  const { id: dealId } = await insert(shop.db, deals, {
    title: 'Скидки',
    startsAt: later(now, HOUR),
    endsAt: later(now, 2 * HOUR),
  });
  await insert(shop.db, dealProducts, { dealId, productId: products[0].id });
  await insert(shop.db, dealPrices, { dealId, variantId: products[0].variantId, price: 500_00 });
  await transaction(shop.db, (tx) => refreshListing(tx, [products[0].id], now));
  const prices = async () =>
    (await listProducts({ sort: 'price_asc' })).items.map(({ price, oldPrice }) => `${price} ${oldPrice}`);

  expect(await prices()).toEqual(['70000 null', '90000 null']);
  shop.clock.advance(HOUR);
  for (const shown of await Promise.all([prices(), prices(), prices()]))
    expect(shown).toEqual(['50000 90000', '70000 null']);
  expect(await listTitles({ priceMax: 500_00 })).toEqual(['По акции']);
  expect(await listTitles({ dealId })).toEqual(['По акции']);
  shop.clock.advance(HOUR);
  expect(await listTitles({ priceMax: 500_00 })).toEqual([]);
  expect(await prices()).toEqual(['70000 null', '90000 null']);
});

test('the last unit leaves "in stock" with its order, and comes back on a cancel', async () => {
  const { products, listProducts } = await addCategoryWithProducts(shop, { stock: { online: 1 } });
  const anna = await addShopper(shop);
  expect((await listProducts({ inStock: true })).total).toBe(1);
  const order = await buy(anna, [line(products[0])]);
  expect(await listProducts()).toMatchObject({ items: [{ inStock: false }], facets: { inStock: 0 } });
  await anna.api.cancelOrder({ params: { id: order.id } });
  expect((await listProducts({ inStock: true })).total).toBe(1);
});

test('a slow transaction shows once it commits, though later ones showed before it', async () => {
  const { products, listProducts } = await addCategoryWithProducts(shop, { price: 100_00 }, { price: 200_00 });
  const range = async () => (await listProducts()).facets.price;
  await updateProduct(shop, products[0], 'update variants set price = 5000 where product_id = $1', async () => {
    await updateProduct(shop, products[1], 'update variants set price = 30000 where product_id = $1');
    expect(await range()).toEqual({ min: 100_00, max: 300_00 });
    expect(await range()).toEqual({ min: 100_00, max: 300_00 });
  });
  expect(await range()).toEqual({ min: 50_00, max: 300_00 });
});

test('a second process sees the same goods, also rows restored from another server', async () => {
  const { products, categoryId } = await addCategoryWithProducts(shop, { price: 100_00 });
  await shop.sql('update listing set changed_by = 1e15 where product_id = $1', [products[0].id]);
  const second = await openShop({ DATABASE_URL: shop.settings.DATABASE_URL });
  onTestFinished(() => second.close());
  const highest = async () => (await second.guest.listProducts({ query: { categoryId } })).facets.price?.max;
  expect(await highest()).toBe(100_00);
  await updateProduct(shop, products[0], 'update variants set price = 20000 where product_id = $1');
  expect(await highest()).toBe(200_00);
});

test('a deleted product leaves the counts', async () => {
  const { products, listProducts } = await addCategoryWithProducts(shop, {}, {});
  expect((await listProducts()).total).toBe(2);
  await shop.sql('delete from products where id = $1', [products[0].id]);
  expect((await listProducts()).total).toBe(1);
});

test('a repeated search returns the current price', async () => {
  const { products, listProducts } = await addCategoryWithProducts(shop, { title: 'Самокат', price: 100_00 });
  await listProducts({ q: 'самокат' });

  await updateProduct(shop, products[0], 'update variants set price = 20000 where product_id = $1');

  expect((await listProducts({ q: 'самокат' })).items).toMatchObject([{ price: 200_00 }]);
});

test('a search that found nothing finds a word added to a description', async () => {
  const { products, listTitles } = await addCategoryWithProducts(shop, { title: 'Куртка' });
  expect(await listTitles({ q: 'мембрана' })).toEqual([]);

  await updateProduct(shop, products[0], "update products set description = 'Мембрана' where id = $1");

  expect(await listTitles({ q: 'мембрана' })).toEqual(['Куртка']);
});

test('a repeated search finds a product that is no longer hidden', async () => {
  const { products, listTitles } = await addCategoryWithProducts(shop, { title: 'Беговел', hidden: true });
  expect(await listTitles({ q: 'беговел' })).toEqual([]);

  await updateProduct(shop, products[0], 'update products set hidden = false where id = $1');

  expect(await listTitles({ q: 'беговел' })).toEqual(['Беговел']);
});
