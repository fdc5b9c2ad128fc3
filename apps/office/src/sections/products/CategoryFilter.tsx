import { Select } from '@mantine/core';
import type { ReactNode } from 'react';
import { branchOption, useCategoryTree } from '../../api/categories';

export function CategoryFilter({ onChange }: { onChange(categoryId: string | undefined): void }): ReactNode {
  return (
    <Select
      w={280}
      aria-label="Отбор по категории"
      placeholder="Все категории"
      data={useCategoryTree().map(branchOption)}
      searchable
      clearable
      onChange={(id) => onChange(id ?? undefined)}
    />
  );
}
