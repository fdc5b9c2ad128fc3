import { formatSigned, type BonusKind, type BonusTxn } from '@lukoshko/core';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { Captioned } from '../../kit/Captioned';
import { formatMoment } from '../../kit/formats';
import { PagedTable, type Column } from '../../kit/PagedTable';

const KINDS: Record<BonusKind, string> = {
  order_earn: 'За покупку',
  order_spend: 'Оплата бонусами',
  review: 'За отзыв',
  promo: 'Подарок от магазина',
  expire: 'Закрытие карты',
  reversal: 'Отмена или возврат',
  transfer: 'Перенос между картами',
  adjustment: 'Корректировка',
};

function waitOf({ amount, pending, availableAt }: BonusTxn): string | null {
  if (!pending) return null;
  if (amount < 0) return 'из ожидающих';
  return availableAt ? `ждут до ${formatMoment(availableAt)}` : 'ждут получения заказа';
}

const COLUMNS: Column<BonusTxn>[] = [
  {
    title: 'Операция',
    cell: ({ kind, orderNumber, storeTitle, note }) => (
      <Captioned caption={note ?? (orderNumber ? `Заказ № ${orderNumber}` : storeTitle)}>{KINDS[kind]}</Captioned>
    ),
  },
  { title: 'Участник', cell: ({ memberName }) => memberName ?? '—' },
  { title: 'Когда', cell: ({ createdAt }) => formatMoment(createdAt) },
  {
    title: 'Бонусы',
    align: 'right',
    cell: (entry) => (
      <Captioned caption={waitOf(entry)}>
        <Text span inherit fw={700} c={entry.pending ? 'bonus' : entry.amount > 0 ? 'primary' : undefined}>
          {formatSigned(entry.amount)}
        </Text>
      </Captioned>
    ),
  },
];

export function LedgerTable({ profileId }: { profileId: string }): ReactNode {
  return (
    <PagedTable
      queryKey={['customers', 'ledger', profileId]}
      load={(cursor) => api.getCustomerLedger({ params: { id: profileId }, query: { cursor } })}
      columns={COLUMNS}
      empty={{ icon: 'card', text: 'По этой карте ещё не было операций' }}
    />
  );
}
