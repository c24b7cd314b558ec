import { expect } from '@playwright/test';

import { getButton, openPreview, test } from './support/preview';
import { seedPreviewTracks } from './support/seed-preview';
import { longPressElement } from './support/touch';

test('acceptance check 5: a long press on a folder of 10 tracks plays all 10 shuffled', async ({
  page,
}) => {
  await openPreview(page);

  await longPressElement(getButton(page, /^Ambient 10 songs/));

  const readPlayerState = () =>
    page.evaluate(() => {
      const { status, shuffle, items } = globalThis.duskdial.stores.playerStore.getState();
      return { status, shuffle, trackCount: new Set(items.map(({ trackId }) => trackId)).size };
    });
  await expect.poll(readPlayerState).toEqual({ status: 'playing', shuffle: true, trackCount: 10 });
});

test('a touch on the A-Z index scrolls to that letter', async ({ page }) => {
  await openPreview(page, '/?samples=0');
  const folders = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].flatMap((letter) => [
    `${letter} one`,
    `${letter} two`,
  ]);
  await seedPreviewTracks(
    page,
    folders.map((folder) => ({ folder, title: folder })),
  );

  await page.getByRole('slider', { name: 'Jump to letter' }).getByText('R').tap();

  await expect(getButton(page, /^R one/)).toBeInViewport({ ratio: 0.9 });
  await expect(getButton(page, /^Q one/)).not.toBeInViewport();
});
