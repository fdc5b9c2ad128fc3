import type { Page } from '@lukoshko/core';
import { cache } from '../../api/cache';
import { categoryTreeQuery, type Branch } from '../../api/categories';
import { api } from '../../api/connection';

const PAGE_SIZE = 200;

/** Returns each category's product count including its descendants, by category id. */
function sumProductCounts(tree: Branch[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { trail, productCount } of tree) {
    for (const { id } of trail) counts.set(id, (counts.get(id) ?? 0) + productCount);
  }
  return counts;
}

/** Keeps the categories that match `q`, and their ancestors. */
async function filterTree(tree: Branch[], q: string): Promise<Branch[]> {
  const { items: matches } = await api.listAllCategories({ query: { q } });
  const matchedIds = new Set(matches.map(({ id }) => id));
  const visibleCategories = tree.filter(({ id }) => matchedIds.has(id)).flatMap(({ trail }) => trail);
  const visibleIds = new Set(visibleCategories.map(({ id }) => id));
  return tree.filter(({ id }) => visibleIds.has(id));
}

export async function listCategoryRows({ query }: { query: { q: string; cursor?: string } }): Promise<Page<Branch>> {
  // The first page refetches the tree, and later pages reuse it.
  const tree = await cache.fetchQuery({ ...categoryTreeQuery, staleTime: query.cursor ? Infinity : 0, retry: false });
  const productCounts = sumProductCounts(tree);
  const rows = query.q ? await filterTree(tree, query.q) : tree;
  const start = Number(query.cursor ?? 0);
  const end = start + PAGE_SIZE;
  return {
    items: rows.slice(start, end).map((branch) => ({ ...branch, productCount: productCounts.get(branch.id) ?? 0 })),
    nextCursor: end < rows.length ? String(end) : null,
  };
}
