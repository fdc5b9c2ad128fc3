import type { ReactNode } from 'react';
import { CartButton } from '@/components/cart/CartButton';
import { ProductGrid } from '@/components/catalogue/ProductGrid';
import { Screen } from '@/components/common';
import { useFavourites } from '@/hooks/favourites';
import { TO_CATALOGUE } from '@/hooks/navigation';

export default function Favourites(): ReactNode {
  return (
    <Screen
      title="Избранное"
      action={<CartButton />}
      guest={{ icon: 'heart', text: 'Сохраняйте то, что понравилось.' }}
    >
      <ProductGrid
        query={useFavourites()}
        empty={{
          icon: 'heart',
          title: 'Пока ничего нет',
          text: 'Нажмите на сердечко у товара, и он появится здесь.',
          action: TO_CATALOGUE,
        }}
      />
    </Screen>
  );
}
