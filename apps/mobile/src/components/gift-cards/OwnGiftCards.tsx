import { formatMoney } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { useGiftCards } from '@/hooks/gift-cards';
import { Row } from '../common';

/** The person's usable cards, so that she needn't type a code. */
export function OwnGiftCards({ onChoose }: { onChoose(code: string): void }): ReactNode {
  return useGiftCards().data?.map(({ id, code, balance, status }) =>
    code && balance && status === 'active' ? (
      <Row
        key={id}
        glyph="card-giftcard"
        tone="gift"
        title={`Ваша карта: ${formatMoney(balance)}`}
        caption={`•••• ${code.slice(-4)}`}
        onPress={() => onChoose(code)}
      />
    ) : null,
  );
}
