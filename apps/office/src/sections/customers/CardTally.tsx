import { formatBonuses, formatCardNumber, formatSigned, type Card } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { Tally } from '../../kit/Tally';

interface Props {
  card: Pick<Card, 'number' | 'balance' | 'pending'>;
  children?: ReactNode;
}

export function CardTally({ card: { number, balance, pending }, children }: Props): ReactNode {
  return (
    <Tally
      tone="bonus"
      icon="card"
      label="На карте"
      figure={formatBonuses(balance)}
      parts={{ Номер: formatCardNumber(number), Ожидают: pending && formatSigned(pending) }}
    >
      {children}
    </Tally>
  );
}
