import { noticeRoutes } from '@lukoshko/core';
import { and, desc, eq, getTableColumns, lte, not, sql } from 'drizzle-orm';
import { newestFirst } from '../../db/paging';
import { serve, type Domain } from '../../http/domain';
import { notices } from './tables';

export const noticesDomain: Domain = {
  endpoints: serve(noticeRoutes, {
    async listNotices({ db }, { caller, query }) {
      const mine = eq(notices.profileId, caller.id);
      const page = await newestFirst(query, notices.seq, (older, take) =>
        db
          .select({ ...getTableColumns(notices), id: sql<string>`seq::text`.as('id') })
          .from(notices)
          .where(and(mine, older))
          .orderBy(desc(notices.seq))
          .limit(take),
      );
      return { ...page, unread: await db.$count(notices, and(mine, not(notices.read))) };
    },
    markNoticesRead: ({ db }, { caller, body }) =>
      db
        .update(notices)
        .set({ read: true })
        .where(and(eq(notices.profileId, caller.id), lte(notices.seq, body.upTo), not(notices.read))),
  }),
};
