import type { Domain } from '../../http/domain';

export const favouritesDomain: Domain = { endpoints: [] };
