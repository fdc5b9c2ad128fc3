import type { QueryKey } from '@tanstack/react-query';
import type { Mutation } from './types';

/**
 * Makes a change show before the server answers. Quick taps are sent in order, and once the last has settled,
 * for better or worse, the server's own version replaces ours.
 */
export function atOnce<Data, Input>(queryKey: QueryKey, apply: (data: Data, input: Input) => Data): Mutation<Input> {
  return {
    mutationKey: queryKey,
    scope: { id: queryKey.join() },
    async onMutate(input, { client }) {
      await client.cancelQueries({ queryKey, exact: true });
      const before = client.getQueryData<Data>(queryKey);
      if (before) client.setQueryData(queryKey, apply(before, input));
      return before;
    },
    // Offline there is no server's version to fall back on. After a sign-out there is nothing to put back.
    onError: (_error, _input, before, { client }) => client.setQueryData(queryKey, (shown) => shown && before),
    onSettled(_result, _error, _input, _context, { client }) {
      if (client.isMutating({ mutationKey: queryKey }) === 1) void client.invalidateQueries({ queryKey });
    },
  };
}
