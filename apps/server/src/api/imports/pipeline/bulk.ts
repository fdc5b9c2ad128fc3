import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { isDeepStrictEqual } from 'node:util';
import type { Tx } from '../../../db/database';

export interface Change<Fields> {
  before: Fields | undefined;
  after: Fields;
}

export const isChange = ({ before, after }: Change<unknown>): boolean => !isDeepStrictEqual(before, after);

/** Writes the records that differ, as one JSON parameter: the query builder takes far longer over thousands of rows. */
export async function writeChanges<Table extends PgTable>(
  tx: Tx,
  table: Table,
  changes: Change<Partial<Table['$inferSelect']> & { id: string }>[],
): Promise<void> {
  const real = changes.filter(isChange);
  const names = Object.keys(real[0]?.after ?? {});
  const columns = getTableColumns(table);
  const list = (item: (name: string) => string): SQL => sql.raw(names.map(item).join(', '));
  const given = (some: typeof real): SQL =>
    sql`json_to_recordset(${JSON.stringify(some.map(({ after }) => after))})
        as given(${list((name) => `"${name}" ${columns[name]?.getSQLType()}`)})`;

  const added = real.filter(({ before }) => !before);
  if (added.length > 0)
    await tx.execute(sql`insert into ${table} (${list(toSnakeCase)}) select * from ${given(added)}`);
  const changed = real.filter(({ before }) => before);
  if (changed.length > 0)
    await tx.execute(
      sql`update ${table} t set ${list((name) => `${toSnakeCase(name)} = given."${name}"`)}
          from ${given(changed)} where t.id = given.id`,
    );
}
