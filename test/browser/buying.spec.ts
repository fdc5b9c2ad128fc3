import { addProduct, addPromo, addStore, forSale } from '../support/goods';
import { buy, deliver, line } from '../support/orders';
import { addShopper } from '../support/people';
import { button, expect, seen, test } from './support/fixtures';
import {
  applyCode,
  confirmOrder,
  dragSliderToEnd,
  expectBonuses,
  field,
  fillAddress,
  link,
  scan,
  signIn,
} from './support/steps';

const putInCart = (shopper, { variantId }, qty = 1) =>
  shopper.api.setCartLine({ params: { variantId }, body: { qty } });
const ordersOf = async (shopper) => (await shopper.api.listOrders()).items;

test('check 3: the slider applies 600 of 1,000 bonuses to a cart of 2,000 ₽', async ({ shop, phone }) => {
  await addProduct(shop);
  const mother = await addShopper(shop, { bonuses: 1000 });
  const page = await phone(mother);
  await button(page, 'В корзину: Мишка Тоша').click();
  await button(page, 'Корзина: 1').click();
  await button(page, 'Больше: Мишка Тоша').click();
  await expect(button(page, 'Заказать за 2 000 ₽')).toBeVisible();
  await dragSliderToEnd(page);
  await expect(seen(page, 'Это максимум: 30%')).toBeVisible();
  await expect(seen(page, '+70 бонусов за заказ')).toBeVisible();
  await confirmOrder(page, '1 400 ₽');

  await expect(page.getByRole('heading', { name: 'Заказ № 1001' })).toBeVisible();
  expect(await ordersOf(mother)).toMatchObject([{ bonusSpent: 600, total: 1400_00 }]);
  expect((await mother.api.getCart()).items).toEqual([]);
});

test('check 4: an expired promo code is refused and the total stays', async ({ shop, phone }) => {
  await addPromo(shop, 'ЛЕТО', { validTo: '2020-08-31' });
  await addPromo(shop, 'ЗИМА');
  const mother = await addShopper(shop);
  await putInCart(mother, await addProduct(shop));
  const page = await phone(mother, '/cart');
  await applyCode(page, 'Промокод', 'лето');
  await expect(seen(page, 'Срок действия промокода истёк')).toBeVisible();
  await expect(button(page, 'Заказать за 1 000 ₽')).toBeEnabled();

  await field(page, 'Введите код').fill(' зима ');
  await button(page, 'Применить').click();
  await confirmOrder(page, '900 ₽');
});

test('check 5: a delivered 1,000 ₽ order earns 50 pending bonuses, spendable 14 days later', async ({
  shop,
  phone,
}) => {
  const mother = await addShopper(shop);
  const page = await phone(mother, `/product/${(await addProduct(shop)).id}`);
  await button(page, 'Купить сейчас').click();
  await confirmOrder(page, '1 000 ₽');
  await deliver(shop, (await ordersOf(mother))[0]);
  await expectBonuses(page, '0', '+50');
  await shop.advance(14 * 24 - 1);
  await expectBonuses(page, '0', '+50');
  await shop.advance(1);
  await expectBonuses(page, '50', '0');
});

test('check 11: cancelling a placed order returns its bonuses, and it can be repeated', async ({ shop, phone }) => {
  const bear = await addProduct(shop);
  const mother = await addShopper(shop, { bonuses: 500 });
  await buy(mother, [line(bear)], { bonusSpent: 300 });
  const page = await phone(mother);
  await expectBonuses(page, '200', '+35');
  await page.goto('/orders');
  await link(page, 'Заказ № 1001').click();
  await button(page, 'Отменить заказ').click();
  await button(page, 'Да, отменить').click();
  await expect(seen(page, 'Отменён', { exact: true })).toBeVisible();
  await button(page, 'Повторить заказ').click();
  await expect(button(page, 'Заказать за 1 000 ₽')).toBeEnabled();
  await expectBonuses(page, '500', '0');
  expect(await forSale(shop, bear)).toBe(100);
});

