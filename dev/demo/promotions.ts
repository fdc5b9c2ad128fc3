import { DAY, later, plusDays } from '@lukoshko/core';
import { dealPrices, dealProducts, deals } from '@lukoshko/server/api/content/tables';
import { promoCodes } from '@lukoshko/server/api/promo/tables';
import { found } from '@lukoshko/server/db/errors';
import type { Shop } from '@lukoshko/server/shop';
import type { DemoProduct } from './catalogue';
import { drawPicture } from './pictures';

// prettier-ignore
const DEALS = [
  { title: 'Первый прикорм', subtitle: 'Посуда и каши до −25%', picture: 'bowl-with-spoon:sky', ages: [4, 18], percent: 25, daysLeft: 3, shelves: ['Пюре, каши и перекусы', 'Посуда и стульчики'] },
  { title: 'Купание в радость', subtitle: 'Игрушки для ванны до −20%', picture: 'rubber-duck', ages: [0, 36], percent: 20, daysLeft: 12, shelves: ['Игрушки для воды'] },
  { title: 'Встречаем малыша', subtitle: 'Кроватки и комоды до −15%', picture: 'cot:sand', ages: [0, 5], percent: 15, daysLeft: 45, shelves: ['Мебель'] },
  { title: 'Большой гараж', subtitle: 'Машинки и вертолёты до −20%', picture: 'fire-engine', ages: [37, 96], percent: 20, daysLeft: 9, shelves: ['Машинки и роботы'] },
  { title: 'Сказка на ночь', subtitle: 'Любимые книги до −15%', picture: 'book:pine+fox', ages: [24, 83], percent: 15, daysLeft: 30, shelves: ['Сказки и повести', 'Хочу всё знать'] },
  { title: 'Время открытий', subtitle: 'Опыты и микроскопы до −20%', picture: 'microscope', ages: [84, 168], percent: 20, daysLeft: 40, shelves: ['Опыты и рукоделие'] },
  { title: 'Безопасная дорога', subtitle: 'Все автокресла до −10%', picture: 'car-seat:red', ages: [], percent: 10, daysLeft: 60, shelves: ['Автокресла'] },
];

// prettier-ignore
const PROMO_CODES = [
  { code: 'ЛУКОШКО10', kind: 'percent', value: 10, minSubtotal: 0, perUserLimit: 5, daysLeft: 365 },
  { code: 'ПРИВЕТ', kind: 'fixed', value: 300_00, minSubtotal: 1500_00, perUserLimit: 1, daysLeft: 365 },
  { code: 'МАЛЫШ15', kind: 'percent', value: 15, minSubtotal: 5000_00, perUserLimit: 1, daysLeft: 60 },
  { code: 'ЛЕТО', kind: 'percent', value: 20, minSubtotal: 0, perUserLimit: 1, daysLeft: -60 },
] as const;

export async function loadPromotions({ db, files, clock, today }: Shop, goods: DemoProduct[]): Promise<void> {
  await db
    .insert(promoCodes)
    .values(PROMO_CODES.map((promo) => ({ ...promo, validTo: plusDays(today(), promo.daysLeft) })));

  for (const { title, subtitle, picture, ages, percent, daysLeft, shelves } of DEALS) {
    const [ageMinMonths, ageMaxMonths] = ages;
    const period = { startsAt: later(clock.now(), -4 * DAY), endsAt: later(clock.now(), (daysLeft + 0.5) * DAY) };
    const image = await drawPicture(files, picture);
    const { id: dealId } = found(
      await db
        .insert(deals)
        .values({ title, subtitle, image, ageMinMonths, ageMaxMonths, ...period })
        .returning(),
    );
    const chosen = goods.filter(
      (product) =>
        shelves.includes(product.shelf) &&
        product.ageMinMonths <= (ageMaxMonths ?? Infinity) &&
        product.ageMaxMonths >= (ageMinMonths ?? 0),
    );
    const inWholeRoubles = (price: number): number => Math.ceil((price * (100 - percent)) / 100_00) * 100;
    await db.insert(dealProducts).values(chosen.map(({ id }) => ({ dealId, productId: id })));
    await db
      .insert(dealPrices)
      .values(
        chosen.flatMap(({ variants }) =>
          variants.map(({ id, price }) => ({ dealId, variantId: id, price: inWholeRoubles(price) })),
        ),
      );
  }
}
