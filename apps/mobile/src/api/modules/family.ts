import type { ShopApi } from '@lukoshko/client';
import type { Family, JoinPreview } from '@lukoshko/core';
import { keys } from '../keys';
import { MINE, type Mutation, type Query } from '../types';

// Another family means another card, other children and other wishes.
const meta = { refreshes: [[MINE]] };

export const familyQuery = (api: ShopApi): Query<Family> => ({
  queryKey: keys.family,
  queryFn: () => api.getFamily(),
  // `invite.code` gives access to the family's bonuses.
  meta: { partition: 'account', redactData: (family: Family) => ({ ...family, invite: null }) },
});

export const createInvite = (api: ShopApi): Mutation => ({
  mutationFn: () => api.createInvite(),
  // Awaited, so that the button stays busy until the code is on screen.
  onSuccess: (_invite, _input, _context, { client }) => client.invalidateQueries({ queryKey: keys.family }),
});

export const previewJoin = (api: ShopApi): Mutation<string, JoinPreview> => ({
  mutationFn: (code) => api.previewJoin({ body: { code } }),
  meta: { inlineError: true },
});

export const joinFamily = (api: ShopApi): Mutation<string> => ({
  mutationFn: (code) => api.joinFamily({ body: { code } }),
  meta,
});

export const removeMember = (api: ShopApi): Mutation<string> => ({
  mutationFn: (profileId) => api.removeMember({ params: { profileId } }),
  meta,
});
