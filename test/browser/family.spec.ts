import { formatCardNumber, plusDays, plusMonths } from '@lukoshko/core';
import { addProduct, addStore } from '../support/goods';
import { buy, deliver, line } from '../support/orders';
import { addEmployee, addShopper, newPhone } from '../support/people';
import { button, expect, seen, test } from './support/fixtures';
import { confirmOrder, expectBonuses, field, signIn } from './support/steps';

async function join(owner, relative) {
  await relative.api.joinFamily({ body: await owner.api.createInvite() });
  return relative;
}
const lastOrder = async (shopper) => (await shopper.api.listOrders()).items[0];

test('check 6: after an invite, both accounts see one card and the combined balance', async ({ shop, phone }) => {
  const anna = await addShopper(shop, { bonuses: 1000 });
  const owner = await phone(anna, '/family');
  await button(owner, 'Пригласить').click();
  const code = await owner.getByLabel(/^Код: /).innerText();
  await expect(seen(owner, /Действует ещё 4[78]\sчасов/)).toBeVisible();

  const granny = await phone(await addShopper(shop, { name: 'Бабушка', bonuses: 300 }), '/family');
  await button(granny, 'У меня есть код').click();
  await field(granny, 'Код семьи').fill(code.toLowerCase());
  await button(granny, 'Продолжить').click();
  await expect(seen(granny, 'Анна зовёт вас в семью')).toBeVisible();
  await expect(seen(granny, 'На общую карту: 300 бонусов')).toBeVisible();
  await button(granny, 'Вступить').click();
  await button(granny, 'Отлично').click();
  await expect(seen(owner, '2 из 6')).toBeVisible();

  const number = formatCardNumber((await anna.api.getCard()).number);
  for (const page of [owner, granny]) {
    await expectBonuses(page, '1 300', '0');
    await expect(seen(page, number)).toBeVisible();
  }

  await owner.goto('/family');
  await button(owner, 'Убрать из семьи: Бабушка').click();
  await button(owner, 'Да, убрать').click();
  await expect(seen(owner, '1 из 6')).toBeVisible();
  await expectBonuses(granny, '0', '0');
});

test('check 7: a seventh account, come by the invite link, is told that the family is full', async ({
  shop,
  phone,
}) => {
  const invite = await (await addShopper(shop)).api.createInvite();
  for (let n = 0; n < 5; n += 1) await (await addShopper(shop)).api.joinFamily({ body: invite });
  const page = await phone(null, `/join?code=${invite.code}`);
  await signIn(shop, page, (await addShopper(shop)).phone);
  await expect(field(page, 'Код семьи')).toHaveValue(invite.code);
  await button(page, 'Продолжить').click();
  await expect(seen(page, 'Семья заполнена')).toBeVisible();
});

test('check 8: an approved review adds 50 bonuses, and a second one adds nothing', async ({ shop, phone }) => {
  const bear = await addProduct(shop);
  const mother = await addShopper(shop);
  const support = await addEmployee(shop, 'support');
  const order = await deliver(shop, await buy(mother, [line(bear)]));
  const page = await phone(mother);

  for (const text of ['Очень мягкий', 'Пережил три стирки']) {
    await page.goto(`/orders/${order.id}`);
    await button(page, /^Отзыв/).click();
    await page.getByRole('radio', { name: '5 из 5' }).click();
    await field(page, 'Расскажите другим родителям').fill(text);
    await button(page, 'Отправить отзыв').click();
    await button(page, 'Отлично').click();
    await expect(button(page, 'Отзыв на проверке')).toBeVisible();
    const [{ id }] = (await mother.api.listOwnReviews()).items;
    await support.api.setReviewStatus({ params: { id }, body: { status: 'approved' } });
    await expectBonuses(page, '50', '+50');
    expect((await mother.api.getCard()).balance).toBe(50);
  }
  await page.goto(`/product/${bear.id}`);
  await expect(seen(page, '5,0 · 1 отзыв')).toBeVisible();
  await expect(seen(page, 'Пережил три стирки')).toBeVisible();
});

