import * as z from 'zod';

import type { Logger } from '@/services/logging/logger';

const backendConfigSchema = z.object({
  apiKey: z.string('EXPO_PUBLIC_FIREBASE_API_KEY is missing').min(1),
  projectId: z.string('EXPO_PUBLIC_FIREBASE_PROJECT_ID is missing').min(1),
  // Requests carry the ID token, so they must be encrypted.
  functionsUrl: z
    .url({ protocol: /^https$/, error: 'EXPO_PUBLIC_FUNCTIONS_URL must be an https address' })
    .transform((url) => url.replace(/\/+$/, '')),
});

export type BackendConfig = z.infer<typeof backendConfigSchema>;

/** Returns null, so that the app runs without a server, if the settings are absent or invalid. */
export function parseBackendConfig(
  settings: Partial<BackendConfig>,
  logger: Logger,
): BackendConfig | null {
  if (!Object.values(settings).some(Boolean)) return null;
  const result = backendConfigSchema.safeParse(settings);
  if (result.success) return result.data;
  logger.logError(new Error(result.error.issues.map(({ message }) => message).join('; ')));
  return null;
}

/** Reads the settings that Expo inlines from the environment when it bundles the app. */
export function readBackendConfig(logger: Logger): BackendConfig | null {
  const settings = {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    functionsUrl: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  };
  return parseBackendConfig(settings, logger);
}
