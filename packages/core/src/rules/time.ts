export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function later(moment: Date, milliseconds: number): Date {
  return new Date(moment.getTime() + milliseconds);
}

/** Year, month (1–12) and day of a `YYYY-MM-DD` date. */
export function dateParts(date: string): [number, number, number] {
  return [Number(date.slice(0, 4)), Number(date.slice(5, 7)), Number(date.slice(8, 10))];
}

export function utcDate(moment: Date): string {
  return moment.toISOString().slice(0, 10);
}

export function plusDays(date: string, days: number): string {
  return utcDate(later(new Date(date), days * DAY));
}

/** The same day number `months` later, or the last day of a shorter month. */
export function plusMonths(date: string, months: number): string {
  const [year, month, day] = dateParts(date);
  const lastDay = new Date(Date.UTC(year, month + months, 0)).getUTCDate();
  return utcDate(new Date(Date.UTC(year, month - 1 + months, Math.min(day, lastDay))));
}
