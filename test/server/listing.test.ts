import { AGE_BANDS } from '@lukoshko/core';
import { popularTiles } from '@lukoshko/server/api/listing/queries';
import { refreshListing } from '@lukoshko/server/api/listing/refresh';
import { transaction } from '@lukoshko/server/db/database';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addCategory, addProduct } from '../support/goods';
import { addCategoryWithProducts, updateProduct } from '../support/listing';
import { buy, line } from '../support/orders';
import { outcome } from '../support/outcomes';
import { addShopper } from '../support/people';
import { openShop } from '../support/shop';

let shop;
beforeAll(async () => void (shop = await openShop()));
afterAll(() => shop.close());

const variant = (Размер, Цвет, online = 5) => ({ attributes: { Размер, Цвет }, stock: { online } });

test('a category lists its whole subtree, also after a branch is moved', async () => {
  const top = await addCategoryWithProducts(shop, { title: 'Верхний' });
  const middle = await addCategory(shop, 'Средняя', { parentId: top.categoryId });
  const leaf = await addCategory(shop, 'Нижняя', { parentId: middle.id });
  await addProduct(shop, { title: 'Нижний', categoryId: leaf.id });
  expect(await top.listTitles()).toEqual(['Нижний', 'Верхний']);
  const shown = async () => (await shop.guest.getCatalogue()).items.map(({ id }) => id);
  expect(await shown()).toContain(middle.id);

  await shop.sql('update categories set parent_id = null where id = $1', [leaf.id]);
  expect(await top.listTitles()).toEqual(['Верхний']);
  expect(await shown()).not.toContain(middle.id);
});

test('size, colour and stock must hold on one and the same variant', async () => {
  const { listProducts, listTitles } = await addCategoryWithProducts(
    shop,
    { title: 'Вразнобой', variants: [variant('80', 'синий'), variant('86', 'красный')] },
    { title: 'Раскуплен', variants: [variant('80', 'красный', 0), variant('86', 'красный')] },
    { title: 'Подходит', variants: [variant('80', 'красный')] },
  );
  const attr = ['Размер:80', 'Цвет:красный'];
  expect(await listTitles({ attr })).toEqual(['Подходит', 'Раскуплен']);
  expect(await listTitles({ attr, inStock: true })).toEqual(['Подходит']);
  expect(await listTitles({ attr: 'Размер:999' })).toEqual([]);
  const { facets } = await listProducts({ attr });
  expect(facets.inStock).toBe(1);
  expect(facets.attributes.map(({ name, values }) => `${name}: ${values.map((v) => `${v.value}×${v.count}`)}`)).toEqual(
    ['Размер: 80×2,86×2', 'Цвет: красный×2,синий×1'],
  );
});

