import { getButton, openPreview } from '@test/e2e/support/preview';

import { captureScreen, test } from './capture';

test('settings', async ({ page }) => {
  await openPreview(page, '/settings?samples=0');
  await page.getByRole('slider', { name: 'Crossfade' }).tap();
  await captureScreen(page, 'settings');

  await getButton(page, /^About/).tap();
  await captureScreen(page, 'about');
  await getButton(page, 'Licences').tap();
  await captureScreen(page, 'about-licences');
  await getButton(page, /^@expo-google-fonts\/inter/).tap();
  await captureScreen(page, 'about-licence');
});
