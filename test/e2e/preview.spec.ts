import { expect } from '@playwright/test';

import {
  getButton,
  getTab,
  measureOutputPeak,
  openPreview,
  playSampleAlbum,
  test,
} from './support/preview';

test('a sample track is audible at the output of the graph', async ({ page }) => {
  await openPreview(page);

  await playSampleAlbum(page);

  await expect.poll(() => measureOutputPeak(page)).toBeGreaterThan(0.02);
});

test('the saved queue plays after a reload', async ({ page }) => {
  await openPreview(page);
  await playSampleAlbum(page);
  await page.waitForFunction(
    () => globalThis.duskdial.stores.positionStore.getState().positionMs > 1000,
  );

  await openPreview(page);
  await getButton(page, 'Play').tap();

  await expect.poll(() => measureOutputPeak(page)).toBeGreaterThan(0.02);
});

test('a second tab explains that the library is in use', async ({ page, context }) => {
  await openPreview(page, '/?samples=0');

  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await expect(secondPage.getByText('Duskdial is open in another tab')).toBeVisible();
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false });

  test('the app is laid out for a phone’s width', async ({ page }) => {
    await openPreview(page);

    await getTab(page, 'Albums').click();

    await expect(getButton(page, /^Casa Lenta/)).toHaveCSS('width', '168px');
  });
});
