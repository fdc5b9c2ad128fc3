import { catalogueRoutes, Refusal, SIZE_ATTRIBUTE, type Variant } from '@lukoshko/core';
import { serve, type Domain } from '../../http/domain';
import { compareNaturally } from '../listing/natural-order';
import { loadProduct } from './product-loader';
import { categoriesOnSale } from './queries';

const sizeOf = (variant: Variant): string => variant.attributes[SIZE_ATTRIBUTE] ?? '';

export const catalogueDomain: Domain = {
  endpoints: serve(catalogueRoutes, {
    getCatalogue: async ({ db }) => ({ items: await categoriesOnSale(db), nextCursor: null }),
    async getProduct(shop, { params }) {
      const product = await loadProduct(shop, params.id);
      product.variants.sort((a, b) => compareNaturally(sizeOf(a), sizeOf(b)));
      return product;
    },
    async getStock(shop, { query }) {
      const { variants } = await loadProduct(shop, query.productId);
      return {
        items: variants.flatMap(({ id, stock }) => stock.map((level) => ({ ...level, variantId: id }))),
        nextCursor: null,
      };
    },
    async getPicture({ files }, { params, reply }) {
      const bytes = await files.read(`media/${params.name}`);
      if (!bytes) throw new Refusal('not_found');
      void reply.header('cache-control', 'public, max-age=31536000, immutable');
      return bytes;
    },
  }),
};
