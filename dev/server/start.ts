import { listen } from '@lukoshko/server/server';
import { serverSettings, settingsOrExit, type Settings } from '@lukoshko/server/settings';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { devDatabaseUrl, ensureDatabase } from '../database';
import { clearUnfinishedDemo, loadDemo } from '../demo';
import { createDevServer, DEV_SETTINGS, type DevServer } from './create';
import { recall, remember } from './memory';

/** The environment over the dev defaults. LOG_LEVEL=info brings back a line for each request. */
export function devSettings(): Settings {
  return settingsOrExit(serverSettings, { ...DEV_SETTINGS, DATABASE_URL: devDatabaseUrl(), LOG_LEVEL: 'warn' });
}

/** Fails before any slow work if the port can't be had. `setting` is the variable that chooses another. */
export async function checkPort(host: string, port: number, setting: string): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is busy: stop the program that uses it, or set ${setting} to another port.`
        : `Can't listen on ${host}:${port} (${code}): set HOST to an address of this computer and ${setting} to a free port.`,
    );
  });
  await once(probe.close(), 'close');
}

/** The clock carries on from where it was moved to, or the shop's records would be in its future. */
async function keepClock({ shop, clock }: DevServer): Promise<void> {
  clock.advance((await recall(shop.db)).clockOffset ?? 0);
  clock.save = () => remember(shop.db, 'clockOffset', clock.offset());
}

/** Prepares the database, loads the demo unless DEMO=0, and serves until the process is told to stop. */
export async function startDevServer(settings: Settings): Promise<{ url: string; hasDemo: boolean }> {
  await checkPort(settings.HOST, settings.PORT, 'PORT');
  await ensureDatabase(settings.DATABASE_URL);
  const server = await createDevServer(settings);
  await (process.env.DEMO === '0' ? clearUnfinishedDemo(server.shop.db) : loadDemo(server));
  await keepClock(server);
  const { demo } = await recall(server.shop.db);
  return { url: await listen(server), hasDemo: demo === 'loaded' };
}

export function exitWith(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
