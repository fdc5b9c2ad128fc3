import { ageInMonths, Refusal } from '@lukoshko/core';
import { chatConsoleRoutes } from '@lukoshko/core/staff';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { transaction } from '../../db/database';
import { found } from '../../db/errors';
import { byOffset } from '../../db/paging';
import { serve } from '../../http/domain';
import { readCard } from '../card/queries';
import { children } from '../children/tables';
import { hasWords } from '../editors/matching';
import { findOrders } from '../orders/queries';
import { orders } from '../orders/tables';
import { memberOf } from '../profile/service';
import { profiles } from '../profile/tables';
import { audit } from '../team/audit';
import { changeConversation, conversationById, conversationsFor } from './conversations';
import { eraseRooms } from './erase';
import { enterRoom } from './membership';
import { chatName } from './messages';
import { judgeMessage, mutePerson, reportedMessages } from './moderation';
import { chatMutes, chatRooms } from './tables';

const ORDERS_BESIDE_CHAT = 10;

const inCommunity = eq(chatRooms.kind, 'community');

export const staffEndpoints = serve(chatConsoleRoutes, {
  listConversations: ({ db }, { caller, query }) =>
    byOffset(query, (skip, take) => conversationsFor(db, caller, query.list, skip, take)),
  getConversation: ({ db }, { caller, params }) => conversationById(db, caller, params.id),
  takeConversation: (shop, { caller, params }) =>
    changeConversation(shop, caller, params.id, { open: true, assigneeId: caller.id }),
  closeConversation: (shop, { caller, params }) =>
    changeConversation(shop, caller, params.id, { open: false, assigneeId: null, waitingSince: null }),
  async getConversationCustomer(shop, { caller, params }) {
    const { room } = await enterRoom(shop.db, caller, params.id);
    if (!room.ownerId) throw new Refusal('not_found');
    const customer = await memberOf(shop.db, room.ownerId);
    return {
      ...customer,
      card: await readCard(shop, shop.db, customer.cardId),
      orders: await findOrders(shop.db, eq(orders.profileId, customer.id), ORDERS_BESIDE_CHAT),
    };
  },
  async getConversationChild(shop, { caller, params }) {
    await enterRoom(shop.db, caller, params.id);
    const child = found(
      await shop.db
        .select(getTableColumns(children))
        .from(children)
        .innerJoin(chatRooms, eq(chatRooms.childId, children.id))
        .where(eq(chatRooms.id, params.id)),
    );
    await audit(shop, shop.db, { actorId: caller.id, action: 'health_notes_read', subjectId: child.id });
    return { ...child, ageMonths: ageInMonths(child.birthDate, shop.today()) };
  },

  listReportedMessages: (shop, { query }) => byOffset(query, (skip, take) => reportedMessages(shop, skip, take)),
  judgeMessage: (shop, { caller, params, body }) => judgeMessage(shop, caller, params.id, body.verdict),
  listMutes: ({ db, clock }, { query }) =>
    byOffset(query, async (skip, take) => {
      const mutes = await db
        .select({ id: profiles.id, name: profiles.name, until: chatMutes.until })
        .from(chatMutes)
        .innerJoin(profiles, eq(profiles.id, chatMutes.profileId))
        .where(gt(chatMutes.until, clock.now()))
        .orderBy(chatMutes.until, profiles.id)
        .offset(skip)
        .limit(take);
      return mutes.map((mute) => ({ ...mute, name: chatName(mute.name) }));
    }),
  mutePerson: (shop, { caller, params, body }) => mutePerson(shop, caller, params.id, body.days),
  unmutePerson: (shop, { caller, params }) => mutePerson(shop, caller, params.id, 0),

  listCommunityRooms: ({ db }, { query }) =>
    byOffset(query, (skip, take) =>
      db
        .select()
        .from(chatRooms)
        .where(and(inCommunity, hasWords(query.q, [chatRooms.title])))
        .orderBy(chatRooms.archived, chatRooms.title, chatRooms.id)
        .offset(skip)
        .limit(take),
    ),
  createCommunityRoom: async ({ db }, { body }) =>
    found(
      await db
        .insert(chatRooms)
        .values({ ...body, kind: 'community' })
        .returning(),
    ),
  updateCommunityRoom: async ({ db }, { params, body }) =>
    found(
      await db
        .update(chatRooms)
        .set(body)
        .where(and(inCommunity, eq(chatRooms.id, params.id)))
        .returning(),
    ),
  removeCommunityRoom: (shop, { params }) =>
    transaction(shop.db, (tx) => eraseRooms(shop, tx, and(inCommunity, eq(chatRooms.id, params.id)))),
});
