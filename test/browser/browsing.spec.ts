import { plusMonths } from '@lukoshko/core';
import { addCategory, addProduct, addStore } from '../support/goods';
import { addShopper, newPhone } from '../support/people';
import { button, expect, seen, test } from './support/fixtures';
import { field, link, sheet, signIn } from './support/steps';

test('check 1: a fresh install with no children shows popular items and a prompt to add one', async ({
  shop,
  phone,
}) => {
  await addProduct(shop, { title: 'Пирамидка «Радуга»' });
  const page = await phone(null, '/', { storageState: undefined });
  await expect(seen(page, 'Детский магазин для всей семьи')).toBeVisible();
  await signIn(shop, page, newPhone());
  await field(page, 'Ваше имя').fill('Ольга');
  await button(page, 'Дальше').click();
  await button(page, 'Пропустить').click();

  await expect(seen(page, 'Популярное')).toBeVisible();
  await expect(link(page, 'Пирамидка')).toBeVisible();
  await expect(seen(page, '0 бонусов')).toBeVisible();
  await button(page, /Добавьте ребёнка/).click();
  await expect(field(page, 'Имя ребёнка')).toBeVisible();
});

test('check 2: a child of 10 months gets only goods for that age', async ({ shop, phone }) => {
  const ages = { Погремушка: [0, 12], Каталка: [10, 36], Мобиль: [0, 9], Самокат: [36, 96], Ночник: [null, null] };
  for (const [title, [ageMinMonths, ageMaxMonths]] of Object.entries(ages))
    await addProduct(shop, { title, ageMinMonths, ageMaxMonths });
  const page = await phone(await addShopper(shop));
  await button(page, /Добавьте ребёнка/).click();
  await field(page, 'Имя ребёнка').fill('Маша');
  await field(page, 'Дата рождения').fill(plusMonths(shop.today(), -10));
  await button(page, 'Сохранить').click();

  await expect(seen(page, 'Подходит в 10 месяцев')).toBeVisible();
  await expect(link(page, '₽')).toHaveCount(2);
  await expect(link(page, 'Погремушка')).toBeVisible();
  await expect(link(page, 'Каталка')).toBeVisible();
});

test('check 12: «коляски» finds a «Коляска», and so does a typo', async ({ shop, phone }) => {
  await addProduct(shop, { title: 'Коляска прогулочная «Ветерок»' });
  await addProduct(shop, { title: 'Мяч резиновый' });
  const page = await phone(null, '/catalogue');
  await button(page, /Найти в Лукошке/).click();
  const search = async (text) => {
    await field(page, 'Поиск').fill(text);
    await page.keyboard.press('Enter');
  };
  await field(page, 'Поиск').fill('коля');
  await expect(button(page, /Ветерок.*₽/)).toBeVisible();
  await search('коляски');
  await expect(link(page, '₽')).toHaveText([/Коляска прогулочная/]);
  await search('каляска');
  await expect(seen(page, 'результаты по запросу «коляска»')).toBeVisible();
  await button(page, 'Очистить').click();
  await expect(button(page, 'коляски')).toBeVisible();
});

test('a guest narrows a category with filters, sorts it and scrolls to its end', async ({ shop, phone }) => {
  const clothes = await addCategory(shop, 'Одежда');
  const { id: categoryId } = await addCategory(shop, 'Боди', { parentId: clothes.id });
  for (let n = 1; n <= 30; n += 1) {
    await addProduct(shop, {
      categoryId,
      title: `Боди № ${n};`,
      brand: n % 2 ? 'Пушок' : 'Зайка',
      price: n * 100_00,
      variants: [{ attributes: { Размер: n <= 10 ? '62' : '80' } }],
    });
  }
  const page = await phone(null, '/catalogue');
  await link(page, 'Одежда').click();
  await expect(seen(page, '30 товаров')).toBeVisible();
  await button(page, 'Популярные').click();
  await page.getByRole('radio', { name: 'Сначала дороже' }).click();
  await expect(link(page, 'Боди № 30;')).toBeInViewport();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(link(page, 'Боди № 1;')).toBeVisible({ timeout: 500 });
  }).toPass();

  await button(page, 'Фильтры').click();
  await page.getByRole('checkbox', { name: '62 (10)' }).click();
  await page.getByRole('checkbox', { name: 'Пушок (5)' }).click();
  await field(page, 'Цена до, ₽').fill('500');
  await button(page, 'Показать 3 товара').click();
  await expect(link(page, '₽')).toHaveCount(3);
});

