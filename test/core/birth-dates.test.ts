import { AGE_BANDS, ageInMonths, plusDays } from '@lukoshko/core';
import { birthDatesAged } from '@lukoshko/core/staff';
import { expect, test } from 'vitest';

test("a band's birth dates end exactly where the age rule does, on every day of four years", () => {
  for (let today = '2027-01-01'; today < '2031'; today = plusDays(today, 1)) {
    for (const band of AGE_BANDS) {
      const { first, last } = birthDatesAged(band, today);
      const agesAround = (date) => [ageInMonths(date, today), ageInMonths(plusDays(date, 1), today)];
      expect(agesAround(plusDays(first, -1))).toEqual([band.to + 1, band.to]);
      expect(last && agesAround(last)).toEqual(band.from ? [band.from, band.from - 1] : null);
    }
  }
});

test('a child born on 29 February is a year old on the 28th', () => {
  expect(birthDatesAged({ from: 12, to: 35 }, '2029-02-28').last).toBe('2028-02-29');
});
