import type { Domain } from '../../http/domain';

export const feedDomain: Domain = { endpoints: [] };
