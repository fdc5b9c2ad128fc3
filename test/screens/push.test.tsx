import { forgetPersonalStores } from '@/stores/stored';
import { bindRoutes } from '@lukoshko/client';
import { shopRoutes } from '@lukoshko/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { inboxPush } from '../../apps/mobile/adapters/inbox-push';
import { pollingPush } from '../../dev/mobile/polling-push';
import { fakeShop } from '../fake';
import { addFakeProduct } from '../fake/browsing';
import { openApp, press, screen, settle } from './support/app';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const BONUS = { kind: 'bonus', title: 'Бонусы пришли', body: 'Можно тратить', link: '/statement' };
const inTray = () => Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title);

/** The app with the release's PushService, on a phone whose owner gives this answer when asked for permission. */
async function openRelease(fake, url, answer = 'granted') {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  let status = 'undetermined';
  Notifications.getPermissionsAsync.mockImplementation(async () => ({
    granted: status === 'granted',
    canAskAgain: status === 'undetermined',
  }));
  Notifications.requestPermissionsAsync.mockImplementation(async () => void (status = answer));
  const { connection, socket } = fake.services(true);
  return openApp(fake, url, { connection, socket, push: inboxPush(bindRoutes(shopRoutes, connection.send), socket) });
}

async function notify(fake, notice) {
  await act(async () => fake.state.notify(notice));
  await settle();
}

describe('the release PushService', () => {
  test('raises news in the app while it is in front, and in the tray once it is not', async () => {
    const fake = fakeShop();
    fake.state.notify({ ...BONUS, title: 'Старая новость' });
    await openRelease(fake, '/chats');
    expect(screen.queryByText(/Старая новость/)).toBeNull();
    await notify(fake, BONUS);
    expect(screen.getByText(/Бонусы пришли/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Уведомления: 2' })).toBeOnTheScreen();

    AppState.currentState = 'background';
    await notify(fake, { ...BONUS, kind: 'promo', title: 'Акции выключены' });
    await notify(fake, { ...BONUS, title: 'Ещё бонусы' });
    expect(inTray()).toEqual(['Ещё бонусы']);
    const { trigger } = Notifications.scheduleNotificationAsync.mock.lastCall[0];
    const channelId = Notifications.setNotificationChannelAsync.mock.lastCall?.[0];
    expect(trigger).toEqual(Platform.OS === 'android' ? { channelId } : null);
  });

  test('raises each notice once from its background task, with the app closed', async () => {
    const fake = fakeShop();
    await openRelease(fake, '/chats');
    screen.unmount();
    AppState.currentState = 'background';
    fake.state.notify(BONUS);

    // The system runs the entry afresh, and draws nothing.
    const { connection, socket } = fake.services(true);
    inboxPush(bindRoutes(shopRoutes, connection.send), socket);
    const [name, task] = TaskManager.defineTask.mock.lastCall;
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
    fake.state.offline = true;
    expect(await task()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
    fake.state.offline = false;
    await Promise.all([task(), task()]);
    expect(inTray()).toEqual(['Бонусы пришли']);
  });

  test('opens the screen of the notice whose tap started the app', async () => {
    const content = { ...BONUS, data: { link: BONUS.link } };
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content } } });
    await openRelease(fakeShop(), '/');
    expect(screen).toHavePathname('/statement');
  });

  test('leaves nothing behind after a sign-out', async () => {
    await openRelease(fakeShop(), '/chats');
    expect(await AsyncStorage.getItem('push')).not.toBeNull();
    await act(async () => forgetPersonalStores());
    await settle();
    expect(await AsyncStorage.getItem('push')).toBeNull();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
  });

  test("with permission denied, doesn't ask again, and Orders still updates", async () => {
    const fake = fakeShop();
    fake.handlers.addAddress({ body: { label: 'Дом', city: 'Казань', street: 'ул. Садовая', house: '12' } });
    const order = fake.handlers.placeOrder({
      headers: { 'idempotency-key': 'one' },
      body: { fulfilment: 'delivery', items: [{ ...addFakeProduct(fake.state), qty: 1 }], giftCards: [] },
    });
    const { push } = await openRelease(fake, '/orders', 'denied');
    expect(screen.getByText('Оформлен')).toBeOnTheScreen();
    await push.register();
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

    AppState.currentState = 'background';
    order.status = 'shipped';
    await act(async () => fake.state.echo.push({ type: 'order', orderId: order.id }));
    expect(await screen.findByText('В пути')).toBeOnTheScreen();
    await notify(fake, BONUS);
    expect(inTray()).toEqual([]);
  });
});

test('the bell opens the inbox, which is then read, and a notice opens its screen', async () => {
  const fake = fakeShop();
  fake.state.notify(BONUS);
  await openApp(fake, '/chats');
  await press('Уведомления: 1');
  await settle();
  expect(fake.state.notices).toMatchObject([{ read: true }]);
  expect(screen.getByText('Новое')).toBeOnTheScreen();
  await press(/Бонусы пришли/);
  expect(screen).toHavePathname('/statement');
});

test("the dev entry's PushService raises a notice when polling finds a new status, unless told not to", async () => {
  jest.useFakeTimers();
  const order = { id: 'one', number: '1042', status: 'placed' };
  const [push, handler] = [pollingPush({ listOrders: async () => ({ items: [order] }) }), jest.fn()];
  push.onReceive(handler);
  await push.register();
  for (const [status, orders] of [
    ['confirmed', true],
    ['confirmed', true],
    ['assembling', false],
  ]) {
    order.status = status;
    push.setPrefs({ orders, promo: false });
    await settle(10_000);
  }
  await push.unregister();
  expect(handler.mock.calls).toEqual([
    [{ title: 'Заказ № 1042', body: 'Подтверждён', link: '/orders/one' }, 'arrived'],
  ]);
});
