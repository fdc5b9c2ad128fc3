import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { CartButton } from '@/components/cart/CartButton';
import { ProductGrid } from '@/components/catalogue/ProductGrid';
import { Art, Screen, TabTitle } from '@/components/common';
import { FeedIntro } from '@/components/home/FeedIntro';
import { BellButton } from '@/components/notices/BellButton';
import { SearchButton } from '@/components/search/SearchLink';
import { useFeed } from '@/hooks/feed';
import { TO_CATALOGUE } from '@/hooks/navigation';
import { useMilestones, useSignedIn } from '@/stores/session';

export default function HomeTab(): ReactNode {
  const feed = useFeed();
  const signedIn = useSignedIn();
  const welcomed = useMilestones((milestones) => milestones.welcomed);
  if (!welcomed && !signedIn) return <Redirect href="/welcome" />;
  return (
    <Screen
      header={
        <TabTitle title="Лукошко" leading={<Art name="logo" size={34} />}>
          <SearchButton />
          <BellButton />
          <CartButton />
        </TabTitle>
      }
    >
      <ProductGrid
        query={feed}
        header={<FeedIntro feed={feed.data?.pages[0]} />}
        empty={{
          icon: 'bear',
          title: 'Подборка пока пуста',
          text: 'Загляните в каталог: там все товары.',
          action: TO_CATALOGUE,
        }}
      />
    </Screen>
  );
}
