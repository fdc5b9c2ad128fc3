import { AGE_BANDS, MAX_AGE_MONTHS, type Tile } from '@lukoshko/core';
import { TitleReader, type Token } from '../search/titles';
import { Vocabulary } from '../search/vocabulary';
import { Options, type Option } from './options';
import type { ListedVariant } from './tables';

/** A variant as filters see it. Variants that are alike share one object. */
export interface Variety {
  inStock: boolean;
  options: Option[];
}

/** What it takes to filter, count and order one product on sale. */
export interface Good {
  id: string;
  seq: number;
  categoryId: string | null;
  brand: Option | null;
  price: number;
  inStock: boolean;
  /** An unknown age is an empty range. */
  ageFrom: number;
  ageTo: number;
  /** A bit for each of `AGE_BANDS` that the range overlaps. */
  ageBands: number;
  unitsOrdered: number;
  /** In hundredths. */
  rating: number;
  ratingCount: number;
  varieties: Variety[];
  tokens: Token[];
}

export interface ListedProduct {
  seq: number;
  onSale: boolean;
  tile: Tile;
  variants: ListedVariant[];
  unitsOrdered: number;
}

/** The name under which brands are options. */
export const BRAND = '';

function ageOf({ ageMinMonths, ageMaxMonths }: Tile): [from: number, to: number] {
  if (ageMinMonths === null && ageMaxMonths === null) return [0, -1];
  return [ageMinMonths ?? 0, ageMaxMonths ?? 2 * MAX_AGE_MONTHS];
}

/** The goods on sale, in memory. Its indexes are rebuilt when needed, and only after a title or a category changed. */
export class Goods {
  readonly brands = new Options();
  readonly attributes = new Options();
  private readonly bySeq = new Map<number, Good>();
  private readonly titles = new TitleReader();
  private readonly varieties = new Map<string, Variety>();
  private readonly categoryIds = new Map<string | null, string | null>();
  private indexes: { all?: Good[]; byCategory?: Map<string | null, Good[]>; vocabulary?: Vocabulary } = {};

  put({ seq, onSale, tile, variants, unitsOrdered }: ListedProduct): void {
    if (!onSale) return this.remove(seq);
    const [ageFrom, ageTo] = ageOf(tile);
    // One copy of the id serves all the category's goods.
    if (!this.categoryIds.has(tile.categoryId)) this.categoryIds.set(tile.categoryId, tile.categoryId);
    const good: Good = {
      id: tile.id,
      seq,
      categoryId: this.categoryIds.get(tile.categoryId) ?? null,
      brand: tile.brand ? this.brands.intern(BRAND, tile.brand) : null,
      price: tile.price,
      inStock: tile.inStock,
      ageFrom,
      ageTo,
      ageBands: AGE_BANDS.reduce(
        (bits, { from, to }, band) => (ageFrom <= to && ageTo >= from ? bits | (1 << band) : bits),
        0,
      ),
      unitsOrdered,
      rating: Math.round(tile.ratingAvg * 100),
      ratingCount: tile.ratingCount,
      varieties: variants.map((variant) => this.varietyOf(variant)),
      tokens: this.titles.read(tile.title, tile.brand),
    };
    const known = this.bySeq.get(seq);
    if (known?.categoryId !== good.categoryId || String(known.tokens) !== String(good.tokens)) this.indexes = {};
    this.bySeq.set(seq, known ? Object.assign(known, good) : good);
  }

  remove(seq: number): void {
    if (this.bySeq.delete(seq)) this.indexes = {};
  }

  all(): Good[] {
    return (this.indexes.all ??= [...this.bySeq.values()]);
  }

  withSeqs(seqs: number[]): Good[] {
    return seqs.map((seq) => this.bySeq.get(seq)).filter((good) => good !== undefined);
  }

  inCategories(ids: string[]): Good[] {
    return ([] as Good[]).concat(...ids.map((id) => this.byCategory().get(id) ?? []));
  }

  anyIn(categoryIds: string[]): boolean {
    return categoryIds.some((id) => this.byCategory().get(id)?.length);
  }

  vocabulary(): Vocabulary {
    return (this.indexes.vocabulary ??= new Vocabulary(this.titles.words, this.all()));
  }

  private byCategory(): Map<string | null, Good[]> {
    if (!this.indexes.byCategory) {
      this.indexes.byCategory = new Map([...this.categoryIds.keys()].map((id) => [id, []]));
      for (const good of this.all()) this.indexes.byCategory.get(good.categoryId)?.push(good);
    }
    return this.indexes.byCategory;
  }

  private varietyOf(variant: ListedVariant): Variety {
    const key = JSON.stringify(variant);
    const variety = this.varieties.get(key) ?? {
      inStock: variant.inStock,
      options: Object.entries(variant.attributes).map(([name, value]) => this.attributes.intern(name, value)),
    };
    this.varieties.set(key, variety);
    return variety;
  }
}
