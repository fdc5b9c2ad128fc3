import { DAY, HOUR, MINUTE } from '@lukoshko/core';
import type { DevServer } from '../../server/create';

/** Someone's doings. A story yields a moment, in milliseconds, and goes on once the clock shows it. */
export type Story<Result = void> = AsyncGenerator<number, Result, void>;

export interface Timeline {
  /** An hour of a past day, in the shop's time zone. */
  at(daysAgo: number, hour: number): number;
  minutesAgo(minutes: number): number;
  /** Counted from the moment that the clock shows. */
  inMinutes(minutes: number): number;
  /** Starts a story beside those under way. */
  add(story: Story<unknown>): void;
  /** Runs the stories' steps in order of time, so that ledgers grow as real ones do, and ends at the present. */
  play(): Promise<void>;
}

export function setClockBack({ shop, clock }: DevServer, days: number): Timeline {
  const offset = clock.offset();
  const present = clock.now();
  const [hours = 0, minutes = 0] = present
    .toLocaleTimeString('en-GB', { timeZone: shop.settings.SHOP_TIME_ZONE })
    .split(':')
    .map(Number);
  const midnight = present.getTime() - hours * HOUR - minutes * MINUTE;
  const waiting: { story: Story<unknown>; until: number }[] = [];
  let moment = present.getTime() - days * DAY;
  clock.advance(-days * DAY);

  async function runWhatIsDue(): Promise<void> {
    await shop.jobs.runChores(shop);
    await shop.jobs.drain(shop);
  }

  return {
    at: (daysAgo, hour) => midnight - daysAgo * DAY + Math.round(hour * HOUR),
    minutesAgo: (count) => present.getTime() - count * MINUTE,
    inMinutes: (count) => moment + count * MINUTE,
    add: (story) => void waiting.push({ story, until: moment }),
    async play() {
      for (let next = waiting.shift(); next; next = waiting.shift()) {
        const day = shop.today();
        moment = Math.max(moment, next.until);
        clock.advance(Math.max(0, moment - clock.now().getTime()));
        if (shop.today() !== day) await runWhatIsDue();
        const step = await next.story.next();
        if (!step.done) waiting.push({ story: next.story, until: step.value });
        waiting.sort((a, b) => a.until - b.until);
      }
      clock.advance(offset - clock.offset());
      await runWhatIsDue();
    },
  };
}
