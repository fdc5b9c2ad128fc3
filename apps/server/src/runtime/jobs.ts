import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { inTurn, type Database, type Db } from '../db/database';
import type { Shop } from '../shop';

/** Work done after a request, and tried again until it succeeds. Its data holds ids alone: never a phone or a code. */
export interface Job<Data extends object> {
  name: string;
  /** After this long, a run is taken for dead and another process repeats it. */
  timeoutSeconds?: number;
  run(shop: Shop, data: Data): Promise<void>;
}

/** Runs every minute and does whatever has come due, so it catches up after downtime. */
export type Chore = (shop: Shop) => Promise<void>;

export interface Background {
  jobs?: Job<object>[];
  chores?: Chore[];
}

export interface Jobs {
  /** Queues a job as part of the caller's transaction. */
  add<Data extends object>(db: Db, job: Job<Data>, data: Data): Promise<void>;
  /** Runs the queued jobs now, and waits for them. */
  drain(shop: Shop): Promise<void>;
  runChores(shop: Shop): Promise<void>;
  start(shop: Shop): void;
  stop(): Promise<void>;
}

const POLL_MS = 1000;
// The pause doubles each time, so the tries span more than a day.
const RETRIES = { retryDelay: 10, retryBackoff: true, retryLimit: 14 };

const through = (db: Db): PgBoss.Db => ({ executeSql: (text, values) => db.$client.query(text, values) });

export async function openJobs(db: Database, domains: Background[], log: Logger): Promise<Jobs> {
  async function runChores(shop: Shop): Promise<void> {
    for (const chore of domains.flatMap((domain) => domain.chores ?? [])) {
      await chore(shop).catch((err: unknown) => log.error({ err, chore: chore.name }, 'chore failed'));
    }
  }

  const chores: Job<object> = { name: 'chores', timeoutSeconds: 600, run: runChores };
  const jobs = [chores, ...domains.flatMap((domain) => domain.jobs ?? [])];
  const boss = new PgBoss({ db: through(db), maintenanceIntervalSeconds: 30 });
  boss.on('error', (err) => log.warn({ err }, 'job queue fault'));
  // Two processes creating the same queues would deadlock.
  await inTurn(db, 'queues', async () => {
    await boss.start();
    for (const { name, timeoutSeconds = 60 } of jobs)
      await boss.createQueue(name, { name, expireInSeconds: timeoutSeconds });
    await boss.schedule(chores.name, '* * * * *');
  });
  // What came due while no server ran needn't wait for the next minute.
  await boss.send(chores.name, {});

  // pg-boss's own workers don't await their bookkeeping, so a cut connection there would end the process.
  async function empty(shop: Shop, job: Job<object>): Promise<void> {
    while (!stopped) {
      const [next] = await boss.fetch<object>(job.name);
      if (!next) return;
      try {
        await job.run(shop, next.data);
      } catch (err) {
        log.warn({ err, job: job.name }, 'job failed and will be tried again');
        await boss.fail(job.name, next.id);
        continue;
      }
      await boss.complete(job.name, next.id);
    }
  }

  const running = new Map<string, Promise<void>>();
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function poll(shop: Shop): Promise<void> {
    for (const job of jobs.filter(({ name }) => !running.has(name))) {
      const work = empty(shop, job).catch((err: unknown) => log.warn({ err }, 'job queue fault'));
      running.set(
        job.name,
        work.finally(() => running.delete(job.name)),
      );
    }
    await Promise.all(running.values());
  }

  return {
    runChores,
    async add(tx, job, data) {
      await boss.send(job.name, data, { ...RETRIES, db: through(tx) });
    },
    async drain(shop) {
      // A poll under way may have looked before the caller's job was queued.
      await Promise.all(running.values());
      await poll(shop);
    },
    start(shop) {
      timer = setInterval(() => void poll(shop), POLL_MS);
    },
    async stop() {
      stopped = true;
      clearInterval(timer);
      await Promise.all(running.values());
      await boss.stop({ graceful: false });
    },
  };
}
