import { formatCount, ONLINE } from '@lukoshko/core';
import { stockForm, type StockRecord } from '@lukoshko/core/staff';
import { Badge, Group, Modal, Select } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { useLocationOptions } from '../../api/locations';
import { NumberField } from '../../kit/fields';
import { Form } from '../../kit/Form';
import { Page } from '../../kit/Page';
import { PagedTable, type Column } from '../../kit/PagedTable';
import { Pictured } from '../../kit/Pictured';
import { NOTHING_FOUND, SearchBox } from '../../kit/SearchBox';
import { useEmployee } from '../../shell/session';
import { variantTitle } from '../products/variant-title';

function goods(row: StockRecord): ReactNode {
  return <Pictured photo={row.photos[0]} title={row.title} caption={variantTitle(row)} />;
}

function forSale({ onHand, reserved }: StockRecord): ReactNode {
  if (onHand < reserved) return <Badge color="error">На заказы не хватает {reserved - onHand} шт.</Badge>;
  return onHand > reserved ? <Badge>{formatCount(onHand - reserved)} шт.</Badge> : <Badge color="neutral">Нет</Badge>;
}

const COLUMNS: Column<StockRecord>[] = [
  { title: 'Товар', cell: goods },
  { title: 'Всего на месте', cell: (row) => formatCount(row.onHand), align: 'right' },
  { title: 'Отложено для заказов', cell: (row) => row.reserved || '—', align: 'right' },
  { title: 'В продаже', cell: forSale, align: 'right' },
];

export default function StockPage(): ReactNode {
  const { storeId } = useEmployee();
  const locations = useLocationOptions();
  const [location, setLocation] = useState(storeId ?? ONLINE);
  const [q, setQ] = useState('');
  const [counting, setCounting] = useState<StockRecord>();
  const close = (): void => setCounting(undefined);
  return (
    <Page title="Остатки" hint="Нажмите на товар, чтобы исправить количество">
      <Group gap="sm">
        <SearchBox label="Название, бренд или артикул" onSearch={setQ} />
        {storeId ? (
          <Badge size="lg" color="family">
            {locations.find(({ value }) => value === storeId)?.label ?? 'Ваш магазин'}
          </Badge>
        ) : (
          <Select
            w={320}
            aria-label="Склад или магазин"
            data={locations}
            value={location}
            searchable
            onChange={(next) => setLocation(next ?? location)}
          />
        )}
      </Group>
      <PagedTable
        // Another location's figures must not linger while these load.
        key={location}
        queryKey={['stock', location, q]}
        load={(cursor) => api.findStock({ params: { location }, query: { q, cursor } })}
        columns={COLUMNS}
        onOpen={(row) => setCounting(row)}
        empty={q ? NOTHING_FOUND : { icon: 'parcel', text: 'Остатки появятся, когда в каталоге будут товары' }}
      />
      {counting && (
        <Modal opened title="Исправить остаток" onClose={close}>
          <Form
            schema={stockForm}
            initial={{ onHand: counting.onHand }}
            done="Остаток исправлен"
            submit={(body) => api.setStock({ params: { location, variantId: counting.id }, body }).then(close)}
          >
            {goods(counting)}
            <NumberField
              name="onHand"
              label="Всего на месте, штук"
              description="Считайте вместе с тем, что отложено для заказов"
              allowDecimal={false}
              allowNegative={false}
              data-autofocus
              onFocus={({ target }) => target.select()}
            />
          </Form>
        </Modal>
      )}
    </Page>
  );
}
