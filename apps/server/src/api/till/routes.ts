import type { Domain } from '../../http/domain';

export const tillDomain: Domain = { endpoints: [] };
