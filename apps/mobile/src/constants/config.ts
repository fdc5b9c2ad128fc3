import Constants from 'expo-constants';
import { z } from 'zod';

/** What app.config.js took from the environment when the app was built. */
export const appConfig = z
  .object({
    apiUrl: z.string('Set API_URL when building the app').transform((url) => url.replace(/\/$/, '')),
    hasMapsKey: z.boolean(),
    mapTilesUrl: z.string().optional(),
    sentryDsn: z.string().optional(),
  })
  .parse(Constants.expoConfig?.extra);
