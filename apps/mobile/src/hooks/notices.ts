import type { InboxPage } from '@lukoshko/core';
import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { inboxQuery, markNoticesRead } from '@/api/modules/notices';
import type { Paged } from '@/api/types';
import { useApi } from '@/providers/services';
import { useMyPages } from './queries';

const useInbox = (): Paged<InboxPage> => useMyPages(inboxQuery(useApi()));

export const useUnreadNotices = (): number => useInbox().data?.pages[0]?.unread ?? 0;

/** Looking at the inbox reads it. `fresh` keeps the notices that were unread, so that they stay marked until she leaves. */
export function useInboxVisit(): { inbox: Paged<InboxPage>; fresh: Set<string> } {
  const inbox = useInbox();
  const { mutate: markRead } = useMutation(markNoticesRead(useApi()));
  const [fresh, setFresh] = useState(new Set<string>());
  const pages = inbox.data?.pages;
  useFocusEffect(
    useCallback(() => {
      const notices = pages?.flatMap(({ items }) => items) ?? [];
      if (!notices[0] || pages?.[0]?.unread === 0) return;
      setFresh((before) => new Set([...before, ...notices.filter(({ read }) => !read).map(({ id }) => id)]));
      markRead(notices[0].seq);
    }, [pages, markRead]),
  );
  return { inbox, fresh };
}
