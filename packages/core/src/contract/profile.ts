import { z } from 'zod';
import { SHOPPERS } from '../rules/roles';
import { id, instant, text } from './fields';
import { route } from './route';

export const profileSchema = z.object({
  id: z.string(),
  phone: z.string(),
  name: z.string(),
  defaultAddressId: z.string().nullable(),
  familyId: z.string(),
  pushOrders: z.boolean(),
  pushPromo: z.boolean(),
  createdAt: instant,
});
export type Profile = z.output<typeof profileSchema>;

export const nameForm = z.object({ name: text(60) });

export const profileRoutes = {
  getMe: route('GET /me', SHOPPERS, 'My profile', { response: profileSchema }),
  updateMe: route('PATCH /me', SHOPPERS, 'Change my name, default address or notice settings', {
    body: nameForm
      .extend({ defaultAddressId: id.nullable(), pushOrders: z.boolean(), pushPromo: z.boolean() })
      .partial(),
    response: profileSchema,
  }),
};
