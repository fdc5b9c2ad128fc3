import { Refusal, type Wish } from '@lukoshko/core';
import { eq, sql } from 'drizzle-orm';
import { rows, transaction, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import type { Shop } from '../../shop';
import { isOnSale } from '../catalogue/offers';
import { childrenSeenBy } from '../children/queries';
import { lockFamilyOf } from '../family/queries';
import { wishesSeenBy } from './queries';
import { wishes } from './tables';

const MAX_WISHES_PER_CHILD = 100;

/** Adding a wish again changes nothing, unless its present has been handed over: then it is wished for anew. */
export function addWish(
  shop: Shop,
  profileId: string,
  { childId, variantId }: Pick<Wish, 'childId' | 'variantId'>,
): Promise<Wish> {
  return transaction(shop.db, async (tx) => {
    await lockFamilyOf(shop, tx, profileId);
    found((await childrenSeenBy(shop, tx, profileId)).filter(({ id }) => id === childId));
    found(
      await rows(
        tx,
        sql`select from variants v join products p on p.id = v.product_id where v.id = ${variantId} and ${isOnSale}`,
      ),
    );
    await tx
      .insert(wishes)
      .values({ childId, variantId, addedBy: profileId })
      .onConflictDoUpdate({
        target: [wishes.childId, wishes.variantId],
        set: { addedBy: profileId, takenBy: null, orderId: null },
        setWhere: sql`exists (select from orders where id = wishes.order_id and status = 'delivered')`,
      });
    const ofChild = (await wishesSeenBy(shop, profileId, tx)).filter((wish) => wish.childId === childId);
    if (ofChild.length > MAX_WISHES_PER_CHILD) throw new Refusal('list_full');
    return found(ofChild.filter((wish) => wish.variantId === variantId));
  });
}

async function familyWish(shop: Shop, tx: Tx, profileId: string, id: string): Promise<Wish> {
  return found((await wishesSeenBy(shop, profileId, tx)).filter((wish) => wish.id === id));
}

export function removeWish(shop: Shop, profileId: string, id: string): Promise<void> {
  return transaction(shop.db, async (tx) => {
    if (!(await familyWish(shop, tx, profileId, id)).canRemove) throw new Refusal('forbidden');
    await tx.delete(wishes).where(eq(wishes.id, id));
  });
}

/** Makes or withdraws the caller's promise to give this present. */
export function promiseWish(shop: Shop, profileId: string, id: string, promised: boolean): Promise<Wish> {
  return transaction(shop.db, async (tx) => {
    await lockFamilyOf(shop, tx, profileId);
    const wish = await familyWish(shop, tx, profileId, id);
    if (wish.status === 'given') throw new Refusal('wish_given');
    if (wish.status === 'taken' && !wish.takenByMe) throw new Refusal('wish_taken');
    await tx
      .update(wishes)
      .set({ takenBy: promised ? profileId : null })
      .where(eq(wishes.id, id));
    return familyWish(shop, tx, profileId, id);
  });
}
