import { MINUTE, Refusal } from '@lukoshko/core';
import type { FastifyInstance } from 'fastify';
import { countAttempts } from '../api/auth/attempts';
import type { Shop } from '../shop';

/**
 * Limits requests from one address, across all processes. The count lives in the database, and each process adds to
 * it in batches of a fiftieth of the limit, so that most requests cost no query.
 */
export function limitRequestRate(shop: Shop, http: FastifyInstance): void {
  const limit = shop.settings.REQUESTS_PER_MINUTE;
  const batch = Math.ceil(limit / 50);
  const tallies = new Map<string, { seen: number; refused: boolean }>();
  let currentMinute = 0;

  http.addHook('onRequest', async ({ ip }, reply) => {
    const minute = Math.floor(shop.clock.now().getTime() / MINUTE);
    if (minute !== currentMinute) tallies.clear();
    currentMinute = minute;
    const tally = tallies.get(ip) ?? { seen: 0, refused: false };
    tallies.set(ip, tally);
    tally.seen += 1;
    if (
      !tally.refused &&
      tally.seen % batch === 0 &&
      (await countAttempts(shop, `requests:${ip}:${minute}`, MINUTE, batch)) > limit
    ) {
      tally.refused = true;
    }
    if (tally.refused) {
      void reply.header('retry-after', 60);
      throw new Refusal('too_many_requests');
    }
  });
}
