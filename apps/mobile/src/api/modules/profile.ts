import type { ShopApi } from '@lukoshko/client';
import type { Profile } from '@lukoshko/core';
import { keys } from '../keys';
import type { Mutation, Query } from '../types';

export type ProfileChange = Parameters<ShopApi['updateMe']>[0]['body'];

export const meQuery = (api: ShopApi): Query<Profile> => ({
  queryKey: keys.me,
  queryFn: () => api.getMe(),
  meta: { shelf: 'account' },
});

export const updateMe = (api: ShopApi): Mutation<ProfileChange, Profile> => ({
  mutationFn: (body) => api.updateMe({ body }),
  onSuccess: (profile, _change, _context, { client }) => client.setQueryData(keys.me, profile),
  meta: { refreshes: [keys.me, keys.family] },
});
