import { z } from 'zod';
import { GUESTS_AND_SHOPPERS } from '../rules/roles';
import { childSchema } from './children';
import { dealSchema, headlineSchema } from './content';
import { id, pageOf, pageQuery } from './fields';
import { tileSchema } from './listing';
import { route } from './route';
import { wishSchema } from './wishes';

/** A list of popular goods for the child's age. Its first page also holds all else that Home shows. */
export const feedSchema = pageOf(tileSchema).extend({
  /** The child whose feed this is. */
  childId: z.string().nullable(),
  /** Without health notes, because the app keeps its feed on the phone. */
  children: z.array(childSchema.omit({ healthNotes: true })),
  deals: z.array(dealSchema),
  news: z.array(headlineSchema),
  /** What the caller could give, or has promised, to her relatives' children. */
  wishes: z.array(wishSchema),
  birthdays: z.array(z.object({ childId: z.string(), name: z.string(), inDays: z.int(), years: z.int() })),
});
export type Feed = z.output<typeof feedSchema>;

export const feedRoutes = {
  getFeed: route('GET /feed', GUESTS_AND_SHOPPERS, 'Home, for one child; by default the first', {
    query: pageQuery.extend({ childId: id.or(z.literal('')).optional() }),
    response: feedSchema,
  }),
};
