import { z } from 'zod';
import { REASON_MESSAGES } from '../../../reasons';
import type { AgeRange } from '../../../rules/age';
import type { Role } from '../../../rules/roles';
import { ageMonths, anyText, byId, kopecks, pageOf, pageQuery } from '../../fields';
import { route, type Route } from '../../route';

export const recordQuery = pageQuery.extend({ q: anyText(100).default('') });
export type RecordQuery = z.output<typeof recordQuery>;

/** An address that uploading a picture gave. Any other would let a stranger's server watch our customers. */
export const ownPicture = z.string().regex(/^\/media\/[0-9a-f]{32}\.webp$/, 'Загрузите картинку с компьютера');
export const sortPlace = z.int().min(-1_000_000).max(1_000_000).default(0);
export const priceOrNone = kopecks.min(1, 'Цена должна быть больше нуля').nullable();

export const ageRangeFields = {
  ageMinMonths: ageMonths.nullable().default(null),
  ageMaxMonths: ageMonths.nullable().default(null),
};
export const ageRangeShape = { ageMinMonths: z.int().nullable(), ageMaxMonths: z.int().nullable() };

export function agesAreInOrder({ ageMinMonths, ageMaxMonths }: Partial<AgeRange>): boolean {
  return (ageMinMonths ?? 0) <= (ageMaxMonths ?? Infinity);
}
export const AGES_FAULT = { path: ['ageMaxMonths'], error: REASON_MESSAGES.ages_out_of_order };

type RouteOf<Access, Parts> = Pick<Route, 'method' | 'path' | 'summary'> & { access: Access } & Parts;

interface RecordRoutes<Access, Row extends z.ZodType, Form> {
  find: RouteOf<Access, { query: typeof recordQuery; response: ReturnType<typeof pageOf<Row>> }>;
  create: RouteOf<Access, { body: Form; response: Row }>;
  update: RouteOf<Access, { params: typeof byId; body: Form; response: Row }>;
  remove: RouteOf<Access, { params: typeof byId }>;
}

/** The routes of one editor. `noun` names a record in their summaries, as in "a store". */
export function recordRoutes<const Access extends readonly Role[], Row extends z.ZodType, Form extends z.ZodType>(
  path: `/${string}`,
  access: Access,
  noun: string,
  { row, form }: { row: Row; form: Form },
): RecordRoutes<Access, Row, Form> {
  return {
    find: route(`GET ${path}`, access, `Find ${noun}, or list them all`, { query: recordQuery, response: pageOf(row) }),
    create: route(`POST ${path}`, access, `Add ${noun}`, { body: form, response: row }),
    update: route(`PUT ${path}/:id`, access, `Change ${noun}`, { params: byId, body: form, response: row }),
    remove: route(`DELETE ${path}/:id`, access, `Delete ${noun}`, { params: byId }),
  };
}
