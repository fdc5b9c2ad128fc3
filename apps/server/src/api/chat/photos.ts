import { DAY, id as idSchema, later, PHOTO_PATH, photoIdOf, Refusal } from '@lukoshko/core';
import { sql, type SQL } from 'drizzle-orm';
import { rows, transaction, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import type { Job } from '../../runtime/jobs';
import type { Shop } from '../../shop';
import { reencode } from '../catalogue/pictures';
import { enterRoom, type Talker } from './membership';
import { isShown } from './messages';
import { chatPhotos } from './tables';

const fileOf = (photoId: string): string => `chat/${photoId}.webp`;

/** Stores a photo that only its uploader can see or send, and returns its address. */
export async function savePhoto(shop: Shop, uploader: Talker, bytes: Buffer): Promise<string> {
  const { data, width, height } = await reencode(bytes);
  const holder = uploader.role === 'shopper' ? { profileId: uploader.id } : { staffId: uploader.id };
  return transaction(shop.db, async (tx) => {
    const { id } = found(
      await tx
        .insert(chatPhotos)
        .values({ ...holder, ratio: width / height, createdAt: shop.clock.now() })
        .returning(),
    );
    await shop.files.write(fileOf(id), data);
    return PHOTO_PATH + id;
  });
}

export async function attachPhoto(tx: Tx, sender: Talker, photoUrl: string, messageId: string): Promise<void> {
  const photoId = photoUrl.startsWith(PHOTO_PATH) ? idSchema.safeParse(photoIdOf(photoUrl)).data : undefined;
  const attached = await rows(
    tx,
    sql`update chat_photos set message_id = ${messageId}
        where id = ${photoId ?? null} and coalesce(profile_id, staff_id) = ${sender.id} and message_id is null
        returning id`,
  );
  if (attached.length === 0) throw new Refusal('photo_unknown');
}

export async function readPhoto({ db, files }: Shop, reader: Talker, photoId: string): Promise<Buffer> {
  const { roomId, uploaderId, shown } = found(
    await rows<{ roomId: string | null; uploaderId: string | null; shown: boolean | null }>(
      db,
      sql`select m.room_id as "roomId", coalesce(p.profile_id, p.staff_id) as "uploaderId", ${isShown} as shown
          from chat_photos p left join chat_messages m on m.id = p.message_id where p.id = ${photoId}`,
    ),
  );
  if (roomId) await enterRoom(db, reader, roomId);
  else if (uploaderId !== reader.id) throw new Refusal('forbidden');
  // A moderator needs to see a hidden photo to judge it.
  const bytes = shown === false && reader.role === 'shopper' ? null : await files.read(fileOf(photoId));
  if (!bytes) throw new Refusal('not_found');
  return bytes;
}

export const photoRemoval: Job<{ photoIds: string[] }> = {
  name: 'chat-photo-removal',
  async run({ files }, { photoIds }) {
    for (const id of photoIds) await files.remove(fileOf(id));
  },
};

/** The files go only once the transaction has committed. */
export async function erasePhotos(shop: Shop, tx: Tx, which: SQL): Promise<void> {
  const erased = await tx.delete(chatPhotos).where(which).returning({ id: chatPhotos.id });
  if (erased.length > 0) await shop.jobs.add(tx, photoRemoval, { photoIds: erased.map(({ id }) => id) });
}

export function sweepUnsentPhotos(shop: Shop): Promise<void> {
  const unsent = sql`message_id is null and created_at < ${later(shop.clock.now(), -DAY)}`;
  return transaction(shop.db, (tx) => erasePhotos(shop, tx, unsent));
}
