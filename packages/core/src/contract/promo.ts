import { z } from 'zod';
import { SHOPPERS } from '../rules/roles';
import { kopecks, text } from './fields';
import { route } from './route';

export const PROMO_KINDS = ['percent', 'fixed'] as const;
export const promoCodeText = text(40).toUpperCase();

export const promoRoutes = {
  checkPromo: route('POST /promo/check', SHOPPERS, 'Check a promo code without using it up', {
    body: z.object({ code: promoCodeText, subtotal: kopecks.optional() }),
    response: z.object({ code: z.string(), kind: z.enum(PROMO_KINDS), value: z.int(), promoDiscount: z.int() }),
  }),
};
