import { Refusal, thumbnailOf } from '@lukoshko/core';
import { createHash } from 'node:crypto';
import type { Files } from '../../services';

const MAX_PIXELS = 120_000_000;
/** A progressive picture can't be decoded in strips, and takes its whole size in memory. */
const MAX_PROGRESSIVE_PIXELS = 25_000_000;
const FULL_SIDE = 1600;
const THUMBNAIL_SIDE = 400;
const MAX_THUMBNAIL_BYTES = 30_000;

/** Re-encodes a photo as upright WebP that fits a square. The camera's metadata, location included, is left behind. */
export async function reencode(
  bytes: Buffer,
  side = FULL_SIDE,
  quality = 82,
): Promise<{ data: Buffer; width: number; height: number }> {
  // Loaded on first use: most processes never see a picture, and it is heavy.
  const { default: sharp } = await import('sharp');
  try {
    const picture = sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true, failOn: 'truncated' });
    const { format, isProgressive, width, height } = await picture.metadata();
    if (isProgressive && width * height > MAX_PROGRESSIVE_PIXELS) throw new Refusal('too_large');
    // A drawing can be made to take minutes to render.
    if (format === 'svg') throw new Error('not a photo');
    const { data, info } = await picture
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality, effort: 2 })
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('not_a_picture');
  }
}

async function thumbnail(bytes: Buffer): Promise<Buffer> {
  for (let side = THUMBNAIL_SIDE; ; side = Math.floor(side * 0.8)) {
    const { data } = await reencode(bytes, side, 72);
    if (data.length <= MAX_THUMBNAIL_BYTES) return data;
  }
}

/** Stores a public picture with its thumbnail, and returns its address. The name is the content's hash. */
export async function savePicture(files: Files, bytes: Buffer): Promise<string> {
  const name = `media/${createHash('sha256').update(bytes).digest('hex').slice(0, 32)}.webp`;
  const { data } = await reencode(bytes);
  await files.write(thumbnailOf(name), await thumbnail(data));
  await files.write(name, data);
  return `/${name}`;
}
