import { z } from 'zod';
import { SHOPPERS } from '../rules/roles';
import { productSchema } from './catalogue';
import { byId, id, pageOf } from './fields';
import { lineSchema } from './orders';
import { route } from './route';

const cartLineSchema = lineSchema.extend({ stock: productSchema.shape.variants.element.shape.stock });
export type CartLine = z.output<typeof cartLineSchema>;

export const cartSchema = pageOf(cartLineSchema).extend({ maxUnits: z.int() });
export type Cart = z.output<typeof cartSchema>;

export const cartRoutes = {
  getCart: route('GET /cart', SHOPPERS, "My cart at today's prices, in one page", { response: cartSchema }),
  setCartLine: route('PUT /cart/:variantId', SHOPPERS, "Set a line's quantity; 0 removes it", {
    params: z.object({ variantId: id }),
    body: z.object({ qty: z.int().min(0).max(100_000) }),
    response: cartSchema,
  }),
  repeatOrder: route(
    'POST /orders/:id/repeat',
    SHOPPERS,
    'Put the goods of a past order in the cart, leaving out what is sold out',
    {
      params: byId,
      response: cartSchema.extend({ skipped: z.int() }),
    },
  ),
};
