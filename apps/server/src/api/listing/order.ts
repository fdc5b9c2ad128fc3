import type { Page, PageQuery, ProductSort } from '@lukoshko/core';
import { badCursor } from '../../db/paging';
import type { Good } from './goods';

/** Grades of relevance. Within a grade, goods in stock come first, and then the points below it decide. */
export const WHOLLY_IN_TITLE = 128;
export const EXACT_SKU = 2 * WHOLLY_IN_TITLE;

const MAX_COUNT = 2 ** 24 - 1;

// An order is one number for each product, the greatest first. Of two with the same number, the newer is first.
function popularity(good: Good, relevance = 0): number {
  const points = relevance % WHOLLY_IN_TITLE;
  const standing = (relevance - points) * 2 + (good.inStock ? WHOLLY_IN_TITLE : 0) + points;
  return standing * 2 ** 33 + Math.min(good.unitsOrdered, MAX_COUNT) * 2 ** 9 + good.rating;
}

const WEIGHTS: Record<ProductSort, (good: Good) => number> = {
  popular: popularity,
  price_asc: ({ price }) => -price,
  price_desc: ({ price }) => price,
  rating: ({ rating, ratingCount }) => rating * 2 ** 24 + Math.min(ratingCount, MAX_COUNT),
  new: () => 0,
};

interface Place {
  weight: number;
  seq: number;
}

const follows = (weight: number, seq: number, place: Place): boolean =>
  weight < place.weight || (weight === place.weight && seq < place.seq);

function placeOf(cursor: string | undefined): Place {
  if (!cursor) return { weight: Infinity, seq: 0 };
  const parts = /^(-?\d{1,15})_(\d{1,15})$/.exec(cursor);
  if (!parts) throw badCursor();
  return { weight: Number(parts[1]), seq: Number(parts[2]) };
}

/** Picks one page without sorting the rest. A cursor is a place in the order, so goods that come or go shift nothing. */
export function pickPage(
  goods: Good[],
  { sort, limit, cursor }: PageQuery & { sort?: ProductSort },
  relevanceOf?: (good: Good) => number,
): Page<Good> {
  const weigh = sort ? WEIGHTS[sort] : (good: Good): number => popularity(good, relevanceOf?.(good));
  const start = placeOf(cursor);
  const best: (Place & { good: Good })[] = [];
  for (const good of goods) {
    const weight = weigh(good);
    const { seq } = good;
    const worst = best.length > limit && best[limit];
    if (!follows(weight, seq, start) || (worst && follows(weight, seq, worst))) continue;
    const place = best.findIndex((other) => !follows(weight, seq, other));
    best.splice(place < 0 ? best.length : place, 0, { weight, seq, good });
    if (worst) best.pop();
  }
  const last = best.length > limit && best[limit - 1];
  return {
    items: best.slice(0, limit).map(({ good }) => good),
    nextCursor: last ? `${last.weight}_${last.seq}` : null,
  };
}
