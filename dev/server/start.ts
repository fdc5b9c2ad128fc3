import { OFFICE_FOLDER } from '@lukoshko/server/paths';
import { listen } from '@lukoshko/server/server';
import { serverSettings, settingsOrExit, type Settings } from '@lukoshko/server/settings';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { devDatabaseUrl, ensureDatabase } from '../database';
import { clearUnfinishedDemo, loadDemo } from '../demo';
import { createDevServer, DEV_SETTINGS } from './create';
import { recall } from './memory';
import { checkPort, isLoopback, reachableHost } from './network';

export interface Started {
  url: string;
  hasDemo: boolean;
  onNetwork: boolean;
}

/** The environment over the dev defaults. LOG_LEVEL=info brings back a line for each request. */
export function devSettings(): Settings {
  return settingsOrExit(serverSettings, { ...DEV_SETTINGS, DATABASE_URL: devDatabaseUrl(), LOG_LEVEL: 'warn' });
}

/** Prepares the database, loads the demo unless DEMO=0, and serves until the process is told to stop. */
export async function startDevServer(settings: Settings): Promise<Started> {
  await checkPort(settings.HOST, settings.PORT, 'PORT');
  await ensureDatabase(settings.DATABASE_URL);
  // The office may be built later, or never; without its folder the server would warn.
  await mkdir(path.join(OFFICE_FOLDER, 'assets'), { recursive: true });
  const server = await createDevServer(settings);
  if (process.env.DEMO === '0') await clearUnfinishedDemo(server.shop.db);
  else await loadDemo(server, () => console.log('Loading the demo shop, on this first start only…'));

  // The clock carries on from where it was moved to, or the shop's records would lie in its future.
  const { demo, clockOffset = 0 } = await recall(server.shop.db);
  server.clock.advance(clockOffset);
  const { port } = new URL(await listen(server));
  return {
    url: `http://${reachableHost(settings.HOST)}:${port}`,
    hasDemo: demo === 'loaded',
    onNetwork: !isLoopback(settings.HOST),
  };
}

export function exitWith(error: Error): never {
  console.error(error.cause ? error : error.message);
  process.exit(1);
}
