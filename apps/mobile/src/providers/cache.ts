import { DAY, isOutage, messageOf } from '@lukoshko/core';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { toast } from '@/stores/overlays';

export function createCache(): QueryClient {
  const cache: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // The first try always goes out, since it is how we learn that the server is back; retries wait for that.
        networkMode: 'offlineFirst',
        retry: (failures, error) => failures < 2 && isOutage(error),
        refetchOnReconnect: 'always',
        staleTime: 5000,
        gcTime: 7 * DAY,
      },
      // A change fails at once when offline, and is never replayed behind the user's back.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSettled(_result, error, _input, _context, { meta }) {
        if (error && !meta?.inlineError) toast(messageOf(error), 'error');
        for (const queryKey of meta?.refreshes ?? []) void cache.invalidateQueries({ queryKey });
      },
    }),
  });
  return cache;
}
