import type { Page, PageQuery, ProductSort } from '@lukoshko/core';
import { badCursor } from '../../db/paging';
import type { Good, Goods } from './goods';

/** Grades of relevance. Within a grade, goods in stock come first, and then the points below the grade decide. */
export const WHOLLY_IN_TITLE = 128;
export const EXACT_SKU = 2 * WHOLLY_IN_TITLE;
export const pointsOf = (relevance: number): number => relevance & (WHOLLY_IN_TITLE - 1);

// An order gives each good a weight, and the heaviest is first. Of two with the same weight, the newer is.
const ORDERS = {
  popular: { column: 'popularity', sign: 1 },
  price_asc: { column: 'price', sign: -1 },
  price_desc: { column: 'price', sign: 1 },
  rating: { column: 'esteem', sign: 1 },
  new: { column: 'price', sign: 0 },
} as const satisfies Record<ProductSort, object>;

export interface Candidates {
  found: Good[];
  /** Decides the order when the query names none. */
  relevanceOf?(good: Good): number;
  /** Asked only of the few goods that would make the page. */
  admits?(good: Good): boolean;
}

interface Place {
  weight: number;
  seq: number;
}

const inOrder = (a: Place, b: Place): number => b.weight - a.weight || b.seq - a.seq;

function placeOf(cursor: string | undefined): Place {
  if (!cursor) return { weight: Infinity, seq: 0 };
  const parts = /^(-?\d{1,15})_(\d{1,15})$/.exec(cursor);
  if (!parts) throw badCursor();
  return { weight: Number(parts[1]), seq: Number(parts[2]) };
}

/**
 * The product ids of one page, picked without sorting the rest. A cursor is a place in the order, so goods that come
 * or go shift nothing.
 */
export function pickPage(
  goods: Goods,
  { found, relevanceOf, admits }: Candidates,
  { sort, limit, cursor }: PageQuery & { sort?: ProductSort },
): Page<string> {
  const { column, sign } = ORDERS[sort ?? 'popular'];
  const values = goods[column];
  const start = placeOf(cursor);
  const best: (Place & { good: Good })[] = [];
  let [leastWeight, leastSeq] = [-Infinity, 0];
  // From the end, where the newer goods are, so that few of those that follow displace them.
  for (let index = found.length - 1; index >= 0; index -= 1) {
    const good = found[index] ?? 0;
    let weight = sign * values.at(good);
    if (column === 'popularity') {
      const relevance = !sort && relevanceOf ? relevanceOf(good) : 0;
      weight += (2 * relevance - pointsOf(relevance) + goods.inStock.at(good) * WHOLLY_IN_TITLE) * 2 ** 31;
    }
    if (weight < leastWeight || weight > start.weight) continue;
    const seq = goods.seqs[good] ?? 0;
    if ((weight === leastWeight && seq < leastSeq) || (weight === start.weight && seq >= start.seq)) continue;
    if (admits && !admits(good)) continue;
    const entry = { weight, seq, good };
    best.splice(best.findLastIndex((other) => inOrder(other, entry) < 0) + 1, 0, entry);
    // One more than the page is kept, to tell whether another page follows.
    if (best.length > limit + 1) best.pop();
    if (best.length > limit) ({ weight: leastWeight, seq: leastSeq } = best[limit] ?? entry);
  }
  const last = best.length > limit && best[limit - 1];
  return {
    items: best.slice(0, limit).map(({ good }) => goods.ids[good] ?? ''),
    nextCursor: last ? `${last.weight}_${last.seq}` : null,
  };
}
