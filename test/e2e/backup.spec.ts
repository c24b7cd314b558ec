import { expect, type Page } from '@playwright/test';

import { chooseFiles, getButton, getTab, openPreview, test } from './support/preview';
import { seedPreviewPlaylist, seedPreviewTracks } from './support/seed-preview';

/** Taps `buttonName`, and returns the path of the file that the preview downloads. */
async function downloadFile(page: Page, buttonName: string | RegExp) {
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, buttonName).tap();
  const download = await pendingDownload;
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, '/playlists?samples=0');
  await seedPreviewTracks(page, [{ title: 'Café' }, { title: '夜の海' }]);
  await seedPreviewPlaylist(page, 'Late Drive', ['夜の海', 'Café']);
});

test('an exported playlist can be imported again', async ({ page }) => {
  await getButton(page, /^Late Drive/).tap();
  await getButton(page, 'More options for Late Drive').tap();
  const path = await downloadFile(page, 'Export as M3U8');
  await getButton(page, 'Back').tap();

  await getButton(page, 'Import playlist').tap();
  await chooseFiles(page, 'Choose file', path);
  await getButton(page, 'Done').tap();

  await expect(getButton(page, /^Late Drive \(2\) 2 songs/)).toBeVisible();
});

test('a backup brings back a deleted playlist', async ({ page }) => {
  await getTab(page, 'Settings').tap();
  const path = await downloadFile(page, /^Export backup/);
  await getTab(page, 'Playlists').tap();
  await getButton(page, 'Edit').tap();
  await getButton(page, 'Delete Late Drive').tap();
  await getButton(page, 'Delete playlist').tap();
  await page.getByText('No playlists yet').waitFor();

  await getTab(page, 'Settings').tap();
  await getButton(page, 'Restore backup').tap();
  await chooseFiles(page, 'Choose file', path);
  await getButton(page, 'Restore').tap();
  await getButton(page, 'Done').tap();
  await getTab(page, 'Playlists').tap();

  await expect(getButton(page, /^Late Drive 2 songs/)).toBeVisible();
});
