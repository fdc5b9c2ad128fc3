import { MINUTE, Refusal } from '@lukoshko/core';
import type { FastifyInstance } from 'fastify';
import { countAttempts } from '../api/auth/attempts';
import type { Shop } from '../shop';

/** How long a process trusts what it last learnt of an address. */
const MEMORY_SECONDS = 10;

/**
 * Limits requests from one address, across all processes. The count lives in the database, and each process adds to
 * it in batches of a fiftieth of the limit, so that most requests cost no query.
 */
export function limitRequestRate(shop: Shop, http: FastifyInstance): void {
  const limit = shop.settings.REQUESTS_PER_MINUTE;
  const batch = Math.ceil(limit / 50);
  const tallies = new Map<string, { seen: number; refused: boolean }>();
  const forgetting = setInterval(() => tallies.clear(), MEMORY_SECONDS * 1000);
  http.addHook('onClose', async () => clearInterval(forgetting));

  http.addHook('onRequest', async ({ ip }, reply) => {
    const tally = tallies.get(ip) ?? { seen: 0, refused: false };
    tallies.set(ip, tally);
    tally.seen += 1;
    if (
      !tally.refused &&
      tally.seen % batch === 0 &&
      (await countAttempts(shop, `requests:${ip}`, MINUTE, batch)) > limit
    ) {
      tally.refused = true;
    }
    if (tally.refused) {
      void reply.header('retry-after', 60);
      throw new Refusal('too_many_requests');
    }
  });
}
