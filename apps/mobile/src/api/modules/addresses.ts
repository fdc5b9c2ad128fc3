import { allPages, type ShopApi } from '@lukoshko/client';
import type { Address, addressForm } from '@lukoshko/core';
import type { z } from 'zod';
import { keys } from '../keys';
import type { Mutation, Query } from '../types';

export type AddressDraft = z.input<typeof addressForm> & { id?: string };

// The profile names the default address.
const meta = { refreshes: [keys.addresses, keys.me] };

export const addressesQuery = (api: ShopApi): Query<Address[]> => ({
  queryKey: keys.addresses,
  queryFn: () => allPages(api.listAddresses),
  meta: { partition: 'account' },
});

export const saveAddress = (api: ShopApi): Mutation<AddressDraft, Address> => ({
  mutationFn: ({ id, ...body }) => (id ? api.updateAddress({ params: { id }, body }) : api.addAddress({ body })),
  meta,
});

export const removeAddress = (api: ShopApi): Mutation<string> => ({
  mutationFn: (id) => api.removeAddress({ params: { id } }),
  meta,
});
