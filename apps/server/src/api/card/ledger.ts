import { BONUS_WAIT, formatBonuses, later, sumOf } from '@lukoshko/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import { rows, together, transaction, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import type { Shop } from '../../shop';
import { notify } from '../notices/notify';
import { currentCardId } from './queries';
import { bonusHolds, closedCards, type bonusTxns } from './tables';

/** A card that this transaction has locked. The functions here keep its figures current. */
export interface LockedCard {
  id: string;
  balance: number;
  pending: number;
  closed: boolean;
}

export type Entry = Omit<typeof bonusTxns.$inferInsert, 'seq' | 'cardId' | 'createdAt'>;
/** Who made a purchase and where, as the statement shows it. */
export type Origin = Pick<Entry, 'orderId' | 'receiptId' | 'storeId' | 'profileId'>;

const saving = (card: LockedCard): SQL =>
  sql`update cards set balance = ${card.balance}, pending = ${card.pending} where id = ${card.id}`;

/** Locks a card, or the one it has merged into, and brings its balance up to the present. */
export async function lockCard(shop: Shop, tx: Tx, cardId: string): Promise<LockedCard> {
  const { mergedInto, hasDue, ...card } = found(
    await rows<LockedCard & { mergedInto: string | null; hasDue: boolean }>(
      tx,
      sql`select id, balance, pending, closed_at is not null as closed, merged_into as "mergedInto",
                 exists (select from bonus_holds
                         where card_id = ${cardId} and not released and available_at <= ${shop.clock.now()}) as "hasDue"
          from cards where id = ${cardId} for no key update`,
    ),
  );
  if (mergedInto) return lockCard(shop, tx, mergedInto);
  if (hasDue) await releaseDueHolds(shop, tx, card);
  return card;
}

async function releaseDueHolds(shop: Shop, tx: Tx, card: LockedCard): Promise<void> {
  const due = await rows<{ amount: number }>(
    tx,
    sql`update bonus_holds set released = true
        where card_id = ${card.id} and not released and available_at <= ${shop.clock.now()} returning amount`,
  );
  const arrived = sumOf(due, (hold) => hold.amount);
  if (arrived === 0) return;
  card.balance += arrived;
  card.pending -= arrived;
  const members = await rows<{ id: string }>(
    tx,
    together(
      [saving(card)],
      sql`select p.id from families f join profiles p on p.family_id = f.id where f.card_id = ${card.id}`,
    ),
  );
  await notify(
    shop,
    tx,
    members.map(({ id }) => id),
    {
      kind: 'bonus',
      title: `+${formatBonuses(arrived)} на карте`,
      body: 'Бонусы за покупку уже можно тратить',
      link: '/card',
    },
  );
}

async function append(shop: Shop, tx: Tx, card: LockedCard, given: Entry[], writes: SQL[] = []): Promise<void> {
  const entries = given.filter((entry) => entry.amount !== 0);
  if (entries.length === 0) return;
  for (const { holdId, amount } of entries) card[holdId ? 'pending' : 'balance'] += amount;
  await rows(
    tx,
    together(
      [saving(card), ...writes],
      sql`insert into bonus_txns (card_id, created_at, amount, kind, hold_id, order_id, receipt_id, store_id, profile_id, note)
        select ${card.id}, ${shop.clock.now()}, entry.* from json_to_recordset(${JSON.stringify(entries)}) as entry(
          amount int, kind text, "holdId" uuid, "orderId" uuid, "receiptId" uuid, "storeId" uuid, "profileId" uuid, note text)`,
    ),
  );
}

/** Appends to the ledger. An entry with a `holdId` changes what is pending; any other changes the balance. */
export async function post(shop: Shop, tx: Tx, card: LockedCard, entries: Entry[]): Promise<void> {
  await append(shop, tx, card, entries);
  if (card.closed) await settleClosedCard(shop, tx, card);
}

/**
 * Returns still reach a closed card. What it would hold had it stayed open is written off if positive, and otherwise
 * owed by its last member: the debt moves to the card that she uses now, or waits here until she has one.
 */
export async function settleClosedCard(shop: Shop, tx: Tx, card: LockedCard): Promise<void> {
  const isCard = eq(closedCards.cardId, card.id);
  const before = found(await tx.select().from(closedCards).where(isCard));
  const writtenOff = Math.max(0, card.balance + before.writtenOff - before.debtMoved);
  await append(shop, tx, card, [{ kind: 'expire', amount: before.writtenOff - writtenOff }]);

  const successorCardId = card.balance === 0 ? null : await currentCardId(tx, before.successorId);
  const moved = successorCardId ? card.balance : 0;
  await tx
    .update(closedCards)
    .set({ writtenOff, debtMoved: before.debtMoved - moved })
    .where(isCard);
  if (!successorCardId) return;
  await append(shop, tx, card, [{ kind: 'transfer', amount: -moved }]);
  await post(shop, tx, await lockCard(shop, tx, successorCardId), [
    { kind: 'transfer', amount: moved, note: 'Возврат покупки по прежней карте' },
  ]);
}

/** A purchase's effect on the card. `id` is the order's or the receipt's. */
export interface Purchase {
  id: string;
  origin: Origin;
  spent: number;
  earned: number;
}

/** Takes what a purchase spends, and adds what it earns as pending. The card must be open. */
export async function postPurchase(
  shop: Shop,
  tx: Tx,
  card: LockedCard,
  { id, origin, spent, earned }: Purchase,
): Promise<void> {
  const hold =
    earned > 0 ? [sql`insert into bonus_holds (id, card_id, amount) values (${id}, ${card.id}, ${earned})`] : [];
  const entries: Entry[] = [
    { ...origin, kind: 'order_spend', amount: -spent },
    { ...origin, kind: 'order_earn', amount: earned, holdId: id },
  ];
  await append(shop, tx, card, entries, hold);
}

/** The goods were handed over, so the purchase's bonuses start their wait. Its card must be locked. */
export async function startWait(shop: Shop, tx: Tx, purchaseId: string): Promise<void> {
  await tx
    .update(bonusHolds)
    .set({ availableAt: later(shop.clock.now(), BONUS_WAIT) })
    .where(eq(bonusHolds.id, purchaseId));
}

/** Undoes all or part of a purchase: `spent` goes back, and `earned` is taken from wherever it now is. */
export async function reversePurchase(
  shop: Shop,
  tx: Tx,
  card: LockedCard,
  { id, origin, spent, earned }: Purchase,
): Promise<void> {
  const [hold] = await tx.select().from(bonusHolds).where(eq(bonusHolds.id, id));
  const stillPending = hold?.released === false;
  if (stillPending) {
    const amount = hold.amount - earned;
    await tx
      .update(bonusHolds)
      .set({ amount, released: amount === 0 })
      .where(eq(bonusHolds.id, id));
  }
  // Closing a card empties its holds: those bonuses never arrived, so there is nothing to take back.
  const taken = hold?.amount === 0 ? 0 : earned;
  await post(shop, tx, card, [
    { ...origin, kind: 'reversal', amount: -taken, holdId: stillPending ? id : null },
    { ...origin, kind: 'reversal', amount: spent },
  ]);
}

/** Tells families of bonuses that have arrived. Balances are right without it: reading or locking a card counts them. */
export async function releaseDueBonuses(shop: Shop): Promise<void> {
  const due = await rows<{ cardId: string }>(
    shop.db,
    sql`select distinct card_id as "cardId" from bonus_holds where not released and available_at <= ${shop.clock.now()}`,
  );
  for (const { cardId } of due) await transaction(shop.db, (tx) => lockCard(shop, tx, cardId));
}
