import { openPreview } from '@test/e2e/support/preview';

import { captureScreen, test } from './capture';

test('settings', async ({ page }) => {
  await openPreview(page, '/settings?samples=0');
  await page.getByRole('slider', { name: 'Crossfade' }).tap();
  await captureScreen(page, 'settings');
});
