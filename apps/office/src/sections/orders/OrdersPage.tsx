import { formatCount, sumOf } from '@lukoshko/core';
import type { DeskQuery } from '@lukoshko/core/staff';
import { Button, Group } from '@mantine/core';
import { useThrottledCallback } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { cache } from '../../api/cache';
import { api } from '../../api/connection';
import { useLive } from '../../api/live';
import { Page } from '../../kit/Page';
import { PagedTable } from '../../kit/PagedTable';
import { SearchBox } from '../../kit/SearchBox';
import { useEmployee } from '../../shell/session';
import { orderColumns } from './columns';
import { LocationSelect } from './LocationSelect';
import { OrderDrawer } from './OrderDrawer';

type Queue = NonNullable<DeskQuery['status']>;

const QUEUES: [Queue, string][] = [
  ['open', 'В работе'],
  ['placed', 'Новые'],
  ['confirmed', 'Ждут сборки'],
  ['assembling', 'Собираем'],
  ['ready', 'К выдаче'],
  ['shipped', 'В пути'],
  ['delivered', 'Получены'],
  ['cancelled', 'Отменены'],
];
/** A busy chain changes many orders a second. */
const REFRESH_MS = 1000;

export default function OrdersPage(): ReactNode {
  const { storeId } = useEmployee();
  const navigate = useNavigate();
  const openId = useParams()['*'];
  const [queue, setQueue] = useState<Queue>('open');
  const [location, setLocation] = useState<string>();
  const [q, setQ] = useState('');

  const refresh = useThrottledCallback(() => cache.invalidateQueries({ queryKey: ['orders'] }), REFRESH_MS);
  useLive(({ type }) => (type === 'order' || type === 'open') && refresh());

  const { data: counts = {} } = useQuery({
    queryKey: ['orders', 'counts', location],
    queryFn: () => api.countDeskOrders({ query: { location } }),
  });
  const sizes = { ...counts, open: sumOf(Object.values(counts), (size) => size) };
  // A search looks everywhere that the employee may, whichever queue is open.
  const filter = q ? { q } : { status: queue, location };
  const { number, buyer, place, goods, total, status, step } = orderColumns;

  return (
    <Page
      title="Заказы"
      hint={q ? 'Ищем среди всех заказов' : 'Очередь обновляется сама'}
      actions={
        <>
          {!storeId && !q && <LocationSelect value={location} onChange={setLocation} />}
          <SearchBox label="Номер заказа, телефон или карта" onSearch={setQ} />
        </>
      }
    >
      {!q && (
        <Group gap={6} role="group" aria-label="Статус заказов">
          {QUEUES.filter(([name]) => !storeId || name !== 'shipped').map(([name, title]) => (
            <Button
              key={name}
              radius="xl"
              px="sm"
              variant={name === queue ? 'filled' : 'light'}
              color={name === queue ? 'primary' : 'neutral'}
              aria-pressed={name === queue}
              onClick={() => setQueue(name)}
            >
              {sizes[name] ? `${title} · ${formatCount(sizes[name])}` : title}
            </Button>
          ))}
        </Group>
      )}
      <PagedTable
        queryKey={['orders', 'list', filter]}
        load={(cursor) => api.listDeskOrders({ query: { ...filter, cursor } })}
        columns={[number, buyer, storeId ? goods : place, total, status, step]}
        onOpen={({ id }) => navigate(`/orders/${id}`)}
        empty={
          q
            ? { icon: 'search', text: 'Ничего не нашли. Введите номер заказа, телефон или номер карты целиком' }
            : { icon: 'done', text: 'Здесь пока пусто. Новые заказы появятся сами' }
        }
      />
      {openId && <OrderDrawer id={openId} onClose={() => navigate('/orders')} />}
    </Page>
  );
}
