import { isRefusal, Refusal } from '@lukoshko/core';
import type { Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { checkCode, issueCode, sendCode } from '../auth/codes';
import { membersOfCard } from '../customers/lookup';
import { memberOf } from '../profile/service';
import type { Cashier } from './queries';

// Each member has her own code, so that two of them can stand at two tills.
const subjectOf = (cardId: string, profileId: string): string => `spend:${cardId}:${profileId}`;

export async function showSpendCode(shop: Shop, profileId: string): ReturnType<typeof issueCode> {
  const { cardId } = await memberOf(shop.db, profileId);
  return issueCode(shop, subjectOf(cardId, profileId));
}

export async function textSpendCode(
  shop: Shop,
  cashier: Cashier,
  cardId: string,
  memberId: string,
): ReturnType<typeof sendCode> {
  const member = (await membersOfCard(shop.db, cardId)).find(({ id }) => id === memberId);
  if (!member) throw new Refusal('member_unknown');
  return sendCode(shop, {
    subject: subjectOf(cardId, member.id),
    // A chain's tills may share one address, so each key or employee has its own allowance.
    ip: cashier.id,
    failure: 'sms_unavailable',
    deliver: (code, deadline) =>
      shop.sms.send(member.phone, `${code} — код для списания бонусов «Лукошко». Назовите его кассиру.`, deadline),
  });
}

export interface Consent {
  profileId: string;
  /** Uses the code up. The card must be locked, which holds its membership still. */
  redeem(tx: Tx): Promise<void>;
}

/** Finds the current member whose code this is. Call it outside a transaction: a miss counts against each live code. */
export async function checkSpendCode(shop: Shop, cardId: string, code: string | null | undefined): Promise<Consent> {
  if (!code) throw new Refusal('spend_code_required');
  let refusal = new Refusal('otp_expired');
  for (const { id: profileId } of await membersOfCard(shop.db, cardId)) {
    try {
      const spend = await checkCode(shop, subjectOf(cardId, profileId), code);
      return {
        profileId,
        async redeem(tx) {
          if (!(await membersOfCard(tx, cardId)).some(({ id }) => id === profileId)) throw new Refusal('otp_expired');
          await spend(tx);
        },
      };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.reason !== 'otp_expired' && refusal.reason !== 'otp_wrong') refusal = error;
    }
  }
  throw refusal;
}
