import { z } from 'zod';
import { AGE_BANDS, MAX_AGE_MONTHS } from '../rules/age';
import { ANYONE } from '../rules/roles';
import { productSchema } from './catalogue';
import { anyText, id, pageOf, pageQuery, queryFlag, queryInt, queryList, text } from './fields';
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

export const PRODUCT_SORTS = ['popular', 'price_asc', 'price_desc', 'rating', 'new'] as const;
export type ProductSort = (typeof PRODUCT_SORTS)[number];

/** How `attr` names one value of a variant attribute. */
export function attrFilter(name: string, value: string): string {
  return `${name}:${value}`;
}

export const searchText = anyText(200);
const ageBand = z.enum(AGE_BANDS.map((band) => band.id));
const priceBound = queryInt(0, 2 ** 31 - 1).optional();

const productQuery = pageQuery.extend({
  q: searchText.optional(),
  /** With all the categories under it. */
  categoryId: id.optional(),
  dealId: id.optional(),
  ageMonths: queryInt(0, 2 * MAX_AGE_MONTHS).optional(),
  ageBand: queryList(ageBand).optional(),
  brand: queryList(text(500)).optional(),
  /** Any of the values given for one name, and all of the names, on one and the same variant. */
  attr: queryList(text(1000).includes(':')).optional(),
  /** In kopecks, against the price that the tile shows. */
  priceMin: priceBound,
  priceMax: priceBound,
  inStock: queryFlag.optional(),
  /** By default, the best matches first in a search, and `popular` otherwise. */
  sort: z.enum(PRODUCT_SORTS).optional(),
});
export type ProductFilter = Omit<z.input<typeof productQuery>, 'cursor'>;
export type ProductQuery = z.output<typeof productQuery>;

const choice = z.object({ value: z.string(), count: z.int() });

/** How many products each choice would give. A facet's counts heed every filter but its own. */
const facetsSchema = z.object({
  price: z.object({ min: z.int(), max: z.int() }).nullable(),
  inStock: z.int(),
  ageBands: z.array(choice.extend({ value: ageBand })),
  brands: z.array(choice),
  attributes: z.array(z.object({ name: z.string(), values: z.array(choice) })),
});
export type Facets = z.output<typeof facetsSchema>;

const productListSchema = pageOf(tileSchema).extend({
  total: z.int(),
  facets: facetsSchema,
  /** Set when `q` found nothing as typed, and these are the results for a corrected text. */
  searchedInstead: z.string().nullable(),
});
export type ProductList = z.output<typeof productListSchema>;

export const listingRoutes = {
  listProducts: route('GET /products', ANYONE, 'Search and filter the goods on sale', {
    query: productQuery,
    response: productListSchema,
  }),
};
