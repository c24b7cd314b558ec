import { STORAGE_FULL_NOTICE } from '@/domain/storage/notices';
import { getButton, openPreview } from '@test/e2e/support/preview';

import { captureScreen, test } from './capture';

test('notices', async ({ page }) => {
  await page.addInitScript(() => {
    localStorage.setItem('stations', '{');
    localStorage.setItem('runningImport', '1284');
  });
  await openPreview(page);
  await getButton(page, 'OK').waitFor();
  await captureScreen(page, 'notices-launch');
  await getButton(page, 'OK').tap();

  await getButton(page, 'OK').waitFor({ state: 'detached' });
  await page.evaluate(
    (notice) => globalThis.duskdial.stores.noticeStore.getState().addNotice(notice),
    STORAGE_FULL_NOTICE,
  );
  await page.getByText('Your phone is out of space').waitFor();
  await captureScreen(page, 'notices-full-disk');
});
