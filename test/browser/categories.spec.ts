import { addProduct } from '../support/goods';
import { addEmployee } from '../support/people';
import { button, expect, test } from './support/fixtures';
import { row } from './support/office-forms';

const getTitleCells = (page) => page.locator('tbody td:first-child');

async function addCategoryTree({ api }) {
  const clothes = await api.createCategory({ body: { title: 'Одежда', sort: 1 } });
  const socks = await api.createCategory({ body: { title: 'Носки', sort: 1, parentId: clothes.id } });
  await api.createCategory({ body: { title: 'Шапки', sort: 2, parentId: clothes.id } });
  await api.createCategory({ body: { title: 'Игрушки', sort: 2 } });
  return { clothes, socks };
}

test("a category's product count includes its descendants", async ({ shop, office }) => {
  const manager = await addEmployee(shop, 'manager');
  const { clothes, socks } = await addCategoryTree(manager);
  for (const { id } of [clothes, socks, socks]) await addProduct(shop, { categoryId: id });

  const page = await office(manager, '/categories');

  await expect(row(page, 'Одежда').getByRole('cell').nth(2)).toHaveText('3');
  await expect(row(page, 'Носки').getByRole('cell').nth(2)).toHaveText('2');
});

test('a category search shows the matches and their ancestors', async ({ shop, office }) => {
  const manager = await addEmployee(shop, 'manager');
  await addCategoryTree(manager);
  const page = await office(manager, '/categories');

  await page.getByRole('searchbox').fill('носки');

  await expect(getTitleCells(page)).toHaveText(['Одежда', 'Носки']);
});

test('a large category tree is shown 200 rows at a time', async ({ shop, office }) => {
  await shop.sql(`insert into categories (title, sort) select 'Раздел ' || n, n from generate_series(1, 230) n`);
  const page = await office(await addEmployee(shop, 'manager'), '/categories');
  await expect(getTitleCells(page)).toHaveCount(200);

  await button(page, 'Показать ещё').click();

  await expect(getTitleCells(page)).toHaveCount(230);
  await expect(getTitleCells(page).last()).toHaveText('Раздел 230');
});
