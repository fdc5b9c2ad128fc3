import { hidePhones, mentionsAny } from '@lukoshko/core';
import { expect, test } from 'vitest';

test.each([
  '+7 900 123-45-67',
  '8 (900) 1234567',
  '9001234567',
  '+79001234567',
  '8.900.123.45.67',
  '8 9 0 0 1 2 3 4 5 6 7',
  '8 – 900 – 123 – 45 – 67',
  '(495) 123-45-67',
  '123-45-67',
  '+375 29 123 45 67',
])('%s is hidden', (phone) => expect(hidePhones(`Звоните: ${phone}, Оля`)).toBe('Звоните: [номер скрыт], Оля'));

test.each([
  'Размеры 86 92 98 104 110',
  'Брали 92-98 и 104-110',
  'Привезли 08.03.2026 в 10:30',
  'Стоит 89 900 ₽, было 129 900',
  'Заказ № 1004567',
  'Штрихкод 4607001234567',
])('«%s» is left alone', (text) => expect(hidePhones(text)).toBe(text));

test.each([
  ['Маше понравилось', 'Маша', true],
  ['Брали для ПЕТРА', 'Пётр', true],
  ['Привезли на Садовую', 'ул. Садовая', true],
  ['Спасибо от Иванова', 'Андрей Иванов', true],
  ['Тёплая панама', 'Аня', false],
  ['Отличная коляска', '', false],
])('«%s» mentions «%s»: %s', (text, name, expected) => expect(mentionsAny(text, [name])).toBe(expected));
