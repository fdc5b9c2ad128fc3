import { sql, type SQL } from 'drizzle-orm';
import { array } from './database';

const FEW = 100;

/**
 * As in `id = ${anyId(ids)}`. PostgreSQL plans a statement anew on each call when it sees that an array is short,
 * which costs more than running it, so a subquery hides a short one. For a long one, a fresh plan is worth having.
 */
export function anyId(ids: readonly string[]): SQL {
  return ids.length <= FEW ? sql`any((select ${array(ids)}::uuid[])::uuid[])` : sql`any(${array(ids)})`;
}
