import { plusMonths } from '@lukoshko/core';
import { identify } from '@lukoshko/server/api/auth/callers';
import { runningDeal } from '../support/editor-forms';
import { addStore } from '../support/goods';
import { addEmployee, addShopper } from '../support/people';
import { button, expect, test } from './support/fixtures';
import { choose, expectAccessible, field, fill, row, save } from './support/office-forms';

test('an invited employee signs in, and is out as soon as she is disabled', async ({ shop, office }) => {
  await addStore(shop);
  const page = await office(await addEmployee(shop, 'admin', { name: 'Ольга' }), '/team');
  await button(page, 'Пригласить сотрудника').click();
  await fill(page, { Имя: 'Вера', 'Рабочая почта': 'vera@lukoshko.test' });
  await choose(page, 'Роль', 'Сотрудник магазина');
  await choose(page, 'Магазин', 'Лукошко на Баумана, Казань');
  await save(page);
  expect(shop.outbox.letters).toMatchObject([{ to: 'vera@lukoshko.test' }]);

  const hers = await office(null, '/stock');
  await fill(hers, { 'Рабочая почта': 'vera@lukoshko.test' });
  await button(hers, 'Получить код').click();
  await expect(field(hers, 'Код из письма')).toBeVisible();
  await fill(hers, { 'Код из письма': shop.outbox.letters[0].text.match(/\d+/)[0] });
  await button(hers, 'Войти').click();
  await expect(hers.getByText('Остатки появятся')).toBeVisible();

  await row(page, 'Вера').click();
  await page.getByRole('checkbox', { name: 'Отключить доступ' }).check();
  await save(page);
  await hers.getByRole('searchbox').fill('мишка');
  await expect(hers.getByText('Вход для сотрудников')).toBeVisible();

  await page.getByRole('link', { name: 'Журнал действий' }).click();
  await expect(row(page, 'доступ отключён')).toContainText(/Ольга.*Изменение сотрудника.*Вера.*Лукошко на Баумана/);
});

test('a key is shown once, and revoked', async ({ shop, office }) => {
  const page = await office(await addEmployee(shop, 'admin'), '/keys');
  await button(page, 'Новый ключ').click();
  await fill(page, { Название: 'Склад' });
  await choose(page, 'Для чего', 'Обмен с 1С');
  await button(page, 'Создать ключ').click();
  const key = await field(page, 'Ключ').inputValue();
  expect(await identify(shop, key)).toMatchObject({ role: 'exchange' });
  await save(page, 'Готово');
  await button(page, 'Отозвать').click();
  await button(page.getByRole('dialog'), 'Отозвать').click();
  await expect(row(page, 'Склад')).toContainText('Отозван');
  expect(await identify(shop, key)).toBeNull();
});

test('a campaign is counted, checked and sent', async ({ shop, office }) => {
  for (const months of [5, 50]) {
    const { api } = await addShopper(shop);
    await api.updateMe({ body: { pushPromo: true } });
    await api.addChild({ body: { name: 'Маша', birthDate: plusMonths(shop.today(), -months) } });
  }
  const manager = await addEmployee(shop, 'manager');
  const deal = await manager.api.createDeal({ body: runningDeal(shop) });
  const page = await office(manager, '/campaigns');
  await button(page, 'Новая рассылка').click();
  await expect(page.getByText('2 получателя')).toBeVisible();
  await fill(page, { Заголовок: 'Игрушки дешевле', Текст: 'Только до воскресенья' });
  await choose(page, 'Открыть акцию', deal.title);
  await choose(page, 'Возраст детей в семье', 'До года');
  await expect(page.getByText('1 получатель')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Отправить').click();
  await expect(page.getByText('Подтвердите, что всё проверили')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Всё проверено' }).check();
  await save(page, 'Отправить');
  await shop.advance(0);
  await expect(row(page, 'Игрушки дешевле').getByRole('cell').last()).toHaveText('1');
  expect(await shop.sql('select link from notices')).toEqual([{ link: `/deals/${deal.id}` }]);
});
