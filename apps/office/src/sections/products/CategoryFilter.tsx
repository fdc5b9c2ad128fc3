import { Select } from '@mantine/core';
import type { ReactNode } from 'react';
import { branchOption, CATEGORY_SELECT_PROPS, useCategoryTree } from '../../api/categories';

export function CategoryFilter({ onChange }: { onChange(categoryId: string | undefined): void }): ReactNode {
  return (
    <Select
      w={280}
      aria-label="Отбор по категории"
      placeholder="Все категории"
      data={useCategoryTree().map(branchOption)}
      {...CATEGORY_SELECT_PROPS}
      onChange={(id) => onChange(id ?? undefined)}
    />
  );
}
