import { expect, type Page } from '@playwright/test';

import { getButton, getTab, measureOutputPeak, openPreview, test } from './support/preview';

async function openDeviceLibrary(page: Page, query: string) {
  await openPreview(page, `/?samples=0${query}`);
  await getTab(page, 'Device Library').tap();
}

test('allowing access lists the songs on the phone', async ({ page }) => {
  await openDeviceLibrary(page, '');

  await getButton(page, 'Allow access').tap();

  await expect(getButton(page, /^Above the Treeline Moss & Granite/)).toBeVisible();
});

test('denied access offers Open Settings', async ({ page }) => {
  await openDeviceLibrary(page, '&device=denied');

  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('a device track plays outside the audio graph', async ({ page }) => {
  await openDeviceLibrary(page, '&device=granted');

  await getButton(page, /^Above the Treeline/).tap();

  await page.waitForFunction(
    () => globalThis.duskdial.stores.positionStore.getState().positionMs > 1000,
  );
  expect(await measureOutputPeak(page)).toBe(0);
});
