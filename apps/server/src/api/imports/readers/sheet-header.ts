import { Refusal } from '@lukoshko/core';
import type { Amount } from '@lukoshko/core/staff';
import { folded } from './text';

export interface SheetRow {
  line: number;
  cells: Amount[];
}

/** How far down a sheet its header may be. */
export const HEADER_ROWS = 50;

/** The usual names of each column, the best first. */
// prettier-ignore
const NAMES = {
  title: ['название', 'наименование', 'номенклатура', 'товар', 'title', 'name', 'product', 'item'],
  sku: ['артикул', 'арт', 'sku', 'article', 'vendor code', 'vendorcode', 'код', 'code', 'id'],
  category: ['категория', 'раздел', 'группа', 'category', 'categories', 'group'],
  brand: ['бренд', 'брэнд', 'торговая марка', 'марка', 'тм', 'производитель', 'изготовитель', 'brand', 'vendor', 'manufacturer'],
  price: ['цена', 'price', 'стоимость'],
  oldPrice: ['старая цена', 'цена старая', 'цена до скидки', 'цена без скидки', 'old price', 'oldprice', 'compare at price'],
  currency: ['валюта', 'валюта id', 'currency', 'currency id', 'currencyid'],
  quantity: ['остаток', 'остатки', 'количество', 'кол во', 'stock', 'quantity', 'qty', 'count'],
  available: ['наличие', 'в наличии', 'доступность', 'available', 'availability', 'in stock'],
  age: ['возраст', 'возраст ребенка', 'рекомендуемый возраст', 'возрастная группа', 'age', 'ages'],
  size: ['размер', 'size'],
  colour: ['цвет', 'color', 'colour'],
  description: ['описание', 'description'],
  pictures: ['фото', 'фотографии', 'изображение', 'изображения', 'картинка', 'photo', 'photos', 'picture', 'pictures', 'image', 'images'],
  categoryId: ['id категории', 'код категории', 'category id', 'categoryid'],
  categoryTitle: ['название категории', 'наименование категории', 'category name'],
  parentId: ['id родительской категории', 'id родителя', 'parent id', 'parentid'],
};
export type Column = keyof typeof NAMES;

/** Words that add nothing to a column's name, as in «Цена за шт., руб.». */
const FILLER =
  /(?<= )(товар(а|ов)|руб(лей|лях)?|р|ru[br]|usd|eur|с ндс|за|шт|ед|лет|мес(яцев)?|на складе|онлайн|online|url|ссылка на|true false|в(?= руб)|(product|item|unit)(?= \S))(?= )/g;

function nameOf(cell: Amount): string {
  const words = folded(String(cell)).replace(/[^\p{L}\d]+/gu, ' ');
  return ` ${words.trim()} `.replace(FILLER, '').replace(/ +/g, ' ').trim();
}

export interface Header extends SheetRow {
  at: Partial<Record<Column, number>>;
  /** «Цена», or failing that every column that names some price. */
  priceColumns: number[];
}

export function headerOf(row: SheetRow): Header {
  const names = row.cells.map(nameOf);
  const at: Header['at'] = {};
  for (const [column, usual] of Object.entries(NAMES)) {
    const name = usual.find((candidate) => names.includes(candidate));
    if (name) at[column as Column] = names.indexOf(name);
  }
  const isPrice = (name: string, index: number): boolean =>
    at.price === undefined
      ? index !== at.oldPrice && /(^| )(цена|price|ррц|мрц|розница|опт)( |$)/.test(name)
      : name === names[at.price];
  return { ...row, at, priceColumns: names.flatMap((name, index) => (isPrice(name, index) ? index : [])) };
}

export const listsGoods = ({ at, priceColumns }: Header): boolean => at.title !== undefined && priceColumns.length > 0;

export function refuseRepeatedColumns({ at, cells, line, priceColumns }: Header): void {
  const labels = cells.map((cell) => folded(String(cell)));
  if ([...Object.values(at), ...priceColumns].some((index) => labels.lastIndexOf(labels[index] ?? '') !== index))
    throw new Refusal('import_repeated_column', { details: { line } });
}
