import { useState, type ReactNode } from 'react';
import { Chip, PagedList, Rail, Screen } from '@/components/common';
import { OrderCard } from '@/components/orders/OrderCard';
import { TO_CATALOGUE } from '@/hooks/navigation';
import { useOrders, type OrderState } from '@/hooks/orders';

const VIEWS: { title: string; state?: OrderState }[] = [
  { title: 'Все' },
  { title: 'Текущие', state: 'open' },
  { title: 'Полученные', state: 'delivered' },
  { title: 'Отменённые', state: 'cancelled' },
];

export default function Orders(): ReactNode {
  const [shown, show] = useState<OrderState>();
  return (
    <Screen title="Заказы" guest={{ icon: 'parcel', text: 'Здесь будут ваши заказы и их статусы.' }}>
      <PagedList
        query={useOrders(shown)}
        header={
          <Rail>
            {VIEWS.map(({ title, state }) => (
              <Chip key={title} title={title} chosen={state === shown} onPress={() => show(state)} />
            ))}
          </Rail>
        }
        renderItem={(order) => <OrderCard order={order} />}
        empty={{
          icon: 'parcel',
          title: shown ? 'Таких заказов нет' : 'Заказов пока нет',
          text: 'За каждую покупку начислим бонусы.',
          action: TO_CATALOGUE,
        }}
      />
    </Screen>
  );
}
