import type { Page } from '@lukoshko/core';
import type { ProductRecord, ProductSearch, ProductSummary } from '@lukoshko/core/staff';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { found } from '../../db/errors';
import { newestFirst } from '../../db/paging';
import { products, variants } from '../catalogue/tables';
import { branchOf } from './categories';
import { hasWords } from './matching';

/** By title, brand or the start of a SKU. A pattern would take too long over every variant of the shop. */
export function matchesProduct(q: string): SQL | undefined {
  if (!q) return undefined;
  return sql`(${hasWords(q, [products.title, products.brand])}
              or products.id in (select product_id from variants where sku ^@ ${q} or sku ^@ ${q.toUpperCase()}))`;
}

const SHELVES = {
  shown: sql`not products.hidden`,
  hidden: sql`products.hidden`,
  no_age: sql`not products.hidden and age_min_months is null and age_max_months is null`,
};

export function findProducts(db: Db, { q, categoryId, only, ...page }: ProductSearch): Promise<Page<ProductSummary>> {
  const wanted = and(
    matchesProduct(q),
    categoryId ? sql`category_id in ${branchOf(categoryId)}` : undefined,
    only && SHELVES[only],
  );
  return newestFirst(page, products.seq, (older, take) =>
    db
      .select({
        ...getTableColumns(products),
        variants: sql<ProductSummary['variants']>`to_json(array(
          select json_build_object('id', v.id, 'sku', v.sku, 'attributes', v.attributes, 'price', v.price)
          from variants v where v.product_id = products.id and not v.hidden order by v.seq))`,
        forSale: sql<number>`(
          select coalesce(sum(greatest(s.on_hand - s.reserved, 0)), 0)::float8
          from variants v join stock s on s.variant_id = v.id
          where v.product_id = products.id and not v.hidden
            and s.location not in (select id::text from stores where closed))`,
      })
      .from(products)
      .where(and(older, wanted))
      .orderBy(desc(products.seq))
      .limit(take),
  );
}

export async function productRecord(db: Db, id: string): Promise<ProductRecord> {
  const product = found(await db.select().from(products).where(eq(products.id, id)));
  const own = await db
    .select({
      ...getTableColumns(variants),
      stock: sql<Record<string, number>>`(
        select coalesce(json_object_agg(location, on_hand), '{}') from stock where variant_id = variants.id)`,
    })
    .from(variants)
    .where(eq(variants.productId, id))
    .orderBy(variants.seq);
  return {
    ...product,
    variants: own,
    imported: product.externalId !== null,
    editedFields: [...new Set([product, ...own].flatMap((record) => record.editedFields))],
  };
}
