import { z } from 'zod';
import { SHOPPERS } from '../rules/roles';
import { byId, calendarDate, optionalText, pageOf, pageQuery, text } from './fields';
import { route } from './route';

export const SEXES = ['m', 'f', 'unset'] as const;

export const childSchema = z.object({
  id: z.string(),
  familyId: z.string(),
  createdBy: z.string(),
  name: z.string(),
  birthDate: z.string(),
  ageMonths: z.int(),
  sex: z.enum(SEXES),
  clothingSize: z.string().nullable(),
  /** Present only for the person who created the record. */
  healthNotes: z.string().nullable().optional(),
});
export type Child = z.output<typeof childSchema>;

export const childForm = z.object({
  name: text(40),
  birthDate: calendarDate,
  sex: z.enum(SEXES).optional(),
  clothingSize: optionalText(20),
  healthNotes: optionalText(2000),
});

export const childRoutes = {
  listChildren: route('GET /children', SHOPPERS, "The family's children", {
    query: pageQuery,
    response: pageOf(childSchema),
  }),
  addChild: route('POST /children', SHOPPERS, 'Add a child', { body: childForm, response: childSchema }),
  updateChild: route('PATCH /children/:id', SHOPPERS, 'Edit a child that I added', {
    params: byId,
    body: childForm.partial(),
    response: childSchema,
  }),
  removeChild: route('DELETE /children/:id', SHOPPERS, 'Remove a child that I added', { params: byId }),
};
