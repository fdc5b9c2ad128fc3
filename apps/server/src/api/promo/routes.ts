import { priceOrder, promoRoutes } from '@lukoshko/core';
import { promoCodeForm, promoCodeRoutes } from '@lukoshko/core/staff';
import { desc, sql } from 'drizzle-orm';
import { serve, type Domain } from '../../http/domain';
import { recordEditor } from '../editors/records';
import { memberOf } from '../profile/service';
import { usablePromo } from './service';
import { promoCodes } from './tables';

const editor = recordEditor({
  table: promoCodes,
  form: promoCodeForm,
  searchIn: [promoCodes.code],
  order: [desc(promoCodes.validTo), promoCodes.code],
  counts: { timesUsed: sql<number>`(select count(*)::int from promo_uses where promo_id = promo_codes.id)` },
  unique: ['code', 'code_taken'],
  audit: {
    action: 'promo_code_change',
    details: ({ code, kind, value, minSubtotal, validTo, perUserLimit }) => ({
      title: code,
      [kind === 'percent' ? 'percentOff' : 'amountOff']: value,
      minSubtotal,
      validTo,
      perUserLimit,
    }),
  },
});

export const promoDomain: Domain = {
  endpoints: serve(
    { ...promoRoutes, ...promoCodeRoutes },
    {
      async checkPromo(shop, { caller, body }) {
        const { phone } = await memberOf(shop.db, caller.id);
        const promo = await usablePromo(shop, shop.db, body.code, phone, body.subtotal ?? Infinity);
        return { ...promo, promoDiscount: priceOrder({ goods: body.subtotal ?? 0, promo }).promoDiscount };
      },
      findPromoCodes: editor.find,
      createPromoCode: editor.create,
      updatePromoCode: editor.update,
      deletePromoCode: editor.remove,
    },
  ),
};
