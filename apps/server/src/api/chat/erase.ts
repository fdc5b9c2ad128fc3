import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { notices } from '../notices/tables';
import { roomLink } from './membership';
import { erasePhotos } from './photos';
import { chatMessages, chatPhotos, chatRooms } from './tables';

/** Removes rooms with their messages, everyone's photos in them, and the notices that lead to them. */
export async function eraseRooms(shop: Shop, tx: Tx, which: SQL | undefined): Promise<void> {
  // Locked first, so that no photo is sent to a room between the steps below.
  for (const { id, ownerId } of await tx.select().from(chatRooms).where(which).for('update')) {
    const messages = tx.select({ id: chatMessages.id }).from(chatMessages).where(eq(chatMessages.roomId, id));
    await erasePhotos(shop, tx, inArray(chatPhotos.messageId, messages));
    await tx.delete(chatRooms).where(eq(chatRooms.id, id));
    if (ownerId) await tx.delete(notices).where(and(eq(notices.profileId, ownerId), eq(notices.link, roomLink(id))));
  }
}

/** Removes a person's rooms, messages and photos. Call it before her profile and children are deleted. */
export async function eraseChatsOf(shop: Shop, tx: Tx, profileId: string): Promise<void> {
  await eraseRooms(shop, tx, eq(chatRooms.ownerId, profileId));
  await erasePhotos(shop, tx, eq(chatPhotos.profileId, profileId));
  await tx.delete(chatMessages).where(eq(chatMessages.profileId, profileId));
}
