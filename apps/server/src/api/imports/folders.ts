import { Refusal } from '@lukoshko/core';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

/** For all that one archive unpacks to, or that 1C sends in one exchange. */
export const MAX_FOLDER_BYTES = 4 * 1024 ** 3;
const MAX_NAME_BYTES = 255;
const MAX_NESTING = 10;

/** A name in the files folder. */
export const newFolder = (): string => `imports/${randomUUID()}`;

/** The path of a file whose name came from outside. */
export function pathInside(folder: string, name: string): string {
  const parts = name.replace(/^\.[\\/]/, '').split(/[\\/]/);
  const isBad = (part: string): boolean =>
    /^\.{0,2}$|^\w:$|\p{Cc}/u.test(part) || Buffer.byteLength(part) > MAX_NAME_BYTES;
  if (parts.length > MAX_NESTING || parts.some(isBad)) throw new Refusal('import_bad_path');
  return path.join(folder, ...parts);
}

/** One name was given both to a file and to a folder. */
export const isNameClash = (error: unknown): boolean =>
  ['EISDIR', 'ENOTDIR', 'EEXIST'].includes(String((error as NodeJS.ErrnoException).code));
