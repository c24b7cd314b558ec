import fc from 'fast-check';
import times from 'lodash/times';

import { createStation } from '@test/support/create-station';
import { createTrack } from '@test/support/create-track';
import { readPlaylistTrackIds, seedPlaylist } from '@test/support/playlists';
import { launchTestApp } from '@test/support/test-app';
import { exportBackup, exportM3u, importM3u, restoreBackup } from '@test/support/text-files';
import {
  createTrackIdsArbitrary,
  insertTrackRows,
  tracksArbitrary,
} from '@test/support/track-arbitraries';

const PROPERTY_OPTIONS = { seed: 20_270_111, numRuns: 30 };

const namesArbitrary = fc.shuffledSubarray(['Mix', 'Mix (2)', '"; DROP --', '夜の海', 'ليل', '🌙']);

const usageArbitrary = fc.record({
  favourite: fc.boolean(),
  playCount: fc.nat(3),
  lastPlayedAt: fc.option(fc.integer({ min: 0, max: 2e12 })),
});

function createPhoneArbitrary(tracks) {
  return fc.record({
    usages: fc.tuple(...tracks.map(() => usageArbitrary)),
    playlists: namesArbitrary.chain((names) =>
      fc.tuple(
        ...names.map((name) =>
          createTrackIdsArbitrary(tracks).map((trackIds) => ({ name, trackIds })),
        ),
      ),
    ),
    stationNames: namesArbitrary,
    presetNames: namesArbitrary,
    bands: fc.array(fc.integer({ min: -12, max: 12 }), { minLength: 10, maxLength: 10 }),
    settings: fc.record({
      themePreference: fc.constantFrom('light', 'dark', 'system'),
      gapless: fc.boolean(),
      crossfadeSec: fc.nat(10),
      replayGainMode: fc.constantFrom('off', 'track', 'album'),
    }),
    schedule: fc.record({
      enabled: fc.boolean(),
      time: fc.constantFrom('00:00', '06:45'),
      days: fc.nat(127),
    }),
    sleepTimer: fc.record({ durationMin: fc.constantFrom(5, 180), fadeOut: fc.boolean() }),
    albumOrder: fc.constantFrom('name', 'year'),
  });
}

/** Two phones that hold the same music and are used differently. */
const phonesArbitrary = tracksArbitrary.chain((tracks) =>
  fc.tuple(fc.constant(tracks), createPhoneArbitrary(tracks), createPhoneArbitrary(tracks)),
);

async function launchPhone(tracks, phone) {
  const app = await launchTestApp();
  await insertTrackRows(
    app,
    tracks.map((track, index) => ({ ...track, ...phone.usages[index] })),
  );
  for (const name of phone.stationNames) {
    const station = createStation(name);
    app.stationStore.getState().toggleFavourite(station);
    app.sleepStore.getState().updateSettings({ sourceRef: { kind: 'station', station } });
  }
  for (const { name, trackIds } of phone.playlists) {
    const { id } = await seedPlaylist(app, name, trackIds);
    app.alarmStore.getState().updateSound({ sourceRef: { kind: 'playlist', playlistId: id } });
  }
  phone.bands.forEach((gainDb, index) => app.equalizerStore.getState().previewGain(index, gainDb));
  app.equalizerStore.getState().commitGains();
  phone.presetNames.forEach(app.equalizerStore.getState().savePreset);
  app.settingsStore.getState().updateSettings(phone.settings);
  app.alarmStore.getState().updateSchedule(phone.schedule);
  app.sleepStore.getState().updateSettings(phone.sleepTimer);
  app.libraryStore.getState().setCollectionOrder('album', phone.albumOrder);
  return app;
}

test('export followed by a restore on a new phone returns the same backup', async () => {
  const property = fc.asyncProperty(phonesArbitrary, async ([tracks, phone]) => {
    const backup = await exportBackup(await launchPhone(tracks, phone));
    const app = await launchTestApp();
    // An imported file gets a new id on each phone.
    await insertTrackRows(
      app,
      tracks.map((track) => (track.contentHash ? { ...track, id: `new-${track.id}` } : track)),
    );

    await restoreBackup(app, backup);

    expect(await exportBackup(app)).toEqual(backup);
    expect(app.settingsStore.getState()).toMatchObject({ ...phone.settings });
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a second restore on a phone that has its own data changes nothing', async () => {
  const property = fc.asyncProperty(phonesArbitrary, async ([tracks, oldPhone, newPhone]) => {
    const backup = await exportBackup(await launchPhone(tracks, oldPhone));
    const app = await launchPhone(tracks, newPhone);
    await restoreBackup(app, backup);
    const mergedBackup = await exportBackup(app);

    const report = await restoreBackup(app, backup);

    expect(report.addedPlaylistCount).toBe(0);
    expect(await exportBackup(app)).toEqual(mergedBackup);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

describe('a playlist of 50,000 tracks', () => {
  const trackIds = times(50_000, (index) => `Song ${index + 1}`);
  let app;

  beforeAll(async () => {
    app = await launchTestApp();
    await insertTrackRows(app, [createTrack()]);
    // Copying one row is much faster than insertTracks.
    await app.services.database.executeScript(`
      CREATE TEMP TABLE copies AS
        WITH numbers (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM numbers LIMIT 50000)
        SELECT tracks.* FROM numbers, tracks;
      UPDATE copies SET id = 'Song ' || rowid, contentHash = rowid, fileName = rowid || '.flac';
      INSERT INTO tracks SELECT * FROM copies`);
  });

  test('is restored from a backup', async () => {
    const playlist = await seedPlaylist(app, 'Backed up', trackIds);
    const backup = await exportBackup(app);
    await app.playlistStore.getState().deletePlaylist(playlist);

    await restoreBackup(app, backup);

    expect(await readPlaylistTrackIds(app, playlist.id)).toEqual(trackIds);
  });

  test('is imported from the paths of an M3U file', async () => {
    const { text } = await exportM3u(app, await seedPlaylist(app, 'Exported', trackIds));

    const report = await importM3u(app, text.replace(/^#.*\n/gm, ''));

    expect(report.trackIds).toEqual(trackIds);
  });
});
