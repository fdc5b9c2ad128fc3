import { ICON_NAMES, ROOM_KINDS, SENDER_ROLES } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment, uuidKey } from '../../db/columns';
import { children } from '../children/tables';
import { profiles } from '../profile/tables';
import { staff } from '../team/tables';

const cascade = { onDelete: 'cascade' } as const;
const setNull = { onDelete: 'set null' } as const;

/** The lock on a room's row puts its changes in one order, which `revision` counts. */
export const chatRooms = pgTable(
  'chat_rooms',
  {
    id: uuidKey(),
    kind: text({ enum: ROOM_KINDS }).notNull(),
    revision: integer().notNull().default(0),
    lastMessageAt: moment(),
    // Of a community room.
    title: text().notNull().default(''),
    about: text().notNull().default(''),
    icon: text({ enum: ICON_NAMES }).notNull().default('chats'),
    ageMinMonths: integer(),
    ageMaxMonths: integer(),
    archived: boolean().notNull().default(false),
    // Of a support or doctor room.
    ownerId: uuid().references(() => profiles.id, cascade),
    childId: uuid()
      .unique()
      .references(() => children.id, cascade),
    open: boolean().notNull().default(false),
    waitingSince: moment(),
    assigneeId: uuid().references(() => staff.id, setNull),
  },
  (t) => [
    index().on(t.ownerId),
    index().on(t.kind, t.open, t.lastMessageAt),
    uniqueIndex('one_support_room')
      .on(t.ownerId)
      .where(sql`kind = 'support'`),
    check('private_room_has_owner', sql`(kind = 'community') = (owner_id is null)`),
    check('doctor_room_has_child', sql`(kind = 'doctor') = (child_id is not null)`),
  ],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuidKey(),
    roomId: uuid()
      .notNull()
      .references(() => chatRooms.id, cascade),
    seq: integer().notNull(),
    revision: integer().notNull(),
    profileId: uuid().references(() => profiles.id, cascade),
    staffId: uuid().references(() => staff.id),
    senderRole: text({ enum: SENDER_ROLES }).notNull(),
    clientId: text().notNull(),
    text: text().notNull(),
    /** `reported` and `hidden` await a moderator, whose verdict is `restored` or `removed`. */
    state: text({ enum: ['visible', 'reported', 'hidden', 'restored', 'removed'] })
      .notNull()
      .default('visible'),
    createdAt: moment().notNull(),
  },
  (t) => [
    uniqueIndex().on(t.roomId, t.seq),
    uniqueIndex().on(t.roomId, t.revision),
    uniqueIndex('one_message_for_client_id').on(t.roomId, t.clientId, sql`coalesce(profile_id, staff_id)`),
    index().on(t.profileId),
    index('messages_awaiting_verdict')
      .on(t.createdAt)
      .where(sql`state in ('reported', 'hidden')`),
    check('one_sender', sql`num_nonnulls(profile_id, staff_id) = 1`),
  ],
);

/** A row outlives its message and its uploader, so that no file is ever left without one for the sweep to find. */
export const chatPhotos = pgTable(
  'chat_photos',
  {
    id: uuidKey(),
    profileId: uuid().references(() => profiles.id, setNull),
    staffId: uuid().references(() => staff.id, setNull),
    messageId: uuid()
      .unique()
      .references(() => chatMessages.id, setNull),
    ratio: real().notNull(),
    createdAt: moment().notNull(),
  },
  (t) => [index().on(t.profileId)],
);

export const chatReads = pgTable(
  'chat_reads',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, cascade),
    roomId: uuid()
      .notNull()
      .references(() => chatRooms.id, cascade),
    seq: integer().notNull(),
  },
  (t) => [primaryKey({ columns: [t.profileId, t.roomId] }), index().on(t.roomId)],
);

export const chatReports = pgTable(
  'chat_reports',
  {
    messageId: uuid()
      .notNull()
      .references(() => chatMessages.id, cascade),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, cascade),
  },
  (t) => [primaryKey({ columns: [t.messageId, t.profileId] }), index().on(t.profileId)],
);

export const chatBlocks = pgTable(
  'chat_blocks',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, cascade),
    blockedId: uuid()
      .notNull()
      .references(() => profiles.id, cascade),
  },
  (t) => [primaryKey({ columns: [t.profileId, t.blockedId] }), index().on(t.blockedId)],
);

export const chatMutes = pgTable('chat_mutes', {
  profileId: uuid()
    .primaryKey()
    .references(() => profiles.id, cascade),
  until: moment().notNull(),
});
