import times from 'lodash/times';

import { createDeviceItem } from '@test/fakeDeviceLibrary';
import {
  launchWithDeviceItems,
  selectDeviceTitles,
  selectDeviceTrack,
} from '@test/support/device-library';
import { selectLibraryTracks } from '@test/support/library';
import { seedPlaylist } from '@test/support/playlists';
import { relaunchTestApp, takeLoggedErrors } from '@test/support/test-app';

function synchronizeWith(app, changes) {
  Object.assign(app.services.deviceLibrary, changes);
  return app.deviceLibraryStore.getState().synchronizeTracks();
}

test('lists the songs on the device by title', async () => {
  const app = await launchWithDeviceItems(['Zed', 'Émile', 'Adam']);

  expect(await selectDeviceTitles(app)).toEqual(['Adam', 'Émile', 'Zed']);
});

test('reads every page of a long library', async () => {
  const app = await launchWithDeviceItems(times(1001, String));

  expect(await selectDeviceTitles(app)).toHaveLength(1001);
});

test('lists nothing before permission is granted', async () => {
  const app = await launchWithDeviceItems(['A'], 'undetermined');

  expect(await selectDeviceTitles(app)).toEqual([]);
});

test('keeps device tracks out of All songs', async () => {
  const app = await launchWithDeviceItems(['A']);

  expect(await selectLibraryTracks(app)).toEqual([]);
});

test('stores the tags that the system lists', async () => {
  const rawTags = { title: 'Cairn', artist: 'Halden & Roe', year: 0 };
  const app = await launchWithDeviceItems([createDeviceItem('A', { fileName: '', rawTags })]);

  expect(await selectDeviceTrack(app, 'A')).toMatchObject({ ...rawTags, year: null });
});

test.each([
  ['01 Cairn.mp3', 'Cairn'],
  ['1-12 - Cairn.flac', 'Cairn'],
  ['99 Luftballons.mp3', '99 Luftballons'],
  ['', 'Untitled'],
])('titles the untagged file "%s" as "%s"', async (fileName, expectedTitle) => {
  const app = await launchWithDeviceItems([createDeviceItem('A', { fileName })]);

  expect(await selectDeviceTitles(app)).toEqual([expectedTitle]);
});

test('a renamed file keeps its track and favourite', async () => {
  const app = await launchWithDeviceItems(['A']);
  await app.libraryStore.getState().setFavourite('device-A', true);

  await synchronizeWith(app, { items: [createDeviceItem('A', { fileName: 'Cairn.mp3' })] });

  expect(await selectDeviceTrack(app, 'A')).toMatchObject({ title: 'Cairn', favourite: true });
});

test('an unchanged library is not written again', async () => {
  const app = await launchWithDeviceItems(['A']);
  const runTransaction = jest.spyOn(app.services.database, 'runTransaction');

  await synchronizeWith(app, {});

  expect(runTransaction).not.toHaveBeenCalled();
});

test.each([
  ['has left the device', { items: [] }],
  ['may no longer be read', { permission: 'denied' }],
])('a track that %s is unavailable', async (_description, changes) => {
  const app = await launchWithDeviceItems(['A']);

  await synchronizeWith(app, changes);

  expect((await selectDeviceTrack(app, 'A')).availability).toBe('unavailable');
});

test('a track that is back on the device is listed again', async () => {
  const app = await launchWithDeviceItems(['A']);
  await synchronizeWith(app, { items: [] });

  await synchronizeWith(app, { items: [createDeviceItem('A')] });

  expect(await selectDeviceTitles(app)).toEqual(['A']);
});

test('a listing that fails marks no track as gone', async () => {
  const app = await launchWithDeviceItems(['A']);

  await synchronizeWith(app, { listItems: () => Promise.reject(new Error('Cursor is null')) });
  takeLoggedErrors(app);

  expect(await selectDeviceTitles(app)).toEqual(['A']);
});

test('the next launch forgets a gone track that nothing refers to', async () => {
  const app = await launchWithDeviceItems(['A']);
  await synchronizeWith(app, { items: [] });

  expect(await selectDeviceTrack(await relaunchTestApp(app), 'A')).toBeNull();
});

test('the next launch keeps a gone track that is in a playlist', async () => {
  const app = await launchWithDeviceItems(['A']);
  await seedPlaylist(app, 'Late Drive', ['device-A']);
  await synchronizeWith(app, { items: [] });

  expect(await selectDeviceTrack(await relaunchTestApp(app), 'A')).not.toBeNull();
});
