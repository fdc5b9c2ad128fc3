import { addProduct } from '../support/goods';
import { buy, line } from '../support/orders';
import { addEmployee, addShopper } from '../support/people';
import { expectUsable, TABLET, tallyOf } from './support/desk';
import { button, expect, test } from './support/fixtures';

async function scene(shop) {
  const clerk = await addEmployee(shop, 'store');
  const { storeId } = clerk;
  const anna = await addShopper(shop, { bonuses: 100 });
  const socks = await addProduct(shop, { title: 'Носки', price: 400_00, stock: { [storeId]: 5 } });
  const bear = await addProduct(shop, { price: 600_00, stock: { [storeId]: 5 } });
  return { clerk, anna, order: (rest) => buy(anna, [line(socks, 2), line(bear)], { storeId, ...rest }) };
}
const oneMore = (page, title) => button(page.getByRole('group', { name: title }), 'Больше').click();

test('a store sees an order arrive, picks it short, hands it over and takes a return', async ({ shop, office }) => {
  const { clerk, anna, order } = await scene(shop);
  const page = await office(clerk, '/orders', TABLET);
  await expect(page.getByText('Здесь пока пусто')).toBeVisible();
  const { id, number } = await order();
  await expect(button(page, 'Новые · 1')).toBeVisible();
  await button(page, 'Подтвердить').click();
  await button(page, 'В сборку').click();
  await expectUsable(page);

  await page.getByText(`№ ${number}`).click();
  const drawer = page.getByRole('dialog', { name: `Заказ № ${number}` });
  await expect(tallyOf(page, 'К оплате при получении')).toContainText('1 400 ₽');
  await page.emulateMedia({ media: 'print' });
  expect(await page.locator('body').innerText()).toMatch(/^Лист сборки.*Носки.*Мишка Тоша.*Подпись сборщика: _+$/s);
  await page.emulateMedia({ media: 'screen' });

  await button(page, 'Не хватает товара').click();
  await oneMore(page, 'Носки');
  await expectUsable(page);
  await button(page, 'Убрать из заказа').click();
  await expect(drawer).toContainText('Не нашли: 1');
  await button(drawer, 'Собран').click();
  await button(drawer, 'Выдать').click();
  await expect(tallyOf(page, 'Получите с покупателя')).toContainText('1 000 ₽');
  await button(page, 'Оплачен и выдан').click();

  await button(page, 'Оформить возврат').click();
  expect((await anna.api.getCard()).pending).toBe(50);
  await oneMore(page, 'Носки');
  await expect(tallyOf(page, 'Вернуть деньгами')).toContainText('400 ₽');
  await button(page, 'Принять возврат').click();
  await expect(drawer).toContainText('Вернули: 1');
  await expectUsable(page);
  expect(await anna.api.getOrder({ params: { id } })).toMatchObject({ total: 600_00, refunded: 400_00 });
  expect((await anna.api.getCard()).pending).toBe(30);
});

test('support finds an order by phone and can only cancel it, with a reason', async ({ shop, office }) => {
  const { anna, order } = await scene(shop);
  const { id, number } = await order({ bonusSpent: 100 });
  await (await scene(shop)).order();
  const page = await office(await addEmployee(shop, 'support'), '/orders');
  await page.getByRole('searchbox').fill(anna.phone.replace('+7', '8 '));
  await expect(button(page, /^№/)).toHaveCount(1);
  await page.getByText(`№ ${number}`).click();

  await button(page, 'Отменить заказ').click();
  await expect(page.getByLabel('Причина')).toBeFocused();
  await page.keyboard.press('Escape');
  await button(page, 'Отменить заказ').click();
  await expect(button(page, /Подтвердить|Не хватает товара/)).toHaveCount(0);
  await button(page, 'Да, отменить').click();
  await expect(page.getByText('Укажите причину отмены')).toBeVisible();
  await button(page, 'По вашей просьбе').click();
  await button(page, 'Да, отменить').click();
  await expect(page.getByText('Причина отмены: По вашей просьбе')).toBeVisible();
  expect((await anna.api.getOrder({ params: { id } })).status).toBe('cancelled');
  expect(await anna.api.getCard()).toMatchObject({ balance: 100, pending: 0 });
});

test('the office shows a banner for as long as its socket is disconnected', async ({ shop, office }) => {
  const page = await office(await addEmployee(shop, 'store'), '/orders');
  let isServerReachable = true;
  let activeSocket;
  await page.routeWebSocket(/\/ws\?/, (socket) => {
    if (isServerReachable) activeSocket = socket;
    else void socket.close();
  });
  await page.reload();
  await expect(page.getByText('Здесь пока пусто')).toBeVisible();
  await expect.poll(() => activeSocket).toBeDefined();
  const banner = page.getByText('Нет связи. Данные на странице могли устареть');

  isServerReachable = false;
  await activeSocket.close();
  await expect(banner).toBeVisible();

  isServerReachable = true;
  await expect(banner).toBeHidden({ timeout: 45_000 });
});
