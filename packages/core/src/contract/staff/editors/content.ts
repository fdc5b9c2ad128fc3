import { z } from 'zod';
import { ICON_NAMES } from '../../../brand/icons';
import { MANAGERS } from '../../../rules/roles';
import { categorySchema } from '../../catalogue';
import { id, instant, instantInput, pageOf, text } from '../../fields';
import { route } from '../../route';
import { storeSchema } from '../../stores';
import {
  ageRangeFields,
  ageRangeShape,
  AGES_FAULT,
  agesAreInOrder,
  ownPicture,
  recordQuery,
  recordRoutes,
  sortPlace,
} from './records';

const categoryRow = categorySchema.extend({ ...ageRangeShape, productCount: z.int() });
export type CategoryRecord = z.output<typeof categoryRow>;
export const categoryForm = z
  .object({
    title: text(300),
    parentId: id.nullable().default(null),
    sort: sortPlace,
    icon: z.enum(ICON_NAMES).nullable().default(null),
    ...ageRangeFields,
  })
  .refine(agesAreInOrder, AGES_FAULT);
const categories = recordRoutes('/staff/categories', MANAGERS, 'a category', { row: categoryRow, form: categoryForm });

export const storeForm = z.object({
  title: text(120),
  city: text(80),
  address: text(200),
  hours: text(120),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  closed: z.boolean().default(false),
});
const stores = recordRoutes('/staff/stores', MANAGERS, 'a store', {
  row: storeSchema.extend({ closed: z.boolean() }),
  form: storeForm,
});

export const newsForm = z.object({
  title: text(200),
  body: text(20_000),
  image: ownPicture.nullable().default(null),
  publishedAt: instantInput,
});
const news = recordRoutes('/staff/news', MANAGERS, 'a news item', {
  row: z.object({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    image: z.string().nullable(),
    publishedAt: instant,
  }),
  form: newsForm,
});

export const faqForm = z.object({ question: text(300), answer: text(5000), sort: sortPlace });
const faq = recordRoutes('/staff/faq', MANAGERS, 'a question with its answer', {
  row: z.object({ id: z.string(), question: z.string(), answer: z.string(), sort: z.int() }),
  form: faqForm,
});

const legalSlug = z.enum(['terms', 'privacy']);
const legalRow = z.object({ slug: legalSlug, body: z.string(), updatedAt: instant });
export const legalTextForm = z.object({ body: text(100_000) });

export const contentEditorRoutes = {
  findCategories: categories.find,
  listAllCategories: route('GET /staff/categories/all', MANAGERS, 'Every matching category, in one page', {
    query: recordQuery.pick({ q: true }),
    response: pageOf(categoryRow),
  }),
  createCategory: categories.create,
  updateCategory: categories.update,
  deleteCategory: categories.remove,
  findStores: stores.find,
  createStore: stores.create,
  updateStore: stores.update,
  findNews: news.find,
  createNews: news.create,
  updateNews: news.update,
  deleteNews: news.remove,
  findFaq: faq.find,
  createFaq: faq.create,
  updateFaq: faq.update,
  deleteFaq: faq.remove,
  findLegalTexts: route('GET /staff/legal', MANAGERS, 'The terms and the privacy policy, in one page', {
    response: pageOf(legalRow),
  }),
  saveLegalText: route('PUT /staff/legal/:slug', MANAGERS, 'Publish the terms or the privacy policy', {
    params: z.object({ slug: legalSlug }),
    body: legalTextForm,
    response: legalRow,
  }),
  uploadPicture: route('POST /staff/pictures', MANAGERS, 'Store a picture for a product, a deal or a news item', {
    upload: { as: 'multipart', maxBytes: 20 * 1024 * 1024 },
    response: z.object({ url: z.string() }),
  }),
};
