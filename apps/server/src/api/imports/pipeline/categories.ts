import type { AgeRange } from '@lukoshko/core';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../../db/database';
import { categories } from '../../catalogue/tables';
import { idOf, type Contents } from '../readers/contents';
import { folded, oneLine } from '../readers/text';
import type { Change } from './bulk';

type Category = typeof categories.$inferSelect;

const MAX_DEPTH = 32;

export interface CategoryTree {
  /** By external id. */
  ids: Map<string, string>;
  changes: Change<Pick<Category, 'id' | 'externalId' | 'title' | 'parentId' | 'sort'>>[];
  /** The default age of the category, or of the nearest one above it that has one. */
  ageOf(id: string | null): AgeRange | undefined;
}

export const hasAge = (range: Partial<AgeRange>): boolean =>
  (range.ageMinMonths ?? range.ageMaxMonths ?? null) !== null;

/** The shop's tree as it will be with the files' categories in it. */
export async function planCategories(db: Db, contents: Contents): Promise<CategoryTree> {
  const stored = new Map((await db.select().from(categories)).map((row) => [row.id, row]));
  const nodes = new Map<string | null, CategoryTree['changes'][number]>();
  const ids = new Map<string, string>();
  const byTitle = new Map<string, string>();
  let sort = 0;
  for (const { id, externalId, title, parentId, sort: place } of stored.values()) {
    const before = { id, externalId, title, parentId, sort: place };
    nodes.set(id, { before, after: { ...before } });
    byTitle.set(`${parentId}/${folded(title)}`, id);
    if (externalId) ids.set(externalId, id);
    sort = Math.max(sort, place);
  }

  function lineOf(start: string | null): string[] {
    const line: string[] = [];
    for (let id = start; id && line.length < MAX_DEPTH; id = nodes.get(id)?.after.parentId ?? null) line.push(id);
    return line;
  }

  for (const [key, facts] of contents.categories) {
    if (ids.has(key)) continue;
    const namesake = facts.byTitle && byTitle.get(`${ids.get(facts.parentKey ?? '') ?? null}/${folded(facts.title)}`);
    const id = namesake || randomUUID();
    ids.set(key, id);
    if (namesake) continue;
    const after = { id, externalId: key, title: 'Без названия', parentId: null, sort: (sort += 1) };
    nodes.set(id, { before: undefined, after });
  }

  for (const [key, facts] of contents.categories) {
    const node = nodes.get(ids.get(key) ?? null)?.after;
    if (node?.externalId !== key) continue;
    const edited = stored.get(node.id)?.editedFields ?? [];
    if (!edited.includes('title')) node.title = oneLine(facts.title, 120) || node.title;
    if (edited.includes('parentId')) continue;
    const above = lineOf(ids.get(facts.parentKey ?? '') ?? null);
    node.parentId = above.includes(node.id) || above.length === MAX_DEPTH ? null : (above[0] ?? null);
    if (facts.parentKey && !node.parentId) contents.note(facts, 'unknown_parent', node.title, idOf(facts.parentKey));
  }

  function ageOf(categoryId: string | null): AgeRange | undefined {
    const aged = lineOf(categoryId)
      .flatMap((id) => stored.get(id) ?? [])
      .find(hasAge);
    return aged && { ageMinMonths: aged.ageMinMonths, ageMaxMonths: aged.ageMaxMonths };
  }
  return { ids, changes: [...nodes.values()], ageOf };
}
