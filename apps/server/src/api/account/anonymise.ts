import { mentionsAny } from '@lukoshko/core';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { rows, type Tx } from '../../db/database';
import { keyedHash } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { bonusTxns } from '../card/tables';
import { giftCards } from '../gift-cards/tables';
import { NO_CONTACT } from '../orders/status';
import { isOpen, orders } from '../orders/tables';
import type { Member } from '../profile/service';
import { reviews } from '../reviews/tables';

/** Leaves only the stars of a person's reviews that use any of these names. */
export async function eraseMentions(tx: Tx, profileId: string, names: string[]): Promise<void> {
  const written = await tx.select().from(reviews).where(eq(reviews.profileId, profileId));
  const telling = written.filter(({ text }) => mentionsAny(text, names)).map((review) => review.id);
  await tx.update(reviews).set({ text: '' }).where(inArray(reviews.id, telling));
}

/** Her reviews stay, unsigned. One that names her, her child or her street keeps only its stars. */
async function anonymiseReviews(tx: Tx, { id, name }: Member): Promise<void> {
  const known = await rows<{ name: string }>(
    tx,
    sql`select name from children where created_by = ${id} union select street from addresses where profile_id = ${id}`,
  );
  await eraseMentions(tx, id, [name, ...known.map((row) => row.name)]);
}

/** Clears a person's details from the records that outlive her. Foreign keys clear her id when the profile goes. */
export async function anonymise(shop: Shop, tx: Tx, person: Member): Promise<void> {
  await tx
    .update(orders)
    .set(NO_CONTACT)
    .where(and(eq(orders.profileId, person.id), not(isOpen)));
  await tx.update(bonusTxns).set({ note: null }).where(eq(bonusTxns.profileId, person.id));
  await tx
    .update(giftCards)
    .set({ recipientPhone: null })
    .where(eq(giftCards.recipientHash, keyedHash(shop, person.phone)));
  await anonymiseReviews(tx, person);
}
