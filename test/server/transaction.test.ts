import { awaitPipelined, rows, transaction } from '@lukoshko/server/db/database';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openShop } from '../support/shop';

let shop;
beforeAll(async () => {
  shop = await openShop();
});
afterAll(() => shop.close());

test('a rejected operation rolls back the later statements of its siblings', async () => {
  await shop.sql('create table pipeline_rows (value int)');
  async function insertTwoRows(tx) {
    await rows(tx, sql`insert into pipeline_rows values (1)`);
    await rows(tx, sql`insert into pipeline_rows values (2)`);
  }
  let insertion;

  const result = transaction(shop.db, (tx) => {
    insertion = insertTwoRows(tx);
    return awaitPipelined([Promise.reject(new Error('expected failure')), insertion]);
  });

  await expect(result).rejects.toThrow('expected failure');
  await insertion;
  expect(await shop.sql('select value from pipeline_rows')).toEqual([]);
});

test('a statement first sent in an aborted transaction can be prepared again on that connection', async () => {
  const statement = sql`select 42 as value`;

  const retriedRows = await transaction(shop.db, async (tx) => {
    await tx.execute('savepoint before_failure');
    const failingBatch = awaitPipelined([rows(tx, sql`select 1 / 0`), rows(tx, statement)]);
    await expect(failingBatch).rejects.toMatchObject({ code: '22012' });
    await tx.execute('rollback to before_failure');
    return rows(tx, statement);
  });

  expect(retriedRows).toEqual([{ value: 42 }]);
});
