import { AGE_BANDS, attrFilter, type Facets, type ProductQuery } from '@lukoshko/core';
import { attributeFacets, choicesOf } from './facets';
import { BRAND, type Good, type Goods, type Variety } from './goods';
import { Tally, type Option, type Options } from './options';

/** The values chosen for one attribute. A variant must have one of them. */
interface Demand {
  name: string;
  options: Option[];
}

function demandsOf(keys: string[], attributes: Options): Demand[] {
  const byName = new Map<string, Option[]>();
  for (const key of keys) {
    const option = attributes.find(key);
    const name = option?.name ?? key.slice(0, key.indexOf(':'));
    byName.set(name, (byName.get(name) ?? []).concat(option ?? []));
  }
  return [...byName].map(([name, options]) => ({ name, options }));
}

function meets({ options }: Variety, demand: Demand): boolean {
  for (const option of options) for (const wanted of demand.options) if (option === wanted) return true;
  return false;
}

const FITS = 1;
const FITS_IN_STOCK = 2;

/** Whether some variant meets all the demands, and whether one in stock does. `tally` counts what else could be chosen. */
function checkVarieties(good: Good, demands: Demand[], onlyInStock: boolean, tally: Tally | null): number {
  let outcome = 0;
  for (const variety of good.varieties) {
    if (onlyInStock && !variety.inStock) continue;
    let unmet = 0;
    let unmetName = '';
    for (const demand of demands) {
      if (meets(variety, demand)) continue;
      unmet += 1;
      unmetName = demand.name;
    }
    if (unmet === 0) outcome |= variety.inStock ? FITS | FITS_IN_STOCK : FITS;
    if (!tally || unmet > 1) continue;
    for (const option of variety.options) if (unmet === 0 || option.name === unmetName) tally.add(option, good);
  }
  return outcome;
}

/** Applies the filters and counts the facets in one pass. A product that fails one filter counts in that facet alone. */
export function sift(
  candidates: Good[],
  query: ProductQuery,
  { brands, attributes }: Goods,
): { kept: Good[]; facets: Facets } {
  const { brand = [], attr = [], ageBand = [], priceMin = 0, priceMax = Infinity, inStock = false } = query;
  const chosenBrands = brand.flatMap((value) => brands.find(attrFilter(BRAND, value)) ?? []);
  const chosenBands = AGE_BANDS.reduce((bits, { id }, band) => (ageBand.includes(id) ? bits | (1 << band) : bits), 0);
  const demands = demandsOf(attr, attributes);

  const kept: Good[] = [];
  const [byBrand, byAttribute] = [new Tally(), new Tally()];
  const byBands = new Array<number>(2 ** AGE_BANDS.length).fill(0);
  let [min, max, stocked] = [Infinity, 0, 0];
  for (const good of candidates) {
    const brandFits = brand.length === 0 || (good.brand !== null && chosenBrands.includes(good.brand));
    const ageFits = chosenBands === 0 || (good.ageBands & chosenBands) !== 0;
    const priceFits = good.price >= priceMin && good.price <= priceMax;
    const failed = (brandFits ? 0 : 1) + (ageFits ? 0 : 1) + (priceFits ? 0 : 1);
    if (failed > 1) continue;
    const passes = failed === 0;
    const outcome = checkVarieties(good, demands, inStock, passes ? byAttribute : null);
    if (outcome === 0) continue;
    if ((passes || !brandFits) && good.brand) byBrand.add(good.brand, good);
    if (passes || !ageFits) byBands[good.ageBands] = (byBands[good.ageBands] ?? 0) + 1;
    if (passes || !priceFits) {
      min = Math.min(min, good.price);
      max = Math.max(max, good.price);
    }
    if (passes) kept.push(good);
    if (passes && outcome & FITS_IN_STOCK) stocked += 1;
  }

  const [brandCounts, attributeCounts] = [byBrand.finish(), byAttribute.finish()];
  brands.putInOrder();
  attributes.putInOrder();
  const ageBands = AGE_BANDS.map(({ id }, band) => ({
    value: id,
    count: byBands.reduce((sum, count, bits) => (bits & (1 << band) ? sum + count : sum), 0),
  }));
  return {
    kept,
    facets: {
      price: min <= max ? { min, max } : null,
      inStock: stocked,
      ageBands: ageBands.filter(({ value, count }) => count > 0 || ageBand.includes(value)),
      brands: choicesOf([...brandCounts.keys()], brandCounts, chosenBrands),
      attributes: attributeFacets(
        attributeCounts,
        demands.flatMap(({ options }) => options),
      ),
    },
  };
}
