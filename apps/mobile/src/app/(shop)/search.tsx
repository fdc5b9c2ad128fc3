import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ProductBrowser } from '@/components/catalogue/ProductBrowser';
import { Body, Screen } from '@/components/common';
import { CategoryShortcuts } from '@/components/search/CategoryShortcuts';
import { RecentSearches, Suggestions } from '@/components/search/Hints';
import { SearchBar } from '@/components/search/SearchBar';
import { TO_CATALOGUE } from '@/hooks/navigation';
import { rememberSearch } from '@/stores/session';

export default function Search(): ReactNode {
  const { q = '' } = useLocalSearchParams<{ q?: string }>();
  const [typed, setTyped] = useState(q);
  const text = typed.trim();

  function search(phrase: string): void {
    if (!phrase) return;
    Keyboard.dismiss();
    setTyped(phrase);
    rememberSearch(phrase);
    router.setParams({ q: phrase });
  }

  return (
    <Screen header={<SearchBar typed={typed} onType={setTyped} onSubmit={() => search(text)} />}>
      {text && text === q ? (
        <ProductBrowser
          key={q}
          scope={{ q }}
          empty={{
            icon: 'search',
            title: 'Ничего не нашлось',
            text: 'Попробуйте другое слово или загляните в каталог.',
            action: TO_CATALOGUE,
          }}
        />
      ) : (
        <Body>
          {text ? <Suggestions typed={text} onSearch={search} /> : <RecentSearches onSearch={search} />}
          {!text && <CategoryShortcuts />}
        </Body>
      )}
    </Screen>
  );
}
