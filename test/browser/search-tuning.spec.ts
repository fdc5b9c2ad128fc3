import { addProduct } from '../support/goods';
import { addEmployee } from '../support/people';
import { button, expect, test } from './support/fixtures';
import { expectAccessible, fill, row, save } from './support/office-forms';

test('a manager turns a search that found nothing into a synonym, edits it and removes it', async ({
  shop,
  office,
}) => {
  await addProduct(shop, { title: 'Подгузники ночные' });
  const found = async (q) => (await shop.guest.listProducts({ query: { q } })).total;
  for (const q of ['памперсы', 'Памперсы', 'гироскутер']) expect(await found(q)).toBe(0);

  const page = await office(await addEmployee(shop, 'manager'), '/search');
  await expect(row(page, 'памперсы').getByRole('cell').nth(1)).toHaveText('2');
  await expectAccessible(page);
  await button(row(page, 'гироскутер'), 'Убрать').click();
  await button(row(page, 'памперсы'), 'Добавить синоним').click();
  await fill(page, { 'Показывать также': 'трусики' });
  await expect(page.getByText('тоже ничего не находится')).toBeVisible();
  await fill(page, { 'Показывать также': 'подгузник' });
  await expect(page.getByText('1 товар, например: Подгузники ночные')).toBeVisible();
  await save(page);
  await expect(page.getByText('Покупатели находят всё, что ищут')).toBeVisible();
  expect(await found('памперсов')).toBe(1);

  await page.getByRole('tab', { name: 'Синонимы' }).click();
  await button(page, 'памперсы').click();
  await fill(page, { 'Когда ищут': 'пампы' });
  await expectAccessible(page);
  await save(page);
  await button(page, 'пампы').click();
  expect(await found('пампы')).toBe(1);
  await button(page, 'Удалить').click();
  await button(page.getByRole('dialog', { name: 'Вы уверены?' }), 'Удалить').click();
  await expect(row(page, 'пампы')).toHaveCount(0);
  expect(await found('пампы')).toBe(0);
});
