import { formatAgeRange, formatCount, formatMoney } from '@lukoshko/core';
import type { ProductSearch, ProductSummary } from '@lukoshko/core/staff';
import { Badge, Select } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useCategoryTree } from '../../api/categories';
import { api } from '../../api/connection';
import { optionsOf } from '../../kit/fields';
import { Page } from '../../kit/Page';
import { Pictured } from '../../kit/Pictured';
import { RecordEditor } from '../../kit/RecordEditor';
import { CategoryFilter } from './CategoryFilter';
import { BLANK_PRODUCT, changesOf, draftOf, draftSchema, productOf } from './draft';
import { ProductFields } from './ProductFields';

const SHELVES = optionsOf({ shown: 'Не скрытые', hidden: 'Скрытые' });

const pricesOf = (product: ProductSummary): number[] => product.variants.flatMap(({ price }) => price ?? []);

function priceRange(prices: number[]): string {
  if (prices.length === 0) return '—';
  return `${new Set(prices).size > 1 ? 'от ' : ''}${formatMoney(Math.min(...prices))}`;
}

function stateOf(product: ProductSummary): ReactNode {
  if (product.hidden || product.variants.length === 0) return <Badge color="neutral">Скрыт</Badge>;
  if (pricesOf(product).length === 0) return <Badge color="bonus">Нет цены</Badge>;
  return product.forSale > 0 ? <Badge>В продаже</Badge> : <Badge color="bonus">Закончился</Badge>;
}

export default function ProductsPage(): ReactNode {
  const tree = useCategoryTree();
  const [categoryId, setCategoryId] = useState<string>();
  const [only, setOnly] = useState<ProductSearch['only']>();
  return (
    <Page title="Товары" hint="Всё, что вы сохраните, сразу появится в приложении">
      <RecordEditor
        queryKey={['products', categoryId, only]}
        icon="bear"
        titles={{ add: 'Новый товар', edit: 'Товар' }}
        searchLabel="Название, бренд или артикул"
        filters={
          <>
            <CategoryFilter onChange={setCategoryId} />
            <Select
              w={160}
              aria-label="Видимость"
              placeholder="Все товары"
              data={SHELVES}
              clearable
              onChange={(shelf) => setOnly((shelf ?? undefined) as typeof only)}
            />
          </>
        }
        width={940}
        list={({ query }) => api.findProducts({ query: { ...query, categoryId, only } })}
        schema={draftSchema}
        blank={{ ...BLANK_PRODUCT, categoryId: categoryId ?? null }}
        load={({ id }) => api.openProduct({ params: { id } }).then(draftOf)}
        create={({ body }) => api.createProduct({ body: productOf(body) })}
        update={({ params, body }, opened) => api.updateProduct({ params, body: changesOf(opened, body) })}
        remove={api.deleteProduct}
        columns={[
          {
            title: 'Товар',
            cell: ({ photos, title, brand }) => <Pictured photo={photos[0]} title={title} caption={brand} />,
          },
          { title: 'Категория', cell: (product) => tree.find(({ id }) => id === product.categoryId)?.title ?? '—' },
          { title: 'Возраст', cell: (product) => formatAgeRange(product) ?? '—' },
          { title: 'Цена', cell: (product) => priceRange(pricesOf(product)), align: 'right', nowrap: true },
          { title: 'Штук', cell: (product) => formatCount(product.forSale), align: 'right' },
          { title: 'Статус', cell: stateOf },
        ]}
      >
        <ProductFields />
      </RecordEditor>
    </Page>
  );
}
