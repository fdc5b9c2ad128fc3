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
function layoutOf(head: string): { delimiter: string; width: number } {
  const layouts = DELIMITERS.flatMap((delimiter) => {
    const options = { ...OPTIONS, delimiter, to: HEADER_ROWS, skip_empty_lines: true, skip_records_with_error: true };
    const header = parseAtOnce(head, options)
      .map((cells) => headerOf({ line: 0, cells }))
      .find(listsGoods);
    return header ? { delimiter, width: header.cells.length, known: Object.keys(header.at).length } : [];
  });
  const [best] = layouts.sort((a, b) => b.known - a.known);
  if (!best) throw new Refusal('import_no_header');
  return best;
}

export function csvSheet(name: string, head: string, text: () => AsyncIterable<string>): Sheet {
  const { delimiter, width } = layoutOf(head);
  async function* rows(): AsyncGenerator<SheetRow> {
    let ending = '';
    const chunks = Readable.from(text()).map((chunk: string) => {
      ending = chunk.at(-1) ?? ending;
      return chunk;
    });
    // A fault reaches the loop below, through the parser.
    const records = pipeline(chunks, parse({ ...OPTIONS, delimiter }), () => undefined);
    let [line, firstShortLine] = [0, 0];
    try {
      for await (const cells of records) {
        line += 1;
        if (cells.length < width && cells.join('')) firstShortLine ||= line;
        yield { line, cells };
      }
    } catch (error) {
      throw error instanceof CsvError
        ? new Refusal('import_broken', { details: { line: Number(error.records) + 1 } })
        : error;
    }
    // Only the last row is short, and it has no end: its «12» may be what is left of «1299».
    if (line > 2 && firstShortLine === line && !/[\r\n]/.test(ending))
      throw new Refusal('import_broken', { details: { line } });
  }
  return { name, delimited: true, rows };
}
