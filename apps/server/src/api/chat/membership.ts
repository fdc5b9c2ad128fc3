import { isRoomMember, Refusal } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { rows, type Db, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import type { RoomRef } from '../../runtime/events';
import type { Shopper, StaffCaller } from '../auth/callers';

export type Talker = Pick<Shopper | StaffCaller, 'role' | 'id'>;

interface Entered {
  room: RoomRef;
  revision: number;
}

/** Refuses all but the room's members. An archived room is gone for parents, and stays for its moderators. */
export async function enterRoom(db: Db, who: Talker, roomId: string, lock = sql``): Promise<Entered> {
  const { revision, archived, ...room } = found(
    await rows<RoomRef & { revision: number; archived: boolean }>(
      db,
      sql`select id, kind, owner_id as "ownerId", revision, archived from chat_rooms where id = ${roomId} ${lock}`,
    ),
  );
  if (!isRoomMember(room, who)) throw new Refusal('forbidden');
  if (archived && who.role === 'shopper') throw new Refusal('not_found', { message: 'Эта комната закрыта' });
  return { room, revision };
}

export const lockRoom = (tx: Tx, who: Talker, roomId: string): Promise<Entered> =>
  enterRoom(tx, who, roomId, sql`for no key update`);

/** The screen that a notice about a room opens. */
export const roomLink = (roomId: string): string => `/chat/${roomId}`;
