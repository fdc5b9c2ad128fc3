import { dateParts, DAY, HOUR, later, plusMonths, utcDate } from './time';

export const MAX_AGE_MONTHS = 18 * 12;

export function ageInMonths(birthDate: string, today: string): number {
  const [bornYear, bornMonth] = dateParts(birthDate);
  const [year, month] = dateParts(today);
  const months = (year - bornYear) * 12 + month - bornMonth;
  return Math.max(0, plusMonths(birthDate, months) <= today ? months : months - 1);
}

/** The coming birthday, today's included, and how old the child turns. */
export function nextBirthday(birthDate: string, today: string): { inDays: number; years: number } {
  const lived = Math.floor(ageInMonths(birthDate, today) / 12);
  const years = lived > 0 && plusMonths(birthDate, 12 * lived) === today ? lived : lived + 1;
  return { years, inDays: (Date.parse(plusMonths(birthDate, 12 * years)) - Date.parse(today)) / DAY };
}

/** Russia spans UTC+2 to UTC+12; a date is accepted if it is valid anywhere in the country. */
export function birthDateFault(birthDate: string, now: Date): 'birth_date_future' | 'birth_date_too_old' | null {
  if (birthDate > utcDate(later(now, 12 * HOUR))) return 'birth_date_future';
  if (birthDate < plusMonths(utcDate(later(now, 2 * HOUR)), -MAX_AGE_MONTHS)) return 'birth_date_too_old';
  return null;
}

export interface AgeRange {
  ageMinMonths: number | null;
  ageMaxMonths: number | null;
}

/** Both ends are included, and a missing end is open. */
export function fitsAge({ ageMinMonths, ageMaxMonths }: AgeRange, months: number): boolean {
  return months >= (ageMinMonths ?? 0) && months <= (ageMaxMonths ?? Infinity);
}

export const AGE_BANDS = [
  { id: '0-1', title: 'До года', from: 0, to: 11 },
  { id: '1-3', title: '1–2 года', from: 12, to: 35 },
  { id: '3-7', title: '3–6 лет', from: 36, to: 83 },
  { id: '7-11', title: '7–10 лет', from: 84, to: 131 },
  { id: '11-18', title: 'От 11 лет', from: 132, to: MAX_AGE_MONTHS },
] as const;

export type AgeBandId = (typeof AGE_BANDS)[number]['id'];
