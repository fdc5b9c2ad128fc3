import { formatBonuses, formatMoney, KOPECKS_PER_BONUS, type IconName } from '@lukoshko/core';
import type { ReceiptSums } from '@lukoshko/core/staff';
import type { ReactNode } from 'react';
import { Tally } from '../../kit/Tally';

export function SaleTally({ sums, ...heading }: { label: string; icon: IconName; sums: ReceiptSums }): ReactNode {
  const { sum, bonusSpent, giftCardUsed, total, earned } = sums;
  return (
    <Tally
      {...heading}
      tone="primary"
      figure={formatMoney(total)}
      parts={{
        Товары: sum !== total && formatMoney(sum),
        Бонусами: bonusSpent && formatMoney(-bonusSpent * KOPECKS_PER_BONUS),
        'Подарочной картой': giftCardUsed && formatMoney(-giftCardUsed),
        'Покупателю на карту': earned && `+${formatBonuses(earned)}`,
      }}
    />
  );
}
