import { fileURLToPath } from 'node:url';

export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
export const OFFICE_FOLDER = fileURLToPath(new URL('../../office/dist', import.meta.url));
