import { allPages } from '@lukoshko/client';
import { useQuery } from '@tanstack/react-query';
import { api } from './connection';

/** The open stores, as a select's options. */
export function useStoreOptions(): { value: string; label: string }[] {
  const { data = [] } = useQuery({ queryKey: ['store-options'], queryFn: () => allPages(api.listStores) });
  return data.map(({ id, title, city }) => ({ value: id, label: `${title}, ${city}` }));
}
