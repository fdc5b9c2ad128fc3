import * as Haptics from 'expo-haptics';
import * as Location from 'expo-location';
import * as StoreReview from 'expo-store-review';
import { fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { act } from 'react';
import { plusMonths, utcDate } from '@lukoshko/core';
import { addFakeProduct } from '../fake/browsing';
import { openApp, press, screen, settle, type } from './support/app';
import { furnishedShop } from './support/furnished';

jest.mock('expo-store-review', () => ({ isAvailableAsync: async () => true, requestReview: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ granted: false, status: 'undetermined' }),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'denied' })),
}));

test('check 1 and check 2: Home shows popular goods and a prompt, then only what suits the added child', async () => {
  const { fake } = await furnishedShop();
  fake.state.children.length = 0;
  addFakeProduct(fake.state, { title: 'Погремушка', ageMinMonths: 0, ageMaxMonths: 12 });
  await openApp(fake, '/');
  expect(await screen.findByText('Мишка Тоша')).toBeOnTheScreen();
  await press(/Добавьте ребёнка/);
  await type('Имя ребёнка', 'Маша');
  await type('Дата рождения', plusMonths(utcDate(new Date()), -10));
  await press('Сохранить');
  expect(await screen.findByText('Подходит в 10 месяцев')).toBeOnTheScreen();
  expect(screen.getByText('Погремушка')).toBeOnTheScreen();
  expect(screen.queryByText('Мишка Тоша')).toBeNull();
});

test('check 3, check 4 and check 11: an expired code, the slider, the order and its cancellation', async () => {
  const { fake } = await furnishedShop();
  await openApp(fake, '/cart');
  await press(/Промокод/);
  await type('Введите код', 'лето');
  await press('Применить');
  expect(screen.getByText('Срок действия промокода истёк')).toBeOnTheScreen();
  await press('Закрыть');

  const slider = screen.getByLabelText('Списать бонусы');
  fireEvent(slider, 'valueChange', slider.props.maximumValue);
  await press('Заказать за 1 400 ₽');
  await press('Отлично');
  expect(fake.state.card.balance).toBe(400);
  await press('Отменить заказ');
  await press('Да, отменить');
  expect(screen.getByText('Отменён')).toBeOnTheScreen();
  expect(fake.state.card.balance).toBe(1000);
});

test('check 5: one tap buys with a haptic, and the bright Card screen shows what is pending', async () => {
  const { fake, ids } = await furnishedShop();
  const { brightness } = await openApp(fake, `/product/${ids.product}`);
  await press('Купить сейчас');
  await press('Заказать за 1 000 ₽');
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith('success');
  await press('Отлично');
  act(() => router.dismissTo('/card'));
  expect(await screen.findByLabelText('Ожидают: +50')).toBeOnTheScreen();
  expect(brightness.raise).toHaveBeenCalled();
  await press('Каталог', 'tab');
  expect(brightness.restore).toHaveBeenCalled();
});

test('a search shows its results, and a favourite that fails to save is taken back', async () => {
  const { fake } = await furnishedShop();
  await openApp(fake, '/search');
  await type('Поиск', 'мишка');
  await press('Искать «мишка»');
  fake.state.offline = true;
  await press('В избранном: Мишка Тоша', 'checkbox');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
  expect(screen.getByText(/^Нет сети/)).toBeOnTheScreen();
});

test('with location denied, the map gives way to the list by city', async () => {
  await openApp((await furnishedShop()).fake, '/stores');
  expect(screen.UNSAFE_getAllByType('Marker')).toHaveLength(1);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await press('Показать ближайшие');
  expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Казань' })).toBeOnTheScreen();
});

test('a rating is asked for once, after a delivered order', async () => {
  const { fake, ids } = await furnishedShop();
  await openApp(fake, `/orders/${ids.order}`);
  expect(StoreReview.requestReview).not.toHaveBeenCalled();
  for (let visit = 0; visit < 2; visit += 1) {
    act(() => router.push(`/orders/${ids.delivered}`));
    await settle();
  }
  expect(StoreReview.requestReview).toHaveBeenCalledTimes(1);
});
