import type { Domain } from '../../http/domain';

export const customersDomain: Domain = { endpoints: [] };
