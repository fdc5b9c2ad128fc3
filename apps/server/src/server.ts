import type { FastifyInstance } from 'fastify';
import { domains } from './api';
import { openDatabase } from './db/database';
import { buildHttp } from './http/app';
import { listenForEvents } from './runtime/events';
import { openJobs } from './runtime/jobs';
import { createLog } from './runtime/log';
import type { Services } from './services';
import type { Settings } from './settings';
import type { Shop } from './shop';

export interface Server {
  shop: Shop;
  http: FastifyInstance;
  /** Finishes requests and jobs under way, then lets go of the database. */
  close(): Promise<void>;
}

/** Migrates the database and builds the server around the services that it is given. */
export async function createServer(
  settings: Settings,
  services: Services,
  log = createLog(settings.LOG_LEVEL),
): Promise<Server> {
  const db = await openDatabase(settings, log);
  const events = await listenForEvents(settings.DATABASE_URL, log);
  const jobs = await openJobs(db, domains, log);
  // The Swedish date format is ISO's.
  const shopDate = new Intl.DateTimeFormat('sv', { timeZone: settings.SHOP_TIME_ZONE });
  const shop: Shop = {
    ...services,
    settings,
    db,
    events,
    jobs,
    log,
    today: () => shopDate.format(services.clock.now()),
  };
  const http = await buildHttp(shop, domains);
  jobs.start(shop);
  return {
    shop,
    http,
    async close() {
      await http.close();
      await jobs.stop();
      await events.close();
      await db.$client.end();
    },
  };
}

/** Serves until the process is told to stop. */
export async function listen({ shop, http, close }: Server): Promise<string> {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void (closing ??= close()));
  return http.listen({ host: shop.settings.HOST, port: shop.settings.PORT });
}
