import { isRefusal, type Feed } from '@lukoshko/core';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { feedQuery } from '@/api/modules/feed';
import type { Paged } from '@/api/types';
import { useApi } from '@/providers/services';
import { useSession } from '@/stores/session';

export function useFeed(): Paged<Feed> {
  const { profileId, childId } = useSession();
  const feed = useInfiniteQuery({
    ...feedQuery(useApi(), profileId, childId ?? undefined),
    placeholderData: keepPreviousData,
  });
  // The chosen child was removed, or left the family with a parent.
  const childIsGone = isRefusal(feed.error, 'not_found');
  useEffect(() => {
    if (childIsGone) useSession.setState({ childId: null });
  }, [childIsGone]);
  return feed;
}
