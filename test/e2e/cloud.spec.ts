import { expect } from '@playwright/test';

import { throttleStorage } from '@test/backend/support/emulators';
import { getUsage } from '@test/backend/support/uploads';
import { callAuthApi, createUser } from '@test/backend/support/users';
import { createStation } from '@test/support/create-station';

import { openCloud, submitLogin, uploadSongs } from './support/account';
import {
  getButton,
  getTab,
  measureOutputPeak,
  openPreview,
  test as previewTest,
} from './support/preview';

const test = previewTest.extend({
  /** A page in a separate browser profile. */
  async secondPage({ browser }, runTest) {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

test('acceptance check 11: a free user’s upload succeeds after the premium prompt', async ({
  page,
}) => {
  const user = await createUser();
  await openCloud(page, user);
  await uploadSongs(page, ['Penumbra']);

  await getButton(page, 'Unlock for $9.99').tap();
  await getButton(page, 'Continue').tap();

  await expect(getButton(page, /^Penumbra.*On this phone/)).toBeVisible();
  expect(await getUsage(user)).toMatchObject({ fileCount: 1 });
});

test('a second profile plays an uploaded FLAC before its transfer completes', async ({
  page,
  secondPage,
}) => {
  const user = await createUser({ isPremium: true });
  await openCloud(page, user);
  await expect(page.getByText('of 20 GB used')).toBeVisible();
  await uploadSongs(page, ['Penumbra']);
  await expect(getButton(page, /^Penumbra.*On this phone/)).toBeVisible();
  await openCloud(secondPage, user, '/?samples=0');
  const { usedByteCount } = await getUsage(user);
  await throttleStorage(user, Math.round(usedByteCount / 30));

  await getButton(secondPage, /^Penumbra.*Stream only/).tap();

  await expect
    .poll(() => measureOutputPeak(secondPage), { intervals: [100] })
    .toBeGreaterThan(0.01);
  // The browser stores the file when its transfer is complete.
  expect(
    await secondPage.evaluate(() => globalThis.duskdial.context.playbackCache.getByteCount()),
  ).toBe(0);
});

test('a download plays offline', async ({ page, secondPage }) => {
  const user = await createUser({ isPremium: true });
  await openCloud(secondPage, user);
  await expect(secondPage.getByText('of 20 GB used')).toBeVisible();
  await uploadSongs(secondPage, ['Cairn']);
  await expect(getButton(secondPage, /^Cairn.*On this phone/)).toBeVisible();
  await openCloud(page, user, '/?samples=0');
  await getButton(page, 'Download Cairn').tap();
  await expect(getButton(page, /^Cairn.*Downloaded/)).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, /^Cairn.*Downloaded/).tap();

  await expect.poll(() => measureOutputPeak(page)).toBeGreaterThan(0.01);
});

test('a favourite station follows the account to a second profile', async ({
  page,
  secondPage,
}) => {
  const user = await createUser();
  await openCloud(page, user, '/?samples=0');
  await page.evaluate((station) => {
    const { favouriteSyncStore, stationStore } = globalThis.duskdial.stores;
    stationStore.getState().toggleFavourite(station);
    return favouriteSyncStore.getState().syncFavourites();
  }, createStation('harbour-jazz'));

  await openCloud(secondPage, user, '/?samples=0');

  await expect
    .poll(() =>
      secondPage.evaluate(() => globalThis.duskdial.stores.stationStore.getState().favourites),
    )
    .toMatchObject([{ stationId: 'harbour-jazz' }]);
});

test('Firebase’s refusal of a password is shown beside the field', async ({ page }) => {
  await openPreview(page, '/settings?samples=0');

  await submitLogin(page, { ...(await createUser()), password: 'wrong' });

  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
});

test('an account can be deleted from a restored session', async ({ page }) => {
  const { email, password } = await createUser();
  await openCloud(page, { email, password }, '/?samples=0');
  await openPreview(page);

  await getTab(page, 'Settings').tap();
  await getButton(page, 'Delete account').tap();
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Delete account and cloud files').tap();

  await expect(page.getByText('Not signed in')).toBeVisible();
  expect(await callAuthApi('signInWithPassword', { email, password })).toMatchObject({
    error: { message: 'EMAIL_NOT_FOUND' },
  });
});
