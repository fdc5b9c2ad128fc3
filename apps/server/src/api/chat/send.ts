import { hidePhones, Refusal, type OutgoingMessage } from '@lukoshko/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { rows, transaction, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import { publish, type RoomRef } from '../../runtime/events';
import type { Shop } from '../../shop';
import { notify } from '../notices/notify';
import { notices } from '../notices/tables';
import { lockRoom, roomLink, type Talker } from './membership';
import { attachPhoto } from './photos';
import { chatMutes, chatRooms } from './tables';

const QUOTED_LETTERS = 140;

function quote(text: string): string {
  const letters = [...text];
  return letters.length > QUOTED_LETTERS ? `${letters.slice(0, QUOTED_LETTERS).join('')}…` : text || 'Фото';
}

/** A run of replies leaves one notice. It shows on a locked screen, so it never quotes a doctor. */
async function tellOfReply(shop: Shop, tx: Tx, room: RoomRef, ownerId: string, text: string): Promise<void> {
  const link = roomLink(room.id);
  const words =
    room.kind === 'doctor'
      ? { title: 'Врач ответил', body: 'Откройте чат, чтобы прочитать ответ' }
      : { title: 'Поддержка ответила', body: quote(text) };
  await tx.delete(notices).where(and(eq(notices.profileId, ownerId), eq(notices.kind, 'chat'), eq(notices.link, link)));
  await notify(shop, tx, [ownerId], { kind: 'chat', link, ...words });
}

/** A parent's message starts the wait. A reply ends it, and takes the conversation if nobody has. */
async function moveInQueue(tx: Tx, sender: Talker, roomId: string, now: Date): Promise<void> {
  const turn =
    sender.role === 'shopper'
      ? { waitingSince: sql`coalesce(waiting_since, ${now})` }
      : { waitingSince: null, assigneeId: sql`coalesce(assignee_id, ${sender.id})` };
  await tx
    .update(chatRooms)
    .set({ open: true, ...turn })
    .where(eq(chatRooms.id, roomId));
}

/** Stores a message and returns its id. A sender's repeated `clientId` in a room returns the first one's. */
export function sendMessage(shop: Shop, sender: Talker, message: OutgoingMessage): Promise<string> {
  const { roomId, clientId, photoUrl } = message;
  const isParent = sender.role === 'shopper';
  const staffRole = sender.role === 'doctor' ? 'doctor' : 'agent';
  return transaction(shop.db, async (tx) => {
    const { room, revision } = await lockRoom(tx, sender, roomId);
    const [first] = await rows<{ id: string }>(
      tx,
      sql`select id from chat_messages
          where room_id = ${roomId} and client_id = ${clientId} and coalesce(profile_id, staff_id) = ${sender.id}`,
    );
    if (first) return first.id;

    const now = shop.clock.now();
    const inPublic = room.kind === 'community';
    if (inPublic && (await tx.$count(chatMutes, and(eq(chatMutes.profileId, sender.id), gt(chatMutes.until, now)))))
      throw new Refusal('muted');
    const text = inPublic ? hidePhones(message.text) : message.text;
    const seq = revision + 1;
    const { id } = found(
      await rows<{ id: string }>(
        tx,
        sql`with counted as (update chat_rooms set revision = ${seq}, last_message_at = ${now} where id = ${roomId})
            insert into chat_messages (room_id, seq, revision, profile_id, staff_id, sender_role, client_id, text, created_at)
            values (${roomId}, ${seq}, ${seq}, ${isParent ? sender.id : null}, ${isParent ? null : sender.id},
                    ${isParent ? 'user' : staffRole}, ${clientId}, ${text}, ${now})
            returning id`,
      ),
    );
    if (photoUrl) await attachPhoto(tx, sender, photoUrl, id);
    await publish(tx, { topic: 'message', room, messageId: id });
    if (room.ownerId) await moveInQueue(tx, sender, roomId, now);
    if (room.ownerId && !isParent) await tellOfReply(shop, tx, room, room.ownerId, text);
    return id;
  });
}
