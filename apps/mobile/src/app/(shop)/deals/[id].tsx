import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CartButton } from '@/components/cart/CartButton';
import { ProductBrowser } from '@/components/catalogue/ProductBrowser';
import { GridSkeleton } from '@/components/catalogue/ProductGrid';
import { Loaded, Screen } from '@/components/common';
import { DealPanel } from '@/components/content/DealCard';
import { useDeal } from '@/hooks/content';
import { TO_CATALOGUE } from '@/hooks/navigation';

export default function DealPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Акция" action={<CartButton />}>
      <Loaded query={useDeal(id)} skeleton={<GridSkeleton />}>
        {(deal) => (
          <ProductBrowser
            scope={{ dealId: id }}
            intro={<DealPanel deal={deal} />}
            empty={{
              icon: 'tag',
              title: 'Всё разобрали',
              text: 'Товары этой акции закончились.',
              action: TO_CATALOGUE,
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
