import { birthDateFault, childRoutes, Refusal, type Child } from '@lukoshko/core';
import { eq } from 'drizzle-orm';
import { transaction } from '../../db/database';
import { found } from '../../db/errors';
import { byOffset } from '../../db/paging';
import { serve, type Domain } from '../../http/domain';
import type { Shop } from '../../shop';
import { eraseMentions } from '../account/anonymise';
import { eraseRooms } from '../chat/erase';
import { chatRooms } from '../chat/tables';
import { lockMember } from '../profile/service';
import { childrenSeenBy } from './queries';
import { children } from './tables';

const MAX_CHILDREN = 20;

function checkBirthDate(shop: Shop, birthDate: string | undefined): void {
  const fault = birthDate && birthDateFault(birthDate, shop.clock.now());
  if (fault) throw new Refusal(fault);
}

async function ownChild(shop: Shop, profileId: string, childId: string): Promise<Child> {
  const child = found((await childrenSeenBy(shop, shop.db, profileId)).filter(({ id }) => id === childId));
  if (child.createdBy !== profileId) throw new Refusal('forbidden');
  return child;
}

export const childrenDomain: Domain = {
  endpoints: serve(childRoutes, {
    listChildren: (shop, { caller, query }) =>
      byOffset(query, async (skip, take) => (await childrenSeenBy(shop, shop.db, caller.id)).slice(skip, skip + take)),
    async addChild(shop, { caller, body }) {
      checkBirthDate(shop, body.birthDate);
      const child = await transaction(shop.db, async (tx) => {
        await lockMember(tx, caller.id);
        if ((await tx.$count(children, eq(children.createdBy, caller.id))) >= MAX_CHILDREN)
          throw new Refusal('list_full');
        return found(
          await tx
            .insert(children)
            .values({ ...body, createdBy: caller.id })
            .returning(),
        );
      });
      return ownChild(shop, caller.id, child.id);
    },
    async updateChild(shop, { caller, params: { id }, body }) {
      await ownChild(shop, caller.id, id);
      checkBirthDate(shop, body.birthDate);
      await shop.db
        .update(children)
        .set({ ...body, id })
        .where(eq(children.id, id));
      return ownChild(shop, caller.id, id);
    },
    async removeChild(shop, { caller, params: { id } }) {
      const { name } = await ownChild(shop, caller.id, id);
      await transaction(shop.db, async (tx) => {
        await eraseMentions(tx, caller.id, [name]);
        await eraseRooms(shop, tx, eq(chatRooms.childId, id));
        await tx.delete(children).where(eq(children.id, id));
      });
    },
  }),
};
