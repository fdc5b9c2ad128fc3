import { priceOrder, promoRoutes, Refusal } from '@lukoshko/core';
import { promoCodeRoutes } from '@lukoshko/core/staff';
import { transaction } from '../../db/database';
import { serve, type Domain } from '../../http/domain';
import { memberOf } from '../profile/service';
import { audit } from '../team/audit';
import { usablePromo } from './service';
import { promoCodes } from './tables';

export const promoDomain: Domain = {
  endpoints: serve(
    { ...promoRoutes, ...promoCodeRoutes },
    {
      async checkPromo(shop, { caller, body }) {
        const { phone } = await memberOf(shop.db, caller.id);
        const promo = await usablePromo(shop, shop.db, body.code, phone, body.subtotal);
        return { ...promo, promoDiscount: priceOrder({ goods: body.subtotal, promo }).promoDiscount };
      },
      createPromoCode: (shop, { caller, body }) =>
        transaction(shop.db, async (tx) => {
          const [promo] = await tx.insert(promoCodes).values(body).onConflictDoNothing().returning();
          if (!promo) throw new Refusal('code_taken');
          await audit(shop, tx, {
            actorId: caller.id,
            action: 'promo_code_change',
            subjectId: promo.id,
            details: body,
          });
          return promo;
        }),
    },
  ),
};
