import type { AgeRange } from '@lukoshko/core';
import { findAge, readAge } from '@lukoshko/core/staff';
import { idOf, keyOf, sourceOf, type Contents, type Pair, type ProductFacts, type Row } from '../readers/contents';
import { withoutHtml } from '../readers/html';
import { oneLine, storable } from '../readers/text';
import type { CategoryTree } from './categories';

const MAX_DESCRIPTION = 10_000;
const MAX_PICTURES = 12;
const MAX_ADDRESS = 600;

/** What rows are read against. */
export interface Reference {
  contents: Contents;
  terms: Map<string, string>;
  priceTypeKey: string | undefined;
  categories: CategoryTree;
}

export interface ProductUpdate {
  title?: string;
  brand?: string;
  importedSku?: string;
  description?: string;
  categoryId?: string;
  hidden?: boolean;
  age?: AgeRange;
  pictures?: string[];
}

function plainText(description: string): string {
  const lines = withoutHtml(description).split(/\r\n?|\n/);
  const tidied = lines.map((line) => line.replace(/\s+/g, ' ').trim()).join('\n');
  return storable(tidied.replace(/\n{3,}/g, '\n\n'), MAX_DESCRIPTION);
}

/** Puts names in place of the ids of terms. A pair that is left with an id is of no use to a shopper. */
export function named(pairs: Pair[], row: Row, { terms }: Reference): Pair[] {
  const source = sourceOf(row.productKey);
  const nameOf = (text: string): string => terms.get(keyOf(source, text)) ?? text;
  return pairs
    .map(([name, value]): Pair => (nameOf(name) === name ? [name, value] : [nameOf(name), nameOf(value)]))
    .filter((pair) => !pair.some((text) => /^[\da-f]{8}-[\da-f-]{27}$/i.test(text)));
}

/** What a product's rows say of it. The first row that has a value gives it. */
export function productUpdate(rows: Row[], reference: Reference): ProductUpdate | undefined {
  const [row] = rows;
  if (!row) return undefined;
  const first = <Name extends keyof ProductFacts>(name: Name): ProductFacts[Name] =>
    (rows.find(({ product }) => product?.[name]) ?? row).product?.[name];
  const properties = named(first('properties') ?? [], row, reference);
  const property = (pattern: RegExp): Pair | undefined => properties.find(([name]) => pattern.test(name.trim()));
  const line = (text: string | undefined, max?: number): string | undefined => text && oneLine(text, max);
  const label = (text: string | undefined, max?: number): string | undefined => line(text && withoutHtml(text), max);

  const title = label(first('title'));
  const html = first('description');
  const description = html && plainText(html);

  const [ageLabel = '', ageValue] = property(/возраст|^age$/i) ?? [];
  const stated = [ageValue && `${ageValue} ${/мес|лет/.exec(ageLabel) ?? ''}`, first('age')].flatMap(
    (text) => line(text) || [],
  );
  const age = stated.map((text) => readAge(text, title)).find(Boolean);
  if (stated.length > 0 && !age) reference.contents.note(row, 'bad_age', title, stated[0]);

  const categoryKey = first('categoryKey');
  const categoryId = categoryKey && reference.categories.ids.get(categoryKey);
  if (categoryKey && !categoryId) reference.contents.note(row, 'unknown_category', title, idOf(categoryKey));

  const addresses = rows
    .flatMap(({ product }) => product?.pictures ?? [])
    .map((address) => oneLine(address, MAX_ADDRESS));
  const pictures = [...new Set(addresses)].filter(Boolean).slice(0, MAX_PICTURES);
  const brand =
    property(/^(бр[еэ]нд|торговая марка|марка|brand)$/i)?.[1] ||
    first('brand') ||
    (property(/^(производитель|изготовитель)$/i)?.[1] ?? first('brand'));
  return {
    title,
    brand: label(brand, 80),
    importedSku: line(first('sku'), 80),
    description,
    categoryId,
    hidden: first('archived'),
    age: age ?? findAge(title ?? '', description) ?? undefined,
    pictures: pictures.length > 0 ? pictures : undefined,
  };
}
