import type { Domain } from '../../http/domain';

export const importsDomain: Domain = { endpoints: [] };
