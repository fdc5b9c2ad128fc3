import type { Product } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CartButton } from '../cart/CartButton';
import { FavouriteButton } from '../catalogue/FavouriteButton';
import { BackButton, Txt } from '../common';

export function ProductHeader({ product }: { product: Product | undefined }): ReactNode {
  return (
    <View className="flex-row items-center gap-1 px-4 py-2">
      <BackButton />
      <Txt kind="strong" numberOfLines={1} className="flex-1 px-2">
        {product?.brand}
      </Txt>
      {product && <FavouriteButton id={product.id} title={product.title} />}
      <CartButton />
    </View>
  );
}
