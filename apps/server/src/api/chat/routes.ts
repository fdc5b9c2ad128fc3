import { chatRoutes } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { found } from '../../db/errors';
import { byOffset } from '../../db/paging';
import { serve, type Domain } from '../../http/domain';
import { uploadedBytes } from '../../http/upload';
import { blockedBy, blockPerson, unblockPerson } from './blocks';
import { limitRate } from './limits';
import { enterRoom } from './membership';
import { readChanges, readHistory } from './messages';
import { reportMessage } from './moderation';
import { photoRemoval, readPhoto, savePhoto, sweepUnsentPhotos } from './photos';
import { markRead, openRoom, roomsOf } from './rooms';
import { serveSockets } from './socket/serve';
import { staffEndpoints } from './staff-routes';

const endpoints = serve(chatRoutes, {
  listRooms: (shop, { caller, query }) =>
    byOffset(query, async (skip, take) => (await roomsOf(shop, caller.id)).slice(skip, skip + take)),
  openRoom: (shop, { caller, body }) => openRoom(shop, caller.id, body),
  async getRoom(shop, { caller, params }) {
    await enterRoom(shop.db, caller, params.id);
    return found(await roomsOf(shop, caller.id, sql`r.id = ${params.id}`));
  },
  listMessages: ({ db }, { caller, params, query }) => readHistory(db, caller, params.id, query),
  listRoomChanges: ({ db }, { caller, params, query }) => readChanges(db, caller, params.id, query),
  markRoomRead: (shop, { caller, params, body }) => markRead(shop, caller, params.id, body.seq),
  reportMessage: (shop, { caller, params }) => reportMessage(shop, caller, params.id),
  listBlocked: ({ db }, { caller, query }) => byOffset(query, (skip, take) => blockedBy(db, caller.id, skip, take)),
  blockPerson: ({ db }, { caller, params }) => blockPerson(db, caller.id, params.id),
  unblockPerson: ({ db }, { caller, params }) => unblockPerson(db, caller.id, params.id),
  async uploadChatPhoto(shop, { caller, request }) {
    await limitRate(shop, 'uploads', caller.id);
    return { photoUrl: await savePhoto(shop, caller, await uploadedBytes(request, chatRoutes.uploadChatPhoto)) };
  },
  getChatPhoto: (shop, { caller, params }) => readPhoto(shop, caller, params.id),
});

export const chatDomain: Domain = {
  endpoints: [...endpoints, ...staffEndpoints],
  attach: serveSockets,
  jobs: [photoRemoval],
  chores: [sweepUnsentPhotos],
};
