import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

export const tag = (name, ...content) => `<${name}>${content.join('')}</${name}>`;
export const entry = (kind, id, title, ...rest) =>
  tag(kind, tag('Ид', id), title ? tag('Наименование', title) : '', ...rest);

const commerceMl = (body, date = '') =>
  `<?xml version="1.0"?>\n<КоммерческаяИнформация xmlns="urn:1C.ru:commerceml_2" ДатаФормирования="${date}">\n${body}\n</КоммерческаяИнформация>`;

export const catalogue = (products, classifier = '') =>
  commerceMl(tag('Классификатор', classifier) + tag('Каталог', tag('Товары', products.join('\n'))));

export const offers = (list, { head = '', date = '' } = {}) =>
  commerceMl(tag('ПакетПредложений', head, tag('Предложения', list.join('\n'))), date);

export const product = (id, title, ...rest) => entry('Товар', id, title, ...rest);
export const offer = (id, ...rest) => entry('Предложение', id, '', ...rest);
export const units = (count) => tag('Количество', count);

/** Takes one price, or prices by the id of their type. */
export function price(amounts) {
  const byType = Object.entries(typeof amounts === 'object' ? amounts : { base: amounts });
  return tag('Цены', ...byType.map(([id, amount]) => tag('Цена', tag('ИдТипаЦены', id), tag('ЦенаЗаЕдиницу', amount))));
}

export const TWO_PRICE_TYPES = tag(
  'ТипыЦен',
  entry('ТипЦены', 'cost', 'Закупочная'),
  entry('ТипЦены', 'retail', 'Розничная'),
);

export const yml = (shop, list, categories = '') =>
  `<?xml version="1.0"?><!DOCTYPE yml_catalog SYSTEM "shops.dtd">
   <yml_catalog><shop><name>${shop}</name>${tag('categories', categories)}${tag('offers', list.join('\n'))}</shop></yml_catalog>`;

export function zipOf(files) {
  const zip = new ZipFile();
  for (const name of Object.keys(files)) zip.addBuffer(Buffer.from(files[name]), name);
  zip.end();
  return buffer(zip.outputStream);
}
