import { buyerMayCancel, isOpenOrder, type Order } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRepeatOrder } from '@/hooks/cart';
import { useCancelOrder } from '@/hooks/orders';
import { askToConfirm, toast } from '@/stores/overlays';
import { Button } from '../common';

export function OrderActions({ order: { id, status, items } }: { order: Order }): ReactNode {
  const cancelling = useCancelOrder();
  const repeating = useRepeatOrder();
  const cancel = (): void =>
    askToConfirm({
      title: 'Отменить заказ?',
      text: 'Бонусы, промокод и деньги с подарочной карты вернутся сразу.',
      action: 'Да, отменить',
      onConfirm: () => cancelling.mutate(id, { onSuccess: () => toast('Заказ отменён') }),
    });
  const repeat = (): void =>
    repeating.mutate(id, {
      onSuccess({ skipped }) {
        if (skipped > 0) toast('Положили в корзину то, что есть в продаже');
        router.push('/cart');
      },
    });
  return (
    <>
      {buyerMayCancel(status) && (
        <Button look="danger" title="Отменить заказ" busy={cancelling.isPending} onPress={cancel} />
      )}
      {!isOpenOrder(status) && items.length > 0 && (
        <Button glyph="replay" title="Повторить заказ" busy={repeating.isPending} onPress={repeat} />
      )}
      <Button small look="link" title="Спросить у поддержки" onPress={() => router.push('/support')} />
    </>
  );
}
