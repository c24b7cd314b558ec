import { getTab, openPreview, playSampleAlbum } from '@test/e2e/support/preview';

import { captureScreen, freezePosition, test } from './capture';

test('empty library', async ({ page }) => {
  await openPreview(page, '/?samples=0');
  await page.getByText('No music yet').waitFor();
  await captureScreen(page, 'library-empty');
});

test('library', async ({ page }) => {
  await openPreview(page);
  await playSampleAlbum(page, 'Salt on the Windows');
  await freezePosition(page);
  await captureScreen(page, 'album');
  await getTab(page, 'Library').tap();
  await captureScreen(page, 'library-albums');
  await getTab(page, 'Folders').tap();
  await captureScreen(page, 'library-folders');
});
