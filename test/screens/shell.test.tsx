import { render, screen } from '@testing-library/react-native';

import { LaunchGate } from '@/components/shell/launch-gate';
import { NewerDatabaseError } from '@/services/database/migrate-database';
import { pressButton, renderApp, renderRoutes } from '@test/support/render-app';
import { launchTestApp } from '@test/support/test-app';

afterEach(() => jest.restoreAllMocks());

test('an unknown link leads back to Library', async () => {
  renderRoutes(await launchTestApp(), '/no-such-screen');

  await pressButton('Open Library');

  expect(await screen.findByText('No music yet')).toBeOnTheScreen();
});

test('a screen that throws can be left', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp(await launchTestApp(), '/collection?kind=no-such-kind');

  await pressButton('Go back');

  expect(await screen.findByText('No music yet')).toBeOnTheScreen();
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
