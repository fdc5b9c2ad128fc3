import { STAFF_ROLES } from '@lukoshko/core';
import type { DevServer } from '../../server/create';
import type { Catalogue } from '../catalogue';
import { otherCustomers } from './customers';
import { demoFamily } from './family';
import { marketing } from './marketing';
import { hire } from './people';
import type { Stage } from './stage';
import { chats } from './talk';
import { setClockBack } from './timeline';

const HISTORY_DAYS = 44;

/** Opens the shop some weeks ago, and trades through its real routes up to the present. */
export async function loadHistory(server: DevServer, catalogue: Catalogue): Promise<void> {
  const { shop, outbox } = server;
  const today = shop.today();
  const timeline = setClockBack(server, HISTORY_DAYS);

  const staff = {} as Stage['staff'];
  for (const role of STAFF_ROLES) staff[role] = await hire(server, role);

  const stage: Stage = { ...timeline, ...catalogue, server, staff, shoppers: new Map() };
  for (const story of [demoFamily(stage, today), ...otherCustomers(stage, today), ...chats(stage), marketing(stage)])
    timeline.add(story);
  await timeline.play();
  // Old codes would only confuse whoever opens the dev page.
  outbox.texts.length = 0;
}
