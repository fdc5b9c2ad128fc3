import { z } from 'zod';
import { ANYONE } from '../rules/roles';
import { byId, instant, pageOf, pageQuery } from './fields';
import { route } from './route';

export const dealSchema = z.object({
  id: z.string(),
  title: z.string(),
  subtitle: z.string(),
  image: z.string().nullable(),
  ageMinMonths: z.int().nullable(),
  ageMaxMonths: z.int().nullable(),
  endsAt: instant,
});
export type Deal = z.output<typeof dealSchema>;

export const headlineSchema = z.object({
  id: z.string(),
  title: z.string(),
  image: z.string().nullable(),
  publishedAt: instant,
});
export type Headline = z.output<typeof headlineSchema>;

const newsItemSchema = headlineSchema.extend({ body: z.string() });
export type NewsItem = z.output<typeof newsItemSchema>;

const questionSchema = z.object({ id: z.string(), question: z.string(), answer: z.string(), sort: z.int() });
export type FaqEntry = z.output<typeof questionSchema>;

export const contentRoutes = {
  listDeals: route('GET /deals', ANYONE, 'The deals running now, those ending soonest first', {
    query: pageQuery,
    response: pageOf(dealSchema),
  }),
  getDeal: route('GET /deals/:id', ANYONE, 'A running deal', {
    params: byId,
    response: dealSchema.extend({ productIds: z.array(z.string()) }),
  }),
  listNews: route('GET /news', ANYONE, 'Published news, newest first', {
    query: pageQuery,
    response: pageOf(newsItemSchema),
  }),
  getNews: route('GET /news/:id', ANYONE, 'A published news item', { params: byId, response: newsItemSchema }),
  listFaq: route('GET /faq', ANYONE, 'Questions and answers', { query: pageQuery, response: pageOf(questionSchema) }),
  getLegalText: route(
    'GET /legal/:slug',
    ANYONE,
    'The terms or the privacy policy; empty until staff have written it',
    {
      params: z.object({ slug: z.enum(['terms', 'privacy']) }),
      response: z.object({ body: z.string() }),
    },
  ),
};
