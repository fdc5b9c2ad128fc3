import { ONLINE, plusDays, plusMonths, type OrderStatus } from '@lukoshko/core';
import { found } from '@lukoshko/server/db/errors';
import { STORES } from '../catalogue';
import { dice, type Dice } from '../dice';
import { signUp, type Person } from './people';
import { opinionPicker, review, type Opinion } from './reviews';
import { buy, clerkOf, type Stage } from './stage';
import type { Story } from './timeline';

/** `store` indexes STORES. `last` is where the customer's latest order stands now. */
type Row = [name: string, child: string, sex: 'm' | 'f', ageMonths: number, store: number, last: OrderStatus];

// prettier-ignore
const CUSTOMERS: Row[] = [
  ['Алия', 'Амир', 'm', 9, 0, 'placed'], ['Ксения', 'Варя', 'f', 11, 2, 'shipped'], ['Дарья', 'Лёва', 'm', 7, 4, 'confirmed'],
  ['Юлия', 'Соня', 'f', 2, 3, 'placed'], ['Тимур', 'Самира', 'f', 4, 0, 'assembling'], ['Полина', 'Миша', 'm', 10, 1, 'ready'],
  ['Вера', 'Ася', 'f', 12, 0, 'confirmed'], ['Наталья', 'Федя', 'm', 20, 2, 'ready'], ['Гульнара', 'Камилла', 'f', 28, 0, 'ready'],
  ['Павел', 'Гриша', 'm', 38, 4, 'cancelled'], ['Екатерина', 'Алиса', 'f', 50, 3, 'assembling'], ['Ирина', 'Матвей', 'm', 58, 0, 'placed'],
  ['Денис', 'Ева', 'f', 64, 1, 'shipped'], ['Светлана', 'Егор', 'm', 86, 2, 'confirmed'], ['Лейсан', 'Данияр', 'm', 100, 1, 'cancelled'],
  ['Татьяна', 'Лиза', 'f', 140, 4, 'placed'],
];
const STREETS = ['ул. Лесная', 'ул. Пушкина', 'ул. Школьная', 'ул. Гагарина', 'ул. Заречная'];
const BESTSELLERS = /Мишка Тоша|Пирамидка|«Лисёнок»|«Стриж»|Пожарная машина|Самокат/;
const ORDERS_EACH = 4;
const DAYS_BETWEEN_ORDERS = 7;

interface Customer {
  person: Person;
  ageMonths: number;
  storeId: string;
  luck: Dice;
  bought: Set<string>;
}

/** Goods for her child's age that she hasn't had yet, of which there are enough for everyone. */
function basket(
  { goods }: Stage,
  { ageMonths, luck, bought }: Customer,
  location: string,
): { variantId: string; qty: number }[] {
  return Array.from({ length: luck.between(2, 4) }, () => {
    const suitable = goods.filter(
      ({ id, ageMinMonths, ageMaxMonths, variants }) =>
        !bought.has(id) &&
        ageMinMonths <= ageMonths &&
        ageMonths <= ageMaxMonths &&
        found(variants).levels.some(([place, units]) => place === location && units > 5),
    );
    const hits = suitable.filter(({ title }) => BESTSELLERS.test(title));
    const product = luck.pick(hits.length > 0 && luck.chance(0.3) ? hits : suitable);
    bought.add(product.id);
    return { variantId: found(product.variants).id, qty: 1 };
  });
}

async function* pastOrder(
  stage: Stage,
  customer: Customer,
  daysAgo: number,
  opinionOf: (productId: string) => Opinion,
): Story {
  const { person, luck } = customer;
  const storeId = luck.chance(0.4) ? customer.storeId : null;
  yield stage.at(daysAgo, luck.between(110, 180) / 10);
  const order = yield* buy(stage, person, {
    storeId,
    items: basket(stage, customer, storeId ?? ONLINE),
    promoCode: luck.chance(0.15) ? 'ЛУКОШКО10' : null,
  });
  // Yesterday's reviews still wait for a moderator.
  for (const { productId } of order.items)
    yield* review(stage, person, order.id, productId, opinionOf(productId), daysAgo > 2);
}

async function* tillVisits(stage: Stage, { person, storeId, luck }: Customer, number: number): Story {
  const { number: cardNumber } = await person.getCard();
  for (let daysAgo = 30 - (number % 9); daysAgo > 0; daysAgo -= 9) {
    yield stage.at(daysAgo, 11 + number / 2);
    const receipt = {
      storeId,
      register: '1',
      shift: 100 - daysAgo,
      number,
      cardNumber,
      sum: luck.between(40, 450) * 10_00,
    };
    await clerkOf(stage, storeId).commitReceipt({ body: receipt });
  }
}

async function* latestOrder(stage: Stage, customer: Customer, status: OrderStatus): Story {
  const { person, luck } = customer;
  // The first store's employee is a test login, so that store's queue gets the most.
  const isPickup = status === 'ready' || customer.storeId === stage.storeIds[0];
  const storeId = isPickup ? customer.storeId : null;
  yield status === 'placed' || status === 'confirmed'
    ? stage.minutesAgo(luck.between(16, 70))
    : stage.at(1, luck.between(140, 190) / 10);
  const items = basket(stage, customer, storeId ?? ONLINE);
  const { maxBonus } = await person.quoteOrder({
    body: { items, storeId, fulfilment: isPickup ? 'pickup' : 'delivery' },
  });
  yield* buy(stage, person, { storeId, items, bonusSpent: maxBonus }, status);
}

/** A month of trade: orders, till receipts and reviews. */
export function otherCustomers(stage: Stage, today: string): Story[] {
  const opinionOf = opinionPicker(stage.goods);
  return CUSTOMERS.map(async function* ([name, child, sex, ageMonths, store, last], index): Story {
    const luck = dice(name);
    yield stage.at(luck.between(33, 41), luck.between(9, 21));
    const person = await signUp(stage.server, { name, phone: `+79000000${101 + index}` }, luck.chance(0.6));
    stage.shoppers.set(name, person);
    const { city } = found(STORES.slice(store));
    await person.addAddress({
      body: {
        label: 'Дом',
        city,
        street: luck.pick(STREETS),
        house: `${luck.between(1, 60)}`,
        flat: `${luck.between(1, 200)}`,
      },
    });
    await person.addChild({
      body: { name: child, sex, birthDate: plusDays(plusMonths(today, -ageMonths), -luck.between(1, 25)) },
    });

    const customer = {
      person,
      ageMonths,
      luck,
      storeId: found(stage.storeIds.slice(store)),
      bought: new Set<string>(),
    };
    for (let turn = 0; turn < ORDERS_EACH; turn += 1)
      stage.add(
        pastOrder(stage, customer, 2 + ((index + 1) % DAYS_BETWEEN_ORDERS) + turn * DAYS_BETWEEN_ORDERS, opinionOf),
      );
    stage.add(tillVisits(stage, customer, index + 1));
    yield* latestOrder(stage, customer, last);
  });
}
