import type { Domain } from '../../http/domain';

export const accountDomain: Domain = { endpoints: [] };
