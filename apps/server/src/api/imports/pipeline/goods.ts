import type { Attributes } from '@lukoshko/core';
import { isRoubles, readKopecks, readUnits, type Amount, type ProblemCause } from '@lukoshko/core/staff';
import type { OfferFacts, Pair, Row } from '../readers/contents';
import { withoutHtml } from '../readers/html';
import { oneLine } from '../readers/text';
import { attributesOf } from './attributes';
import { named, productUpdate, type ProductUpdate, type Reference } from './product-facts';
import type { StagedProduct } from './staging';

interface Figures {
  /** Null takes the variant off sale. */
  price?: number | null;
  oldPrice?: number | null;
  total?: number;
  counts?: Pair<number>[];
}

export interface OfferUpdate extends Figures {
  key: string;
  sku?: string;
  attributes?: Attributes;
  hidden?: boolean;
}

/** What the files' sound rows say of one product. */
export interface Goods {
  id: string | null;
  key: string;
  product: ProductUpdate;
  offers: OfferUpdate[];
}

type Note = (cause: ProblemCause, value?: Amount) => null;

export const titleOf = ({ product, offer }: Row): string | undefined => product?.title || offer?.name || offer?.sku;

/** `base`, with each value that `update` has. */
export function overlay<Base extends object>(base: Base, update: Partial<Base>, except: readonly string[] = []): Base {
  const result = { ...base };
  for (const name in update) {
    const value = update[name];
    if (value !== undefined && !except.includes(name)) result[name] = value;
  }
  return result;
}

function readPrices({ prices, oldPrice: before }: OfferFacts, typeKey: string | undefined, note: Note): Figures | null {
  const given = prices?.find((each) => each.typeKey === undefined || each.typeKey === typeKey);
  if (!given) return {};
  const { amount, currency = '' } = given;
  if (String(amount).trim() === '') return note('no_price');
  const price = isRoubles(currency) ? readKopecks(amount) : 'foreign_price';
  if (price === 0) return { price: note('zero_price'), oldPrice: null };
  if (price === 'foreign_price') return { price: note(price, `${amount} ${currency}`), oldPrice: null };
  if (typeof price === 'string') return note(price, amount);
  if (before === undefined) return { price };
  const oldPrice = before === '' ? 0 : readKopecks(before);
  if (typeof oldPrice === 'string') return { price, oldPrice: note('bad_old_price', before) };
  return { price, oldPrice: oldPrice > price ? oldPrice : null };
}

function readStock({ quantity, warehouses }: OfferFacts, note: Note): Figures | null {
  const total = quantity === undefined ? undefined : readUnits(quantity);
  if (typeof total === 'string') return note(total, quantity);
  const counts: Pair<number>[] = [];
  for (const [key, amount] of warehouses ?? []) {
    const units = readUnits(amount);
    if (typeof units === 'string') return note(units, amount);
    counts.push([key, units]);
  }
  return { total, counts: warehouses && counts };
}

/** A row's figures, or null if the row is bad. */
function check(row: Row, isNew: boolean, { contents, priceTypeKey }: Reference): Figures | null {
  const note: Note = (cause, value) => {
    contents.note(row, cause, titleOf(row), value);
    return null;
  };
  const title = row.product?.title;
  if (row.product && (title === undefined ? isNew : !oneLine(withoutHtml(title)))) return note('no_title');
  if (!row.offer) return {};
  const stock = readStock(row.offer, note);
  const prices = stock && readPrices(row.offer, priceTypeKey, note);
  return prices && Object.assign(prices, stock);
}

/** Checks a product's rows, notes the bad ones, and joins the rest. Null when nothing is left to apply. */
export function goodsOf({ id, key, rows }: StagedProduct, reference: Reference): Goods | null {
  const sound = rows.flatMap((row) => {
    const figures = check(row, id === null, reference);
    return figures ? { row, figures } : [];
  });
  const product = productUpdate(
    sound.flatMap(({ row }) => (row.product ? row : [])),
    reference,
  );
  if (sound.length === 0 || (!product && !id)) {
    for (const { row } of sound)
      reference.contents.note(row, row.offer?.prices ? 'price_without_product' : 'offer_without_product', titleOf(row));
    return null;
  }

  // 1C may send a variant, its prices and its stock in three files.
  const joined = new Map<string, { facts: OfferFacts; figures: Figures }>();
  for (const { row, figures } of sound) {
    if (!row.offer) continue;
    const attributes = named(row.offer.attributes ?? [], row, reference);
    const facts = { ...row.offer, attributes: attributes.length > 0 ? attributes : undefined };
    const earlier = joined.get(facts.key);
    joined.set(
      facts.key,
      earlier
        ? { facts: overlay(earlier.facts, facts), figures: overlay(earlier.figures, figures) }
        : { facts, figures },
    );
  }
  const attributes = attributesOf(
    [...joined.values()].map(({ facts }) => facts),
    product?.title ?? '',
  );
  const offers = [...joined.values()].map(({ facts, figures }, index) => ({
    key: facts.key,
    sku: oneLine(facts.sku ?? '', 80) || undefined,
    attributes: attributes[index],
    hidden: facts.archived,
    ...figures,
  }));
  return { id, key, product: product ?? {}, offers };
}
