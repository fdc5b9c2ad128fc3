import { z } from 'zod';
import type { Reason } from '../reasons';
import { MAX_MESSAGE_LENGTH, SENDER_ROLES } from '../rules/chat';
import { anyText, id, instant, text } from './fields';

/** The access token goes in its query string, as `token`. */
export const SOCKET_PATH = '/ws';

export const chatMessageSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  /** Its place in the room. */
  seq: z.int(),
  /** The room's revision when it was sent, or last hidden or restored. Each of these raises the revision by one. */
  revision: z.int(),
  clientId: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  senderRole: z.enum(SENDER_ROLES),
  /** A hidden message has no text and no photo. */
  hidden: z.boolean(),
  text: z.string(),
  photoUrl: z.string().nullable(),
  /** Width over height, so that the photo's place is kept before it loads. */
  photoRatio: z.number().nullable(),
  status: z.literal('sent').default('sent'),
  createdAt: instant,
});
export type ChatMessage = z.output<typeof chatMessageSchema>;

const sendFrame = z
  .object({
    type: z.literal('send'),
    roomId: id,
    clientId: text(100),
    text: anyText(MAX_MESSAGE_LENGTH).default(''),
    photoUrl: text(200).nullish(),
  })
  .refine((frame) => frame.text || frame.photoUrl, { path: ['text'], error: 'Напишите сообщение или приложите фото' });
export type OutgoingMessage = Omit<z.output<typeof sendFrame>, 'type'>;

export const clientFrame = z.discriminatedUnion('type', [sendFrame, z.object({ type: z.literal('ping') })]);
export type ClientFrame = z.input<typeof clientFrame>;

export type ServerFrame =
  | { type: 'ack'; clientId: string; id: string }
  | { type: 'error'; clientId?: string; reason: Reason; message: string }
  | { type: 'message'; message: ChatMessage }
  /** Reports or a moderator have hidden or restored this message. */
  | { type: 'report'; message: ChatMessage }
  | { type: 'order'; orderId: string }
  /** There may be something new in the inbox. */
  | { type: 'notice' }
  /** For staff: a conversation was taken or closed, or a message in the room was reported. */
  | { type: 'room'; roomId: string }
  | { type: 'pong' };
