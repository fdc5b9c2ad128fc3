import { fitsAge, Refusal, type chatRoomSchema, type OwnRoomRequest } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { rows } from '../../db/database';
import { found } from '../../db/errors';
import type { Answer } from '../../http/domain';
import type { Shop } from '../../shop';
import { childrenSeenBy } from '../children/queries';
import { enterRoom, roomLink, type Talker } from './membership';
import { isShown, lastMessageFor, notBlockedBy, withChatName } from './messages';
import { chatRooms } from './tables';

type Room = Answer<typeof chatRoomSchema>;

const MAX_COUNTED_UNREAD = 100;
/** Most rooms are tiny, so the planner would read all of a large one unless the count is kept to its last changes. */
const COUNTED_REVISIONS = 300;

/** A person's own rooms, then the community's: for her children's ages, by topic, and for other ages. */
export async function roomsOf(shop: Shop, profileId: string, which = sql`true`): Promise<Room[]> {
  const ages = (await childrenSeenBy(shop, shop.db, profileId)).map(({ ageMonths }) => ageMonths);
  const all = await rows<Omit<Room, 'fits'>>(
    shop.db,
    sql`select r.id, r.kind, r.about, r.icon, r.child_id as "childId", r.owner_id as "ownerId",
               concat_ws(' · ', r.title, (select name from children where id = r.child_id)) as title,
               r.age_min_months as "ageMinMonths", r.age_max_months as "ageMaxMonths",
               ${lastMessageFor(profileId)} as "lastMessage", r.kind <> 'community' or seen.seq is not null as joined,
               (select count(*)::int from (
                  select from chat_messages m
                  where m.room_id = r.id and m.seq > coalesce(seen.seq, case when r.kind <> 'community' then 0 end)
                    and m.seq > r.revision - ${COUNTED_REVISIONS}
                    and m.profile_id is distinct from ${profileId} and ${isShown} and ${notBlockedBy(profileId)}
                  order by m.seq limit ${MAX_COUNTED_UNREAD}) unread) as unread,
               (select until from chat_mutes
                where profile_id = ${profileId} and until > ${shop.clock.now()} and r.kind = 'community') as "mutedUntil"
        from chat_rooms r
        left join chat_reads seen on seen.room_id = r.id and seen.profile_id = ${profileId}
        where (r.owner_id = ${profileId} or r.kind = 'community') and not r.archived and ${which}
        order by r.age_min_months nulls first, r.age_max_months nulls first, title, r.id`,
  );
  const rank = ({ kind, fits }: Room): number => ({ support: 0, doctor: 1, community: fits ? 2 : 3 })[kind];
  return all
    .map((room) => ({
      ...room,
      lastMessage: room.lastMessage && withChatName(room.lastMessage),
      fits: (room.ageMinMonths ?? room.ageMaxMonths) !== null && ages.some((age) => fitsAge(room, age)),
    }))
    .sort((a, b) => rank(a) - rank(b));
}

/** A person's support room, or the doctor room of her child. It is made on first use. */
export async function openRoom(shop: Shop, ownerId: string, request: OwnRoomRequest): Promise<Room> {
  const childId = request.kind === 'doctor' ? request.childId : null;
  if (childId) {
    const child = found((await childrenSeenBy(shop, shop.db, ownerId)).filter(({ id }) => id === childId));
    if (child.createdBy !== ownerId)
      throw new Refusal('forbidden', { message: 'Написать врачу может только тот, кто добавил ребёнка' });
  }
  const look = childId
    ? ({ title: 'Педиатр', icon: 'doctor' } as const)
    : ({ title: 'Поддержка', icon: 'logo' } as const);
  await shop.db
    .insert(chatRooms)
    .values({ ...look, kind: request.kind, ownerId, childId })
    .onConflictDoNothing();
  return found(
    await roomsOf(shop, ownerId, sql`r.owner_id = ${ownerId} and r.child_id is not distinct from ${childId}`),
  );
}

/** Reading a room to its end also reads the notices about it. */
export async function markRead({ db }: Shop, who: Talker, roomId: string, seq: number): Promise<void> {
  const { revision } = await enterRoom(db, who, roomId);
  await rows(
    db,
    sql`with told as (update notices set read = true
                      where profile_id = ${who.id} and link = ${roomLink(roomId)} and not read and ${seq >= revision})
        insert into chat_reads as seen (profile_id, room_id, seq) values (${who.id}, ${roomId}, ${Math.min(seq, revision)})
        on conflict (profile_id, room_id) do update set seq = greatest(seen.seq, excluded.seq)`,
  );
}
