import Constants from 'expo-constants';
import { z } from 'zod';

const appConfigSchema = z.object({
  apiBaseUrl: z.string(),
  /** Origin of parcel links and of the terms and privacy pages. */
  linkBaseUrl: z.string(),
  appVersion: z.string(),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

/** Returns the values that app.config.js fixed at build time. */
export function readBuildConfig(): AppConfig {
  const { extra, version } = Constants.expoConfig ?? {};
  return appConfigSchema.parse({ ...extra, appVersion: version });
}
