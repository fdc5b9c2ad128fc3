import { addStore } from '../support/goods';
import { catalogue, entry, offer, offers, price, product, tag, TWO_PRICE_TYPES } from '../support/import-files';
import { addEmployee } from '../support/people';
import { button, expect, seen, test } from './support/fixtures';
import { expectAccessible } from './support/office-forms';

async function upload(page, files) {
  await page.getByRole('link', { name: 'Загрузка товаров' }).click();
  const chosen = Object.keys(files).map((name) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(files[name]) }));
  await page.locator('input[type=file]').setInputFiles(chosen);
  await button(page, 'Проверить файлы').click();
}

const titlesOnSale = async (shop) => (await shop.guest.listProducts()).items.map(({ title }) => title).sort();

test('a manager loads a 1C export at the retail price, and maps its warehouse to a store', async ({ shop, office }) => {
  const store = await addStore(shop);
  const page = await office(await addEmployee(shop, 'manager'), '/imports');
  const head = TWO_PRICE_TYPES + tag('Склады', entry('Склад', 'w', 'Торговый зал'));
  await upload(page, {
    'import.xml': catalogue([product('p', 'Коврик развивающий 0+')]),
    'offers.xml': offers(
      [offer('p', price({ cost: 700, retail: 1290 }), '<Склад ИдСклада="w" КоличествоНаСкладе="4"/>')],
      { head },
    ),
  });
  await page.getByLabel('Розничная').check();
  await expectAccessible(page);
  await button(page, 'Продолжить').click();
  await expect(page.getByRole('row', { name: /Коврик.*с рождения.*1\s290/ })).toBeVisible();
  expect(await titlesOnSale(shop)).toEqual([]);
  await button(page, 'Загрузить в каталог').click();
  await expect(seen(page, 'Товары загружены')).toBeVisible();
  expect(await titlesOnSale(shop)).toEqual(['Коврик развивающий 0+']);

  await page.getByRole('link', { name: 'Все загрузки' }).click();
  await page.getByRole('tab', { name: 'Склады' }).click();
  await page
    .getByRole('row', { name: /Торговый зал/ })
    .getByLabel(/Где продавать/)
    .click();
  await page.getByRole('option', { name: store.title }).click();
  await expect.poll(() => shop.sql('select location from stock where on_hand = 4')).toEqual([{ location: store.id }]);
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Обмен с 1С' }).click();
  await expect(page.getByLabel('Адрес для обмена')).toHaveValue(`${shop.url}/exchange/1c`);
  await expectAccessible(page);
});

test('an admin sees bad rows, hides missing goods, and lists a picture host', async ({ shop, office }) => {
  const page = await office(await addEmployee(shop, 'admin'), '/imports');
  const [template] = await Promise.all([page.waitForEvent('download'), button(page, 'Скачать шаблон таблицы').click()]);
  expect(await template.failure()).toBeNull();

  await upload(page, { 'заметки.csv': 'купить молока' });
  await expect(seen(page, /Не нашли строку заголовков/)).toBeVisible();
  await upload(page, { 'январь.csv': 'Название;Цена;Остаток\nМяч;300;5\nЮла;450;2' });
  await button(page, 'Загрузить в каталог').click();
  await expect(seen(page, 'Товары загружены')).toBeVisible();

  await upload(page, { 'февраль.csv': 'Название;Цена;Остаток\nМяч;320;5\nКубики;дорого;1' });
  await expect(page.getByRole('row', { name: /3.*Кубики.*Цена не похожа.*Пропущена/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Загрузить в каталог').click();
  await button(page, 'Скрыть их').click();
  expect(await titlesOnSale(shop)).toEqual(['Мяч', 'Юла']);
  await button(page.getByRole('dialog'), 'Скрыть их').click();
  await expect.poll(() => titlesOnSale(shop)).toEqual(['Мяч']);

  await page.getByRole('link', { name: 'Все загрузки' }).click();
  await expect(page.getByRole('row', { name: /заметки.csv.*Не принята/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Фото по ссылкам' }).click();
  await page.getByLabel('Адрес сайта').fill(`${shop.url}/1.jpg`);
  await button(page, 'Добавить сайт').click();
  await expect(page.getByRole('row', { name: /127\.0\.0\.1.*Разрешён/ })).toBeVisible();
  await expectAccessible(page);
});
