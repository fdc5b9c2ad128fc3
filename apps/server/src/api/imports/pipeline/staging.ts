import { Refusal } from '@lukoshko/core';
import { createHash } from 'node:crypto';
import type pg from 'pg';
import type { Row } from '../readers/contents';

const MAX_ROWS = 3_000_000;
const FLUSH_CHARACTERS = 500_000;
/** Products in one transaction: few enough that a checkout which needs one of them waits only a moment. */
const BATCH = 500;
/** Batches shrink to stay under this, and one product's rows may not exceed it. */
const BATCH_BYTES = 16 * 1024 ** 2;

export interface StagedProduct {
  /** Null for one that the shop doesn't have yet. */
  id: string | null;
  key: string;
  rows: Row[];
}

/** Walks a query's result without holding it in memory, or a transaction open. */
export async function* inBatches<Item extends object>(
  session: pg.Client,
  query: string,
  values: unknown[] = [],
  size = BATCH,
): AsyncGenerator<Item[]> {
  await session.query(`declare walk no scroll cursor with hold for ${query}`, values);
  for (;;) {
    const { rows } = await session.query<Item>(`fetch ${size} from walk`);
    if (rows.length === 0) break;
    yield rows;
  }
  await session.query('close walk');
}

/**
 * Holds the files' rows in temporary tables. Nothing is applied until every file has been read to its end, a
 * product's rows meet whichever files they were in, and memory doesn't grow with the catalogue.
 */
export class Staging {
  count = 0;
  hasOffers = false;
  private waiting: string[] = [];
  private characters = 0;
  private batchSize = BATCH;
  private readonly hash = createHash('sha256');

  private constructor(private readonly session: pg.Client) {}

  static async open(session: pg.Client): Promise<Staging> {
    await session.query(`
      create temp table staged (n int, part text collate "C", product_key text collate "C", variant_key text collate "C", row text);
      create temp table matched (product_key text collate "C" primary key, product_id uuid unique)`);
    return new Staging(session);
  }

  async add(row: Row, fileNumber: number): Promise<void> {
    if ((this.count += 1) > MAX_ROWS) throw new Refusal('import_too_large');
    const { offer, product, productKey } = row;
    if (offer) {
      this.hasOffers = true;
      this.hash.update(`${offer.key} ${offer.quantity} ${offer.warehouses}\n`);
    }
    // One 1C file may name a variant twice: in its catalogue, and among its offers.
    const part = `${fileNumber}${product ? 'c' : 'o'}`;
    // Neither keys nor JSON hold tabs or line breaks.
    const line = [this.count, part, productKey, offer?.key, JSON.stringify(row)].join('\t');
    this.waiting.push(line);
    if ((this.characters += line.length) > FLUSH_CHARACTERS) await this.flush();
  }

  private async flush(): Promise<void> {
    this.characters = 0;
    await this.session.query(
      `insert into staged select f[1]::int, f[2], f[3], nullif(f[4], ''), f[5]
       from unnest(string_to_array($1, E'\\n')) line, string_to_array(line, E'\\t') f`,
      [this.waiting.splice(0).join('\n')],
    );
  }

  /** Ends the reading, and returns a hash of the stock that the files count. */
  async close(): Promise<string> {
    await this.flush();
    await this.session.query('analyze staged (n, product_key, variant_key)');
    const { rows } = await this.session.query<{ bytes: number }>(
      'select sum(octet_length(row))::float8 as bytes from staged group by product_key order by 1 desc limit 1',
    );
    this.batchSize = Math.min(BATCH, Math.floor(BATCH_BYTES / (rows[0]?.bytes ?? 1)));
    if (this.batchSize === 0) throw new Refusal('import_too_large');
    return this.hash.digest('hex');
  }

  /** Drops each row that names a variant for the second time in a file, or under a second product. */
  async dropRepeats(onRepeat: (row: Row) => void): Promise<void> {
    await this.session.query(`
      create temp table repeats as
      select n from (select n, lag(part) over same = part or first_value(product_key) over same <> product_key as again
                     from staged where variant_key is not null window same as (partition by variant_key order by n)) rows
      where again`);
    const repeats = 'select row from staged join repeats using (n) order by n';
    for await (const batch of inBatches<{ row: string }>(this.session, repeats))
      for (const { row } of batch) onRepeat(JSON.parse(row) as Row);
    await this.session.query('delete from staged using repeats where staged.n = repeats.n');
  }

  /** Products in the files' order. One whose key has changed, as on a change of title, is known by its variants. */
  async *products(): AsyncGenerator<StagedProduct[]> {
    await this.session.query(`
      insert into matched select external_id, id from products where external_id in (select product_key from staged);
      analyze matched;
      insert into matched
      select s.product_key, v.product_id from staged s join variants v on v.external_id = s.variant_key
      where not exists (select from matched m where m.product_key = s.product_key) order by s.n
      on conflict do nothing`);
    yield* inBatches<StagedProduct>(
      this.session,
      `select m.product_id as id, product_key as key, rows::json
       from (select product_key, min(n) as first, '[' || string_agg(row, ',' order by n) || ']' as rows
             from staged group by product_key) goods
       left join matched m using (product_key) order by first`,
      [],
      this.batchSize,
    );
  }
}
