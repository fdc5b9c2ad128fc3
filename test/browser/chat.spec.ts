import { plusMonths } from '@lukoshko/core';
import { addCommunityRoom, doctorRoomOf, goOnline, sayOnce } from '../support/chat';
import { addProduct } from '../support/goods';
import { buy, line, moveTo } from '../support/orders';
import { addEmployee, addShopper, lastCode } from '../support/people';
import { choosePhoto, write } from './support/chat';
import { button, expect, seen, test } from './support/fixtures';
import { enableAirplaneMode } from './support/steps';
import { readStorage } from './support/storage';

const storedTexts = async (shop) =>
  (await shop.sql('select text from chat_messages order by seq')).map(({ text }) => text);
const sentMarks = (page) => page.getByRole('img', { name: 'Отправлено' });
const tab = (page, name) => page.getByRole('tab', { name });

async function attachFromGallery(page, file = undefined) {
  await button(page, 'Приложить фото').click();
  await choosePhoto(page, button(page, 'Выбрать из галереи'), file);
}

test('check 10: a support message written offline shows as sending, and goes when the connection returns', async ({
  shop,
  phone,
  network,
}) => {
  const page = await phone(await addShopper(shop), '/chats');
  await expect(button(page, /Чат с поддержкой/)).toBeVisible();
  await enableAirplaneMode(page);
  network.cut();
  await button(page, /Чат с поддержкой/).click();
  await write(page, 'Где мой заказ?');
  await expect(seen(page, 'Отправляется…')).toBeVisible();
  await expect(seen(page, 'Нет сети. Отправим, когда она появится.')).toBeVisible();
  expect(await storedTexts(shop)).toEqual([]);

  network.restore();
  await page.context().setOffline(false);
  await expect(sentMarks(page)).toHaveCount(1);
  await expect(seen(page, 'Отправляется…')).toBeHidden();
  expect(await storedTexts(shop)).toEqual(['Где мой заказ?']);
});

