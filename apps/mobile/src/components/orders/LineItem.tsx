import { formatMoney, type CartLine } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAttributes } from '@/utils/attributes';
import { Picture, Tap, Txt } from '../common';

interface Props {
  line: Pick<CartLine, 'productId' | 'variantId' | 'title' | 'attributes' | 'photo' | 'price'>;
  /** The picture opens the product. */
  linked?: boolean;
  /** Beside the price. */
  aside?: ReactNode;
}

/** One variant in a cart, an order or a wish list. */
export function LineItem({ line, linked, aside }: Props): ReactNode {
  const picture = <Picture photo={line.photo} className="h-16 w-16 rounded-xl" />;
  const attributes = formatAttributes(line.attributes);
  return (
    <View className="flex-row items-start gap-3">
      {linked ? (
        <Tap
          role="link"
          aria-label={line.title}
          onPress={() => router.push(`/product/${line.productId}?variantId=${line.variantId}`)}
        >
          {picture}
        </Tap>
      ) : (
        picture
      )}
      <View className="min-h-16 flex-1 justify-center">
        <Txt kind="label">{line.title}</Txt>
        {attributes ? <Txt kind="caption">{attributes}</Txt> : null}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 pt-0.5">
          <Txt kind="strong">{formatMoney(line.price)}</Txt>
          {aside}
        </View>
      </View>
    </View>
  );
}
