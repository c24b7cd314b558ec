import { expect } from '@playwright/test';

import { corruptTracks, getButton, openPreview, playSampleAlbum, test } from './support/preview';
import { dragTouch } from './support/touch';

async function openPlayer(page, title) {
  await openPreview(page);
  await playSampleAlbum(page, title);
  await getButton(page, 'Pause').tap();
  await page.evaluate(() => globalThis.duskdial.stores.playerStore.getState().seekTo(0));
  await getButton(page, /^Open Now Playing/).tap();
}

function getArtwork(page, title = '') {
  return page.getByRole('img', { name: `Artwork for ${title}` });
}

test('acceptance check 3: a swipe left plays track 2', async ({ page }) => {
  await openPlayer(page, 'First Ferry');

  await dragTouch(getArtwork(page), { deltaX: -150 });

  await expect(getArtwork(page, 'Salt on the Windows')).toBeVisible();
});

test('acceptance check 3: a swipe right within 3 s returns to track 1', async ({ page }) => {
  await openPlayer(page, 'Salt on the Windows');

  await dragTouch(getArtwork(page), { deltaX: 150 });

  await expect(getArtwork(page, 'First Ferry')).toBeVisible();
});

test('a swipe down closes Now Playing', async ({ page }) => {
  await openPlayer(page, 'First Ferry');

  await dragTouch(getArtwork(page), { deltaY: 250 });

  await expect(getArtwork(page)).toBeHidden();
});

test('acceptance check 4: track 3, dragged above track 2, plays next', async ({ page }) => {
  await openPlayer(page, 'First Ferry');
  await getButton(page, 'Play').tap();
  await getButton(page, 'Queue').tap();
  const handle = page.getByRole('slider', { name: 'Reorder Paper Lighthouse' });

  await dragTouch(handle, { deltaY: -70 });
  await expect(handle).toHaveAttribute('aria-valuenow', '1');
  await getButton(page, 'Done').tap();
  await getButton(page, 'Next').tap();

  await expect(getArtwork(page, 'Paper Lighthouse')).toBeVisible();
});

test('a swipe removes a row from the queue', async ({ page }) => {
  await openPlayer(page, 'First Ferry');
  await getButton(page, 'Queue').tap();

  await dragTouch(page.getByRole('dialog').getByText('Slack Water'), { deltaX: -160 });

  await expect(page.getByRole('dialog').getByText(/^6 songs/)).toBeVisible();
});

test('acceptance check 12: a corrupt file is marked Unplayable while the next track plays', async ({
  page,
}) => {
  await openPreview(page);
  await corruptTracks(page, ['Salt on the Windows']);
  await playSampleAlbum(page, 'First Ferry');

  await getButton(page, 'Next').tap();

  await expect(getButton(page, /Salt on the Windows.*Unplayable/)).toBeVisible();
  await expect(getButton(page, /^Open Now Playing: Paper Lighthouse/)).toBeVisible();
});
