import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRootCategories } from '@/hooks/catalogue';
import { Art, Row, Section } from '../common';

/** Links to the top-level categories, shown while the search field is empty. */
export function CategoryShortcuts(): ReactNode {
  const { data: rootCategories = [] } = useRootCategories();
  if (rootCategories.length === 0) return null;
  return (
    <Section title="Разделы каталога">
      <View>
        {rootCategories.map(({ id, title, icon }) => (
          <Row
            key={id}
            title={title}
            leading={<Art name={icon ?? 'catalogue'} size={32} />}
            onPress={() => router.push(`/products?categoryId=${id}`)}
          />
        ))}
      </View>
    </Section>
  );
}
