import { HOUR, later, MINUTE, type Page, type PageQuery } from '@lukoshko/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import { rows, transaction, type Db } from '../../../db/database';
import { byOffset } from '../../../db/paging';
import type { Job } from '../../../runtime/jobs';
import type { Shop } from '../../../shop';
import { audit } from '../../team/audit';
import { pictureHosts } from '../tables';
import { download } from './download';
import { receivePicture, type Picture } from './gallery';

const MAX_TRIES = 3;
const AT_ONCE = 2;

function due({ clock }: Shop): SQL {
  return sql`select product_id, address from import_pictures
             where photo is null and host = any(array(select host from picture_hosts)) and tries < ${MAX_TRIES}
               and (tried_at is null or tried_at <= ${later(clock.now(), -HOUR)})`;
}

/** Fetches a few pictures and queues itself again, so that a server which is stopping waits for only those. */
export const picturesJob: Job<object> = {
  name: 'fetch-pictures',
  async run(shop) {
    const pictures = await rows<Picture>(
      shop.db,
      sql`with taken as materialized (${due(shop)} limit ${AT_ONCE} for update skip locked)
          update import_pictures set tries = tries + 1, tried_at = ${shop.clock.now()}
          where (product_id, address) in (table taken) returning product_id as "productId", address`,
    );
    if (pictures.length === 0) return;
    const hosts = (await shop.db.select().from(pictureHosts)).map(({ host }) => host);
    await Promise.all(
      pictures.map((picture) =>
        download(picture.address, hosts)
          .then((bytes) => receivePicture(shop, picture, bytes))
          .catch((err: unknown) => shop.log.warn({ err, productId: picture.productId }, 'picture not fetched')),
      ),
    );
    await shop.jobs.add(shop.db, picturesJob, {});
  },
};

/** Starts the fetching when pictures are due and none has been tried for a minute, which means that it has stopped. */
export async function queuePictures(shop: Shop): Promise<void> {
  const waiting = await rows(
    shop.db,
    sql`${due(shop)} and not exists (select from import_pictures where tried_at > ${later(shop.clock.now(), -MINUTE)}) limit 1`,
  );
  if (waiting.length > 0) await shop.jobs.add(shop.db, picturesJob, {});
}

interface PictureHost {
  id: string;
  allowed: boolean;
  waiting: number;
  failed: number;
}

export function listHosts(db: Db, query: PageQuery): Promise<Page<PictureHost>> {
  return byOffset(query, (skip, take) =>
    rows<PictureHost>(
      db,
      sql`select host as id, h.host is not null as allowed, coalesce(waiting, 0)::int as waiting, coalesce(failed, 0)::int as failed
          from picture_hosts h full join (
            select host, count(*) filter (where tries = 0) as waiting, count(*) filter (where tries > 0) as failed
            from import_pictures where photo is null and host is not null group by host) named using (host)
          order by allowed desc, host offset ${skip} limit ${take}`,
    ),
  );
}

export function setHostAllowed(shop: Shop, host: string, allowed: boolean, actorId: string): Promise<void> {
  return transaction(shop.db, async (tx) => {
    await audit(shop, tx, { actorId, action: 'import', details: { pictureHost: host, allowed } });
    if (allowed) {
      await tx.insert(pictureHosts).values({ host }).onConflictDoNothing();
      await rows(
        tx,
        sql`update import_pictures set tries = 0, tried_at = null where host = ${host} and photo is null and tries > 0`,
      );
      await shop.jobs.add(tx, picturesJob, {});
    } else await tx.delete(pictureHosts).where(eq(pictureHosts.host, host));
  });
}
