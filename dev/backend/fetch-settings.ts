import { setTimeout as delay } from 'node:timers/promises';

import type { Settings } from '@functions/settings';

import { DEV_SERVER_ORIGIN } from './emulator-environment';

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;

/** Returns the functions' settings, which hold keys that the dev server generates as it starts. */
export async function fetchSettings(): Promise<Settings> {
  const response = await fetch(`${DEV_SERVER_ORIGIN}/function-settings`);
  if (!response.ok) throw new Error(`GET ${response.url} failed with status ${response.status}`);
  return (await response.json()) as Settings;
}

/** Retries fetchSettings while the dev server starts. */
export async function waitForSettings(signal: AbortSignal): Promise<Settings> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (true) {
    try {
      return await fetchSettings();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await delay(POLL_INTERVAL_MS, undefined, { signal });
    }
  }
}
