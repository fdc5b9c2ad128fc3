import { addEmployee } from '../support/people';
import { button, expect, test } from './support/fixtures';
import { expectAccessible, field, fill, save } from './support/office-forms';

const LABEL = 'Время публикации';

async function openNewsForm(shop, office, publishedAt) {
  const manager = await addEmployee(shop, 'manager');
  const page = await office(manager, '/news');
  await button(page, 'Написать новость').click();
  await fill(page, { Заголовок: 'Открытие', Текст: 'Приходите', [LABEL]: publishedAt });
  return { page, api: manager.api };
}

test('a typed date is saved day first, in local time', async ({ shop, office }) => {
  const { page, api } = await openNewsForm(shop, office, '05.01.2099 18:30');
  await save(page);
  expect((await api.findNews()).items).toMatchObject([{ publishedAt: '2099-01-05T15:30:00.000Z' }]);
});

test('an invalid date shows the expected format', async ({ shop, office }) => {
  const { page } = await openNewsForm(shop, office, '31.02.2099 18:30');
  await button(page, 'Сохранить').click();
  await expect(page.getByText('Введите дату как ДД.ММ.ГГГГ ЧЧ:ММ')).toBeVisible();
});

test('picking a day in the calendar keeps the time', async ({ shop, office }) => {
  const { page } = await openNewsForm(shop, office, '05.01.2099 18:30');
  await button(page, 'Календарь').click();
  await button(page, 'Следующий месяц').click();
  await button(page, '20 февраля 2099').click();
  await expect(field(page, LABEL)).toHaveValue('20.02.2099 18:30');
});

test('Escape closes the calendar and not the form', async ({ shop, office }) => {
  const { page } = await openNewsForm(shop, office, '05.01.2099 18:30');
  await button(page, 'Календарь').click();
  await expect(page.getByRole('dialog')).toHaveCount(2);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveText([/^Написать новость/]);
});

test('the calendar has no serious axe finding', async ({ shop, office }) => {
  const { page } = await openNewsForm(shop, office, '05.01.2099 18:30');
  await button(page, 'Календарь').click();
  await expect(page.getByRole('dialog', { name: 'Календарь' })).toHaveCSS('opacity', '1');
  await expectAccessible(page);
});
