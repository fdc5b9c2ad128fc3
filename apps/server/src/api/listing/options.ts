import { attrFilter } from '@lukoshko/core';
import { compareNaturally } from './natural-order';

/** A value that a filter offers: one brand, or one value of a variant attribute. */
export interface Option {
  /** From 1 up. */
  id: number;
  name: string;
  value: string;
  /** Its place among all options, in natural order. */
  place: number;
}

export class Options {
  private readonly byKey = new Map<string, Option>();
  readonly all: Option[] = [];
  private placed = 0;

  /** Takes an option as `attrFilter` spells it. */
  find(key: string): Option | undefined {
    return this.byKey.get(key);
  }

  idFor(name: string, value: string): number {
    const key = attrFilter(name, value);
    const known = this.byKey.get(key);
    if (known) return known.id;
    const option = { id: this.all.length + 1, name, value, place: 0 };
    this.byKey.set(key, option);
    return this.all.push(option);
  }

  /** Sets `place`, once for all requests, since collation is slow. */
  putInOrder(): void {
    if (this.placed === this.all.length) return;
    this.all.toSorted((a, b) => compareNaturally(a.value, b.value)).forEach((option, place) => (option.place = place));
    this.placed = this.all.length;
  }
}

/** Counts goods by option. */
export class Tally {
  private readonly counts: Int32Array;
  private readonly lastCounted: Int32Array;

  constructor(private readonly options: Options) {
    this.counts = new Int32Array(options.all.length + 1);
    this.lastCounted = new Int32Array(options.all.length + 1).fill(-1);
  }

  /** Counts a good once, however many of its variants have the option. */
  add(optionId: number, good: number): void {
    if (this.lastCounted[optionId] === good) return;
    this.lastCounted[optionId] = good;
    this.counts[optionId] = (this.counts[optionId] ?? 0) + 1;
  }

  finish(): Map<Option, number> {
    this.options.putInOrder();
    const counted = new Map<Option, number>();
    this.options.all.forEach((option, index) => {
      const count = this.counts[index + 1];
      if (count) counted.set(option, count);
    });
    return counted;
  }
}
