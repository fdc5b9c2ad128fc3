import { HOUR, Refusal } from '@lukoshko/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { fakeShop } from '../fake';
import { openApp, press, screen, settle, type } from './support/app';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: 'file:///shot.jpg', width: 3000, height: 4000 }),
    }));
    useEffect(onCameraReady, []);
    return null;
  }
  return { CameraView, useCameraPermissions: jest.fn() };
});

const storedTexts = ({ state }) => state.messages.map(({ text }) => text);

async function write(text) {
  await type('Сообщение', text);
  await press('Отправить');
}

async function meanwhile(happening) {
  await act(async () => void happening());
  await settle();
}

const loseSignal = ({ state }) => meanwhile(() => Object.assign(state, { offline: true }).echo.cut());

async function regainSignal({ state }) {
  state.offline = false;
  await settle(3000);
  await settle(3000);
}

test('check 10: after an hour offline messages are still sending, and then go in order', async () => {
  const fake = fakeShop();
  await openApp(fake, '/support');
  await loseSignal(fake);
  await write('Где мой заказ?');
  await write('Он нужен завтра');
  await settle(1000);
  await settle(HOUR);
  expect(screen.getAllByText('Отправляется…')).toHaveLength(2);

  await regainSignal(fake);
  expect(storedTexts(fake)).toEqual(['Где мой заказ?', 'Он нужен завтра']);
  expect(screen.getAllByLabelText('Отправлено')).toHaveLength(2);
  expect(screen.queryByText('Отправляется…')).toBeNull();
});

test('a message fails after three tries with growing pauses, and a tap sends it again', async () => {
  const fake = fakeShop();
  const tries = [];
  fake.state.beforeSend = () => {
    if (tries.push(Date.now()) <= 3) throw new Refusal('unavailable');
  };
  await openApp(fake, '/support');
  await write('Где мой заказ?');
  expect(screen.getByText('Отправляется…')).toBeOnTheScreen();
  await settle(20_000);
  expect(screen.getByText('Не отправлено')).toBeOnTheScreen();
  expect(tries).toHaveLength(3);
  expect(tries[2] - tries[1]).toBeGreaterThan(tries[1] - tries[0]);

  await press('Повторить');
  expect(storedTexts(fake)).toEqual(['Где мой заказ?']);
  expect(screen.getByLabelText('Отправлено')).toBeOnTheScreen();
});

test('a refused message says why at once, and can be deleted', async () => {
  const fake = fakeShop();
  fake.state.beforeSend = () => {
    throw new Refusal('muted');
  };
  await openApp(fake, `/chat/${fake.state.addRoom({ title: 'Сон' }).id}`);
  await write('Всем привет');
  expect(screen.getByText(/Модератор временно запретил/)).toBeOnTheScreen();
  await press('Удалить сообщение');
  await press('Да, удалить');
  expect(screen.queryByText('Всем привет')).toBeNull();
});

test('messages and hidings missed with no signal arrive once', async () => {
  const fake = fakeShop();
  const room = fake.state.addRoom({ title: 'Сон' });
  const advert = fake.state.say(room, 'Продавец', 'Купите слона');
  await openApp(fake, `/chat/${room.id}`);
  expect(await screen.findByText('Купите слона')).toBeOnTheScreen();
  await loseSignal(fake);
  fake.state.say(room, 'Вера', 'Совет 1');
  fake.state.hide(advert.id);
  fake.state.say(room, 'Вера', 'Совет 2');

  await regainSignal(fake);
  const fromBottom = screen.getAllByText(/Совет|скрыто|слона/).map(({ props }) => props.children);
  expect(fromBottom).toEqual(['Совет 2', 'Совет 1', 'Сообщение скрыто']);
});

test("a doctor's answer is counted on the tabs, opens under the warning, and is never stored", async () => {
  const fake = fakeShop();
  const child = fake.handlers.addChild({ body: { name: 'Маша', birthDate: '2025-03-01', healthNotes: 'Аллергия' } });
  const room = fake.handlers.openRoom({ body: { kind: 'doctor', childId: child.id } });
  await openApp(fake, '/chats');
  await meanwhile(() => fake.state.say(room, 'Ирина', 'Похоже на диатез'));
  expect(screen.getByRole('tab', { name: 'Чаты: 1' })).toBeOnTheScreen();
  await press('Врачи: 1', 'tab');
  await press(/Маша/);
  expect(await screen.findByText('Ирина · врач')).toBeOnTheScreen();
  expect(screen.getByText(/Это не экстренная помощь/)).toBeOnTheScreen();
  await press('Назад');
  expect(screen.queryByRole('tab', { name: 'Чаты: 1' })).toBeNull();

  await settle(5000);
  const dump = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(dump).toContain(fake.state.profile.phone);
  expect(dump).not.toMatch(/Аллергия|диатез/);
});

test('a photo from the camera is uploaded, sent with its caption, and taken off the phone', async () => {
  useCameraPermissions.mockReturnValue([{ granted: true }, jest.fn(), jest.fn()]);
  const fake = fakeShop();
  const { photoFolder } = await openApp(fake, '/support');
  await press('Приложить фото');
  await press(/Сделать снимок/);
  await press('Снять');
  expect(photoFolder.names).toHaveLength(1);
  await write('Вот коробка');
  expect(fake.state.uploads).toMatchObject([{ file: { uri: 'file:///shot.jpg' } }]);
  expect(fake.state.messages).toMatchObject([
    { text: 'Вот коробка', photoUrl: `/uploads/${fake.state.uploads[0].id}` },
  ]);
  expect(photoFolder.names).toEqual([]);
});

test('with the camera denied, the app leads to the settings and the gallery still works', async () => {
  useCameraPermissions.mockReturnValue([{ granted: false, canAskAgain: false }, jest.fn(), jest.fn()]);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///old.heic', width: 400, height: 300 }] });
  const fake = fakeShop();
  await openApp(fake, '/support');
  await press('Приложить фото');
  await press(/Сделать снимок/);
  expect(screen.getByText('Нет доступа к камере')).toBeOnTheScreen();
  await press('Открыть настройки');
  expect(Linking.openSettings).toHaveBeenCalled();

  await press('Вернуться в чат');
  await press('Приложить фото');
  await press(/Выбрать из галереи/);
  await press('Отправить');
  expect(fake.state.uploads).toMatchObject([{ file: { uri: 'file:///old.heic' } }]);
  expect(screen.getByLabelText('Отправлено')).toBeOnTheScreen();
});
