import type { Domain } from '../../http/domain';

export const teamDomain: Domain = { endpoints: [] };
