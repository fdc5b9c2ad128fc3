import type { ReactNode } from 'react';
import { CheckoutView } from '@/components/cart/CheckoutView';
import { Body, EmptyState, Loaded, Screen } from '@/components/common';
import { useCart } from '@/hooks/cart';
import { TO_CATALOGUE } from '@/hooks/navigation';

export default function CartPage(): ReactNode {
  const cart = useCart();
  return (
    <Screen title="Корзина" guest={{ icon: 'cart', text: 'Корзина хранится в вашем профиле.' }}>
      <Loaded query={cart}>
        {(contents) =>
          contents.items.length > 0 ? (
            <CheckoutView cart={contents} onRefresh={cart.refetch} />
          ) : (
            <Body onRefresh={cart.refetch}>
              <EmptyState
                icon="cart"
                title="В корзине пусто"
                text="Выберите что-нибудь в каталоге."
                action={TO_CATALOGUE}
              />
            </Body>
          )
        }
      </Loaded>
    </Screen>
  );
}
