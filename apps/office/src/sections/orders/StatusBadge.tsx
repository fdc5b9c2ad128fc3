import { ORDER_STATUS_TITLES, ORDER_STATUS_TONES, type OrderStatus } from '@lukoshko/core';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';

export function StatusBadge({ status }: { status: OrderStatus }): ReactNode {
  return <Badge color={ORDER_STATUS_TONES[status]}>{ORDER_STATUS_TITLES[status]}</Badge>;
}
