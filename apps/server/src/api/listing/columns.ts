// A pass over 25,000 products as objects spends its time waiting for memory. These keep like values side by side.

/** 32-bit integers by index. It grows as needed, and reads as 0 where nothing was set. */
export class Column {
  private values = new Int32Array();

  at(index: number): number {
    // Reading past the end would make V8 compile every read to slower code.
    return index < this.values.length ? (this.values[index] as number) : 0;
  }

  set(index: number, value: number): void {
    if (index >= this.values.length) this.grow(2 * index + 16);
    this.values[index] = value;
  }

  private grow(size: number): void {
    const larger = new Int32Array(size);
    larger.set(this.values);
    this.values = larger;
  }
}

/** A short list of integers for each index: those of `items` from `starts.at(index)` up to `ends.at(index)`. */
export class Lists {
  readonly items = new Column();
  readonly starts = new Column();
  readonly ends = new Column();
  private readonly room = new Column();
  private used = 0;

  at(index: number): number[] {
    const values = [];
    for (let at = this.starts.at(index); at < this.ends.at(index); at += 1) values.push(this.items.at(at));
    return values;
  }

  set(index: number, values: number[]): void {
    const fits = values.length <= this.room.at(index);
    const start = fits ? this.starts.at(index) : this.used;
    if (!fits) {
      this.room.set(index, values.length);
      this.used += values.length;
    }
    this.starts.set(index, start);
    this.ends.set(index, start + values.length);
    values.forEach((value, step) => this.items.set(start + step, value));
  }
}

/** The distinct values of lists of column indexes. */
export function unionOf(lists: number[][]): number[] {
  let greatest = 0;
  for (const list of lists) for (const index of list) greatest = Math.max(greatest, index);
  const met = new Uint8Array(greatest + 1);
  const union = [];
  for (const list of lists) {
    for (const index of list) {
      if (!met[index]) union.push(index);
      met[index] = 1;
    }
  }
  return union;
}

const PAGE = 256;

/** A column for indexes that come in runs with gaps of any size, as those of a database sequence do. */
export class SparseColumn {
  private readonly pages = new Map<number, Int32Array>();

  /** -1 where nothing was set. */
  at(index: number): number {
    return this.pages.get(Math.floor(index / PAGE))?.[index % PAGE] ?? -1;
  }

  set(index: number, value: number): void {
    const number = Math.floor(index / PAGE);
    const page = this.pages.get(number) ?? new Int32Array(PAGE).fill(-1);
    page[index % PAGE] = value;
    this.pages.set(number, page);
  }
}

/** Gives each distinct key a small number, from 1 up. */
export class Numbering<Key> {
  private readonly numbers = new Map<Key, number>();
  private readonly keys: Key[] = [];

  /** 0 for a key that was never added. */
  find(key: Key): number {
    return this.numbers.get(key) ?? 0;
  }

  add(key: Key): number {
    if (!this.numbers.has(key)) this.numbers.set(key, this.keys.push(key));
    return this.find(key);
  }

  keyOf(number: number): Key | undefined {
    return this.keys[number - 1];
  }
}
