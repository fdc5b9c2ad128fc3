import {
  changedFields,
  productForm,
  type ProductChange,
  type ProductForm,
  type ProductRecord,
} from '@lukoshko/core/staff';
import { z } from 'zod';

interface VariantDraft extends Omit<ProductRecord['variants'][number], 'id' | 'stock'> {
  id?: string;
  stock: Record<string, number | null | undefined>;
}

/** A product as its form holds it. */
export interface ProductDraft extends Omit<ProductRecord, 'id' | 'variants'> {
  id?: string;
  /** The columns of the variants' table, such as size and colour. */
  attributeNames: string[];
  variants: VariantDraft[];
}

export const BLANK_VARIANT: VariantDraft = {
  sku: '',
  attributes: {},
  price: null,
  oldPrice: null,
  hidden: false,
  stock: {},
};

export const BLANK_PRODUCT: ProductDraft = {
  title: '',
  brand: '',
  description: '',
  categoryId: null,
  ageMinMonths: null,
  ageMaxMonths: null,
  photos: [],
  hidden: false,
  imported: false,
  editedFields: [],
  attributeNames: [],
  variants: [BLANK_VARIANT],
};

export function draftOf(product: ProductRecord): ProductDraft {
  return {
    ...product,
    attributeNames: [...new Set(product.variants.flatMap(({ attributes }) => Object.keys(attributes)))],
  };
}

export function productOf({ attributeNames, variants, ...fields }: ProductDraft): ProductForm {
  return {
    ...fields,
    variants: variants.map(({ attributes, stock, ...variant }) => ({
      ...variant,
      attributes: Object.fromEntries(
        Object.entries(attributes).filter(([name, value]) => attributeNames.includes(name) && value.trim()),
      ),
      stock: Object.fromEntries(
        // A field that was emptied means none left; one that was only looked at means nothing.
        Object.entries(stock).flatMap(([location, units]) => (units === undefined ? [] : [[location, units ?? 0]])),
      ),
    })),
  };
}

export const draftSchema = z.custom<ProductDraft>().transform(productOf).pipe(productForm);

/** Only what the manager touched, so that prices and stock that changed while her form was open stay as they now are. */
export function changesOf(opened: ProductDraft, edited: ProductDraft): ProductChange {
  const before = productOf(opened);
  const { variants, ...fields } = productOf(edited);
  return {
    ...changedFields(before, fields),
    variants: variants.flatMap(({ stock = {}, ...variant }) => {
      const old = before.variants.find(({ id }) => id === variant.id);
      const [changed, restocked] = [changedFields(old ?? {}, variant), changedFields(old?.stock ?? {}, stock)];
      const touched = Object.keys({ ...changed, ...restocked }).length > 0;
      return touched ? [{ ...changed, id: variant.id, stock: restocked as typeof stock }] : [];
    }),
    removedVariantIds: before.variants.flatMap(({ id }) =>
      id && !variants.some((kept) => kept.id === id) ? [id] : [],
    ),
  };
}
