import { renameSync } from 'node:fs';
import { basename, join } from 'node:path';

import { NewerDatabaseError, selectSchemaVersion } from '@/services/database/migrate-database';
import { MIGRATIONS } from '@/services/database/migrations';
import { relaunchWithAccount } from '@test/support/account';
import {
  advanceToAlarm,
  getAudibleSounds,
  seedPlaylistSource,
  setAlarm,
} from '@test/support/alarm';
import {
  downloadTrack,
  findTrack,
  launchWithCloudTracks,
  playVisibleTracks,
} from '@test/support/cloud';
import {
  addPlaylists,
  getNoticeTitles,
  launchWithPlaylists,
  PLAYLISTS,
  readPlaylists,
  readTables,
} from '@test/support/faults';
import { TAGGED_FILES } from '@test/support/fixtures';
import { runImport, selectFiles } from '@test/support/import';
import { getAudibleTitles } from '@test/support/playback';
import { createTemporaryDirectory } from '@test/support/temporary-directory';
import { getToastMessage, launchTestApp, relaunchTestApp } from '@test/support/test-app';

const [IMPORTED_FILE] = TAGGED_FILES;

/** A phone with playlists, a file from the importer and a download. */
async function launchWithFiles() {
  const app = await addPlaylists(await launchWithCloudTracks(['Baltic']));
  await downloadTrack(app, 'Baltic');
  await runImport(app, selectFiles(IMPORTED_FILE.path));
  return app;
}

describe('an audio file that was deleted behind the app', () => {
  async function relaunchWithoutFile(title) {
    const app = await launchWithFiles();
    await app.services.fileStorage.deleteFile((await findTrack(app, title)).uri);
    const reopenedApp = await relaunchWithAccount(app);
    await playVisibleTracks(reopenedApp, title);
    return reopenedApp;
  }

  test('stays in its playlists', async () => {
    expect(await readPlaylists(await relaunchWithoutFile('B'))).toEqual(PLAYLISTS);
  });

  test.each(['B', 'Baltic'])('is reported when the track %s is played', async (title) => {
    expect(getToastMessage(await relaunchWithoutFile(title))).toBe(
      `Skipped “${title}”. The file is no longer on this phone.`,
    );
  });

  test('is followed by the next track', async () => {
    expect(getAudibleTitles(await relaunchWithoutFile('B'))).toEqual(['Baltic']);
  });

  test('returns as the same track when it is imported again', async () => {
    const app = await relaunchWithoutFile(IMPORTED_FILE.title);
    const missingTrack = await findTrack(app, IMPORTED_FILE.title);

    await runImport(app, selectFiles(IMPORTED_FILE.path));

    expect(missingTrack.availability).toBe('unavailable');
    expect(await findTrack(app, IMPORTED_FILE.title)).toEqual({
      ...missingTrack,
      availability: 'available',
    });
  });

  test('does not silence the alarm', async () => {
    const app = await launchTestApp();
    const alarmApp = await setAlarm(app, {
      sourceRef: await seedPlaylistSource(app, 'Morning', ['A']),
    });
    await app.services.fileStorage.deleteFile('tracks/A.flac');

    await advanceToAlarm(alarmApp);

    expect(getAudibleSounds(alarmApp)).toEqual(['tone']);
  });
});

describe('a root directory that has moved', () => {
  async function relaunchElsewhere() {
    const app = await launchWithFiles();
    const rootDirectory = join(createTemporaryDirectory(), 'Application Support');
    renameSync(app.rootDirectory, rootDirectory);
    return relaunchWithAccount(app, { rootDirectory });
  }

  test('leaves the playlists intact', async () => {
    expect(await readPlaylists(await relaunchElsewhere())).toEqual(PLAYLISTS);
  });

  test.each([IMPORTED_FILE.title, 'Baltic'])('still plays %s', async (title) => {
    const app = await relaunchElsewhere();

    await playVisibleTracks(app, title);

    expect(app.playerStore.getState()).toMatchObject({
      status: 'playing',
      currentMedia: { track: { title } },
    });
  });

  test('needs no notice, because iOS moves it at each update', async () => {
    expect(getNoticeTitles(await relaunchElsewhere())).toEqual([]);
  });

  test('is not named in any stored value', async () => {
    const { services, rootDirectory } = await launchWithFiles();

    const storedValues = [
      await readTables(services.database),
      [...services.keyValueStorage.values],
    ];

    expect(JSON.stringify(storedValues)).not.toContain(basename(rootDirectory));
  });
});

describe('a database from a newer version', () => {
  async function launchWithNewerDatabase() {
    const app = await launchWithPlaylists();
    await app.services.database.executeScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    return app;
  }

  test('is refused', async () => {
    await expect(relaunchTestApp(await launchWithNewerDatabase())).rejects.toThrow(
      NewerDatabaseError,
    );
  });

  test('is left as it was', async () => {
    const app = await launchWithNewerDatabase();
    const { database } = app.services;
    const initialTables = await readTables(database);

    await Promise.allSettled([relaunchTestApp(app)]);

    expect(await readTables(database)).toEqual(initialTables);
    expect(await selectSchemaVersion(database)).toBe(MIGRATIONS.length + 1);
  });
});
