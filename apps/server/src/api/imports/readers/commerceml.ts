import type { Amount } from '@lukoshko/core/staff';
import { keyOf, type Contents, type OfferFacts, type Pair, type ProductFacts, type Row } from './contents';
import { all, textOf, xmlAmount, xmlRecords, type XmlElement } from './xml';

/** Each record, under the list that holds it. */
const RECORDS = new Set([
  'Группы/Группа',
  'Свойства/Свойство',
  'Свойства/СвойствоНоменклатуры',
  'ТипыЦен/ТипЦены',
  'Склады/Склад',
  'Товары/Товар',
  'Предложения/Предложение',
  'Каталог/СодержитТолькоИзменения',
  'ПакетПредложений/СодержитТолькоИзменения',
]);

const isTrue = (text = ''): boolean => /^(true|1|истина)$/i.test(text);

function isArchived(element: XmlElement): boolean | undefined {
  const mark = textOf(element, 'ПометкаУдаления');
  const status = element.attributes.Статус ?? textOf(element, 'Статус');
  return (mark ?? status) === undefined ? undefined : isTrue(mark) || /^удал[её]н/i.test(status ?? '');
}

function pairs(element: XmlElement, list: string, item: string): Pair[] {
  return all(element, list, item).map((pair) => [
    textOf(pair, 'Наименование') ?? textOf(pair, 'Ид') ?? '',
    textOf(pair, 'Значение') ?? textOf(pair, 'ИдЗначения') ?? '',
  ]);
}

const propertiesOf = (element: XmlElement): Pair[] => pairs(element, 'ЗначенияСвойств', 'ЗначенияСвойства');
const traitsOf = (element: XmlElement): Pair[] => pairs(element, 'ХарактеристикиТовара', 'ХарактеристикаТовара');
const ifAny = <Item>(items: Item[]): Item[] | undefined => (items.length > 0 ? items : undefined);

function productOf(element: XmlElement, source: string): ProductFacts {
  const group = textOf(element, 'Группы', 'Ид');
  return {
    title: textOf(element, 'Наименование'),
    brand:
      textOf(element, 'ТорговаяМарка') ||
      textOf(element, 'Изготовитель', 'Наименование') ||
      textOf(element, 'Изготовитель'),
    sku: textOf(element, 'Артикул'),
    description: textOf(element, 'Описание'),
    categoryKey: group ? keyOf(source, group) : undefined,
    pictures: ifAny(all(element, 'Картинка').map(({ text }) => text)),
    archived: isArchived(element),
    properties: propertiesOf(element).filter(([, value]) => value),
  };
}

function stockOf(element: XmlElement, source: string): Pick<OfferFacts, 'quantity' | 'warehouses'> {
  const count = (id = '', units = ''): Pair<Amount> => [keyOf(source, id), xmlAmount(units || '0')];
  const total = textOf(element, 'Количество') ?? textOf(element, 'Остатки', 'Остаток', 'Количество');
  return {
    quantity: total === undefined ? undefined : xmlAmount(total || '0'),
    warehouses: ifAny([
      ...all(element, 'Склад').map(({ attributes }) => count(attributes.ИдСклада, attributes.КоличествоНаСкладе)),
      ...all(element, 'Остатки', 'Остаток', 'Склад').map((at) => count(textOf(at, 'Ид'), textOf(at, 'Количество'))),
    ]),
  };
}

/** Reads 1C's CommerceML 2.03 to 3.1: a classifier, a catalogue, offers, or any mix of them. */
export async function* readCommerceMl(
  text: AsyncIterable<string>,
  file: string,
  contents: Contents,
): AsyncGenerator<Row> {
  const source = contents.source('1c');
  const keyIn = (element: XmlElement, name = 'Ид'): string => keyOf(source, textOf(element, name) ?? '');
  const currencies = new Map<string, string | undefined>();
  let madeAt: string | undefined;

  function addGroup(group: XmlElement, parentKey?: string): void {
    if (isArchived(group)) return;
    const title = textOf(group, 'Наименование') ?? '';
    contents.categories.set(keyIn(group), { file, line: group.line, title, parentKey });
    for (const child of all(group, 'Группы', 'Группа')) addGroup(child, keyIn(group));
  }

  function addTerm(element: XmlElement): void {
    contents.terms.set(keyIn(element), textOf(element, 'Наименование') ?? '');
    for (const value of all(element, 'ВариантыЗначений', 'Справочник'))
      contents.terms.set(keyIn(value, 'ИдЗначения'), textOf(value, 'Значение') ?? '');
    if (element.name !== 'ТипЦены') return;
    contents.priceTypes.add(keyIn(element));
    currencies.set(keyIn(element), textOf(element, 'Валюта'));
  }

  function offerOf(element: XmlElement, id: string): OfferFacts {
    const prices = all(element, 'Цены', 'Цена').map((price) => {
      const typeKey = keyIn(price, 'ИдТипаЦены');
      contents.priceTypes.add(typeKey);
      contents.hasTypedPrices = true;
      const currency = textOf(price, 'Валюта') || currencies.get(typeKey);
      return { typeKey, amount: xmlAmount(textOf(price, 'ЦенаЗаЕдиницу') || '0'), currency };
    });
    const stock = stockOf(element, source);
    for (const [key] of stock.warehouses ?? []) contents.warehouses.set(key, contents.warehouses.get(key));
    if (madeAt && (stock.warehouses || stock.quantity !== undefined)) contents.stockDates.add(madeAt);
    const isVariant = id.includes('#');
    return {
      key: keyOf(source, id),
      name: isVariant ? textOf(element, 'Наименование') : undefined,
      sku: textOf(element, 'Артикул'),
      attributes: ifAny(traitsOf(element)) ?? (isVariant ? ifAny(propertiesOf(element)) : undefined),
      prices: ifAny(prices),
      archived: isArchived(element),
      ...stock,
    };
  }

  function rowOf(element: XmlElement, id: string): Row {
    const row = { file, line: element.line, productKey: keyOf(source, id.replace(/#.*/s, '')) };
    if (element.name === 'Предложение') return { ...row, offer: offerOf(element, id) };
    const product = productOf(element, source);
    if (!id.includes('#')) return { ...row, product };
    // Older versions list each variant in the catalogue as a product.
    const { archived, sku, ...shared } = product;
    const offer = { key: keyOf(source, id), sku, archived, attributes: ifAny(traitsOf(element)) };
    return { ...row, product: shared, offer };
  }

  function isRecord({ name, attributes }: XmlElement, parent?: string): boolean {
    madeAt ??= attributes.ДатаФормирования;
    if (isTrue(attributes.СодержитТолькоИзменения) || name === 'ИзмененияПакетаПредложений')
      contents.changesOnly = true;
    return RECORDS.has(`${parent}/${name}`) || name === 'Документ';
  }

  for await (const element of xmlRecords(text, { isRecord, markup: 'Описание' })) {
    const { name, line } = element;
    // An order lists goods too, and they aren't the catalogue.
    if (name === 'Документ') continue;
    if (name === 'Товар' || name === 'Предложение') {
      const id = textOf(element, 'Ид');
      if (id) yield rowOf(element, id);
      else contents.note({ file, line }, 'no_id', textOf(element, 'Наименование'));
    } else if (name === 'Группа') addGroup(element);
    else if (name === 'Склад') contents.warehouses.set(keyIn(element), textOf(element, 'Наименование'));
    else if (name === 'СодержитТолькоИзменения') contents.changesOnly ||= isTrue(textOf(element));
    else addTerm(element);
  }
}
