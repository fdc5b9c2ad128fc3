import { addressRoutes, Refusal } from '@lukoshko/core';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { transaction, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import { byOffset } from '../../db/paging';
import { serve, type Domain } from '../../http/domain';
import { lockMember } from '../profile/service';
import { profiles } from '../profile/tables';
import { addresses } from './tables';

const MAX_ADDRESSES = 50;

const own = (profileId: string, id: string): SQL | undefined =>
  and(eq(addresses.id, id), eq(addresses.profileId, profileId));

/** Whoever has an address has a default one. */
async function keepDefault(tx: Tx, profileId: string): Promise<void> {
  await tx
    .update(profiles)
    .set({ defaultAddressId: sql`(select id from addresses where profile_id = ${profileId} order by seq limit 1)` })
    .where(and(eq(profiles.id, profileId), isNull(profiles.defaultAddressId)));
}

export const addressesDomain: Domain = {
  endpoints: serve(addressRoutes, {
    listAddresses: ({ db }, { caller, query }) =>
      byOffset(query, (skip, take) =>
        db
          .select()
          .from(addresses)
          .where(eq(addresses.profileId, caller.id))
          .orderBy(addresses.seq)
          .offset(skip)
          .limit(take),
      ),
    addAddress: ({ db }, { caller, body }) =>
      transaction(db, async (tx) => {
        await lockMember(tx, caller.id);
        if ((await tx.$count(addresses, eq(addresses.profileId, caller.id))) >= MAX_ADDRESSES)
          throw new Refusal('list_full');
        const address = found(
          await tx
            .insert(addresses)
            .values({ ...body, profileId: caller.id })
            .returning(),
        );
        await keepDefault(tx, caller.id);
        return address;
      }),
    updateAddress: async ({ db }, { caller, params, body }) =>
      found(
        await db
          .update(addresses)
          .set({ ...body, ...params })
          .where(own(caller.id, params.id))
          .returning(),
      ),
    removeAddress: ({ db }, { caller, params }) =>
      transaction(db, async (tx) => {
        await lockMember(tx, caller.id);
        found(await tx.delete(addresses).where(own(caller.id, params.id)).returning());
        await keepDefault(tx, caller.id);
      }),
  }),
};
