import type { Store } from '@lukoshko/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { storesQuery } from '@/api/modules/stores';
import { useApi } from '@/providers/services';
import { useSession } from '@/stores/session';

export const useStores = (): UseQueryResult<Store[]> => useQuery(storesQuery(useApi()));

export function useChosenStore(): Store | undefined {
  const storeId = useSession((session) => session.storeId);
  return useStores().data?.find(({ id }) => id === storeId);
}
