import { HOUR, later, Refusal } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { rows } from '../../db/database';
import { found } from '../../db/errors';
import { keyedHash } from '../../runtime/secrets';
import type { Shop } from '../../shop';

const WRONG_GUESSES_PER_HOUR = 10;

/** Adds to a counter that starts afresh after `windowMs`. Call it outside a transaction, so that a refusal keeps it. */
export async function countAttempts(shop: Shop, key: string, windowMs: number, added = 1): Promise<number> {
  const now = shop.clock.now();
  const counted = await rows<{ count: number }>(
    shop.db,
    sql`insert into attempts as a (key, count, resets_at) values (${keyedHash(shop, key)}, ${added}, ${later(now, windowMs)})
        on conflict (key) do update set
          count = excluded.count + case when a.resets_at > ${now} then a.count else 0 end,
          resets_at = case when a.resets_at > ${now} then a.resets_at else excluded.resets_at end
        returning count`,
  );
  return found(counted).count;
}

export async function forgiveAttempt(shop: Shop, key: string): Promise<void> {
  await rows(shop.db, sql`update attempts set count = count - 1 where key = ${keyedHash(shop, key)} and count > 0`);
}

/** Looks up something secret, allowing few misses. The try is counted first, so parallel guesses gain nothing. */
export async function limitGuesses<Found>(
  shop: Shop,
  key: string,
  lookUp: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  if ((await countAttempts(shop, key, HOUR)) > WRONG_GUESSES_PER_HOUR) {
    await forgiveAttempt(shop, key);
    throw new Refusal('too_many_attempts');
  }
  const result = await lookUp();
  if (result !== undefined) await forgiveAttempt(shop, key);
  return result;
}
