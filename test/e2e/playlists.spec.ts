import { expect, type Page } from '@playwright/test';

import { getButton, getTab, openPreview, test } from './support/preview';
import { seedPreviewPlaylist } from './support/seed-preview';
import { dragTouch } from './support/touch';

const ROW_HEIGHT = 62;

async function openPlaylist(page: Page) {
  await openPreview(page, '/playlists');
  await seedPreviewPlaylist(page, 'Late Drive', ['Bokeh', 'Cairn', 'Parasol']);
  await getButton(page, /^Late Drive/).tap();
}

function getListedTitles(page: Page) {
  return page.getByText(/^(Bokeh|Cairn|Parasol)$/);
}

test('acceptance check 6: adding an album of 8 to a playlist that holds 2 of them adds 6', async ({
  page,
}) => {
  await openPreview(page);
  await seedPreviewPlaylist(page, 'Late Drive', ['Slack Water', 'First Ferry']);
  await getTab(page, 'Albums').tap();
  await getButton(page, /^Low Tide Almanac/).tap();

  await getButton(page, 'More options for Low Tide Almanac').tap();
  await getButton(page, 'Add all to playlist').tap();
  await getButton(page, /^Late Drive 2 songs/).tap();

  await expect(page.getByText('6 songs added to Late Drive')).toBeVisible();
  await getTab(page, 'Playlists').tap();
  await expect(getButton(page, /^Late Drive 8 songs/)).toBeVisible();
});

test('a dragged track keeps its new index after a reload', async ({ page }) => {
  await openPlaylist(page);

  await dragTouch(page.getByRole('slider', { name: 'Reorder Parasol' }), {
    deltaY: -2 * ROW_HEIGHT,
    holdMs: 200,
  });
  await expect(getListedTitles(page)).toHaveText(['Parasol', 'Bokeh', 'Cairn']);
  // The database runs statements in order, so this one ends after the move has been saved.
  await page.evaluate(() => globalThis.duskdial.context.database.selectRows('SELECT 1'));
  await page.reload();

  await expect(getListedTitles(page)).toHaveText(['Parasol', 'Bokeh', 'Cairn']);
});

test('Undo brings back a track that was swiped away', async ({ page }) => {
  await openPlaylist(page);
  await dragTouch(getButton(page, /^Cairn/), { deltaX: -130 });
  await expect(getListedTitles(page)).toHaveText(['Bokeh', 'Parasol']);

  await getButton(page, 'Undo').tap();

  await expect(getListedTitles(page)).toHaveText(['Bokeh', 'Cairn', 'Parasol']);
});

test('"Go to album" from a playlist opens the album above the Library', async ({ page }) => {
  await openPlaylist(page);

  await getButton(page, 'More options for Bokeh').tap();
  await getButton(page, 'Go to album').tap();
  await expect(page.getByRole('heading', { name: 'Soft Aperture' })).toBeVisible();
  await getButton(page, 'Back').tap();

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});
