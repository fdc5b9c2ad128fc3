import { allPages } from '@lukoshko/client';
import { ONLINE } from '@lukoshko/core';
import { useQuery } from '@tanstack/react-query';
import { api } from './connection';
import { useStoreOptions } from './stores';

/** Every place that holds stock, as a select's options. */
export function useLocationOptions(): { value: string; label: string }[] {
  return [{ value: ONLINE, label: 'Склад доставки' }, ...useStoreOptions()];
}

/** Names a store by its id, closed ones too. For managers. */
export function useStoreTitle(): (id: string | null) => string | undefined {
  const { data } = useQuery({ queryKey: ['store-titles'], queryFn: () => allPages(api.findStores) });
  return (id) => data?.find((store) => store.id === id)?.title;
}
