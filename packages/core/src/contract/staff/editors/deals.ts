import { z } from 'zod';
import { MANAGERS } from '../../../rules/roles';
import { anyText, byId, id, instant, instantInput, pageOf, text } from '../../fields';
import { route } from '../../route';
import { variantBrief } from './products';
import {
  ageRangeFields,
  ageRangeShape,
  AGES_FAULT,
  agesAreInOrder,
  ownPicture,
  priceOrNone,
  recordRoutes,
} from './records';

export const dealForm = z
  .object({
    title: text(120),
    subtitle: anyText(200).default(''),
    image: ownPicture.nullable().default(null),
    ...ageRangeFields,
    startsAt: instantInput.default(() => new Date()),
    endsAt: instantInput,
    productIds: z.array(id).max(500, 'В акции может быть не больше 500 товаров').default([]),
    /** By variant. One with no sale price sells at its usual one. */
    salePrices: z.record(id, priceOrNone.optional()).default({}),
  })
  .refine(agesAreInOrder, AGES_FAULT)
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, { path: ['endsAt'], error: 'Конец должен быть позже начала' });

const deals = recordRoutes('/staff/deals', MANAGERS, 'a deal', {
  row: z.object({
    id: z.string(),
    title: z.string(),
    subtitle: z.string(),
    image: z.string().nullable(),
    ...ageRangeShape,
    startsAt: instant,
    endsAt: instant,
    productCount: z.int(),
  }),
  form: dealForm,
});

const dealGoods = z.object({
  id: z.string(),
  title: z.string(),
  photos: z.array(z.string()),
  variants: z.array(variantBrief.extend({ salePrice: z.int().nullish() })),
});
export type DealGoods = z.output<typeof dealGoods>;

export const dealEditorRoutes = {
  findDeals: deals.find,
  createDeal: deals.create,
  updateDeal: deals.update,
  deleteDeal: deals.remove,
  findDealGoods: route('GET /staff/deals/:id/products', MANAGERS, "A deal's products and sale prices, in one page", {
    params: byId,
    response: pageOf(dealGoods),
  }),
};
