import { ONLINE } from '@lukoshko/core';
import { Select } from '@mantine/core';
import type { ReactNode } from 'react';
import { useStoreOptions } from '../../api/stores';

const EVERYWHERE = 'all';

interface Props {
  value: string | undefined;
  onChange(location: string | undefined): void;
}

export function LocationSelect({ value = EVERYWHERE, onChange }: Props): ReactNode {
  const stores = useStoreOptions();
  return (
    <Select
      w={240}
      aria-label="Магазин или доставка"
      allowDeselect={false}
      data={[{ value: EVERYWHERE, label: 'Вся сеть' }, { value: ONLINE, label: 'Доставка' }, ...stores]}
      value={value}
      onChange={(next) => onChange(next && next !== EVERYWHERE ? next : undefined)}
    />
  );
}
