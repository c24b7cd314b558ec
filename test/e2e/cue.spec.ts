import { expect } from '@playwright/test';

import { getFixturePath } from '@test/support/fixtures';

import { chooseFiles, getButton, getTab, openPreview, test } from './support/preview';

test('a picked image plays as the consecutive tracks of its sheet', async ({ page }) => {
  await openPreview(page, '/?samples=0');
  await chooseFiles(
    page,
    'Import files',
    ['sidecars/disc.cue', 'sidecars/disc.flac'].map(getFixturePath),
  );
  await getButton(page, 'Done').tap();
  await getTab(page, 'Albums').tap();
  await getButton(page, /^Night Crossing/).tap();
  await page.getByText('Departure').tap();
  await getButton(page, /^Open Now Playing: Departure/).waitFor();

  await page.evaluate(() => globalThis.duskdial.stores.playerStore.getState().seekTo(18_500));

  await expect(getButton(page, /^Open Now Playing: Café on Deck/)).toBeVisible();
});
