import { readFile } from 'node:fs/promises';
import { addProduct } from '../support/goods';
import { buy, deliver, line } from '../support/orders';
import { addEmployee, addShopper } from '../support/people';
import { addTill } from '../support/till';
import { expectUsable, tallyOf } from './support/desk';
import { button, expect, test } from './support/fixtures';

test('a manager reads the takings and what is owed, and exports the orders', async ({ shop, office }) => {
  const order = await deliver(shop, await buy(await addShopper(shop), [line(await addProduct(shop))]));
  await (await addTill(shop)).sell({ sum: 500_00 });
  const page = await office(await addEmployee(shop, 'manager'), '/dashboard');
  await expect(tallyOf(page, 'Выручка')).toContainText('1 500 ₽');
  await expect(tallyOf(page, 'Долг сети: бонусы')).toContainText('50 ₽');
  await expect(page.getByRole('region', { name: 'Выручка по дням' }).locator('.recharts-bar path')).toHaveCount(2);
  await expectUsable(page);

  await button(page, 'Выгрузить заказы').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Скачать таблицу').click()]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    new RegExp(`^\ufeffНомер;.*\r\n${order.number};.*"Анна"`),
  );
});

test('the revenue axis has distinct labels when there are no sales', async ({ shop, office }) => {
  const page = await office(await addEmployee(shop, 'manager'), '/dashboard');
  const revenueChart = page.getByRole('region', { name: 'Выручка по дням' });
  await expect(revenueChart.getByText('500', { exact: true })).toBeVisible();
  await expect(revenueChart.getByText('0', { exact: true })).toHaveCount(1);
});
