import type { Page } from '@playwright/test';
import memoize from 'lodash/memoize';

/** Emulation shares one session, because a later one resets the safe area at the next navigation. */
export const getEmulationSession = memoize((page: Page) => page.context().newCDPSession(page));

/** Makes navigator.onLine true, which it otherwise is not on a machine that has only loopback. */
export async function setOnline(page: Page) {
  await page.context().setOffline(false);
  const session = await getEmulationSession(page);
  await session.send('Network.enable');
  // Chromium overrides its connection state only for conditions that differ from the default.
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 1,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });
}
