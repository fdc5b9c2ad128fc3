import { at, plainPhoto } from '../support/editor-forms';
import { addProduct, addPromo, addStore, forSale } from '../support/goods';
import { addEmployee } from '../support/people';
import { button, expect, test } from './support/fixtures';
import { choose, expectAccessible, field, fill, row, save } from './support/office-forms';

const goTo = (page, section) => page.getByRole('link', { name: section, exact: true }).click();

test('a manager adds a store, a category and a product with a photo', async ({ shop, office }) => {
  const page = await office(await addEmployee(shop, 'manager'), '/stores');
  await button(page, 'Новый магазин').click();
  await fill(page, {
    Название: 'На Мира',
    Город: 'Пермь',
    Адрес: 'ул. Мира, 1',
    'Часы работы': '10–21',
    Широта: '58.0105',
  });
  await field(page, 'Долгота').pressSequentially('56.0502');
  await save(page);
  const [store] = (await shop.guest.listStores()).items;
  expect(store).toMatchObject({ title: 'На Мира', lat: 58.0105, lng: 56.0502 });

  await goTo(page, 'Категории');
  await button(page, 'Новая категория').click();
  await fill(page, { Название: 'Одежда' });
  await button(page, 'Ботинок').click();
  await save(page);

  await goTo(page, 'Товары');
  await button(page, 'Новый товар').click();
  await fill(page, { Название: 'Комбинезон зимний', Бренд: 'Север' });
  await choose(page, 'Категория', 'Одежда');
  await choose(page, 'Возраст от', '6 месяцев');
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'фото.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto() });
  await expect(page.getByRole('img', { name: 'Фото 1' })).toBeVisible();
  await field(page, 'Чем отличаются варианты').fill('Размер');
  await page.keyboard.press('Enter');
  await fill(page, { 'Размер, вариант 1': '80', 'Цена, вариант 1': '3 490.50', 'Остаток, вариант 1': '4' });
  await button(page, 'Добавить вариант').click();
  await choose(page, 'Где считаем остаток', 'На Мира, Пермь');
  await fill(page, { 'Размер, вариант 2': '86', 'Остаток, вариант 2': '2' });
  await expectAccessible(page);
  await save(page);
  await expect(row(page, 'Комбинезон зимний')).toContainText('В продаже');

  const [tile] = (await shop.guest.listProducts()).items;
  expect(await shop.guest.getProduct(at(tile))).toMatchObject({
    ageMinMonths: 6,
    photos: [expect.stringMatching(/^\/media\//)],
    variants: [
      { attributes: { Размер: '80' }, price: 3490_50, stock: [{ storeId: 'online', qty: 4 }] },
      { attributes: { Размер: '86' }, price: 3490_50, stock: [{ storeId: store.id, qty: 2 }] },
    ],
  });
  expect((await shop.guest.getCatalogue()).items).toMatchObject([{ title: 'Одежда', icon: 'boot' }]);
});

test('a product form saved late keeps the price and stock that changed meanwhile', async ({ shop, office }) => {
  const product = await addProduct(shop, { externalId: 'p', variants: [{ externalId: 'v' }] });
  const manager = await addEmployee(shop, 'manager');
  const page = await office(manager, '/products');
  await row(page, 'Мишка Тоша').click();
  await fill(page, { Название: 'Мишка Гоша', 'Артикул, вариант 1': 'M-1' });
  await shop.sql('update variants set price = 120000');
  await shop.sql('update stock set on_hand = 7');

  await page.keyboard.press('Escape');
  await button(page, 'Не надо').click();
  await save(page);
  expect(await manager.api.openProduct(at(product))).toMatchObject({
    title: 'Мишка Гоша',
    variants: [{ sku: 'M-1', price: 1200_00, stock: { online: 7 } }],
  });

  await row(page, 'Мишка Гоша').click();
  await expect(page.getByText('не обновляется при загрузке: название, артикул')).toBeVisible();
  await button(page, 'Снова обновлять из загрузки').click();
  await expect(page.getByText('Товар пришёл из загрузки')).toBeVisible();
  expect((await manager.api.openProduct(at(product))).editedFields).toEqual([]);
});

test("a promo code's faults show beside their fields", async ({ shop, office }) => {
  await addPromo(shop, 'ЗИМА');
  const page = await office(await addEmployee(shop, 'manager'), '/promo-codes');
  await button(page, 'Новый промокод').click();
  await fill(page, { Код: 'зима', Скидка: '150' });
  await button(page, 'Сохранить').click();
  await expect(field(page, 'Скидка')).toHaveAccessibleDescription('Не больше 100%');
  await fill(page, { 'Последний день': '01.03.2099' });
  await choose(page, 'Вид скидки', 'В рублях');
  await fill(page, { Скидка: '150' });
  await button(page, 'Сохранить').click();
  await expect(field(page, 'Код')).toHaveAccessibleDescription(/Такой промокод уже есть/);
  await fill(page, { Код: 'весна' });
  await save(page);
  await expect(row(page, 'ВЕСНА')).toContainText('150 ₽');
});

test('a deal lowers a price until it is deleted', async ({ shop, office }) => {
  const product = await addProduct(shop);
  const offer = async () => (await shop.guest.getProduct(at(product))).variants[0];
  const page = await office(await addEmployee(shop, 'manager'), '/deals');
  await button(page, 'Новая акция').click();
  await fill(page, { Название: 'Неделя мишек', Конец: '01.01.2099 03:00', 'Добавить товар': 'мишка' });
  await page.getByRole('option', { name: 'Мишка Тоша' }).click();
  await fill(page, { 'Цена по акции: Мишка Тоша': '1500' });
  await button(page, 'Сохранить').click();
  await expect(page.getByText('Цена по акции должна быть ниже обычной')).toBeVisible();
  await fill(page, { 'Скидка на всё': '25' });
  await button(page, 'Пересчитать').click();
  await save(page);
  expect(await offer()).toMatchObject({ price: 750_00, oldPrice: 1000_00 });
  expect((await shop.guest.listDeals()).items).toMatchObject([{ endsAt: '2099-01-01T00:00:00.000Z' }]);

  await row(page, 'Неделя мишек').click();
  await expect(field(page, 'Цена по акции: Мишка Тоша')).toHaveValue('750');
  await expectAccessible(page);
  await button(page, 'Удалить').click();
  await button(page, 'Не надо').press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await button(page, 'Удалить').click();
  await button(page.getByRole('dialog', { name: 'Вы уверены?' }), 'Удалить').click();
  await expect(page.getByText('Здесь пока пусто')).toBeVisible();
  expect(await offer()).toMatchObject({ price: 1000_00, oldPrice: null });
});

test('goods with no age get one all at once', async ({ shop, office }) => {
  for (const title of ['Погремушка', 'Прорезыватель']) await addProduct(shop, { title });
  const page = await office(await addEmployee(shop, 'manager'), '/no-age');
  await field(page, 'Выбрать все показанные').check();
  await button(page, /Указать возраст/).click();
  await choose(page, 'Возраст до', '1 год');
  await save(page);
  await expect(page.getByText('Возраст указан у всех товаров')).toBeVisible();
  expect((await shop.guest.listProducts()).items).toMatchObject([{ ageMaxMonths: 12 }, { ageMaxMonths: 12 }]);
});

test("a store's employee corrects her own stock, and has no other editor", async ({ shop, office }) => {
  const store = await addStore(shop);
  const product = await addProduct(shop, { stock: { online: 100, [store.id]: 3 } });
  const page = await office(await addEmployee(shop, 'store', { storeId: store.id }), '/stock');
  await row(page, 'Мишка Тоша').click();
  await fill(page, { 'Всего на месте, штук': '8' });
  await save(page);
  await expect(row(page, 'Мишка Тоша')).toContainText('8 шт.');
  expect([await forSale(shop, product, store.id), await forSale(shop, product)]).toEqual([8, 100]);
  await expect(field(page, 'Склад или магазин')).toHaveCount(0);
  await expect(page.getByRole('link', { name: 'Товары' })).toHaveCount(0);
});

test('news, a question and the terms reach customers', async ({ shop, office }) => {
  const page = await office(await addEmployee(shop, 'manager'), '/news');
  await button(page, 'Написать новость').click();
  await fill(page, { Заголовок: 'Мы открылись', Текст: 'Приходите в гости' });
  await save(page);
  expect((await shop.guest.listNews()).items).toMatchObject([{ title: 'Мы открылись' }]);

  await goTo(page, 'Частые вопросы');
  await button(page, 'Новый вопрос').click();
  await fill(page, { Вопрос: 'Есть ли доставка?', Ответ: 'Да' });
  await save(page);
  expect((await shop.guest.listFaq()).items).toMatchObject([{ answer: 'Да' }]);

  await goTo(page, 'Документы');
  await button(page.getByRole('region', { name: 'Условия использования' }), 'Написать').click();
  await fill(page, { Текст: 'Оплата при получении.' });
  await save(page, 'Опубликовать');
  expect(await shop.guest.getLegalText({ params: { slug: 'terms' } })).toEqual({ body: 'Оплата при получении.' });
});

test("a page whose code can't be fetched says so, and opens after a reload", async ({ shop, office }) => {
  const page = await office(await addEmployee(shop, 'manager'), '/news');
  await page.route('**/FaqPage-*', (route) => route.abort());
  await goTo(page, 'Частые вопросы');
  await expect(page.getByText('Страница не открылась')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Обновить').click();
  await expect(button(page, 'Новый вопрос')).toBeVisible();
});
