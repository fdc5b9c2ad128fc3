import type { Amount } from '@lukoshko/core/staff';
import { idOf, keyOf, type Contents, type OfferFacts, type Pair, type Row } from './contents';
import { all, textOf, xmlAmount, xmlRecords, type XmlElement } from './xml';

const RECORDS = new Set(['shop/name', 'shop/company', 'shop/url', 'categories/category', 'offers/offer']);

function titleOf(offer: XmlElement): string {
  const joined = (names: string[], separator: string): string =>
    names.flatMap((name) => textOf(offer, name) || []).join(separator);
  const byModel = textOf(offer, 'model') && joined(['typePrefix', 'vendor', 'model'], ' ');
  return textOf(offer, 'name') || byModel || joined(['artist', 'title'], ' — ');
}

/** `<age>` is only a lower bound. */
function ageOf(offer: XmlElement): string | undefined {
  const [age] = all(offer, 'age');
  const text = age && textOf(age);
  return text && /^\d+$/.test(text) ? `от ${text} ${age.attributes.unit === 'month' ? 'мес' : 'лет'}` : text;
}

function paramOf({ attributes: { name = '', unit }, text }: XmlElement): Pair {
  // A size's unit names its chart, such as RU.
  return [name, unit && !/^размер$/i.test(name) ? `${text.trim()} ${unit}` : text];
}

function stockOf(offer: XmlElement, source: string): Pick<OfferFacts, 'quantity' | 'warehouses'> {
  const available = !/^(false|0)$/i.test((offer.attributes.available ?? textOf(offer, 'available') ?? '').trim());
  const warehouses = all(offer, 'outlets', 'outlet').map(({ attributes: { id = '', instock = '0' } }): Pair<Amount> => [
    keyOf(source, id),
    xmlAmount(instock),
  ]);
  if (warehouses.length > 0) return { warehouses };
  return { quantity: available ? xmlAmount(textOf(offer, 'count') || 'true') : 0 };
}

function goodsOf(offer: XmlElement, id: string, source: string): Omit<Row, 'file' | 'line'> {
  const group = offer.attributes.group_id?.trim() || textOf(offer, 'group_id');
  const category = textOf(offer, 'categoryId');
  const properties = all(offer, 'param').map(paramOf);
  return {
    productKey: keyOf(source, group ? `group/${group}` : `offer/${id}`),
    product: {
      title: titleOf(offer),
      brand: textOf(offer, 'vendor') ?? textOf(offer, 'publisher'),
      description: textOf(offer, 'description'),
      categoryKey: category ? keyOf(source, category) : undefined,
      age: ageOf(offer),
      pictures: all(offer, 'picture').map(({ text }) => text),
      properties,
    },
    offer: {
      key: keyOf(source, id),
      sku: textOf(offer, 'vendorCode') || id,
      properties,
      prices: [{ amount: xmlAmount(textOf(offer, 'price') ?? ''), currency: textOf(offer, 'currencyId') }],
      oldPrice: xmlAmount(textOf(offer, 'oldprice') ?? ''),
      ...stockOf(offer, source),
    },
  };
}

/** Reads a Yandex Market feed. Its ids belong to the shop that it names. */
export async function* readYml(text: AsyncIterable<string>, file: string, contents: Contents): AsyncGenerator<Row> {
  const shop: Record<string, string> = {};
  let source: string | undefined;

  function isRecord({ name, attributes }: XmlElement, parent?: string): boolean {
    if (!parent && attributes.date) contents.stockDates.add(attributes.date);
    return RECORDS.has(`${parent}/${name}`);
  }

  for await (const element of xmlRecords(text, { isRecord, markup: 'description' })) {
    const { name, line, attributes } = element;
    if (name !== 'category' && name !== 'offer') {
      shop[name] = element.text.trim().replace(/^https?:\/\/(www\.)?|\/$/g, '');
      continue;
    }
    source ??= contents.source('yml', [shop.name, shop.company, shop.url].join(' ').trim() || file);
    const id = attributes.id?.trim();
    if (!id) contents.note({ file, line }, 'no_id', titleOf(element) || element.text);
    else if (name === 'category') {
      const parent = attributes.parentId?.trim();
      const parentKey = parent && parent !== '0' ? keyOf(source, parent) : undefined;
      contents.categories.set(keyOf(source, id), { file, line, title: element.text, parentKey });
    } else {
      const goods = goodsOf(element, id, source);
      for (const [key] of goods.offer?.warehouses ?? [])
        contents.warehouses.set(key, `${shop.name ?? file}, точка продаж ${idOf(key)}`);
      yield { file, line, ...goods };
    }
  }
}
