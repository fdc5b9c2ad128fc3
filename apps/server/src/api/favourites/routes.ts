import { favouriteRoutes, Refusal } from '@lukoshko/core';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { transaction } from '../../db/database';
import { newestFirst } from '../../db/paging';
import { serve, type Domain } from '../../http/domain';
import { tilesById } from '../listing/queries';
import { lockMember } from '../profile/service';
import { favourites } from './tables';

const MAX_FAVOURITES = 1000;

const of = (profileId: string): SQL => eq(favourites.profileId, profileId);

export const favouritesDomain: Domain = {
  endpoints: serve(favouriteRoutes, {
    async listFavourites(shop, { caller, query }) {
      const page = await newestFirst(query, favourites.seq, (older, take) =>
        shop.db
          .select()
          .from(favourites)
          .where(and(of(caller.id), older))
          .orderBy(desc(favourites.seq))
          .limit(take),
      );
      const ids = page.items.map(({ productId }) => productId);
      const tiles = await tilesById(shop, ids);
      return { ...page, items: ids.flatMap((id) => tiles.get(id) ?? []) };
    },
    async listFavouriteIds({ db }, { caller }) {
      const all = await db.select({ id: favourites.productId }).from(favourites).where(of(caller.id));
      return { items: all.map(({ id }) => id), nextCursor: null };
    },
    addFavourite: ({ db }, { caller, params }) =>
      transaction(db, async (tx) => {
        await lockMember(tx, caller.id);
        await tx.insert(favourites).values({ profileId: caller.id, productId: params.id }).onConflictDoNothing();
        if ((await tx.$count(favourites, of(caller.id))) > MAX_FAVOURITES) throw new Refusal('list_full');
      }),
    removeFavourite: ({ db }, { caller, params }) =>
      db.delete(favourites).where(and(of(caller.id), eq(favourites.productId, params.id))),
  }),
};
