import { selectTrack } from '@/services/library/track-repository';
import { launchWithTracks, seedTracks } from '@test/support/library';
import { readPlaylistNames, readPlaylistTrackIds, seedPlaylist } from '@test/support/playlists';
import { exportBackup, restoreBackup } from '@test/support/text-files';

/** Backs up a phone whose playlist "Mix" holds every track of `seeds`. */
async function createBackup(seeds) {
  const app = await launchWithTracks([]);
  const { id } = await seedPlaylist(app, 'Mix', await seedTracks(app, seeds));
  return { app, playlistId: id, backup: await exportBackup(app) };
}

/** Resolves to the report, and to the tracks of "Mix" on the new phone. */
async function moveToNewPhone(oldSeeds, newSeeds) {
  const { backup, playlistId } = await createBackup(oldSeeds);
  const app = await launchWithTracks(newSeeds);
  const report = await restoreBackup(app, backup);
  return { app, backup, playlistId, report, trackIds: await readPlaylistTrackIds(app, playlistId) };
}

describe('matching tracks', () => {
  test('a file is matched by its content hash, not by its name or tags', async () => {
    const { trackIds } = await moveToNewPhone(
      [{ title: 'A', contentHash: 'same' }],
      [
        { title: 'A', contentHash: 'other' },
        { title: 'Renamed', contentHash: 'same' },
      ],
    );

    expect(trackIds).toEqual(['Renamed']);
  });

  test('a CUE track is matched by its start in the disc image', async () => {
    const { trackIds } = await moveToNewPhone(
      [{ title: 'Old', contentHash: 'image', segmentStartSample: 588 }],
      [0, 588].map((start) => ({
        title: `At ${start}`,
        contentHash: 'image',
        segmentStartSample: start,
      })),
    );

    expect(trackIds).toEqual(['At 588']);
  });

  test('the report lists the missing tracks', async () => {
    const { report } = await moveToNewPhone(['A', 'B'], ['A']);

    expect(report).toMatchObject({
      foundTrackCount: 1,
      missingTracks: [{ title: 'B', artist: 'Saltmarsh', fileName: 'B.flac' }],
    });
  });
});

describe('matching device tracks', () => {
  const SONG = {
    source: 'deviceLibrary',
    contentHash: null,
    id: 'device-1',
    title: 'Marée',
    fileName: '01.mp3',
  };

  test.each([
    ['its tags, without a file name', { fileName: '' }],
    ['tags with decomposed accents', { fileName: '', title: 'Mare\u0301e' }],
    ['its file name, before its tags are read', { title: '01', artist: '' }],
    ['a duration that differs by less than a second', { durationMs: 60_900 }],
  ])('a song with another id is matched by %s', async (_description, fields) => {
    const { trackIds } = await moveToNewPhone([SONG], [{ ...SONG, id: 'device-2', ...fields }]);

    expect(trackIds).toEqual(['device-2']);
  });

  test('another song that has the same id on this phone is not matched', async () => {
    const { trackIds } = await moveToNewPhone(
      [SONG],
      [{ ...SONG, title: 'Dune', fileName: 'Dune.mp3' }],
    );

    expect(trackIds).toEqual([]);
  });

  test('of two copies, the one with the same id is matched', async () => {
    const { trackIds } = await moveToNewPhone([SONG], [{ ...SONG, id: 'device-0' }, SONG]);

    expect(trackIds).toEqual(['device-1']);
  });

  test('a song that two tracks resemble equally is missing', async () => {
    const { report } = await moveToNewPhone(
      [SONG],
      ['X', 'Y'].map((title) => ({ ...SONG, id: title, title })),
    );

    expect(report.missingTracks).toHaveLength(1);
  });
});

describe('favourites and play counts', () => {
  const USED = { favourite: true, playCount: 7, lastPlayedAt: 2000 };
  const LESS_USED = { favourite: false, playCount: 3, lastPlayedAt: 1000 };

  test.each([
    ['the backup has higher values', USED, LESS_USED],
    ['the phone has higher values', LESS_USED, USED],
    ['the phone never played the track', USED, {}],
    ['the backup never played the track', {}, USED],
  ])('the higher values remain if %s', async (_description, backupFields, phoneFields) => {
    const { app } = await moveToNewPhone([backupFields], [phoneFields]);

    expect(await selectTrack(app.services.database, 'A')).toMatchObject(USED);
  });
});

describe('playlists', () => {
  async function restoreBesideSameName() {
    const { backup } = await createBackup(['A']);
    const app = await launchWithTracks(['A', 'B']);
    const ownPlaylist = await seedPlaylist(app, 'mix', ['B']);
    await restoreBackup(app, backup);
    return { app, backup, ownPlaylist };
  }

  test('a restored playlist is numbered if another one has its name', async () => {
    const { app } = await restoreBesideSameName();

    expect(await readPlaylistNames(app)).toEqual(['mix', 'Mix (2)']);
  });

  test('another playlist of the same name is unchanged', async () => {
    const { app, ownPlaylist } = await restoreBesideSameName();

    expect(await readPlaylistTrackIds(app, ownPlaylist.id)).toEqual(['B']);
  });

  test('a second restore adds no further numbered playlist', async () => {
    const { app, backup } = await restoreBesideSameName();

    await restoreBackup(app, backup);

    expect(await readPlaylistNames(app)).toEqual(['mix', 'Mix (2)']);
  });

  test('a playlist that was renamed since the backup keeps its new name', async () => {
    const { app, backup, playlistId } = await createBackup(['A']);
    await app.playlistStore.getState().renamePlaylist(playlistId, 'Renamed');

    await restoreBackup(app, backup);

    expect(await readPlaylistNames(app)).toEqual(['Renamed']);
  });

  test('a removed track returns after its predecessor, and later edits remain', async () => {
    const { app, backup, playlistId } = await createBackup(['A', 'B', 'C']);
    const { addToPlaylist, moveTrack, removeTrack } = app.playlistStore.getState();
    await seedTracks(app, ['New']);
    await addToPlaylist({ id: playlistId, name: 'Mix' }, { kind: 'track', id: 'New' });
    await moveTrack(playlistId, 2, 0);
    await removeTrack(playlistId, 'B');

    await restoreBackup(app, backup);

    expect(await readPlaylistTrackIds(app, playlistId)).toEqual(['C', 'A', 'B', 'New']);
  });

  test('tracks that were missing get their positions at the next restore', async () => {
    const { app, backup, playlistId } = await moveToNewPhone(['D', 'C', 'B', 'A'], ['C', 'A']);
    await seedTracks(app, ['B', 'D']);

    await restoreBackup(app, backup);

    expect(await readPlaylistTrackIds(app, playlistId)).toEqual(['D', 'C', 'B', 'A']);
  });

  test('the hidden items of another account remain', async () => {
    const hiddenTrack = { title: 'Hidden', source: 'cloud', ownerId: 'other' };
    const { app, backup, playlistId } = await createBackup(['A', hiddenTrack]);
    await app.playlistStore.getState().removeTrack(playlistId, 'A');

    await restoreBackup(app, backup);

    await app.services.database.executeStatement(`UPDATE activeAccount SET userId = 'other'`);
    expect(await readPlaylistTrackIds(app, playlistId)).toEqual(['A', 'Hidden']);
  });
});
