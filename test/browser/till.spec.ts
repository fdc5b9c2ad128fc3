import { addEmployee, addShopper, lastCode } from '../support/people';
import { paidGiftCard } from '../support/till';
import { expectUsable, loseNextAnswer, TABLET, tallyOf } from './support/desk';
import { button, expect, test } from './support/fixtures';

async function openTill(shop, office, bonuses) {
  const cashier = await addEmployee(shop, 'store');
  const anna = await addShopper(shop, { bonuses });
  const { number } = await anna.api.getCard();
  const page = await office(cashier, '/till', TABLET);
  /** Types into the field that should have the focus, and ends with Enter as a scanner does. */
  async function enter(label, text = '', key = 'Enter') {
    await expect(page.getByLabel(label, { exact: true })).toBeFocused();
    await page.keyboard.type(text);
    await page.keyboard.press(key);
  }
  async function scan(label = 'Карта покупателя') {
    await enter(label, number);
    await expect(tallyOf(page, 'На карте')).toBeVisible();
  }
  return { page, cashier, anna, enter, scan };
}

test('with no mouse, a cashier earns, is refused without a code, spends with one and takes a return', async ({
  shop,
  office,
}) => {
  const { page, anna, enter, scan } = await openTill(shop, office, 1000);
  await scan();
  await enter('Сумма чека', '999.99', 'Control+Enter');
  await expect(tallyOf(page, 'Чек № 1 проведён')).toContainText('+49 бонусов');

  await scan();
  await enter('Сумма чека', '2000');
  await expect(page.getByText('Можно 600 бонусов')).toBeVisible();
  await enter('Списать бонусы', '600', 'Control+Enter');
  await expect(page.getByText('Чтобы списать бонусы, нужен код')).toBeVisible();
  expect(await anna.api.getCard()).toMatchObject({ balance: 1000, pending: 49 });
  await expectUsable(page);

  await enter('Код покупателя', (await anna.api.createSpendCode()).code);
  await enter('Подарочная карта');
  await enter('Номер чека');
  await expect(button(page, 'Провести чек')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(tallyOf(page, 'Чек № 2 проведён')).toContainText('1 400 ₽');
  expect(await anna.api.getCard()).toMatchObject({ balance: 400, pending: 119 });

  await page.keyboard.press('F4');
  await enter('Номер чека, карта или телефон', '2');
  await expect(button(page, /Вернуть по чеку/)).toHaveCount(1);
  await expectUsable(page);
  await button(page, 'Вернуть по чеку № 2').press('Enter');
  await enter('Стоимость товаров', '1000');
  await expect(tallyOf(page, 'Верните деньгами')).toContainText('700 ₽');
  expect(await anna.api.getCard()).toMatchObject({ balance: 700, pending: 84 });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('вернули 1 000 ₽')).toBeVisible();
});

test('a scan into the wrong field spoils nothing; a code by SMS and a gift card pay together', async ({
  shop,
  office,
}) => {
  const { page, cashier, anna, enter, scan } = await openTill(shop, office, 250);
  const gift = await paidGiftCard(shop, cashier.storeId, 500_00);
  await enter('Карта покупателя');
  await page.keyboard.type('1750,50');
  await scan('Сумма чека');
  await expect(tallyOf(page, 'К оплате')).toContainText('1 750,50 ₽');

  await page.keyboard.press('F4');
  await expect(page.getByText('Проведённые чеки появятся здесь')).toBeVisible();
  await page.keyboard.press('F2');
  await expect(page.getByLabel('Карта покупателя')).toBeFocused();

  await button(page, 'Все').click();
  await button(page, 'Код по СМС: Анна').click();
  await expect(page.getByText('Код отправлен')).toBeVisible();
  await enter('Код покупателя', lastCode(shop, anna.phone));
  await enter('Подарочная карта', 'AAAA');
  await expect(page.getByText('Подарочной карты с таким кодом нет')).toBeVisible();
  await page.getByLabel('Подарочная карта').clear();
  await enter('Подарочная карта', gift.code);
  await expect(tallyOf(page, 'К оплате')).toContainText('1 000,50 ₽');
  await expect(page.getByLabel('Подарочная карта')).toHaveCSS('-webkit-text-security', 'disc');
  await button(page, 'Провести чек').click();
  await expect(tallyOf(page, 'Чек № 1 проведён')).toContainText('1 000,50 ₽');
  expect(await anna.api.getCard()).toMatchObject({ balance: 0, pending: 50 });
});

test('a receipt whose answer was lost is sent again and counts once', async ({ shop, office }) => {
  const { page, anna, enter, scan } = await openTill(shop, office, 600);
  await loseNextAnswer(page, '**/till/receipts');
  await scan();
  await enter('Сумма чека', '2000');
  await enter('Списать бонусы', '600');
  await enter('Код покупателя', (await anna.api.createSpendCode()).code, 'Control+Enter');
  await expect(page.getByText('Нет связи с магазином')).toBeVisible();
  await button(page, 'Провести чек').click();
  await expect(tallyOf(page, 'Чек № 1 проведён')).toContainText('1 400 ₽');
  expect(await anna.api.getCard()).toMatchObject({ balance: 0, pending: 70 });
});
