import { isOutage, messageOf } from '@lukoshko/core';
import { notifications } from '@mantine/notifications';
import { MutationCache, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Shown when the change has been made. */
      done?: string;
      /** The caller shows the error itself. */
      inlineError?: boolean;
    };
  }
}

/** Every change refetches what is on screen, so no page has to list what it affects. */
export const cache: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: (failures, error) => failures < 2 && isOutage(error), networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSettled(_result, error, _input, _context, { meta }) {
      if (error && !meta?.inlineError) notifications.show({ color: 'error', message: messageOf(error) });
      if (!error && meta?.done) notifications.show({ message: meta.done });
      void cache.invalidateQueries();
    },
  }),
});
