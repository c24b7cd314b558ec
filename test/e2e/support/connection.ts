import type { Page } from '@playwright/test';

/** Makes navigator.onLine true, which it otherwise is not on a machine that has only loopback. */
export async function setOnline(page: Page) {
  await page.context().setOffline(false);
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  // Chromium overrides its connection state only for conditions that differ from the default.
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 1,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });
}
