import { useState, type ReactNode } from 'react';
import type { Checkout } from '@/hooks/checkout';
import { useGiftCardForm } from '@/hooks/gift-cards';
import { Button, RoundButton, Row, RowGroup, Sheet } from '../common';
import { BoughtGiftCard } from '../gift-cards/BoughtGiftCard';
import { GiftCardFields } from '../gift-cards/GiftCardFields';

/** Gift cards bought along with the order. */
export function GiftCardsToBuy({
  checkout: {
    choices: { giftCards },
    choose,
  },
}: {
  checkout: Checkout;
}): ReactNode {
  const [adding, setAdding] = useState(false);
  const { control, handleSubmit } = useGiftCardForm();
  const add = handleSubmit((card) => {
    if (adding) choose({ giftCards: [...giftCards, card] });
    setAdding(false);
  });
  return (
    <RowGroup>
      {giftCards.map((card, index) => (
        <BoughtGiftCard
          key={index}
          card={card}
          trailing={
            <RoundButton
              glyph="close"
              label="Не покупать эту карту"
              onPress={() => choose({ giftCards: giftCards.filter((other) => other !== card) })}
            />
          }
        />
      ))}
      <Row
        glyph="add"
        tone="gift"
        title="Карта в подарок"
        caption="Купить вместе с заказом"
        onPress={() => setAdding(true)}
      />
      <Sheet open={adding} title="Карта в подарок" onClose={() => setAdding(false)}>
        <GiftCardFields control={control} />
        <Button title="Добавить к заказу" onPress={add} />
      </Sheet>
    </RowGroup>
  );
}
