import type { CategoryRecord } from '@lukoshko/core/staff';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from './connection';

export interface Branch extends CategoryRecord {
  /** From the root down to the category itself. */
  trail: CategoryRecord[];
  /** «Одежда › Комбинезоны». */
  path: string;
}

/** Mantine renders every option, so `limit` caps them; the rest are found by typing. */
export const CATEGORY_SELECT_PROPS = { searchable: true, clearable: true, limit: 300 };

/** Returns all categories in depth-first order. */
async function loadCategoryTree(): Promise<Branch[]> {
  const { items: categories } = await api.listAllCategories();
  const childrenByParentId = new Map<string | null, CategoryRecord[]>();
  for (const category of categories) {
    const siblings = childrenByParentId.get(category.parentId) ?? [];
    siblings.push(category);
    childrenByParentId.set(category.parentId, siblings);
  }
  function listDescendants(ancestors: CategoryRecord[]): Branch[] {
    const children = childrenByParentId.get(ancestors.at(-1)?.id ?? null) ?? [];
    return children.flatMap((category) => {
      const trail = [...ancestors, category];
      return [{ ...category, trail, path: trail.map(({ title }) => title).join(' › ') }, ...listDescendants(trail)];
    });
  }
  return listDescendants([]);
}

export const categoryTreeQuery = queryOptions({ queryKey: ['category-tree'], queryFn: loadCategoryTree });

export function useCategoryTree(): Branch[] {
  return useQuery(categoryTreeQuery).data ?? [];
}

export function branchOption({ id, path }: Branch): { value: string; label: string } {
  return { value: id, label: path };
}
