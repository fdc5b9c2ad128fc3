import { formatBonuses, formatCardNumber, formatMoney, formatPhone, palette } from '@lukoshko/core';
import { Anchor, Box, Group, Stack, Text, Title } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/connection';
import { useLive } from '../../api/live';
import { formatMoment } from '../../kit/formats';
import { Loaded } from '../../kit/Loaded';
import { StatusBadge } from '../orders/StatusBadge';
import { CONVERSATIONS } from './ConversationQueue';

export function AboutCustomer({ roomId }: { roomId: string }): ReactNode {
  const query = useQuery({
    queryKey: [CONVERSATIONS, 'customer', roomId],
    queryFn: () => api.getConversationCustomer({ params: { id: roomId } }),
  });
  useLive(
    (frame) => frame.type === 'order' && query.data?.orders.some(({ id }) => id === frame.orderId) && query.refetch(),
  );
  return (
    <Loaded query={query}>
      {({ id, phone, card, orders }) => (
        <Stack gap="sm">
          <Anchor component={Link} to={`/customers/${id}`} fw={700}>
            {formatPhone(phone)}
          </Anchor>
          <Box bg={palette.bonus.tint} p="sm" bdrs="md">
            <Text size="xs">Карта {formatCardNumber(card.number)}</Text>
            <Text fw={700} size="lg">
              {formatBonuses(card.balance)}
            </Text>
            {card.pending > 0 && <Text size="xs">Ещё {formatBonuses(card.pending)} в ожидании</Text>}
          </Box>
          <Title order={3} size="h6">
            {orders.length > 0 ? 'Последние заказы' : 'Заказов пока нет'}
          </Title>
          {orders.map((order) => (
            <div key={order.id}>
              <Group justify="space-between" gap="xs">
                <Anchor component={Link} to={`/orders/${order.id}`} size="sm" fw={500}>
                  № {order.number}
                </Anchor>
                <StatusBadge status={order.status} />
              </Group>
              <Text size="sm" lineClamp={2}>
                {order.items.map(({ title }) => title).join(', ') || 'Подарочная карта'}
              </Text>
              <Text size="xs" c="dimmed">
                {formatMoney(order.total)} · {formatMoment(order.createdAt)}
              </Text>
            </div>
          ))}
        </Stack>
      )}
    </Loaded>
  );
}
