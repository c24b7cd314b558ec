import times from 'lodash/times';

import { selectTrack } from '@/services/library/track-repository';
import { launchWithTracks } from '@test/support/library';
import { advanceTime, startPlayback } from '@test/support/playback';
import { readPlaylistTrackIds, seedPlaylist } from '@test/support/playlists';

test('Favourites holds the tracks that are marked now', async () => {
  const app = await launchWithTracks(['A', { title: 'B', favourite: true }, 'C']);

  await app.libraryStore.getState().setFavourite('A', true);
  await app.libraryStore.getState().setFavourite('B', false);

  expect(await readPlaylistTrackIds(app, 'favourites')).toEqual(['A']);
});

test('Recently added holds the latest 100 tracks, newest first', async () => {
  const app = await launchWithTracks(
    times(101, (index) => ({ title: `${index}`, addedAt: index })),
  );

  const trackIds = await readPlaylistTrackIds(app, 'recentlyAdded');

  expect([trackIds[0], trackIds.at(-1)]).toEqual(['100', '1']);
});

test('Most played orders the played tracks by their count', async () => {
  const app = await launchWithTracks([
    { title: 'A', playCount: 1 },
    { title: 'B', playCount: 5 },
    'C',
  ]);

  expect(await readPlaylistTrackIds(app, 'mostPlayed')).toEqual(['B', 'A']);
});

describe('a cloud track', () => {
  const CLOUD_TRACK = {
    title: 'A',
    source: 'cloud',
    ownerId: 'ada',
    favourite: true,
    playCount: 1,
  };

  test.each([
    ['ada', ['A']],
    ['ben', []],
    [null, []],
  ])('of ada gives the active account %s the playlist %j', async (userId, expectedIds) => {
    const app = await launchWithTracks([CLOUD_TRACK]);
    const playlist = await seedPlaylist(app, 'Late Drive', ['A']);

    await app.services.database.executeStatement('UPDATE activeAccount SET userId = ?', [userId]);

    expect(await readPlaylistTrackIds(app, playlist.id)).toEqual(expectedIds);
  });

  test.each(['favourites', 'recentlyAdded', 'mostPlayed'])(
    'is not in %s while its owner is signed out',
    async (playlistId) => {
      const app = await launchWithTracks([CLOUD_TRACK]);

      expect(await readPlaylistTrackIds(app, playlistId)).toEqual([]);
    },
  );
});

describe('counting plays', () => {
  async function readPlayCount(app, trackId = 'A') {
    return (await selectTrack(app.services.database, trackId)).playCount;
  }

  test.each([
    [29_000, 200_000, 0],
    [31_000, 200_000, 1],
    [90_000, 200_000, 1],
    [6000, 10_000, 1],
  ])('%i ms of a %i ms track counts %i', async (playedMs, durationMs, expectedCount) => {
    const app = await startPlayback({ tracks: [{ title: 'A', durationMs }], playedMs });

    expect(await readPlayCount(app)).toBe(expectedCount);
  });

  test('a seek does not count as listening', async () => {
    const app = await startPlayback({ playedMs: 1000 });

    app.playerStore.getState().seekTo(45_000);
    await advanceTime(app, 1000);

    expect(await readPlayCount(app)).toBe(0);
  });

  test('listening time does not carry over to the next track', async () => {
    const app = await startPlayback({ playedMs: 20_000 });

    await app.playerStore.getState().skipToNext();
    await advanceTime(app, 20_000);

    expect(await readPlayCount(app, 'B')).toBe(0);
  });

  test('each repetition counts', async () => {
    const app = await startPlayback({ tracks: [{ title: 'A', durationMs: 10_000 }] });
    app.playerStore.getState().cycleRepeatMode();

    await advanceTime(app, 17_000);

    expect(await readPlayCount(app)).toBe(2);
  });
});
