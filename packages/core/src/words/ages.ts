import { MAX_AGE_MONTHS, type AgeRange } from '../rules/age';
import { counted } from './numbers';

/** «10 месяцев», «4 года». */
export function formatAge(months: number): string {
  return months < 12
    ? counted(months, ['месяц', 'месяца', 'месяцев'])
    : counted(Math.floor(months / 12), ['год', 'года', 'лет']);
}

/** «1 год 6 месяцев». */
export function formatExactAge(months: number): string {
  return months > 12 && months % 12 > 0 ? `${formatAge(months)} ${formatAge(months % 12)}` : formatAge(months);
}

function afterPreposition(months: number): string {
  return months < 36 && months % 12 !== 0
    ? counted(months, ['месяца', 'месяцев', 'месяцев'])
    : counted(Math.round(months / 12), ['года', 'лет', 'лет']);
}

/** «от 6 месяцев до 2 лет» or «от 2 до 8 лет»; null when both bounds are null. */
export function formatAgeRange({ ageMinMonths, ageMaxMonths }: AgeRange): string | null {
  if (ageMinMonths === null && ageMaxMonths === null) return null;
  const from = ageMinMonths ? `от ${afterPreposition(ageMinMonths)}` : 'с рождения';
  if (!ageMaxMonths || ageMaxMonths >= MAX_AGE_MONTHS) return from;
  // `ageMaxMonths` is inclusive, so 35 lasts until the third birthday.
  const upperBound = ageMaxMonths % 12 === 11 ? ageMaxMonths + 1 : ageMaxMonths;
  const to = `до ${afterPreposition(upperBound)}`;
  if (ageMinMonths && ageMinMonths % 12 === 0 && upperBound % 12 === 0) return `от ${ageMinMonths / 12} ${to}`;
  return `${from} ${to}`;
}
