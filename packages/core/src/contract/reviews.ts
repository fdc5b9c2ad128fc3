import { z } from 'zod';
import { ANYONE, SHOPPERS } from '../rules/roles';
import { anyText, byId, id, instant, pageOf, pageQuery } from './fields';
import { route } from './route';

export * from '../rules/hide-phones';

export const REVIEW_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

const pickStars = 'Поставьте оценку от 1 до 5';
export const reviewForm = z.object({
  rating: z.int(pickStars).min(1, pickStars).max(5, pickStars),
  text: anyText(2000),
});

const publicReviewSchema = z.object({
  id: z.string(),
  productId: z.string(),
  authorName: z.string(),
  rating: z.int(),
  text: z.string(),
  createdAt: instant,
});
export type PublicReview = z.output<typeof publicReviewSchema>;

/** As its author and staff see it. */
export const reviewSchema = publicReviewSchema.extend({
  orderId: z.string(),
  profileId: z.string().nullable(),
  status: z.enum(REVIEW_STATUSES),
  bonusGranted: z.boolean(),
});
export type Review = z.output<typeof reviewSchema>;

export const reviewRoutes = {
  addReview: route('POST /reviews', SHOPPERS, 'Review a product of my delivered order', {
    body: reviewForm.extend({ orderId: id, productId: id, text: reviewForm.shape.text.default('') }),
    response: reviewSchema,
  }),
  updateReview: route('PATCH /reviews/:id', SHOPPERS, 'Edit my review, which sends it back to moderation', {
    params: byId,
    body: reviewForm.partial(),
    response: reviewSchema,
  }),
  listReviews: route('GET /reviews', ANYONE, "A product's approved reviews, newest first", {
    query: pageQuery.extend({ productId: id }),
    response: pageOf(publicReviewSchema),
  }),
  listOwnReviews: route('GET /reviews/mine', SHOPPERS, 'My reviews, newest first', {
    query: pageQuery.extend({ orderId: id.optional() }),
    response: pageOf(reviewSchema),
  }),
};
