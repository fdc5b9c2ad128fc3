import type { Page } from '@lukoshko/core';

/** Reads a short list, such as stores or addresses, to its end. */
export async function allPages<Item>(
  list: (input: { query: { limit: number; cursor?: string } }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await list({ query: { limit: 100, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** Spread into TanStack's infinite query options to page through any list route. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | undefined => page.nextCursor ?? undefined,
};
