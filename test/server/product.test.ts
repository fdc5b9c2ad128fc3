import { loadProduct } from '@lukoshko/server/api/catalogue/product-loader';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addProduct } from '../support/goods';
import { openShop } from '../support/shop';

let shop;
beforeAll(async () => {
  shop = await openShop();
});
afterAll(() => shop.close());

test('batched loads each return their own product', async () => {
  const bear = await addProduct(shop, { title: 'Мишка' });
  const ball = await addProduct(shop, { title: 'Мяч' });

  const products = await Promise.all([ball.id, bear.id, ball.id].map((id) => loadProduct(shop, id)));

  expect(products.map(({ title }) => title)).toEqual(['Мяч', 'Мишка', 'Мяч']);
});

test('an unknown id fails only its own load in a batch', async () => {
  const bear = await addProduct(shop);

  const results = await Promise.allSettled([loadProduct(shop, randomUUID()), loadProduct(shop, bear.id)]);

  expect(results).toMatchObject([{ reason: { reason: 'not_found' } }, { value: { id: bear.id } }]);
});

test('a repeated request returns the current price', async () => {
  const bear = await addProduct(shop, { price: 100_00 });
  await shop.guest.getProduct({ params: bear });

  await shop.sql('update variants set price = 20000 where id = $1', [bear.variantId]);

  expect(await shop.guest.getProduct({ params: bear })).toMatchObject({ variants: [{ price: 200_00 }] });
});

test('an upper-case id finds the product', async () => {
  const bear = await addProduct(shop);

  expect(await shop.guest.getProduct({ params: { id: bear.id.toUpperCase() } })).toMatchObject({ id: bear.id });
});
