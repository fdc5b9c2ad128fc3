import { z } from 'zod';
import { ICON_NAMES } from '../brand/icons';
import { ROOM_KINDS } from '../rules/chat';
import { CHAT_STAFF, SHOPPERS } from '../rules/roles';
import { byId, id, instant, pageOf, pageQuery } from './fields';
import { route } from './route';
import { chatMessageSchema } from './socket';

export * from '../rules/chat';
export * from './socket';

/** Which rooms each of them may enter is decided room by room. */
const TALKERS = [...SHOPPERS, ...CHAT_STAFF] as const;

export const chatRoomSchema = z.object({
  id: z.string(),
  kind: z.enum(ROOM_KINDS),
  title: z.string(),
  about: z.string(),
  icon: z.enum(ICON_NAMES),
  childId: z.string().nullable(),
  ownerId: z.string().nullable(),
  ageMinMonths: z.int().nullable(),
  ageMaxMonths: z.int().nullable(),
  /** It is a community room for the age of one of the family's children. */
  fits: z.boolean(),
  /** It is her own, or a community room that she has opened. */
  joined: z.boolean(),
  /** Counted up to 100, and only once she has joined. */
  unread: z.int(),
  lastMessage: chatMessageSchema.nullable(),
  mutedUntil: instant.nullable(),
});
export type ChatRoom = z.output<typeof chatRoomSchema>;

const ownRoomRequest = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('support') }),
  z.object({ kind: z.literal('doctor'), childId: id }),
]);
export type OwnRoomRequest = z.output<typeof ownRoomRequest>;

/** Every change of the room up to `revision` is accounted for. */
const messagePage = pageOf(chatMessageSchema).extend({ revision: z.int() });

const blockedPersonSchema = z.object({ id: z.string(), name: z.string() });
export type BlockedPerson = z.output<typeof blockedPersonSchema>;

export const chatRoutes = {
  listRooms: route(
    'GET /rooms',
    SHOPPERS,
    'My rooms, then the community rooms, with those that fit my children first',
    {
      query: pageQuery,
      response: pageOf(chatRoomSchema),
    },
  ),
  openRoom: route('POST /rooms', SHOPPERS, 'My support room, or the doctor room of a child that I added', {
    body: ownRoomRequest,
    response: chatRoomSchema,
  }),
  getRoom: route('GET /rooms/:id', SHOPPERS, 'One room', { params: byId, response: chatRoomSchema }),
  listMessages: route('GET /rooms/:id/messages', TALKERS, "A room's messages, newest first", {
    params: byId,
    query: pageQuery,
    response: messagePage,
  }),
  listRoomChanges: route(
    'GET /rooms/:id/changes',
    TALKERS,
    'Messages sent, hidden or restored after the revision given as the cursor, in that order',
    { params: byId, query: pageQuery, response: messagePage },
  ),
  markRoomRead: route('POST /rooms/:id/read', SHOPPERS, 'Mark a room as read up to a message', {
    params: byId,
    body: z.object({ seq: z.int32().min(0) }),
  }),
  reportMessage: route('POST /messages/:id/report', SHOPPERS, 'Report a message in a community room', { params: byId }),
  listBlocked: route('GET /blocks', SHOPPERS, 'The people whose messages I have hidden', {
    query: pageQuery,
    response: pageOf(blockedPersonSchema),
  }),
  blockPerson: route('PUT /blocks/:id', SHOPPERS, "Hide a person's community messages from me", { params: byId }),
  unblockPerson: route('DELETE /blocks/:id', SHOPPERS, "Show a person's messages again", { params: byId }),
  uploadChatPhoto: route('POST /uploads', TALKERS, 'Upload a photo, to send in one message within a day', {
    upload: { as: 'multipart', maxBytes: 15 * 1024 * 1024 },
    response: z.object({ photoUrl: z.string() }),
  }),
  getChatPhoto: route('GET /uploads/:id', TALKERS, 'A photo, for the members of the room where it was sent', {
    params: byId,
    download: 'image/webp',
  }),
};
