import type { ImportReport } from '@lukoshko/core/staff';
import type { Contents } from '../readers/contents';
import { hasAge } from './categories';
import type { OfferUpdate } from './goods';
import type { Plan } from './plan';

const SAMPLE_SIZE = 8;

export function emptyReport(contents: Contents, priceType: string | null): ImportReport {
  return {
    categories: contents.categories.size,
    warehouses: contents.warehouses.size,
    priceType,
    products: 0,
    offers: 0,
    priceSum: 0,
    units: 0,
    offersOutOfStock: 0,
    productsWithoutPrice: 0,
    productsWithoutAge: 0,
    added: 0,
    changed: 0,
    skipped: 0,
    warnings: 0,
    sample: [],
  };
}

const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);

function unitsOf({ total, counts }: OfferUpdate): number | undefined {
  const units = total ?? (counts && sum(counts.map(([, qty]) => qty)));
  return units && Math.max(0, units);
}

export function addToReport(report: ImportReport, { goods, product, variants }: Plan): void {
  const prices = goods.offers.flatMap(({ price }) => price ?? []).sort((a, b) => a - b);
  // A new variant whose stock the files don't count has none.
  const counts = goods.offers.flatMap((offer, index) => unitsOf(offer) ?? (variants[index]?.before ? [] : 0));
  const isPriceKnown = !product.before || variants.length > 0;
  report.products += 1;
  report.offers += variants.length;
  report.priceSum += sum(prices);
  report.units += sum(counts);
  report.offersOutOfStock += counts.filter((units) => units === 0).length;
  if (isPriceKnown && variants.every(({ after }) => after.price === null)) report.productsWithoutPrice += 1;
  if (!hasAge(product.after)) report.productsWithoutAge += 1;
  if (report.sample.length === SAMPLE_SIZE) return;
  const { id, title, brand, ageMinMonths, ageMaxMonths } = product.after;
  const figures = { offers: variants.length, price: prices[0] ?? null, units: sum(counts) };
  report.sample.push({ id, title, brand, ageMinMonths, ageMaxMonths, ...figures });
}
