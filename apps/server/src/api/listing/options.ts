import { attrFilter } from '@lukoshko/core';
import { compareNaturally } from './natural-order';

/** A value that a filter offers: one brand, or one value of a variant attribute. */
export interface Option {
  name: string;
  value: string;
  /** Its place among all options, in natural order. */
  place: number;
  /** Scratch space for `Tally`. */
  count: number;
  countedFor: object | null;
}

/** Keeps one object for each distinct option, so that filters compare by identity. */
export class Options {
  private readonly byKey = new Map<string, Option>();
  private placed = 0;

  /** Takes an option as `attrFilter` spells it. */
  find(key: string): Option | undefined {
    return this.byKey.get(key);
  }

  intern(name: string, value: string): Option {
    const key = attrFilter(name, value);
    const option = this.byKey.get(key) ?? { name, value, place: 0, count: 0, countedFor: null };
    this.byKey.set(key, option);
    return option;
  }

  /** Sets `place`, once for all requests, since collation is slow. */
  putInOrder(): void {
    if (this.placed === this.byKey.size) return;
    [...this.byKey.values()]
      .sort((a, b) => compareNaturally(a.value, b.value))
      .forEach((option, place) => (option.place = place));
    this.placed = this.byKey.size;
  }
}

/**
 * Counts products by option. The counts are kept on the options themselves, which is several times quicker than a
 * map, so a tally must be finished before anything is awaited.
 */
export class Tally {
  private readonly seen: Option[] = [];

  /** Counts a product once, however many of its variants have the option. */
  add(option: Option, product: object): void {
    if (option.countedFor === product) return;
    if (option.count === 0) this.seen.push(option);
    option.countedFor = product;
    option.count += 1;
  }

  finish(): Map<Option, number> {
    const counts = new Map(this.seen.map((option) => [option, option.count]));
    for (const option of this.seen) {
      option.count = 0;
      option.countedFor = null;
    }
    return counts;
  }
}
