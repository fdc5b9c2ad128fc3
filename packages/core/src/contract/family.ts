import { z } from 'zod';
import { normaliseCode } from '../rules/codes';
import { SHOPPERS } from '../rules/roles';
import { anyText, id, instant } from './fields';
import { route } from './route';

/** With the owner. */
export const MAX_FAMILY_SIZE = 6;
export const INVITE_CODE_LENGTH = 6;

export const joinForm = z.object({
  code: anyText(40)
    .transform(normaliseCode)
    .pipe(z.string().length(INVITE_CODE_LENGTH, `В коде ${INVITE_CODE_LENGTH} букв и цифр`)),
});

export const inviteSchema = z.object({ code: z.string(), expiresAt: instant });
export type Invite = z.output<typeof inviteSchema>;

export const familySchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  cardId: z.string(),
  cardNumber: z.string(),
  /** Delivered orders and till receipts in kopecks, after promo codes and returns, however they were paid for. */
  purchases: z.int(),
  /** The owner first, then the longest-standing. */
  members: z.array(
    z.object({ profileId: z.string(), name: z.string(), role: z.enum(['owner', 'relative']), joinedAt: instant }),
  ),
  /** The live invite, for the owner alone. */
  invite: inviteSchema.nullable(),
});
export type Family = z.output<typeof familySchema>;
export type FamilyMember = Family['members'][number];

/** `balance` and `pending` are the caller's own bonuses, which would move for good. */
const joinPreviewSchema = z.object({ ownerName: z.string(), memberCount: z.int(), balance: z.int(), pending: z.int() });
export type JoinPreview = z.output<typeof joinPreviewSchema>;

export const familyRoutes = {
  getFamily: route('GET /family', SHOPPERS, 'My family', { response: familySchema }),
  createInvite: route('POST /family/invite', SHOPPERS, 'Make an invite code, ending the last one (owner only)', {
    response: inviteSchema,
  }),
  previewJoin: route('POST /family/preview', SHOPPERS, 'What joining with this code would do', {
    body: joinForm,
    response: joinPreviewSchema,
  }),
  joinFamily: route('POST /family/join', SHOPPERS, 'Join a family, bringing my bonuses and orders', {
    body: joinForm,
    response: familySchema,
  }),
  removeMember: route('DELETE /family/members/:profileId', SHOPPERS, 'Remove a relative, or leave', {
    params: z.object({ profileId: id }),
  }),
};
