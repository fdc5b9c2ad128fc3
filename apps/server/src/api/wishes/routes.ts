import type { Domain } from '../../http/domain';

export const wishesDomain: Domain = { endpoints: [] };
