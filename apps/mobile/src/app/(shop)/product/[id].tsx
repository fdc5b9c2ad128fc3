import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Bone, Loaded, Screen, Skeleton } from '@/components/common';
import { ProductHeader } from '@/components/product/ProductHeader';
import { ProductView } from '@/components/product/ProductView';
import { useProduct } from '@/hooks/catalogue';

const SKELETON = (
  <Skeleton>
    <Bone className="h-72" />
    <Bone className="h-8 w-1/3" />
    <Bone className="h-6" />
    <Bone className="h-28" />
  </Skeleton>
);

export default function ProductPage(): ReactNode {
  const { id, variantId } = useLocalSearchParams<{ id: string; variantId?: string }>();
  const product = useProduct(id);
  return (
    <Screen header={<ProductHeader product={product.data} />}>
      <Loaded query={product} skeleton={SKELETON}>
        {(shown) => <ProductView product={shown} wantedVariantId={variantId} onRefresh={product.refetch} />}
      </Loaded>
    </Screen>
  );
}
