import { isAnywhere, ONLINE, unitsAt, type Product, type Variant } from '@lukoshko/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAddToCart, useUnitsInCart } from '@/hooks/cart';
import { whenSignedIn } from '@/hooks/session';
import { useChosenStore } from '@/hooks/stores';
import { Button, Sheet, Txt } from '../common';
import { OneTap } from './OneTap';

export function BuyBar({ product, variant }: { product: Product; variant: Variant }): ReactNode {
  const [buying, setBuying] = useState(false);
  const addToCart = useAddToCart();
  const inCart = useUnitsInCart(variant.id);
  const store = useChosenStore();
  if (!isAnywhere(variant) && !buying)
    return (
      <Txt kind="strong" className="py-3 text-center">
        Нет в наличии
      </Txt>
    );

  const line = { ...variant, variantId: variant.id, title: product.title, photo: product.photos[0] ?? null, qty: 1 };
  const deliverable = unitsAt(variant, ONLINE) > 0;
  const canBuyNow = deliverable || unitsAt(variant, store?.id) > 0;
  const close = (): void => setBuying(false);
  return (
    <>
      {!canBuyNow && (
        <Txt kind="caption" className="text-center">
          Только самовывоз: выберите магазин, где товар есть
        </Txt>
      )}
      <View className="flex-row gap-2">
        {inCart > 0 ? (
          <Button
            look="soft"
            className="shrink grow"
            title={`В корзине: ${inCart}`}
            onPress={() => router.push('/cart')}
          />
        ) : (
          <Button look="outline" className="shrink grow" title="В корзину" onPress={() => addToCart(line)} />
        )}
        <Button
          className="shrink grow"
          title="Купить сейчас"
          disabled={!canBuyNow}
          onPress={() => whenSignedIn('Оформим заказ и начислим за него бонусы.', () => setBuying(true))}
        />
      </View>
      <Sheet open={buying} title="Покупка в одно касание" onClose={close}>
        <OneTap line={line} store={deliverable ? undefined : store} onDone={close} />
      </Sheet>
    </>
  );
}
