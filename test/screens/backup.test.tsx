import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setAlarm } from '@test/support/alarm';
import { launchWithTracks } from '@test/support/library';
import { seedPlaylist } from '@test/support/playlists';
import { pressButton, pressTab, renderApp } from '@test/support/render-app';
import { chooseFile, exportBackup, getLastSharedFile } from '@test/support/text-files';

describe('playlist files', () => {
  async function importPlaylist(text) {
    const twins = ['X', 'Y'].map((folder) => ({ title: folder, folder, fileName: '01.mp3' }));
    const app = await launchWithTracks(['A', 'B', ...twins]);
    chooseFile(app, 'Road trip.m3u', text);
    await renderApp(app, '/playlists');
    await pressButton('Import playlist');
    await pressButton('Choose file');
    return app;
  }

  test('an imported playlist is listed when the report closes', async () => {
    await importPlaylist('A.flac');

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Road trip' })).toBeOnTheScreen();
  });

  test('the report counts each outcome', async () => {
    await importPlaylist('A.flac\nB.flac\n01.mp3\ngone.mp3');

    expect(await screen.findByLabelText('2 matched')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 ambiguous')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 not found')).toBeOnTheScreen();
  });

  test('the report names an entry that was left out', async () => {
    await importPlaylist('A.flac\ngone.mp3');

    expect(await screen.findByText('gone.mp3')).toBeOnTheScreen();
  });

  test('the report says so if nothing was imported', async () => {
    await importPlaylist('gone.mp3');

    expect(await screen.findByText('Nothing imported')).toBeOnTheScreen();
  });

  test('another file can be chosen after a refusal', async () => {
    const app = await importPlaylist('#EXTM3U');
    await screen.findByText('This playlist file lists no songs.');
    chooseFile(app, 'Road trip.m3u', 'A.flac');

    await pressButton('Choose another file');

    expect(await screen.findByText('Playlist imported')).toBeOnTheScreen();
  });

  test('the menu of a playlist exports it', async () => {
    const app = await launchWithTracks(['A']);
    const { id } = await seedPlaylist(app, 'Mix', ['A']);
    await renderApp(app, `/playlists/playlist?playlistId=${id}`);
    await pressButton('More options for Mix');

    await pressButton('Export as M3U8');

    await waitFor(() => expect(getLastSharedFile(app)?.name).toBe('Mix.m3u8'));
  });
});

describe('backups', () => {
  async function chooseBackup(app, changes = {}) {
    const oldPhone = await launchWithTracks(['A', 'Lost song']);
    await seedPlaylist(oldPhone, 'Mix', ['A', 'Lost song']);
    oldPhone.settingsStore.getState().updateSettings({ crossfadeSec: 4 });
    chooseFile(
      app,
      'backup.json',
      JSON.stringify({ ...(await exportBackup(oldPhone)), ...changes }),
    );
    await renderApp(app, '/playlists');
    await pressTab('Settings');
    await pressButton('Restore backup');
    await pressButton('Choose file');
    return app;
  }

  test('Settings exports a backup', async () => {
    const app = await launchWithTracks([]);
    await renderApp(app, '/settings');

    await pressButton('Export backup');

    await waitFor(() => expect(getLastSharedFile(app)?.mimeType).toBe('application/json'));
  });

  test('a restored playlist is listed under Playlists', async () => {
    await chooseBackup(await launchWithTracks(['A']));

    await pressButton('Restore');
    await pressButton('Done');
    await pressTab('Playlists');

    expect(await screen.findByRole('button', { name: 'Mix' })).toBeOnTheScreen();
  });

  test('the report names a missing song', async () => {
    await chooseBackup(await launchWithTracks(['A']));

    await pressButton('Restore');

    expect(await screen.findByText('Lost song')).toBeOnTheScreen();
  });

  test('switching off "Use its settings" keeps the settings', async () => {
    const app = await chooseBackup(await launchWithTracks(['A']));

    fireEvent.press(await screen.findByRole('switch', { name: 'Use its settings' }));
    await pressButton('Restore');

    await screen.findByText('Backup restored');
    expect(app.settingsStore.getState().crossfadeSec).toBe(0);
  });

  test('"Use its alarm" starts off while an alarm is set', async () => {
    await chooseBackup(await setAlarm(await launchWithTracks([])));

    expect(await screen.findByRole('switch', { name: 'Use its alarm' })).not.toBeChecked();
  });

  test('a backup from a newer version shows why it is refused', async () => {
    await chooseBackup(await launchWithTracks([]), { version: 2 });

    expect(await screen.findByText(/made by a newer version/)).toBeOnTheScreen();
  });
});
