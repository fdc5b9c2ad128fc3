import type { KeyRole, StaffRole } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { rows } from '../../db/database';
import { tokenHash } from '../../runtime/secrets';
import type { Shop } from '../../shop';

/** `id` is that of the profile, the employee or the key. `storeId` is set for those tied to one store. */
export type Caller = Shopper | StaffCaller | KeyCaller;

export interface Shopper {
  role: 'shopper';
  id: string;
  sessionId: string;
}

export interface StaffCaller {
  role: StaffRole;
  id: string;
  sessionId: string;
  storeId: string | null;
}

export interface KeyCaller {
  role: KeyRole;
  id: string;
  storeId: string | null;
}

/** Starts every key. No access token has a dot. */
export const KEY_PREFIX = 'key.';

/** Who holds this bearer token. It is read on every request, so that revoking takes effect at once. */
export async function identify(shop: Shop, token: string): Promise<Caller | null> {
  const hash = tokenHash(token);
  const [caller] = await rows<Caller>(
    shop.db,
    token.startsWith(KEY_PREFIX)
      ? sql`select role, id, store_id as "storeId" from api_keys where hash = ${hash} and revoked_at is null`
      : sql`select coalesce(e.role, 'shopper') as role, coalesce(s.profile_id, s.staff_id) as id,
                   s.id as "sessionId", e.store_id as "storeId"
            from access_tokens t
            join sessions s on s.id = t.session_id
            left join staff e on e.id = s.staff_id
            where t.hash = ${hash} and t.expires_at > ${shop.clock.now()} and e.disabled is not true`,
  );
  return caller ?? null;
}
