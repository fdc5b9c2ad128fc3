import { addStore } from '../support/goods';
import { addEmployee, addShopper } from '../support/people';
import { paidGiftCard, startDay } from '../support/till';
import { expectUsable, loseNextAnswer, tallyOf } from './support/desk';
import { button, expect, test } from './support/fixtures';

test('support finds a customer, adjusts her bonuses once and blocks her gift card', async ({ shop, office }) => {
  startDay(shop);
  const anna = await addShopper(shop);
  await addShopper(shop, { name: 'Ольга' });
  const gift = await paidGiftCard(shop, (await addStore(shop)).id, 3000_00, { buyer: anna });
  const page = await office(await addEmployee(shop, 'support'), '/customers');
  await expect(button(page, 'Ольга')).toBeVisible();
  await page.getByRole('searchbox').fill((await anna.api.getCard()).number);
  await expect(button(page, 'Ольга')).toBeHidden();
  await button(page, 'Анна').click();

  await button(page, 'Изменить баланс').click();
  await page.getByLabel('Сколько бонусов').fill('1001');
  await page.getByLabel('Причина').fill('За долгое ожидание');
  await button(page, 'Начислить').click();
  await expect(page.getByText('Больше может провести менеджер')).toBeVisible();
  await expectUsable(page);
  await page.getByLabel('Сколько бонусов').fill('300');
  await loseNextAnswer(page, '**/adjustments');
  await button(page, 'Начислить').click();
  await expect(page.getByText('Нет связи с магазином')).toBeVisible();
  await button(page, 'Начислить').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('row', { name: 'За долгое ожидание' })).toContainText('+300');
  await expect(tallyOf(page, 'На карте')).toContainText('300 бонусов');
  expect((await anna.api.getCard()).balance).toBe(300);

  await page.getByRole('tab', { name: 'Подарочные карты' }).click();
  await button(page, 'Заблокировать').click();
  await button(page.getByRole('dialog'), 'Заблокировать').click();
  await expect(page.getByRole('row', { name: `•••• ${gift.code.slice(-4)}` })).toContainText('Заблокирована');
  await expectUsable(page);
});
