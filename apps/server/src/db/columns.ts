import type { HasDefault, IsIdentity, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  bigint,
  timestamp,
  uuid,
  type PgBigInt53BuilderInitial,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

export const uuidKey = (): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> =>
  uuid().primaryKey().defaultRandom();
/** Always set from the shop's clock, never by the database's `now()`. */
export const moment = (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true, precision: 3 });
/** Kopecks that may add up past 2^31. */
export const money = (): PgBigInt53BuilderInitial<''> => bigint({ mode: 'number' });
/** Rises with each row; lists page by it. */
export const sequence = (): IsIdentity<PgBigInt53BuilderInitial<''>, 'byDefault'> =>
  money().generatedByDefaultAsIdentity();
