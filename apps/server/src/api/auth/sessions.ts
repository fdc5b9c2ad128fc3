import { DAY, HOUR, later, MINUTE, Refusal, type TokenPair } from '@lukoshko/core';
import { and, eq, gt, lt, or, type SQL } from 'drizzle-orm';
import { transaction, type Db } from '../../db/database';
import { found } from '../../db/errors';
import { publish } from '../../runtime/events';
import { keyedHash, randomToken, tokenHash } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { accessTokens, attempts, oneTimeCodes, sessions } from './tables';

const ACCESS_LIFETIME = HOUR;
const LOST_REPLY_GRACE = 10 * MINUTE;

type Holder = { profileId: string } | { staffId: string };

/** A session ends after this long without a refresh. */
const idleLimit = (isStaff: boolean): number => (isStaff ? 7 * DAY : 400 * DAY);

async function issueAccessToken(shop: Shop, db: Db, sessionId: string): Promise<string> {
  const token = randomToken();
  await db
    .insert(accessTokens)
    .values({ hash: tokenHash(token), sessionId, expiresAt: later(shop.clock.now(), ACCESS_LIFETIME) });
  return token;
}

export async function openSession(shop: Shop, db: Db, holder: Holder): Promise<TokenPair> {
  const now = shop.clock.now();
  const refreshToken = randomToken();
  const expiresAt = later(now, idleLimit('staffId' in holder));
  const session = found(
    await db
      .insert(sessions)
      .values({ ...holder, refreshHash: tokenHash(refreshToken), rotatedAt: now, expiresAt })
      .returning(),
  );
  return { accessToken: await issueAccessToken(shop, db, session.id), refreshToken };
}

/**
 * Rotates the refresh token. The replaced token stays valid for LOST_REPLY_GRACE, and together with the same `retryKey`
 * until the next rotation, because a phone that lost the response may then be offline for hours.
 */
export function refreshSession(shop: Shop, presented: string, retryKey?: string): Promise<TokenPair> {
  const now = shop.clock.now();
  const hash = tokenHash(presented);
  const retryKeyHash = retryKey ? tokenHash(retryKey) : null;
  // Derived and not random, so that a retry after a lost reply gets the same successor.
  const refreshToken = keyedHash(shop, `refresh:${presented}`);
  return transaction(shop.db, async (tx) => {
    const isWithinGrace = gt(sessions.rotatedAt, later(now, -LOST_REPLY_GRACE));
    const hasSameRetryKey = retryKeyHash ? eq(sessions.retryKeyHash, retryKeyHash) : undefined;
    const isRetry = and(eq(sessions.previousHash, hash), or(isWithinGrace, hasSameRetryKey));
    const [session] = await tx
      .select()
      .from(sessions)
      .where(and(or(eq(sessions.refreshHash, hash), isRetry), gt(sessions.expiresAt, now)))
      .for('update');
    if (!session) throw new Refusal('unauthorized');
    if (session.refreshHash === hash) {
      const expiresAt = later(now, idleLimit(session.staffId !== null));
      await tx
        .update(sessions)
        .set({ refreshHash: tokenHash(refreshToken), previousHash: hash, retryKeyHash, rotatedAt: now, expiresAt })
        .where(eq(sessions.id, session.id));
    }
    return { accessToken: await issueAccessToken(shop, tx, session.id), refreshToken };
  });
}

async function endWhere(db: Db, which: SQL | undefined): Promise<void> {
  const ended = await db.delete(sessions).where(which).returning({ id: sessions.id });
  for (const { id } of ended) await publish(db, { topic: 'session_ended', sessionId: id });
}

export function endSession(db: Db, refreshToken: string): Promise<void> {
  const hash = tokenHash(refreshToken);
  return endWhere(db, or(eq(sessions.refreshHash, hash), eq(sessions.previousHash, hash)));
}

/** Signs a person out everywhere, at once. */
export function endSessionsOf(db: Db, holder: Holder): Promise<void> {
  return endWhere(
    db,
    'staffId' in holder ? eq(sessions.staffId, holder.staffId) : eq(sessions.profileId, holder.profileId),
  );
}

export async function sweepExpired({ db, clock }: Shop): Promise<void> {
  const now = clock.now();
  await db.delete(accessTokens).where(lt(accessTokens.expiresAt, now));
  await endWhere(db, lt(sessions.expiresAt, now));
  await db.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, now));
  await db.delete(attempts).where(lt(attempts.resetsAt, now));
}
