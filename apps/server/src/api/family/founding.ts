import { withCheckDigit } from '@lukoshko/core';
import type { Tx } from '../../db/database';
import { found } from '../../db/errors';
import { DIGITS, randomText } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { cards } from '../card/tables';
import { families, type FamilyRow } from './tables';

async function issueCard({ settings: { CARD_PREFIX } }: Shop, tx: Tx): Promise<string> {
  for (;;) {
    const number = withCheckDigit(CARD_PREFIX + randomText(DIGITS, 12 - CARD_PREFIX.length));
    const [card] = await tx.insert(cards).values({ number }).onConflictDoNothing().returning({ id: cards.id });
    if (card) return card.id;
  }
}

/** A family of one, with a new and empty card. */
export async function foundFamily(shop: Shop, tx: Tx, ownerId: string): Promise<FamilyRow> {
  return found(
    await tx
      .insert(families)
      .values({ ownerId, cardId: await issueCard(shop, tx) })
      .returning(),
  );
}
