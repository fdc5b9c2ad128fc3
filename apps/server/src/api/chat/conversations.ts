import { Refusal } from '@lukoshko/core';
import type { ConversationList, conversationSchema } from '@lukoshko/core/staff';
import { eq, sql, type SQL } from 'drizzle-orm';
import { rows, transaction, type Db } from '../../db/database';
import { found } from '../../db/errors';
import type { Answer } from '../../http/domain';
import { publish } from '../../runtime/events';
import type { Shop } from '../../shop';
import { enterRoom, lockRoom, type Talker } from './membership';
import { chatName, lastMessageFor, withChatName } from './messages';
import { chatRooms } from './tables';

type Conversation = Answer<typeof conversationSchema>;

const LONGEST_WAIT_FIRST = sql`r.waiting_since nulls last, r.last_message_at desc, r.id`;
const LATEST_FIRST = sql`r.last_message_at desc, r.id`;

async function select(
  db: Db,
  who: Talker,
  where: SQL,
  order: SQL,
  skip: number,
  take: number,
): Promise<Conversation[]> {
  const conversations = await rows<Conversation>(
    db,
    sql`select r.id, r.kind, r.open, r.waiting_since as "waitingSince", r.assignee_id as "assigneeId",
               (select name from staff where id = r.assignee_id) as "assigneeName",
               (select name from profiles where id = r.owner_id) as "parentName",
               (select name from children where id = r.child_id) as "childName",
               ${lastMessageFor(who.id)} as "lastMessage"
        from (select * from chat_rooms r where ${where} order by ${order} offset ${skip} limit ${take}) r
        order by ${order}`,
  );
  return conversations.map(({ parentName, lastMessage, ...rest }) => ({
    ...rest,
    parentName: chatName(parentName),
    lastMessage: lastMessage && withChatName(lastMessage),
  }));
}

export function conversationsFor(
  db: Db,
  who: Talker,
  list: ConversationList,
  skip: number,
  take: number,
): Promise<Conversation[]> {
  const listed = {
    open: sql`r.open`,
    mine: sql`r.open and r.assignee_id = ${who.id}`,
    closed: sql`not r.open and r.last_message_at is not null`,
  }[list];
  const where = sql`r.kind = ${who.role === 'doctor' ? 'doctor' : 'support'} and ${listed}`;
  return select(db, who, where, list === 'closed' ? LATEST_FIRST : LONGEST_WAIT_FIRST, skip, take);
}

export async function conversationById(db: Db, who: Talker, id: string): Promise<Conversation> {
  await enterRoom(db, who, id);
  return found(await select(db, who, sql`r.id = ${id} and r.kind <> 'community'`, LATEST_FIRST, 0, 1));
}

export function changeConversation(
  shop: Shop,
  who: Talker,
  id: string,
  change: Pick<typeof chatRooms.$inferInsert, 'open' | 'assigneeId' | 'waitingSince'>,
): Promise<void> {
  return transaction(shop.db, async (tx) => {
    const { room } = await lockRoom(tx, who, id);
    if (room.kind === 'community') throw new Refusal('not_found');
    await tx.update(chatRooms).set(change).where(eq(chatRooms.id, id));
    await publish(tx, { topic: 'room', room });
  });
}
