import { catalogueRoutes, Refusal, SIZE_ATTRIBUTE, type Variant } from '@lukoshko/core';
import { serve, type Domain } from '../../http/domain';
import { compareNaturally } from '../listing/natural-order';
import { categoriesOnSale, productOnSale } from './queries';

const sizeOf = (variant: Variant): string => variant.attributes[SIZE_ATTRIBUTE] ?? '';

export const catalogueDomain: Domain = {
  endpoints: serve(catalogueRoutes, {
    getCatalogue: async ({ db }) => ({ items: await categoriesOnSale(db), nextCursor: null }),
    async getProduct({ db, clock }, { params }) {
      const product = await productOnSale(db, params.id, clock.now());
      product.variants.sort((a, b) => compareNaturally(sizeOf(a), sizeOf(b)));
      return product;
    },
    async getStock({ db, clock }, { query }) {
      const { variants } = await productOnSale(db, query.productId, clock.now());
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
