import type { Domain } from '../../http/domain';

export const noticesDomain: Domain = { endpoints: [] };
