import { counted, formatAge, type Feed } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, Rail, Section, Txt } from '../common';
import { WishCard } from '../wishes/WishCard';

const when = (inDays: number): string =>
  ['сегодня', 'завтра'][inDays] ?? `через ${counted(inDays, ['день', 'дня', 'дней'])}`;

/** A birthday that is near, and what a relative could give. */
export function GiftIdeas({ feed: { birthdays, wishes } }: { feed: Feed }): ReactNode {
  return (
    <>
      {birthdays.map(({ childId, name, inDays, years }) => (
        <Banner key={childId} icon="cake" tone="gift" onPress={() => router.push(`/wishes?childId=${childId}`)}>
          <Txt kind="strong">{`День рождения ${when(inDays)}`}</Txt>
          <Txt kind="caption" tone="neutral">{`${name} отмечает ${formatAge(12 * years)}`}</Txt>
        </Banner>
      ))}
      {wishes.length > 0 && (
        <Section glyph="auto-awesome" title="Что подарить" onLink={() => router.push('/wishes')}>
          <Rail>
            {wishes.map((wish) => (
              <View key={wish.id} className="w-72">
                <WishCard wish={wish} />
              </View>
            ))}
          </Rail>
        </Section>
      )}
    </>
  );
}
