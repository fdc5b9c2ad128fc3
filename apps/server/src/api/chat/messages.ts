import { hidePhones, PHOTO_PATH, type chatMessageSchema, type Page, type PageQuery } from '@lukoshko/core';
import { sql, type SQL } from 'drizzle-orm';
import { rows, type Db } from '../../db/database';
import { cursorNumber, newestFirst } from '../../db/paging';
import type { Answer } from '../../http/domain';
import { enterRoom, type Talker } from './membership';

export type MessageRow = Answer<typeof chatMessageSchema>;
type MessagePage = Page<MessageRow> & { revision: number };

/** A person may have no name, or have typed her phone for one. */
export const chatName = (name: string): string => hidePhones(name) || 'Родитель';

export function withChatName<Row extends { senderName: string }>(message: Row): Row {
  return { ...message, senderName: chatName(message.senderName) };
}

// Conditions on a message `m`.
export const isShown = sql`m.state not in ('hidden', 'removed')`;
export const notBlockedBy = (readerId: string): SQL =>
  sql`not exists (select from chat_blocks b where b.profile_id = ${readerId} and b.blocked_id = m.profile_id)`;

/** Selects messages as members see them. `which` filters, orders and limits `m` before anything is joined to it. */
function selectMessages(which: SQL): SQL {
  return sql`select m.id, m.room_id as "roomId", m.seq, m.revision, m.client_id as "clientId",
                    coalesce(m.profile_id, m.staff_id) as "senderId", m.sender_role as "senderRole",
                    coalesce((select name from profiles where id = m.profile_id),
                             (select name from staff where id = m.staff_id)) as "senderName",
                    not ${isShown} as hidden, case when ${isShown} then m.text else '' end as text,
                    ${PHOTO_PATH}::text || photo.id as "photoUrl", photo.ratio as "photoRatio", m.created_at as "createdAt"
             from (select * from chat_messages m where ${which}) m
             left join lateral (select id, ratio from chat_photos where message_id = m.id limit 1) photo on ${isShown}`;
}

/** The last message of room `r` that a reader sees, as JSON. */
export function lastMessageFor(readerId: string): SQL {
  const last = sql`m.room_id = r.id and ${isShown} and ${notBlockedBy(readerId)} order by m.seq desc limit 1`;
  return sql`(select to_json(last) from (${selectMessages(last)}) last)`;
}

/** A message with the people who have blocked its sender: all that a process needs to pass it on. */
export async function messageToDeliver(
  db: Db,
  id: string,
): Promise<(MessageRow & { blockedBy: string[] }) | undefined> {
  const [message] = await rows<MessageRow & { blockedBy: string[] }>(
    db,
    sql`select *, array(select profile_id::text from chat_blocks where blocked_id = sent."senderId") as "blockedBy"
        from (${selectMessages(sql`m.id = ${id}`)}) sent`,
  );
  return message && withChatName(message);
}

export async function readHistory(db: Db, who: Talker, roomId: string, query: PageQuery): Promise<MessagePage> {
  // The revision is read first, so the messages are at least as new as it says.
  const { revision } = await enterRoom(db, who, roomId);
  const page = await newestFirst(query, sql`m.seq`, async (older, take) => {
    const which = sql`m.room_id = ${roomId} and ${older} and ${notBlockedBy(who.id)} order by m.seq desc limit ${take}`;
    return (await rows<MessageRow>(db, sql`${selectMessages(which)} order by m.seq desc`)).map(withChatName);
  });
  return { ...page, revision };
}

export async function readChanges(db: Db, who: Talker, roomId: string, query: PageQuery): Promise<MessagePage> {
  const { revision } = await enterRoom(db, who, roomId);
  const which = sql`m.room_id = ${roomId} and m.revision > ${cursorNumber(query.cursor ?? '0')}::bigint
                    and m.revision <= ${revision} and ${notBlockedBy(who.id)}
                    order by m.revision limit ${query.limit + 1}`;
  const changed = await rows<MessageRow>(db, sql`${selectMessages(which)} order by m.revision`);
  const items = changed.slice(0, query.limit).map(withChatName);
  const stoppedAt = changed.length > query.limit ? items.at(-1)?.revision : undefined;
  return { items, revision: stoppedAt ?? revision, nextCursor: stoppedAt ? String(stoppedAt) : null };
}
