import { z } from 'zod';
import { ANYONE } from '../rules/roles';
import { pageOf, pageQuery } from './fields';
import { route } from './route';

export const storeSchema = z.object({
  id: z.string(),
  title: z.string(),
  city: z.string(),
  address: z.string(),
  hours: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Store = z.output<typeof storeSchema>;

export const storeRoutes = {
  listStores: route('GET /stores', ANYONE, 'Open stores, by city', { query: pageQuery, response: pageOf(storeSchema) }),
};
