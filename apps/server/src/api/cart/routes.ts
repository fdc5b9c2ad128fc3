import type { Domain } from '../../http/domain';

export const cartDomain: Domain = { endpoints: [] };
