import { Refusal, type BlockedPerson } from '@lukoshko/core';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { found } from '../../db/errors';
import { profiles } from '../profile/tables';
import { chatName } from './messages';
import { chatBlocks, chatMessages, chatRooms } from './tables';

export async function blockedBy(db: Db, profileId: string, skip: number, take: number): Promise<BlockedPerson[]> {
  const people = await db
    .select({ id: profiles.id, name: profiles.name })
    .from(chatBlocks)
    .innerJoin(profiles, eq(profiles.id, chatBlocks.blockedId))
    .where(eq(chatBlocks.profileId, profileId))
    .orderBy(profiles.name, profiles.id)
    .offset(skip)
    .limit(take);
  return people.map(({ id, name }) => ({ id, name: chatName(name) }));
}

export async function blockPerson(db: Db, profileId: string, blockedId: string): Promise<void> {
  if (blockedId === profileId) throw new Refusal('own_message');
  // Only someone who has written in public, or the list of blocks would tell any customer's name by her id.
  found(
    await db
      .select({ id: chatMessages.id })
      .from(chatMessages)
      .innerJoin(chatRooms, eq(chatRooms.id, chatMessages.roomId))
      .where(and(eq(chatMessages.profileId, blockedId), eq(chatRooms.kind, 'community')))
      .limit(1),
  );
  await db.insert(chatBlocks).values({ profileId, blockedId }).onConflictDoNothing();
}

export async function unblockPerson(db: Db, profileId: string, blockedId: string): Promise<void> {
  await db.delete(chatBlocks).where(and(eq(chatBlocks.profileId, profileId), eq(chatBlocks.blockedId, blockedId)));
}
