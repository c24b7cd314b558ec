import { screen, waitFor } from '@testing-library/react-native';

import { flushPromises } from '@test/fakeScheduler';
import { advanceToAlarm, setAlarm } from '@test/support/alarm';
import { pressButton, renderApp, renderRoutes } from '@test/support/render-app';
import { launchTestApp } from '@test/support/test-app';

const NOTICE_TITLE = 'Your settings couldn’t be read';

function launchWithCorruptSettings() {
  return launchTestApp({
    prepareServices: ({ keyValueStorage }) => keyValueStorage.setItem('settings', '{'),
  });
}

function addNotice(app, title) {
  app.noticeStore.getState().addNotice({ title, message: 'Details' });
}

test('a notice from the launch opens over Library', async () => {
  renderRoutes(await launchWithCorruptSettings(), '/');

  expect(await screen.findByText(NOTICE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('No music yet', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('OK dismisses the notices', async () => {
  renderRoutes(await launchWithCorruptSettings(), '/');

  await pressButton('OK');
  await flushPromises();

  await waitFor(() => expect(screen.queryByRole('button', { name: 'OK' })).not.toBeOnTheScreen());
});

test('a later notice opens the sheet again', async () => {
  const app = await launchWithCorruptSettings();
  renderRoutes(app, '/');
  await pressButton('OK');
  await screen.findByText('No music yet');

  addNotice(app, 'Later');

  expect(await screen.findByText('Later')).toBeOnTheScreen();
});

test('a notice waits until another sheet has closed', async () => {
  const app = await launchTestApp();
  await renderApp(app, '/playlists');
  await pressButton('New playlist');
  await screen.findByRole('button', { name: 'Cancel' });

  addNotice(app, 'Later');
  await flushPromises();
  await pressButton('Cancel');

  expect(await screen.findByText('Later')).toBeOnTheScreen();
});

test('a notice waits until a ringing alarm is stopped', async () => {
  renderRoutes(await advanceToAlarm(await setAlarm(await launchWithCorruptSettings())), '/');

  await pressButton(/^Stop/);

  expect(await screen.findByText(NOTICE_TITLE)).toBeOnTheScreen();
});
