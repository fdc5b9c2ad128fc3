import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { openApp, press, screen, type } from './support/app';
import { furnishedShop } from './support/furnished';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///invite.png' }));

test('an invite goes to the share sheet as text with a link, or as a picture', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { fake } = await furnishedShop();
  await openApp(fake, '/family');
  await press('Пригласить');
  await press('Поделиться');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(`${fake.state.family.invite.code}\\n\\w+://join`),
  });
  await press('Открыткой');
  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///invite.png', expect.anything());
});

test('an invite link fills the code in, says what happens to her bonuses, and she can leave again', async () => {
  const { fake } = await furnishedShop();
  const owner = { profileId: 'owner', name: 'Ольга', role: 'owner', joinedAt: new Date() };
  fake.state.inviting.K7M4XT = { ...fake.state.family, ownerId: owner.profileId, members: [owner] };
  await openApp(fake, '/join?code=K7M4XT');
  await press('Продолжить');
  expect(screen.getByText('На общую карту: 1 000 бонусов')).toBeOnTheScreen();
  await press('Вступить');
  await press('Отлично');
  expect(screen.getByText('2 из 6')).toBeOnTheScreen();
  await press('Выйти из семьи');
  await press('Да, выйти');
  expect(await screen.findByText('1 из 6')).toBeOnTheScreen();
});

test('a review needs its stars', async () => {
  const { fake, ids } = await furnishedShop();
  await openApp(fake, `/orders/${ids.delivered}`);
  await press(/^Отзыв/);
  await type('Расскажите другим родителям', 'Мягкий');
  await press('Отправить отзыв');
  expect(screen.getByText('Поставьте оценку от 1 до 5')).toBeOnTheScreen();
  await press('4 из 5', 'radio');
  await press('Отправить отзыв');
  expect(fake.state.reviews).toMatchObject([{ rating: 4, text: 'Мягкий' }]);
});
