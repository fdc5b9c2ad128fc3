import { plainPhoto } from '../support/chat';
import { openSite } from '../support/release';
import { write } from './support/chat';
import { test as base, button, expect, seen } from './support/fixtures';
import { choose, fill, save } from './support/office-forms';
import { applyCode, confirmOrder, expectBonuses, field, link, signIn } from './support/steps';

const test = base.extend({
  shop: async ({}, provide) => {
    const site = await openSite();
    await provide({ ...site, ...(await site.start()) });
    await site.close();
  },
});

test('from an empty database and the release server to a first sale, review and chat', async ({
  shop,
  office,
  phone,
}) => {
  test.slow();
  await shop.run('create-admin', 'owner@lukoshko.test', 'Вера');
  const desk = await office(null);
  const goTo = (name) => desk.getByRole('navigation').getByRole('link', { name, exact: true }).click();
  await fill(desk, { 'Рабочая почта': 'owner@lukoshko.test' });
  await button(desk, 'Получить код').click();
  await expect.poll(() => shop.mail.letters).toHaveLength(1);
  await fill(desk, { 'Код из письма': shop.mail.letters[0].text.match(/\d+/)[0] });
  await button(desk, 'Войти').click();

  await test.step('the admin adds a store, a product with a photo and a promo code', async () => {
    await goTo('Магазины');
    await button(desk, 'Новый магазин').click();
    await fill(desk, {
      Название: 'На Мира',
      Город: 'Пермь',
      Адрес: 'ул. Мира, 1',
      'Часы работы': '10–21',
      Широта: '58',
      Долгота: '56',
    });
    await save(desk);
    await goTo('Товары');
    await button(desk, 'Новый товар').click();
    await desk
      .locator('input[type=file]')
      .setInputFiles({ name: 'фото.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto().toBuffer() });
    await expect(desk.getByRole('img', { name: 'Фото 1' })).toBeVisible();
    await choose(desk, 'Где считаем остаток', 'На Мира, Пермь');
    await fill(desk, { Название: 'Пирамидка', 'Цена, вариант 1': '1000', 'Остаток, вариант 1': '4' });
    await save(desk);
    await goTo('Промокоды');
    await button(desk, 'Новый промокод').click();
    await fill(desk, { Код: 'ОТКРЫТИЕ', Скидка: '20', 'Последний день': '2099-03-01' });
    await save(desk);
  });

  const app = await phone(null);
  await test.step('a parent orders it', async () => {
    await expect(link(app, 'Пирамидка').locator('img').last()).toHaveJSProperty('naturalWidth', 400);
    await button(app, 'В корзину: Пирамидка').click();
    await signIn(shop, app, '+79001234567');
    await field(app, 'Ваше имя').fill('Анна');
    await button(app, 'Дальше').click();
    await button(app, 'Пропустить').click();
    await button(app, 'Корзина: 1').click();
    await button(app, 'Выбрать, как получить').click();
    await app.getByRole('radio', { name: 'Самовывоз' }).click();
    await app.getByRole('radio', { name: 'На Мира' }).click();
    await applyCode(app, 'Промокод', 'открытие');
    await confirmOrder(app, '800 ₽');
  });

  await test.step('staff hand it over and approve her review', async () => {
    await goTo('Заказы');
    for (const step of ['Подтвердить', 'В сборку', 'Собран', 'Выдать', 'Оплачен и выдан'])
      await button(desk, step).click();
    await button(app, /^Отзыв/).click();
    await app.getByRole('radio', { name: '5 из 5' }).click();
    await button(app, 'Отправить отзыв').click();
    await button(app, 'Отлично').click();
    await goTo('Отзывы');
    await button(desk, 'Опубликовать').click();
    await expect(seen(desk, 'Все отзывы проверены')).toBeVisible();
  });

  await test.step('and answer her chat', async () => {
    await button(app, 'Спросить у поддержки').click();
    await write(app, 'Когда придут бонусы?');
    await goTo('Чаты');
    await link(desk, /Анна/).click();
    await fill(desk, { Ответ: 'Через 14 дней' });
    await button(desk, 'Отправить').click();
    await expect(seen(app, 'Через 14 дней')).toBeVisible();
  });
  await expectBonuses(app, '50', '+40');
});
