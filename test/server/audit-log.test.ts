import { afterAll, expect, test } from 'vitest';
import { describeDeed } from '../../apps/office/src/sections/audit/describe';
import { at } from '../support/editor-forms';
import { addProduct, addStore } from '../support/goods';
import { buy, deliver, line } from '../support/orders';
import { addEmployee, addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
const { api } = await addEmployee(shop, 'admin');
const shopper = await addShopper(shop);
const card = await shopper.api.getCard();

/** The newest entry, as the office words it. */
async function lastLine() {
  const [entry] = (await api.readAuditLog({ query: { limit: 1 } })).items;
  return [entry.subject, describeDeed(entry)].filter(Boolean).join(' — ').replaceAll('\u00a0', ' ');
}

test('an order is followed from handing over to its review and return', async () => {
  const product = await addProduct(shop);
  const order = await deliver(shop, await buy(shopper, [line(product, 2)]));
  expect(await lastLine()).toBe(`Заказ № ${order.number} — Новый статус: «Получен»`);
  const review = await shopper.api.addReview({
    body: { orderId: order.id, productId: product.id, rating: 5, text: 'Мягкий' },
  });
  await api.setReviewStatus({ ...at(review), body: { status: 'approved' } });
  expect(await lastLine()).toBe('Мишка Тоша — Опубликован');
  await api.returnOrderUnits({ ...at(order), body: { items: [line(product)] } });
  expect(await lastLine()).toBe(`Заказ № ${order.number} — Возвращено 1 000 ₽`);
});

test('a receipt names its store', async () => {
  const { id: storeId, title } = await addStore(shop);
  const key = { register: '1', shift: 1, number: 7 };
  const receipt = await api.commitReceipt({ body: { ...key, storeId, sum: 2000_00, cardNumber: card.number } });
  expect(await lastLine()).toBe(`Чек № 7 — На 2 000 ₽ · начислили 100 бонусов · ${title}`);
  await api.returnReceipt({ ...at(receipt), body: { ...key, number: 8, sum: 500_00 } });
  expect(await lastLine()).toBe(`Чек № 7 — На 500 ₽ · ${title}`);
});

test('a customer is shown by her card, never by name', async () => {
  await api.adjustBonuses({
    ...at(shopper),
    headers: { 'idempotency-key': 'a' },
    body: { amount: 21, reason: 'Для Анны' },
  });
  expect(await lastLine()).toBe(`Карта ${card.number} — Начислили 21 бонус`);
  await api.mutePerson({ ...at(shopper), body: { days: 3 } });
  expect(await lastLine()).toBe(`Семья с картой ${card.number} — На 3 дня`);
});

test('prices and stock show what they were, and a deleted product keeps its title', async () => {
  const product = await addProduct(shop, { title: 'Юла' });
  await api.updateProduct({ ...at(product), body: { variants: [{ id: product.variantId, price: 900_00 }] } });
  expect(await lastLine()).toBe('Юла — Цена: 1 000 ₽ → 900 ₽');
  await api.setStock({ params: { location: 'online', variantId: product.variantId }, body: { onHand: 0 } });
  expect(await lastLine()).toBe('Юла — 100 → 0 шт. · склад доставки');
  await api.deleteProduct(at(product));
  expect(await lastLine()).toBe('Юла — Удалён');
});

test('an export names its period', async () => {
  await api.exportOrders({ query: { from: '2027-01-01', to: '2027-01-31' } });
  expect(await lastLine()).toBe('С 01.01.2027 по 31.01.2027');
});
