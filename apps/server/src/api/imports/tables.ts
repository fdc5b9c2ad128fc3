import { IMPORT_ORIGINS, IMPORT_STATUSES, type ImportProblem, type ImportReport } from '@lukoshko/core/staff';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment, sequence, uuidKey } from '../../db/columns';
import { products } from '../catalogue/tables';

export const imports = pgTable(
  'imports',
  {
    id: uuidKey(),
    seq: sequence().unique(),
    origin: text({ enum: IMPORT_ORIGINS }).notNull(),
    status: text({ enum: IMPORT_STATUSES }).notNull(),
    /** An employee or a key; null for the command. */
    actorId: uuid(),
    supplier: text(),
    /** Where the files are in the files folder, for as long as they are kept. */
    folder: text(),
    fileNames: text().array().notNull().default([]),
    percent: integer().notNull().default(0),
    /** Runs begun at this step. A file that ends the process must not be tried for ever. */
    tries: integer().notNull().default(0),
    priceType: text(),
    priceTypes: text().array().notNull().default([]),
    report: jsonb().$type<ImportReport>(),
    problems: jsonb().$type<ImportProblem[]>().notNull().default([]),
    failure: text(),
    /** What the external ids of its goods start with. */
    sources: text().array().notNull().default([]),
    /** A hash of what the files said, by which a repeat is known. */
    fingerprint: text(),
    missingIds: uuid().array().notNull().default([]),
    createdAt: moment().notNull(),
  },
  (t) => [index().on(t.folder), index().on(t.fingerprint)],
);

/** The exchange that 1C has under way with each key. */
export const exchangeSessions = pgTable('exchange_sessions', {
  keyId: uuid().primaryKey(),
  folder: text().notNull(),
  bytes: bigint({ mode: 'number' }).notNull().default(0),
  /** The files that 1C has asked to import. One that it sends again starts afresh. */
  closedNames: text().array().notNull().default([]),
  /** The imports that 1C has asked for since it last sent a file. */
  importIds: uuid().array().notNull().default([]),
});

/** Names of properties, their values and price types, which 1C may send in one file and refer to in later ones. */
export const importTerms = pgTable('import_terms', {
  externalId: text().primaryKey(),
  title: text().notNull(),
  /** For a price type that was one of several: whether the shop sells at it. */
  chosen: boolean(),
});

export const warehouses = pgTable('warehouses', {
  id: uuidKey(),
  externalId: text().notNull().unique(),
  title: text().notNull(),
  /** `online`, `nowhere`, or a store's id. */
  location: text().notNull(),
});

/** The pictures that files name for a product. */
export const importPictures = pgTable(
  'import_pictures',
  {
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
    /** A URL, or with no host a path beside the file. */
    address: text().notNull(),
    host: text(),
    position: integer().notNull(),
    /** Our copy, and the hash of the file that it was made from. */
    photo: text(),
    digest: text(),
    tries: integer().notNull().default(0),
    triedAt: moment(),
  },
  (t) => [
    primaryKey({ columns: [t.productId, t.address] }),
    index()
      .on(t.host, t.tries)
      .where(sql`photo is null and host is not null`),
  ],
);

export const pictureHosts = pgTable('picture_hosts', { host: text().primaryKey() });
