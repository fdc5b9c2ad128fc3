import { z } from 'zod';
import { ICON_NAMES } from '../brand/icons';
import { ANYONE } from '../rules/roles';
import { byId, id, pageOf } from './fields';
import { route } from './route';

/** The stock location that delivery orders draw on; every other location is a store's id. */
export const ONLINE = 'online';
/** The variant attributes that the shop itself knows about. Goods may have any others. */
export const SIZE_ATTRIBUTE = 'Размер';
export const COLOUR_ATTRIBUTE = 'Цвет';

export const categorySchema = z.object({
  id: z.string(),
  parentId: z.string().nullable(),
  title: z.string(),
  sort: z.int(),
  icon: z.enum(ICON_NAMES).nullable(),
});
export type Category = z.output<typeof categorySchema>;

/** `qty` is what is for sale: on hand less reserved. */
const stockSchema = z.object({ variantId: z.string(), storeId: z.string(), qty: z.int() });
export type Stock = z.output<typeof stockSchema>;

export const attributesSchema = z.record(z.string(), z.string());
export type Attributes = z.output<typeof attributesSchema>;

const variantSchema = z.object({
  id: z.string(),
  productId: z.string(),
  sku: z.string(),
  attributes: attributesSchema,
  price: z.int(),
  oldPrice: z.int().nullable(),
  stock: z.array(stockSchema.omit({ variantId: true })),
});
export type Variant = z.output<typeof variantSchema>;

export const productSchema = z.object({
  id: z.string(),
  categoryId: z.string().nullable(),
  title: z.string(),
  brand: z.string(),
  description: z.string(),
  ageMinMonths: z.int().nullable(),
  ageMaxMonths: z.int().nullable(),
  photos: z.array(z.string()),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  variants: z.array(variantSchema),
});
export type Product = z.output<typeof productSchema>;

/** Every public picture has a small twin for tiles. */
export function thumbnailOf(photo: string): string {
  return photo.replace(/\.webp$/, '-s.webp');
}

export const catalogueRoutes = {
  getCatalogue: route('GET /catalogue', ANYONE, 'Every category that has goods on sale, in one page', {
    response: pageOf(categorySchema),
  }),
  getProduct: route('GET /products/:id', ANYONE, 'A product with its variants and their stock', {
    params: byId,
    response: productSchema,
  }),
  getStock: route('GET /stock', ANYONE, 'What is for sale of one product, by variant and location, in one page', {
    query: z.object({ productId: id }),
    response: pageOf(stockSchema),
  }),
  getPicture: route('GET /media/:name', ANYONE, 'A public picture', {
    params: z.object({ name: z.string().regex(/^[0-9a-f]{32}(-s)?\.webp$/) }),
    download: 'image/webp',
  }),
};
