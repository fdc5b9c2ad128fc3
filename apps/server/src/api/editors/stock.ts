import { ONLINE, Refusal, type Page } from '@lukoshko/core';
import type { RecordQuery, StockRecord } from '@lukoshko/core/staff';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { found } from '../../db/errors';
import { byOffset } from '../../db/paging';
import type { StaffCaller } from '../auth/callers';
import { products, stock, variants } from '../catalogue/tables';
import { stores } from '../stores/tables';
import type { GoodsEdit } from './goods-edit';
import { matchesProduct } from './product-queries';

/** The location, if this employee may see and correct its stock. */
export function allowedLocation(caller: StaffCaller, location: string): string {
  if (caller.role === 'store' && caller.storeId !== location) throw new Refusal('forbidden');
  return location;
}

export function findStock(db: Db, location: string, { q, ...page }: RecordQuery): Promise<Page<StockRecord>> {
  return byOffset(page, (skip, take) =>
    db
      .select({
        ...getTableColumns(variants),
        title: products.title,
        photos: products.photos,
        onHand: sql<number>`coalesce(${stock.onHand}, 0)`,
        reserved: sql<number>`coalesce(${stock.reserved}, 0)`,
      })
      .from(products)
      .innerJoin(variants, eq(variants.productId, products.id))
      .leftJoin(stock, and(eq(stock.variantId, variants.id), eq(stock.location, location)))
      .where(matchesProduct(q))
      .orderBy(desc(products.seq), variants.seq)
      .offset(skip)
      .limit(take),
  );
}

/** Sets what is on hand. What is reserved belongs to orders, and stays. */
export async function setOnHand(
  { tx, record }: GoodsEdit,
  variant: { id: string; productId: string; sku: string },
  location: string,
  onHand: number,
): Promise<void> {
  if (location !== ONLINE) found(await tx.select().from(stores).where(eq(stores.id, location)));
  const [level] = await tx
    .select()
    .from(stock)
    .where(and(eq(stock.variantId, variant.id), eq(stock.location, location)))
    .for('no key update');
  const onHandBefore = level?.onHand ?? 0;
  if (onHandBefore === onHand) return;
  await tx
    .insert(stock)
    .values({ variantId: variant.id, location, onHand })
    .onConflictDoUpdate({ target: [stock.variantId, stock.location], set: { onHand } });
  await record('stock_change', variant.productId, { sku: variant.sku, location, onHandBefore, onHand });
}
