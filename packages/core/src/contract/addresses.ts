import { z } from 'zod';
import { SHOPPERS } from '../rules/roles';
import { byId, optionalText, pageOf, pageQuery, text } from './fields';
import { route } from './route';

export const addressSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  label: z.string(),
  city: z.string(),
  street: z.string(),
  house: z.string(),
  flat: z.string().nullable(),
  comment: z.string().nullable(),
});
export type Address = z.output<typeof addressSchema>;

export const addressForm = z.object({
  label: text(40),
  city: text(80),
  street: text(120),
  house: text(20),
  flat: optionalText(20),
  comment: optionalText(300),
});

export function formatAddress({
  city,
  street,
  house,
  flat,
}: Pick<Address, 'city' | 'street' | 'house' | 'flat'>): string {
  return [city, street, house, flat && `кв.\u00a0${flat}`].filter(Boolean).join(', ');
}

export const addressRoutes = {
  listAddresses: route('GET /addresses', SHOPPERS, 'My addresses', {
    query: pageQuery,
    response: pageOf(addressSchema),
  }),
  addAddress: route('POST /addresses', SHOPPERS, 'Add an address; the first becomes the default', {
    body: addressForm,
    response: addressSchema,
  }),
  updateAddress: route('PATCH /addresses/:id', SHOPPERS, 'Edit an address', {
    params: byId,
    body: addressForm.partial(),
    response: addressSchema,
  }),
  removeAddress: route('DELETE /addresses/:id', SHOPPERS, 'Remove an address', { params: byId }),
};
