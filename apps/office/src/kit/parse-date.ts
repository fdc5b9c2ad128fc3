import dayjs, { extend, type Dayjs } from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';

extend(customParseFormat);

const DATE_FORMATS = ['D M YYYY', 'D M YY', 'YYYY M D'];
const DATE_TIME_FORMATS = DATE_FORMATS.map((format) => `${format} H m`);

/** Parses a day-first or ISO date, followed by a 24-hour local time if `withTime`. Returns null for any other `text`. */
export function parseDate(text: string, { withTime = false } = {}): Dayjs | null {
  const separatedText = text.trim().replace(/^(\d\d)(\d\d)(\d{4})/, '$1.$2.$3');
  // Strict parsing rejects leading zeros, so each part is converted to a number first.
  const parts = separatedText
    .split(/[\s.,:/Tг-]+/)
    .filter(Boolean)
    .map(Number);
  const date = dayjs(parts.join(' '), withTime ? DATE_TIME_FORMATS : DATE_FORMATS, true);
  return date.isValid() ? date : null;
}
