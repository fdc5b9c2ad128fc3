import { isRefusal, Refusal } from '@lukoshko/core';
import { access, constants, readFile, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import type pg from 'pg';
import { pathInside } from '../folders';
import { titleOf } from '../pipeline/goods';
import { inBatches } from '../pipeline/staging';
import { digest, type Contents, type Row } from '../readers/contents';
import type { Importer } from '../turn';
import { MAX_PICTURE_BYTES, receivePicture, type Picture } from './gallery';

/** Returns the readable regular file that `address` names inside `folder`, or null. */
async function findFile(folder: string, address: string): Promise<{ path: string; size: number } | null> {
  try {
    const file = await realpath(pathInside(folder, address));
    await access(file, constants.R_OK);
    if (!file.startsWith((await realpath(folder)) + path.sep)) return null;
    const stats = await stat(file);
    return stats.isFile() ? { path: file, size: stats.size } : null;
  } catch {
    return null;
  }
}

async function attachPicture(shop: Importer, picture: Picture, folders: string[]): Promise<void> {
  for (const folder of folders) {
    // A missing file is not an error: 1C lists every picture, but sends only the changed ones.
    const file = await findFile(folder, picture.address);
    if (!file) continue;
    if (file.size > MAX_PICTURE_BYTES) throw new Refusal('too_large');
    const bytes = await readFile(file.path);
    const fileDigest = digest(bytes);
    if (fileDigest !== picture.digest) await receivePicture(shop, { ...picture, digest: fileDigest }, bytes);
    return;
  }
}

/** Adds a warning for each address, at the first row of its product. */
async function reportInvalidPictures(
  session: pg.Client,
  contents: Contents,
  addressesByProductKey: Map<string, string[]>,
): Promise<void> {
  if (addressesByProductKey.size === 0) return;
  const query = `select distinct on (product_key) row from staged
                 where product_key = any($1) and part like '%c' order by product_key, n`;
  for await (const batch of inBatches<{ row: string }>(session, query, [[...addressesByProductKey.keys()]])) {
    for (const staged of batch) {
      const row = JSON.parse(staged.row) as Row;
      for (const address of addressesByProductKey.get(row.productKey) ?? [])
        contents.note(row, 'bad_picture', titleOf(row), address);
    }
  }
}

/** Imports the staged products' pictures from `folders`. An invalid or oversized one becomes a warning in `contents`. */
export async function attachLocalPictures(
  shop: Importer,
  session: pg.Client,
  contents: Contents,
  folders: string[],
): Promise<void> {
  const query = `select product_id as "productId", p.external_id as "productKey", address, digest
                 from import_pictures i join products p on p.id = product_id
                 where host is null and p.external_id in (select product_key from staged where part like '%c')`;
  const invalidAddresses = new Map<string, string[]>();
  for await (const batch of inBatches<Picture & { productKey: string }>(session, query)) {
    for (const { productKey, ...picture } of batch) {
      try {
        await attachPicture(shop, picture, folders);
      } catch (error) {
        if (!isRefusal(error, 'not_a_picture', 'too_large')) throw error;
        invalidAddresses.set(productKey, [...(invalidAddresses.get(productKey) ?? []), picture.address]);
      }
    }
  }
  await reportInvalidPictures(session, contents, invalidAddresses);
}
