import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { fakeShop } from '../fake';
import { openApp, settle } from './support/app';

test('a chat message rewrites only the chat partition', async () => {
  const fake = fakeShop();
  const room = fake.state.addRoom({ title: 'Сон' });
  await openApp(fake, `/chat/${room.id}`);
  await settle(5000);
  await settle(5000);
  AsyncStorage.setItem.mockClear();

  await act(async () => fake.state.say(room, 'Вера', 'Помогает ночник'));
  await settle(5000);

  const writtenKeys = new Set(AsyncStorage.setItem.mock.calls.map(([key]) => key));
  expect(writtenKeys).toEqual(new Set(['cache.chat']));
});
