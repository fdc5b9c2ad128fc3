import type { Domain } from '../../http/domain';

export const chatDomain: Domain = { endpoints: [] };
