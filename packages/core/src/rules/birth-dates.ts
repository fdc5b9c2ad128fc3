import { ageInMonths } from './age';
import { plusDays, plusMonths } from './time';

/** The last birth date of a child who is `months` old today, for one month or more. */
function lastBornFor(months: number, today: string): string {
  let date = plusMonths(today, -months);
  // On a short month's last day, those born on the later days of a longer one complete their month too.
  while (ageInMonths(plusDays(date, 1), today) >= months) date = plusDays(date, 1);
  return date;
}

/** The birth dates of children aged `from` to `to` months today, both ends included. Newborns have no upper bound. */
export function birthDatesAged(
  { from, to }: { from: number; to: number },
  today: string,
): { first: string; last: string | null } {
  return { first: plusDays(lastBornFor(to + 1, today), 1), last: from > 0 ? lastBornFor(from, today) : null };
}
