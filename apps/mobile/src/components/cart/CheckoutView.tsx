import { formatMoney, type Cart } from '@lukoshko/core';
import { useState, type ReactNode } from 'react';
import { useCheckout } from '@/hooks/checkout';
import { Body, Button, Row, RowGroup, Sheet, Txt } from '../common';
import { describeDestination } from '../orders/destination';
import { Totals } from '../orders/Totals';
import { BonusSlider } from './BonusSlider';
import { CartLines } from './CartLines';
import { CodeRow } from './CodeRow';
import { DestinationPicker } from './DestinationPicker';
import { GiftCardsToBuy } from './GiftCardsToBuy';

export function CheckoutView({ cart, onRefresh }: { cart: Cart; onRefresh(): Promise<unknown> }): ReactNode {
  const checkout = useCheckout(cart);
  const { pricing, obstacle, address, store } = checkout;
  const [picking, setPicking] = useState(false);
  const pick = (): void => setPicking(true);
  const footer = (
    <>
      {obstacle ? (
        <Txt kind="caption" tone="error" className="text-center">
          {obstacle}
        </Txt>
      ) : null}
      {(address ?? store) ? (
        <Button
          title={`Заказать за ${formatMoney(pricing.total)}`}
          disabled={Boolean(obstacle)}
          busy={checkout.placing}
          onPress={checkout.place}
        />
      ) : (
        <Button title="Выбрать, как получить" onPress={pick} />
      )}
    </>
  );
  return (
    <Body onRefresh={onRefresh} footer={footer}>
      <CartLines cart={cart} shortages={checkout.shortages} />
      <RowGroup>
        <Row {...describeDestination(checkout)} onPress={pick} />
        <CodeRow kind="promoCode" checkout={checkout} />
        <CodeRow kind="giftCardCode" checkout={checkout} />
      </RowGroup>
      <BonusSlider checkout={checkout} />
      <Totals sums={pricing} />
      <GiftCardsToBuy checkout={checkout} />
      <Sheet open={picking} title="Как получить заказ" onClose={() => setPicking(false)}>
        <DestinationPicker lines={cart.items} checkout={checkout} onDone={() => setPicking(false)} />
      </Sheet>
    </Body>
  );
}
