import { plusDays, plusMonths } from '@lukoshko/core';
import { SHOPPER_LOGINS } from '../logins';
import { signUp, type Person } from './people';
import { review } from './reviews';
import { buy, firstStoreId, item, type Stage } from './stage';
import type { Story } from './timeline';

interface Family extends Record<keyof typeof SHOPPER_LOGINS, Person> {
  daughterId: string;
  sonId: string;
}

const HOME = {
  label: 'Дом',
  city: 'Казань',
  street: 'ул. Садовая',
  house: '12',
  flat: '34',
  comment: 'Пожалуйста, не звоните в дверь: дочка может спать',
};
const GRANNYS = { city: 'Казань', street: 'ул. Чистопольская', house: '7', flat: '15' };
const FAVOURITES = ['«Стриж»', 'Сортер', 'Ночник', 'Беговел', 'Кит-фонтанчик'];

async function* everydayShopping(stage: Stage, { mother, father, grandmother }: Family): Story {
  const storeId = firstStoreId(stage);
  yield stage.at(40, 10.4);
  const first = yield* buy(stage, mother, {
    promoCode: 'ЛУКОШКО10',
    items: [item(stage, '«Обед»'), item(stage, 'Тарелка'), item(stage, 'Нагрудник')],
  });
  yield stage.at(37, 13.2);
  yield* review(stage, mother, first.id, item(stage, '«Обед»').productId, [
    5,
    'Собрали за десять минут. Поднос снимается одной рукой и помещается в раковину. Дочка сидит с удовольствием.',
  ]);

  yield stage.at(33, 12.1);
  yield* buy(stage, father, { storeId, items: [item(stage, '«Попутчик»'), item(stage, 'Санки')] });
  yield stage.at(24, 11.3);
  yield* buy(stage, mother, {
    bonusSpent: 400,
    items: [item(stage, '«Умка»', { size: '80' }), item(stage, '«Снегирь»')],
  });

  yield stage.at(18, 15.7);
  const { number: cardNumber } = await grandmother.getCard();
  await stage.staff.store.commitReceipt({ body: { register: '2', shift: 1, number: 1, cardNumber, sum: 3000_00 } });

  yield stage.at(11, 20.5);
  yield* buy(stage, mother, { items: [item(stage, '«Непоседа»', { size: '104' })] }, 'cancelled');
  yield stage.at(6, 9.8);
  yield* buy(stage, mother, {
    items: [item(stage, 'Мишка Тоша'), item(stage, 'Носки'), item(stage, '«Непоседа»', { size: '110' })],
  });
  yield stage.at(1, 12.6);
  yield* buy(
    stage,
    mother,
    { storeId, items: [item(stage, '«Лисёнок»', { size: '80', qty: 2 }), item(stage, 'Пирамидка')] },
    'ready',
  );
  yield stage.minutesAgo(200);
  yield* buy(
    stage,
    mother,
    { items: [item(stage, '6–11 кг'), item(stage, 'Брокколи', { qty: 6 }), item(stage, 'Салфетки', { qty: 2 })] },
    'shipped',
  );
  yield stage.minutesAgo(12);
  yield* buy(stage, mother, { items: [item(stage, 'Русские сказки')] }, 'placed');
}

async function* presents(stage: Stage, { mother, father, grandmother, daughterId, sonId }: Family): Story {
  const wish = async (childId: string, words: string): Promise<string> =>
    (await mother.addWish({ body: { childId, variantId: item(stage, words).variantId } })).id;

  yield stage.at(9, 21.2);
  for (const words of FAVOURITES) await mother.addFavourite({ params: { id: item(stage, words).productId } });
  await wish(daughterId, 'Паровозик');
  await wish(sonId, 'Космодром');
  await wish(sonId, 'Энциклопедия «Динозавры»');
  const fireEngine = await wish(sonId, 'Пожарная машина');

  yield stage.at(8, 11.5);
  await grandmother.takeWish({ params: { id: fireEngine } });
  yield stage.at(4, 13.4);
  yield* buy(stage, father, {
    storeId: firstStoreId(stage),
    giftCards: [{ nominal: 3000_00, recipientPhone: SHOPPER_LOGINS.mother.phone }],
  });
}

/** The family behind the test logins. `today` is the real date, from which the children's ages are counted. */
export async function* demoFamily(stage: Stage, today: string): Story {
  yield stage.at(42, 20.3);
  const mother = await signUp(stage.server, SHOPPER_LOGINS.mother, true);
  stage.shoppers.set(SHOPPER_LOGINS.mother.name, mother);
  await mother.addAddress({ body: HOME });
  await mother.addAddress({ body: { label: 'У бабушки', ...GRANNYS } });
  const daughter = await mother.addChild({
    body: {
      name: 'Маша',
      sex: 'f',
      birthDate: plusDays(plusMonths(today, -10), -5),
      clothingSize: '80',
      healthNotes: 'В 7 месяцев была сыпь после творога. Прививки по календарю.',
    },
  });
  const son = await mother.addChild({
    body: { name: 'Тёма', sex: 'm', birthDate: plusMonths(plusDays(today, 9), -60), clothingSize: '110' },
  });

  yield stage.at(41, 19.1);
  const { code } = await mother.createInvite();
  const father = await signUp(stage.server, SHOPPER_LOGINS.father);
  await father.addAddress({ body: HOME });
  await father.joinFamily({ body: { code } });
  yield stage.at(40, 9.5);
  const grandmother = await signUp(stage.server, SHOPPER_LOGINS.grandmother);
  await grandmother.addAddress({ body: { label: 'Дом', ...GRANNYS } });
  await grandmother.joinFamily({ body: { code } });

  const family = { mother, father, grandmother, daughterId: daughter.id, sonId: son.id };
  stage.add(everydayShopping(stage, family));
  stage.add(presents(stage, family));

  yield stage.minutesAgo(100);
  for (const person of [mother, father, grandmother]) {
    const { items } = await person.listNotices();
    await person.markNoticesRead({ body: { upTo: items[0]?.seq ?? 0 } });
  }
}