test('any mix of filters gives the goods and counts that a plain reading of it does', async () => {
  const [BRANDS, SIZES, COLOURS] = [
    ['Ёжик', 'Бусинка', 'Vela'],
    ['80', '86', '92'],
    ['синий', 'белый'],
  ];
  const one = (values) => fc.constantFrom(...values);
  const goods = fc.sample(
    fc.record({
      brand: one(['', ...BRANDS]),
      price: one([100_00, 200_00, 300_00, 400_00]),
      ageMinMonths: one([null, 0, 11, 12]),
      ageMaxMonths: one([null, 12, 36, 131]),
      variants: fc.array(
        fc.tuple(one([...SIZES, undefined]), one(COLOURS), one([0, 3])).map((parts) => variant(...parts)),
        { minLength: 1, maxLength: 3 },
      ),
    }),
    { seed: 7, numRuns: 40 },
  );
  const { listProducts } = await addCategoryWithProducts(shop, ...goods);
  const overlaps = ({ ageMinMonths: from, ageMaxMonths: to }, band) =>
    (from ?? to) !== null && (from ?? 0) <= band.to && (to ?? 999) >= band.from;
  const has = (attributes, attr, name) =>
    !attr.some((key) => key.startsWith(name)) || attr.includes(`${name}:${attributes[name]}`);
  const matching = ({ brand, ageBand, attr, priceMin = 0, priceMax = Infinity, inStock }) =>
    goods
      .filter((good) => brand.length === 0 || brand.includes(good.brand))
      .filter(
        (good) => ageBand.length === 0 || AGE_BANDS.some((band) => ageBand.includes(band.id) && overlaps(good, band)),
      )
      .filter(({ price }) => price >= priceMin && price <= priceMax)
      .filter(({ variants }) =>
        variants.some(
          ({ attributes, stock }) =>
            has(attributes, attr, 'Размер') && has(attributes, attr, 'Цвет') && (!inStock || stock.online > 0),
        ),
      );
  const attrs = [...SIZES.map((size) => `Размер:${size}`), ...COLOURS.map((colour) => `Цвет:${colour}`)];
  const filters = fc.record({
    brand: fc.subarray(BRANDS),
    ageBand: fc.subarray(
      AGE_BANDS.map(({ id }) => id),
      { maxLength: 2 },
    ),
    attr: fc.subarray(attrs),
    priceMin: one([undefined, 200_00]),
    priceMax: one([undefined, 300_00]),
    inStock: fc.boolean(),
  });
  const countIn = (choices, wanted) => choices?.find(({ value }) => value === wanted)?.count ?? 0;

  for (const filter of fc.sample(filters, { seed: 7, numRuns: 150 })) {
    const { items, total, facets } = await listProducts({ ...filter, limit: 100 });
    const count = (changes) => matching({ ...filter, ...changes }).length;
    expect([items.length, total, facets.inStock]).toEqual([count({}), count({}), count({ inStock: true })]);
    for (const brand of BRANDS) expect(countIn(facets.brands, brand)).toBe(count({ brand: [brand] }));
    for (const { id } of AGE_BANDS) expect(countIn(facets.ageBands, id)).toBe(count({ ageBand: [id] }));
    for (const key of attrs) {
      const [name, value] = key.split(':');
      const others = filter.attr.filter((chosen) => !chosen.startsWith(name));
      expect(countIn(facets.attributes.find((facet) => facet.name === name)?.values, value)).toBe(
        count({ attr: [...others, key] }),
      );
    }
    const prices = matching({ ...filter, priceMin: 0, priceMax: Infinity }).map(({ price }) => price);
    expect(facets.price).toEqual(prices.length ? { min: Math.min(...prices), max: Math.max(...prices) } : null);
  }
});

test.each([
  ['56', '62-68', '86', '104', '110/116'],
  ['XS', 'S', 'M', 'L', 'XL'],
  ['0-3 мес', '6 мес', '1 год', '18 мес', '2 года'],
  ['400 г', '800 г', '1,2 кг'],
])('sizes sort naturally: %s, %s, %s…', async (...sizes) => {
  const { listProducts } = await addCategoryWithProducts(shop, {
    variants: sizes.toReversed().map((size) => variant(size)),
  });
  expect((await listProducts()).facets.attributes[0].values.map(({ value }) => value)).toEqual(sizes);
});

test('an age matches both ends of a range, and never an unknown age', async () => {
  const { listTitles } = await addCategoryWithProducts(
    shop,
    { title: 'Без возраста' },
    { title: 'До года', ageMaxMonths: 12 },
    { title: 'От года', ageMinMonths: 12 },
  );
  expect(await listTitles({ ageMonths: 0 })).toEqual(['До года']);
  expect(await listTitles({ ageMonths: 12 })).toEqual(['От года', 'До года']);
  expect(await listTitles({ ageMonths: 13 })).toEqual(['От года']);
});

