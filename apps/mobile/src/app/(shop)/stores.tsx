import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Body, EmptyState, Loaded, Note, PanelSkeleton, Screen } from '@/components/common';
import { StoreFinder } from '@/components/stores/StoreFinder';
import { useProduct } from '@/hooks/catalogue';
import { TO_CATALOGUE } from '@/hooks/navigation';
import { useStores } from '@/hooks/stores';

export default function Stores(): ReactNode {
  const { productId, variantId } = useLocalSearchParams<{ productId?: string; variantId?: string }>();
  const stores = useStores();
  const product = useProduct(productId).data;
  const variant = product?.variants.find(({ id }) => id === variantId);
  return (
    <Screen title="Магазины">
      <Body onRefresh={stores.refetch}>
        {product && variant && (
          <Note glyph="inventory-2" text={[product.title, ...Object.values(variant.attributes)].join(' · ')} />
        )}
        <Loaded query={stores} skeleton={<PanelSkeleton />}>
          {(all) =>
            all.length > 0 ? (
              <StoreFinder stores={all} variant={variant} />
            ) : (
              <EmptyState icon="store" title="Магазинов пока нет" text="Привезём заказ домой." action={TO_CATALOGUE} />
            )
          }
        </Loaded>
      </Body>
    </Screen>
  );
}
