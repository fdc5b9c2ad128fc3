import { HOUR, later, MINUTE, ONE_TIME_CODE_LENGTH, Refusal, type Reason } from '@lukoshko/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { DIGITS, keyedHash, randomText } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { countAttempts, forgiveAttempt, limitGuesses } from './attempts';
import { oneTimeCodes } from './tables';

// One-time codes for every purpose. A subject names the purpose and the holder, such as `phone:+79001234567`.

const LIFETIME = 5 * MINUTE;
const MAX_TRIES = 5;
// Well inside the app's 15 s, so that it can say what went wrong.
const DELIVERY_MS = 5000;

/** Makes the subject's one live code. */
export async function issueCode(shop: Shop, subject: string): Promise<{ code: string; expiresAt: Date }> {
  const code = randomText(DIGITS, ONE_TIME_CODE_LENGTH);
  const fresh = {
    codeHash: keyedHash(shop, `${subject}:${code}`),
    tries: 0,
    expiresAt: later(shop.clock.now(), LIFETIME),
  };
  await shop.db
    .insert(oneTimeCodes)
    .values({ subject: keyedHash(shop, subject), ...fresh })
    .onConflictDoUpdate({ target: oneTimeCodes.subject, set: fresh });
  return { code, expiresAt: fresh.expiresAt };
}

interface Delivery {
  subject: string;
  ip: string;
  /** What the caller is told when `deliver` fails. */
  failure: Reason;
  deliver(code: string, deadline: AbortSignal): Promise<void>;
}

/** Issues a code and delivers it, within the limits on resending. */
export async function sendCode(
  shop: Shop,
  { subject, ip, failure, deliver }: Delivery,
): Promise<{ resendInSeconds: number }> {
  const { CODE_RESEND_SECONDS, CODES_PER_HOUR, CODES_PER_HOUR_PER_IP } = shop.settings;
  const limits = [
    { key: `resend:${subject}`, window: CODE_RESEND_SECONDS * 1000, most: 1, reason: 'otp_too_soon' },
    { key: `codes:${subject}`, window: HOUR, most: CODES_PER_HOUR, reason: 'too_many_requests' },
    { key: `codes:${ip}`, window: HOUR, most: CODES_PER_HOUR_PER_IP, reason: 'too_many_requests' },
  ] as const;
  const counted: string[] = [];
  try {
    for (const { key, window, most, reason } of limits.filter((limit) => limit.window > 0)) {
      counted.push(key);
      if ((await countAttempts(shop, key, window)) > most) throw new Refusal(reason);
    }
    await deliver((await issueCode(shop, subject)).code, AbortSignal.timeout(DELIVERY_MS)).catch((err: unknown) => {
      shop.log.error({ err }, 'a code could not be delivered');
      throw new Refusal(failure);
    });
    return { resendInSeconds: CODE_RESEND_SECONDS };
  } catch (error) {
    // Only codes that left count toward the limits.
    for (const key of counted) await forgiveAttempt(shop, key);
    throw error;
  }
}

/**
 * Checks a code and counts the try; call it outside a transaction. It returns the step that uses the code up,
 * which belongs in the transaction that the code allows.
 */
export async function checkCode(shop: Shop, subject: string, code: string): Promise<(db: Db) => Promise<void>> {
  const ofSubject = eq(oneTimeCodes.subject, keyedHash(shop, subject));
  const [live] = await shop.db
    .update(oneTimeCodes)
    .set({ tries: sql`tries + 1` })
    .where(and(ofSubject, gt(oneTimeCodes.expiresAt, shop.clock.now())))
    .returning();
  if (!live) throw new Refusal('otp_expired');
  if (live.tries > MAX_TRIES) {
    throw new Refusal('too_many_attempts', { message: 'Слишком много неверных попыток. Запросите новый код' });
  }
  // A new code brings new tries, so the subject's misses are limited too.
  const matches = live.codeHash === keyedHash(shop, `${subject}:${code}`);
  if (!(await limitGuesses(shop, `guesses:${subject}`, async () => matches || undefined)))
    throw new Refusal('otp_wrong');
  return async (db) => {
    const used = await db
      .delete(oneTimeCodes)
      .where(and(ofSubject, eq(oneTimeCodes.codeHash, live.codeHash)))
      .returning();
    if (used.length === 0) throw new Refusal('otp_expired');
  };
}
