import { z } from 'zod';
import { MANAGERS } from '../../rules/roles';
import { calendarDate, kopecks } from '../fields';
import { PROMO_KINDS, promoCodeText } from '../promo';
import { recordRoutes } from './editors/records';

export const promoCodeSchema = z.object({
  id: z.string(),
  code: z.string(),
  kind: z.enum(PROMO_KINDS),
  value: z.int(),
  minSubtotal: z.int(),
  validTo: z.string(),
  perUserLimit: z.int(),
  timesUsed: z.int(),
});

export const promoCodeForm = z
  .object({
    code: promoCodeText,
    kind: z.enum(PROMO_KINDS),
    value: kopecks.min(1, 'Скидка должна быть больше нуля'),
    minSubtotal: kopecks.default(0),
    validTo: calendarDate,
    perUserLimit: z.int().min(1).max(1_000_000).default(1),
  })
  .refine(({ kind, value }) => kind === 'fixed' || value <= 100, { path: ['value'], error: 'Не больше 100%' });

const codes = recordRoutes('/staff/promo-codes', MANAGERS, 'a promo code', {
  row: promoCodeSchema,
  form: promoCodeForm,
});

export const promoCodeRoutes = {
  findPromoCodes: codes.find,
  createPromoCode: codes.create,
  updatePromoCode: codes.update,
  deletePromoCode: codes.remove,
};
