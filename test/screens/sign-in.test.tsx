import { fakeShop } from '../fake';
import { openApp, press, screen, type } from './support/app';

test('a first sign-in asks for a name and offers to add a child', async () => {
  const fake = fakeShop();
  fake.state.profile.name = '';
  await openApp(fake, '/profile', { signedIn: false });
  await press('Войти по телефону');
  await type('Телефон', '89001234567');
  await press('Получить код');
  expect(screen.getByRole('button', { name: /Новый код — через/ })).toBeDisabled();
  await type('Код из СМС', fake.state.sentCode);
  await type('Ваше имя', 'Ольга');
  await press('Дальше');
  await press('Пропустить');
  expect(await screen.findByText('Ольга')).toBeOnTheScreen();
});
