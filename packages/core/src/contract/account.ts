import { z } from 'zod';
import { SHOPPERS } from '../rules/roles';
import { route } from './route';

export * from '../rules/mentions';

const deletionPreviewSchema = z.object({
  /** The card closes with its only member, passes from an owner to `heirName`, or stays with a relative's family. */
  cardFate: z.enum(['closes', 'passes', 'stays']),
  heirName: z.string().nullable(),
  /** Spendable and pending together; 0 unless the card closes. */
  bonusesLost: z.int(),
  /** Bonuses that a new account with this phone would start out owing. */
  debt: z.int(),
  ordersToCancel: z.int(),
  /** Too far along to cancel: they keep their contact details until they close. */
  ordersOnTheWay: z.int(),
  /** The names of the children that the caller added. */
  children: z.array(z.string()),
  /** Kopecks on her gift cards. They leave the app, but their codes go on working. */
  giftCardBalance: z.int(),
});
export type DeletionPreview = z.output<typeof deletionPreviewSchema>;

export const accountRoutes = {
  previewDeletion: route('GET /me/deletion', SHOPPERS, 'What deleting my account would do', {
    response: deletionPreviewSchema,
  }),
  deleteMe: route('DELETE /me', SHOPPERS, 'Delete my account', {}),
};
