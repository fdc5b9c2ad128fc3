import type { Category } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette, toneInTurn } from '@/constants/theme';
import { Art, Tap, Txt } from '../common';

export function CategoryGrid({ categories }: { categories: Pick<Category, 'id' | 'title' | 'icon'>[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      {categories.map(({ id, title, icon }, index) => (
        <Tap
          key={id}
          role="link"
          className="grow basis-2/5 justify-between gap-2 rounded-2xl p-3"
          style={{ backgroundColor: palette[toneInTurn(index)].tint }}
          onPress={() => router.push(`/products?categoryId=${id}`)}
        >
          <Txt kind="strong" maxFontSizeMultiplier={1.2}>
            {title}
          </Txt>
          <View className="self-end">
            <Art name={icon ?? 'catalogue'} size={52} />
          </View>
        </Tap>
      ))}
    </View>
  );
}
