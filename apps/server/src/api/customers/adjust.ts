import { formatBonuses, Refusal, sumOf } from '@lukoshko/core';
import { SUPPORT_DAILY_BONUSES, type Adjustment } from '@lukoshko/core/staff';
import { and, eq, sql } from 'drizzle-orm';
import { rows, transaction, type Db } from '../../db/database';
import { found } from '../../db/errors';
import { tokenHash } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import type { StaffCaller } from '../auth/callers';
import { lockCard, post } from '../card/ledger';
import { notify } from '../notices/notify';
import { memberOf } from '../profile/service';
import { audit } from '../team/audit';
import { bonusAdjustments } from './tables';

export async function supportAllowance(shop: Shop, db: Db, cardId: string): Promise<number> {
  const today = await db
    .select()
    .from(bonusAdjustments)
    .where(and(eq(bonusAdjustments.cardId, cardId), eq(bonusAdjustments.day, shop.today())));
  return SUPPORT_DAILY_BONUSES - sumOf(today, ({ amount, bySupport }) => (bySupport ? Math.abs(amount) : 0));
}

function checkAllowance(left: number, amount: number): void {
  if (Math.abs(amount) <= left) return;
  const message = `Остаток дневного лимита по этой карте — ${formatBonuses(left)}. Больше может провести менеджер`;
  throw new Refusal('adjustment_over_limit', { message, details: { left } });
}

export function adjustBonuses(
  shop: Shop,
  employee: StaffCaller,
  profileId: string,
  key: string,
  { amount, reason }: Adjustment,
): Promise<void> {
  const keyHash = tokenHash(key);
  const bySupport = employee.role === 'support';
  return transaction(shop.db, async (tx) => {
    // Not `lockMember`: it answers 401 for a person who is gone, which would sign the employee out.
    found(await rows(tx, sql`select id from profiles where id = ${profileId} for no key update`));
    const card = await lockCard(shop, tx, (await memberOf(tx, profileId)).cardId);
    const allowance = await supportAllowance(shop, tx, card.id);

    const [isNew] = await tx
      .insert(bonusAdjustments)
      .values({ staffId: employee.id, keyHash, cardId: card.id, amount, bySupport, day: shop.today() })
      .onConflictDoNothing()
      .returning();
    if (!isNew) {
      const sameKey = and(eq(bonusAdjustments.staffId, employee.id), eq(bonusAdjustments.keyHash, keyHash));
      const earlier = found(await tx.select().from(bonusAdjustments).where(sameKey));
      if (earlier.cardId === card.id && earlier.amount === amount) return;
      throw new Refusal('adjustment_key_reused');
    }
    if (bySupport) checkAllowance(allowance, amount);
    if (amount < 0 && card.balance + amount < 0) throw new Refusal('adjustment_over_balance');

    // The entry names her, so that deleting her account erases the note.
    await post(shop, tx, card, [{ kind: 'adjustment', amount, note: reason, profileId }]);
    const title = `${amount > 0 ? 'Начислили' : 'Списали'} ${formatBonuses(Math.abs(amount))}`;
    await notify(shop, tx, [profileId], { kind: 'bonus', title, body: reason, link: '/card' });
    await audit(shop, tx, {
      actorId: employee.id,
      action: 'bonus_adjustment',
      subjectId: card.id,
      details: { amount },
    });
  });
}
