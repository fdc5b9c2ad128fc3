import type { QueryKey } from '@tanstack/react-query';
import type { Mutation } from './types';

/** For each run of quick taps, the last version that the server agreed with. */
const agreed = new Map<string, unknown>();

/**
 * Makes a change show before the server answers. Quick taps are sent in order, and once the last has settled,
 * for better or worse, the server's own version replaces ours.
 */
export function atOnce<Data, Input>(queryKey: QueryKey, apply: (data: Data, input: Input) => Data): Mutation<Input> {
  const id = queryKey.join();
  return {
    mutationKey: queryKey,
    scope: { id },
    async onMutate(input, { client }) {
      if (client.isMutating({ mutationKey: queryKey }) === 1) agreed.set(id, client.getQueryData(queryKey));
      await client.cancelQueries({ queryKey, exact: true });
      const before = client.getQueryData<Data>(queryKey);
      if (before) client.setQueryData(queryKey, apply(before, input));
    },
    onSuccess(_result, input) {
      const last = agreed.get(id) as Data | undefined;
      if (last) agreed.set(id, apply(last, input));
    },
    // Offline there is no server's version to fall back on. After a sign-out there is nothing to put back.
    onError: (_error, _input, _context, { client }) =>
      client.setQueryData(queryKey, (shown) => shown && agreed.get(id)),
    onSettled(_result, _error, _input, _context, { client }) {
      if (client.isMutating({ mutationKey: queryKey }) > 1) return;
      agreed.delete(id);
      void client.invalidateQueries({ queryKey });
    },
  };
}
