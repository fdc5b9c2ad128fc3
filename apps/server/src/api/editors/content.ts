import { faqForm, newsForm } from '@lukoshko/core/staff';
import { desc } from 'drizzle-orm';
import { faq, news } from '../content/tables';
import { recordEditor } from './records';

export const newsEditor = recordEditor({
  table: news,
  form: newsForm,
  searchIn: [news.title],
  order: [desc(news.publishedAt)],
});

export const faqEditor = recordEditor({
  table: faq,
  form: faqForm,
  searchIn: [faq.question, faq.answer],
  order: [faq.sort],
});
