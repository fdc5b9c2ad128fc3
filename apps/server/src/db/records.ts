import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

// For a wide table the query builder costs more than the query. These derive the SQL from the table once.

/** A table's columns under their property names, for `rows`. */
export function columnsOf(table: PgTable): SQL {
  const columns = Object.entries(getTableColumns(table)).map(
    // The driver would hand a bigint over as text.
    ([key, column]) => `${toSnakeCase(key)}${column.getSQLType() === 'bigint' ? '::float8' : ''} as "${key}"`,
  );
  return sql.raw(columns.join(', '));
}

/** An insert whose text is the same for any number of records. Columns that have a default always take it. */
export function inserterOf<Table extends PgTable>(table: Table): (records: Table['$inferInsert'][]) => SQL {
  const given = Object.entries(getTableColumns(table)).filter(([, column]) => !column.hasDefault);
  const names = sql.raw(given.map(([key]) => toSnakeCase(key)).join(', '));
  const shape = sql.raw(given.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(', '));
  return (records) =>
    sql`insert into ${table} (${names}) select * from json_to_recordset(${JSON.stringify(records)}) as given(${shape})`;
}
