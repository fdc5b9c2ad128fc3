import type { Domain } from '../../http/domain';

export const searchDomain: Domain = { endpoints: [] };
