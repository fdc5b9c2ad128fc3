import { firstVariant } from '@/utils/configurator';
import { dateMask, phoneMask, roublesMask } from '@/utils/masks';

test.each([
  [phoneMask, '+7 (900) 123-45-67', '900 123-45-67'],
  [phoneMask, '89001234567', '900 123-45-67'],
  [phoneMask, '900 ', '900'],
  [dateMask, '05032026', '05.03.2026'],
  [dateMask, '5/3/2026', '05.03.2026'],
  [dateMask, '2026-03-05', '05.03.2026'],
  [dateMask, '05.', '05'],
  [roublesMask, '1 500,00 ₽', '1500'],
])('mask %#: %p turns «%s» into «%s»', (mask, typed, shown) => {
  expect(mask(typed)).toBe(shown);
});

test.each([
  ['86', '80–86'],
  ['90', '98'],
  ['140', '74'],
  [null, '74'],
])('a child who wears %s is offered %s', (worn, offered) => {
  const variants = Object.entries({ 74: 1, 92: 0, 98: 1, '80–86': 1 }).map(([Размер, qty]) => ({
    price: 1,
    attributes: { Размер },
    stock: [{ storeId: 'online', qty }],
  }));
  expect(firstVariant(variants, worn).attributes.Размер).toBe(offered);
});
