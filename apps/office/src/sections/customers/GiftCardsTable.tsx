import { formatMoney, GIFT_CARD_STATUS_TITLES, mayCall, type GiftCardStatus, type Tone } from '@lukoshko/core';
import { customerRoutes, type CustomerGiftCard } from '@lukoshko/core/staff';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { Captioned } from '../../kit/Captioned';
import { ConfirmButton } from '../../kit/Confirm';
import { Empty } from '../../kit/Empty';
import { formatDate } from '../../kit/formats';
import { RowsTable, type Column } from '../../kit/PagedTable';
import { useEmployee } from '../../shell/session';

const TONES: Partial<Record<GiftCardStatus, Tone>> = { pending_payment: 'bonus', active: 'primary', blocked: 'error' };

function BlockButton({ card: { id, status, codeEnd } }: { card: CustomerGiftCard }): ReactNode {
  const { role } = useEmployee();
  if (status === 'pending_payment' || status === 'void') return null;
  if (status !== 'blocked') {
    return (
      <ConfirmButton
        action="Заблокировать"
        question={`Картой •••• ${codeEnd} нельзя будет платить. Деньги на ней сохранятся, а снять блокировку сможет менеджер.`}
        run={() => api.blockGiftCard({ params: { id } })}
        done="Карта заблокирована"
      />
    );
  }
  if (!mayCall(customerRoutes.unblockGiftCard.access, role)) return null;
  return (
    <ConfirmButton
      action="Разблокировать"
      question={`Картой •••• ${codeEnd} снова сможет заплатить любой, кто знает её код.`}
      run={() => api.unblockGiftCard({ params: { id } })}
      done="Блокировка снята"
    />
  );
}

const COLUMNS: Column<CustomerGiftCard>[] = [
  {
    title: 'Карта',
    cell: ({ codeEnd, owned }) => (
      <Captioned caption={owned ? 'Своя' : 'Куплена в подарок'}>{codeEnd ? `•••• ${codeEnd}` : 'Без кода'}</Captioned>
    ),
  },
  {
    title: 'Остаток',
    cell: ({ balance, nominal }) => (
      <Captioned caption={`из ${formatMoney(nominal)}`}>{formatMoney(balance)}</Captioned>
    ),
  },
  { title: 'Срок', cell: ({ validTo }) => (validTo ? `до ${formatDate(validTo)}` : '—') },
  {
    title: 'Статус',
    cell: ({ status }) => <Badge color={TONES[status] ?? 'neutral'}>{GIFT_CARD_STATUS_TITLES[status]}</Badge>,
  },
  { title: 'Действие', align: 'right', cell: (card) => <BlockButton card={card} /> },
];

export function GiftCardsTable({ cards }: { cards: CustomerGiftCard[] }): ReactNode {
  return cards.length > 0 ? (
    <RowsTable rows={cards} columns={COLUMNS} />
  ) : (
    <Empty icon="gift" text="Подарочных карт нет" />
  );
}
