import { allPages } from '@lukoshko/client';
import type { CategoryRecord } from '@lukoshko/core/staff';
import { useQuery } from '@tanstack/react-query';
import { api } from './connection';

export interface Branch extends CategoryRecord {
  /** From the root down to the category itself. */
  trail: CategoryRecord[];
  /** «Одежда › Комбинезоны». */
  path: string;
}

/** Every category, each followed by those beneath it. */
export async function loadCategoryTree(): Promise<Branch[]> {
  const all = await allPages(api.findCategories);
  const beneath = (above: CategoryRecord[]): Branch[] =>
    all
      .filter((category) => category.parentId === (above.at(-1)?.id ?? null))
      .flatMap((category) => {
        const trail = [...above, category];
        return [{ ...category, trail, path: trail.map(({ title }) => title).join(' › ') }, ...beneath(trail)];
      });
  return beneath([]);
}

export function useCategoryTree(): Branch[] {
  return useQuery({ queryKey: ['category-tree'], queryFn: loadCategoryTree }).data ?? [];
}

export function branchOption({ id, path }: Branch): { value: string; label: string } {
  return { value: id, label: path };
}
