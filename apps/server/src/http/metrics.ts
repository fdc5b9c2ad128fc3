import { Refusal } from '@lukoshko/core';
import type { FastifyInstance } from 'fastify';
import { tokenHash } from '../runtime/secrets';
import type { Shop } from '../shop';

/** Prometheus metrics, for the holder of METRICS_TOKEN alone. Without that setting there are none. */
export async function serveMetrics({ settings: { METRICS_TOKEN }, db }: Shop, http: FastifyInstance): Promise<void> {
  if (!METRICS_TOKEN) return;
  const { collectDefaultMetrics, Gauge, Histogram, Registry } = await import('prom-client');
  const register = new Registry();
  collectDefaultMetrics({ register });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time taken to answer',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5],
    registers: [register],
  });
  const pool = new Gauge({
    name: 'database_connections',
    help: "The pool's connections, and the requests waiting for one",
    labelNames: ['state'],
    registers: [register],
  });

  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    durations.observe(
      { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });
  http.get('/metrics', { schema: { hide: true } }, async ({ headers }, reply) => {
    if (tokenHash(headers.authorization ?? '') !== tokenHash(`Bearer ${METRICS_TOKEN}`)) throw new Refusal('not_found');
    const { totalCount, idleCount, waitingCount } = db.$client;
    for (const [state, count] of Object.entries({
      busy: totalCount - idleCount,
      idle: idleCount,
      waiting: waitingCount,
    }))
      pool.set({ state }, count);
    return reply.type(register.contentType).send(await register.metrics());
  });
}
