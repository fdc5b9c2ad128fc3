import type { QueryClient } from '@tanstack/react-query';
import { MINE } from '@/api/types';
import { forgetPersonalStores } from '@/stores/stored';
import { clearPersonalPartitions } from './query-persistence';

/** Leaves nothing of the last person for the next one to see or send. */
export async function forgetPerson(cache: QueryClient): Promise<void> {
  forgetPersonalStores();
  for (const query of cache.getQueryCache().findAll({ queryKey: [MINE] })) {
    query.reset();
    // A reset goes back to a query's initial data, and an order has some.
    query.setState({ data: undefined, status: 'pending' });
  }
  await clearPersonalPartitions();
}
