// Each operation is killed once after each of its calls to SQLite, the files and AsyncStorage.
import { launchApp } from '@/bootstrap/launch-app';
import { selectIds } from '@/services/database/json-sql';
import { selectSchemaVersion } from '@/services/database/migrate-database';
import { MIGRATIONS } from '@/services/database/migrations';
import { relaunchWithAccount } from '@test/support/account';
import { downloadTrack, findTrack, launchWithCloudTracks } from '@test/support/cloud';
import {
  addPlaylists,
  getNoticeTitles,
  launchWithPlaylists,
  PLAYLISTS,
  readPlaylists,
} from '@test/support/faults';
import { TAGGED_FILES } from '@test/support/fixtures';
import { listStoredPaths, runImport, selectFiles } from '@test/support/import';
import { selectLibraryTracks } from '@test/support/library';
import { getToastMessage, relaunchTestApp } from '@test/support/test-app';

import { createKillableStorage } from './killable-storage';

/** Returns one reopened app for each storage call of `operation` but the last. */
async function killAfterEachCall(launchPhone, operation) {
  const reopenedApps = [];
  for (let callCount = 1; ; callCount++) {
    const phone = await launchPhone();
    const { overrides, killAfterCalls } = createKillableStorage(phone.services);
    const app = await relaunchWithAccount(phone, { overrides });
    if (!(await killAfterCalls(callCount, () => operation(app, phone)))) break;
    reopenedApps.push(await relaunchWithAccount(phone));
  }
  expect(reopenedApps.length).toBeGreaterThan(10);
  return reopenedApps;
}

async function expectFilesToMatchTracks(app) {
  const expectedPaths = await selectIds(
    app.services.database,
    `SELECT uri AS id FROM tracks WHERE source = 'local' OR downloaded
     UNION SELECT artworkPath FROM tracks WHERE artworkPath NOT NULL`,
  );
  const paths = await listStoredPaths(app, ['artwork', 'downloads', 'staging', 'tracks']);
  expect(paths.sort()).toEqual(expectedPaths.sort());
}

describe('a kill during an import', () => {
  const selection = selectFiles(TAGGED_FILES[0].path, TAGGED_FILES[3].path);
  let apps;

  beforeAll(async () => {
    apps = await killAfterEachCall(launchWithPlaylists, (app) => runImport(app, selection));
  });

  test('leaves the playlists intact', async () => {
    for (const app of apps) expect(await readPlaylists(app)).toEqual(PLAYLISTS);
  });

  test('leaves exactly the files of the stored tracks', async () => {
    for (const app of apps) await expectFilesToMatchTracks(app);
  });

  test('is reported at the next launch', () => {
    for (const app of apps) expect(getNoticeTitles(app)).toEqual(['An import was interrupted']);
  });

  test('is reported only once', async () => {
    expect(getNoticeTitles(await relaunchTestApp(apps[0]))).toEqual([]);
  });

  test('is repaired by the same import', async () => {
    for (const app of apps) {
      await runImport(app, selection);

      expect(await selectLibraryTracks(app)).toHaveLength(5);
    }
  });

  test('is not reported after an import that finished', async () => {
    const app = await launchWithPlaylists();
    await runImport(app, selection);

    expect(getNoticeTitles(await relaunchTestApp(app))).toEqual([]);
  });
});

describe('a kill during a download', () => {
  let apps;

  beforeAll(async () => {
    apps = await killAfterEachCall(
      async () => addPlaylists(await launchWithCloudTracks(['Cloud'])),
      async (app, phone) =>
        app.downloadStore.getState().addJobs([(await findTrack(phone, 'Cloud')).id]),
    );
  });

  test('leaves the playlists intact', async () => {
    for (const app of apps) expect(await readPlaylists(app)).toEqual(PLAYLISTS);
  });

  test('leaves no partial file', async () => {
    for (const app of apps) await expectFilesToMatchTracks(app);
  });

  test('is followed by the whole download at the next launch', async () => {
    for (const app of apps) expect((await findTrack(app, 'Cloud')).downloaded).toBe(true);
  });

  test('is reported while the download runs again', async () => {
    const app = await launchWithCloudTracks(['Cloud']);
    app.services.mediaStore.setMode('slow');
    await downloadTrack(app, 'Cloud');

    expect(getToastMessage(await relaunchWithAccount(app))).toBe('Resuming 1 interrupted download');
  });
});

describe('a kill during a migration', () => {
  /** Between the two, the playlists are empty. Repeating either of them fails. */
  const ADDED_MIGRATIONS = [
    'CREATE TABLE movedItems AS SELECT * FROM playlistItems; DELETE FROM playlistItems',
    'INSERT INTO playlistItems SELECT * FROM movedItems; DROP TABLE movedItems',
  ];
  const apps = [];

  /** Runs `operation` as a build that has the added migrations. */
  async function runUpdatedBuild(operation) {
    MIGRATIONS.push(...ADDED_MIGRATIONS);
    try {
      return await operation();
    } finally {
      MIGRATIONS.splice(-ADDED_MIGRATIONS.length);
    }
  }

  beforeAll(async () => {
    // The first three calls read the version and record the attempt.
    for (let callCount = 3; ; callCount++) {
      const phone = await launchWithPlaylists();
      const { overrides, killAfterCalls } = createKillableStorage(phone.services);
      await runUpdatedBuild(() =>
        killAfterCalls(callCount, () => launchApp({ ...phone.services, ...overrides })),
      );
      const version = await selectSchemaVersion(phone.services.database);
      if (version === MIGRATIONS.length + ADDED_MIGRATIONS.length) break;
      apps.push(await runUpdatedBuild(() => relaunchTestApp(phone)));
    }
    expect(apps.length).toBeGreaterThan(5);
  });

  test('leaves the playlists intact', async () => {
    for (const app of apps) expect(await readPlaylists(app)).toEqual(PLAYLISTS);
  });

  test('is reported at the next launch', () => {
    for (const app of apps) {
      expect(getNoticeTitles(app)).toEqual(['A library update was interrupted']);
    }
  });

  test('is not reported after a migration that finished', async () => {
    const phone = await launchWithPlaylists();

    expect(getNoticeTitles(await runUpdatedBuild(() => relaunchTestApp(phone)))).toEqual([]);
  });
});
