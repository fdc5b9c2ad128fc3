import type { ProductSummary } from '@lukoshko/core/staff';
import { Combobox, TextInput, useCombobox } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { IconSearch } from '@tabler/icons-react';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { Pictured } from '../../kit/Pictured';

export function ProductPicker({
  takenIds,
  onPick,
}: {
  takenIds: string[];
  onPick(product: ProductSummary): void;
}): ReactNode {
  const list = useCombobox();
  const [typed, setTyped] = useState('');
  const [q] = useDebouncedValue(typed, 250);
  const { data, isFetching } = useQuery({
    queryKey: ['product-picker', q],
    queryFn: () => api.findProducts({ query: { q, only: 'shown', limit: 50 } }),
    placeholderData: keepPreviousData,
  });
  const offered = data?.items.filter(({ id }) => !takenIds.includes(id)) ?? [];
  return (
    <Combobox
      store={list}
      keepMounted={false}
      onOptionSubmit={(picked) => {
        offered.filter(({ id }) => id === picked).forEach(onPick);
        list.closeDropdown();
      }}
    >
      <Combobox.Target>
        <TextInput
          flex={1}
          label="Добавить товар"
          placeholder="Название, бренд или артикул"
          maxLength={100}
          leftSection={<IconSearch size={16} />}
          value={typed}
          onChange={({ target }) => {
            setTyped(target.value);
            list.openDropdown();
          }}
          // Enter in a search box must not save the deal.
          onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
          onClick={() => list.openDropdown()}
          onBlur={() => list.closeDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown>
        <Combobox.Options mah={280} style={{ overflowY: 'auto' }} aria-label="Найденные товары">
          {offered.map(({ id, photos, title, brand }) => (
            <Combobox.Option key={id} value={id}>
              <Pictured photo={photos[0]} title={title} caption={brand} />
            </Combobox.Option>
          ))}
          {offered.length === 0 && <Combobox.Empty>{isFetching ? 'Ищем…' : 'Ничего не найдено'}</Combobox.Empty>}
        </Combobox.Options>
      </Combobox.Dropdown>
    </Combobox>
  );
}