test('each sort has its order', async () => {
  const { listTitles } = await addCategoryWithProducts(
    shop,
    { title: 'А', price: 200_00, ratingAvg: 4.5 },
    { title: 'Б', price: 300_00, ratingAvg: 5, stock: {} },
    { title: 'В', price: 100_00, ratingAvg: 3 },
  );
  const order = async (sort) => (await listTitles({ sort })).join('');
  const sorts = ['popular', 'price_asc', 'price_desc', 'rating', 'new'];
  expect(await Promise.all(sorts.map(order))).toEqual(['АВБ', 'ВАБ', 'БАВ', 'БАВ', 'ВБА']);
});

test.each(['popular', 'price_asc', 'price_desc', 'rating', 'new'])(
  'paging by %s repeats and skips nothing while goods leave',
  async (sort) => {
    const { products, listProducts } = await addCategoryWithProducts(
      shop,
      ...Array.from({ length: 11 }, (_, n) => ({ price: 100_00 * (1 + (n % 3)) })),
    );
    const seen = [];
    let cursor;
    do {
      const page = await listProducts({ sort, limit: 3, cursor });
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
      await updateProduct(shop, page.items[0], 'update products set hidden = true where id = $1');
    } while (cursor);
    expect(seen.sort()).toEqual(products.map(({ id }) => id).sort());
  },
);

test.each([
  { cursor: 'дальше' },
  { attr: 'Размер' },
  { brand: 'a\0' },
  { priceMin: 1e30 },
  { ageBand: '99' },
  { q: 'я'.repeat(201) },
])('bad input is refused: %#', async (query) => {
  expect(await outcome(shop.guest.listProducts({ query }))).toBe('invalid_input');
});

test('popular is by units ordered in 30 days, less cancelled orders, and then by rating', async () => {
  const age = { ageMinMonths: 200, ageMaxMonths: 200 };
  const { products, listTitles } = await addCategoryWithProducts(
    shop,
    { title: 'А', ratingAvg: 5, ...age },
    { title: 'Б', ratingAvg: 4.9, ...age },
    { title: 'В', ratingAvg: 4.8, ...age },
    { title: 'Г', ratingAvg: 5, stock: { online: 9 }, ...age },
  );
  const after = async (hours) => {
    await shop.advance(hours);
    return (await listTitles()).join('');
  };
  const anna = await addShopper(shop);
  await buy(anna, [line(products[1], 2), line(products[3], 9)]);
  const order = await buy(anna, [line(products[2], 3)]);
  expect(await after(0)).toBe('ВБАГ');
  const feed = (await popularTiles(shop, { ageMonths: 200, limit: 100 })).items.map(({ title }) => title);
  expect(feed.slice(0, 3)).toEqual(['В', 'Б', 'А']);
  expect(feed).not.toContain('Г');
  expect(feed).not.toContain('Без возраста');

  await anna.api.cancelOrder({ params: { id: order.id } });
  expect(await after(0)).toBe('БАВГ');
  expect(await after(30 * 24 - 1)).toBe('БАВГ');
  expect(await after(2)).toBe('АБВГ');
});

test('the feed pages through a large catalogue in the same order as the list', async () => {
  await transaction(shop.db, async (tx) => {
    const { rows } = await tx.$client.query(
      `with made as (insert into products (title, age_min_months, rating_avg)
                     select 'Кубик', n % 4 * 50, n % 5 from generate_series(1, 1200) n returning id),
            offered as (insert into variants (product_id, price) select id, 5000 from made returning id),
            stocked as (insert into stock (variant_id, location, on_hand) select id, 'online', 1 from offered)
       select id from made`,
    );
    await refreshListing(
      tx,
      rows.map(({ id }) => id),
      shop.clock.now(),
    );
  });
  let [cursor, seen] = [undefined, 0];
  do {
    const query = { ageMonths: 60, limit: 100, cursor };
    const { items, nextCursor } = await shop.guest.listProducts({ query: { ...query, inStock: true } });
    expect(await popularTiles(shop, query)).toEqual({ items, nextCursor });
    [cursor, seen] = [nextCursor, seen + items.length];
  } while (cursor);
  expect(seen).toBeGreaterThanOrEqual(600);
});
