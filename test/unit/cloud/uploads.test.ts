import { getTransferJob } from '@/stores/cloud/transfer-state';
import { flushPromises } from '@test/fakeScheduler';
import {
  FREE_USER,
  launchWithAccount,
  PREMIUM_USER,
  relaunchWithAccount,
  setClaims,
  setOnline,
  signIn,
  signOut,
} from '@test/support/account';
import {
  launchWithUploads,
  listCloudTitles,
  seedUploadableTracks,
  selectVisibleTracks,
  uploadTracks,
} from '@test/support/cloud';
import { seedTracks } from '@test/support/library';
import { advanceTime } from '@test/support/playback';
import { getToastMessage } from '@test/support/test-app';

/** A slow upload takes ten seconds. */
async function startUploads(mode, titles = ['A'], user = PREMIUM_USER) {
  const app = await launchWithAccount(user);
  app.services.mediaStore.setMode(mode);
  await uploadTracks(app, await seedUploadableTracks(app, titles));
  return app;
}

function getJob(app, trackId) {
  return getTransferJob(app.uploadStore.getState(), trackId);
}

test('jobs run one at a time, from queued through uploading to done', async () => {
  const app = await startUploads('slow', ['A', 'B', 'C']);

  await advanceTime(app, 15_000);

  expect(app.uploadStore.getState().finishedJobs).toMatchObject([{ trackId: 'A', state: 'done' }]);
  expect(getJob(app, 'B')).toMatchObject({ state: 'uploading', progress: 0.5 });
  expect(getJob(app, 'C')).toMatchObject({ state: 'queued' });
});

test('an uploaded local track stays one track', async () => {
  const app = await launchWithUploads(['A']);

  await app.cloudStore.getState().refreshFiles();

  expect(await selectVisibleTracks(app)).toMatchObject([
    { id: 'A', source: 'local', cloudKey: expect.any(String), ownerId: PREMIUM_USER.email },
  ]);
});

test('an upload updates the usage', async () => {
  const app = await launchWithUploads(['A', 'B']);

  expect(app.cloudStore.getState().usage).toMatchObject({ fileCount: 2, usedByteCount: 64 });
});

test('a listing that predates an upload does not unlink it', async () => {
  const app = await startUploads('slow');
  const staleListing = await app.services.mediaStore.list();
  let resolveListing;
  jest
    .spyOn(app.services.mediaStore, 'list')
    .mockReturnValue(new Promise((resolve) => (resolveListing = resolve)));
  void app.cloudStore.getState().refreshFiles();
  await advanceTime(app, 10_000);

  resolveListing(staleListing);
  await flushPromises();

  expect(await selectVisibleTracks(app)).toMatchObject([{ cloudKey: expect.any(String) }]);
});

test('a free user’s upload continues after the purchase', async () => {
  const app = await startUploads('normal', ['A'], FREE_USER);
  expect(await listCloudTitles(app)).toEqual([]);

  await app.premiumStore.getState().unlockPremium('purchase');
  await flushPromises();

  expect(await listCloudTitles(app)).toEqual(['A']);
});

test('an upload waits when the server reports that premium has ended', async () => {
  const app = await launchWithAccount(PREMIUM_USER);
  setClaims(app, PREMIUM_USER.email, { premium: false });
  await app.services.authService.getToken({ forceRefresh: true });

  await uploadTracks(app, await seedUploadableTracks(app, ['A']));

  expect(app.entitlementStore.getState().premium).toBe(false);
  expect(getJob(app, 'A')).toMatchObject({ state: 'queued' });
});

test('an upload over the quota shows the quota message', async () => {
  const app = await startUploads('refusing');

  expect(getToastMessage(app)).toBe(
    '1 song couldn’t be uploaded. There isn’t enough room in your 20 GB. Delete some songs from your cloud.',
  );
});

test('a file over 500 MB is refused without a request', async () => {
  const app = await launchWithAccount(PREMIUM_USER);
  app.services.mediaStore.setMode('offline');

  await uploadTracks(app, await seedTracks(app, [{ title: 'A', byteCount: 500_000_001 }]));

  expect(getJob(app, 'A')).toMatchObject({ state: 'failed', error: 'fileTooLarge' });
});

test('a job whose file is missing does not hold up the next', async () => {
  const app = await launchWithAccount(PREMIUM_USER);
  const trackIds = await seedUploadableTracks(app, ['A', 'B']);
  await app.services.fileStorage.deleteFile('tracks/A.flac');

  await uploadTracks(app, trackIds);

  expect(getJob(app, 'A')).toMatchObject({ error: 'missingFile' });
  expect(await listCloudTitles(app)).toEqual(['B']);
});

test('a failed job keeps its error after a restart', async () => {
  const app = await startUploads('offline');
  app.services.mediaStore.setMode('normal');

  expect(getJob(await relaunchWithAccount(app), 'A')).toMatchObject({
    state: 'failed',
    error: 'network',
  });
});

test('interrupted uploads continue after a restart', async () => {
  const app = await startUploads('slow', ['A', 'B']);
  app.services.mediaStore.setMode('normal');

  expect(await listCloudTitles(await relaunchWithAccount(app))).toEqual(['A', 'B']);
});

test('cancelling the running job starts the next', async () => {
  const app = await startUploads('slow', ['A', 'B']);

  app.uploadStore.getState().cancelJobs(['A']);
  await advanceTime(app, 30_000);

  expect(await listCloudTitles(app)).toEqual(['B']);
});

test('deleting a track cancels its upload', async () => {
  const app = await startUploads('slow');

  await app.libraryStore.getState().deleteTracks(['A']);
  await advanceTime(app, 30_000);

  expect(getJob(app, 'A')).toBeUndefined();
  expect(await listCloudTitles(app)).toEqual([]);
});

test('an upload that loses the connection starts again when it returns', async () => {
  const app = await startUploads('slow');
  await setOnline(app, false);
  await advanceTime(app, 30_000);
  expect(getJob(app, 'A')).toMatchObject({ state: 'queued' });

  await setOnline(app, true);
  await advanceTime(app, 10_000);

  expect(await listCloudTitles(app)).toEqual(['A']);
});

test('signing out cancels the uploads', async () => {
  const app = await startUploads('slow', ['A', 'B']);

  await signOut(app);
  await signIn(app, PREMIUM_USER);
  await advanceTime(app, 30_000);

  expect(await listCloudTitles(app)).toEqual([]);
});

test('after three refusals, the remaining jobs fail without a request', async () => {
  const app = await launchWithAccount(PREMIUM_USER);
  app.services.mediaStore.setMode('refusing');
  const upload = jest.spyOn(app.services.mediaStore, 'upload');

  await uploadTracks(app, await seedUploadableTracks(app, ['A', 'B', 'C', 'D', 'E']));

  expect(upload).toHaveBeenCalledTimes(3);
  expect(getJob(app, 'E')).toMatchObject({ state: 'failed', error: 'storageFull' });
});
