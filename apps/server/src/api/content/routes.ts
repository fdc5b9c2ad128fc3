import type { Domain } from '../../http/domain';

export const contentDomain: Domain = { endpoints: [] };
