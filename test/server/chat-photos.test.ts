import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { plainPhoto, supportRoomOf, uploadPhoto } from '../support/chat';
import { createChatFixtures } from '../support/chat-fixtures';
import { outcome } from '../support/outcomes';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
const { parent, history, storedFile, fetchPhoto } = createChatFixtures(shop);

describe('a photo', () => {
  test('is stored upright and without its location', async () => {
    const taken = plainPhoto()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 47/1 0/1' } })
      .withMetadata({ orientation: 6 });
    const stored = await sharp(await storedFile(await uploadPhoto(await parent(), await taken.toBuffer()))).metadata();
    expect([stored.width, stored.height, stored.exif]).toEqual([400, 600, undefined]);
  });

  test('must be a picture of up to 15 MB', async () => {
    const anna = await parent();
    expect(await outcome(uploadPhoto(anna, Buffer.from('%PDF-1.7')))).toBe('not_a_picture');
    expect(await outcome(uploadPhoto(anna, Buffer.alloc(15 * 1024 * 1024 + 1)))).toBe('too_large');
  });

  test("must be the sender's own upload", async () => {
    const [anna, vera] = [await parent(), await parent('Вера')];
    const [room, hers] = [await supportRoomOf(anna), await uploadPhoto(vera)];
    for (const photoUrl of [hers, `${shop.url}${hers}`, '/uploads/nothing', `/uploads/${randomUUID()}`])
      expect(await outcome(anna.say(room, 'Фото', { photoUrl }))).toBe('photo_unknown');
    expect(await fetchPhoto(anna, hers)).toBe('forbidden');
    expect(await history(anna, room)).toEqual([]);
  });

  test('is swept after a day if it was never sent', async () => {
    const anna = await parent();
    const [sent, unsent] = [await uploadPhoto(anna), await uploadPhoto(anna)];
    await anna.say(await supportRoomOf(anna), '', { photoUrl: sent });
    await shop.advance(25);
    expect([await storedFile(sent), await storedFile(unsent)]).toEqual([expect.any(Buffer), null]);
  });
});
