import { DAY, later, PHOTO_PATH, Refusal, REPORTS_TO_HIDE } from '@lukoshko/core';
import type { reportedMessageSchema } from '@lukoshko/core/staff';
import { eq, sql } from 'drizzle-orm';
import { rows, transaction, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import type { Answer } from '../../http/domain';
import { publish, type RoomRef } from '../../runtime/events';
import type { Shop } from '../../shop';
import { audit } from '../team/audit';
import { lockRoom, type Talker } from './membership';
import { withChatName } from './messages';
import { erasePhotos } from './photos';
import { chatMessages, chatMutes, chatPhotos, chatReports, chatRooms } from './tables';

type StoredMessage = typeof chatMessages.$inferSelect;
type Reported = Answer<typeof reportedMessageSchema>;

interface LockedMessage {
  message: StoredMessage;
  room: RoomRef;
  revision: number;
}

/** A message changes only under its room's lock. */
async function lockMessage(tx: Tx, who: Talker, id: string): Promise<LockedMessage> {
  const read = async (): Promise<StoredMessage> =>
    found(await tx.select().from(chatMessages).where(eq(chatMessages.id, id)));
  const entered = await lockRoom(tx, who, (await read()).roomId);
  if (entered.room.kind !== 'community') throw new Refusal('not_in_community');
  return { ...entered, message: await read() };
}

/** Makes a change that the room's readers must hear of, now or when they catch up. */
async function revise(tx: Tx, locked: LockedMessage, change: Partial<StoredMessage>): Promise<void> {
  const { message, room } = locked;
  const revision = locked.revision + 1;
  await tx.update(chatRooms).set({ revision }).where(eq(chatRooms.id, room.id));
  await tx
    .update(chatMessages)
    .set({ ...change, revision })
    .where(eq(chatMessages.id, message.id));
  await publish(tx, { topic: 'report', room, messageId: message.id });
}

export function reportMessage(shop: Shop, reporter: Talker, messageId: string): Promise<void> {
  return transaction(shop.db, async (tx) => {
    const locked = await lockMessage(tx, reporter, messageId);
    const { profileId, state } = locked.message;
    if (!profileId) throw new Refusal('not_in_community');
    if (profileId === reporter.id) throw new Refusal('own_message');
    // A moderator's verdict stands, however many reports follow.
    if (state !== 'visible' && state !== 'reported') return;
    await tx.insert(chatReports).values({ messageId, profileId: reporter.id }).onConflictDoNothing();
    if ((await tx.$count(chatReports, eq(chatReports.messageId, messageId))) >= REPORTS_TO_HIDE)
      return revise(tx, locked, { state: 'hidden' });
    await tx.update(chatMessages).set({ state: 'reported' }).where(eq(chatMessages.id, messageId));
    await publish(tx, { topic: 'room', room: locked.room });
  });
}

/** Hidden messages come first, since their authors are waiting. */
export async function reportedMessages({ db, clock }: Shop, skip: number, take: number): Promise<Reported[]> {
  const reported = await rows<Reported>(
    db,
    sql`select m.id, m.profile_id as "senderId", p.name as "senderName", m.state = 'hidden' as hidden, m.text,
               m.created_at as "createdAt", r.title as "roomTitle",
               (select ${PHOTO_PATH}::text || id from chat_photos where message_id = m.id) as "photoUrl",
               (select count(*)::int from chat_reports where message_id = m.id) as reports,
               (select until from chat_mutes where profile_id = p.id and until > ${clock.now()}) as "mutedUntil"
        from chat_messages m join chat_rooms r on r.id = m.room_id join profiles p on p.id = m.profile_id
        where m.state in ('reported', 'hidden')
        order by hidden desc, m.created_at, m.id offset ${skip} limit ${take}`,
  );
  return reported.map(withChatName);
}

export function judgeMessage(shop: Shop, judge: Talker, id: string, verdict: 'restored' | 'removed'): Promise<void> {
  return transaction(shop.db, async (tx) => {
    const locked = await lockMessage(tx, judge, id);
    if (locked.message.state === verdict) return;
    if (locked.message.state === 'removed') throw new Refusal('message_removed');
    await revise(tx, locked, { state: verdict, ...(verdict === 'removed' && { text: '' }) });
    if (verdict === 'removed') await erasePhotos(shop, tx, eq(chatPhotos.messageId, id));
    await audit(shop, tx, { actorId: judge.id, action: 'message_verdict', subjectId: id, details: { verdict } });
  });
}

/** Zero days lifts the mute. */
export function mutePerson(shop: Shop, judge: Talker, profileId: string, days: number): Promise<void> {
  const until = later(shop.clock.now(), days * DAY);
  return transaction(shop.db, async (tx) => {
    await tx
      .insert(chatMutes)
      .values({ profileId, until })
      .onConflictDoUpdate({ target: chatMutes.profileId, set: { until } });
    await audit(shop, tx, { actorId: judge.id, action: 'mute', subjectId: profileId, details: { days } });
  });
}
