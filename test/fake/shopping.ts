import { browsing } from './browsing';
import { ordering } from './ordering';

export const shopping = (state) => ({ ...browsing(state), ...ordering(state) });