test("a gift card's life: bought, paid for, sent, partly spent, expired", async ({ shop, phone }) => {
  await addStore(shop);
  const recipientPhone = newPhone();
  const granny = await addShopper(shop);
  const giver = await phone(granny, '/gift-cards');
  await button(giver, 'Подарить карту').click();
  await field(giver, 'Телефон получателя').fill(recipientPhone);
  await giver.getByRole('radio', { name: 'Лукошко на Баумана' }).click();
  await button(giver, 'Заказать карту').click();
  await button(giver, 'Отлично').click();
  await giver.goto('/gift-cards');
  await expect(seen(giver, 'Ждёт оплаты')).toBeVisible();
  await deliver(shop, await lastOrder(granny));
  await shop.advance(0);
  const [code] = shop.outbox.texts.find((sms) => sms.phone === recipientPhone).text.match(/(\w{4}-){3}\w{4}/);

  await addProduct(shop, { price: 500_00 });
  const page = await phone(await addShopper(shop, { phone: recipientPhone }));
  await button(page, 'В корзину: Мишка Тоша').click();
  await button(page, 'Корзина: 1').click();
  await button(page, /^Подарочная карта/).click();
  await button(page, /^Ваша карта: 3\s000/).click();
  await button(page, /^Карта в подарок/).click();
  await page.getByRole('radio', { name: '1 000 ₽' }).click();
  await field(page, 'Телефон получателя').fill(granny.phone);
  await button(page, 'Добавить к заказу').click();
  await confirmOrder(page, '1 000 ₽');

  await page.goto('/gift-cards');
  await expect(seen(page, '2 500 ₽')).toBeVisible();
  await expect(seen(page, code)).toBeVisible();
  await shop.advance(367 * 24);
  await page.reload();
  await expect(seen(page, 'Срок истёк')).toBeVisible();
});

test("a wish's life: added, taken, bought, freed by a cancellation", async ({ shop, phone }) => {
  const coat = await addProduct(shop, {
    title: 'Пальто',
    variants: ['98', '104'].map((Размер) => ({ attributes: { Размер } })),
  });
  const anna = await addShopper(shop);
  const birthDate = plusMonths(plusDays(shop.today(), 5), -48);
  await anna.api.addChild({ body: { name: 'Тёма', birthDate, clothingSize: '98', healthNotes: 'Аллергия на мёд' } });
  const mother = await phone(anna, `/product/${coat.id}`);
  await mother.getByRole('radio', { name: '104' }).click();
  await button(mother, /В список желаний/).click();
  await expect(mother.getByRole('alert')).toContainText('желание добавлено');
  const expectMotherSees = async (locator) => {
    await mother.goto('/wishes');
    await expect(locator).toBeVisible();
  };

  const granny = await phone(await join(anna, await addShopper(shop, { name: 'Бабушка' })), '/children');
  await expect(seen(granny, '3 года · размер 98')).toBeVisible();
  await expect(seen(granny, 'Аллергия')).toBeHidden();
  await granny.goto('/');
  await expect(seen(granny, 'День рождения через 5 дней')).toBeVisible();
  await button(granny, 'Я подарю').click();
  await button(granny, 'Купить').click();
  await expectMotherSees(seen(mother, 'Дарит Бабушка'));

  await expect(granny.getByRole('radio', { name: '104' })).toBeChecked();
  await button(granny, 'Купить сейчас').click();
  await confirmOrder(granny, '1 000 ₽');
  await expectMotherSees(seen(mother, 'Подарено'));

  await button(granny, 'Отменить заказ').click();
  await button(granny, 'Да, отменить').click();
  await expect(button(granny, 'Повторить заказ')).toBeVisible();
  await expectMotherSees(button(mother, 'Я подарю'));
});

test('an owner changes her settings, then deletes her account, and the card passes on', async ({ shop, phone }) => {
  const anna = await addShopper(shop, { bonuses: 200 });
  const father = await join(anna, await addShopper(shop, { name: 'Павел' }));
  const page = await phone(anna, '/settings');
  await page.getByRole('switch', { name: 'Об акциях' }).click();
  await button(page, /^Имя/).click();
  await field(page, 'Ваше имя').fill('Аня');
  await button(page, 'Сохранить').click();
  await expect.poll(() => anna.api.getMe()).toMatchObject({ name: 'Аня', pushPromo: true });

  await button(page, /Удалить аккаунт/).click();
  await expect(seen(page, 'Владельцем станет Павел')).toBeVisible();
  await button(page, 'Удалить навсегда').click();
  await button(page, 'Да, удалить').click();
  await expect(seen(page, 'Войдите и получите карту')).toBeVisible();
  await expect(seen(page, 'Сеанс закончился')).toBeHidden();
  expect((await father.api.getFamily()).ownerId).toBe(father.id);
  expect((await father.api.getCard()).balance).toBe(200);
});
