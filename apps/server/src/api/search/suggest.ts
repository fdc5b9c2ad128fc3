import type { Suggestions } from '@lukoshko/core';
import type { Shop } from '../../shop';
import type { Good } from '../listing/goods';
import { currentMirror, type Mirror } from '../listing/mirror';
import { pickPage, pointsOf, WHOLLY_IN_TITLE } from '../listing/order';
import { isExpensiveResult, ResultCache } from '../listing/result-cache';
import { findGoods, type Matches } from './find';
import { createTitleScorer } from './relevance';
import { inOtherLayout } from './scripts';
import { ROLE, roleOf, wordIdOf, type TitleWord } from './titles';
import type { Vocabulary } from './vocabulary';
import { fold, splitWords, startsPreposition, wordsOf } from './words';

const SHOWN = { phrases: 6, categories: 3, products: 5 };
const MAX_WORDS = 8;
/** A lone first word is completed only to the commonest words, since two letters may begin half the catalogue. */
const MAX_COMPLETIONS = 12;
/** Phrases and categories are drawn from about this many of the matches. */
const SAMPLE = 100;

type Completed = Matches & { phrases: string[] };

function sampleOf(goods: Good[]): Good[] {
  const step = Math.ceil(goods.length / SAMPLE);
  return goods.filter((_, place) => place % step === 0);
}

function heaviestFirst<Item>(weighed: [Item, number][]): Item[] {
  const totals = new Map<Item, number>();
  for (const [item, weight] of weighed) totals.set(item, (totals.get(item) ?? 0) + weight);
  return [...totals].sort((a, b) => b[1] - a[1]).map(([item]) => item);
}

/** The last word completed, and then also followed by the title's next word: «коляска», «коляска прогулочная». */
function endingsIn(goods: Good[], completions: TitleWord[], vocabulary: Vocabulary): string[] {
  const ids = new Set(completions.map(({ id }) => id));
  const endings: [string, number][] = [];
  for (const good of goods) {
    const tokens = vocabulary.tokens.at(good);
    const place = tokens.findIndex((token) => ids.has(wordIdOf(token)));
    if (place < 0) continue;
    const [token = 0, next = 0] = tokens.slice(place);
    const [word = '', following = ''] = [token, next].map((each) => vocabulary.byId[wordIdOf(each)]?.shown);
    endings.push([word, 2 + roleOf(token)]);
    if (roleOf(next) !== ROLE.mention && /^\D{3}/.test(following)) endings.push([`${word} ${following}`, 1]);
  }
  return heaviestFirst(endings);
}

/** Matches titles, taking the last word as unfinished. */
function complete(vocabulary: Vocabulary, text: string): Completed | undefined {
  const typed = splitWords(text).slice(0, MAX_WORDS);
  const last = fold(typed.pop() ?? '');
  const lead = typed.join(' ').toLowerCase();
  const terms = wordsOf(lead).map((word) => vocabulary.formsOf(word));
  if (last.length < (terms.length > 0 ? 1 : 2)) return undefined;
  const every = [...new Set([...vocabulary.formsOf(last), ...vocabulary.completionsOf(last)])];
  const completions = terms.length > 0 ? every : every.slice(0, MAX_COMPLETIONS);
  const relevanceOf = createTitleScorer(vocabulary, [...terms, completions]);
  const found = vocabulary.goodsWithAny(terms[0] ?? completions).filter((good) => relevanceOf(good) >= WHOLLY_IN_TITLE);
  if (found.length === 0) return startsPreposition(last) ? complete(vocabulary, lead) : undefined;
  const unused = completions.filter((word) => !terms.some((forms) => forms.includes(word)));
  const repeatsLead = (ending: string): boolean => ending.split(' ').some((word) => lead.split(' ').includes(word));
  const phrases = endingsIn(sampleOf(found), unused, vocabulary).filter((ending) => !repeatsLead(ending));
  return { found, relevanceOf, phrases: phrases.slice(0, SHOWN.phrases).map((ending) => `${lead} ${ending}`.trim()) };
}

type Suggested = Suggestions & { examined: number };

async function suggestFrom(shop: Shop, mirror: Mirror, text: string): Promise<Suggested> {
  const vocabulary = mirror.goods.vocabulary();
  const matches: Matches & Partial<Completed> =
    complete(vocabulary, text) ?? complete(vocabulary, inOtherLayout(text)) ?? (await findGoods(shop.db, mirror, text));
  const { found, relevanceOf, searchedInstead, phrases = searchedInstead ? [searchedInstead] : [] } = matches;

  const { tree } = mirror;
  const named = tree
    .named(wordsOf(searchedInstead ?? text), { unfinished: true })
    .filter(({ id }) => mirror.goods.anyIn(tree.idsUnder(id)));
  const holding = heaviestFirst(
    sampleOf(found).map((good) => [mirror.goods.categoryOf(good), 1 + pointsOf(relevanceOf?.(good) ?? 0)]),
  );
  return {
    examined: found.length,
    phrases,
    categories: [...new Set([...named.map(({ id }) => id), ...holding])]
      .flatMap((id) => tree.get(id) ?? [])
      .slice(0, SHOWN.categories),
    products: pickPage(mirror.goods, matches, { limit: SHOWN.products }).items,
  };
}

/** Everyone types the same few first letters, and those match the most goods. */
const broadSuggestions = new ResultCache<Suggested>({ max: 1000 }, isExpensiveResult);

export async function suggest(shop: Shop, text: string): Promise<Suggestions> {
  if (text.length < 2) return { phrases: [], categories: [], products: [] };
  const mirror = await currentMirror(shop);
  return broadSuggestions.getOrCompute(mirror.edition, text, () => suggestFrom(shop, mirror, text));
}
