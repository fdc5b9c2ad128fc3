import { reviewRoutes } from '@lukoshko/core';
import { reviewModerationRoutes } from '@lukoshko/core/staff';
import { eq } from 'drizzle-orm';
import { serve, type Domain } from '../../http/domain';
import { reviewPage } from './queries';
import { addReview, editReview, judgeReview } from './service';
import { reviews } from './tables';

const shopperEndpoints = serve(reviewRoutes, {
  addReview: (shop, { caller, body }) => addReview(shop, caller.id, body),
  updateReview: (shop, { caller, params, body }) => editReview(shop, caller.id, params.id, body),
  listReviews: ({ db }, { query }) =>
    reviewPage(db, query, eq(reviews.productId, query.productId), eq(reviews.status, 'approved')),
  listOwnReviews({ db }, { caller, query }) {
    const ofOrder = query.orderId ? eq(reviews.orderId, query.orderId) : undefined;
    return reviewPage(db, query, eq(reviews.profileId, caller.id), ofOrder);
  },
});

const staffEndpoints = serve(reviewModerationRoutes, {
  listStaffReviews: ({ db }, { query }) => reviewPage(db, query, query.status && eq(reviews.status, query.status)),
  setReviewStatus: (shop, { caller, params, body }) => judgeReview(shop, caller.id, params.id, body),
});

export const reviewsDomain: Domain = { endpoints: [...shopperEndpoints, ...staffEndpoints] };
