// Uses the real stores on the test services, so the fixture holds exactly what this build writes.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { launchApp } from '@/bootstrap/launch-app';
import { createTrackInput } from '@/domain/queue/queue';
import { selectIds } from '@/services/database/json-sql';
import type { App } from '@/stores/app-stores';
import { listPickedFiles } from '@dev/node/list-picked-files';
import { createSqlJsDatabase, openSqlJsConnection } from '@dev/node/sql-js-database';
import { createDeviceItem } from '@test/fakeDeviceLibrary';
import { flushPromises } from '@test/fakeScheduler';
import { createStation } from '@test/support/create-station';
import { createTestServices } from '@test/support/create-test-services';

import { version } from '../package.json';

const OUTPUT_DIRECTORY = `test/fixtures/storage/${version}`;
const MUSIC_DIRECTORIES = [
  'sidecars',
  'library-cases/Music/Adam Voss',
  'library-cases/Music/Émile Roux',
];
const USER = { email: 'paula@example.com', password: 'paula-password' };
const STATION = createStation('Night Harbour FM');

function selectTrackIds({ context }: App, condition: string): Promise<string[]> {
  return selectIds(
    context.database,
    `SELECT id FROM tracks WHERE ${condition} ORDER BY title DESC`,
  );
}

/** Leaves one cloud-only track, one uploaded local track and one failed upload. */
async function addCloudTracks(app: App): Promise<void> {
  const { accountStore, libraryStore, uploadStore } = app.stores;
  await accountStore.getState().signIn(USER);
  await flushPromises();
  const trackIds = await selectTrackIds(app, `folder LIKE 'Adam Voss%'`);
  uploadStore
    .getState()
    .addJobs([...trackIds, ...(await selectTrackIds(app, `source = 'deviceLibrary'`))]);
  await flushPromises();
  await libraryStore.getState().deleteTracks(trackIds.slice(0, 1));
  await flushPromises();
}

async function addLists(app: App): Promise<void> {
  const { libraryStore, playerStore, playlistStore, stationStore } = app.stores;
  const trackIds = await selectTrackIds(app, 'TRUE');
  libraryStore.getState().setSelection(trackIds);
  await playlistStore.getState().createPlaylist('Every source', { kind: 'selection', id: '' });
  await playlistStore.getState().createPlaylist('夜の海');
  for (const trackId of trackIds.slice(0, 2)) {
    await libraryStore.getState().setFavourite(trackId, true);
    await libraryStore.getState().recordPlay(trackId);
  }
  await playerStore.getState().playQueue(createTrackInput(trackIds.slice(0, 3), 'Every source'), 1);
  playerStore.getState().pause();
  playerStore.getState().seekTo(100);
  playerStore.getState().cycleRepeatMode();
  await stationStore.getState().addStationToQueue(STATION);
}

async function addPreferences({ context, stores }: App): Promise<void> {
  const [playlistId = ''] = await selectIds(
    context.database,
    'SELECT id FROM playlists ORDER BY name',
  );
  stores.settingsStore.getState().updateSettings({ crossfadeSec: 4, replayGainMode: 'album' });
  stores.libraryStore.getState().setCollectionOrder('album', 'year');
  stores.equalizerStore.setState({ bass: 4.5 });
  stores.equalizerStore.getState().savePreset('Kitchen');
  stores.stationStore.getState().toggleFavourite(STATION);
  stores.stationStore.getState().recordPlayback(STATION);
  stores.stationSearchStore.getState().setLastResults([createStation('Dune FM')]);
  stores.sleepStore
    .getState()
    .updateSettings({ durationMin: 45, sourceRef: { kind: 'station', station: STATION } });
  stores.alarmStore.getState().updateSound({ sourceRef: { kind: 'playlist', playlistId } });
  stores.alarmStore.getState().updateSchedule({ enabled: true, time: '06:45', days: 0b0011111 });
}

async function generateFixture(rootDirectory: string): Promise<void> {
  const connection = await openSqlJsConnection();
  // Small pages keep the committed file small.
  connection.exec('PRAGMA page_size = 512');
  const services = {
    ...(await createTestServices(rootDirectory)),
    database: createSqlJsDatabase(connection),
  };
  services.authService.accounts.set(USER.email, {
    password: USER.password,
    claims: { premium: true, premiumSource: 'appStore' },
  });
  Object.assign(services.deviceLibrary, {
    permission: 'granted',
    items: [createDeviceItem('Device song')],
  });

  const app = await launchApp(services);
  await app.backgroundLaunch;
  const files = MUSIC_DIRECTORIES.flatMap((directory) =>
    listPickedFiles(resolve('test/fixtures', directory)),
  );
  await app.stores.importStore.getState().importSelection({ kind: 'directory', files });
  await addCloudTracks(app);
  await addLists(app);
  await addPreferences(app);
  await flushPromises();
  await app.stores.backupStore.getState().exportBackup();
  if (services.logger.loggedErrors.length > 0)
    throw new AggregateError(services.logger.loggedErrors);

  const storedValues = Object.fromEntries(services.keyValueStorage.values);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(
    join(OUTPUT_DIRECTORY, 'async-storage.json'),
    JSON.stringify(storedValues, null, 2),
  );
  writeFileSync(join(OUTPUT_DIRECTORY, 'backup.json'), services.fileSharer.sharedFiles[0]!.text);
  writeFileSync(join(OUTPUT_DIRECTORY, 'duskdial.db'), connection.export());
}

const rootDirectory = mkdtempSync(join(tmpdir(), 'duskdial-fixture-'));
void generateFixture(rootDirectory).finally(() => rmSync(rootDirectory, { recursive: true }));
