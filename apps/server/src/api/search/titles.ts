import { looksLikeAdjective, rootsOf } from './roots';
import { roughSoundOf, soundOf } from './scripts';
import { consonantMask } from './typos';
import { fold, isMeaningful, isPreposition, isRussian, splitWords } from './words';

/** A word of some title or brand. */
export interface TitleWord {
  id: number;
  text: string;
  /** In lower case, with its «ё». */
  shown: string;
  roots: string[];
  sound: string;
  roughSound: string;
  consonants: number;
}

/** The part that a word plays in a title, from the least telling to the most. */
export const ROLE = {
  /** «коляски» in «Дождевик для коляски». */
  mention: 0,
  /** A brand, a name or an adjective. */
  detail: 1,
  /** «Коляска» in «Коляска для кукол». */
  narrowedSubject: 2,
  subject: 3,
};

/** A word's id and its role in one small integer, since there are half a million of them in a large catalogue. */
export type Token = number;
export const wordIdOf = (token: Token): number => token >> 2;
export const roleOf = (token: Token): number => token & 3;

/** Model numbers are left to the database: a large catalogue has more of them than of words. */
export const isTitleWord = (word: string): boolean => !/^\d{4}/.test(word);

/** Gives each distinct word an id, and works out once what searches need to know of it. */
export class TitleReader {
  readonly words: TitleWord[] = [];
  private readonly byText = new Map<string, TitleWord>();

  read(title: string, brand: string): Token[] {
    const words = splitWords(title)
      .filter(isTitleWord)
      .map((word) => this.wordFor(word));
    const brandWords = splitWords(brand).map((word) => this.wordFor(word));
    const preposition = words.findIndex(({ text }, place) => place > 0 && isPreposition(text));
    const own = preposition < 0 ? words : words.slice(0, preposition);
    const russian = own.filter((word) => isRussian(word.text) && !brandWords.includes(word));
    const subject = russian.find(({ text }) => !looksLikeAdjective(text)) ?? russian[0];
    const roleAt = (word: TitleWord, place: number): number => {
      if (word === subject) return words[place + 1]?.text === 'для' ? ROLE.narrowedSubject : ROLE.subject;
      return place < own.length || brandWords.includes(word) ? ROLE.detail : ROLE.mention;
    };
    return [...words, ...brandWords.filter((word) => !words.includes(word))]
      .map((word, place) => ({ word, role: roleAt(word, place) }))
      .filter(({ word }) => isMeaningful(word.text))
      .map(({ word, role }) => (word.id << 2) | role);
  }

  private wordFor(spelling: string): TitleWord {
    const text = fold(spelling);
    const known = this.byText.get(text);
    if (known) return known;
    const word = {
      id: this.words.length,
      text,
      shown: spelling.toLowerCase(),
      roots: rootsOf(text),
      sound: soundOf(text),
      roughSound: roughSoundOf(text),
      consonants: consonantMask(text),
    };
    this.words.push(word);
    this.byText.set(text, word);
    return word;
  }
}
