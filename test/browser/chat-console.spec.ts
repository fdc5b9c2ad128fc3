import { plusMonths } from '@lukoshko/core';
import { doctorRoomOf, sayOnce, supportRoomOf, uploadPhoto } from '../support/chat';
import { addProduct } from '../support/goods';
import { buy, line } from '../support/orders';
import { outcome } from '../support/outcomes';
import { addEmployee, addShopper } from '../support/people';
import { choosePhoto, write } from './support/chat';
import { button, expect, seen, test } from './support/fixtures';
import { expectAccessible } from './support/office-forms';

test("support takes a waiting conversation, answers beside the customer's orders, and closes it", async ({
  shop,
  phone,
  office,
}) => {
  const anna = await addShopper(shop, { bonuses: 240 });
  const order = await buy(anna, [line(await addProduct(shop))]);
  const desk = await office(await addEmployee(shop, 'support', { name: 'Ольга' }), '/chats');
  await expect(seen(desk, 'Никто не ждёт ответа')).toBeVisible();
  const app = await phone(anna, '/support');
  await write(app, 'Где мой <b>заказ</b>?');

  await desk.getByRole('link', { name: /Анна.*ждёт 1 мин/ }).click();
  await expect(desk.getByRole('log')).toContainText('Где мой <b>заказ</b>?');
  await expect(desk.getByRole('link', { name: `№ ${order.number}` })).toBeVisible();
  await expect(seen(desk, '240 бонусов')).toBeVisible();
  await button(desk, 'Взять себе').click();
  await expect(seen(desk, 'Отвечаете вы')).toBeVisible();
  await choosePhoto(desk, button(desk, 'Приложить фото'));
  await desk.getByLabel('Ответ', { exact: true }).fill('Уже собираем');
  await button(desk, 'Отправить').click();
  await expect(seen(app, 'Уже собираем')).toBeVisible();
  await expect(seen(app, 'Ольга · поддержка')).toBeVisible();
  await expect(app.getByAltText('Фото')).toHaveJSProperty('naturalWidth', 600);

  await write(app, 'Спасибо!');
  await expect(desk.getByRole('log')).toContainText('Спасибо!');
  await expectAccessible(desk);
  await button(desk, 'Закрыть разговор').click();
  await expect(seen(desk, 'Никто не ждёт ответа')).toBeVisible();
});

test("a doctor sees the child's age, notes and photo, and nothing of the shop", async ({ shop, office }) => {
  const anna = await addShopper(shop);
  const room = await doctorRoomOf(anna, {
    birthDate: plusMonths(shop.today(), -22),
    healthNotes: 'Аллергия на молоко',
  });
  await sayOnce(anna, room, 'Покраснели щёки', { photoUrl: await uploadPhoto(anna) });
  await sayOnce(anna, await supportRoomOf(anna), 'Где мой заказ?');

  const desk = await office(await addEmployee(shop, 'doctor'));
  await desk.getByRole('link', { name: /Анна · Маша/ }).click();
  await expect(seen(desk, '1 год 10 месяцев')).toBeVisible();
  await expect(seen(desk, 'Аллергия на молоко')).toBeVisible();
  await expect(desk.getByAltText('Фото из чата')).toHaveJSProperty('naturalWidth', 600);
  await desk.getByLabel('Ответ', { exact: true }).fill('Что она ела?');
  await desk.keyboard.press('Enter');
  await expect(desk.getByRole('log')).toContainText('Что она ела?');
  await expect(desk.locator('body')).not.toContainText(/заказ|бонус|\+7/i);
  await expectAccessible(desk);
  expect(await shop.sql(`select from audit_log where action = 'health_notes_read'`)).toHaveLength(1);
});

test('a manager opens a community room, judges its reports and mutes an author', async ({ shop, office }) => {
  const desk = await office(await addEmployee(shop, 'manager'), '/rooms');
  await button(desk, 'Новая комната').click();
  await desk.getByLabel('Название').fill('Прикорм');
  await button(desk, 'Бутылочка').click();
  await button(desk, 'Сохранить').click();
  await expect(desk.getByRole('row', { name: /Прикорм/ })).toBeVisible();
  await desk.getByRole('link', { name: 'Жалобы' }).click();
  await expect(seen(desk, 'Все жалобы разобраны')).toBeVisible();

  const [author, ...readers] = await Promise.all(
    ['Продавец', 'Анна', 'Вера', 'Олег'].map((name) => addShopper(shop, { name })),
  );
  const [room] = (await author.api.listRooms()).items;
  expect(room).toMatchObject({ title: 'Прикорм', icon: 'bottle' });
  for (const text of ['Начните с кабачка', 'Купите слона']) {
    const id = await sayOnce(author, room, text);
    for (const { api } of readers) await api.reportMessage({ params: { id } });
  }
  const [advice, advert] = [/кабачка/, /слона/].map((name) => desk.getByRole('row', { name }));
  await expect(advert).toContainText('3 жалобы, скрыто');
  await expectAccessible(desk);
  await button(advice, 'Вернуть').click();
  await expect(advice).toBeHidden();
  await button(advert, 'Запретить писать').click();
  await desk.getByRole('menuitem', { name: 'На неделю' }).click();
  await expect(advert).toContainText('Запрет до');
  await button(advert, 'Удалить').click();
  await button(desk.getByRole('dialog'), 'Удалить').click();
  await expect(seen(desk, 'Все жалобы разобраны')).toBeVisible();
  const { items } = await author.api.listMessages({ params: { id: room.id }, query: {} });
  expect(items.map(({ text }) => text)).toEqual(['', 'Начните с кабачка']);
  expect(await outcome(sayOnce(author, room, 'Ну купите'))).toBe('muted');

  await desk.getByRole('tab', { name: 'Кому запрещено писать' }).click();
  await button(desk, 'Снять запрет').click();
  await expect(seen(desk, 'Писать в сообществе могут все')).toBeVisible();
  expect(await outcome(sayOnce(author, room, 'Извините'))).toBe('ok');
});
