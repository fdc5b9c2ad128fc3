import { formatMoney, promoFault, Refusal, type PromoLimits, type PromoTerms } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { rows, type Db, type Tx } from '../../db/database';
import { keyedHash } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { promoUses } from './tables';

export type UsablePromo = PromoTerms & { id: string; code: string };

/** The promo code, if this person may use it on these goods. */
export async function usablePromo(
  shop: Shop,
  db: Db,
  code: string,
  phone: string,
  goods: number,
): Promise<UsablePromo> {
  const [promo] = await rows<UsablePromo & PromoLimits & { timesUsed: number }>(
    db,
    sql`select id, code, kind, value, min_subtotal as "minSubtotal", per_user_limit as "perUserLimit",
               to_char(valid_to, 'YYYY-MM-DD') as "validTo",
               (select count(*)::int from promo_uses
                where promo_id = c.id and phone_hash = ${keyedHash(shop, phone)}) as "timesUsed"
        from promo_codes c where code = ${code}`,
  );
  if (!promo) throw new Refusal('code_unknown');
  const fault = promoFault(promo, { today: shop.today(), goods, timesUsed: promo.timesUsed });
  if (fault === 'code_min_subtotal') {
    const { minSubtotal } = promo;
    throw new Refusal(fault, {
      message: `Промокод действует на товары от ${formatMoney(minSubtotal)}`,
      details: { minSubtotal },
    });
  }
  if (fault) throw new Refusal(fault);
  return promo;
}

/** The use counts against a keyed hash of `phone`, so deleting the account does not reset `perUserLimit`. */
export async function recordPromoUse(
  shop: Shop,
  tx: Tx,
  { orderId, promoId, phone }: { orderId: string; promoId: string; phone: string },
): Promise<void> {
  await tx.insert(promoUses).values({ orderId, promoId, phoneHash: keyedHash(shop, phone) });
}
