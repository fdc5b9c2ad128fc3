import { expect, test } from 'vitest';
import { parseDate } from '../../apps/office/src/kit/parse-date';

test.each(['05.01.2027', '5.1.27', '05/01/2027', '5-1-2027', '05012027', '2027-01-05', ' 05.01.2027 г. '])(
  '%j is January 5, 2027',
  (text) => expect(parseDate(text).format('YYYY-MM-DD')).toBe('2027-01-05'),
);

test.each(['05.01.2027 09:05', '5.1.27, 9.05', '2027-01-05T09:05'])('%j is 09:05 on January 5, 2027', (text) =>
  expect(parseDate(text, { withTime: true }).format('YYYY-MM-DD HH:mm')).toBe('2027-01-05 09:05'),
);

test.each(['', '05.01', '05.01.202', '31.02.2027', '01/31/2027', 'завтра'])('%j is not a date', (text) =>
  expect(parseDate(text)).toBeNull(),
);

test.each(['05.01.2027', '05.01.2027 25:00', '05.01.2027 9:05 PM'])('%j is not a date with a time', (text) =>
  expect(parseDate(text, { withTime: true })).toBeNull(),
);
