import { CODE_ALPHABET, HOUR, INVITE_CODE_LENGTH, later, Refusal, type inviteSchema } from '@lukoshko/core';
import { eq } from 'drizzle-orm';
import { transaction, type Db } from '../../db/database';
import type { Answer } from '../../http/domain';
import { randomText } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { findFamilies, lockFamilyOf, type Household } from './queries';
import { families } from './tables';

const INVITE_LIFETIME = 48 * HOUR;

export async function familyByInvite(db: Db, code: string): Promise<Household | undefined> {
  return (await findFamilies(db, eq(families.inviteCode, code)))[0];
}

async function unusedCode(db: Db): Promise<string> {
  const code = randomText(CODE_ALPHABET, INVITE_CODE_LENGTH);
  return (await familyByInvite(db, code)) ? unusedCode(db) : code;
}

export function createInvite(shop: Shop, profileId: string): Promise<Answer<typeof inviteSchema>> {
  return transaction(shop.db, async (tx) => {
    const { family } = await lockFamilyOf(shop, tx, profileId);
    if (family.ownerId !== profileId) {
      throw new Refusal('forbidden', { message: 'Приглашать в семью может только владелец карты' });
    }
    const code = await unusedCode(tx);
    const expiresAt = later(shop.clock.now(), INVITE_LIFETIME);
    await tx.update(families).set({ inviteCode: code, inviteExpires: expiresAt }).where(eq(families.id, family.id));
    return { code, expiresAt };
  });
}
