import { formatPhone } from '@lukoshko/core';
import type { Customer } from '@lukoshko/core/staff';
import { Anchor, Avatar, Badge, Box, Button, Grid, Group, Paper, Stack, Tabs, Title } from '@mantine/core';
import { IconArrowLeft } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/connection';
import { Captioned } from '../../kit/Captioned';
import { formatMoment } from '../../kit/formats';
import { Loaded } from '../../kit/Loaded';
import { Page } from '../../kit/Page';
import { PagedTable } from '../../kit/PagedTable';
import { orderColumns } from '../orders/columns';
import { OrderDrawer } from '../orders/OrderDrawer';
import { AdjustButton } from './AdjustButton';
import { CardTally } from './CardTally';
import { nameOf, useCustomer } from './customer';
import { GiftCardsTable } from './GiftCardsTable';
import { LedgerTable } from './LedgerTable';

function Members({ members }: Pick<Customer, 'members'>): ReactNode {
  return (
    <Paper p="md">
      <Stack gap="sm">
        <Title order={2} size="h5">
          Семья
        </Title>
        {members.map((member) => (
          <Group key={member.id} gap="sm" wrap="nowrap">
            <Avatar color="family" name={nameOf(member)} aria-hidden />
            <Box flex={1} miw={0}>
              <Captioned caption={formatPhone(member.phone)}>
                <Anchor component={Link} to={`/customers/${member.id}`} size="sm" fw={500}>
                  {nameOf(member)}
                </Anchor>
              </Captioned>
            </Box>
            {member.owner && <Badge color="family">Владелец</Badge>}
          </Group>
        ))}
      </Stack>
    </Paper>
  );
}

function OrdersTable({ profileId }: { profileId: string }): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const { number, goods, total, status } = orderColumns;
  return (
    <>
      <PagedTable
        queryKey={['orders', 'list', { profileId }]}
        load={(cursor) => api.listDeskOrders({ query: { profileId, cursor } })}
        columns={[number, goods, total, status]}
        onOpen={({ id }) => setOpenId(id)}
        empty={{ icon: 'parcel', text: 'Заказов пока не было' }}
      />
      {openId && <OrderDrawer id={openId} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

export function CustomerFile({ id }: { id: string }): ReactNode {
  const query = useCustomer(id);
  const { data } = query;
  return (
    <Page
      title={data ? nameOf(data) : 'Покупатель'}
      hint={data && `${formatPhone(data.phone)} · первый вход ${formatMoment(data.createdAt)}`}
      actions={
        <Button component={Link} to="/customers" variant="default" leftSection={<IconArrowLeft size={16} />}>
          К поиску
        </Button>
      }
    >
      <Loaded query={query}>
        {(customer) => (
          <Grid>
            <Grid.Col span={{ base: 12, md: 4 }}>
              <Stack>
                <CardTally card={customer.card}>
                  <AdjustButton customer={customer} />
                </CardTally>
                <Members members={customer.members} />
              </Stack>
            </Grid.Col>
            <Grid.Col span={{ base: 12, md: 8 }}>
              <Tabs defaultValue="ledger" keepMounted={false}>
                <Tabs.List mb="sm">
                  <Tabs.Tab value="ledger">История бонусов</Tabs.Tab>
                  <Tabs.Tab value="orders">Заказы</Tabs.Tab>
                  <Tabs.Tab value="gifts">Подарочные карты</Tabs.Tab>
                </Tabs.List>
                <Tabs.Panel value="ledger">
                  <LedgerTable profileId={id} />
                </Tabs.Panel>
                <Tabs.Panel value="orders">
                  <OrdersTable profileId={id} />
                </Tabs.Panel>
                <Tabs.Panel value="gifts">
                  <GiftCardsTable cards={customer.giftCards} />
                </Tabs.Panel>
              </Tabs>
            </Grid.Col>
          </Grid>
        )}
      </Loaded>
    </Page>
  );
}
