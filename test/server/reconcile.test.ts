import { findDiscrepancies } from '@lukoshko/server/api/card/reconcile';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { addProduct } from '../support/goods';
import { giveGiftCard } from '../support/loyalty';
import { buy, line } from '../support/orders';
import { addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);

const env = { ...process.env, DATABASE_URL: shop.settings.DATABASE_URL };
const runCommand = () => promisify(execFile)('npm', ['run', '--silent', 'reconcile'], { env });

test('the command passes on sound books, and names each figure that was tampered with', async () => {
  const anna = await addShopper(shop, { bonuses: 500 });
  const { code } = await giveGiftCard(shop, anna, anna, 500_00);
  await buy(anna, [line(await addProduct(shop), 2)], { bonusSpent: 100, giftCardCode: code });
  expect((await runCommand()).stdout).toContain('agree');

  await shop.sql('update cards set balance = balance + 1, pending = pending + 1');
  await shop.sql('update bonus_holds set amount = amount + 2');
  await shop.sql('update gift_cards set balance = 1');
  await shop.sql('update stock set reserved = 0');
  await shop.sql('update orders set bonus_spent = 101, gift_card_used = 49900 where bonus_spent = 100');
  const found = (await findDiscrepancies(shop.db)).map(({ figure, stored, expected }) => [figure, stored, expected]);
  expect(found).toEqual([
    ['card balance', 401, 400],
    ['card pending', 71, 70],
    ['hold', 72, 70],
    ['order earnings', 70, 72],
    ['open order bonuses', 101, 100],
    ['open order gift money', 499_00, 500_00],
    ['gift card balance', 1, 0],
    ['reserved units', 0, 2],
  ]);
  const report = `card balance of ${(await anna.api.getCard()).number}: stored 401, expected 400`;
  await expect(runCommand()).rejects.toMatchObject({ code: 1, stdout: expect.stringContaining(report) });
});
