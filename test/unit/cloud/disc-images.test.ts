import omit from 'lodash/omit';

import { flushPromises } from '@test/fakeScheduler';
import { launchWithAccount, PREMIUM_USER } from '@test/support/account';
import {
  downloadTrack,
  findTrack,
  launchSecondPhone,
  playVisibleTracks,
  uploadTracks,
} from '@test/support/cloud';
import { listStoredPaths } from '@test/support/import';
import {
  DISC_FILES,
  DISC_IMAGE,
  DISC_SHEET,
  importAsFiles,
  selectAllTracks,
} from '@test/support/sidecars';

const UPLOADED_TRACKS = Array(3).fill({ source: 'local', cloudKey: expect.any(String) });

async function launchWithImport(files = DISC_FILES) {
  const app = await launchWithAccount(PREMIUM_USER);
  await importAsFiles(app, files);
  return app;
}

async function selectAllIds(app) {
  return (await selectAllTracks(app)).map(({ id }) => id);
}

/** Uploads only the last track. */
async function launchWithUpload(files) {
  const app = await launchWithImport(files);
  await uploadTracks(app, (await selectAllIds(app)).slice(-1));
  return app;
}

describe('uploading', () => {
  test('all tracks of an image makes one transfer', async () => {
    const app = await launchWithImport();
    const upload = jest.spyOn(app.services.mediaStore, 'upload');

    await uploadTracks(app, await selectAllIds(app));

    expect(upload).toHaveBeenCalledTimes(1);
  });

  test('all tracks of an image counts once in the quota', async () => {
    const app = await launchWithImport();

    await uploadTracks(app, await selectAllIds(app));

    expect(app.cloudStore.getState().usage).toMatchObject({
      fileCount: 1,
      usedByteCount: DISC_IMAGE.length,
    });
  });

  test('one track shows all as uploaded', async () => {
    expect(await selectAllTracks(await launchWithUpload())).toMatchObject(UPLOADED_TRACKS);
  });

  test('an image before it is split shows its later tracks as uploaded', async () => {
    const app = await launchWithUpload({ 'disc.flac': DISC_IMAGE });

    await importAsFiles(app, { 'album.cue': DISC_SHEET });
    await app.cloudStore.getState().refreshFiles();

    expect(await selectAllTracks(app)).toMatchObject(UPLOADED_TRACKS);
  });
});

describe('a track that is deleted from an uploaded image', () => {
  let app;
  beforeEach(async () => {
    app = await launchWithUpload();
    await app.libraryStore.getState().deleteTracks([(await findTrack(app, 'Arrival')).id]);
    await flushPromises();
  });

  test('stays in the cloud', async () => {
    expect(await selectAllTracks(app)).toMatchObject([
      { title: 'Arrival', source: 'cloud' },
      { title: 'Departure', source: 'local' },
      { title: 'Café on Deck', source: 'local' },
    ]);
  });

  test('is downloaded without a second copy of the image', async () => {
    const { uri } = await downloadTrack(app, 'Arrival');

    expect(await listStoredPaths(app, ['tracks', 'downloads'])).toEqual([uri]);
  });

  test('becomes local again with its sheet', async () => {
    await importAsFiles(app, DISC_FILES);

    expect(await selectAllTracks(app)).toMatchObject(UPLOADED_TRACKS);
  });
});

describe('another phone', () => {
  let firstPhone;
  let app;
  beforeEach(async () => {
    firstPhone = await launchWithUpload();
    app = await launchSecondPhone(firstPhone);
  });

  test('gets the same separate tracks', async () => {
    const expectedTracks = (await selectAllTracks(firstPhone)).map((track) =>
      omit(track, ['id', 'source', 'uri', 'folder']),
    );

    expect(await selectAllTracks(app)).toMatchObject(expectedTracks);
  });

  test('keeps those tracks through a refresh', async () => {
    const expectedIds = await selectAllIds(app);

    await app.cloudStore.getState().refreshFiles();

    expect(await selectAllIds(app)).toEqual(expectedIds);
  });

  test('streams a track from its position in the image', async () => {
    await playVisibleTracks(app, 'Café on Deck');

    expect(app.services.audioSourceFactory.sources[0].getPositionSec()).toBe(20);
  });

  test('fetches the image once for all the tracks that it streams', async () => {
    const getStreamUrl = jest.spyOn(app.services.mediaStore, 'getStreamUrl');

    await playVisibleTracks(app, 'Arrival');
    await app.services.scheduler.advanceTime(60_000);

    expect(getStreamUrl).toHaveBeenCalledTimes(1);
  });

  test('downloads all tracks with one', async () => {
    await downloadTrack(app, 'Arrival');

    expect(await selectAllTracks(app)).toMatchObject(Array(3).fill({ downloaded: true }));
  });

  test('deletes the image when the download of one track is removed', async () => {
    const { id } = await downloadTrack(app, 'Arrival');

    await app.cloudStore.getState().removeDownload(id);

    expect(await listStoredPaths(app, ['downloads'])).toEqual([]);
  });

  test.each([
    ['with', DISC_FILES],
    ['without', { 'disc.flac': DISC_IMAGE }],
  ])('makes the same tracks local when it imports the image %s its sheet', async (_name, files) => {
    const trackIds = await selectAllIds(app);

    await importAsFiles(app, files);

    expect(await selectAllTracks(app)).toMatchObject(
      trackIds.map((id) => ({ ...UPLOADED_TRACKS[0], id })),
    );
  });

  test('loses all the tracks when the file is deleted from the cloud', async () => {
    await app.cloudStore.getState().deleteFile((await findTrack(app, 'Arrival')).cloudKey);

    expect(await selectAllTracks(app)).toEqual([]);
  });
});
