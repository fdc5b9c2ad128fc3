import { isRefusal } from '@lukoshko/core';
import { readFile, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import type pg from 'pg';
import { pathInside } from '../folders';
import { inBatches } from '../pipeline/staging';
import { digest } from '../readers/contents';
import type { Importer } from '../turn';
import { MAX_PICTURE_BYTES, receivePicture, type Picture } from './gallery';

async function readInside(folder: string, address: string): Promise<Buffer | null> {
  const file = await realpath(pathInside(folder, address));
  const isInside = file.startsWith((await realpath(folder)) + path.sep);
  return isInside && (await stat(file)).size <= MAX_PICTURE_BYTES ? readFile(file) : null;
}

async function attach(shop: Importer, picture: Picture, folders: string[]): Promise<void> {
  for (const folder of folders) {
    // 1C names every picture each time, and sends only those that changed.
    const bytes = await readInside(folder, picture.address).catch(() => null);
    if (!bytes) continue;
    const arrived = { ...picture, digest: digest(bytes) };
    if (arrived.digest !== picture.digest) await receivePicture(shop, arrived, bytes);
    return;
  }
}

/** Copies in the pictures of the staged products that lie beside the files. */
export async function attachLocalPictures(shop: Importer, session: pg.Client, folders: string[]): Promise<void> {
  const named = `select product_id as "productId", address, digest from import_pictures i join products p on p.id = product_id
                 where host is null and p.external_id in (select product_key from staged where part like '%c')`;
  for await (const batch of inBatches<Picture>(session, named)) {
    for (const picture of batch) {
      await attach(shop, picture, folders).catch((error: unknown) => {
        if (!isRefusal(error, 'not_a_picture')) throw error;
      });
    }
  }
}
