import { formatMoney, formatPhone } from '@lukoshko/core';
import type { ComponentProps, ReactNode } from 'react';
import { Row } from '../common';

interface Props extends Pick<ComponentProps<typeof Row>, 'trailing' | 'below' | 'onPress'> {
  card: { nominal: number; recipientPhone: string | null };
}

/** A gift card as its buyer sees it. */
export function BoughtGiftCard({ card: { nominal, recipientPhone }, ...row }: Props): ReactNode {
  return (
    <Row
      glyph="card-giftcard"
      tone="gift"
      title={`Карта на ${formatMoney(nominal)}`}
      caption={recipientPhone && `Для ${formatPhone(recipientPhone)}`}
      {...row}
    />
  );
}
