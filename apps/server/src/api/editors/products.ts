import { Refusal, type AgeRange } from '@lukoshko/core';
import {
  agesAreInOrder,
  changedFields,
  type ProductChange,
  type ProductForm,
  type VariantChange,
} from '@lukoshko/core/staff';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { array, rows } from '../../db/database';
import { found, isMissingReference } from '../../db/errors';
import { products, variants } from '../catalogue/tables';
import { editedAfter } from './edited-fields';
import type { GoodsEdit } from './goods-edit';
import { refusalAt } from './records';
import { setOnHand } from './stock';

/** Order lines point to their variants, so the database itself keeps ordered goods. */
function refuseIfOrdered(error: unknown): never {
  throw isMissingReference(error) ? new Refusal('goods_ordered') : error;
}

/** Adds or changes a variant, and names the fields that changed. */
async function saveVariant(edit: GoodsEdit, productId: string, change: VariantChange): Promise<string[]> {
  const { tx, record } = edit;
  const { id, stock = {}, ...fields } = change;
  const variant = found(
    id
      ? await tx
          .select()
          .from(variants)
          .where(and(eq(variants.id, id), eq(variants.productId, productId)))
          .for('no key update')
      : await tx
          .insert(variants)
          .values({ ...fields, productId })
          .returning(),
  );
  const changed = changedFields(variant, fields);
  await tx
    .update(variants)
    .set({ ...changed, editedFields: editedAfter(variant, changed) })
    .where(eq(variants.id, variant.id));
  if (changed.price !== undefined)
    await record('product_change', productId, { sku: variant.sku, priceBefore: variant.price, price: changed.price });
  for (const [location, onHand] of Object.entries(stock)) await setOnHand(edit, variant, location, onHand);
  return id ? Object.keys(changed) : ['variants'];
}

async function requireVariant({ tx }: GoodsEdit, productId: string): Promise<void> {
  if ((await tx.$count(variants, eq(variants.productId, productId))) === 0) throw new Refusal('variant_required');
}

export async function addProduct(
  edit: GoodsEdit,
  id: string,
  { variants: wanted, ...fields }: ProductForm,
): Promise<void> {
  await edit.tx.insert(products).values({ ...fields, id });
  await edit.record('product_change', id, { change: 'created', title: fields.title });
  for (const variant of wanted) await saveVariant(edit, id, variant);
  await requireVariant(edit, id);
}

export async function changeProduct(edit: GoodsEdit, id: string, change: ProductChange): Promise<void> {
  const { tx, record } = edit;
  const { variants: wanted = [], removedVariantIds = [], ...fields } = change;
  const before = found(await tx.select().from(products).where(eq(products.id, id)).for('no key update'));
  const changed = changedFields(before, fields);
  if (!agesAreInOrder({ ...before, ...changed })) throw refusalAt('ageMaxMonths', 'ages_out_of_order');
  await tx
    .update(products)
    .set({ ...changed, editedFields: editedAfter(before, changed) })
    .where(eq(products.id, id));

  const touched = new Set(Object.keys(changed));
  for (const variant of wanted) for (const field of await saveVariant(edit, id, variant)) touched.add(field);
  if (removedVariantIds.length > 0) {
    await tx
      .delete(variants)
      .where(and(eq(variants.productId, id), inArray(variants.id, removedVariantIds)))
      .catch(refuseIfOrdered);
    await requireVariant(edit, id);
    touched.add('variants');
  }
  // Each new price has had an entry of its own.
  touched.delete('price');
  if (touched.size > 0) await record('product_change', id, { title: before.title, fields: [...touched].join() });
}

export async function removeProduct({ tx, record }: GoodsEdit, id: string): Promise<void> {
  const { title } = found(await tx.delete(products).where(eq(products.id, id)).returning().catch(refuseIfOrdered));
  await record('product_change', id, { change: 'deleted', title });
}

export async function handBackToImports({ tx, record }: GoodsEdit, id: string): Promise<void> {
  const { title } = found(await tx.update(products).set({ editedFields: [] }).where(eq(products.id, id)).returning());
  await tx.update(variants).set({ editedFields: [] }).where(eq(variants.productId, id));
  await record('product_change', id, { change: 'handed_back', title });
}

export async function setAges({ tx, record }: GoodsEdit, productIds: string[], ages: AgeRange): Promise<void> {
  const chosen = await tx
    .select()
    .from(products)
    .where(sql`id = any(${array(productIds)})`)
    .orderBy(products.id)
    .for('no key update');
  const edits = chosen.map((product) => ({ id: product.id, edited: editedAfter(product, ages) }));
  await rows(
    tx,
    sql`update products p
        set age_min_months = ${ages.ageMinMonths}, age_max_months = ${ages.ageMaxMonths}, edited_fields = given.edited
        from json_to_recordset(${JSON.stringify(edits)}) as given(id uuid, edited text[]) where p.id = given.id`,
  );
  await record('product_change', undefined, { fields: 'ageMinMonths', products: chosen.length });
}
