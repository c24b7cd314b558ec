import { PREMIUM_USER, signOut } from '@test/support/account';
import {
  downloadTrack,
  findTrack,
  launchWithCloudTracks,
  listCloudTitles,
} from '@test/support/cloud';
import { listStoredPaths } from '@test/support/import';
import { advanceTime } from '@test/support/playback';

const DIRECTORIES = ['downloads', 'staging'];

test('a download keeps a copy', async () => {
  const app = await launchWithCloudTracks(['A']);

  const track = await downloadTrack(app, 'A');

  expect(track.downloaded).toBe(true);
  expect(await listStoredPaths(app, DIRECTORIES)).toEqual([track.uri]);
});

test.each([
  ['size', 31],
  ['hash', 32],
])('a download with the wrong %s is discarded', async (_property, byteCount) => {
  const app = await launchWithCloudTracks(['A']);
  const { cloudKey, id } = await findTrack(app, 'A');
  await app.services.mediaStore.cloud.directory.writeFile(
    `audio/${cloudKey}`,
    new Uint8Array(byteCount),
  );

  const track = await downloadTrack(app, 'A');

  expect(track.downloaded).toBe(false);
  expect(app.downloadStore.getState().jobs.get(id)).toMatchObject({ error: 'damaged' });
  expect(await listStoredPaths(app, DIRECTORIES)).toEqual([]);
});

test('a download is refused when the phone is full', async () => {
  const app = await launchWithCloudTracks(['A']);
  jest.spyOn(app.services.fileStorage, 'getFreeByteCount').mockResolvedValue(0);

  const { id } = await downloadTrack(app, 'A');

  expect(app.downloadStore.getState().jobs.get(id)).toMatchObject({ error: 'noSpace' });
});

test('removing a download keeps the cloud file', async () => {
  const app = await launchWithCloudTracks(['A']);
  const { id } = await downloadTrack(app, 'A');

  await app.cloudStore.getState().removeDownload(id);

  expect(await findTrack(app, 'A')).toMatchObject({ id, downloaded: false });
  expect(await listStoredPaths(app, DIRECTORIES)).toEqual([]);
  expect(await listCloudTitles(app)).toEqual(['A']);
});

test.each([
  ['signing out', signOut],
  [
    'deleting the account',
    (app) => app.accountStore.getState().deleteAccount(PREMIUM_USER.password),
  ],
  [
    'deleting the cloud file',
    (app, { cloudKey }) => app.cloudStore.getState().deleteFile(cloudKey),
  ],
])('%s during a download leaves no file', async (_description, interruptDownload) => {
  const app = await launchWithCloudTracks(['A']);
  app.services.mediaStore.setMode('slow');
  const track = await downloadTrack(app, 'A');
  await advanceTime(app, 3000);

  await interruptDownload(app, track);
  await advanceTime(app, 10_000);

  expect(await listStoredPaths(app, DIRECTORIES)).toEqual([]);
});
