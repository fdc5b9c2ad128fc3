import { categoryForm } from '@lukoshko/core/staff';
import { sql, type SQL } from 'drizzle-orm';
import { rows } from '../../db/database';
import { categories } from '../catalogue/tables';
import { editedAfter } from './edited-fields';
import { recordEditor, refusalAt } from './records';

/** The ids of a category and of all beneath it, as a subquery. */
export function branchOf(categoryId: string): SQL {
  return sql`(with recursive branch as (
                select ${categoryId}::uuid as id
                union select child.id from categories child join branch on child.parent_id = branch.id)
              select id from branch)`;
}

export const categoryEditor = recordEditor({
  table: categories,
  form: categoryForm,
  searchIn: [categories.title],
  order: [categories.sort, categories.title],
  counts: { productCount: sql<number>`(select count(*)::int from products where category_id = categories.id)` },
  inUse: 'category_in_use',
  async prepare({ tx, id, before, form }) {
    if (!before) return {};
    const cycle = await rows(tx, sql`select where ${form.parentId}::uuid in ${branchOf(id)}`);
    if (cycle.length > 0) throw refusalAt('parentId', 'category_cycle');
    return { editedFields: editedAfter(before, form) };
  },
});
