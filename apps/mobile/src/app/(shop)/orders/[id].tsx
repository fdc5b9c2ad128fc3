import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Body, Loaded, Note, PanelSkeleton, Row, RowGroup, Screen } from '@/components/common';
import { describeDestination } from '@/components/orders/destination';
import { OrderActions } from '@/components/orders/OrderActions';
import { OrderItems } from '@/components/orders/OrderItems';
import { Timeline } from '@/components/orders/Timeline';
import { Totals } from '@/components/orders/Totals';
import { useOrder } from '@/hooks/orders';
import { useRatingRequest } from '@/hooks/rating-request';
import { formatMoment } from '@/utils/dates';

export default function OrderPage(): ReactNode {
  const query = useOrder(useLocalSearchParams<{ id: string }>().id);
  useRatingRequest(query.data?.status === 'delivered');
  return (
    <Screen
      title={query.data ? `Заказ № ${query.data.number}` : 'Заказ'}
      guest={{ icon: 'parcel', text: 'Заказ видит только тот, кто его сделал.' }}
    >
      <Loaded query={query} skeleton={<PanelSkeleton />}>
        {(order) => (
          <Body onRefresh={query.refetch}>
            <Timeline order={order} />
            {order.collectBy ? (
              <Note
                tone="gift"
                glyph="schedule"
                text={`Назовите в магазине номер заказа. Последний срок: ${formatMoment(order.collectBy)}.`}
              />
            ) : null}
            {order.cancelReason ? <Note tone="error" text={`Причина отмены: ${order.cancelReason}`} /> : null}
            <OrderItems order={order} />
            <RowGroup>
              <Row {...describeDestination(order)} />
            </RowGroup>
            <Totals sums={order} />
            <OrderActions order={order} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
