import { Refusal } from '@lukoshko/core';
import { SKIP_CAUSES, type Amount, type ImportProblem, type ProblemCause } from '@lukoshko/core/staff';
import { createHash } from 'node:crypto';
import { folded, oneLine } from './text';

// What every reader makes of its format. Values are as the file has them, and one that is left out means "unchanged".

export type Pair<Value = string> = [name: string, value: Value];

export interface Place {
  file: string;
  line: number;
}

export interface ProductFacts {
  title?: string;
  brand?: string;
  sku?: string;
  description?: string;
  categoryKey?: string;
  age?: string;
  pictures?: string[];
  archived?: boolean;
  /** May hold the brand or the age. Names and values may be the ids of terms. */
  properties?: Pair[];
}

export interface OfferFacts {
  key: string;
  /** A name that may end with the attributes in brackets. */
  name?: string;
  sku?: string;
  attributes?: Pair[];
  /** These become attributes only where they tell a product's variants apart. */
  properties?: Pair[];
  prices?: { typeKey?: string; amount: Amount; currency?: string }[];
  oldPrice?: Amount;
  quantity?: Amount;
  warehouses?: Pair<Amount>[];
  archived?: boolean;
}

export interface Row extends Place {
  productKey: string;
  product?: ProductFacts;
  offer?: OfferFacts;
}

export interface CategoryFacts extends Place {
  title: string;
  parentKey?: string;
  /** It has no id of its own, so the shop's category of the same name and parent is the same one. */
  byTitle?: boolean;
}

export const MAX_CATEGORIES = 20_000;
const MAX_WAREHOUSES = 2000;
const MAX_PRICE_TYPES = 200;
const MAX_TERMS = 300_000;
const MAX_LISTED_PROBLEMS = 10_000;

/** All that the files hold apart from their rows, which are too many to keep in memory. */
export class Contents {
  readonly sources = new Set<string>();
  readonly categories = new Map<string, CategoryFacts>();
  readonly warehouses = new Map<string, string | undefined>();
  readonly terms = new Map<string, string>();
  readonly priceTypes = new Set<string>();
  /** When the files that count stock say that they were made. */
  readonly stockDates = new Set<string>();
  readonly skipped = { count: 0, listed: [] as ImportProblem[] };
  readonly warnings = { count: 0, listed: [] as ImportProblem[] };
  hasTypedPrices = false;
  changesOnly = false;

  constructor(readonly supplier: string | null) {}

  /** Names whose ids these are, so that one supplier's can't be taken for another's. */
  source(format: string, owner = ''): string {
    const name = folded(this.supplier ?? owner);
    const source = name ? `${format}-${digest(name).slice(0, 10)}` : format;
    this.sources.add(source);
    return source;
  }

  refuseIfTooLarge(): void {
    if (
      this.categories.size > MAX_CATEGORIES ||
      this.warehouses.size > MAX_WAREHOUSES ||
      this.priceTypes.size > MAX_PRICE_TYPES ||
      this.terms.size > MAX_TERMS
    )
      throw new Refusal('import_too_large');
  }

  note({ file, line }: Place, cause: ProblemCause, title = '', value: Amount = ''): void {
    const problems = cause in SKIP_CAUSES ? this.skipped : this.warnings;
    problems.count += 1;
    if (problems.count > MAX_LISTED_PROBLEMS) return;
    // Cloned, or each short text would keep alive the whole chunk of the file that it was cut from.
    problems.listed.push(
      structuredClone({ file, line, cause, title: oneLine(title, 100), value: oneLine(String(value), 80) }),
    );
  }
}

export function digest(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 32);
}

/** An external id: the source, then the file's own id, hashed if it is long or odd. */
export function keyOf(source: string, id: string): string {
  return `${source}:${/^[^\p{Cc}\p{Cs}]{0,100}$/u.test(id) ? id : digest(id)}`;
}

export const sourceOf = (key: string): string => key.slice(0, key.indexOf(':'));
export const idOf = (key: string): string => key.slice(key.indexOf(':') + 1);
