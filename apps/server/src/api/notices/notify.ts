import { sql } from 'drizzle-orm';
import { array, rows, type Db } from '../../db/database';
import { publish } from '../../runtime/events';
import type { Shop } from '../../shop';
import type { notices } from './tables';

export type NewNotice = Pick<typeof notices.$inferInsert, 'kind' | 'title' | 'body' | 'link' | 'aboutProfileId'>;

/** Puts a notice in a few people's inboxes, unless their settings turn its kind off. */
export async function notify(shop: Shop, db: Db, profileIds: string[], notice: NewNotice): Promise<void> {
  const { kind, title, body, link, aboutProfileId = null } = notice;
  const told = await rows<{ id: string }>(
    db,
    sql`insert into notices (profile_id, kind, title, body, link, about_profile_id, created_at)
        select id, ${kind}, ${title}, ${body}, ${link}, ${aboutProfileId}, ${shop.clock.now()} from profiles
        where id = any(${array(profileIds)})
          and case ${kind}::text when 'order' then push_orders when 'promo' then push_promo else true end
        for key share
        returning profile_id as id`,
  );
  if (told.length > 0) await publish(db, { topic: 'notice', profileIds: told.map(({ id }) => id) });
}
