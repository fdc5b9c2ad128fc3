import type { Page, PageQuery, ProductSort, Tile } from '@lukoshko/core';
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

type Entry = Place & { good: Good };

/** Puts an entry in its place, and once there are `size` of them, returns the one that a newcomer must beat. */
function rank(best: Entry[], entry: Entry, size: number): Place | undefined {
  const above = best.findLastIndex(({ weight, seq }) => (weight - entry.weight || seq - entry.seq) > 0);
  best.splice(above + 1, 0, entry);
  if (best.length > size) best.pop();
  return best[size - 1];
}

function placeOf(cursor: string | undefined): Place {
  if (!cursor) return { weight: Infinity, seq: 0 };
  const parts = /^(-?\d{1,15})_(\d{1,15})$/.exec(cursor);
  if (!parts) throw badCursor();
  return { weight: Number(parts[1]), seq: Number(parts[2]) };
}

/**
 * One page, picked without sorting the rest. A cursor is a place in the order, so goods that come
 * or go shift nothing.
 */
export function pickPage(
  goods: Goods,
  { found, relevanceOf, admits }: Candidates,
  { sort, limit, cursor }: PageQuery & { sort?: ProductSort },
): Page<Tile> {
  const { column, sign } = ORDERS[sort ?? 'popular'];
  const values = goods[column];
  const byStanding = column === 'popularity';
  const start = placeOf(cursor);
  const best: Entry[] = [];
  let least: Place = { weight: -Infinity, seq: 0 };
  // From the end, where the newer goods are, so that few of those that follow displace them.
  for (let index = found.length - 1; index >= 0; index -= 1) {
    const good = found[index] ?? 0;
    let weight = sign * values.at(good);
    if (byStanding) {
      const relevance = !sort && relevanceOf ? relevanceOf(good) : 0;
      weight += (2 * relevance - pointsOf(relevance) + goods.inStock.at(good) * WHOLLY_IN_TITLE) * 2 ** 31;
    }
    if (weight < least.weight || weight > start.weight) continue;
    const seq = goods.seqs[good] ?? 0;
    if ((weight === least.weight && seq < least.seq) || (weight === start.weight && seq >= start.seq)) continue;
    if (admits && !admits(good)) continue;
    // One more than the page is kept, to tell whether another page follows.
    least = rank(best, { weight, seq, good }, limit + 1) ?? least;
  }
  const last = best.length > limit && best[limit - 1];
  return {
    items: best.slice(0, limit).map(({ good }) => goods.tiles[good] as Tile),
    nextCursor: last ? `${last.weight}_${last.seq}` : null,
  };
}
