import { ORDER_STATUS_TITLES, type OrderStatus, type Tone } from '@lukoshko/core';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';

const TONES: Record<OrderStatus, Tone> = {
  placed: 'bonus',
  confirmed: 'info',
  assembling: 'gift',
  ready: 'primary',
  shipped: 'family',
  delivered: 'neutral',
  cancelled: 'error',
};

export function StatusBadge({ status }: { status: OrderStatus }): ReactNode {
  return <Badge color={TONES[status]}>{ORDER_STATUS_TITLES[status]}</Badge>;
}
