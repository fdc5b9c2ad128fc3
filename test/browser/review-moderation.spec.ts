import { addProduct } from '../support/goods';
import { byId } from '../support/loyalty';
import { buy, deliver, line } from '../support/orders';
import { addEmployee, addShopper } from '../support/people';
import { button, expect, test } from './support/fixtures';
import { expectAccessible } from './support/office-forms';

test('support publishes one review, and rejects another that was edited meanwhile', async ({ shop, office }) => {
  const anna = await addShopper(shop);
  const [bear, pram] = [await addProduct(shop), await addProduct(shop, { title: 'Коляска прогулочная «Ласточка»' })];
  const { id: orderId } = await deliver(shop, await buy(anna, [line(bear), line(pram)]));
  const praise = 'Очень мягкий, дочка с ним не расстаётся. Стирали уже трижды: не полинял и не потерял форму.';
  await anna.api.addReview({ body: { orderId, productId: bear.id, rating: 5, text: praise } });
  const advert = await anna.api.addReview({ body: { orderId, productId: pram.id, rating: 3, text: '' } });

  const page = await office(await addEmployee(shop, 'support'), '/reviews');
  const rowOf = ({ title }) => page.getByRole('row', { name: title });
  await expect(rowOf(pram).getByRole('img', { name: 'Оценка 3 из 5' })).toBeVisible();
  await expectAccessible(page);

  await button(rowOf(bear), 'Опубликовать').click();
  await expect(rowOf(bear)).toBeHidden();
  await anna.api.updateReview({ ...byId(advert), body: { text: 'Продам дешевле: 8 900 123-45-67' } });
  await button(rowOf(pram), 'Опубликовать').click();
  await expect(page.getByText('Покупатель изменил отзыв')).toBeVisible();
  await expect(rowOf(pram)).toContainText('Продам дешевле: [номер скрыт]');
  await button(rowOf(pram), 'Отклонить').click();
  await expect(page.getByText('Все отзывы проверены')).toBeVisible();

  await page.getByText('Опубликованы').click();
  await expect(rowOf(bear)).toContainText('+50 бонусов');
  expect((await anna.api.getCard()).balance).toBe(50);
});
