import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { IconSearch } from '@tabler/icons-react';
import type { ReactNode } from 'react';

export const NOTHING_FOUND = { icon: 'search', text: 'Ничего не нашлось' } as const;

export function SearchBox({ label = 'Поиск', onSearch }: { label?: string; onSearch(text: string): void }): ReactNode {
  const search = useDebouncedCallback(onSearch, 250);
  return (
    <TextInput
      type="search"
      w={320}
      maxLength={100}
      aria-label={label}
      placeholder={label}
      leftSection={<IconSearch size={16} />}
      onChange={(event) => search(event.target.value.trim())}
    />
  );
}
