import { config } from 'dotenv';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { addImporter } from '../support/imports';
import { openShop } from '../support/shop';

config({ quiet: true });
const { REFERENCE_DATA } = process.env;
const SKIPPED = 'Real catalogue files were skipped: set REFERENCE_DATA to a folder that has them in imports/.';
if (!REFERENCE_DATA) process.stderr.write(`${SKIPPED}\n`);

const shop = REFERENCE_DATA ? await openShop() : null;
afterAll(() => shop?.close());

const shoes = { categories: 22, products: 2, offers: 5, units: 219, priceSum: 7104_00 };
const vests = { categories: 5, offers: 3, priceSum: 10_950_00 };
const SAMPLES = [
  {
    folder: 'commerceml-kids-2.07',
    figures: {
      categories: 13,
      products: 283,
      offers: 44,
      priceSum: 4400_00,
      productsWithoutPrice: 239,
      productsWithoutAge: 283,
      warehouses: 3,
      units: 2815,
    },
  },
  { folder: 'commerceml-variants-2.07', figures: shoes },
  { folder: 'commerceml-variants-cp1251', figures: shoes },
  {
    folder: 'commerceml-small-2.08',
    priceType: 'ЦПУ',
    figures: { products: 2, offers: 2, units: 7, priceSum: 31_000_00 },
  },
  {
    folder: 'commerceml-split-3.1',
    figures: { categories: 12, products: 1, offers: 0 },
    problems: { price_without_product: 3, offer_without_product: 2, unknown_category: 1 },
  },
  {
    folder: 'yml-offer-types',
    figures: { categories: 7, offers: 8, priceSum: 86_212_00 },
    problems: { unknown_category: 1 },
  },
  {
    folder: 'yml-small',
    figures: { categories: 9, offers: 5, offersOutOfStock: 3, priceSum: 76_789_00 },
    problems: { unknown_parent: 3, unknown_category: 5 },
  },
  { folder: 'xlsx-yml-pair', only: '.xml', figures: vests },
  { folder: 'xlsx-yml-pair', only: '.xlsx', figures: vests },
];

async function stored() {
  const [totals] = await shop.sql(
    `select (select count(*)::int from categories) as categories, (select count(*)::int from products) as products,
            (select coalesce(sum(on_hand), 0)::int from stock) as units,
            count(*)::int as offers, coalesce(sum(price), 0)::int as "priceSum" from variants`,
  );
  return totals;
}

for (const { folder, only = '', priceType = null, figures, problems = {} } of SAMPLES) {
  test(`the real files in ${folder}${only} give their known figures`, async ({ skip }) => {
    skip(!REFERENCE_DATA, SKIPPED);
    const from = path.join(REFERENCE_DATA, 'imports', folder);
    const names = readdirSync(from).filter((name) => name.endsWith(only));
    const files = Object.fromEntries(names.map((name) => [name, readFileSync(path.join(from, name))]));
    const { load, rowVersions } = await addImporter(shop);
    const supplier = folder + only;
    if (priceType) expect((await load(files, { supplier })).priceTypes).toHaveLength(3);

    for (const table of ['products', 'categories']) await shop.sql(`delete from ${table}`);
    const run = await load(files, { supplier, priceType });
    expect(run).toMatchObject({ status: 'done', report: figures });
    const causes = {};
    for (const { cause } of run.problems) causes[cause] = (causes[cause] ?? 0) + 1;
    expect(causes).toEqual(problems);
    expect(run.report).toMatchObject(await stored());

    const versions = await rowVersions();
    expect((await load(files, { supplier, priceType })).status).toBe('done');
    expect(await rowVersions()).toEqual(versions);
  });
}
