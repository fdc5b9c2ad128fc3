import type { Domain } from '../../http/domain';

export const editorsDomain: Domain = { endpoints: [] };
