import { COLOUR_ATTRIBUTE, Refusal, SIZE_ATTRIBUTE } from '@lukoshko/core';
import { namesOtherMoney, type Amount } from '@lukoshko/core/staff';
import { digest, keyOf, MAX_CATEGORIES, type Contents, type OfferFacts, type Place, type Row } from './contents';
import { withoutHtml } from './html';
import {
  HEADER_ROWS,
  headerOf,
  listsGoods,
  refuseRepeatedColumns,
  type Column,
  type Header,
  type SheetRow,
} from './sheet-header';
import { folded } from './text';

export interface Sheet {
  /** The file's name, with the sheet's own if there are several. */
  name: string;
  /** Text, in which a stray separator shifts the cells that follow. */
  delimited?: boolean;
  rows(): AsyncIterable<SheetRow>;
}

interface Book {
  contents: Contents;
  source: string;
  /** Keys by id, where a sheet of its own lists the categories. */
  categories: Map<string, string | undefined>;
  /** Keys by path, as rows spell it. */
  paths: Map<string, string | undefined>;
}

interface Entry extends Place, SheetRow {
  header: Header;
}

const MAX_CATEGORY_DEPTH = 10;
const TOTAL = /^(итого|всего|(grand |sub)?total)( по .*)?:?$/i;
const NO_VALUE = /^([-–—]|#?n\/a|#?н\/д|null)$/i;

const isFilled = (cell: Amount): boolean => String(cell).trim() !== '';
const cellOf = ({ cells, header }: Entry, column: Column): Amount => cells[header.at[column] ?? -1] ?? '';

function textOf(entry: Entry, column: Column): string | undefined {
  const text = String(cellOf(entry, column)).trim();
  // Some programs save the size 98 as «98.0».
  return text === '' || NO_VALUE.test(text) ? undefined : text.replace(/^(\d+)[.,]0$/, '$1');
}

/** A sheet's rows, if it is of that kind. A sheet of goods starts with its header, so even an empty one is seen. */
async function* entriesOf(sheet: Sheet, kind: 'goods' | 'categories'): AsyncGenerator<Entry> {
  let header: Header | undefined;
  let searched = 0;
  for await (const row of sheet.rows()) {
    if (!row.cells.some(isFilled)) continue;
    if (header) {
      yield { file: sheet.name, line: row.line, cells: row.cells, header };
      continue;
    }
    const candidate = headerOf(row);
    const { categoryId, categoryTitle } = candidate.at;
    if (listsGoods(candidate) || (categoryId !== undefined && categoryTitle !== undefined)) {
      if (listsGoods(candidate) !== (kind === 'goods')) return;
      refuseRepeatedColumns(candidate);
      header = candidate;
      if (kind === 'goods') yield { ...row, file: sheet.name, header };
    } else if ((searched += 1) === HEADER_ROWS) return;
  }
}

function addCategoryPath({ contents, source }: Book, { file, line }: Place, titles: string[]): string | undefined {
  let parentKey: string | undefined;
  for (const title of titles.filter(isFilled).slice(0, MAX_CATEGORY_DEPTH)) {
    const key = keyOf(source, digest(`${parentKey ?? ''}/${folded(title)}`));
    if (!contents.categories.has(key)) contents.categories.set(key, { file, line, title, parentKey, byTitle: true });
    parentKey = key;
  }
  return parentKey;
}

async function readCategories(book: Book, sheet: Sheet): Promise<void> {
  const listed = new Map<string | undefined, Entry>();
  for await (const entry of entriesOf(sheet, 'categories')) {
    listed.set(textOf(entry, 'categoryId') ?? '', entry);
    if (listed.size > MAX_CATEGORIES) throw new Refusal('import_too_large');
  }
  for (const [id = '', entry] of listed) {
    const line: Entry[] = [];
    for (let at: Entry | undefined = entry; at && !line.includes(at); at = listed.get(textOf(at, 'parentId')))
      if (line.unshift(at) === MAX_CATEGORY_DEPTH) break;
    const titles = line.map((step) => textOf(step, 'categoryTitle') ?? '');
    book.categories.set(id, addCategoryPath(book, entry, titles));
  }
}

function categoryOf(book: Book, entry: Entry): string | undefined {
  const path = textOf(entry, 'category') ?? textOf(entry, 'categoryTitle');
  if (path) {
    if (!book.paths.has(path)) book.paths.set(path, addCategoryPath(book, entry, path.split(/[/>\\]/)));
    return book.paths.get(path);
  }
  const id = textOf(entry, 'categoryId');
  return id && (book.categories.get(id) ?? keyOf(book.source, id));
}

function pricesOf({ contents, source }: Book, entry: Entry): OfferFacts['prices'] {
  const { at, priceColumns, cells: labels } = entry.header;
  return priceColumns.map((index) => {
    const label = String(labels[index]);
    const price = {
      amount: entry.cells[index] ?? '',
      currency: namesOtherMoney(label) ? label : textOf(entry, 'currency'),
    };
    if (at.price !== undefined && priceColumns.length === 1) return price;
    const typeKey = keyOf(source, folded(label));
    contents.priceTypes.add(typeKey);
    contents.terms.set(typeKey, label);
    contents.hasTypedPrices = true;
    return { ...price, typeKey };
  });
}

/** Under «Возраст, мес» a bare number has a unit. */
function ageOf(entry: Entry): string | undefined {
  const age = textOf(entry, 'age');
  const unit = /мес|лет/i.exec(String(entry.header.cells[entry.header.at.age ?? -1]))?.[0];
  return age && unit && /[\d+]$/.test(age) ? `${age} ${unit}` : age;
}

function rowOf(book: Book, entry: Entry): Row {
  const [title = '', brand, sku, size = '', colour = ''] = (['title', 'brand', 'sku', 'size', 'colour'] as const).map(
    (column) => withoutHtml(textOf(entry, column) ?? '') || undefined,
  );
  const key = (...parts: unknown[]): string => keyOf(book.source, digest(folded(parts.join('|'))));
  // A SKU outlasts a change of title only where a brand or a supplier says whose it is.
  const owner = sku && (brand || book.contents.supplier) ? '' : title;
  return {
    file: entry.file,
    line: entry.line,
    productKey: key(brand, title),
    product: {
      title,
      brand,
      description: textOf(entry, 'description'),
      categoryKey: categoryOf(book, entry),
      age: ageOf(entry),
      pictures: textOf(entry, 'pictures')?.split(/[\n;|]|[\s,](?=https?:)|,\s|(?<=\.[a-z]{3,4}),/i),
    },
    offer: {
      key: key(sku, size, colour, brand, owner),
      sku,
      attributes: [
        [SIZE_ATTRIBUTE, size],
        [COLOUR_ATTRIBUTE, colour],
      ],
      prices: pricesOf(book, entry),
      oldPrice:
        entry.header.at.oldPrice === undefined ? undefined : textOf(entry, 'oldPrice') ? cellOf(entry, 'oldPrice') : '',
      quantity: [cellOf(entry, 'quantity'), cellOf(entry, 'available')].find(isFilled),
    },
  };
}

/** A line of totals, or the header again at the top of a printed page. */
function isDecoration({ cells, header }: Entry): boolean {
  return TOTAL.test(String(cells.find(isFilled)).trim()) || cells.every((cell, index) => cell === header.cells[index]);
}

/** Reads every sheet that lists goods, a row for each variant. */
export async function* readSheets(sheets: Sheet[], contents: Contents): AsyncGenerator<Row> {
  const book: Book = { contents, source: contents.source('sheet'), categories: new Map(), paths: new Map() };
  for (const sheet of sheets) await readCategories(book, sheet);
  let hasGoods = false;
  for (const sheet of sheets) {
    for await (const entry of entriesOf(sheet, 'goods')) {
      hasGoods = true;
      if (isDecoration(entry)) continue;
      const spills = sheet.delimited && entry.cells.slice(entry.header.cells.length).some(isFilled);
      if (spills) contents.note(entry, 'extra_cells', textOf(entry, 'title'));
      else yield rowOf(book, entry);
    }
  }
  if (!hasGoods) throw new Refusal('import_no_header');
}
