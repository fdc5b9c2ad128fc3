import { Refusal } from '@lukoshko/core';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { pipeline, Readable } from 'node:stream';
import type { Sheet } from './sheet';
import { HEADER_ROWS, headerOf, listsGoods, type SheetRow } from './sheet-header';

const DELIMITERS = [';', '\t', ',', '|'];
const OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 1_000_000,
};

/** The separator is the one under which a header with the most known columns appears. */
function delimiterOf(head: string): string {
  const known = DELIMITERS.map((delimiter) => {
    const options = { ...OPTIONS, delimiter, to: HEADER_ROWS, skip_empty_lines: true, skip_records_with_error: true };
    const headers = parseAtOnce(head, options).map((cells) => headerOf({ line: 0, cells }));
    return Object.keys(headers.find(listsGoods)?.at ?? {}).length;
  });
  const delimiter = DELIMITERS[known.indexOf(Math.max(1, ...known))];
  if (!delimiter) throw new Refusal('import_no_header');
  return delimiter;
}

export function csvSheet(name: string, head: string, text: () => AsyncIterable<string>): Sheet {
  const delimiter = delimiterOf(head);
  async function* rows(): AsyncGenerator<SheetRow> {
    // A fault reaches the loop below, through the parser.
    const records = pipeline(Readable.from(text()), parse({ ...OPTIONS, delimiter }), () => undefined);
    let line = 0;
    try {
      for await (const cells of records) yield { line: (line += 1), cells };
    } catch (error) {
      throw error instanceof CsvError
        ? new Refusal('import_broken', { details: { line: Number(error.records) + 1 } })
        : error;
    }
  }
  return { name, delimited: true, rows };
}
