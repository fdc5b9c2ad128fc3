import { z } from 'zod';
import { ANYONE } from '../rules/roles';
import { categorySchema } from './catalogue';
import { searchText, tileSchema } from './listing';
import { route } from './route';

const suggestionsSchema = z.object({
  phrases: z.array(z.string()),
  categories: z.array(categorySchema.pick({ id: true, title: true })),
  products: z.array(tileSchema),
});
export type Suggestions = z.output<typeof suggestionsSchema>;

export const searchRoutes = {
  suggest: route('GET /search/suggestions', ANYONE, 'Phrases, categories and goods for a half-typed search', {
    query: z.object({ q: searchText }),
    response: suggestionsSchema,
  }),
};
