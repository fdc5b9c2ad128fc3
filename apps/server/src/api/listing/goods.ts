import { AGE_BANDS, MAX_AGE_MONTHS, type Attributes, type Tile } from '@lukoshko/core';
import { TitleReader } from '../search/titles';
import { Vocabulary } from '../search/vocabulary';
import { Column, Lists, Numbering, SparseColumn } from './columns';
import { Options } from './options';
import type { ListedVariant } from './tables';

/** A product's index in the columns of `Goods`. It means nothing to another process. */
export type Good = number;

export interface ListedProduct {
  seq: number;
  onSale: boolean;
  tile: Tile;
  variants: ListedVariant[];
  unitsOrdered: number;
}

/** The name under which brands are options. */
export const BRAND = '';

// A count and a rating in hundredths share one integer.
const COUNTS = 2 ** 22;
const RATINGS = 2 ** 9;

/** An unknown age is an empty range. */
function ageOf({ ageMinMonths, ageMaxMonths }: Tile): [from: number, to: number] {
  if (ageMinMonths === null && ageMaxMonths === null) return [0, -1];
  return [ageMinMonths ?? 0, ageMaxMonths ?? 2 * MAX_AGE_MONTHS];
}

export function bandBits(isIncluded: (band: (typeof AGE_BANDS)[number]) => boolean): number {
  return AGE_BANDS.reduce((bits, band, place) => (isIncluded(band) ? bits | (1 << place) : bits), 0);
}

/** The tiles of the goods on sale, and what it takes to filter, count and order them. */
export class Goods {
  readonly tiles: Tile[] = [];
  readonly seqs: number[] = [];
  readonly price = new Column();
  readonly inStock = new Column();
  /** An id among `brands`, or 0. */
  readonly brand = new Column();
  /** A bit for each of `AGE_BANDS` that the good's ages overlap. */
  readonly ageBands = new Column();
  /** Orders by units ordered, and then by rating. */
  readonly popularity = new Column();
  /** Orders by rating, and then by the number of reviews. */
  readonly esteem = new Column();
  /** Each variant is twice the number of its combination, plus 1 if it is in stock. */
  readonly variants = new Lists();
  /** For each distinct combination of attribute values, their ids among `attributes`. */
  readonly combinations = new Lists();
  readonly brands = new Options();
  readonly attributes = new Options();

  private readonly onSale = new Column();
  private readonly category = new Column();
  private readonly ageFrom = new Column();
  private readonly ageTo = new Column();
  private readonly tokens = new Lists();
  private readonly bySeq = new SparseColumn();
  private readonly titles = new TitleReader();
  private readonly categoryNumbers = new Numbering<string | null>();
  private readonly combinationNumbers = new Numbering<string>();
  /** Built when needed, and again only after goods came or went, or changed their words or category. */
  private indexes: { all?: Good[]; byPopularity?: Good[]; byCategory?: Good[][]; vocabulary?: Vocabulary } = {};
  private isRanked = false;

  put({ seq, onSale, tile, variants, unitsOrdered }: ListedProduct): void {
    if (!onSale) return this.remove(seq);
    if (this.bySeq.at(seq) < 0) this.bySeq.set(seq, this.seqs.push(seq) - 1);
    const good = this.bySeq.at(seq);
    const category = this.categoryNumbers.add(tile.categoryId);
    const tokens = this.titles.read(tile.title, tile.brand);
    if (!this.onSale.at(good) || this.category.at(good) !== category || String(this.tokens.at(good)) !== String(tokens))
      this.dropIndexes();

    const [ageFrom, ageTo] = ageOf(tile);
    const rating = Math.round(tile.ratingAvg * 100);
    this.onSale.set(good, 1);
    this.category.set(good, category);
    // One copy of a category's id serves all its goods.
    this.tiles[good] = Object.assign(tile, { categoryId: this.categoryOf(good) });
    this.tokens.set(good, tokens);
    this.price.set(good, tile.price);
    this.inStock.set(good, Number(tile.inStock));
    this.brand.set(good, tile.brand ? this.brands.idFor(BRAND, tile.brand) : 0);
    this.ageFrom.set(good, ageFrom);
    this.ageTo.set(good, ageTo);
    this.ageBands.set(
      good,
      bandBits(({ from, to }) => ageFrom <= to && ageTo >= from),
    );
    this.popularity.set(good, Math.min(unitsOrdered, COUNTS - 1) * RATINGS + rating);
    this.isRanked = false;
    this.esteem.set(good, rating * COUNTS + Math.min(tile.ratingCount, COUNTS - 1));
    this.variants.set(
      good,
      variants.map(({ attributes, inStock }) => 2 * this.combinationOf(attributes) + Number(inStock)),
    );
  }

  remove(seq: number): void {
    for (const good of this.withSeqs([seq])) {
      this.onSale.set(good, 0);
      this.dropIndexes();
    }
  }

  dropIndexes(): void {
    this.indexes = {};
  }

  all(): Good[] {
    return (this.indexes.all ??= this.withSeqs(this.seqs));
  }

  /** The most popular last. The list is kept, since sorting one that is nearly in order takes a single pass. */
  byPopularity(): Good[] {
    const { indexes, popularity, seqs } = this;
    if (this.isRanked && indexes.byPopularity) return indexes.byPopularity;
    this.isRanked = true;
    indexes.byPopularity ??= [...this.all()];
    return indexes.byPopularity.sort((a, b) => popularity.at(a) - popularity.at(b) || (seqs[a] ?? 0) - (seqs[b] ?? 0));
  }

  withSeqs(seqs: number[]): Good[] {
    const goods = [];
    for (const seq of seqs) {
      const good = this.bySeq.at(seq);
      if (good >= 0 && this.onSale.at(good)) goods.push(good);
    }
    return goods;
  }

  inCategories(ids: string[]): Good[] {
    return ([] as Good[]).concat(...ids.map((id) => this.inCategory(id)));
  }

  anyIn(categoryIds: string[]): boolean {
    return categoryIds.some((id) => this.inCategory(id).length > 0);
  }

  categoryOf(good: Good): string | null {
    return this.categoryNumbers.keyOf(this.category.at(good)) ?? null;
  }

  suitsAge(good: Good, months: number): boolean {
    return months >= this.ageFrom.at(good) && months <= this.ageTo.at(good);
  }

  vocabulary(): Vocabulary {
    return (this.indexes.vocabulary ??= new Vocabulary(this.titles.words, this.tokens, this.all()));
  }

  private inCategory(id: string): Good[] {
    if (!this.indexes.byCategory) {
      this.indexes.byCategory = [];
      for (const good of this.all()) (this.indexes.byCategory[this.category.at(good)] ??= []).push(good);
    }
    return this.indexes.byCategory[this.categoryNumbers.find(id)] ?? [];
  }

  private combinationOf(attributes: Attributes): number {
    const key = JSON.stringify(attributes);
    const known = this.combinationNumbers.find(key);
    if (known) return known;
    const number = this.combinationNumbers.add(key);
    this.combinations.set(
      number,
      Object.entries(attributes).map(([name, value]) => this.attributes.idFor(name, value)),
    );
    return number;
  }
}
