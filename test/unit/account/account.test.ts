import { launchApp } from '@/bootstrap/launch-app';
import { createFirebaseAuthService } from '@/services/account/firebase-auth-service';
import { BackendError } from '@/services/backend/backend-client';
import { flushPromises } from '@test/fakeScheduler';
import {
  FREE_USER,
  launchWithAccount,
  PREMIUM_USER,
  relaunchWithAccount,
} from '@test/support/account';
import {
  downloadTrack,
  launchWithCloudTracks,
  launchWithUploads,
  playVisibleTracks,
  selectVisibleTracks,
} from '@test/support/cloud';
import { createTestServices } from '@test/support/create-test-services';
import { listStoredPaths } from '@test/support/import';
import { getQueuedIds } from '@test/support/playback';
import { createTemporaryDirectory } from '@test/support/temporary-directory';
import { launchTestApp } from '@test/support/test-app';

test('wrong credentials leave the user signed out', async () => {
  const { accountStore } = await launchWithAccount(null);

  const failureReason = await accountStore.getState().signIn({ ...FREE_USER, password: 'wrong' });

  expect(failureReason).toBe('wrongCredentials');
  expect(accountStore.getState().user).toBeNull();
});

test('the stored user is signed in before the authentication service has answered', async () => {
  const app = await launchWithAccount(FREE_USER);
  const authService = { ...app.services.authService, subscribeToUser: async () => () => {} };

  const { accountStore } = await relaunchWithAccount(app, { overrides: { authService } });

  expect(accountStore.getState().user?.email).toBe('robin@example.com');
});

test('launch does not wait for the authentication service', async () => {
  const services = await createTestServices(createTemporaryDirectory());
  services.authService.subscribeToUser = () => new Promise(() => {});

  const app = await launchApp(services);

  expect(app.stores.accountStore.getState().user).toBeNull();
});

test('a build without Firebase settings reports that it is not configured', async () => {
  const app = await launchTestApp({ overrides: { authService: createFirebaseAuthService(null) } });

  expect(await app.accountStore.getState().signIn(FREE_USER)).toBe('notConfigured');
});

describe('deleting the account', () => {
  async function deletePremiumAccount(app) {
    await app.accountStore.getState().deleteAccount(PREMIUM_USER.password);
    await flushPromises();
  }

  test('needs the password', async () => {
    const app = await launchWithAccount(FREE_USER);

    expect(await app.accountStore.getState().deleteAccount('wrong')).toBe('wrongCredentials');
    expect(app.services.authService.accounts.has(FREE_USER.email)).toBe(true);
  });

  test('deletes its downloads', async () => {
    const app = await launchWithCloudTracks(['A']);
    await downloadTrack(app, 'A');

    await deletePremiumAccount(app);

    expect(await listStoredPaths(app, ['downloads'])).toEqual([]);
  });

  test('takes its cloud tracks out of the queue', async () => {
    const app = await launchWithCloudTracks(['A', 'B']);
    await playVisibleTracks(app, 'A');

    await deletePremiumAccount(app);

    expect(getQueuedIds(app)).toEqual([]);
  });

  test('deletes its cached streams', async () => {
    const app = await launchWithCloudTracks(['A', 'B']);
    await playVisibleTracks(app, 'A');
    await playVisibleTracks(app, 'B');

    await deletePremiumAccount(app);

    expect(await app.context.playbackCache.getByteCount()).toBe(0);
  });

  test('keeps imported music', async () => {
    const app = await launchWithUploads(['A']);

    await deletePremiumAccount(app);

    expect(await selectVisibleTracks(app)).toMatchObject([{ id: 'A', cloudKey: null }]);
    expect(await listStoredPaths(app)).toEqual(['tracks/A.flac']);
  });

  test('leaves the user signed in if the server cannot be reached', async () => {
    const app = await launchWithAccount(FREE_USER);
    app.services.backendClient.setHandler('deleteAccount', () => {
      throw new BackendError('timeout', 'deleteAccount timed out');
    });

    expect(await app.accountStore.getState().deleteAccount(FREE_USER.password)).toBe('network');
    expect(app.accountStore.getState().user).not.toBeNull();
  });
});
