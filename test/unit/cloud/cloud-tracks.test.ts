import { flushPromises } from '@test/fakeScheduler';
import {
  launchWithAccount,
  OTHER_PREMIUM_USER,
  PREMIUM_USER,
  signIn,
  signOut,
} from '@test/support/account';
import {
  downloadTrack,
  findTrack,
  launchSecondPhone,
  launchWithCloudTracks,
  launchWithUploads,
  listCloudTitles,
  playVisibleTracks,
  selectVisibleTracks,
  uploadTracks,
} from '@test/support/cloud';
import { getFixturePath } from '@test/support/fixtures';
import { listStoredPaths, runImport, selectFiles } from '@test/support/import';
import { seedTracks, selectLibraryTracks } from '@test/support/library';
import { getQueuedIds } from '@test/support/playback';

const FLAC_WITH_COVER = getFixturePath('metadata/embedded-cover.flac');

async function launchWithUploadedFlac() {
  const app = await launchWithAccount(PREMIUM_USER);
  await runImport(app, selectFiles(FLAC_WITH_COVER));
  const [track] = await selectVisibleTracks(app);
  await uploadTracks(app, [track.id]);
  return { app, track };
}

async function deleteFromCloud(app, title) {
  await app.cloudStore.getState().deleteFile((await findTrack(app, title)).cloudKey);
}

async function addPlaylistItem({ services: { database } }, trackId) {
  await database.executeStatement(
    `INSERT INTO playlists (id, name, createdAt, updatedAt, nameKey, sortKey)
     VALUES ('mix', 'Mix', 0, 0, 'mix', 'mix')`,
  );
  await database.executeStatement(`INSERT INTO playlistItems VALUES ('mix', ?, 0)`, [trackId]);
}

function selectPlaylistItems({ services }) {
  return services.database.selectRows('SELECT trackId FROM playlistItems');
}

describe('a second phone', () => {
  test('lists an upload as a cloud track with its tags', async () => {
    const { app, track } = await launchWithUploadedFlac();
    const { title, durationMs, sampleCount } = track;

    expect(await selectVisibleTracks(await launchSecondPhone(app))).toMatchObject([
      { source: 'cloud', downloaded: false, format: 'flac', title, durationMs, sampleCount },
    ]);
  });

  test('leaves cloud tracks out of All songs', async () => {
    expect(await selectLibraryTracks(await launchWithCloudTracks(['A']))).toEqual([]);
  });

  test('downloads the cover', async () => {
    const { app, track } = await launchWithUploadedFlac();

    const secondPhone = await launchSecondPhone(app);

    expect(await selectVisibleTracks(secondPhone)).toMatchObject([
      { artworkPath: track.artworkPath },
    ]);
    expect(await listStoredPaths(secondPhone)).toEqual([track.artworkPath]);
  });

  test('removes a file that the first phone deleted from its queue', async () => {
    const firstPhone = await launchWithUploads(['A', 'B']);
    const secondPhone = await launchSecondPhone(firstPhone);
    await playVisibleTracks(secondPhone, 'A');

    await deleteFromCloud(firstPhone, 'B');
    await secondPhone.cloudStore.getState().refreshFiles();

    expect(getQueuedIds(secondPhone)).toEqual([(await findTrack(secondPhone, 'A')).id]);
  });

  test('keeps its list when a refresh fails', async () => {
    const app = await launchWithCloudTracks(['A']);
    app.services.mediaStore.setMode('offline');

    await app.cloudStore.getState().refreshFiles();

    expect(app.cloudStore.getState().failureMessage).toBe('Check your connection and try again.');
    expect(await selectVisibleTracks(app)).toHaveLength(1);
  });
});