test('one tap takes a guest through sign-in and an address, and leaves her cart alone', async ({ shop, phone }) => {
  const bear = await addProduct(shop);
  const mother = await addShopper(shop, { address: null });
  await putInCart(mother, bear, 2);
  const page = await phone(null, `/product/${bear.id}`);
  await button(page, 'Купить сейчас').click();
  await signIn(shop, page, mother.phone);
  await fillAddress(page);
  await button(page, 'Сохранить адрес').click();
  await confirmOrder(page, '1 000 ₽');
  await expect(seen(page, 'Казань, ул. Пушкина, 7').first()).toBeVisible();
  expect((await mother.api.getCart()).items).toMatchObject([{ qty: 2 }]);
});

test('goods that only a store has can be bought in one tap once that store is chosen', async ({ shop, phone }) => {
  const store = await addStore(shop);
  const mother = await addShopper(shop);
  const page = await phone(mother, `/product/${(await addProduct(shop, { stock: { [store.id]: 2 } })).id}`);
  await expect(button(page, 'Купить сейчас')).toBeDisabled();
  await button(page, /^Самовывоз/).click();
  await button(page, /^Лукошко на Баумана.*Осталось 2/).click();
  await button(page, 'Забирать заказы здесь').click();
  await button(page, 'Купить сейчас').click();
  await confirmOrder(page, '1 000 ₽');
  expect(await ordersOf(mother)).toMatchObject([{ fulfilment: 'pickup', storeId: store.id }]);
});

test('a line that has run out is flagged, and stores are ranked by how much of the cart they have', async ({
  shop,
  phone,
}) => {
  const [partial, full] = [await addStore(shop), await addStore(shop, { title: 'Лукошко на Ямашева' })];
  const bear = await addProduct(shop, { stock: { online: 1, [full.id]: 1 } });
  const ball = await addProduct(shop, { title: 'Мяч', stock: { online: 5, [full.id]: 5, [partial.id]: 5 } });
  const mother = await addShopper(shop);
  for (const product of [bear, ball]) await putInCart(mother, product);
  const page = await phone(mother, '/catalogue');
  await Promise.all([page.waitForResponse('**/orders/quote'), button(page, 'Корзина: 2').click()]);
  await buy(await addShopper(shop), [line(bear)]);

  await button(page, 'Заказать за 2 000 ₽').click();
  await expect(seen(page, 'Нет в наличии для этого способа получения')).toHaveCount(1);
  expect(await ordersOf(mother)).toEqual([]);

  await button(page, /^Доставка/).click();
  await page.getByRole('radio', { name: 'Самовывоз' }).click();
  const stores = page.getByRole('radio', { name: 'Лукошко' });
  await expect(stores).toHaveText([/Ямашева.*Есть всё/, /Баумана.*Есть 1 из 2/]);
  await stores.first().click();
  await confirmOrder(page, '2 000 ₽');
});

test('an order whose reply was lost is not placed twice, even after a restart', async ({ shop, phone }) => {
  const mother = await addShopper(shop);
  const page = await phone(mother, `/product/${(await addProduct(shop)).id}`);
  await page.route('**/api/orders', (route) =>
    route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await button(page, 'Купить сейчас').click();
  await button(page, 'Заказать за 1 000 ₽').click();
  await expect(page.getByRole('alert')).toContainText('Нет связи');

  await page.unrouteAll();
  await page.reload();
  await button(page, 'Купить сейчас').click();
  await confirmOrder(page, '1 000 ₽');
  expect(await ordersOf(mother)).toHaveLength(1);
});

test('a scanner reads the card, small and full screen, and the screen is bright only there', async ({
  shop,
  phone,
}) => {
  const mother = await addShopper(shop);
  const { number } = await mother.api.getCard();
  const page = await phone(mother, '/card', { viewport: { width: 320, height: 568 } });
  const body = page.locator('body');
  await expect.poll(() => scan(page)).toEqual([number]);
  await button(page, 'Открыть штрихкод на весь экран').click();
  await expect(page.getByRole('heading', { name: 'Покажите на кассе' })).toBeVisible();
  await expect.poll(() => scan(page)).toEqual([number]);
  await expect(body).toHaveAttribute('data-brightness', 'raised');
  await button(page, 'Назад').click();
  await page.getByRole('tab', { name: 'Каталог' }).click();
  await expect(body).not.toHaveAttribute('data-brightness');
});
