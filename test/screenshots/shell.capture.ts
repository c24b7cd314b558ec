import {
  chooseFiles,
  getButton,
  getTab,
  openPreview,
  playSampleAlbum,
} from '@test/e2e/support/preview';
import { getLibraryCasePath } from '@test/support/fixtures';

import { captureScreen, scrollToEnd, test } from './capture';

test('last rows', async ({ page }) => {
  await openPreview(page);
  await playSampleAlbum(page);
  await getButton(page, 'Pause').tap();
  await scrollToEnd(page.getByText('Last Crossing'));
  await captureScreen(page, 'last-row-album');

  await getButton(page, 'Back').tap();
  await scrollToEnd(page.getByText('Umbra Hours'));
  await captureScreen(page, 'last-row-albums');

  await getTab(page, 'Radio').tap();
  await scrollToEnd(getButton(page, /^Add .* to Favourites/));
  await captureScreen(page, 'last-row-radio');

  await getTab(page, 'Settings').tap();
  await scrollToEnd(getButton(page, 'Restore backup'));
  await captureScreen(page, 'last-row-settings');
});

test('import in progress', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Import').tap();
  await chooseFiles(page, 'Import folder', getLibraryCasePath(''));
  await getButton(page, 'Done').waitFor();
  // A running import would never hold still.
  await page.evaluate(() =>
    globalThis.duskdial.stores.importStore.setState({
      status: 'running',
      totalCount: 34,
      currentFileName: '07 Terrace at Noon.flac',
    }),
  );
  await captureScreen(page, 'import-running');
  await getButton(page, 'Hide').tap();
  await captureScreen(page, 'import-hidden');
});

test.describe(() => {
  test.use({ expectedConsoleText: /ZodError|NewerDatabaseError|already exists/ });

  test('failures', async ({ page }) => {
    await openPreview(page, '/no-such-screen?samples=0');
    await captureScreen(page, 'not-found');

    await openPreview(page, '/collection?kind=no-such-kind');
    await captureScreen(page, 'screen-error');
  });

  for (const { name, schemaVersion, title } of [
    { name: 'launch-newer-database', schemaVersion: 99, title: 'Update Duskdial' },
    { name: 'launch-failure', schemaVersion: 0, title: 'Duskdial couldn’t start' },
  ]) {
    test(name, async ({ page }) => {
      await openPreview(page, '/?samples=0');
      await page.evaluate(
        (version) =>
          globalThis.duskdial.context.database.executeScript(`PRAGMA user_version = ${version}`),
        schemaVersion,
      );
      await page.reload();
      await page.getByText(title).waitFor();
      await captureScreen(page, name);
    });
  }
});
