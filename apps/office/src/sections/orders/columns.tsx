import { formatGoods, formatMoney, formatPhone, sumOf } from '@lukoshko/core';
import type { DeskOrder } from '@lukoshko/core/staff';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Captioned } from '../../kit/Captioned';
import { formatMoment } from '../../kit/formats';
import type { Column } from '../../kit/PagedTable';
import { buyerOf, destinationOf, entriesOf } from './contents';
import { NextStep } from './NextStep';
import { StatusBadge } from './StatusBadge';

type ColumnName = 'number' | 'buyer' | 'place' | 'goods' | 'total' | 'status' | 'step';

const unbroken = (text: string): ReactNode => <span style={{ whiteSpace: 'nowrap' }}>{text}</span>;

export const orderColumns: Record<ColumnName, Column<DeskOrder>> = {
  number: {
    title: 'Заказ',
    cell: ({ number, createdAt }) => <Captioned caption={formatMoment(createdAt)}>№&nbsp;{number}</Captioned>,
  },
  buyer: {
    title: 'Покупатель',
    cell: (order) => <Captioned caption={unbroken(formatPhone(order.contactPhone ?? ''))}>{buyerOf(order)}</Captioned>,
  },
  place: {
    title: 'Получение',
    cell(order) {
      const { way, place } = destinationOf(order);
      return <Captioned caption={place}>{way}</Captioned>;
    },
  },
  goods: {
    title: 'Состав',
    cell(order) {
      const entries = entriesOf(order);
      const titles = (
        <Text span inherit lineClamp={1} maw={320}>
          {entries.map(({ title }) => title).join(', ')}
        </Text>
      );
      return <Captioned caption={titles}>{formatGoods(sumOf(entries, ({ kept }) => kept.length))}</Captioned>;
    },
  },
  total: { title: 'Сумма', align: 'right', cell: ({ total }) => <b>{formatMoney(total)}</b> },
  status: { title: 'Статус', cell: ({ status }) => <StatusBadge status={status} /> },
  step: {
    title: 'Дальше',
    align: 'right',
    cell: (order) => (
      // A click here, or in the dialog that it opens, must not open the row.
      <span onClick={(event) => event.stopPropagation()}>
        <NextStep order={order} variant="light" px="xs" w={120} />
      </span>
    ),
  },
};
