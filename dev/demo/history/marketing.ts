import { found } from '@lukoshko/server/db/errors';
import { randomUUID } from 'node:crypto';
import { routesFor } from './people';
import type { Stage } from './stage';
import type { Story } from './timeline';

const SYNONYMS = { памперсы: 'подгузники', соска: 'пустышка', портфель: 'ранец', велик: 'велосипед' };
const MISSED_SEARCHES = ['радионяня', 'радионяня', 'радионяня', 'слюнявчик', 'слюнявчик', 'молокоотсос'];

/** The manager tunes search and sends a campaign. */
export async function* marketing({ server, staff: { manager }, at }: Stage): Story {
  const guest = routesFor(server);
  for (const [phrase, meaning] of Object.entries(SYNONYMS)) await manager.createSynonym({ body: { phrase, meaning } });

  yield at(3, 11);
  const deal = found((await guest.listDeals()).items.filter(({ title }) => title === 'Первый прикорм'));
  await manager.sendCampaign({
    headers: { 'idempotency-key': randomUUID() },
    body: { title: deal.title, body: 'Всю неделю посуда, пюре и каши со скидкой до 25%', dealId: deal.id },
  });

  yield at(1, 16);
  for (const q of MISSED_SEARCHES) await guest.listProducts({ query: { q } });
}
