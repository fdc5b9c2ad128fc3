import { Refusal } from '@lukoshko/core';
import type { Amount } from '@lukoshko/core/staff';
import path from 'node:path';
import type { Archive } from './archive';
import type { Sheet } from './sheet';
import type { SheetRow } from './sheet-header';
import { decoded, oneLine } from './text';
import { all, textOf, xmlRecords, type XmlElement } from './xml';

// exceljs isn't used here: it either holds a whole workbook in memory or, streaming, garbles Cyrillic letters that
// fall across two chunks. Going through our own zip and XML readers also applies their limits.

const STRINGS = 'xl/sharedStrings.xml';
const MAX_STRINGS_BYTES = 150 * 1024 ** 2;
const MAX_SHEETS = 200;
const MAX_COLUMNS = 500;

type Parts = Pick<Archive, 'read' | 'sizes'>;
type Strings = (index: number) => string;

function elements(bytes: AsyncIterable<Buffer>, wanted: string): AsyncGenerator<XmlElement> {
  return xmlRecords(decoded(bytes), { isRecord: ({ name }) => name === wanted });
}

function stringOf(item: XmlElement): string {
  return [...all(item, 't'), ...all(item, 'r', 't')]
    .map(({ text }) => text)
    .join('')
    .replace(/_x([\dA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}

/** Kept as bytes: as strings they would make the heap grow to several times their size. */
async function readStrings(archive: Parts): Promise<Strings> {
  const size = archive.sizes.get(STRINGS) ?? 0;
  if (size > MAX_STRINGS_BYTES) throw new Refusal('import_too_large');
  const bytes = Buffer.alloc(size);
  const starts = [0];
  let end = 0;
  if (size > 0)
    for await (const item of elements(archive.read(STRINGS), 'si'))
      starts.push((end += bytes.write(stringOf(item), end)));
  return (index) => bytes.toString('utf8', starts[index] ?? 0, starts[index + 1] ?? 0);
}

function valueOf(cell: XmlElement, strings: Strings): Amount {
  const { t: type = 'n' } = cell.attributes;
  if (type === 'inlineStr') return all(cell, 'is').map(stringOf).join('');
  const value = textOf(cell, 'v');
  if (!value) return '';
  if (type === 's') return strings(Number(value));
  if (type === 'b') return String(value === '1');
  // Excel shows 15 digits, and stores 1299.9 as 1299.9000000000001.
  return type === 'n' && Number.isFinite(Number(value)) ? Number(Number(value).toPrecision(15)) : value;
}

function cellsOf(row: XmlElement, strings: Strings): Amount[] {
  const cells: Amount[] = [];
  for (const cell of all(row, 'c')) {
    const letters = /^[A-Z]+/.exec(cell.attributes.r ?? '')?.[0];
    const column = letters
      ? [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1
      : cells.length;
    if (column < MAX_COLUMNS) cells[column] = valueOf(cell, strings);
  }
  return Array.from(cells, (cell) => cell ?? '');
}

/** A workbook's visible sheets, each streamed when asked for. */
export async function xlsxSheets(file: string, archive: Parts): Promise<Sheet[]> {
  const strings = await readStrings(archive);
  const titles = new Map<string | undefined, string>();
  for await (const { attributes } of elements(archive.read('xl/workbook.xml'), 'sheet')) {
    const link = Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1];
    if ((attributes.state ?? 'visible') === 'visible') titles.set(link, oneLine(attributes.name ?? ''));
    if (titles.size > MAX_SHEETS) throw new Refusal('import_too_large');
  }
  const parts = new Map<string | undefined, string>();
  for await (const { attributes } of elements(archive.read('xl/_rels/workbook.xml.rels'), 'Relationship'))
    if (titles.has(attributes.Id))
      parts.set(attributes.Id, path.posix.resolve('/xl', attributes.Target ?? '').slice(1));

  async function* rowsOf(part = ''): AsyncGenerator<SheetRow> {
    let line = 0;
    for await (const row of elements(archive.read(part), 'row')) {
      line = /^\d{1,7}$/.test(row.attributes.r ?? '') ? Number(row.attributes.r) : line + 1;
      yield { line, cells: cellsOf(row, strings) };
    }
  }
  return [...titles].map(([link, title]) => ({
    name: titles.size > 1 ? `${file} (${title})` : file,
    rows: () => rowsOf(parts.get(link)),
  }));
}
