import { createHash } from 'node:crypto';

export interface Dice {
  /** A whole number, both ends included. */
  between(min: number, max: number): number;
  chance(share: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** Chance that repeats for a seed, so that everyone gets the same demo shop. */
export function dice(seed: string): Dice {
  let throws = 0;
  const next = (): number =>
    createHash('sha256')
      .update(`${seed} ${(throws += 1)}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const between = (min: number, max: number): number => min + Math.floor(next() * (max - min + 1));
  return {
    between,
    chance: (share) => next() < share,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
  };
}
