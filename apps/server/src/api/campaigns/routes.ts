import { campaignRoutes } from '@lukoshko/core/staff';
import { and, desc } from 'drizzle-orm';
import { newestFirst } from '../../db/paging';
import { serve, type Domain } from '../../http/domain';
import { hasWords } from '../editors/matching';
import { profiles } from '../profile/tables';
import { inAudience } from './audience';
import { deliverCampaign, queueCampaign } from './sending';
import { campaigns } from './tables';

export const campaignsDomain: Domain = {
  jobs: [deliverCampaign],
  endpoints: serve(campaignRoutes, {
    findCampaigns: ({ db }, { query }) =>
      newestFirst(query, campaigns.seq, (older, take) =>
        db
          .select()
          .from(campaigns)
          .where(and(older, hasWords(query.q, [campaigns.title, campaigns.body])))
          .orderBy(desc(campaigns.seq))
          .limit(take),
      ),
    countAudience: async (shop, { query }) => ({
      count: await shop.db.$count(profiles, inAudience(query.ageBand, shop.today())),
    }),
    sendCampaign: (shop, { caller, headers, body }) => queueCampaign(shop, caller.id, headers['idempotency-key'], body),
  }),
};
