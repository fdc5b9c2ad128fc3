import { findAge, readAge, readKopecks, readUnits } from '@lukoshko/core/staff';
import { expect, test } from 'vitest';

const months = (range) => range && [range.ageMinMonths, range.ageMaxMonths];

test.each([
  '1 299,90 ₽',
  '1\u00a0299,9',
  '1299.90',
  '1,2999E+03',
  '１２９９.９',
  '1,299.90',
  '1.299,90 руб.',
  "1'299.90",
  'RUB 1299.9',
  '1299,90р.',
  1299.9,
])('%s is 1,299.90 roubles', (amount) => expect(readKopecks(amount)).toBe(1299_90));

test.each([
  [19.99, 19_99],
  [1.005, 1_01],
  ['0', 0],
  ['1.299', 'ambiguous_number'],
  ['1,299', 'ambiguous_number'],
  ['$12', 'foreign_price'],
  ['12 бел. руб.', 'foreign_price'],
  ['-5', 'bad_price'],
  ['100 200 300 400', 'bad_price'],
  ['12 34', 'bad_price'],
  ['по запросу', 'bad_price'],
])('the price %s reads as %s', (amount, result) => expect(readKopecks(amount)).toBe(result));

test.each([
  ['12 шт.', 12],
  ['1 200', 1200],
  ['> 10', 10],
  [2.7, 2],
  [-3, -3],
  ['нет', 0],
  ['1,000', 'ambiguous_number'],
  ['ящик', 'bad_quantity'],
  [1e30, 'bad_quantity'],
])('the stock %s reads as %s', (amount, result) => expect(readUnits(amount)).toBe(result));

test.each([
  ['0+', [0, null]],
  ['3+', [36, null]],
  ['6 мес+', [6, null]],
  ['от 3-х лет', [36, null]],
  ['6-12 мес', [6, 12]],
  ['3 – 7', [36, 84]],
  ['от 6 месяцев до 1,5 лет', [6, 18]],
  ['с рождения до года', [0, 12]],
  ['до 3 лет', [0, 36]],
  ['3 года', [36, null]],
  ['4-99 лет', [48, null]],
  ['6', null],
  ['7-3 года', null],
])('the age field «%s» is %j months', (text, range) => expect(months(readAge(text))).toEqual(range));

test.each([
  ['Конструктор 6+', '', [72, null]],
  ['Пюре яблочное 6+ 80 г', '', [6, null]],
  ['Погремушка 3м+', '', [3, null]],
  ['Самокат', 'Для детей от 3-х лет. Гарантия до 2 лет.', [36, null]],
  ['Подгузники 4-9 кг', 'Срок годности до 3 лет', null],
  ['Подгузники, размер 4+', '', null],
  ['Автокресло, группа 0+/1', '', [0, null]],
  ['Носки 2+1', 'Вес от 100 г', null],
  ['Краски', 'В наборе 10+ цветов', null],
  ['Коляска', 'Мы делаем коляски уже с 2005 года', null],
  ['Горка', 'Для малышей 2-4 лет и для детей 4-6 лет', null],
])('«%s» with «%s» is for %j months', (title, text, range) => expect(months(findAge(title, text))).toEqual(range));
