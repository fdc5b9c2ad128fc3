import { Refusal } from '@lukoshko/core';
import { changedFields, type CampaignForm } from '@lukoshko/core/staff';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { transaction, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import { publish } from '../../runtime/events';
import type { Job } from '../../runtime/jobs';
import { tokenHash } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { isPublished, isRunning } from '../content/queries';
import { deals, news } from '../content/tables';
import { refusalAt } from '../editors/records';
import { audit } from '../team/audit';
import { inAudience } from './audience';
import { campaigns } from './tables';

export const deliverCampaign: Job<{ campaignId: string }> = {
  name: 'deliver-campaign',
  timeoutSeconds: 300,
  run: (shop, { campaignId }) =>
    transaction(shop.db, async (tx) => {
      // The notices and their count commit together, so a second run waits here and then finds nothing to send.
      const unsent = and(eq(campaigns.id, campaignId), isNull(campaigns.recipients));
      const [campaign] = await tx.select().from(campaigns).where(unsent).for('update');
      if (!campaign) return;
      const { title, body, link, ageBand } = campaign;
      const { rowCount } = await tx.execute(
        sql`insert into notices (profile_id, kind, title, body, link, created_at)
            select id, 'promo', ${title}, ${body}, ${link}, ${shop.clock.now()} from profiles
            where ${inAudience(ageBand, shop.today())} for key share`,
      );
      await tx.update(campaigns).set({ recipients: rowCount }).where(unsent);
      await publish(tx, { topic: 'campaign' });
    }),
};

function linkOf({ dealId, newsId }: CampaignForm): string {
  if (dealId) return `/deals/${dealId}`;
  return newsId ? `/news/${newsId}` : '/';
}

/** A notice can't be taken back, so it may lead only to what customers can open now. */
async function checkLink(tx: Tx, { dealId, newsId }: CampaignForm, now: Date): Promise<void> {
  if (dealId && !(await tx.$count(deals, and(eq(deals.id, dealId), isRunning(now)))))
    throw refusalAt('dealId', 'link_not_live');
  if (newsId && !(await tx.$count(news, and(eq(news.id, newsId), isPublished(now)))))
    throw refusalAt('newsId', 'link_not_live');
}

export function queueCampaign(
  shop: Shop,
  actorId: string,
  key: string,
  form: CampaignForm,
): Promise<typeof campaigns.$inferSelect> {
  const keyHash = tokenHash(key);
  const createdAt = shop.clock.now();
  const { title, body, ageBand } = form;
  const content = { title, body, ageBand, link: linkOf(form) };
  return transaction(shop.db, async (tx) => {
    const [campaign] = await tx
      .insert(campaigns)
      .values({ ...content, keyHash, createdAt })
      .onConflictDoNothing()
      .returning();
    if (!campaign) {
      const earlier = found(await tx.select().from(campaigns).where(eq(campaigns.keyHash, keyHash)));
      if (Object.keys(changedFields(earlier, content)).length === 0) return earlier;
      throw new Refusal('key_reused', { message: 'Эта рассылка уже ушла в прежнем виде. Для другой создайте новую' });
    }
    await checkLink(tx, form, createdAt);
    await shop.jobs.add(tx, deliverCampaign, { campaignId: campaign.id });
    await audit(shop, tx, { actorId, action: 'campaign', subjectId: campaign.id, details: { title, ageBand } });
    return campaign;
  });
}
