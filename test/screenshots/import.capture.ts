import { chooseFiles, getButton, openPreview } from '@test/e2e/support/preview';
import { getLibraryCasePath } from '@test/support/fixtures';

import { captureScreen, test } from './capture';

test('import', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Import').tap();
  await captureScreen(page, 'import-menu');
  await chooseFiles(page, 'Import folder', getLibraryCasePath(''));
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'import-report');
});
