import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { getEmulationSession } from '@test/e2e/support/connection';
import { test as previewTest } from '@test/e2e/support/preview';

const OUTPUT_DIRECTORY = join(__dirname, '../../build/screenshots');
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 24, bottom: 0 };

/** Gives the page a phone's safe area. */
export const test = previewTest.extend({
  async page({ page, viewport }, runTest) {
    const insets = viewport!.height > 700 ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;
    const session = await getEmulationSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await runTest(page);
  },
});

/** Saves build/screenshots/<name>-<theme>-<width>.png once the screen has stopped changing. */
export async function captureScreen(page: Page, name: string) {
  let image = await page.screenshot({ animations: 'disabled' });
  async function isScreenStable() {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    return image.equals(previousImage);
  }
  await expect.poll(isScreenStable, { intervals: [150] }).toBe(true);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}-${test.info().project.name}.png`), image);
}

/** Scrolls the list in the middle of the screen until `lastRow` exists and the list can go no further. */
export async function scrollToEnd(lastRow: Locator) {
  const { mouse } = lastRow.page();
  await mouse.move(180, 400);
  await expect(async () => {
    await mouse.wheel(0, 100_000);
    await expect(lastRow).toBeInViewport({ timeout: 500 });
  }).toPass();
  await mouse.wheel(0, 100_000);
}

/** Shows a playing track at a fixed position, so that the screen can stop changing. */
export function freezePosition(page: Page, positionMs = 13_000) {
  return page.evaluate((frozenMs) => {
    const { positionStore } = globalThis.duskdial.stores;
    positionStore.setState({ positionMs: frozenMs });
    positionStore.setState = () => {};
  }, positionMs);
}
