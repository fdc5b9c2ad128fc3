import { unionOf, type Lists } from '../listing/columns';
import type { Good } from '../listing/goods';
import { rootsOf } from './roots';
import { roughSoundOf, soundOf } from './scripts';
import { wordIdOf, type TitleWord } from './titles';
import { consonantMask, mayBeTypo, typoCost } from './typos';
import { isRussian } from './words';

const isName = (word: string): boolean => /^\p{L}{3}/u.test(word);
const inOtherScript = (word: string, { text }: TitleWord): boolean => isRussian(word) !== isRussian(text);

interface Nearest {
  word: TitleWord;
  spelling: string;
  cost: number;
}

function file<Key, Item>(index: Map<Key, Item[]>, key: Key, item: Item): void {
  const items = index.get(key);
  if (!items) index.set(key, [item]);
  else if (items.at(-1) !== item) items.push(item);
}

/** The words in the titles and brands of the goods on sale. Its methods take folded words. */
export class Vocabulary {
  /** The most used first. */
  private readonly words: TitleWord[];
  private readonly goodsByWord = new Map<number, Good[]>();
  private readonly byRoot = new Map<string, TitleWord[]>();
  private readonly bySound = new Map<string, TitleWord[]>();

  constructor(
    readonly byId: readonly TitleWord[],
    /** Each good's title and brand. */
    readonly tokens: Lists,
    goods: Good[],
  ) {
    for (const good of goods) for (const token of tokens.at(good)) file(this.goodsByWord, wordIdOf(token), good);
    this.words = byId
      .filter(({ id }) => this.goodsByWord.has(id))
      .sort((a, b) => this.goodsWith(b).length - this.goodsWith(a).length || (a.text < b.text ? -1 : 1));
    for (const word of this.words) {
      for (const root of word.roots) file(this.byRoot, root, word);
      if (isName(word.text)) file(this.bySound, word.sound, word);
    }
  }

  goodsWithAny(words: TitleWord[]): Good[] {
    return unionOf(words.map((word) => this.goodsWith(word)));
  }

  /** The same name in the other script: "lego" for «лего», and "pampers" for «памперсы». */
  twinsOf(word: string): TitleWord[] {
    if (!isName(word)) return [];
    return [...new Set([word, ...rootsOf(word).filter((root) => root.length > 5)])]
      .flatMap((spelling) => this.bySound.get(soundOf(spelling)) ?? [])
      .filter((twin) => inOtherScript(word, twin));
  }

  /** The word in all its forms and scripts. */
  formsOf(word: string): TitleWord[] {
    return [...new Set([...rootsOf(word).flatMap((root) => this.byRoot.get(root) ?? []), ...this.twinsOf(word)])];
  }

  completionsOf(start: string): TitleWord[] {
    const sound = isName(start) && soundOf(start);
    return this.words.filter(
      (word) => word.text.startsWith(start) || (sound && word.sound.startsWith(sound) && inOtherScript(start, word)),
    );
  }

  /** What was probably meant by a word that no title has. */
  correctionOf(typed: string): string | undefined {
    if (!isName(typed)) return undefined;
    return (
      this.nearest(typed, ({ text }) => [text])?.word.shown ?? this.withRootCorrected(typed) ?? this.heardAs(typed)
    );
  }

  private goodsWith({ id }: TitleWord): Good[] {
    return this.goodsByWord.get(id) ?? [];
  }

  /** The catalogue may have the word only in another form, as «коляска» for «калясками». */
  private withRootCorrected(typed: string): string | undefined {
    for (const root of rootsOf(typed).filter(({ length }) => length > 4)) {
      const near = this.nearest(root, ({ roots }) => roots);
      if (near)
        return typed !== root && typed.startsWith(root) ? near.spelling + typed.slice(root.length) : near.word.shown;
    }
    return undefined;
  }

  private heardAs(typed: string): string | undefined {
    const sound = roughSoundOf(typed);
    if (sound.replaceAll('a', '').length < 3) return undefined;
    return this.words.find((word) => word.roughSound === sound && inOtherScript(typed, word))?.shown;
  }

  private nearest(typed: string, spellingsOf: (word: TitleWord) => string[]): Nearest | undefined {
    const consonants = consonantMask(typed);
    let best: Nearest | undefined;
    for (const word of this.words) {
      if (!mayBeTypo(consonants, word.consonants)) continue;
      for (const spelling of spellingsOf(word)) {
        const cost = typoCost(typed, spelling);
        if (cost < (best?.cost ?? Infinity)) best = { word, spelling, cost };
      }
    }
    return best;
  }
}
