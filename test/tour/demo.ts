// The demo shop, and the address of every screen in it.
import { openSession } from '@lukoshko/server/api/auth/sessions';
import { loadDemo } from '../../dev/demo';
import { SHOPPER_LOGINS } from '../../dev/demo/logins';
import { uploadPhoto } from '../support/chat';
import { addShopper } from '../support/people';
import { clientFor } from '../support/shop';
import { appScreens } from './screens';

export async function tourDemo(shop) {
  await loadDemo(shop.server);
  const signIn = ({ phone }) => addShopper(shop, { phone, name: null, address: null });
  const people = {
    mother: await signIn(SHOPPER_LOGINS.mother),
    grandmother: await signIn(SHOPPER_LOGINS.grandmother),
    guest: null,
  };
  const { api } = people.mother;
  const first = async (list, query = {}) => (await list({ query })).items[0];

  const product = await api.getProduct({ params: await first(api.listProducts, { q: 'комбинезон', sort: 'rating' }) });
  const delivered = (await api.listOrders({ query: { state: 'delivered' } })).items.find(
    ({ items }) => items.length > 0,
  );
  const rooms = (await api.listRooms()).items;
  await api.createInvite();
  for (const { variantId } of delivered.items) await api.setCartLine({ params: { variantId }, body: { qty: 1 } });

  const screens = appScreens({
    category: (await api.getCatalogue()).items.find(({ parentId }) => !parentId).id,
    product: product.id,
    variant: product.variants[0].id,
    reviewed: (await first(api.listProducts, { sort: 'rating' })).id,
    deal: (await first(api.listDeals)).id,
    news: (await first(api.listNews)).id,
    question: (await first(api.listFaq)).id,
    order: (await first(api.listOrders, { state: 'open' })).id,
    delivered: delivered.id,
    bought: delivered.items[0].productId,
    child: (await first(api.listChildren)).id,
    address: (await first(api.listAddresses)).id,
    photo: (await uploadPhoto(people.mother)).split('/').at(-1),
    room: rooms.find(({ kind }) => kind === 'community').id,
  });

  async function employee(role) {
    const [{ id }] = await shop.sql('select id from staff where role = $1', [role]);
    const tokens = await openSession(shop, shop.db, { staffId: id });
    return { tokens, ...clientFor(shop.url, tokens) };
  }
  return { people, screens, employee };
}
