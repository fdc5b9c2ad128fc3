import { hidePhones, type Page, type PageQuery } from '@lukoshko/core';
import type { moderatedReviewSchema } from '@lukoshko/core/staff';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { found } from '../../db/errors';
import { newestFirst } from '../../db/paging';
import type { Answer } from '../../http/domain';
import { products } from '../catalogue/tables';
import { profiles } from '../profile/tables';
import { reviews } from './tables';

/** The fullest view of a review. Each route's schema drops what its caller may not see. */
export type FullReview = Answer<typeof moderatedReviewSchema> & { seq: number };

async function findReviews(db: Db, where: SQL | undefined, limit: number): Promise<FullReview[]> {
  const matches = await db
    .select({ ...getTableColumns(reviews), name: profiles.name, productTitle: products.title })
    .from(reviews)
    .innerJoin(products, eq(products.id, reviews.productId))
    .leftJoin(profiles, eq(profiles.id, reviews.profileId))
    .where(where)
    .orderBy(desc(reviews.seq))
    .limit(limit);
  return matches.map(({ name, bonusCardId, ...review }) => ({
    ...review,
    authorName: hidePhones(name || 'Покупатель'),
    bonusGranted: bonusCardId !== null,
  }));
}

export async function reviewById(db: Db, id: string): Promise<FullReview> {
  return found(await findReviews(db, eq(reviews.id, id), 1));
}

export function reviewPage(db: Db, query: PageQuery, ...filters: (SQL | undefined)[]): Promise<Page<FullReview>> {
  return newestFirst(query, reviews.seq, (older, take) => findReviews(db, and(...filters, older), take));
}
