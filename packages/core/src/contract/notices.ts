import { z } from 'zod';
import { SHOPPERS } from '../rules/roles';
import { instant, pageOf, pageQuery } from './fields';
import { route } from './route';

export const NOTICE_KINDS = ['order', 'chat', 'bonus', 'family', 'gift_card', 'promo'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

const noticeSchema = z.object({
  id: z.string(),
  /** Larger for a later notice. */
  seq: z.int(),
  kind: z.enum(NOTICE_KINDS),
  title: z.string(),
  body: z.string(),
  /** The app screen that a tap opens. */
  link: z.string(),
  read: z.boolean(),
  createdAt: instant,
});
export type Notice = z.output<typeof noticeSchema>;

const inboxPage = pageOf(noticeSchema).extend({ unread: z.int() });
export type InboxPage = z.output<typeof inboxPage>;

export const noticeRoutes = {
  listNotices: route('GET /notices', SHOPPERS, 'My inbox, newest first', { query: pageQuery, response: inboxPage }),
  markNoticesRead: route('POST /notices/read', SHOPPERS, 'Mark a notice, and all before it, as read', {
    body: z.object({ upTo: z.int().min(0) }),
  }),
};
