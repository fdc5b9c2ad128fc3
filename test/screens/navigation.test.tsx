import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fakeShop } from '../fake';
import { openApp, press, screen, type } from './support/app';

async function pressPlatformBack() {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await press('Назад');
}

test('going back from the code step returns to the phone step', async () => {
  await openApp(fakeShop(), '/profile', { signedIn: false });
  await press('Войти по телефону');
  await type('Телефон', '89001234567');
  await press('Получить код');

  await pressPlatformBack();

  expect(screen.getByLabelText('Телефон')).toHaveDisplayValue('900 123-45-67');
});

test.each(['/children/deleted-id', '/addresses/deleted-id'])('%s shows the not-found state', async (path) => {
  await openApp(fakeShop(), path);

  expect(await screen.findByText('Здесь ничего нет')).toBeOnTheScreen();
});
