import type { Domain } from '../../http/domain';

export const reviewsDomain: Domain = { endpoints: [] };
