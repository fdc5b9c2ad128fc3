import type { Domain } from '../../http/domain';

export const dashboardDomain: Domain = { endpoints: [] };
