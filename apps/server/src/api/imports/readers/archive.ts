import { Refusal } from '@lukoshko/core';
import { MAX_IMPORT_FILE_BYTES } from '@lukoshko/core/staff';
import { isUtf8 } from 'node:buffer';
import { on } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';
import { isNameClash, MAX_FOLDER_BYTES, pathInside } from '../folders';

const MAX_ENTRIES = 100_000;
/** A real export shrinks some thirty times. A small archive may have any ratio, as it does no harm. */
const MAX_RATIO = 200;
const HARMLESS_BYTES = 20 * 1024 ** 2;

export interface Archive {
  /** Unpacked sizes, by name. */
  sizes: Map<string, number>;
  read(name: string): AsyncGenerator<Buffer>;
  close(): void;
}

const asRefusal = (error: unknown): Refusal => (error instanceof Refusal ? error : new Refusal('import_broken'));

/** Russian Windows writes names in its DOS code page, and macOS in UTF-8 without saying so. */
function nameOf({ fileName }: Entry): string {
  const bytes = Buffer.from(fileName);
  return new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'ibm866').decode(bytes).normalize().replaceAll('\\', '/');
}

/** The limits are checked on stated sizes, before anything is unpacked; yauzl stops an entry that outgrows its own. */
async function entriesOf(zip: ZipFile): Promise<Map<string, Entry>> {
  if (zip.entryCount > MAX_ENTRIES) throw new Refusal('import_too_large');
  const limit = Math.min(MAX_FOLDER_BYTES, Math.max(HARMLESS_BYTES, zip.fileSize * MAX_RATIO));
  const entries = new Map<string, Entry>();
  const arriving = on(zip, 'entry', { close: ['end'] }) as AsyncIterable<[Entry]>;
  let bytes = 0;
  zip.readEntry();
  for await (const [entry] of arriving) {
    bytes += entry.uncompressedSize;
    if (bytes > limit || entry.uncompressedSize > MAX_IMPORT_FILE_BYTES) throw new Refusal('import_too_large');
    const name = nameOf(entry);
    if (!name.endsWith('/')) entries.set(name, entry);
    zip.readEntry();
  }
  return entries;
}

async function* bytesOf(zip: ZipFile, entry: Entry | undefined): AsyncGenerator<Buffer> {
  if (!entry) throw new Refusal('import_broken');
  let checksum = 0;
  try {
    for await (const chunk of await promisify<Entry, Readable>(zip.openReadStream.bind(zip))(entry)) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch (error) {
    throw asRefusal(error);
  }
  if (checksum !== entry.crc32) throw new Refusal('import_broken');
}

export async function openArchive(file: string): Promise<Archive> {
  const open = promisify<string, Options, ZipFile>(yauzl.open);
  const zip = await open(file, { lazyEntries: true, autoClose: false, decodeStrings: false }).catch(
    (error: unknown) => {
      throw asRefusal(error);
    },
  );
  const entries = await entriesOf(zip).catch((error: unknown) => {
    zip.close();
    throw asRefusal(error);
  });
  return {
    sizes: new Map([...entries].map(([name, entry]) => [name, entry.uncompressedSize])),
    read: (name) => bytesOf(zip, entries.get(name)),
    close: () => zip.close(),
  };
}

/** Unpacks a zip as plain files, never links. An XLSX is a zip too: it is left alone, and the answer is false. */
export async function unpack(file: string, folder: string): Promise<boolean> {
  const archive = await openArchive(file);
  try {
    if (archive.sizes.has('xl/workbook.xml')) return false;
    const targets = [...archive.sizes.keys()].map((name) => ({ name, target: pathInside(folder, name) }));
    await mkdir(folder, { recursive: true });
    for (const { name, target } of targets) {
      await mkdir(path.dirname(target), { recursive: true });
      await pipeline(archive.read(name), createWriteStream(target));
    }
    return true;
  } catch (error) {
    throw isNameClash(error) ? new Refusal('import_bad_path') : error;
  } finally {
    archive.close();
  }
}
