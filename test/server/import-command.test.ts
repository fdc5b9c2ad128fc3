import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { throwAwayDatabase } from '../../dev/database';
import { catalogue, offer, offers, price, product, TWO_PRICE_TYPES, units } from '../support/import-files';

const database = await throwAwayDatabase();
const folder = await mkdtemp(path.join(tmpdir(), 'lukoshko-'));
afterAll(() => Promise.all([database.drop(), rm(folder, { recursive: true })]));

function command(...args) {
  const env = { ...process.env, DATABASE_URL: database.url, FILES_FOLDER: path.join(folder, 'files') };
  return spawnSync('npm', ['run', '--silent', 'import', '--', ...args], { env, encoding: 'utf8' });
}

test('the command migrates an empty database, asks for a price type, and prints what it found', async () => {
  const list = [offer('p', price({ cost: 700, retail: '1299.90' }), units(4)), offer('lost', price({ retail: 5 }))];
  await writeFile(path.join(folder, 'import.xml'), catalogue([product('p', 'Коврик')]));
  await writeFile(path.join(folder, 'offers.xml'), offers(list, { head: TWO_PRICE_TYPES }));

  expect(command(folder)).toMatchObject({ status: 1, stderr: expect.stringMatching(/--price-type.*"Розничная"/) });
  expect(command(folder, '--price-type', 'Розничная', '--dry-run').stdout).toContain('nothing was changed');
  const { status, stdout } = command(folder, '--price-type', 'Розничная');
  expect(status).toBe(0);
  for (const part of [new URL(database.url).pathname, '1,299.90 RUB', 'Units: 4', 'offers.xml, line 4', '1 added'])
    expect(stdout).toContain(part);
});
