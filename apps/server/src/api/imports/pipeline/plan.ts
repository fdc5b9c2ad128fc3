import { ONLINE } from '@lukoshko/core';
import { NOWHERE } from '@lukoshko/core/staff';
import { randomUUID } from 'node:crypto';
import type { WarehouseUnits } from '../../catalogue/tables';
import { isChange, type Change } from './bulk';
import { hasAge, type CategoryTree } from './categories';
import { overlay, type Goods, type OfferUpdate } from './goods';
import { slotOf } from './handovers';
import type { Level, Stored, StoredProduct, StoredVariant } from './stored';

const MAX_ON_HAND = 1_000_000_000;

export interface Rules {
  categories: CategoryTree;
  /** Where each warehouse's goods are sold. */
  locations: Map<string, string>;
}

/** What an import makes of one product. */
export interface Plan {
  goods: Goods;
  product: Change<StoredProduct>;
  variants: Change<StoredVariant>[];
  levels: Change<Level>[];
  pictures: Change<string[] | undefined>;
}

function planProduct({ id, key, product }: Goods, stored: Stored, rules: Rules): Change<StoredProduct> {
  const before = stored.products.get(id ?? '');
  const base: StoredProduct = before ?? {
    id: randomUUID(),
    externalId: key,
    editedFields: [],
    categoryId: null,
    title: '',
    brand: '',
    description: '',
    importedSku: '',
    ageMinMonths: null,
    ageMaxMonths: null,
    hidden: false,
  };
  const { title, brand, description, importedSku, categoryId, hidden } = product;
  const update = { externalId: key, title, brand, description, importedSku, categoryId, hidden };
  const after = overlay(base, update, base.editedFields);
  // The two ends are one range: half of the file's and half of a manager's could cross.
  if (base.editedFields.some((name) => name.startsWith('age'))) return { before, after };
  const age = product.age ?? (hasAge(after) ? undefined : rules.categories.ageOf(after.categoryId));
  return { before, after: Object.assign(after, age) };
}

/** A total with a list of warehouses is the whole picture. A list alone may name only those that changed. */
function unitsOf({ total, counts }: OfferUpdate, earlier: WarehouseUnits, rules: Rules): WarehouseUnits | undefined {
  if (total === undefined && !counts) return undefined;
  const kept =
    total !== undefined && counts ? [] : Object.entries(earlier).map(([key, { qty }]) => [key, qty] as const);
  const units = [...new Map([...kept, ...(counts ?? [])])].filter(([, qty]) => qty !== 0 && (total !== 0 || counts));
  return Object.fromEntries(units.map(([key, qty]) => [key, { qty, location: rules.locations.get(key) ?? ONLINE }]));
}

function planVariant(
  offer: OfferUpdate,
  product: Change<StoredProduct>,
  stored: Stored,
  rules: Rules,
): Change<StoredVariant> {
  const before = stored.variants.get(offer.key);
  const base: StoredVariant = before ?? {
    id: randomUUID(),
    externalId: offer.key,
    editedFields: [],
    productId: product.after.id,
    sku: '',
    attributes: {},
    price: null,
    oldPrice: null,
    hidden: false,
    absent: false,
    warehouseUnits: {},
  };
  const hasOwnSku = base.sku !== '' && base.sku !== product.before?.importedSku;
  const update = {
    productId: product.after.id,
    sku: offer.sku ?? (hasOwnSku ? undefined : product.after.importedSku),
    attributes: offer.attributes,
    price: offer.price,
    oldPrice: offer.oldPrice,
    hidden: offer.hidden ?? (base.absent ? false : undefined),
    absent: false,
    warehouseUnits: unitsOf(offer, base.warehouseUnits, rules),
  };
  return { before, after: overlay(base, update, base.editedFields) };
}

function planLevels(offer: OfferUpdate, variant: Change<StoredVariant>, stored: Stored, rules: Rules): Change<Level>[] {
  if (offer.total === undefined && !offer.counts) return [];
  const counted = new Map([[ONLINE, 0]]);
  const add = (location: string, qty: number): unknown => counted.set(location, (counted.get(location) ?? 0) + qty);
  // A store whose warehouse has run out goes down to zero.
  for (const { location } of Object.values(variant.before?.warehouseUnits ?? {})) add(location, 0);
  for (const [key] of offer.counts ?? []) add(rules.locations.get(key) ?? ONLINE, 0);
  const units = Object.values(variant.after.warehouseUnits);
  for (const { location, qty } of units) add(location, qty);
  if (offer.total !== undefined)
    add(
      ONLINE,
      units.reduce((rest, { qty }) => rest - qty, offer.total),
    );
  counted.delete(NOWHERE);

  const variantId = variant.after.id;
  return [...counted].flatMap(([location, qty]) => {
    const slot = slotOf(variantId, location);
    const before = stored.levels.get(slot);
    const onHand = Math.min(Math.max(0, qty - (stored.handedOver.get(slot) ?? 0)), MAX_ON_HAND);
    return before || onHand > 0 || location === ONLINE ? { before, after: { variantId, location, onHand } } : [];
  });
}

/** Lays the files' word over what is stored. A manager's edits stay, and reservations aren't touched. */
export function planGoods(goods: Goods, stored: Stored, rules: Rules): Plan {
  const product = planProduct(goods, stored, rules);
  const offers = goods.offers.map((offer) => ({ offer, variant: planVariant(offer, product, stored, rules) }));
  const pictures = stored.pictures.get(product.after.id);
  return {
    goods,
    product,
    variants: offers.map(({ variant }) => variant),
    levels: offers.flatMap(({ offer, variant }) => planLevels(offer, variant, stored, rules)),
    pictures: { before: pictures, after: goods.product.pictures ?? pictures },
  };
}

export function changesAnything({ product, variants, levels, pictures }: Plan): boolean {
  return isChange(product) || isChange(pictures) || variants.some(isChange) || levels.some(isChange);
}
