import { formatCardNumber, formatMoney, formatSigned } from '@lukoshko/core';
import { afterReturns, type Receipt } from '@lukoshko/core/staff';
import { Badge, Button, Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { Captioned } from '../../kit/Captioned';
import { formatMoment } from '../../kit/formats';
import { PagedTable, type Column } from '../../kit/PagedTable';
import { SearchBox } from '../../kit/SearchBox';
import { ReturnDialog } from './ReturnDialog';

const COLUMNS: Column<Receipt>[] = [
  {
    title: 'Чек',
    cell: ({ number, register, shift }) => (
      <Captioned caption={`касса ${register}, смена ${shift}`}>
        <b>№ {number}</b>
      </Captioned>
    ),
  },
  {
    title: 'Карта и время',
    cell: ({ cardNumber, createdAt }) => (
      <Captioned caption={formatMoment(createdAt)}>{cardNumber ? formatCardNumber(cardNumber) : 'Без карты'}</Captioned>
    ),
  },
  {
    title: 'Бонусы',
    cell: ({ earned, bonusSpent }) => [-bonusSpent, earned].filter(Boolean).map(formatSigned).join(' и ') || '—',
  },
  {
    title: 'Сумма',
    align: 'right',
    cell(receipt) {
      const returned = receipt.sum - afterReturns(receipt).sum;
      return (
        <Captioned caption={returned > 0 && `вернули ${formatMoney(returned)}`}>
          <b>{formatMoney(receipt.sum)}</b>
        </Captioned>
      );
    },
  },
];

function ReturnButton({ receipt, onClick }: { receipt: Receipt; onClick(): void }): ReactNode {
  if (receipt.orderNumber) return <Badge color="info">В заказе № {receipt.orderNumber}</Badge>;
  if (afterReturns(receipt).sum === 0) return <Badge color="neutral">Вернули всё</Badge>;
  return (
    <Button variant="light" aria-label={`Вернуть по чеку № ${receipt.number}`} onClick={onClick}>
      Вернуть
    </Button>
  );
}

export function Receipts({ storeId }: { storeId: string }): ReactNode {
  const [q, setQ] = useState('');
  const [returning, setReturning] = useState<Receipt>();
  const action: Column<Receipt> = {
    title: 'Возврат',
    align: 'right',
    cell: (receipt) => <ReturnButton receipt={receipt} onClick={() => setReturning(receipt)} />,
  };
  return (
    <Stack maw={1040}>
      <SearchBox label="Номер чека, карта или телефон" onSearch={setQ} />
      <PagedTable
        queryKey={['till', 'receipts', storeId, q]}
        load={(cursor) => api.listReceipts({ query: { storeId, q, cursor } })}
        columns={[...COLUMNS, action]}
        empty={
          q
            ? { icon: 'search', text: 'В этом магазине такого чека нет. Проверьте номер или отсканируйте карту' }
            : { icon: 'cart', text: 'Проведённые чеки появятся здесь' }
        }
      />
      {returning && <ReturnDialog receipt={returning} onClose={() => setReturning(undefined)} />}
    </Stack>
  );
}