test('queued messages and a photo survive a restart, and go in order', async ({ shop, phone, network }) => {
  const page = await phone(await addShopper(shop), '/support');
  await expect(seen(page, 'Чем помочь?')).toBeVisible();
  await attachFromGallery(page, { name: 'scan.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('%PDF-1.7') });
  await expect(seen(page, 'Это не фотография')).toBeVisible();
  network.cut();
  await write(page, 'Пришла не та куртка');
  await attachFromGallery(page);
  await expect(button(page, 'Убрать фото')).toBeVisible();
  await write(page, 'Вот она');
  await write(page, 'Можно обменять?');
  await page.reload();
  await expect(seen(page, 'Отправляется…')).toHaveCount(3);

  network.restore();
  await expect(sentMarks(page)).toHaveCount(3);
  expect(await storedTexts(shop)).toEqual(['Пришла не та куртка', 'Вот она', 'Можно обменять?']);
  expect(await page.evaluate(() => localStorage.outbox)).not.toContain('куртка');
  expect(await readStorage(page)).not.toContain('data:image');
  await button(page, 'Открыть фото').click();
  await expect(page.getByAltText('Фото из чата')).toHaveJSProperty('naturalWidth', 600);
});

test("after a sign-out with a message queued, the next account sees and sends nothing of the first one's", async ({
  shop,
  phone,
  network,
}) => {
  const [anna, vera] = [await addShopper(shop), await addShopper(shop, { name: 'Вера' })];
  const page = await phone(anna, '/support');
  await write(page, 'Секрет первый');
  await expect(sentMarks(page)).toHaveCount(1);
  network.cut();
  await attachFromGallery(page);
  await expect(button(page, 'Убрать фото')).toBeVisible();
  await write(page, 'Секрет второй');
  await page.getByLabel('Сообщение', { exact: true }).fill('Секрет третий');
  await button(page, 'Назад').click();
  await tab(page, 'Профиль').click();
  await button(page, /Настройки/).click();
  await button(page, /^Выйти/).click();
  await button(page, 'Да, выйти').click();
  await expect.poll(() => readStorage(page)).not.toMatch(/Секрет|data:image/);

  network.restore();
  await tab(page, 'Чаты').click();
  await button(page, 'Войти по телефону').click();
  await page.getByLabel('Телефон', { exact: true }).fill(vera.phone);
  await button(page, 'Получить код').click();
  await expect(page.getByLabel('Код из СМС')).toBeVisible();
  await page.getByLabel('Код из СМС').fill(lastCode(shop, vera.phone));
  await button(page, /Чат с поддержкой/).click();
  await expect(page.getByLabel('Сообщение', { exact: true })).toHaveValue('');
  await write(page, 'Здравствуйте');
  await expect(sentMarks(page)).toHaveCount(1);
  await expect(page.getByText('Секрет')).toHaveCount(0);
  expect((await storedTexts(shop)).sort()).toEqual(['Здравствуйте', 'Секрет первый']);
});

test("a doctor's answer is counted and read, and neither it nor the notes are stored on the phone", async ({
  shop,
  phone,
}) => {
  const anna = await addShopper(shop);
  const room = await doctorRoomOf(anna, { healthNotes: 'Аллергия на молоко' });
  const page = await phone(anna, '/chats');
  await tab(page, 'Врачи').click();
  await sayOnce(await addEmployee(shop, 'doctor', { name: 'Ирина Петрова' }), room, 'Похоже на диатез');
  await expect(tab(page, 'Чаты: 1')).toBeVisible();
  await button(page, /Маша.*1.новое.*диатез/).click();
  await expect(seen(page, 'Это не экстренная помощь')).toBeVisible();
  await expect(seen(page, 'Ирина Петрова · врач')).toBeVisible();
  await write(page, 'Сыпь уже проходит');
  await expect(sentMarks(page)).toHaveCount(1);
  await button(page, 'Назад').click();
  await expect(tab(page, /^Чаты$/)).toBeVisible();
  await expect(button(page, 'Уведомления')).toBeVisible();

  // The caches are written a moment after they change, so the dump waits for a later change to show in it.
  await buy(anna, [line(await addProduct(shop))]);
  await tab(page, 'Профиль').click();
  await button(page, /Заказы/).click();
  await expect.poll(() => readStorage(page)).toContain('statusHistory');
  expect(await readStorage(page)).not.toMatch(/Аллергия|диатез|Сыпь/);
});

test('a community room pages its history, hides a reported message live, and blocks a person', async ({
  shop,
  phone,
}) => {
  const room = await addCommunityRoom(shop, { title: 'Первый год', ageMinMonths: 0, ageMaxMonths: 11 });
  const [anna, seller, ...others] = await Promise.all(
    ['Анна', 'Продавец', 'Вера', 'Олег'].map((name) => addShopper(shop, { name })),
  );
  await anna.api.addChild({ body: { name: 'Маша', birthDate: plusMonths(shop.today(), -10) } });
  const vera = await goOnline(others[0]);
  for (let count = 1; count <= 45; count += 1) await vera.say(room, `Совет ${count}`);
  vera.socket.stop();

  const page = await phone(anna, '/chats');
  await tab(page, 'Сообщество').click();
  await expect(seen(page, 'По возрасту ваших детей')).toBeVisible();
  await button(page, /Первый год/).click();
  const id = await sayOnce(seller, room, 'Купите слона');
  await button(page, 'Действия с сообщением: Продавец').click();
  await button(page, /Пожаловаться/).click();
  await expect(seen(page, 'Модератор проверит')).toBeVisible();
  for (const { api } of others) await api.reportMessage({ params: { id } });
  await expect(seen(page, 'Сообщение скрыто')).toBeVisible();
  await expect(seen(page, 'Купите слона')).toBeHidden();

  await sayOnce(seller, room, 'Ну купите');
  await button(page, 'Действия с сообщением: Продавец').click();
  await button(page, /Заблокировать/).click();
  await expect(seen(page, 'Ну купите')).toHaveCount(0);
  await expect(async () => {
    await page.mouse.move(200, 300);
    await page.mouse.wheel(0, -600);
    await expect(seen(page, 'Совет 1', { exact: true })).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });

  await button(page, 'Назад').click();
  await button(page, 'Заблокированные: 1').click();
  await button(page, 'Вернуть: Продавец').click();
  await expect(seen(page, 'Здесь никого нет')).toBeVisible();
});

test('the bell counts a notice, a tap opens its order, and the order updates with notices off', async ({
  shop,
  phone,
}) => {
  const anna = await addShopper(shop);
  const placed = await buy(anna, [line(await addProduct(shop))]);
  const page = await phone(anna, '/chats');
  await expect(button(page, 'Уведомления')).toBeVisible();
  const order = await moveTo(shop, placed, 'confirmed');
  await button(page, 'Уведомления: 1').click();
  await button(page, /Заказ подтверждён/).click();
  await expect(page).toHaveURL(`/orders/${order.id}`);
  await expect(button(page, 'Отменить заказ')).toBeVisible();

  await anna.api.updateMe({ body: { pushOrders: false } });
  await moveTo(shop, order, 'assembling');
  await expect(button(page, 'Отменить заказ')).toBeHidden();
  expect(await anna.api.listNotices()).toMatchObject({ unread: 0, items: [{ read: true }] });
});
