import { ONLINE } from '@lukoshko/core';
import { NOWHERE, type Warehouse } from '@lukoshko/core/staff';
import { Select, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { useStoreOptions } from '../../api/stores';
import { PagedTable } from '../../kit/PagedTable';

function LocationPicker({ id, title, location }: Warehouse): ReactNode {
  const stores = useStoreOptions();
  const saving = useMutation({
    mutationFn: (chosen: string) => api.mapWarehouse({ params: { id }, body: { location: chosen } }),
    meta: { done: 'Сохранили, переносим остатки' },
  });
  return (
    <Select
      aria-label={`Где продавать со склада «${title}»`}
      placeholder="Магазин закрыт"
      data={[{ value: ONLINE, label: 'Доставка' }, ...stores, { value: NOWHERE, label: 'Не продавать' }]}
      value={location}
      onChange={(chosen) => chosen && saving.mutate(chosen)}
    />
  );
}

export function Warehouses(): ReactNode {
  return (
    <Stack maw={860}>
      <Text size="sm">
        Сначала все остатки идут в доставку. Привяжите склад к магазину, и его товары можно будет забрать там. Для
        склада брака выберите «Не продавать».
      </Text>
      <PagedTable
        queryKey={['warehouses']}
        load={(cursor) => api.listWarehouses({ query: { cursor } })}
        columns={[
          { title: 'Склад', cell: ({ title }) => title },
          { title: 'Где продавать', cell: (warehouse) => <LocationPicker {...warehouse} /> },
        ]}
        empty={{ icon: 'store', text: 'Склады появятся здесь после первой загрузки остатков по складам' }}
      />
    </Stack>
  );
}
