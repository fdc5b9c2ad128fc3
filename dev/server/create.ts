import { folderFiles } from '@lukoshko/server/adapters/folder-files';
import { createServer, type Server } from '@lukoshko/server/server';
import type { Settings } from '@lukoshko/server/settings';
import type { Shop } from '@lukoshko/server/shop';
import { addDevPage } from './page';
import { addDevRoutes } from './routes';
import { createOutbox, movableClock, type MovableClock, type Outbox } from './stand-ins';

const UNLIMITED = '1000000000';

/** A known secret, and no limits on request rate. The limits on wrong codes stay. */
export const DEV_SETTINGS = {
  SECRET: 'a-known-secret-for-development-only',
  REQUESTS_PER_MINUTE: UNLIMITED,
  CODE_RESEND_SECONDS: '0',
  CODES_PER_HOUR: UNLIMITED,
  CODES_PER_HOUR_PER_IP: UNLIMITED,
};

export interface DevServer extends Server {
  outbox: Outbox;
  clock: MovableClock;
}

/** The real server, handed stand-ins for SMS, mail and the clock. */
export async function createDevServer(settings: Settings, log?: Shop['log']): Promise<DevServer> {
  const outbox = createOutbox();
  const clock = movableClock();
  const server = await createServer(
    settings,
    { sms: outbox.sms, mail: outbox.mail, clock, files: folderFiles(settings.FILES_FOLDER) },
    log,
  );
  addDevRoutes(server, outbox, clock);
  addDevPage(server, outbox);
  return { ...server, outbox, clock };
}
