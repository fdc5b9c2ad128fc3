import { z } from 'zod';
import { MAX_AGE_MONTHS } from '../rules/age';
import { ANYONE } from '../rules/roles';
import { productSchema } from './catalogue';
import { anyText, id, pageOf, pageQuery, queryFlag, queryInt } from './fields';
import { route } from './route';

/** A product as lists show it. */
export const tileSchema = productSchema.omit({ description: true, variants: true, photos: true }).extend({
  photo: z.string().nullable(),
  /** The lowest price among the variants in stock, or among all when none is. */
  price: z.int(),
  oldPrice: z.int().nullable(),
  priceVaries: z.boolean(),
  inStock: z.boolean(),
  /** Set when there is nothing to choose, so that a tile can add to the cart. */
  soleVariantId: z.string().nullable(),
});
export type Tile = z.output<typeof tileSchema>;

export const PRODUCT_SORTS = ['popular', 'price_asc', 'price_desc', 'rating'] as const;
export type ProductSort = (typeof PRODUCT_SORTS)[number];

const productQuery = pageQuery.extend({
  q: anyText(200).optional(),
  categoryId: id.optional(),
  dealId: id.optional(),
  ageMonths: queryInt(0, 2 * MAX_AGE_MONTHS).optional(),
  inStock: queryFlag.optional(),
  sort: z.enum(PRODUCT_SORTS).default('popular'),
});
export type ProductFilter = Omit<z.input<typeof productQuery>, 'cursor'>;
export type ProductQuery = z.output<typeof productQuery>;

export const listingRoutes = {
  listProducts: route('GET /products', ANYONE, 'Search and filter the goods on sale', {
    query: productQuery,
    response: pageOf(tileSchema).extend({ total: z.int() }),
  }),
};
