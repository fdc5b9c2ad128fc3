import type { Domain } from '../../http/domain';

export const campaignsDomain: Domain = { endpoints: [] };
