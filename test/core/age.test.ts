import { ageInMonths, birthDateFault, fitsAge, formatAgeRange } from '@lukoshko/core';
import { expect, test } from 'vitest';

test.each([
  ['2026-01-31', '2026-02-27', 0],
  ['2026-01-31', '2026-02-28', 1],
  ['2026-01-31', '2026-03-30', 1],
  ['2026-01-31', '2026-03-31', 2],
  ['2024-02-29', '2025-02-28', 12],
  ['2026-06-02', '2026-06-01', 0],
])('born %s, on %s the age is %i months', (born, today, months) => expect(ageInMonths(born, today)).toBe(months));

test('a range includes both ends, and a null end is open', () => {
  const range = { ageMinMonths: 6, ageMaxMonths: 12 };
  expect([5, 6, 12, 13].map((months) => fitsAge(range, months))).toEqual([false, true, true, false]);
  expect(fitsAge({ ageMinMonths: null, ageMaxMonths: null }, 200)).toBe(true);
});

test('a child born today in Vladivostok is valid while it is still yesterday in Moscow', () => {
  const eveningInMoscow = new Date('2026-06-01T18:00:00+03:00');
  expect(birthDateFault('2026-06-02', eveningInMoscow)).toBeNull();
  expect(birthDateFault('2026-06-03', eveningInMoscow)).toBe('birth_date_future');
  expect(birthDateFault('2008-06-01', eveningInMoscow)).toBeNull();
  expect(birthDateFault('2008-05-31', eveningInMoscow)).toBe('birth_date_too_old');
});

test.each([
  [24, 96, 'от 2 до 8 лет'],
  [6, 24, 'от 6 месяцев до 2 лет'],
  [0, 12, 'с рождения до 1 года'],
  [12, 35, 'от 1 до 3 лет'],
  [36, null, 'от 3 лет'],
])('the range from %i to %s months is formatted as "%s"', (ageMinMonths, ageMaxMonths, expected) => {
  expect(formatAgeRange({ ageMinMonths, ageMaxMonths }).replaceAll('\u00a0', ' ')).toBe(expected);
});
