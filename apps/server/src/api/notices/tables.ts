import { NOTICE_KINDS } from '@lukoshko/core';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, sequence } from '../../db/columns';
import { profiles } from '../profile/tables';

export const notices = pgTable(
  'notices',
  {
    seq: sequence().primaryKey(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** The app screen that a tap opens, such as `/orders/<id>`. */
    link: text().notNull(),
    /** Another person whom the text names. The notice goes when her account does. */
    aboutProfileId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    read: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (t) => [index().on(t.profileId, t.seq), index().on(t.aboutProfileId)],
);
