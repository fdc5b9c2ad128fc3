import { formatMoney, type ShelfPrice } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Txt } from '../common';

export function Price({ price, oldPrice, from, large }: ShelfPrice & { from?: boolean; large?: boolean }): ReactNode {
  return (
    <View className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
      <Txt kind={large ? 'display' : 'strong'}>{`${from ? 'от\u00a0' : ''}${formatMoney(price)}`}</Txt>
      {oldPrice !== null && (
        <Txt kind="caption" className="line-through">
          {formatMoney(oldPrice)}
        </Txt>
      )}
    </View>
  );
}
