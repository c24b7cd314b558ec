import set from 'lodash/set';

import {
  launchWithAccount,
  OTHER_PREMIUM_USER,
  PREMIUM_USER,
  signIn,
  signOut,
} from '@test/support/account';
import { findTrack, launchWithCloudTracks, launchWithUploads } from '@test/support/cloud';
import { createStation } from '@test/support/create-station';
import { launchWithTracks } from '@test/support/library';
import { seedPlaylist } from '@test/support/playlists';
import { launchTestApp } from '@test/support/test-app';
import {
  chooseFile,
  exportBackup,
  getLastSharedFile,
  restoreBackup,
} from '@test/support/text-files';

async function createBackup() {
  const app = await launchWithTracks([{ title: 'A', favourite: true }]);
  await seedPlaylist(app, 'Mix', ['A']);
  await seedPlaylist(app, 'Other');
  app.stationStore.getState().toggleFavourite(createStation('Night FM'));
  app.settingsStore.getState().updateSettings({ crossfadeSec: 4 });
  return exportBackup(app);
}

describe('export', () => {
  test('the file is named after the local date', async () => {
    const app = await launchTestApp();

    await exportBackup(app);

    expect(getLastSharedFile(app).name).toBe('Duskdial backup 2027-01-11.json');
  });

  test('the file states its format and version', async () => {
    expect(await createBackup()).toMatchObject({ format: 'duskdial-backup', version: 1 });
  });

  test('the file has no entitlement, token, account or cloud key', async () => {
    const app = await launchWithUploads(['A']);
    await seedPlaylist(app, 'Mix', ['A']);

    const text = JSON.stringify(await exportBackup(app));

    // The fake's user id and ID token are the e-mail address.
    expect(text).not.toMatch(/premium|entitlement|token|owner|cloudKey|example\.com/i);
  });

  test('the file has no cloud track or station of another account', async () => {
    const app = await launchWithCloudTracks(['Private song']);
    await seedPlaylist(app, 'Mix', [(await findTrack(app, 'Private song')).id]);
    app.stationStore.getState().toggleFavourite(createStation('Private FM'));
    await signOut(app);
    await signIn(app, OTHER_PREMIUM_USER);

    expect(JSON.stringify(await exportBackup(app))).not.toContain('Private');
  });
});

describe('validation', () => {
  test('a byte order mark, CRLF and indentation change nothing', async () => {
    const backup = await createBackup();
    const app = await launchWithTracks(['A']);

    await restoreBackup(
      app,
      `\ufeff\n ${JSON.stringify(backup, null, 2)}\n`.replaceAll('\n', '\r\n'),
    );

    expect(await exportBackup(app)).toEqual(backup);
  });

  test('a backup from a newer version is refused, whatever it holds', async () => {
    const result = await restoreBackup(await launchTestApp(), {
      format: 'duskdial-backup',
      version: 2,
    });

    expect(result.message).toBe(
      'This backup was made by a newer version of Duskdial. Update the app, then try again.',
    );
  });

  test.each(['', '#EXTM3U', 'null', '[]', '{"version":1}'])(
    'the text %j is not a backup',
    async (text) => {
      expect((await restoreBackup(await launchTestApp(), text)).message).toBe(
        'This isn’t a Duskdial backup. Choose a file made with Export backup.',
      );
    },
  );

  test('a truncated backup is called incomplete', async () => {
    const text = JSON.stringify(await createBackup()).slice(0, -20);

    expect((await restoreBackup(await launchTestApp(), text)).message).toBe(
      'This backup is incomplete or damaged. Copy or export it again.',
    );
  });

  test.each([
    ['version', '1', 'version'],
    ['alarm.time', '25:00', 'alarm.time'],
    ['settings.crossfadeSec', 11, 'settings.crossfadeSec'],
    ['equalizer.bass', 13, 'equalizer.bass'],
    ['stations.0.streamUrl', 'file:///a.mp3', 'stations.0.streamUrl'],
    ['library.tracks.0.playCount', -1, 'library.tracks.0.playCount'],
    ['library.playlists.0.id', 'favourites', 'library.playlists.0.id'],
    ['library.playlists.0.name', ' ', 'library.playlists.0.name'],
    ['library.playlists.1.name', 'MIX', 'library.playlists'],
    ['library.playlists.1.trackIndexes', [1], 'library.playlists'],
  ])('%s = %j is refused with its location', async (path, value, expectedPath) => {
    const backup = set(await createBackup(), path, value);

    expect((await restoreBackup(await launchTestApp(), backup)).message).toBe(
      `This backup is damaged at “${expectedPath}”. Copy or export it again.`,
    );
  });

  test('nothing is written if the last value of the file is invalid', async () => {
    const backup = set(await createBackup(), 'library.playlists.1.trackIndexes', ['x']);
    const app = await launchWithTracks(['A']);
    const initialBackup = await exportBackup(app);

    await restoreBackup(app, backup);

    expect(await exportBackup(app)).toEqual(initialBackup);
  });

  test('nothing is written until the user confirms', async () => {
    const app = await launchWithTracks(['A']);
    const initialBackup = await exportBackup(app);
    chooseFile(app, 'backup.json', JSON.stringify(await createBackup()));

    await app.backupStore.getState().pickBackup();

    expect(await exportBackup(app)).toEqual(initialBackup);
  });

  test('an entitlement that was added to the file is ignored', async () => {
    const backup = await exportBackup(await launchWithAccount(PREMIUM_USER));
    const app = await launchTestApp();

    await restoreBackup(app, { ...backup, premium: true, entitlement: { premium: true } });

    expect(app.entitlementStore.getState().premium).toBe(false);
  });
});
