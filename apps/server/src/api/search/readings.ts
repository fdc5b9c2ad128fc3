import { rootsOf } from './roots';
import { wordsOf } from './words';

const MAX_WORDS = 16;
const MAX_READINGS = 8;

/** A phrase as the roots of each of its words. */
export type Pattern = string[][];

export interface SynonymRule {
  pattern: Pattern;
  meaning: string[];
}

export const patternOf = (phrase: string): Pattern => wordsOf(phrase).map(rootsOf);
export const shareRoot = (one: string[], other: string[] = []): boolean => one.some((root) => other.includes(root));

/** The words of a search as typed, and then with synonyms put in. A text with no words has no readings. */
export function readingsOf(text: string, synonyms: SynonymRule[]): string[][] {
  const read = (words: string[]): { words: string[]; roots: Pattern } => {
    const kept = words.slice(0, MAX_WORDS);
    return { words: kept, roots: kept.map(rootsOf) };
  };
  const readings = [read(wordsOf(text))];
  for (const { pattern, meaning } of synonyms) {
    for (const { words, roots } of readings.slice()) {
      const start = roots.findIndex((_, at) => pattern.every((wanted, step) => shareRoot(wanted, roots[at + step])));
      if (start >= 0 && pattern.length > 0 && readings.length < MAX_READINGS)
        readings.push(read(words.toSpliced(start, pattern.length, ...meaning)));
    }
  }
  return readings.map(({ words }) => words).filter((words) => words.length > 0);
}