describe('importing a file that is in the cloud', () => {
  test('makes its cloud track local, with the same playlist items', async () => {
    const app = await launchSecondPhone((await launchWithUploadedFlac()).app);
    const [{ id, cloudKey }] = await selectVisibleTracks(app);
    await addPlaylistItem(app, id);

    await runImport(app, selectFiles(FLAC_WITH_COVER));

    expect(await selectVisibleTracks(app)).toMatchObject([{ id, cloudKey, source: 'local' }]);
    expect(await selectPlaylistItems(app)).toEqual([{ trackId: id }]);
  });

  test('deletes the download that it replaces', async () => {
    const { app: firstPhone, track } = await launchWithUploadedFlac();
    const app = await launchSecondPhone(firstPhone);
    await downloadTrack(app, track.title);

    await runImport(app, selectFiles(FLAC_WITH_COVER));

    expect(await listStoredPaths(app, ['downloads', 'tracks'])).toEqual([track.uri]);
  });
});

test('a local track that is deleted after its upload becomes a cloud track', async () => {
  const { app, track } = await launchWithUploadedFlac();

  await app.libraryStore.getState().deleteTracks([track.id]);
  await flushPromises();

  expect(await selectVisibleTracks(app)).toMatchObject([
    { source: 'cloud', title: track.title, artworkPath: track.artworkPath },
  ]);
});

describe('deleting from the cloud', () => {
  test('keeps an imported file with its playlist items', async () => {
    const app = await launchWithUploads(['A']);
    await addPlaylistItem(app, 'A');

    await deleteFromCloud(app, 'A');

    expect(await listCloudTitles(app)).toEqual([]);
    expect(await listStoredPaths(app)).toEqual(['tracks/A.flac']);
    expect(await selectPlaylistItems(app)).toEqual([{ trackId: 'A' }]);
  });

  test('keeps a download', async () => {
    const app = await launchWithCloudTracks(['A']);
    await downloadTrack(app, 'A');

    await deleteFromCloud(app, 'A');

    expect(await selectVisibleTracks(app)).toMatchObject([{ downloaded: true, cloudKey: null }]);
  });

  test('removes a track that has no copy on the phone', async () => {
    const app = await launchWithCloudTracks(['A']);

    await deleteFromCloud(app, 'A');

    expect(await selectVisibleTracks(app)).toEqual([]);
  });

  test('changes nothing when the server cannot be reached', async () => {
    const app = await launchWithCloudTracks(['A']);
    app.services.mediaStore.setMode('offline');

    await deleteFromCloud(app, 'A');

    expect(await selectVisibleTracks(app)).toHaveLength(1);
  });
});

describe('with two accounts on one phone', () => {
  test('one account’s downloads are hidden from the other', async () => {
    const app = await launchWithCloudTracks(['A']);
    await downloadTrack(app, 'A');

    await signIn(app, OTHER_PREMIUM_USER);

    expect(await selectVisibleTracks(app)).toEqual([]);
  });

  test('downloads return when their owner signs in again', async () => {
    const app = await launchWithCloudTracks(['A']);
    const track = await downloadTrack(app, 'A');

    await signIn(app, OTHER_PREMIUM_USER);
    await signIn(app, PREMIUM_USER);

    expect(await selectVisibleTracks(app)).toEqual([track]);
  });

  test('signing out takes cloud tracks out of the queue', async () => {
    const app = await launchWithCloudTracks(['A']);
    await seedTracks(app, ['Local']);
    await playVisibleTracks(app, 'A');

    await signOut(app);

    expect(getQueuedIds(app)).toEqual(['Local']);
  });

  test('a local track does not count as uploaded for the other account', async () => {
    const app = await launchWithUploads(['A']);

    await signIn(app, OTHER_PREMIUM_USER);

    expect(await findTrack(app, 'A')).toMatchObject({ cloudKey: null, ownerId: null });
  });

  test('a track that both have uploaded holds the key of the signed-in account', async () => {
    const app = await launchWithUploads(['A']);
    const { cloudKey } = await findTrack(app, 'A');
    await signIn(app, OTHER_PREMIUM_USER);
    await uploadTracks(app, ['A']);

    await signIn(app, PREMIUM_USER);

    expect(await selectVisibleTracks(app)).toMatchObject([{ id: 'A', cloudKey }]);
  });
});
