import { isRefusal, Refusal } from '@lukoshko/core';
import { MAX_IMPORT_FILE_BYTES } from '@lukoshko/core/staff';
import { createReadStream, existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { openArchive, unpack } from './archive';
import { readCommerceMl } from './commerceml';
import type { Contents, Row } from './contents';
import { csvSheet } from './csv';
import { readSheets } from './sheet';
import { decoded, encodingOf } from './text';
import { xlsxSheets } from './xlsx';
import { readYml } from './yml';

const HEAD_BYTES = 64 * 1024;
/** What is read in a folder. The rest is pictures, notes, and what Windows, Excel and macOS leave behind. */
const DATA_FILE = /^(?!\.|~\$).*\.(xml|yml|csv|tsv|xls[xm]?|zip)$/i;
const PICTURE = /\.(jpe?g|png|webp|gif|avif|tiff?)$/i;

const headOf = (file: string): Promise<Buffer> => buffer(createReadStream(file, { end: HEAD_BYTES - 1 }));
const startsWith = (head: Buffer, hex: string): boolean => head.toString('hex', 0, hex.length / 2) === hex;
const isZip = (head: Buffer): boolean => startsWith(head, '504b0304');

/** Adds the file's name to a refusal. */
function naming(file: string, error: unknown): unknown {
  const isUndecodable = (error as NodeJS.ErrnoException).code === 'ERR_ENCODING_INVALID_ENCODED_DATA';
  const cause = isUndecodable ? new Refusal('import_bad_encoding') : error;
  if (!isRefusal(cause)) return cause;
  return new Refusal(cause.reason, { details: { file: path.basename(file), ...(cause.details as object) } });
}

async function filesIn(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && DATA_FILE.test(entry.name))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((file) => !path.relative(folder, file).split(path.sep).includes('import_files'));
}

/** The files to read, in an order that doesn't depend on how they were given. Archives are unpacked into `scratch`. */
export async function gatherFiles(paths: string[], scratch: string): Promise<string[]> {
  const given = new Set<string>();
  for (const name of paths.map((each) => path.resolve(each)))
    for (const file of (await stat(name)).isDirectory() ? await filesIn(name) : [name]) given.add(file);

  const files: string[][] = [];
  for (const file of [...given].filter((name) => !PICTURE.test(name)).sort()) {
    const folder = path.join(scratch, String(files.length));
    try {
      const unpacked = isZip(await headOf(file)) && (await unpack(file, folder));
      files.push(unpacked ? await filesIn(folder) : [file]);
    } catch (error) {
      throw naming(file, error);
    }
  }
  return files.flat().sort((a, b) => path.basename(a).localeCompare(path.basename(b), 'en', { numeric: true }));
}

/** 1C sends an archive and then asks for the files in it by name. If it names the archive, that is read whole. */
export async function unpackBeside(folder: string, named: string[]): Promise<string[]> {
  const zips = (await readdir(folder)).filter((name) => /\.zip$/i.test(name)).map((name) => path.join(folder, name));
  for (const zip of zips.filter((file) => !named.includes(file))) {
    await unpack(zip, folder).catch((error: unknown) => Promise.reject(naming(zip, error)));
    await rm(zip);
  }
  if (!named.every(existsSync)) throw new Refusal('exchange_no_file');
  return named;
}

type OnShare = (share: number) => void;

async function* metered(bytes: AsyncIterable<Buffer>, size: number, onShare: OnShare): AsyncGenerator<Buffer> {
  let read = 0;
  for await (const chunk of bytes) {
    yield chunk;
    onShare((read += chunk.length) / size);
  }
}

async function* readWorkbook(file: string, contents: Contents, onShare: OnShare): AsyncGenerator<Row> {
  const { sizes, read, close } = await openArchive(file);
  try {
    if (!sizes.has('xl/workbook.xml')) throw new Refusal('import_unknown_format');
    const largest = [...sizes.values()].reduce((a, b) => Math.max(a, b));
    const watched = { sizes, read: (part: string) => metered(read(part), largest, onShare) };
    yield* readSheets(await xlsxSheets(path.basename(file), watched), contents);
  } finally {
    close();
  }
}

/** Picks the reader by content, since names vary. */
async function readerOf(file: string, contents: Contents, onShare: OnShare): Promise<AsyncGenerator<Row>> {
  const { size } = await stat(file);
  if (size === 0) throw new Refusal('import_empty');
  if (size > MAX_IMPORT_FILE_BYTES) throw new Refusal('import_too_large');
  const bytes = await headOf(file);
  if (isZip(bytes)) return readWorkbook(file, contents, onShare);
  if (startsWith(bytes, 'd0cf11e0')) throw new Refusal('import_old_excel');

  const name = path.basename(file);
  const encoding = encodingOf(bytes);
  const head = new TextDecoder(encoding).decode(bytes);
  const text = (): AsyncGenerator<string> => decoded(metered(createReadStream(file), size, onShare), encoding);
  if (!/^\s*</.test(head)) return readSheets([csvSheet(name, head, text)], contents);
  if (/<(\w+:)?КоммерческаяИнформация/.test(head)) return readCommerceMl(text(), name, contents);
  if (/<(\w+:)?yml_catalog/.test(head)) return readYml(text(), name, contents);
  throw new Refusal('import_unknown_format');
}

/** Hands each of a file's rows to `take`, and notes all else in `contents`. */
export async function readRows(
  file: string,
  contents: Contents,
  take: (row: Row) => Promise<void>,
  onShare: OnShare,
): Promise<void> {
  try {
    const rows = await readerOf(file, contents, (share) => {
      contents.refuseIfTooLarge();
      onShare(share);
    });
    for await (const row of rows) await take(row);
  } catch (error) {
    throw naming(file, error);
  }
}
