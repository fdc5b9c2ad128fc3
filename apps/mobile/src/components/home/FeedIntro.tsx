import { formatAge, type Feed } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toneInTurn } from '@/constants/theme';
import { useSignedIn } from '@/stores/session';
import { Rail, Section } from '../common';
import { DealCard } from '../content/DealCard';
import { NewsCard } from '../content/NewsCard';
import { CardSummary } from './CardSummary';
import { ChildSwitcher } from './ChildSwitcher';
import { GiftIdeas } from './GiftIdeas';
import { AddChildPrompt, GuestPrompt } from './Prompts';

export function suitsAgeTitle(months: number): string {
  return months === 0 ? 'Для новорождённых' : `Подходит в ${formatAge(months)}`;
}

/** All that Home shows above its goods. */
export function FeedIntro({ feed }: { feed: Feed | undefined }): ReactNode {
  const summary = useSignedIn() ? <CardSummary /> : <GuestPrompt />;
  if (!feed) return summary;
  const child = feed.children.find(({ id }) => id === feed.childId);
  return (
    <>
      {child && <ChildSwitcher all={feed.children} shown={child} />}
      {summary}
      {!child && <AddChildPrompt />}
      <GiftIdeas feed={feed} />
      {feed.deals.length > 0 && (
        <Section glyph="local-offer" title={child ? 'Акции по возрасту' : 'Акции'} onLink={() => router.push('/deals')}>
          <Rail>
            {feed.deals.map((deal, index) => (
              <View key={deal.id} className="w-72">
                <DealCard deal={deal} tone={toneInTurn(index)} />
              </View>
            ))}
          </Rail>
        </Section>
      )}
      {feed.news.length > 0 && (
        <Section glyph="article" title="Новости" onLink={() => router.push('/news')}>
          <Rail>
            {feed.news.map((item) => (
              <View key={item.id} className="w-72">
                <NewsCard item={item} />
              </View>
            ))}
          </Rail>
        </Section>
      )}
      {child ? (
        <Section
          glyph="child-care"
          title={suitsAgeTitle(child.ageMonths)}
          onLink={() => router.push(`/products?age=${child.ageMonths}`)}
        />
      ) : (
        <Section glyph="local-fire-department" title="Популярное" onLink={() => router.push('/products')} />
      )}
    </>
  );
}
