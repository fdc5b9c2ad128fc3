import { formatCardNumber } from '@lukoshko/core';
import { addCategory, addProduct } from '../support/goods';
import { buy, line } from '../support/orders';
import { addShopper } from '../support/people';
import { button, expect, seen, test } from './support/fixtures';
import { enableAirplaneMode, link, scan, signIn } from './support/steps';
import { readStorage, waitForStorage } from './support/storage';

for (const [title, hours] of [
  ['a fresh access token', 0],
  ['an expired access token', 5],
]) {
  test(`check 9: offline after a cold start, the card shows its barcode and number, with ${title}`, async ({
    shop,
    phone,
    network,
  }) => {
    const mother = await addShopper(shop);
    const { number } = await mother.api.getCard();
    const page = await phone(mother);
    await waitForStorage(page, number);
    network.cut();
    await shop.advance(hours);

    await page.goto('/card');
    await expect(seen(page, 'Нет сети')).toBeVisible();
    await expect(seen(page, formatCardNumber(number))).toBeVisible();
    expect(await scan(page)).toEqual([number]);

    const refetched = page.waitForResponse((response) => response.url().endsWith('/api/card') && response.ok());
    network.restore();
    await refetched;
    await expect(seen(page, 'Нет сети')).toBeHidden();
  });
}

test('check 9: airplane mode raises the banner at once and keeps the barcode', async ({ shop, phone }) => {
  const mother = await addShopper(shop);
  const page = await phone(mother);
  await expect(seen(page, '0 бонусов')).toBeVisible();
  await enableAirplaneMode(page);
  await page.getByRole('tab', { name: 'Карта' }).click();
  await expect(seen(page, 'Нет сети')).toBeVisible();
  expect(await scan(page)).toEqual([(await mother.api.getCard()).number]);
});

test('the catalogue and orders open from the cache, and checkout waits for the connection', async ({
  shop,
  phone,
  network,
}) => {
  const bear = await addProduct(shop, { categoryId: (await addCategory(shop, 'Игрушки')).id });
  const mother = await addShopper(shop);
  await buy(mother, [line(bear)]);
  await mother.api.setCartLine({ params: { variantId: bear.variantId }, body: { qty: 1 } });
  const page = await phone(mother, '/catalogue');
  await link(page, 'Игрушки').click();
  for (const part of ['facets', 'statusHistory', 'maxUnits']) await waitForStorage(page, part);
  network.cut();

  await page.goto('/orders');
  await link(page, 'Заказ № 1001').click();
  await expect(seen(page, 'Мишка Тоша')).toBeVisible();
  await page.goto('/catalogue');
  await link(page, 'Игрушки').click();
  await expect(link(page, 'Мишка Тоша')).toBeVisible();
  await button(page, 'Корзина: 1').click();
  await expect(seen(page, 'Без связи заказ не оформить')).toBeVisible();
  await expect(button(page, 'Заказать за 1 000 ₽')).toBeDisabled();
  network.restore();
  await expect(button(page, 'Заказать за 1 000 ₽')).toBeEnabled();
});

test('only a refused refresh signs her out, and then nothing of hers stays on the phone', async ({ shop, phone }) => {
  const mother = await addShopper(shop);
  const { number } = await mother.api.getCard();
  const page = await phone(mother, '/card');
  await waitForStorage(page, number);
  await shop.advance(5);
  await page.route('**/auth/refresh', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await Promise.all([page.waitForResponse('**/auth/refresh'), page.reload()]);
  await expect(seen(page, formatCardNumber(number))).toBeVisible();

  await shop.guest.endSession({ body: mother.tokens });
  await page.unrouteAll();
  await expect(seen(page, 'Сеанс закончился')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toMatch(new RegExp(`${number}|${mother.phone.slice(2)}|Анна`));
  await button(page, 'Закрыть').click();
  await expect(seen(page, 'Сеанс закончился')).toBeHidden();
  await signIn(shop, page, mother.phone);
  await expect(seen(page, formatCardNumber(number))).toBeVisible();
});

test('on a warm start, Home and Card are drawn before the server has answered anything', async ({ shop, phone }) => {
  await addProduct(shop);
  const mother = await addShopper(shop);
  const { number } = await mother.api.getCard();
  const page = await phone(mother);
  for (const part of ['Мишка Тоша', number]) await waitForStorage(page, part);
  await page.route('**/api/**', () => undefined);

  await page.reload();
  await expect(link(page, 'Мишка Тоша')).toBeVisible();
  await page.getByRole('tab', { name: 'Карта' }).click();
  await expect(seen(page, formatCardNumber(number))).toBeVisible();
  await expect(seen(page, 'Нет сети')).toBeHidden();
});

test('a lost refresh response followed by hours offline does not sign the user out', async ({
  shop,
  phone,
  network,
}) => {
  const mother = await addShopper(shop);
  const { number } = await mother.api.getCard();
  await shop.advance(2);
  const page = await phone(mother, 'about:blank');
  await page.route(
    '**/auth/refresh',
    async (route) => {
      await route.fetch();
      network.cut();
      await route.abort();
    },
    { times: 1 },
  );
  await page.goto('/card');
  await expect(seen(page, 'Нет сети')).toBeVisible();

  await shop.advance(3);
  await page.reload();
  network.restore();

  await expect(seen(page, formatCardNumber(number))).toBeVisible();
});
