import Constants from 'expo-constants';
import { z } from 'zod';

const configSchema = z.object({
  appVersion: z.string(),
  apiBaseUrl: z.url(),
  consultantPhone: z.string(),
  consultantEmail: z.string(),
  /** The platforms whose build holds a Google Maps key. */
  mapPlatforms: z.array(z.string()),
});

/** The build-time settings from app.config.ts. */
export const config = configSchema.parse({
  appVersion: Constants.expoConfig?.version,
  ...Constants.expoConfig?.extra,
});
