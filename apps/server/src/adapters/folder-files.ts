import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Files } from '../services';

export function folderFiles(folder: string): Files {
  const root = path.resolve(folder);
  const pathOf = (name: string): string => {
    const file = path.resolve(root, name);
    if (!file.startsWith(root + path.sep)) throw new Error('A file name leads outside the files folder');
    return file;
  };
  return {
    pathOf,
    async write(name, bytes) {
      const file = pathOf(name);
      // Renamed into place, so that no reader sees half a file.
      const draft = `${file}.${randomUUID()}`;
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(draft, bytes);
      await rename(draft, file);
    },
    read: (name) =>
      readFile(pathOf(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove: (name) => rm(pathOf(name), { recursive: true, force: true }),
  };
}
