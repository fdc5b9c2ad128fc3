import { Drawer } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { Loaded } from '../../kit/Loaded';
import { OrderDetails } from './OrderDetails';

export function OrderDrawer({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const query = useQuery({ queryKey: ['orders', 'one', id], queryFn: () => api.getDeskOrder({ params: { id } }) });
  // Escape reaches every open dialog, and is meant only for the one on top.
  function closeIfOnTop(): void {
    if (!document.querySelector('.mantine-Modal-content')) onClose();
  }
  return (
    <Drawer opened onClose={closeIfOnTop} size={580} title={query.data ? `Заказ № ${query.data.number}` : 'Заказ'}>
      <Loaded query={query}>{(order) => <OrderDetails order={order} />}</Loaded>
    </Drawer>
  );
}
