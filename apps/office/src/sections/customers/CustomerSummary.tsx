import { formatMoney, formatPhone } from '@lukoshko/core';
import { Anchor, Group, Paper, Stack, Text, UnstyledButton } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/connection';
import { Captioned } from '../../kit/Captioned';
import { formatMoment } from '../../kit/formats';
import { Loaded } from '../../kit/Loaded';
import { OrderDrawer } from '../orders/OrderDrawer';
import { StatusBadge } from '../orders/StatusBadge';
import { AdjustButton } from './AdjustButton';
import { CardTally } from './CardTally';
import { nameOf, useCustomer } from './customer';

const ORDERS_SHOWN = 5;

function LatestOrders({ profileId }: { profileId: string }): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const query = useQuery({
    queryKey: ['orders', 'latest', profileId],
    queryFn: () => api.listDeskOrders({ query: { profileId, limit: ORDERS_SHOWN } }),
  });
  return (
    <Loaded query={query}>
      {({ items }) => (
        <Stack gap={6}>
          <Text size="sm" c="dimmed">
            {items.length > 0 ? 'Последние заказы' : 'Заказов пока не было'}
          </Text>
          {items.map(({ id, number, createdAt, total, status }) => (
            <UnstyledButton key={id} onClick={() => setOpenId(id)}>
              <Paper p="xs" radius="md" fz="sm" fw={500}>
                <Group justify="space-between" gap={4}>
                  <Captioned caption={formatMoment(createdAt)}>
                    № {number} · {formatMoney(total)}
                  </Captioned>
                  <StatusBadge status={status} />
                </Group>
              </Paper>
            </UnstyledButton>
          ))}
          {openId && <OrderDrawer id={openId} onClose={() => setOpenId(undefined)} />}
        </Stack>
      )}
    </Loaded>
  );
}

/** A customer's card and latest orders, narrow enough to stand beside a chat. */
export function CustomerSummary({ profileId }: { profileId: string }): ReactNode {
  return (
    <Loaded query={useCustomer(profileId)}>
      {(customer) => (
        <Stack gap="sm" key={profileId}>
          <Captioned caption={formatPhone(customer.phone)}>
            <Anchor component={Link} to={`/customers/${profileId}`} fw={700}>
              {nameOf(customer)}
            </Anchor>
          </Captioned>
          <CardTally card={customer.card}>
            <AdjustButton customer={customer} />
          </CardTally>
          <LatestOrders profileId={profileId} />
        </Stack>
      )}
    </Loaded>
  );
}
