import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CartButton } from '@/components/cart/CartButton';
import { CategoryGrid } from '@/components/catalogue/CategoryGrid';
import { GridSkeleton } from '@/components/catalogue/ProductGrid';
import { Body, Loaded, Row, RowGroup, Screen, TabTitle } from '@/components/common';
import { SearchLink } from '@/components/search/SearchLink';
import { useRootCategories } from '@/hooks/catalogue';

export default function CatalogueTab(): ReactNode {
  const categories = useRootCategories();
  return (
    <Screen
      header={
        <TabTitle title="Каталог">
          <CartButton />
        </TabTitle>
      }
    >
      <Body onRefresh={categories.refetch}>
        <SearchLink />
        <Loaded query={categories} skeleton={<GridSkeleton />}>
          {(rootCategories) => <CategoryGrid categories={rootCategories} />}
        </Loaded>
        <RowGroup>
          <Row glyph="apps" title="Все товары" onPress={() => router.push('/products')} />
          <Row glyph="local-offer" tone="bonus" title="Акции" onPress={() => router.push('/deals')} />
          <Row glyph="card-giftcard" tone="gift" title="Подарочные карты" onPress={() => router.push('/gift-cards')} />
        </RowGroup>
      </Body>
    </Screen>
  );
}
