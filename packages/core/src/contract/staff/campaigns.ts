import { z } from 'zod';
import { AGE_BANDS } from '../../rules/age';
import { MANAGERS } from '../../rules/roles';
import { id, instant, pageOf, text } from '../fields';
import { route } from '../route';
import { recordQuery } from './editors/records';

export * from '../../rules/birth-dates';

const ageBand = z.enum(AGE_BANDS.map((band) => band.id));

export const campaignForm = z
  .object({
    title: text(80),
    body: text(300),
    /** Null reaches everyone who opted in, with children or without. */
    ageBand: ageBand.nullable().default(null),
    /** What a tap opens. With neither, it opens the home screen. */
    dealId: id.nullable().default(null),
    newsId: id.nullable().default(null),
  })
  .refine(({ dealId, newsId }) => !dealId || !newsId, { path: ['newsId'], error: 'Выберите либо акцию, либо новость' });
export type CampaignForm = z.output<typeof campaignForm>;

const campaignRow = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  ageBand: ageBand.nullable(),
  createdAt: instant,
  /** Null until it has been sent. */
  recipients: z.int().nullable(),
});

export const campaignRoutes = {
  findCampaigns: route('GET /staff/campaigns', MANAGERS, 'Campaigns, newest first', {
    query: recordQuery,
    response: pageOf(campaignRow),
  }),
  countAudience: route('GET /staff/campaigns/audience', MANAGERS, 'How many people a campaign would reach', {
    query: z.object({ ageBand: ageBand.optional() }),
    response: z.object({ count: z.int() }),
  }),
  sendCampaign: route('POST /staff/campaigns', MANAGERS, 'Send a promotional notice, once for each key', {
    headers: z.object({ 'idempotency-key': text(200) }),
    body: campaignForm,
    response: campaignRow,
  }),
};
