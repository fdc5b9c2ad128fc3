// What a slow network, the system's own buttons and a failing keychain do to the app.
import { openLink } from '@/hooks/navigation';
import { useMilestones, useSession } from '@/stores/session';
import { Refusal, shopRoutes } from '@lukoshko/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openApp, press, screen, settle, type } from './support/app';
import { furnishedShop } from './support/furnished';

async function go(step) {
  act(step);
  await settle();
  await settle();
}

const pause = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/** Opens the app with one route's calls passing through `meddle`. */
async function openMeddled(url, meddled, meddle) {
  const { fake } = await furnishedShop();
  const { connection } = fake.services(true);
  const send = (route, input) =>
    route === meddled ? meddle(() => connection.send(route, input)) : connection.send(route, input);
  await openApp(fake, '/', { connection: { ...connection, send } });
  await go(() => router.push(url));
  return fake.state;
}

test('signing out leaves no order on the phone, not even one opened from the list', async () => {
  const { fake, ids } = await furnishedShop();
  await openApp(fake, '/orders');
  await go(() => router.push(`/orders/${ids.order}`));
  await go(() => router.push('/settings'));
  await settle(2000);
  const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(await stored()).toContain('Садовая');
  await press('Выйти из аккаунта');
  await press('Да, выйти');
  await settle(5000);
  expect(await stored()).not.toContain('Садовая');
});

test('a rate limit between a lost reply and its retry makes no second order', async () => {
  const tries = [
    (send) => send().then(() => Promise.reject(new Refusal('offline'))),
    () => Promise.reject(new Refusal('too_many_requests')),
    (send) => send(),
  ];
  const state = await openMeddled('/products', shopRoutes.placeOrder, (send) => tries.shift()(send));
  const before = state.orders.length;
  await press(/Мишка Тоша/, 'link');
  await press('Купить сейчас');
  while (tries.length > 0) await press(/^Заказать/);
  expect(state.orders).toHaveLength(before + 1);
});

test('an order that is answered after she has gone back opens above the tabs', async () => {
  await openMeddled('/cart', shopRoutes.placeOrder, (send) => pause(3000).then(send));
  await press(/^Заказать/);
  await go(() => router.back());
  await settle(5000);
  await press('Отлично');
  expect(router.canGoBack()).toBe(true);
});

test('quick taps show at once, and all go back if all fail', async () => {
  const state = await openMeddled('/cart', shopRoutes.setCartLine, (send) => pause(2000).then(send));
  state.offline = true;
  await press(/^Больше/);
  await press(/^Больше/);
  expect(screen.getByText('Заказать за 4 000 ₽')).toBeOnTheScreen();
  await settle(10_000);
  expect(screen.getByText('Заказать за 2 000 ₽')).toBeOnTheScreen();
});

test("the system's Back on the name step still leads past the welcome", async () => {
  const { fake } = await furnishedShop();
  fake.state.profile.name = '';
  await openApp(fake, '/', { signedIn: false });
  await go(() => void useMilestones.setState({ welcomed: false }));
  await press('Войти по телефону');
  await type('Телефон', '89001234567');
  await press('Получить код');
  await type('Код из СМС', fake.state.sentCode);
  await screen.findByLabelText('Ваше имя');
  await go(() => router.back());
  expect(await screen.findByText('1 000 бонусов')).toBeOnTheScreen();
});

test('a notice that leads to a tab stacks no second set of tabs', async () => {
  await openApp((await furnishedShop()).fake, '/');
  await go(() => router.push('/notices'));
  await go(() => openLink('/card'));
  expect(screen.getByLabelText('Можно потратить: 1 000')).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
});

test('a keychain that fails to answer signs nobody out', async () => {
  const { fake } = await furnishedShop();
  const connection = { ...fake.services(true).connection, accessToken: () => Promise.reject(new Error('locked')) };
  await openApp(fake, '/card', { connection });
  expect(useSession.getState().profileId).toBe(fake.state.profile.id);
});
