import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { LaunchGate } from '@/components/shell/launch-gate';
import { NewerDatabaseError } from '@/services/database/migrate-database';
import { flushPromises } from '@test/fakeScheduler';
import { advanceToAlarm, launchWithAlarm } from '@test/support/alarm';
import { takeConsoleMessages } from '@test/support/console-guard';
import { createTrack } from '@test/support/create-track';
import { seedTracks } from '@test/support/library';
import { pressButton, renderApp, renderRoutes } from '@test/support/render-app';
import { launchTestApp } from '@test/support/test-app';

test('an unknown link leads back to Library', async () => {
  renderRoutes(await launchTestApp(), '/no-such-screen');

  await pressButton('Open Library');

  expect(await screen.findByText('No music yet')).toBeOnTheScreen();
});

test('a screen that throws can be left', async () => {
  await renderApp(await launchTestApp(), '/collection?kind=no-such-kind');

  await pressButton('Go back');

  expect(await screen.findByText('No music yet')).toBeOnTheScreen();
  expect(takeConsoleMessages().join()).toContain('ZodError');
});

test('a playback bar that throws leaves the app running', async () => {
  const app = await launchTestApp();
  await renderApp(app);

  const track = { ...createTrack({ title: 'A' }), title: {} };
  app.playerStore.setState({ currentMedia: { kind: 'track', track } });

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(takeConsoleMessages().join()).toContain('Objects are not valid as a React child');
});

test('a database from a newer version asks for an update', async () => {
  render(<LaunchGate launch={Promise.reject(new NewerDatabaseError(99))} />);

  expect(await screen.findByText('Update Duskdial')).toBeOnTheScreen();
});

test('About leads to the text of a licence', async () => {
  await renderApp(await launchTestApp(), '/settings');

  await pressButton('About');
  await pressButton('Licences');
  await pressButton('@expo-google-fonts/inter');

  expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
});

async function doubleTapButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
}

test('a double tap opens one sheet', async () => {
  await renderApp(await launchTestApp(), '/settings');

  await doubleTapButton(/^Sleep timer/);

  expect(screen.getAllByText('Fade out', { includeHiddenElements: true })).toHaveLength(1);
});

async function typePlaylistName() {
  await renderApp(await launchTestApp(), '/new-playlist');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Late Drive');
}

describe('a sheet with unsaved text', () => {
  function dismissSheet() {
    fireEvent(screen.getByLabelText('New playlist'), 'accessibilityEscape');
  }

  test('keeps the text after Keep editing', async () => {
    await typePlaylistName();
    dismissSheet();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Late Drive');
  });

  test('closes after Discard', async () => {
    await typePlaylistName();
    dismissSheet();

    await pressButton('Discard');

    expect(await screen.findByText('No music yet')).toBeOnTheScreen();
  });
});

async function pressBackButton() {
  await flushPromises();
  DeviceEventEmitter.emit('hardwareBackPress', {});
  await flushPromises();
}

if (Platform.OS === 'android') {
  describe('Android’s Back button', () => {
    test('closes a sheet', async () => {
      await renderApp(await launchTestApp(), '/new-playlist');

      await pressBackButton();

      expect(await screen.findByText('No music yet')).toBeOnTheScreen();
    });

    test('asks before it discards typed text', async () => {
      await typePlaylistName();

      await pressBackButton();

      expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });

    test('clears a search', async () => {
      const app = await launchTestApp();
      await seedTracks(app, ['Alpha']);
      await renderApp(app);
      fireEvent.changeText(await screen.findByLabelText('Search library'), 'zulu');
      await screen.findByText('No matches');

      await pressBackButton();

      expect(await screen.findByText('All songs')).toBeOnTheScreen();
    });

    test('does not close the ringing alarm', async () => {
      await renderApp(await advanceToAlarm(await launchWithAlarm()));
      const stopButton = await screen.findByRole('button', { name: 'Stop' });

      await pressBackButton();

      expect(stopButton).toBeOnTheScreen();
    });
  });
}
