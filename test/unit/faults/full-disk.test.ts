import times from 'lodash/times';

import { createTrackInput } from '@/domain/queue/queue';
import { flushPromises } from '@test/fakeScheduler';
import { advanceToAlarm, getAudibleSounds, setAlarm } from '@test/support/alarm';
import { downloadTrack, launchWithCloudTracks } from '@test/support/cloud';
import { createStation } from '@test/support/create-station';
import {
  fillDatabase,
  getNoticeTitles,
  launchWithPlaylists,
  PLAYLISTS,
  readPlaylists,
} from '@test/support/faults';
import { getLibraryCasePath } from '@test/support/fixtures';
import { listStoredPaths, runImport, selectDirectory } from '@test/support/import';
import { advanceTime } from '@test/support/playback';
import { getToastMessage, relaunchTestApp, takeLoggedErrors } from '@test/support/test-app';
import { exportBackup, restoreBackup } from '@test/support/text-files';

const FULL_DISK_TITLES = ['Your phone is out of space'];
const SELECTION = selectDirectory(getLibraryCasePath(''));

async function rejectWrite() {
  throw new Error('ENOSPC: no space left on device, write');
}

/** Fails every write to a file or to AsyncStorage. */
function fillFileSystem({ cacheStorage, fileStorage, keyValueStorage }) {
  const fullStorage = {
    copyFile: rejectWrite,
    writeFile: rejectWrite,
    getFreeByteCount: async () => 0,
  };
  Object.assign(cacheStorage, fullStorage);
  Object.assign(fileStorage, fullStorage);
  keyValueStorage.setItem = rejectWrite;
}

let app;

beforeEach(async () => {
  app = await launchWithPlaylists();
});

describe('a full file system', () => {
  beforeEach(() => fillFileSystem(app.services));
  afterEach(() => takeLoggedErrors(app));

  test('is the reason in the import report', async () => {
    const { failures } = await runImport(app, SELECTION);

    expect(failures[0].reason).toBe('noSpace');
  });

  test('is reported if it fills during a download', async () => {
    app = await launchWithCloudTracks(['Cloud']);
    app.services.fileStorage.copyFile = rejectWrite;

    await downloadTrack(app, 'Cloud');

    expect(getNoticeTitles(app)).toEqual(FULL_DISK_TITLES);
  });

  test('is reported by an export', async () => {
    await app.backupStore.getState().exportBackup();

    expect(getNoticeTitles(app)).toEqual(FULL_DISK_TITLES);
  });

  test('names the setting that was not saved', async () => {
    app.settingsStore.getState().updateSettings({ crossfadeSec: 4 });
    await flushPromises();

    expect(getToastMessage(app)).toBe('Your settings couldn’t be saved.');
  });

  test('is reported once per launch', async () => {
    await app.backupStore.getState().exportBackup();
    app.noticeStore.getState().clearNotices();

    await app.backupStore.getState().exportBackup();

    expect(getNoticeTitles(app)).toEqual([]);
  });

  test('does not prevent a launch that also finds a corrupt value', async () => {
    app.services.keyValueStorage.values.set('settings', '{"vers');
    await fillDatabase(app);

    app = await relaunchTestApp(app, { prepareServices: fillFileSystem });

    expect(await readPlaylists(app)).toEqual(PLAYLISTS);
  });
});

describe('a full database', () => {
  beforeEach(() => fillDatabase(app));
  afterEach(() => takeLoggedErrors(app));

  async function restoreLargeBackup() {
    const backup = await exportBackup(app);
    const [playlist] = backup.library.playlists;
    backup.library.playlists = times(200, (index) => ({
      ...playlist,
      id: `${index}`,
      name: `${index}`,
    }));
    backup.stations.push(createStation('Night FM'));
    await restoreBackup(app, backup);
  }

  test('is reported by an import', async () => {
    await runImport(app, SELECTION);

    expect(getNoticeTitles(app)).toEqual(FULL_DISK_TITLES);
  });

  test('leaves no file of the failed import', async () => {
    await runImport(app, SELECTION);

    expect(await listStoredPaths(app)).toEqual(['tracks/A.flac', 'tracks/B.flac', 'tracks/C.flac']);
  });

  test('is reported by a restore', async () => {
    await restoreLargeBackup();

    expect(getNoticeTitles(app)).toEqual(FULL_DISK_TITLES);
  });

  test('keeps no part of the failed restore', async () => {
    const initialBackup = await exportBackup(app);

    await restoreLargeBackup();

    expect(await exportBackup(await relaunchTestApp(app))).toEqual(initialBackup);
  });

  test('is reported by the queue', async () => {
    await app.playerStore.getState().playQueue(
      createTrackInput(
        times(1000, () => 'A'),
        'Music',
      ),
    );
    await advanceTime(app);

    expect(getNoticeTitles(app)).toEqual(FULL_DISK_TITLES);
  });

  test('does not silence an alarm whose station cannot be queued', async () => {
    const station = createStation('Night FM', { tags: 'jazz,'.repeat(2000) });
    const alarmApp = await setAlarm(app, { sourceRef: { kind: 'station', station } });

    await advanceToAlarm(alarmApp);

    expect(getAudibleSounds(alarmApp)).toEqual(['C']);
  });
});