test("the configurator opens on the child's size and disables what can't be had", async ({ shop, phone }) => {
  const variant = (Размер, Цвет, online = 3) => ({ attributes: { Размер, Цвет }, stock: { online } });
  const coat = await addProduct(shop, {
    ageMinMonths: 12,
    variants: [variant('104', 'Синий'), variant('68', 'Синий', 0), variant('80', 'Песочный')],
  });
  const mother = await addShopper(shop);
  await mother.api.addChild({ body: { name: 'Маша', birthDate: plusMonths(shop.today(), -10), clothingSize: '80' } });
  const page = await phone(mother, `/product/${coat.id}`);
  const option = (name) => page.getByRole('radio', { name, exact: true });

  await expect(option('80')).toBeChecked();
  await expect(page.getByRole('radio', { name: /^\d/ })).toHaveText(['68', '80', '104']);
  await expect(seen(page, 'для детей постарше')).toBeVisible();
  await expect(option('68')).toBeDisabled();
  await expect(option('Синий')).toBeDisabled();
  await option('104').click();
  await expect(option('Синий')).toBeChecked();
  await expect(option('Песочный')).toBeDisabled();
  await button(page, 'Назад').click();
  await expect(page.getByRole('tab', { name: 'Главная' })).toBeVisible();
});

test("a guest's favourite is kept once she has signed in", async ({ shop, phone }) => {
  await addProduct(shop);
  const page = await phone(null);
  const heart = page.getByRole('checkbox', { name: 'В избранном: Мишка Тоша' });
  await heart.click();
  await signIn(shop, page, (await addShopper(shop)).phone);
  await expect(heart).toBeChecked();
  await page.getByRole('tab', { name: 'Профиль' }).click();
  await button(page, /Избранное/).click();
  await heart.click();
  await expect(seen(page, 'Пока ничего нет')).toBeVisible();
});

test('stores come by city, or nearest first when the phone knows where it is', async ({ shop, phone }) => {
  await addStore(shop);
  await addStore(shop, { title: 'Лукошко на Тверской', city: 'Москва', lat: 55.76, lng: 37.61, hours: '9:00–22:00' });
  const unplaced = await phone(null, '/stores');
  await expect(button(unplaced, /^Лукошко на/)).toHaveText([/Баумана/, /Тверской/]);

  const page = await phone(null, '/stores', {
    permissions: ['geolocation'],
    geolocation: { latitude: 55.75, longitude: 37.62 },
  });
  await expect(button(page, /^Лукошко на/)).toHaveText([/Тверской1,3\sкм/, /Баумана/]);
  await page.getByTitle('На карте: Лукошко на Тверской').click();
  await expect(sheet(page, 'Лукошко на Тверской')).toContainText('9:00–22:00');
});

test('a half-filled form asks before it is left', async ({ shop, phone }) => {
  const page = await phone(await addShopper(shop), '/addresses');
  await button(page, 'Добавить адрес').click();
  await field(page, 'Город').fill('Самара');
  await button(page, 'Сохранить').click();
  await expect(seen(page, 'Заполните это поле')).toHaveCount(3);
  await button(page, 'Назад').click();
  await button(page, 'Не надо').click();
  await expect(sheet(page, 'Выйти без сохранения?')).toBeHidden();
  await expect(field(page, 'Город')).toHaveValue('Самара');
  await button(page, 'Назад').click();
  await button(page, 'Выйти').click();
  await expect(seen(page, 'Основной адрес')).toBeVisible();
});
