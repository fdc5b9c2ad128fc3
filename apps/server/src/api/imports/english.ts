import type { Reason, Refusal } from '@lukoshko/core';
import { SKIP_CAUSES, type ImportProblem, type ProblemCause } from '@lukoshko/core/staff';
import type { RefusalDetails } from './outcome';
import type { Outcome } from './pipeline/run';

// What the command prints. The office has the same in Russian.

const MAX_PRINTED = 200;

const CAUSES: Record<ProblemCause, string> = {
  no_id: 'no id',
  no_title: 'no title',
  no_price: 'no price',
  bad_price: 'the price is not a sum from 0 to 10,000,000 roubles',
  bad_quantity: 'the stock is not a count',
  ambiguous_number: 'the mark could be for thousands or decimals; write 1299 or 1,30',
  extra_cells: 'more cells than the header has; check separators and quotes',
  repeated: 'repeats the id, SKU or variant of an earlier row',
  price_without_product: 'a priced offer that matches no product',
  offer_without_product: 'stock or a variant that matches no product',
  zero_price: 'a zero price, so not on sale',
  foreign_price: 'a price that is not in roubles, so not on sale',
  bad_old_price: 'the old price is unreadable',
  bad_age: 'the age is unreadable or has no unit',
  unknown_category: 'unknown category',
  unknown_parent: 'the parent category is unknown, so this one goes at the top',
  bad_picture: 'the picture is corrupt or over a size limit (see docs/imports.md)',
};

const REFUSALS: Partial<Record<Reason, string>> = {
  import_unknown_format: 'this is not CommerceML, YML, XLSX, CSV or a zip of them',
  import_old_excel: 'this is an old .xls or has a password; save it as plain XLSX',
  import_broken: 'the file is malformed or cut short',
  import_bad_encoding: 'the file is cut short or mixes encodings; save it as UTF-8',
  import_entities: 'XML that declares entities is not read',
  import_too_large: 'the file, or a record in it, is over a size limit (see docs/imports.md)',
  import_too_deep: 'the XML is nested too deeply (see docs/imports.md)',
  import_bad_path: 'a name in the archive is too long or leads outside its folder',
  import_no_header: 'found no header row with a title (Название) and a price (Цена)',
  import_repeated_column: 'two columns have the same name',
  import_empty: 'found no goods and no categories',
  import_price_type_needed: 'say which price type to sell at with --price-type NAME, one of',
};

const figure = (number: number): string =>
  number.toLocaleString('en', { minimumFractionDigits: Number.isInteger(number) ? 0 : 2 });

export function describeRefusal({ reason, details }: Refusal): string {
  const { file, line, priceTypes } = (details ?? {}) as RefusalDetails;
  const place = file && line ? `${file}, line ${line}` : file;
  const choices = priceTypes?.map((title) => `"${title}"`).join(', ');
  return `${['Refused', place, REFUSALS[reason] ?? reason, choices].filter(Boolean).join(': ')}. Nothing was changed.`;
}

function describeProblems(heading: string, count: number, problems: ImportProblem[]): string[] {
  const lines = problems
    .slice(0, MAX_PRINTED)
    .map(
      ({ file, line, cause, title, value }) =>
        `  ${file}, line ${line}${title && ` (${title})`}: ${CAUSES[cause]}${value && `: "${value}"`}`,
    );
  const rest = count > lines.length ? [`  and ${figure(count - lines.length)} more`] : [];
  return [`${heading}: ${figure(count)}`, ...lines, ...rest];
}

export function describeOutcome({ report, problems, missingIds }: Outcome, dryRun: boolean): string {
  const { products, added, changed } = report;
  const isSkipped = ({ cause }: ImportProblem): boolean => cause in SKIP_CAUSES;
  const tally = `${figure(added)} added, ${figure(changed)} changed, ${figure(products - added - changed)} unchanged`;
  return [
    `Categories: ${figure(report.categories)}`,
    `Products: ${figure(products)} (${figure(report.productsWithoutPrice)} with no price, ${figure(report.productsWithoutAge)} with no age)`,
    `Offers: ${figure(report.offers)} (${figure(report.offersOutOfStock)} out of stock)`,
    `Sum of prices: ${figure(report.priceSum / 100)} RUB${report.priceType ? ` (price type "${report.priceType}")` : ''}`,
    `Units: ${figure(report.units)}`,
    `Warehouses: ${figure(report.warehouses)}`,
    ...describeProblems('Skipped rows', report.skipped, problems.filter(isSkipped)),
    ...describeProblems(
      'Warnings',
      report.warnings,
      problems.filter((problem) => !isSkipped(problem)),
    ),
    ...(missingIds?.length
      ? [
          `Offers on sale that these files leave out: ${figure(missingIds.length)}. A manager can hide them in the office.`,
        ]
      : []),
    dryRun ? `Dry run, nothing was changed. Products would be: ${tally}.` : `Imported. Products: ${tally}.`,
  ].join('\n');
}
