import { AGE_BANDS, attrFilter, type Facets, type ProductQuery } from '@lukoshko/core';
import { attributeFacets, choicesOf } from './facets';
import { bandBits, BRAND, type Good, type Goods } from './goods';
import { Tally, type Option } from './options';
import { FITS_IN_STOCK, VariantFilter } from './variant-filter';

const MAX_PRICE = 0x7fffffff;

/** Applies the filters and counts the facets in one pass. A good that fails one filter counts in that facet alone. */
export class Sieve {
  private readonly chosenBrands: Option[];
  private readonly brandIds: Set<number> | null;
  private readonly chosenBands: number;
  private readonly priceMin: number;
  private readonly priceMax: number;
  private readonly variants: VariantFilter;

  private readonly byBrand: Tally;
  private readonly byBands = new Array<number>(2 ** AGE_BANDS.length).fill(0);
  private lowest = MAX_PRICE;
  private highest = 0;
  private stocked = 0;

  constructor(
    private readonly goods: Goods,
    { brand = [], attr = [], ageBand = [], priceMin = 0, priceMax = MAX_PRICE, inStock = false }: ProductQuery,
  ) {
    this.chosenBrands = brand.flatMap((value) => goods.brands.find(attrFilter(BRAND, value)) ?? []);
    this.brandIds = brand.length > 0 ? new Set(this.chosenBrands.map(({ id }) => id)) : null;
    this.chosenBands = bandBits(({ id }) => ageBand.includes(id));
    this.priceMin = priceMin;
    this.priceMax = priceMax;
    this.variants = new VariantFilter(goods, attr, inStock);
    this.byBrand = new Tally(goods.brands);
  }

  sift(candidates: Good[]): Good[] {
    return candidates.filter((good) => this.passes(good));
  }

  /** Of the goods sifted so far. */
  facets(): Facets {
    const { lowest, highest, variants } = this;
    const brandCounts = this.byBrand.finish();
    const ageBands = AGE_BANDS.map(({ id }, band) => ({
      value: id,
      count: this.byBands.reduce((sum, count, bits) => (bits & (1 << band) ? sum + count : sum), 0),
    }));
    return {
      price: lowest <= highest ? { min: lowest, max: highest } : null,
      inStock: this.stocked,
      ageBands: ageBands.filter(({ count }, band) => count > 0 || this.chosenBands & (1 << band)),
      brands: choicesOf([...brandCounts.keys()], brandCounts, this.chosenBrands),
      attributes: attributeFacets(variants.tally.finish(), variants.chosen),
    };
  }

  private passes(good: Good): boolean {
    const { goods, brandIds, chosenBands, byBands } = this;
    const brand = goods.brand.at(good);
    const bands = goods.ageBands.at(good);
    const price = goods.price.at(good);
    const brandFits = brandIds === null || brandIds.has(brand);
    const ageFits = chosenBands === 0 || (bands & chosenBands) !== 0;
    const priceFits = price >= this.priceMin && price <= this.priceMax;
    const failed = (brandFits ? 0 : 1) + (ageFits ? 0 : 1) + (priceFits ? 0 : 1);
    const passes = failed === 0;
    const outcome = failed > 1 ? 0 : this.variants.check(good, passes);
    if (outcome === 0) return false;
    if (passes || !brandFits) this.byBrand.add(brand, good);
    if (passes || !ageFits) byBands[bands] = (byBands[bands] ?? 0) + 1;
    if (passes || !priceFits) {
      if (price < this.lowest) this.lowest = price;
      if (price > this.highest) this.highest = price;
    }
    if (passes && outcome & FITS_IN_STOCK) this.stocked += 1;
    return passes;
  }
}
