import { addEmployee, lastCode } from '../support/people';
import { button, expect, seen, test } from './support/fixtures';

test('a new parent signs in, gives her name and adds a child', async ({ shop, phone }) => {
  const page = await phone(null, '/profile');
  await button(page, 'Войти по телефону').click();
  await page.getByLabel('Телефон', { exact: true }).fill('8 (900) 123');
  await button(page, 'Получить код').click();
  await expect(seen(page, 'Введите номер мобильного')).toBeVisible();
  await page.getByLabel('Телефон', { exact: true }).fill('8 (900) 1234567');
  await button(page, 'Получить код').click();
  await expect(seen(page, 'Отправили его на +7 900 123-45-67')).toBeVisible();

  const code = lastCode(shop, '+79001234567');
  await page.getByLabel('Код из СМС').fill(code === '000000' ? '111111' : '000000');
  await expect(seen(page, 'Неверный код')).toBeVisible();
  await page.getByLabel('Код из СМС').fill(code);
  await page.getByLabel('Ваше имя').fill('Ольга');
  await button(page, 'Дальше').click();

  await page.getByLabel('Имя ребёнка').fill('Маша');
  await page.getByLabel('Дата рождения').fill('01012099');
  await button(page, 'Сохранить').click();
  await expect(seen(page, 'Эта дата ещё не наступила')).toBeVisible();
  await page.getByLabel('Дата рождения').fill('5.3.2024');
  await button(page, 'Сохранить').click();

  await expect(seen(page, 'Ольга')).toBeVisible();
  expect(await shop.sql('select name, birth_date::text from children')).toEqual([
    { name: 'Маша', birth_date: '2024-03-05' },
  ]);
});

test('an employee signs in to the office with a mailed code, and out again', async ({ shop, office }) => {
  const { email } = await addEmployee(shop, 'manager', { name: 'Вера Орлова' });
  const page = await office(null);
  await page.getByLabel('Рабочая почта').fill(email);
  await button(page, 'Получить код').click();
  await expect(page.getByLabel('Код из письма')).toBeVisible();
  await page.getByLabel('Код из письма').fill(shop.outbox.letters[0].text.match(/\d+/)[0]);
  await button(page, 'Войти').click();
  await expect(seen(page, 'Вера Орлова')).toBeVisible();
  await button(page, 'Выйти').click();
  await expect(page.getByLabel('Рабочая почта')).toBeVisible();
});
