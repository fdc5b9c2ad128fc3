import { z } from 'zod';
import { SHOPPERS } from '../rules/roles';
import { attributesSchema } from './catalogue';
import { byId, id, pageOf, pageQuery } from './fields';
import { route } from './route';

export const wishSchema = z.object({
  id: z.string(),
  childId: z.string(),
  childName: z.string(),
  productId: z.string(),
  variantId: z.string(),
  title: z.string(),
  photo: z.string().nullable(),
  attributes: attributesSchema,
  price: z.int(),
  inStock: z.boolean(),
  status: z.enum(['open', 'taken', 'given']),
  takenByMe: z.boolean(),
  /** Null if the giver has no name, or is no longer in the family. */
  takenByName: z.string().nullable(),
  /** True for whoever added the wish or the child. */
  canRemove: z.boolean(),
});
export type Wish = z.output<typeof wishSchema>;

export const wishRoutes = {
  listWishes: route('GET /wishes', SHOPPERS, "The wishes of the family's children: newest first, given ones last", {
    query: pageQuery.extend({ childId: id.optional() }),
    response: pageOf(wishSchema),
  }),
  addWish: route('POST /wishes', SHOPPERS, "Add to a child's wish list", {
    body: z.object({ childId: id, variantId: id }),
    response: wishSchema,
  }),
  removeWish: route('DELETE /wishes/:id', SHOPPERS, 'Remove a wish', { params: byId }),
  takeWish: route('POST /wishes/:id/take', SHOPPERS, 'Promise to give this', { params: byId, response: wishSchema }),
  releaseWish: route('DELETE /wishes/:id/take', SHOPPERS, 'Take my promise back', {
    params: byId,
    response: wishSchema,
  }),
};
