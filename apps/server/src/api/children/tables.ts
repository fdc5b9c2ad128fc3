import { SEXES } from '@lukoshko/core';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sequence, uuidKey } from '../../db/columns';
import { profiles } from '../profile/tables';

/** A child has no family column: it is in whichever family its creator is. */
export const children = pgTable(
  'children',
  {
    id: uuidKey(),
    seq: sequence(),
    createdBy: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    birthDate: date().notNull(),
    sex: text({ enum: SEXES }).notNull().default('unset'),
    clothingSize: text(),
    healthNotes: text(),
  },
  (t) => [index().on(t.createdBy)],
);
