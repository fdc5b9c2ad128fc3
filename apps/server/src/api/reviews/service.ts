import { hidePhones, Refusal } from '@lukoshko/core';
import type { ReviewVerdict } from '@lukoshko/core/staff';
import { eq, sql } from 'drizzle-orm';
import { rows, transaction, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import type { Shop } from '../../shop';
import { refreshListing } from '../listing/refresh';
import { lockOrder, orderById } from '../orders/queries';
import { lockMember } from '../profile/service';
import { audit } from '../team/audit';
import { grantReviewBonus } from './bonus';
import { reviewById, type FullReview } from './queries';
import { reviews, type ReviewRow } from './tables';

type Opinion = Pick<ReviewRow, 'rating' | 'text'>;

async function lockReview(tx: Tx, id: string): Promise<ReviewRow> {
  return found(await tx.select().from(reviews).where(eq(reviews.id, id)).for('no key update'));
}

async function recountRating(shop: Shop, tx: Tx, productId: string): Promise<void> {
  // Locked before counting, so that of two racing verdicts the later sees the earlier.
  await rows(tx, sql`select from products where id = ${productId} for no key update`);
  await rows(
    tx,
    sql`update products p set (rating_avg, rating_count) = (
          select coalesce(avg(rating), 0), count(*) from reviews where product_id = p.id and status = 'approved')
        where id = ${productId}`,
  );
  await refreshListing(tx, [productId], shop.clock.now());
}

export function addReview(
  shop: Shop,
  profileId: string,
  draft: Opinion & Pick<ReviewRow, 'orderId' | 'productId'>,
): Promise<FullReview> {
  return transaction(shop.db, async (tx) => {
    await lockMember(tx, profileId);
    const order = await orderById(tx, draft.orderId);
    if (order.profileId !== profileId) throw new Refusal('not_found');
    const wasPacked = order.items.some((line) => line.productId === draft.productId && line.qty > line.missingQty);
    if (order.status !== 'delivered' || !wasPacked) throw new Refusal('review_not_allowed');
    const [added] = await tx
      .insert(reviews)
      .values({ ...draft, profileId, text: hidePhones(draft.text), createdAt: shop.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!added) throw new Refusal('already_reviewed');
    return reviewById(tx, added.id);
  });
}

/** A changed review leaves the product's page until it is approved again. */
export function editReview(shop: Shop, profileId: string, id: string, edit: Partial<Opinion>): Promise<FullReview> {
  return transaction(shop.db, async (tx) => {
    await lockMember(tx, profileId);
    const review = await lockReview(tx, id);
    if (review.profileId !== profileId) throw new Refusal('not_found');
    const rating = edit.rating ?? review.rating;
    const text = hidePhones(edit.text ?? review.text);
    if (rating !== review.rating || text !== review.text) {
      await tx
        .update(reviews)
        .set({ rating, text, status: 'pending', revision: review.revision + 1 })
        .where(eq(reviews.id, id));
      if (review.status === 'approved') await recountRating(shop, tx, review.productId);
    }
    return reviewById(tx, id);
  });
}

export function judgeReview(
  shop: Shop,
  actorId: string,
  id: string,
  { status, revision }: ReviewVerdict,
): Promise<FullReview> {
  return transaction(shop.db, async (tx) => {
    const { order } = await lockOrder(shop, tx, (await reviewById(tx, id)).orderId);
    const review = await lockReview(tx, id);
    if (revision !== undefined && revision !== review.revision) throw new Refusal('review_changed');
    if (status !== review.status) {
      await tx.update(reviews).set({ status }).where(eq(reviews.id, id));
      if (status === 'approved') await grantReviewBonus(shop, tx, order, review);
      await audit(shop, tx, { actorId, action: 'review_verdict', subjectId: id, details: { status } });
      await recountRating(shop, tx, review.productId);
    }
    return reviewById(tx, id);
  });
}
