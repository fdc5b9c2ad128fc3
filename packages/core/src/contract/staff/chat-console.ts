import { z } from 'zod';
import { ICON_NAMES } from '../../brand/icons';
import { CHAT_STAFF, MANAGERS, SUPPORT_STAFF } from '../../rules/roles';
import { cardSchema } from '../card';
import { chatMessageSchema, chatRoomSchema } from '../chat';
import { childSchema } from '../children';
import { ageMonths, anyText, byId, instant, pageOf, pageQuery, text } from '../fields';
import { orderSchema } from '../orders';
import { route } from '../route';

const CONVERSATION_LISTS = ['open', 'mine', 'closed'] as const;
export type ConversationList = (typeof CONVERSATION_LISTS)[number];

/** A support or doctor room as staff see it. */
export const conversationSchema = chatRoomSchema.pick({ id: true, kind: true, lastMessage: true }).extend({
  parentName: z.string(),
  childName: z.string().nullable(),
  open: z.boolean(),
  /** When the parent's oldest unanswered message came. */
  waitingSince: instant.nullable(),
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
});
export type Conversation = z.output<typeof conversationSchema>;

export const reportedMessageSchema = chatMessageSchema
  .pick({ id: true, senderId: true, senderName: true, hidden: true, text: true, photoUrl: true, createdAt: true })
  .extend({ roomTitle: z.string(), reports: z.int(), mutedUntil: instant.nullable() });
export type ReportedMessage = z.output<typeof reportedMessageSchema>;

const muteSchema = z.object({ id: z.string(), name: z.string(), until: instant });
export type Mute = z.output<typeof muteSchema>;

const communityRoomSchema = chatRoomSchema
  .pick({ id: true, title: true, about: true, icon: true, ageMinMonths: true, ageMaxMonths: true })
  .extend({ archived: z.boolean(), lastMessageAt: instant.nullable() });
export type CommunityRoom = z.output<typeof communityRoomSchema>;

export const communityRoomForm = z
  .object({
    title: text(60),
    about: anyText(200).default(''),
    icon: z
      .enum(ICON_NAMES)
      .nullish()
      .transform((icon) => icon ?? 'chats'),
    ageMinMonths: ageMonths.nullable().default(null),
    ageMaxMonths: ageMonths.nullable().default(null),
    archived: z.boolean().default(false),
  })
  .refine(({ ageMinMonths, ageMaxMonths }) => (ageMinMonths ?? 0) <= (ageMaxMonths ?? Infinity), {
    path: ['ageMaxMonths'],
    error: 'Не меньше, чем возраст «от»',
  });

export const chatConsoleRoutes = {
  listConversations: route('GET /staff/chats', CHAT_STAFF, 'The conversations of my role, longest wait first', {
    query: pageQuery.extend({ list: z.enum(CONVERSATION_LISTS).default('open') }),
    response: pageOf(conversationSchema),
  }),
  getConversation: route('GET /staff/chats/:id', CHAT_STAFF, 'One conversation', {
    params: byId,
    response: conversationSchema,
  }),
  takeConversation: route('POST /staff/chats/:id/take', CHAT_STAFF, 'Take a conversation', { params: byId }),
  closeConversation: route('POST /staff/chats/:id/close', CHAT_STAFF, 'Close a conversation until its next message', {
    params: byId,
  }),
  getConversationCustomer: route('GET /staff/chats/:id/customer', SUPPORT_STAFF, "The parent's card and last orders", {
    params: byId,
    response: z.object({
      id: z.string(),
      phone: z.string(),
      card: cardSchema,
      orders: z.array(
        orderSchema.pick({ id: true, number: true, status: true, total: true, items: true, createdAt: true }),
      ),
    }),
  }),
  getConversationChild: route('GET /staff/chats/:id/child', ['doctor'], "The room's child; each reading is audited", {
    params: byId,
    response: childSchema.pick({ name: true, birthDate: true, ageMonths: true, sex: true, healthNotes: true }),
  }),

  listReportedMessages: route('GET /staff/reports', SUPPORT_STAFF, 'Reported messages that await a verdict', {
    query: pageQuery,
    response: pageOf(reportedMessageSchema),
  }),
  judgeMessage: route('POST /staff/reports/:id/verdict', SUPPORT_STAFF, 'Restore or remove a community message', {
    params: byId,
    body: z.object({ verdict: z.enum(['restored', 'removed']) }),
  }),
  listMutes: route('GET /staff/mutes', SUPPORT_STAFF, 'The people who may not write in the community', {
    query: pageQuery,
    response: pageOf(muteSchema),
  }),
  mutePerson: route('PUT /staff/mutes/:id', SUPPORT_STAFF, 'Stop a person writing in the community', {
    params: byId,
    body: z.object({ days: z.int().min(1).max(3650) }),
  }),
  unmutePerson: route('DELETE /staff/mutes/:id', SUPPORT_STAFF, 'Let a person write again', { params: byId }),

  listCommunityRooms: route('GET /staff/rooms', MANAGERS, 'Community rooms, archived ones too', {
    query: pageQuery.extend({ q: anyText(100).default('') }),
    response: pageOf(communityRoomSchema),
  }),
  createCommunityRoom: route('POST /staff/rooms', MANAGERS, 'Create a community room', {
    body: communityRoomForm,
    response: communityRoomSchema,
  }),
  updateCommunityRoom: route('PUT /staff/rooms/:id', MANAGERS, 'Edit or archive a community room', {
    params: byId,
    body: communityRoomForm,
    response: communityRoomSchema,
  }),
  removeCommunityRoom: route('DELETE /staff/rooms/:id', MANAGERS, 'Remove a community room with all its messages', {
    params: byId,
  }),
};
