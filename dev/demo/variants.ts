import type { Attributes } from '@lukoshko/core';
import { dice } from './dice';
import type { Item, Shelf } from './goods/types';
import { COLOURS } from './pictures/colours';

/** Each size, with the age in months at which a child typically grows into it. */
// prettier-ignore
const SCALES = {
  height: { 56: 0, 62: 2, 68: 4, 74: 7, 80: 10, 86: 15, 92: 21, 98: 30, 104: 42, 110: 54, 116: 66, 122: 78, 128: 90, 134: 102, 140: 114, 146: 126, 152: 138, 158: 150, 164: 162 },
  foot: { 16: 0, 17: 4, 18: 7, 19: 10, 20: 13, 21: 16, 22: 20, 23: 24, 24: 30, 25: 36, 26: 42, 27: 48, 28: 56, 29: 64, 30: 72, 31: 84, 32: 96, 33: 108, 34: 120, 35: 132, 36: 144, 37: 156, 38: 168 },
};

const ONLY_IN_STORES = /Вездеход|Комод|Кукольный домик|Велосипед|Телескоп|Тюбинг/;
const SOLD_OUT = /Щенок интерактивный|Ролики/;

export interface DemoVariant {
  attributes: Attributes;
  price: number;
  oldPrice: number | null;
  /** Units by location. */
  levels: [string, number][];
}

function sizesFor(scale: keyof typeof SCALES, from: number, to: number): string[] {
  const steps = Object.entries(SCALES[scale]);
  return steps
    .filter(([, age], index) => age <= to && (steps[index + 1]?.[1] ?? Infinity) > from)
    .map(([size]) => size);
}

/** An item's sizes and colours, with the gaps of a real shop: never made, sold out, or left only in stores. */
export function variantsOf(item: Item, shelf: Shelf, storeIds: string[]): DemoVariant[] {
  const [title, , roubles, from, to, , , ...colours] = item;
  const { chance, between } = dice(title);
  const sizes: Attributes[] = shelf.sizes ? sizesFor(shelf.sizes, from, to).map((size) => ({ Размер: size })) : [{}];
  const dyes: Attributes[] = colours.length > 0 ? colours.map((colour) => ({ Цвет: COLOURS[colour].title })) : [{}];
  const oldPrice = roubles > 400 && chance(0.2) ? (Math.ceil((roubles * 1.2) / 100) * 100 - 10) * 100 : null;
  const onlyInStores = ONLY_IN_STORES.test(title);
  const stockists = storeIds.filter((_, index) => index === 0 || chance(0.65));

  return dyes.flatMap((dye, dyeIndex) =>
    sizes.flatMap((size): DemoVariant[] => {
      // The first colour is the one on the tile, so it has no gaps.
      if (dyeIndex > 0 && shelf.sizes && chance(0.15)) return [];
      const soldOut = SOLD_OUT.test(title) || (dyeIndex > 0 && chance(0.15));
      const levels = stockists.map((id): [string, number] => [id, soldOut ? 0 : between(dyeIndex > 0 ? 0 : 3, 9)]);
      levels.push(['online', soldOut || onlyInStores ? 0 : between(20, 80)]);
      return [{ attributes: { ...size, ...dye }, price: roubles * 100, oldPrice, levels }];
    }),
  );
}
