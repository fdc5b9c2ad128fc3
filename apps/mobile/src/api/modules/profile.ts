import type { ShopApi } from '@lukoshko/client';
import type { DeletionPreview, Profile } from '@lukoshko/core';
import { atOnce } from '../at-once';
import { keys } from '../keys';
import type { Mutation, Query } from '../types';

export type ProfileChange = Parameters<ShopApi['updateMe']>[0]['body'];

export const meQuery = (api: ShopApi): Query<Profile> => ({
  queryKey: keys.me,
  queryFn: () => api.getMe(),
  meta: { partition: 'account' },
});

export const updateMe = (api: ShopApi): Mutation<ProfileChange> => ({
  ...atOnce(keys.me, (profile: Profile, change: ProfileChange) => ({ ...profile, ...change })),
  mutationFn: (body) => api.updateMe({ body }),
});

export const deletionQuery = (api: ShopApi): Query<DeletionPreview> => ({
  queryKey: [...keys.me, 'deletion'],
  queryFn: () => api.previewDeletion(),
  gcTime: 0,
});

export const deleteMe = (api: ShopApi): Mutation => ({ mutationFn: () => api.deleteMe() });
