import { expect, type Page } from '@playwright/test';

import { getButton, openPreview, playSampleAlbum, test } from './support/preview';
import { dragTouch } from './support/touch';

/** Opens the lyrics of a paused track, whose line "Carry me over" is current. */
async function openLyrics(page: Page) {
  await openPreview(page);
  await playSampleAlbum(page);
  await getButton(page, /^Open Now Playing/).tap();
  await getButton(page, 'Pause').tap();
  await getButton(page, 'Show lyrics').tap();
  await getButton(page, 'Carry me over').tap();
  await expect(getButton(page, 'The town has not woken yet')).not.toBeInViewport();
}

test('the lyrics scroll to the line that a seek reaches', async ({ page }) => {
  await openLyrics(page);

  await getButton(page, 'Previous').tap();

  await expect(getButton(page, /^Five o’clock/)).toBeInViewport({ ratio: 1 });
});

test('a downward drag scrolls the lyrics instead of closing Now Playing', async ({ page }) => {
  await openLyrics(page);

  await dragTouch(getButton(page, 'Carry me over'), { deltaY: 300 });

  await expect(getButton(page, 'The town has not woken yet')).toBeInViewport();
});
