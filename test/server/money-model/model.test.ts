import { findDiscrepancies } from '@lukoshko/server/api/card/reconcile';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addProduct, addPromo, addStore } from '../../support/goods';
import { setClock } from '../../support/loyalty';
import { addEmployee } from '../../support/people';
import { openShop } from '../../support/shop';
import { Books, OPENING } from './books';
import { deleteAccount, joinFamily, judgeReview, part, signUp, wait, writeReview } from './life';
import {
  cancelOrder,
  order,
  progress,
  PROMOS,
  returnAtTill,
  returnGiftCard,
  returnUnit,
  sell,
  shortPick,
} from './trade';

const SEEDS = (process.env.MODEL_SEEDS ?? '1,2').split(',').map(Number);
const STEPS = 500;

const WEIGHTED_STEPS = [
  [10, order],
  [9, progress],
  [5, returnUnit],
  [3, sell, wait, joinFamily, signUp],
  [2, cancelOrder, shortPick, returnAtTill, writeReview, judgeReview, deleteAccount],
  [1, returnGiftCard, part],
].flatMap(([weight, ...steps]) => Array(weight).fill(steps).flat());

/** The runs must reach these between them, or they prove less than they claim. */
const MUST_HAPPEN = `order:ok order:out_of_stock order:bonus_over_limit order:code_limit_reached order:gift_card_spent
  order:gift_card_expired progress:ready progress:delivered cancelOrder:ok shortPick:ok returnUnit:ok
  returnUnit:into_debt returnUnit:to_closed_card returnGiftCard:ok sell:ok returnAtTill:ok judgeReview:bonus
  judgeReview:no_bonus joinFamily:ok part:ok deleteAccount:card_stays deleteAccount:card_closes signUp:in_debt`;

function seededDice(seed) {
  const rolls = fc.sample(fc.nat(), { seed, numRuns: STEPS * 20, unbiased: true });
  const below = (limit) => rolls.pop() % limit;
  const pick = (items) => items[below(items.length)];
  return { below, pick, maybe: (items) => (below(3) === 0 ? pick(items) : undefined) };
}

async function openWorld(seed) {
  const shop = await openShop();
  setClock(shop, OPENING);
  const books = new Books();
  const { id: storeId } = await addStore(shop);
  for (const promo of PROMOS) await addPromo(shop, promo.code, promo);
  const products = [];
  for (const [price, onHand] of [
    [45, 500],
    [333_33, 500],
    [999_99, 500],
    [2490_00, 500],
    [500_00, 4],
  ]) {
    const product = await addProduct(shop, { price, stock: { online: onHand, [storeId]: onHand } });
    products.push({ ...product, price });
    for (const location of ['online', storeId]) books.shelves.push({ variantId: product.variantId, location, onHand });
  }
  return { shop, books, storeId, products, dice: seededDice(seed), manager: await addEmployee(shop, 'manager') };
}

const keyed = (items, entry) => Object.fromEntries(items.map(entry));

async function readShop(shop, witness) {
  const table = async (query) => keyed(await shop.sql(query), ({ key, ...row }) => [key, Object.values(row)]);
  const [{ balance, pending }, { purchases }] = await Promise.all([witness.api.getCard(), witness.api.getFamily()]);
  return {
    discrepancies: await findDiscrepancies(shop.db),
    transfers: await shop.sql("select coalesce(sum(amount), 0)::int as net from bonus_txns where kind = 'transfer'"),
    cards: await table('select id as key, balance, pending from cards'),
    people: await table('select p.id as key, card_id, owner_id from profiles p join families f on f.id = family_id'),
    giftCards: await table('select id as key, balance, valid_to::text from gift_cards'),
    shelves: await table('select variant_id || location as key, on_hand, reserved from stock'),
    orders: await table('select id as key, status from orders'),
    witnessed: { balance, pending, purchases },
  };
}

function readBooks(books, { card: seen }) {
  return {
    discrepancies: [],
    transfers: [{ net: 0 }],
    cards: keyed(books.cards, (card) => [card.id, [books.balanceOf(card), books.pendingOf(card)]]),
    people: keyed(books.people, ({ id, card }) => [id, [card.id, card.members[0].id]]),
    giftCards: keyed(books.giftCards, ({ id, balance, validTo = null }) => [id, [balance, validTo]]),
    shelves: keyed(books.shelves, (shelf) => [
      shelf.variantId + shelf.location,
      [shelf.onHand, books.reservedOn(shelf)],
    ]),
    orders: keyed(books.orders, ({ id, status }) => [id, [status]]),
    witnessed: { balance: seen.bonuses, pending: books.pendingOf(seen), purchases: books.purchasesOf(seen) },
  };
}

async function play(world, seed, happened) {
  const { shop, books, dice } = world;
  for (let count = 0; count < 5; count += 1) await signUp(world);
  for (world.step = 1; world.step <= STEPS; world.step += 1) {
    const act = dice.pick(WEIGHTED_STEPS);
    try {
      happened.add(`${act.name}:${await act(world)}`);
      books.settle();
      const witness = dice.pick(books.people);
      expect(await readShop(shop, witness)).toEqual(readBooks(books, witness));
    } catch (cause) {
      throw new Error(`Seed ${seed} failed at step ${world.step}, ${act.name}`, { cause });
    }
  }
}

test('no bonus, kopeck or unit appears or vanishes in random trade', { timeout: SEEDS.length * 120_000 }, async () => {
  const happened = new Set();
  for (const seed of SEEDS) {
    const world = await openWorld(seed);
    await play(world, seed, happened).finally(world.shop.close);
  }
  expect(MUST_HAPPEN.split(/\s+/).filter((event) => !happened.has(event))).toEqual([]);
});
