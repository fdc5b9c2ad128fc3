import type { Domain } from '../../http/domain';

export const familyDomain: Domain = { endpoints: [] };
