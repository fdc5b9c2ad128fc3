import { AGE_BANDS, attrFilter, type Facets, type ProductQuery } from '@lukoshko/core';
import { attributeFacets, choicesOf } from './facets';
import { bandBits, BRAND, type Good, type Goods } from './goods';
import { Tally } from './options';
import { FITS_IN_STOCK, VariantFilter } from './variant-filter';

/** Applies the filters and counts the facets in one pass. A good that fails one filter counts in that facet alone. */
export function sift(goods: Goods, candidates: Good[], query: ProductQuery): { kept: Good[]; facets: Facets } {
  const { brand = [], attr = [], ageBand = [], priceMin = 0, priceMax = Infinity, inStock = false } = query;
  const chosenBrands = brand.flatMap((value) => goods.brands.find(attrFilter(BRAND, value)) ?? []);
  const brandIds = new Set(chosenBrands.map(({ id }) => id));
  const chosenBands = bandBits(({ id }) => ageBand.includes(id));
  const variants = new VariantFilter(goods, attr, inStock);

  const kept: Good[] = [];
  const byBrand = new Tally(goods.brands);
  const byBands = new Array<number>(2 ** AGE_BANDS.length).fill(0);
  let min = Infinity;
  let max = 0;
  let stocked = 0;
  for (const good of candidates) {
    const brandId = goods.brand.at(good);
    const bands = goods.ageBands.at(good);
    const price = goods.price.at(good);
    const brandFits = brand.length === 0 || brandIds.has(brandId);
    const ageFits = chosenBands === 0 || (bands & chosenBands) !== 0;
    const priceFits = price >= priceMin && price <= priceMax;
    const failed = (brandFits ? 0 : 1) + (ageFits ? 0 : 1) + (priceFits ? 0 : 1);
    const passes = failed === 0;
    const outcome = failed > 1 ? 0 : variants.check(good, passes);
    if (outcome === 0) continue;
    if (passes || !brandFits) byBrand.add(brandId, good);
    if (passes || !ageFits) byBands[bands] = (byBands[bands] ?? 0) + 1;
    if (passes || !priceFits) {
      if (price < min) min = price;
      if (price > max) max = price;
    }
    if (!passes) continue;
    kept.push(good);
    if (outcome & FITS_IN_STOCK) stocked += 1;
  }

  const brandCounts = byBrand.finish();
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
      attributes: attributeFacets(variants.tally.finish(), variants.chosen),
    },
  };
}
