import { formatMoney, formatPhone, isOpenOrder, mayCall, ORDER_STATUS_TITLES } from '@lukoshko/core';
import { customerRoutes, type DeskOrder } from '@lukoshko/core/staff';
import { Alert, Anchor, Box, Group, Paper, SimpleGrid, Stack, Text, Timeline } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Captioned } from '../../kit/Captioned';
import { formatMoment } from '../../kit/formats';
import { Tally } from '../../kit/Tally';
import { useEmployee } from '../../shell/session';
import { buyerOf, destinationOf, entriesOf } from './contents';
import { EntryRow } from './EntryRow';
import { NextStep } from './NextStep';
import { OrderActions } from './OrderActions';
import { paymentParts } from './payment-parts';
import { StatusBadge } from './StatusBadge';

function Recipient({ order }: { order: DeskOrder }): ReactNode {
  const { role } = useEmployee();
  const { profileId, contactPhone, address } = order;
  const { way, place } = destinationOf(order);
  return (
    <Paper p="md" fz="sm">
      <SimpleGrid cols={2} fw={500}>
        <Captioned caption={contactPhone && formatPhone(contactPhone)}>
          {profileId && mayCall(customerRoutes.getCustomer.access, role) ? (
            <Anchor inherit component={Link} to={`/customers/${profileId}`}>
              {buyerOf(order)}
            </Anchor>
          ) : (
            buyerOf(order)
          )}
        </Captioned>
        <Captioned caption={[place, address?.comment].filter(Boolean).join('. ')}>{way}</Captioned>
      </SimpleGrid>
    </Paper>
  );
}

function Sums({ order }: { order: DeskOrder }): ReactNode {
  const { status, total } = order;
  const cancelled = status === 'cancelled';
  return (
    <Tally
      tone={isOpenOrder(status) ? 'primary' : 'neutral'}
      label={cancelled ? 'Сумма заказа' : status === 'delivered' ? 'Оплачено' : 'К оплате при получении'}
      figure={formatMoney(total)}
      parts={paymentParts(cancelled ? { ...order, earned: 0 } : order)}
    >
      <NextStep order={order} size="md" mt="xs" />
    </Tally>
  );
}

export function OrderDetails({ order }: { order: DeskOrder }): ReactNode {
  const { status, statusHistory, collectBy, cancelReason } = order;
  return (
    <Stack gap="sm">
      <Group gap="xs">
        <StatusBadge status={status} />
        {collectBy && (
          <Text size="sm" c="dimmed">
            Храним до {formatMoment(collectBy)}
          </Text>
        )}
      </Group>
      {cancelReason && <Alert color="error">Причина отмены: {cancelReason}</Alert>}
      <Recipient order={order} />
      <Paper p="md">
        <Stack gap="sm">
          {entriesOf(order).map((entry) => (
            <EntryRow key={entry.id} entry={entry}>
              <Box ta="right" fw={700}>
                <Captioned caption={`${entry.kept.length} × ${formatMoney(entry.price)}`}>
                  {formatMoney(entry.kept.length * entry.price)}
                </Captioned>
              </Box>
            </EntryRow>
          ))}
        </Stack>
      </Paper>
      <Sums order={order} />
      <OrderActions order={order} />
      <Timeline active={statusHistory.length} bulletSize={14} lineWidth={2} m="xs" fz="sm">
        {statusHistory.map((step, index) => (
          <Timeline.Item key={step.status} mt={index && 'sm'} lh={1.1}>
            <Captioned caption={formatMoment(step.at)}>{ORDER_STATUS_TITLES[step.status]}</Captioned>
          </Timeline.Item>
        ))}
      </Timeline>
    </Stack>
  );
}
