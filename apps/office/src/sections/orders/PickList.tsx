import { formatMoney, formatPhone } from '@lukoshko/core';
import type { DeskOrder } from '@lukoshko/core/staff';
import { Table, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { formatMoment } from '../../kit/formats';
import { buyerOf, destinationOf, entriesOf } from './contents';
import './pick-list.css';

/** Unseen on the screen, and the only thing on the page in print. */
export function PickList({ order }: { order: DeskOrder }): ReactNode {
  const { number, createdAt, contactPhone, address, total } = order;
  const { way, place } = destinationOf(order);
  const body = entriesOf(order)
    .filter(({ kept }) => kept.length > 0)
    .map(({ title, details, price, kept }) => [title, details, formatMoney(price), kept.length, '']);
  return createPortal(
    <article className="pick-list">
      <Title size="h2">Лист сборки · заказ № {number}</Title>
      <Text mb="sm">«Лукошко», оформлен {formatMoment(createdAt)}</Text>
      <Text>{[buyerOf(order), contactPhone && formatPhone(contactPhone)].filter(Boolean).join(', ')}</Text>
      <Text>
        {way}: {place}
      </Text>
      <Text>{address?.comment}</Text>
      <Table
        my="md"
        withTableBorder
        withColumnBorders
        borderColor="black"
        data={{ head: ['Товар', 'Вариант и артикул', 'Цена', 'Штук', 'Собрано'], body }}
      />
      <Text size="xl" fw={700}>
        К оплате при получении: {formatMoney(total)}
      </Text>
      <Text mt="xl">Подпись сборщика: ____________________</Text>
    </article>,
    document.body,
  );
}
