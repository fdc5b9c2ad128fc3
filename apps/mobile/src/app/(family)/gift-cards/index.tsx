import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen, ShortList } from '@/components/common';
import { GiftCardFace } from '@/components/gift-cards/GiftCardFace';
import { useGiftCards } from '@/hooks/gift-cards';

export default function GiftCards(): ReactNode {
  const pitch = {
    icon: 'gift',
    text: 'Подарок, с которым не ошибёшься в размере. Действует год, тратить можно по частям.',
  } as const;
  return (
    <Screen title="Подарочные карты" guest={pitch}>
      <ShortList
        query={useGiftCards()}
        renderItem={(card) => <GiftCardFace card={card} />}
        empty={{ ...pitch, title: 'Карт пока нет' }}
        action={{ title: 'Подарить карту', onPress: () => router.push('/gift-cards/new') }}
      />
    </Screen>
  );
}
