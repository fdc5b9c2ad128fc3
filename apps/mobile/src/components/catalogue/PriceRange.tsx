import { formatCount, type Facets } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { roublesMask } from '@/utils/masks';
import { Field } from '../common';

interface Range {
  priceMin?: number;
  priceMax?: number;
}

const ENDS = [
  { name: 'priceMin', bound: 'min', label: 'Цена от, ₽' },
  { name: 'priceMax', bound: 'max', label: 'Цена до, ₽' },
] as const;

const inRoubles = (kopecks?: number): string => (kopecks === undefined ? '' : String(kopecks / 100));

export function PriceRange({
  bounds,
  chosen,
  onChange,
}: {
  bounds?: Facets['price'];
  chosen: Range;
  onChange(range: Range): void;
}): ReactNode {
  const { control } = useForm({
    defaultValues: { priceMin: inRoubles(chosen.priceMin), priceMax: inRoubles(chosen.priceMax) },
  });
  return (
    <View className="-mb-4 flex-row gap-3">
      {ENDS.map(({ name, bound, label }) => (
        <Field
          key={name}
          control={control}
          name={name}
          label={label}
          placeholder={bounds ? formatCount(Math.round(bounds[bound] / 100)) : undefined}
          inputMode="numeric"
          mask={roublesMask}
          className="flex-1"
          onChangeText={(roubles) => onChange({ [name]: roubles ? Number(roubles) * 100 : undefined })}
        />
      ))}
    </View>
  );
}
