import { formatGoods } from '@lukoshko/core';
import { agesForm, type ProductSummary } from '@lukoshko/core/staff';
import { Button, Checkbox, Group, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useCategoryTree } from '../../api/categories';
import { api } from '../../api/connection';
import { AgeFields } from '../../kit/AgeFields';
import { Form } from '../../kit/Form';
import { Page } from '../../kit/Page';
import { PagedTable } from '../../kit/PagedTable';
import { Pictured } from '../../kit/Pictured';
import { NOTHING_FOUND, SearchBox } from '../../kit/SearchBox';
import { CategoryFilter } from '../products/CategoryFilter';

export default function NoAgePage(): ReactNode {
  const tree = useCategoryTree();
  const [filter, setFilter] = useState<{ q?: string; categoryId?: string }>({});
  const [chosen, setChosen] = useState<string[]>([]);
  const [asking, dialog] = useDisclosure();

  /** Goods that a new filter hides must not stay chosen unseen. */
  function narrow(change: typeof filter): void {
    setFilter({ ...filter, ...change });
    setChosen([]);
  }

  function tick(products: ProductSummary[], label: ReactNode): ReactNode {
    const ids = products.map(({ id }) => id);
    const checked = ids.every((id) => chosen.includes(id));
    const others = chosen.filter((id) => !ids.includes(id));
    return (
      <Checkbox
        radius="sm"
        styles={{ body: { alignItems: 'center' } }}
        label={label}
        checked={checked}
        onChange={() => setChosen(checked ? others : [...others, ...ids])}
      />
    );
  }

  return (
    <Page title="Товары без возраста" hint="Они есть в каталоге и в поиске, но не попадают в подборки для ребёнка">
      <Group gap="sm">
        <SearchBox label="Название, бренд или артикул" onSearch={(q) => narrow({ q })} />
        <CategoryFilter onChange={(categoryId) => narrow({ categoryId })} />
      </Group>
      <PagedTable
        queryKey={['no-age', filter]}
        load={(cursor) => api.findProducts({ query: { ...filter, only: 'no_age', limit: 100, cursor } })}
        above={(products) => (
          <Group
            justify="space-between"
            pl="md"
            py={4}
            pos="sticky"
            top="var(--app-shell-header-height)"
            bg="white"
            style={{ zIndex: 2 }}
          >
            {tick(products, 'Выбрать все показанные')}
            <Button disabled={chosen.length === 0} onClick={dialog.open}>
              Указать возраст{chosen.length > 0 && ` · ${formatGoods(chosen.length)}`}
            </Button>
          </Group>
        )}
        columns={[
          {
            title: 'Товар',
            cell: (product) =>
              tick([product], <Pictured photo={product.photos[0]} title={product.title} caption={product.brand} />),
          },
          { title: 'Категория', cell: (product) => tree.find(({ id }) => id === product.categoryId)?.path ?? '—' },
        ]}
        empty={filter.q || filter.categoryId ? NOTHING_FOUND : { icon: 'done', text: 'Возраст указан у всех товаров' }}
      />
      {asking && (
        <Modal opened title={`Возраст: ${formatGoods(chosen.length)}`} onClose={dialog.close}>
          <Form
            schema={agesForm}
            initial={{}}
            done="Возраст указан"
            submit={async (ages) => {
              await api.setProductAges({ body: { ...ages, productIds: chosen } });
              dialog.close();
              setChosen([]);
            }}
          >
            <AgeFields hint="Одну из границ можно не указывать" />
          </Form>
        </Modal>
      )}
    </Page>
  );
}
