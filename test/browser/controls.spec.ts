import { addProduct } from '../support/goods';
import { addShopper } from '../support/people';
import { button, expect, seen, test } from './support/fixtures';
import { field } from './support/steps';

const SMALL_PHONE = { viewport: { width: 320, height: 480 } };

for (const { path, tabName, topText, bottomText } of [
  { path: '/', tabName: 'Главная', topText: 'Бонусная карта', bottomText: 'Мишка Тоша' },
  { path: '/profile', tabName: 'Профиль', topText: 'Анна', bottomText: 'Настройки' },
]) {
  test(`pressing the active tab scrolls ${path} to the top`, async ({ shop, phone }) => {
    await addProduct(shop);
    const page = await phone(await addShopper(shop), path, SMALL_PHONE);
    await expect(seen(page, topText)).toBeInViewport();
    await seen(page, bottomText).evaluate((element) => element.scrollIntoView());
    await expect(seen(page, topText)).not.toBeInViewport();

    await page.getByRole('tab', { name: tabName }).click();

    await expect(seen(page, topText)).toBeInViewport();
  });
}

test('the filter sheet keeps its main button visible when the filters overflow', async ({ shop, phone }) => {
  await addProduct(shop, { brand: 'Топтыжка', ageMinMonths: 0, ageMaxMonths: 168 });
  const page = await phone(null, '/products', SMALL_PHONE);

  await button(page, 'Фильтры').click();

  await expect(button(page, /^Показать 1/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('checkbox', { name: /^Топтыжка/ })).not.toBeInViewport();
});

test('the return key moves to the next address field', async ({ shop, phone }) => {
  const page = await phone(await addShopper(shop), '/addresses/new');

  await field(page, 'Город').press('Enter');

  await expect(field(page, 'Улица')).toBeFocused();
});
