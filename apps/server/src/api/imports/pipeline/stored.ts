import { sql } from 'drizzle-orm';
import { array, rows, type Db } from '../../../db/database';
import type { products, variants } from '../../catalogue/tables';
import type { Goods } from './goods';
import { slotOf, type Handovers } from './handovers';

type Shared = 'id' | 'externalId' | 'editedFields' | 'hidden';
export type StoredProduct = Pick<
  typeof products.$inferSelect,
  Shared | 'categoryId' | 'title' | 'brand' | 'description' | 'importedSku' | 'ageMinMonths' | 'ageMaxMonths'
>;
export type StoredVariant = Pick<
  typeof variants.$inferSelect,
  Shared | 'productId' | 'sku' | 'attributes' | 'price' | 'oldPrice' | 'absent' | 'warehouseUnits'
>;

export interface Level {
  variantId: string;
  location: string;
  onHand: number;
}

/** What the shop has now of a batch of goods. */
export interface Stored {
  products: Map<string, StoredProduct>;
  /** By external id. */
  variants: Map<string | null, StoredVariant>;
  levels: Map<string, Level>;
  handedOver: Map<string, number>;
  pictures: Map<string, string[]>;
}

export async function loadStored(db: Db, batch: Goods[], handovers: Handovers, locking: boolean): Promise<Stored> {
  const lock = locking ? sql`for no key update` : sql``;
  const shared = sql`id, external_id as "externalId", edited_fields as "editedFields", hidden`;
  const productIds = array(batch.flatMap(({ id }) => id ?? []));
  const products = await rows<StoredProduct>(
    db,
    sql`select ${shared}, category_id as "categoryId", title, brand, description, imported_sku as "importedSku",
               age_min_months as "ageMinMonths", age_max_months as "ageMaxMonths"
        from products where id = any(${productIds}) order by id ${lock}`,
  );
  const keys = array(batch.flatMap(({ offers }) => offers.map(({ key }) => key)));
  const variants = await rows<StoredVariant>(
    db,
    // Left to choose, the planner reads the whole table for a list this long.
    sql`select v.* from unnest(${keys}::text[]) key, lateral (
          select ${shared}, product_id as "productId", sku, attributes, price, old_price as "oldPrice", absent,
                 warehouse_units as "warehouseUnits"
          from variants where external_id = key limit 1 ${lock}) v`,
  );
  const pictures = await rows<{ id: string; addresses: string[] }>(
    db,
    sql`select product_id as id, json_agg(address order by position) as addresses
        from import_pictures where product_id = any(${productIds}) group by product_id`,
  );
  const variantIds = variants.map(({ id }) => id);
  const levels = await rows<Level>(
    db,
    sql`select variant_id as "variantId", location, on_hand as "onHand"
        from stock where variant_id = any(${array(variantIds)}) order by variant_id, location ${lock}`,
  );
  return {
    products: new Map(products.map((product) => [product.id, product])),
    variants: new Map(variants.map((variant) => [variant.externalId, variant])),
    levels: new Map(levels.map((level) => [slotOf(level.variantId, level.location), level])),
    // Read once the stock is locked, so that a handover is either counted here or made afterwards.
    handedOver: await handovers(db, variantIds),
    pictures: new Map(pictures.map(({ id, addresses }) => [id, addresses])),
  };
}
