import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ImportError } from '@/domain/import/import-error';
import { createTrackInput } from '@/domain/queue/queue';
import { createDeviceItem } from '@test/fakeDeviceLibrary';
import {
  launchWithDeviceItems,
  selectDeviceTitles,
  selectDeviceTrack,
} from '@test/support/device-library';
import { advanceTime } from '@test/support/playback';
import { relaunchTestApp, takeLoggedErrors } from '@test/support/test-app';

const artwork = new Uint8Array(readFileSync(join(__dirname, '../../../assets/images/splash.png')));
const rawTags = { title: 'Cairn', artist: 'Halden & Roe' };

function launchWithDetails(details = { rawTags, artwork }) {
  return launchWithDeviceItems([createDeviceItem('A', { details })]);
}

function showTrack(app, signal?: AbortSignal) {
  return app.deviceLibraryStore.getState().readShownTrack('device-A', signal);
}

function scanLibrary(app) {
  return app.deviceLibraryStore.getState().scanLibrary(new AbortController().signal);
}

function relaunchOnSameDevice(app) {
  return relaunchTestApp(app, { overrides: { deviceLibrary: app.services.deviceLibrary } });
}

test('no file is read at launch', async () => {
  const app = await launchWithDetails();

  expect(app.services.deviceLibrary.readItemIds).toEqual([]);
});

test('showing a track stores its tags', async () => {
  const app = await launchWithDetails();

  await showTrack(app);

  expect(await selectDeviceTrack(app, 'A')).toMatchObject(rawTags);
});

test('showing a track stores its artwork', async () => {
  const app = await launchWithDetails();

  await showTrack(app);

  const { artworkPath } = await selectDeviceTrack(app, 'A');
  expect(await app.services.fileStorage.hasFile(artworkPath)).toBe(true);
});

test('reading only artwork keeps the tags that the system listed', async () => {
  const app = await launchWithDeviceItems([
    createDeviceItem('A', { rawTags, details: { artwork } }),
  ]);

  await showTrack(app);

  expect(await selectDeviceTrack(app, 'A')).toMatchObject(rawTags);
});

test('a file is not read again after a relaunch', async () => {
  const app = await launchWithDetails();
  await showTrack(app);

  await showTrack(await relaunchOnSameDevice(app));

  expect(app.services.deviceLibrary.readItemIds).toEqual(['A']);
});

test('artwork that was removed from a file is deleted', async () => {
  const app = await launchWithDetails();
  await showTrack(app);
  app.services.deviceLibrary.items = [createDeviceItem('A', { changedAt: 1 })];

  await showTrack(await relaunchOnSameDevice(app));

  expect(await app.services.fileStorage.listFiles('artwork')).toEqual([]);
});

test('a row that has scrolled away before its turn is not read', async () => {
  const app = await launchWithDetails();

  await showTrack(app, AbortSignal.abort());

  expect(app.services.deviceLibrary.readItemIds).toEqual([]);
});

test('a file whose format has no tag reader keeps its name', async () => {
  const app = await launchWithDetails(new ImportError('unsupportedFormat'));

  await showTrack(app);

  expect(await selectDeviceTitles(app)).toEqual(['A']);
});

test('a file that cannot be opened is tried once a launch', async () => {
  const app = await launchWithDetails(new Error('EACCES'));

  await showTrack(app);
  await showTrack(app);

  expect(takeLoggedErrors(app)).toHaveLength(1);
});

test('a scan stores tags without artwork for tracks that are not shown', async () => {
  const app = await launchWithDetails();

  await scanLibrary(app);

  expect(await selectDeviceTrack(app, 'A')).toMatchObject({ ...rawTags, artworkPath: null });
});

test('a scan reads no file while the app is in the background', async () => {
  const app = await launchWithDetails();
  app.services.appLifecycle.enterBackground();

  await scanLibrary(app);

  expect(app.services.deviceLibrary.readItemIds).toEqual([]);
});

test('the lock screen gets the tags of a track that was never shown', async () => {
  const app = await launchWithDetails({ rawTags });

  await app.playerStore.getState().playQueue(createTrackInput(['device-A'], 'Device Library'));
  await advanceTime(app);

  expect(app.services.mediaSession.nowPlaying.title).toBe('Cairn');
});
