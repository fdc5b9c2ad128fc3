import type { Customer } from '@lukoshko/core/staff';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api/connection';

export function useCustomer(id: string): UseQueryResult<Customer> {
  return useQuery({ queryKey: ['customers', 'one', id], queryFn: () => api.getCustomer({ params: { id } }) });
}

export function nameOf({ name }: { name: string }): string {
  return name || 'Без имени';
}
