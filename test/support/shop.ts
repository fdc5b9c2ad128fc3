import { bindRoutes, connect } from '@lukoshko/client';
import { HOUR, shopRoutes } from '@lukoshko/core';
import { staffRoutes } from '@lukoshko/core/staff';
import { serverSettings } from '@lukoshko/server/settings';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { throwAwayDatabase } from '../../dev/database';
import { createDevServer, DEV_SETTINGS } from '../../dev/server/create';

export const allRoutes = { ...shopRoutes, ...staffRoutes };

export function memoryVault(tokens = null) {
  return { read: async () => tokens, write: async (next) => void (tokens = next) };
}

/** The real client, with every route, holding these tokens. */
export function clientFor(url, tokens = null) {
  const connection = connect(url, memoryVault(tokens));
  return { connection, api: bindRoutes(allRoutes, connection.send) };
}

/** A listening dev server on a throw-away database. */
export async function openShop(settings = {}, log = undefined) {
  const database = await throwAwayDatabase();
  const folder = await mkdtemp(path.join(tmpdir(), 'lukoshko-'));
  const server = await createDevServer(
    serverSettings.parse({
      ...DEV_SETTINGS,
      DATABASE_URL: database.url,
      FILES_FOLDER: folder,
      LOG_LEVEL: 'error',
      ...settings,
    }),
    log,
  );
  const url = await server.http.listen({ host: '127.0.0.1', port: 0 });
  const { shop, outbox, clock } = server;
  return {
    ...shop,
    server,
    url,
    outbox,
    clock,
    guest: clientFor(url).api,
    sql: async (text, values = []) => (await shop.db.$client.query(text, values)).rows,
    /** Moves the clock and runs what is due. */
    async advance(hours) {
      clock.advance(hours * HOUR);
      await shop.jobs.runChores(shop);
      await shop.jobs.drain(shop);
    },
    async close() {
      await server.close();
      await Promise.all([database.drop(), rm(folder, { recursive: true })]);
    },
  };
}
