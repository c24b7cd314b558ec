import { expect, type Page } from '@playwright/test';

import { FREE_LOGIN } from '@dev/backend/test-logins';
import { createMetadata, uploadFile } from '@test/backend/support/uploads';
import { createUser } from '@test/backend/support/users';
import { openCloud, selectUploads, submitLogin, uploadSongs } from '@test/e2e/support/account';
import { setOnline } from '@test/e2e/support/connection';
import { getButton, getTab, openPreview } from '@test/e2e/support/preview';

import { captureScreen, freezePosition, test } from './capture';

const REMOTE_TAGS = [
  { title: '夜明けの海、静かな港', artist: 'فيروز والأخوين رحباني' },
  {
    title: 'Variations on a Theme That Goes On Far Longer Than Any Row',
    artist: 'The Tide Ensemble',
  },
];

function dismissToast(page: Page) {
  return page.evaluate(() => globalThis.duskdial.stores.toastStore.getState().dismissToast());
}

/** Shows one upload in each state. A running transfer would never hold still. */
function showUploadJobs(page: Page, error: string, usedByteCount: number) {
  return page.evaluate(
    async (options) => {
      const { context, stores } = globalThis.duskdial;
      const [first, second, third] = await context.database.selectRows(
        `SELECT id AS trackId, 'queued' AS state, 0 AS progress, NULL AS error FROM tracks
         WHERE title IN ('Terrace at Noon', 'Siesta Street', 'Phase Garden') ORDER BY title DESC`,
      );
      const jobs = [first, second, { ...third, state: 'failed', error: options.error }];
      stores.cloudStore.setState({
        usage: { fileCount: 112, usedByteCount: options.usedByteCount },
      });
      stores.uploadStore.setState({
        jobs: new Map(jobs.map((job) => [job.trackId, job])),
        runningJob: { ...first, state: 'uploading', progress: 0.63 },
      });
    },
    { error, usedByteCount },
  );
}

test('account and premium', async ({ page }) => {
  await openPreview(page);
  await getTab(page, 'Cloud').tap();
  await captureScreen(page, 'cloud-signed-out');
  await submitLogin(page, { ...FREE_LOGIN, password: 'not-this-one' });
  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await getButton(page, 'Forgot password?').tap();
  await captureScreen(page, 'sign-in-reset');
  await getButton(page, 'Sign in').tap();
  await getButton(page, 'Create account').tap();
  await captureScreen(page, 'sign-in-new-account');
  await getButton(page, 'Cancel').tap();

  await submitLogin(page, FREE_LOGIN);
  await expect(page.getByText('Your cloud is empty')).toBeVisible();
  await captureScreen(page, 'cloud-empty-free');
  await selectUploads(page, ['Bokeh', 'Cairn']);
  await getButton(page, 'Clear search').tap();
  await captureScreen(page, 'cloud-choose-songs');
  await getButton(page, 'Upload 2 songs').tap();
  await expect(getButton(page, 'Unlock for $9.99')).toBeVisible();
  await captureScreen(page, 'premium');
  await getButton(page, 'Done').tap();
  await captureScreen(page, 'cloud-waiting-for-premium');

  await getTab(page, 'Settings').tap();
  await captureScreen(page, 'settings-account');
  await getButton(page, 'Delete account').tap();
  await captureScreen(page, 'delete-account');
  await getButton(page, 'Cancel').tap();
  await page.evaluate(() => {
    globalThis.duskdial.context.billing.getProduct = async () => null;
  });
  await getButton(page, 'Unlock Premium').tap();
  await captureScreen(page, 'premium-unavailable');
});

test('cloud files', async ({ page }) => {
  const user = await createUser({ isPremium: true });
  for (const tags of REMOTE_TAGS) {
    await uploadFile(user, { metadata: { tags: { ...createMetadata().tags, ...tags } } });
  }
  await openCloud(page, user);
  await expect(page.getByText('of 20 GB used')).toBeVisible();
  await uploadSongs(page, ['Above the Treeline', 'Half Asleep in Blue', 'Salt on the Windows']);
  await expect(page.getByText('3 songs uploaded')).toBeVisible({ timeout: 60_000 });
  await getButton(page, 'More options for Half Asleep in Blue').tap();
  await getButton(page, 'Delete').tap();
  await getButton(page, 'Delete song').tap();
  await expect(getButton(page, /^Half Asleep in Blue.*Stream only/)).toBeVisible();
  await getButton(page, /^Salt on the Windows/).tap();
  await freezePosition(page);
  await dismissToast(page);
  await captureScreen(page, 'cloud-files');

  await getButton(page, 'More options for Half Asleep in Blue').tap();
  await captureScreen(page, 'cloud-menu');
  await getButton(page, 'Delete from cloud').tap();
  await captureScreen(page, 'cloud-delete');
  await getButton(page, 'Cancel').tap();
  await page.context().setOffline(true);
  await captureScreen(page, 'cloud-offline');
  const listing = page.waitForResponse('**/listCloud');
  await setOnline(page);
  await listing;
  await page.waitForFunction(() => !globalThis.duskdial.stores.cloudStore.getState().isRefreshing);

  await showUploadJobs(page, 'network', 3_200_000_000);
  await captureScreen(page, 'cloud-uploads');
  await showUploadJobs(page, 'storageFull', 19_990_000_000);
  await captureScreen(page, 'cloud-full');
});

test('cloud listing', async ({ page }) => {
  const pendingRoute = new Promise((resolve) => void page.route('**/listCloud', resolve));
  await openCloud(page, FREE_LOGIN, '/?samples=0');
  await captureScreen(page, 'cloud-loading');
  await (await pendingRoute).abort();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'cloud-error');
});
