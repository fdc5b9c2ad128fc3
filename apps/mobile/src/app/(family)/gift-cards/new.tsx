import type { ReactNode } from 'react';
import { Body, Button, Screen, Section } from '@/components/common';
import { GiftCardFields } from '@/components/gift-cards/GiftCardFields';
import { StorePicker } from '@/components/stores/StorePicker';
import { useGiftCardForm } from '@/hooks/gift-cards';
import { usePlaceOrder } from '@/hooks/orders';
import { useOnline } from '@/hooks/queries';
import { useChosenStore } from '@/hooks/stores';

export default function NewGiftCard(): ReactNode {
  const { control, handleSubmit } = useGiftCardForm();
  const storeId = useChosenStore()?.id;
  const online = useOnline();
  const placing = usePlaceOrder('replace');
  const order = handleSubmit((card) =>
    placing.mutate({ giftCards: [card], fulfilment: 'pickup', storeId, expectedTotal: card.nominal }),
  );
  return (
    <Screen
      title="Карта в подарок"
      guest={{ icon: 'gift', text: 'Оформим карту на телефон получателя.' }}
      offlineText="Нет сети. Без неё карту не заказать."
    >
      <Body
        footer={
          <Button
            title={storeId ? 'Заказать карту' : 'Выберите магазин'}
            disabled={!online || !storeId}
            busy={placing.isPending}
            onPress={order}
          />
        }
      >
        <GiftCardFields control={control} />
        <Section glyph="storefront" title="Где оплатите">
          <StorePicker lines={[]} chosenId={storeId} />
        </Section>
      </Body>
    </Screen>
  );
}
