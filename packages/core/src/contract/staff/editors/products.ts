import { z } from 'zod';
import { MANAGERS, STORE_STAFF } from '../../../rules/roles';
import { attributesSchema, ONLINE } from '../../catalogue';
import { ageMonths, anyText, byId, id, pageOf, text } from '../../fields';
import { route } from '../../route';
import {
  ageRangeFields,
  ageRangeShape,
  AGES_FAULT,
  agesAreInOrder,
  ownPicture,
  priceOrNone,
  recordQuery,
} from './records';

const MAX_VARIANTS = 500;
export const MAX_PRODUCT_PHOTOS = 30;

const stockLocation = z.union([z.literal(ONLINE), id]);
const onHand = z.int().min(0).max(1_000_000);
export const stockForm = z.object({ onHand });

const variantChange = z
  .object({
    /** Left out for a new variant. */
    id,
    sku: anyText(200),
    attributes: z
      .record(text(200), text(500))
      .refine((attributes) => Object.keys(attributes).length <= 50, 'Слишком много свойств'),
    price: priceOrNone,
    oldPrice: priceOrNone,
    hidden: z.boolean(),
    /** Units on hand by location. Locations left out stay as they are. */
    stock: z.record(stockLocation, onHand),
  })
  .partial();
export type VariantChange = z.output<typeof variantChange>;

const productFields = z
  .object({
    title: text(500),
    categoryId: id.nullable(),
    brand: anyText(200),
    description: anyText(20_000),
    ageMinMonths: ageMonths.nullable(),
    ageMaxMonths: ageMonths.nullable(),
    photos: z.array(ownPicture).max(MAX_PRODUCT_PHOTOS),
    hidden: z.boolean(),
    variants: z.array(variantChange).max(MAX_VARIANTS),
  })
  .partial();

export const productForm = productFields.required({ title: true, variants: true }).refine(agesAreInOrder, AGES_FAULT);
export type ProductForm = z.output<typeof productForm>;

const productChange = productFields.extend({ removedVariantIds: z.array(id).max(MAX_VARIANTS).optional() });
export type ProductChange = z.output<typeof productChange>;

export const agesForm = z
  .object(ageRangeFields)
  .refine(agesAreInOrder, AGES_FAULT)
  .refine((ages) => ages.ageMinMonths !== null || ages.ageMaxMonths !== null, {
    path: ['ageMinMonths'],
    error: 'Укажите возраст',
  });

export const variantBrief = z.object({
  id: z.string(),
  sku: z.string(),
  attributes: attributesSchema,
  price: z.int().nullable(),
});

const productHead = z.object({
  id: z.string(),
  title: z.string(),
  brand: z.string(),
  categoryId: z.string().nullable(),
  ...ageRangeShape,
  photos: z.array(z.string()),
  hidden: z.boolean(),
});

const productRow = productHead.extend({ variants: z.array(variantBrief), forSale: z.number() });
export type ProductSummary = z.output<typeof productRow>;

const productRecord = productHead.extend({
  description: z.string(),
  imported: z.boolean(),
  /** What imports leave alone, in the product or in any of its variants. */
  editedFields: z.array(z.string()),
  variants: z.array(
    variantBrief.extend({ oldPrice: z.int().nullable(), hidden: z.boolean(), stock: z.record(z.string(), z.int()) }),
  ),
});
export type ProductRecord = z.output<typeof productRecord>;

const productSearch = recordQuery.extend({
  categoryId: id.optional(),
  only: z.enum(['shown', 'hidden', 'no_age']).optional(),
});
export type ProductSearch = z.output<typeof productSearch>;

const stockRow = variantBrief.extend({
  title: z.string(),
  photos: z.array(z.string()),
  onHand: z.int(),
  reserved: z.int(),
});
export type StockRecord = z.output<typeof stockRow>;

export const productEditorRoutes = {
  findProducts: route('GET /staff/products', MANAGERS, 'Products by title, brand or SKU, hidden ones too', {
    query: productSearch,
    response: pageOf(productRow),
  }),
  openProduct: route('GET /staff/products/:id', MANAGERS, 'A product with all its variants and stock', {
    params: byId,
    response: productRecord,
  }),
  createProduct: route('POST /staff/products', MANAGERS, 'Add a product', {
    body: productForm,
    response: productRecord,
  }),
  updateProduct: route('PATCH /staff/products/:id', MANAGERS, 'Change the fields, variants and stock that are sent', {
    params: byId,
    body: productChange,
    response: productRecord,
  }),
  deleteProduct: route('DELETE /staff/products/:id', MANAGERS, 'Delete a product that nobody has ordered', {
    params: byId,
  }),
  handBackProduct: route(
    'DELETE /staff/products/:id/edits',
    MANAGERS,
    'Let imports change every field of a product again',
    {
      params: byId,
    },
  ),
  setProductAges: route('POST /staff/products/ages', MANAGERS, 'Give many products one age range', {
    body: agesForm.safeExtend({ productIds: z.array(id).min(1).max(2000) }),
  }),
  findStock: route('GET /staff/stock/:location', STORE_STAFF, 'Variants with their stock in a store, or `online`', {
    params: z.object({ location: stockLocation }),
    query: recordQuery,
    response: pageOf(stockRow),
  }),
  setStock: route('PUT /staff/stock/:location/:variantId', STORE_STAFF, 'Correct what is on hand; reservations stay', {
    params: z.object({ location: stockLocation, variantId: id }),
    body: stockForm,
  }),
};
