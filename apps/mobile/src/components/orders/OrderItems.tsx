import type { Order } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Note, Panel, Pill, Txt } from '../common';
import { BoughtGiftCard } from '../gift-cards/BoughtGiftCard';
import { ReviewButton } from '../reviews/ReviewButton';
import { LineItem } from './LineItem';

export function OrderItems({ order }: { order: Order }): ReactNode {
  return (
    <Panel className="gap-4">
      {order.items.map((line) => (
        <View key={line.variantId} className="gap-2">
          <LineItem linked line={line} aside={<Txt kind="caption">{`${line.qty} шт.`}</Txt>} />
          {line.missingQty > 0 && (
            <Note tone="bonus" text={`Не оказалось в наличии: ${line.missingQty} шт. Сумму пересчитали.`} />
          )}
          {line.returnedQty > 0 && <Note tone="neutral" glyph="undo" text={`Возврат: ${line.returnedQty} шт.`} />}
          {order.status === 'delivered' && line.qty > line.missingQty + line.returnedQty && (
            <ReviewButton orderId={order.id} productId={line.productId} />
          )}
        </View>
      ))}
      {order.giftCards.map((card) => (
        <BoughtGiftCard key={card.id} card={card} trailing={card.voided && <Pill tone="neutral" text="Отменена" />} />
      ))}
    </Panel>
  );
}
