import type { Good, Goods } from './goods';
import { Tally, type Option } from './options';

const FITS = 1;
export const FITS_IN_STOCK = 2;

// What an option is to the filter, if its attribute is filtered by at all.
const CHOSEN = 1;
const PASSED_OVER = 2;

/** Attribute and stock filters, which must all hold on one variant. */
export class VariantFilter {
  readonly chosen: Option[];
  /** The goods that each value would give, were it the one chosen for its attribute. */
  readonly tally: Tally;
  private readonly stances: Uint8Array;
  private readonly demands: number;

  constructor(
    private readonly goods: Goods,
    keys: string[],
    private readonly onlyInStock: boolean,
  ) {
    const { attributes } = goods;
    const names = new Set(keys.map((key) => attributes.find(key)?.name ?? key.slice(0, key.indexOf(':'))));
    this.chosen = keys.flatMap((key) => attributes.find(key) ?? []);
    this.tally = new Tally(attributes);
    this.demands = names.size;
    this.stances = new Uint8Array(attributes.all.length + 1);
    if (names.size > 0) for (const { id, name } of attributes.all) if (names.has(name)) this.stances[id] = PASSED_OVER;
    for (const { id } of this.chosen) this.stances[id] = CHOSEN;
  }

  /** `FITS` if some variant passes, with `FITS_IN_STOCK` if one in stock does. */
  check(good: Good, isCounted: boolean): number {
    const { stances, demands, tally } = this;
    const { variants, combinations } = this.goods;
    const options = combinations.items;
    let outcome = 0;
    for (let place = variants.starts.at(good), last = variants.ends.at(good); place < last; place += 1) {
      const variant = variants.items.at(place);
      const inStock = variant & 1;
      if (this.onlyInStock && !inStock) continue;
      const start = combinations.starts.at(variant >> 1);
      const end = combinations.ends.at(variant >> 1);
      let unmet = demands;
      for (let at = start; unmet > 0 && at < end; at += 1) if (stances[options.at(at)] === CHOSEN) unmet -= 1;
      if (unmet === 0) outcome |= FITS | (inStock * FITS_IN_STOCK);
      if (!isCounted || unmet > 1) continue;
      for (let at = start; at < end; at += 1) {
        const option = options.at(at);
        if (unmet === 0 || stances[option] === PASSED_OVER) tally.add(option, good);
      }
    }
    return outcome;
  }
}
