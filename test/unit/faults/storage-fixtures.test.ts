// Each directory holds what one release stored. scripts/generate-storage-fixture.ts writes them.
import { readdirSync, readFileSync } from 'node:fs';

import { selectLyrics } from '@/services/lyrics/lyrics-repository';
import { createSqlJsDatabase, openSqlJsConnection } from '@dev/node/sql-js-database';
import { createDeviceItem } from '@test/fakeDeviceLibrary';
import { PREMIUM_USER } from '@test/support/account';
import { findTrack, selectVisibleTracks } from '@test/support/cloud';
import { getNoticeTitles, readPlaylists, readTables } from '@test/support/faults';
import { getFixturePath } from '@test/support/fixtures';
import { readCollectionTitles } from '@test/support/library';
import { launchTestApp } from '@test/support/test-app';
import { restoreBackup } from '@test/support/text-files';

const PLAYLIST_TITLES = [
  ...['Émile Roux Theme', 'Pick 2', 'Pick 1', 'Device song'],
  ...['Departure', 'Café on Deck', 'Arrival', 'Adam Voss Theme'],
];
const STATION = { name: 'Night Harbour FM' };
const SCHEMA_QUERY = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

async function readPlaylistTitles(app) {
  const tracks = await selectVisibleTracks(app);
  const { 'Every source': trackIds } = await readPlaylists(app);
  return trackIds.map((trackId) => tracks.find(({ id }) => id === trackId).title);
}

describe.each(readdirSync(getFixturePath('storage')))('what version %s stored', (version) => {
  function readFixture(name) {
    return readFileSync(getFixturePath(`storage/${version}/${name}`));
  }

  async function openFixtureDatabase() {
    return createSqlJsDatabase(await openSqlJsConnection(readFixture('duskdial.db')));
  }

  /** The phone is still signed in. It is offline, so that no server changes the data. */
  async function launchOnFixture() {
    return launchTestApp({
      overrides: { database: await openFixtureDatabase() },
      async prepareServices({ authService, deviceLibrary, keyValueStorage, networkMonitor }) {
        const values = JSON.parse(readFixture('async-storage.json'));
        for (const [key, text] of Object.entries(values)) keyValueStorage.values.set(key, text);
        deviceLibrary.permission = 'granted';
        deviceLibrary.items = [createDeviceItem('Device song')];
        networkMonitor.setOnline(false);
        await authService.createAccount(PREMIUM_USER);
      },
    });
  }

  test('opens without a notice', async () => {
    expect(getNoticeTitles(await launchOnFixture())).toEqual([]);
  });

  test('migrates to the schema of a new installation', async () => {
    const [app, newApp] = [await launchOnFixture(), await launchTestApp()];

    expect(await app.services.database.selectRows(SCHEMA_QUERY)).toEqual(
      await newApp.services.database.selectRows(SCHEMA_QUERY),
    );
  });

  test('keeps every row', async () => {
    const storedTables = await readTables(await openFixtureDatabase());

    const { services } = await launchOnFixture();

    expect(await readTables(services.database)).toMatchObject(storedTables);
  });

  test('has its playlist of local, CUE, cloud and device tracks', async () => {
    expect(await readPlaylistTitles(await launchOnFixture())).toEqual(PLAYLIST_TITLES);
  });

  test('has its albums', async () => {
    expect(await readCollectionTitles(await launchOnFixture(), 'album')).toEqual([
      'Greatest Hits',
      'Greatest Hits',
      'Night Crossing',
      'Summer Sampler',
    ]);
  });

  test('has its lyrics', async () => {
    const app = await launchOnFixture();

    const lyrics = await selectLyrics(
      app.services.database,
      (await findTrack(app, 'Departure')).id,
    );

    expect(lyrics.lines[0]).toEqual({ timeMs: 1000, text: 'Cast off the line' });
  });

  test.each([
    ['accountStore', { user: { email: PREMIUM_USER.email } }],
    [
      'alarmStore',
      { enabled: true, time: '06:45', days: 0b0011111, sourceRef: { kind: 'playlist' } },
    ],
    ['entitlementStore', { premium: true }],
    ['equalizerStore', { bass: 4.5, userPresets: [{ name: 'Kitchen' }] }],
    ['favouriteSyncStore', { recordsByOwnerId: { [PREMIUM_USER.email]: [{ station: STATION }] } }],
    ['libraryStore', { collectionOrders: { album: 'year' } }],
    [
      'playerStore',
      { currentIndex: 1, repeat: 'all', currentMedia: { track: { title: 'Pick 2' } } },
    ],
    ['positionStore', { positionMs: 100 }],
    ['settingsStore', { crossfadeSec: 4, replayGainMode: 'album' }],
    ['sleepStore', { durationMin: 45, sourceRef: { station: STATION } }],
    ['stationSearchStore', { lastResults: [{ name: 'Dune FM' }] }],
    ['stationStore', { favourites: [STATION], recents: [STATION] }],
  ])('fills %s', async (storeName, expectedState) => {
    expect((await launchOnFixture())[storeName].getState()).toMatchObject(expectedState);
  });

  test('has a backup that still restores', async () => {
    const app = await launchOnFixture();
    await app.services.database.executeStatement('DELETE FROM playlists');

    await restoreBackup(app, readFixture('backup.json').toString());

    expect(await readPlaylistTitles(app)).toEqual(PLAYLIST_TITLES);
  });
});
