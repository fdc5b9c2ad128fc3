// `npm run dev`: the server with the demo shop, the office rebuilt on each change, and the app.
import { OFFICE_FOLDER } from '@lukoshko/server/paths';
import { settingsOrExit } from '@lukoshko/server/settings';
import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { DEV_APP_FOLDER, startExpo } from './expo';
import { printBanner } from './server/banner';
import { checkPort, isLoopback, reachableHost } from './server/network';
import { devSettings, exitWith, startDevServer } from './server/start';

const children: ChildProcess[] = [];
let stopping = false;

function stopChildren(): void {
  stopping = true;
  for (const child of children) child.kill();
}

/** The parts stop together, whichever goes first. */
function supervise(name: string, child: ChildProcess): void {
  children.push(child);
  child.once('exit', (code, signal) => {
    // Ctrl-C reaches a child directly, and may end it before this process has heard.
    if (stopping || signal === 'SIGINT') return;
    exitWith(new Error(`${name} has stopped (${signal ?? `exit code ${code}`}), so the rest stops too.`));
  });
}

function watchOffice(): ChildProcess {
  const cwd = path.dirname(OFFICE_FOLDER);
  const vite = path.join(createRequire(OFFICE_FOLDER).resolve('vite/package.json'), '../bin/vite.js');
  return spawn(process.execPath, [vite, 'build', '--watch'], { cwd, stdio: ['ignore', 'inherit', 'inherit'] });
}

async function untilServed(url: string): Promise<void> {
  while (!stopping && !(await fetch(url, { method: 'HEAD' }).catch(() => null))?.ok) await sleep(300);
}

async function main(): Promise<void> {
  const settings = devSettings();
  const { APP_PORT } = settingsOrExit(z.object({ APP_PORT: z.coerce.number().int().min(1).max(65_535).default(8081) }));
  const isLocal = isLoopback(settings.HOST);
  const appHost = isLocal ? 'localhost' : reachableHost(settings.HOST);
  const appUrl = `http://${appHost}:${APP_PORT}`;
  const origins = [appUrl, `http://localhost:${APP_PORT}`, `http://127.0.0.1:${APP_PORT}`];

  await checkPort(isLocal ? 'localhost' : settings.HOST, APP_PORT, 'APP_PORT');
  const started = await startDevServer({ ...settings, CORS_ORIGINS: [...settings.CORS_ORIGINS, ...origins] });
  const officeUrl = `${started.url}/office`;

  for (const event of ['SIGINT', 'SIGTERM', 'exit']) process.once(event, stopChildren);
  supervise("The office's build", watchOffice());
  supervise(
    'Expo',
    startExpo(['start', isLocal ? '--localhost' : '--lan', '--port', String(APP_PORT), DEV_APP_FOLDER], {
      API_URL: started.url,
      REACT_NATIVE_PACKAGER_HOSTNAME: appHost,
    }),
  );

  await Promise.all([untilServed(officeUrl), untilServed(`${appUrl}/status`)]);
  if (!stopping)
    printBanner(started, { App: `${appUrl} (the first visit builds it, which takes a while)`, Office: officeUrl });
}

await main().catch(exitWith);
