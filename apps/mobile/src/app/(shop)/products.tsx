import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CartButton } from '@/components/cart/CartButton';
import { ProductBrowser } from '@/components/catalogue/ProductBrowser';
import { Button, Rail, Screen } from '@/components/common';
import { suitsAgeTitle } from '@/components/home/FeedIntro';
import { useCategories } from '@/hooks/catalogue';
import { TO_CATALOGUE } from '@/hooks/navigation';

export default function Products(): ReactNode {
  const { categoryId, age } = useLocalSearchParams<{ categoryId?: string; age?: string }>();
  const ageMonths = age ? Number(age) : undefined;
  const { data: categories = [] } = useCategories();
  const category = categories.find(({ id }) => id === categoryId);
  const inner = categories.filter(({ parentId }) => parentId === categoryId);
  const uncategorizedTitle = ageMonths === undefined ? 'Все товары' : suitsAgeTitle(ageMonths);
  return (
    <Screen title={categoryId ? (category?.title ?? 'Каталог') : uncategorizedTitle} action={<CartButton />}>
      <ProductBrowser
        scope={{ categoryId, ageMonths }}
        empty={{
          icon: 'catalogue',
          title: 'Здесь пока пусто',
          text: 'Загляните в другие разделы.',
          action: TO_CATALOGUE,
        }}
        intro={
          inner.length > 0 && (
            <Rail>
              {inner.map(({ id, title }) => (
                <Button
                  key={id}
                  small
                  look="soft"
                  className="max-w-64"
                  title={title}
                  onPress={() => router.push(`/products?categoryId=${id}`)}
                />
              ))}
            </Rail>
          )
        }
      />
    </Screen>
  );
}
