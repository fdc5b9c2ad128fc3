import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Both cases are spelt out, because a database with locale C can't fold Cyrillic. */
function patternOf(word: string): string {
  return word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/\p{L}/gu, (letter) => {
    return /[её]/i.test(letter) ? '[еЕёЁ]' : `[${letter.toLowerCase()}${letter.toUpperCase()}]`;
  });
}

/** Whether each word of `q` is somewhere in these columns, in any case, with е or ё. */
export function hasWords(q: string, columns: SQLWrapper[]): SQL {
  const haystack = sql.join(columns, sql` || ' ' || `);
  return and(...(q.match(/\S+/g) ?? []).map((word) => sql`(${haystack}) ~ ${patternOf(word)}`)) ?? sql`true`;
}
