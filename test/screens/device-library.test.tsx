import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createDeviceItem } from '@test/fakeDeviceLibrary';
import { launchWithDeviceItems } from '@test/support/device-library';
import { pressButton, pressTab, renderApp } from '@test/support/render-app';
import { takeLoggedErrors } from '@test/support/test-app';

const ITEMS = [
  createDeviceItem('1', { details: { rawTags: { title: 'Cairn', artist: 'Halden & Roe' } } }),
  createDeviceItem('2', { details: { rawTags: { title: 'Bokeh', artist: 'Miko Sarel' } } }),
];

async function openSegment(permission = 'granted', items = ITEMS) {
  const app = await launchWithDeviceItems(items, permission);
  await renderApp(app);
  await pressTab('Device Library');
  return app;
}

test('allowing access lists the songs with their tags', async () => {
  await openSegment('undetermined');

  await pressButton('Allow access');

  expect(await screen.findByText('Halden & Roe')).toBeOnTheScreen();
});

test('refusing access shows the explanation', async () => {
  const app = await openSegment('undetermined');
  app.services.deviceLibrary.promptResult = 'denied';

  await pressButton('Allow access');

  expect(await screen.findByText('Music access is off')).toBeOnTheScreen();
});

test('Open Settings opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openSegment('denied');

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalled();
});

test('the permission is checked again on a return to the app', async () => {
  const app = await openSegment('denied');
  await screen.findByText('Music access is off');

  app.services.deviceLibrary.permission = 'granted';
  app.services.appLifecycle.enterForeground();

  expect(await screen.findByText('Cairn')).toBeOnTheScreen();
});

test('a phone without music says so', async () => {
  await openSegment('granted', []);

  expect(await screen.findByText('No songs on this phone')).toBeOnTheScreen();
});

test('Retry lists the songs after a failure', async () => {
  const app = await openSegment('undetermined');
  jest.spyOn(app.services.deviceLibrary, 'listItems').mockRejectedValueOnce(new Error('No cursor'));
  await pressButton('Allow access');

  await pressButton('Retry');
  takeLoggedErrors(app);

  expect(await screen.findByText('Cairn')).toBeOnTheScreen();
});

test('search finds a song by its artist', async () => {
  await openSegment();
  await screen.findByText('Cairn');

  fireEvent.changeText(screen.getByLabelText('Search library'), 'miko');

  await waitFor(() => expect(screen.queryByText('Cairn')).not.toBeOnTheScreen());
  expect(await screen.findByText('Bokeh')).toBeOnTheScreen();
});

test('"EQ not available" shows while a device track plays', async () => {
  await openSegment();

  fireEvent.press(await screen.findByText('Cairn'));

  expect(await screen.findByText('EQ not available')).toBeOnTheScreen();
});

test('a song that has left the phone shows "Unavailable" when it is tapped', async () => {
  const app = await openSegment();
  app.services.systemPlayer.missingUris.add(ITEMS[0].uri);

  fireEvent.press(await screen.findByText('Cairn'));

  expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
});
