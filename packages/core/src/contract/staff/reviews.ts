import { z } from 'zod';
import { SUPPORT_STAFF } from '../../rules/roles';
import { byId, pageOf, pageQuery } from '../fields';
import { REVIEW_STATUSES, reviewSchema } from '../reviews';
import { route } from '../route';

export const moderatedReviewSchema = reviewSchema.extend({
  productTitle: z.string(),
  /** Rises with each edit. */
  revision: z.int(),
});
export type ModeratedReview = z.output<typeof moderatedReviewSchema>;

const verdictBody = z.object({
  status: z.enum(['approved', 'rejected']),
  /** The revision that the moderator read. If the author has edited it since, the verdict is refused. */
  revision: z.int().optional(),
});
export type ReviewVerdict = z.output<typeof verdictBody>;

export const reviewModerationRoutes = {
  listStaffReviews: route('GET /staff/reviews', SUPPORT_STAFF, 'Reviews, newest first', {
    query: pageQuery.extend({ status: z.enum(REVIEW_STATUSES).optional() }),
    response: pageOf(moderatedReviewSchema),
  }),
  setReviewStatus: route('POST /staff/reviews/:id/status', SUPPORT_STAFF, 'Approve or reject a review', {
    params: byId,
    body: verdictBody,
    response: moderatedReviewSchema,
  }),
};
