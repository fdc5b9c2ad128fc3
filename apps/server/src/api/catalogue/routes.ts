import { catalogueRoutes, Refusal } from '@lukoshko/core';
import { serve, type Domain } from '../../http/domain';
import { categoriesOnSale, productOnSale } from './queries';

export const catalogueDomain: Domain = {
  endpoints: serve(catalogueRoutes, {
    getCatalogue: async ({ db }) => ({ items: await categoriesOnSale(db), nextCursor: null }),
    getProduct: ({ db, clock }, { params }) => productOnSale(db, params.id, clock.now()),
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
