import { profileRoutes } from '@lukoshko/core';
import { eq } from 'drizzle-orm';
import { found } from '../../db/errors';
import { serve, type Domain } from '../../http/domain';
import { ownAddress } from '../addresses/queries';
import { profiles } from './tables';

export const profileDomain: Domain = {
  endpoints: serve(profileRoutes, {
    getMe: async ({ db }, { caller }) => found(await db.select().from(profiles).where(eq(profiles.id, caller.id))),
    async updateMe({ db }, { caller: { id }, body }) {
      if (body.defaultAddressId) found(await ownAddress(db, id, body.defaultAddressId));
      // Setting the id to itself keeps an empty change valid.
      return found(
        await db
          .update(profiles)
          .set({ ...body, id })
          .where(eq(profiles.id, id))
          .returning(),
      );
    },
  }),
};
