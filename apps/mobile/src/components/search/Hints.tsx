import { formatMoney } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '@/constants/theme';
import { useSuggestions } from '@/hooks/catalogue';
import { useSession } from '@/stores/session';
import { Glyph, Picture, Row, Section, Tap, Txt, type GlyphName } from '../common';

function Phrase({ glyph, text, onPress }: { glyph: GlyphName; text: string; onPress(): void }): ReactNode {
  return (
    <Tap className="flex-row items-center gap-3" onPress={onPress}>
      <Glyph name={glyph} color={palette.outline} />
      <Txt className="flex-1">{text}</Txt>
    </Tap>
  );
}

export function RecentSearches({ onSearch }: { onSearch(text: string): void }): ReactNode {
  const recent = useSession((session) => session.recentSearches);
  if (recent.length === 0) return <Txt kind="caption">Напишите название, бренд или артикул.</Txt>;
  return (
    <Section title="Вы искали" link="Стереть" onLink={() => useSession.setState({ recentSearches: [] })}>
      <View>
        {recent.map((text) => (
          <Phrase key={text} glyph="history" text={text} onPress={() => onSearch(text)} />
        ))}
      </View>
    </Section>
  );
}

export function Suggestions({ typed, onSearch }: { typed: string; onSearch(text: string): void }): ReactNode {
  const { phrases = [], categories = [], products = [] } = useSuggestions(typed) ?? {};
  return (
    <View>
      {phrases.map((text) => (
        <Phrase key={text} glyph="search" text={text} onPress={() => onSearch(text)} />
      ))}
      {categories.map(({ id, title }) => (
        <Phrase
          key={id}
          glyph="category"
          text={`Раздел «${title}»`}
          onPress={() => router.push(`/products?categoryId=${id}`)}
        />
      ))}
      {products.map(({ id, title, photo, price }) => (
        <Row
          key={id}
          title={title}
          caption={formatMoney(price)}
          leading={<Picture photo={photo} className="h-12 w-12 rounded-xl" />}
          onPress={() => router.push(`/product/${id}`)}
        />
      ))}
      <Phrase glyph="arrow-forward" text={`Искать «${typed}»`} onPress={() => onSearch(typed)} />
    </View>
  );
}
