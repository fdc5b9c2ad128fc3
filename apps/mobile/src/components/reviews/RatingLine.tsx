import { counted, formatRating, type Product } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '@/constants/theme';
import { Glyph, Txt } from '../common';

export function RatingLine({
  product: { ratingAvg, ratingCount },
  suffix,
}: {
  product: Product;
  suffix?: string | null;
}): ReactNode {
  const rating =
    ratingCount > 0
      ? `${formatRating(ratingAvg)} · ${counted(ratingCount, ['отзыв', 'отзыва', 'отзывов'])}`
      : 'Отзывов пока нет';
  return (
    <View className="flex-row gap-1">
      {ratingCount > 0 && <Glyph name="star" size={18} color={palette.art.orange} />}
      <Txt kind="caption" className="flex-1">
        {suffix ? `${rating} · ${suffix}` : rating}
      </Txt>
    </View>
  );
}
