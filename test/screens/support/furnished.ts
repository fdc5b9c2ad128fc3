import { bindRoutes } from '@lukoshko/client';
import { DAY, later, shopRoutes } from '@lukoshko/core';
import { fakeShop } from '../../fake';
import { addFakeProduct } from '../../fake/browsing';
import { add } from '../../fake/records';

/** A fake shop with one of everything: 1,000 bonuses, and two bears of 1,000 ₽ in the cart. */
export async function furnishedShop() {
  const fake = fakeShop();
  const { state } = fake;
  const api = bindRoutes(shopRoutes, fake.services(true).connection.send);
  const now = new Date();
  const category = add(state.categories, { parentId: null, title: 'Игрушки', sort: 0, icon: 'bear' });
  const product = addFakeProduct(state, { categoryId: category.id, photos: ['/media/a.webp', '/media/b.webp'] });
  const items = [{ variantId: product.variantId, qty: 2 }];
  const order = (key) =>
    api.placeOrder({ headers: { 'idempotency-key': key }, body: { items, fulfilment: 'delivery' } });

  const records = {
    ...{
      category,
      product,
      reviewed: product,
      bought: product,
      variant: product.variants[0],
      photo: { id: (await api.uploadChatPhoto({ file: new Blob([]) })).photoUrl.split('/').at(-1) },
    },
    deal: add(state.deals, {
      title: 'Зимние скидки',
      subtitle: '',
      image: null,
      ageMinMonths: null,
      ageMaxMonths: null,
      endsAt: later(now, DAY),
      productIds: [],
    }),
    news: add(state.news, { title: 'Новый магазин', body: 'Ждём вас', image: null, publishedAt: now }),
    question: add(state.faq, { question: 'Как вернуть товар?', answer: 'В магазине', sort: 0 }),
    child: await api.addChild({ body: { name: 'Тёма', birthDate: '2023-01-20' } }),
    address: await api.addAddress({ body: { label: 'Дом', city: 'Казань', street: 'ул. Садовая', house: '12' } }),
    order: await order('open'),
    delivered: await order('delivered'),
    room: state.addRoom({ kind: 'community', title: 'Сон и режим' }),
  };
  state.orders.at(-1).status = 'delivered';
  add(state.stores, {
    title: 'Лукошко на Баумана',
    city: 'Казань',
    address: 'ул. Баумана, 5',
    hours: '10–21',
    lat: 55.79,
    lng: 49.11,
  });
  add(state.promos, {
    code: 'ЛЕТО',
    kind: 'percent',
    value: 10,
    minSubtotal: 0,
    perUserLimit: 1,
    validTo: '2020-08-31',
  });
  Object.assign(state.card, { balance: 1000, pending: 0 });
  await api.setCartLine({ params: items[0], body: items[0] });
  await api.addWish({ body: { childId: records.child.id, variantId: product.variantId } });
  return { fake, ids: Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id])) };
}
