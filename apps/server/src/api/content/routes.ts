import { contentRoutes } from '@lukoshko/core';
import { and, desc, eq } from 'drizzle-orm';
import { found } from '../../db/errors';
import { byOffset } from '../../db/paging';
import { serve, type Domain } from '../../http/domain';
import { isPublished, isRunning } from './queries';
import { dealProducts, deals, faq, legalTexts, news } from './tables';

export const contentDomain: Domain = {
  endpoints: serve(contentRoutes, {
    listDeals: ({ db, clock }, { query }) =>
      byOffset(query, (skip, take) =>
        db.select().from(deals).where(isRunning(clock.now())).orderBy(deals.endsAt, deals.id).offset(skip).limit(take),
      ),
    async getDeal({ db, clock }, { params: { id } }) {
      const deal = found(
        await db
          .select()
          .from(deals)
          .where(and(eq(deals.id, id), isRunning(clock.now()))),
      );
      const goods = await db.select().from(dealProducts).where(eq(dealProducts.dealId, id));
      return { ...deal, productIds: goods.map(({ productId }) => productId) };
    },
    listNews: ({ db, clock }, { query }) =>
      byOffset(query, (skip, take) =>
        db
          .select()
          .from(news)
          .where(isPublished(clock.now()))
          .orderBy(desc(news.publishedAt), news.id)
          .offset(skip)
          .limit(take),
      ),
    getNews: async ({ db, clock }, { params }) =>
      found(
        await db
          .select()
          .from(news)
          .where(and(eq(news.id, params.id), isPublished(clock.now()))),
      ),
    listFaq: ({ db }, { query }) =>
      byOffset(query, (skip, take) => db.select().from(faq).orderBy(faq.sort, faq.id).offset(skip).limit(take)),
    getLegalText: async ({ db }, { params }) =>
      (await db.select().from(legalTexts).where(eq(legalTexts.slug, params.slug)))[0] ?? { body: '' },
  }),
};
