import type { Attributes, Page, PageQuery } from '@lukoshko/core';
import type { ImportProblem, ImportRun } from '@lukoshko/core/staff';
import { desc, eq, sql } from 'drizzle-orm';
import { rows, type Db } from '../../db/database';
import { found } from '../../db/errors';
import { byOffset, newestFirst } from '../../db/paging';
import { imports } from './tables';

type Summary = Omit<ImportRun, 'createdAt'> & { createdAt: Date };

const { id, seq, origin, status, fileNames, supplier, percent, priceTypes, report, failure, createdAt } = imports;
const missing = sql<number>`cardinality(missing_ids)`;
const summary = {
  id,
  seq,
  origin,
  status,
  fileNames,
  supplier,
  percent,
  priceTypes,
  report,
  failure,
  createdAt,
  missing,
};

export function listImports(db: Db, query: PageQuery): Promise<Page<Summary>> {
  return newestFirst(query, seq, (older, take) =>
    db.select(summary).from(imports).where(older).orderBy(desc(seq)).limit(take),
  );
}

export async function importById(db: Db, importId: string): Promise<Summary> {
  return found(await db.select(summary).from(imports).where(eq(id, importId)));
}

export async function listProblems(
  db: Db,
  importId: string,
  query: PageQuery,
): Promise<Page<ImportProblem & { id: string }>> {
  const { problems } = found(await db.select({ problems: imports.problems }).from(imports).where(eq(id, importId)));
  return byOffset(query, async (skip, take) =>
    problems.slice(skip, skip + take).map((problem, index) => ({ ...problem, id: String(skip + index) })),
  );
}

interface MissingVariant {
  id: string;
  title: string;
  sku: string;
  attributes: Attributes;
}

export async function listMissing(db: Db, importId: string, query: PageQuery): Promise<Page<MissingVariant>> {
  await importById(db, importId);
  return byOffset(query, (skip, take) =>
    rows<MissingVariant>(
      db,
      sql`select v.id, p.title, v.sku, v.attributes
          from (select unnest(missing_ids) as id from imports where id = ${importId} offset ${skip} limit ${take}) page
          join variants v using (id) join products p on p.id = v.product_id order by v.seq`,
    ),
  );
}

export function listSuppliers(db: Db, query: PageQuery): Promise<Page<{ name: string }>> {
  return byOffset(query, (skip, take) =>
    rows<{ name: string }>(
      db,
      sql`select distinct supplier as name from imports where supplier is not null and status = 'done'
          order by 1 offset ${skip} limit ${take}`,
    ),
  );
}
