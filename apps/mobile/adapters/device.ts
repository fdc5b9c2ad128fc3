import { screenBrightness } from './brightness';
import { crashReports } from './crash-reports';
import { photoFolder } from './photo-folder';

export { secureTokens as tokenVault } from './secure-tokens';

/** What a phone provides, in a release and under the dev entry alike. */
export const deviceServices = { brightness: screenBrightness, crashReports, photoFolder };
