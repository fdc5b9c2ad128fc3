import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BadgedButton, Glyph, Tap, Txt } from '../common';

/** Looks like the search field, and opens it. */
export function SearchLink(): ReactNode {
  return (
    <Tap className="flex-row items-center gap-2 rounded-xl bg-neutral-tint p-3" onPress={() => router.push('/search')}>
      <Glyph name="search" />
      <Txt className="flex-1">Найти в Лукошке</Txt>
    </Tap>
  );
}

export function SearchButton(): ReactNode {
  return <BadgedButton icon="search" label="Найти" count={0} onPress={() => router.push('/search')} />;
}
