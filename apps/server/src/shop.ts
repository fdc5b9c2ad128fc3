import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { Events } from './runtime/events';
import type { Jobs } from './runtime/jobs';
import type { Services } from './services';
import type { Settings } from './settings';

/** What every service function works with. It holds no state of its own. */
export interface Shop extends Services {
  settings: Settings;
  db: Database;
  events: Events;
  jobs: Jobs;
  log: Logger;
  /** Today as `YYYY-MM-DD` in the shop's time zone. */
  today(): string;
}
