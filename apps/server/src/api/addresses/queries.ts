import type { Address } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { rows, type Db } from '../../db/database';

export function ownAddress(db: Db, profileId: string, addressId: string): Promise<Omit<Address, 'id' | 'profileId'>[]> {
  return rows(
    db,
    sql`select label, city, street, house, flat, comment from addresses where id = ${addressId} and profile_id = ${profileId}`,
  );
}
