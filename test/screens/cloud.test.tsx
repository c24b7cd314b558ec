import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFirebaseAuthService } from '@/services/account/firebase-auth-service';
import { FREE_USER, launchWithAccount, PREMIUM_USER, setOnline } from '@test/support/account';
import {
  downloadTrack,
  launchWithCloudTracks,
  listCloudTitles,
  seedUploadableTracks,
} from '@test/support/cloud';
import { advanceTime } from '@test/support/playback';
import { pressButton, pressTab, renderApp } from '@test/support/render-app';
import { launchTestApp } from '@test/support/test-app';

async function openCloud(app) {
  await renderApp(app);
  await pressTab('Cloud');
  return app;
}

async function chooseUpload(user, mode = 'normal') {
  const app = await launchWithAccount(user);
  app.services.mediaStore.setMode(mode);
  await seedUploadableTracks(app, ['Cairn']);
  await openCloud(app);
  await pressButton('Upload');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Cairn/ }));
  await pressButton('Upload 1 song');
  return app;
}

test('signed out, Cloud leads to the sign-in form', async () => {
  await openCloud(await launchWithAccount(null));

  await pressButton('Sign in');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('a build without Firebase settings says that Cloud is unavailable', async () => {
  await openCloud(
    await launchTestApp({ overrides: { authService: createFirebaseAuthService(null) } }),
  );

  expect(await screen.findByText('Cloud isn’t available')).toBeOnTheScreen();
});

test('acceptance check 11: a free user’s upload succeeds after the premium prompt', async () => {
  await chooseUpload(FREE_USER);

  await pressButton('Unlock for $9.99');
  await pressButton('Continue');

  expect(await screen.findByText('Saltmarsh · On this phone')).toBeOnTheScreen();
});

test('an upload shows its progress', async () => {
  const app = await chooseUpload(PREMIUM_USER, 'slow');

  await advanceTime(app, 5000);

  expect(await screen.findByText('Uploading · 18 of 36 bytes')).toBeOnTheScreen();
});

test('an upload can be cancelled', async () => {
  await chooseUpload(PREMIUM_USER, 'slow');

  await pressButton('Cancel upload of Cairn');

  expect(await screen.findByText('Your cloud is empty')).toBeOnTheScreen();
});

test('a refused upload shows the quota message', async () => {
  await chooseUpload(PREMIUM_USER, 'refusing');

  expect(await screen.findByText(/^There isn’t enough room in your 20 GB/)).toBeOnTheScreen();
});

test('a failed upload can be retried', async () => {
  const app = await chooseUpload(PREMIUM_USER, 'offline');
  await screen.findByText('Failed · Connection lost');
  app.services.mediaStore.setMode('normal');

  await pressButton('Retry upload of Cairn');

  expect(await screen.findByText('Saltmarsh · On this phone')).toBeOnTheScreen();
});

test('a failed listing can be retried', async () => {
  const app = await launchWithAccount(PREMIUM_USER);
  app.services.mediaStore.setMode('offline');
  await openCloud(app);
  await screen.findByText('Couldn’t load your cloud');
  app.services.mediaStore.setMode('normal');

  await pressButton('Retry');

  expect(await screen.findByText('Your cloud is empty')).toBeOnTheScreen();
});

test('the search field filters the list', async () => {
  await openCloud(await launchWithCloudTracks(['Bokeh', 'Cairn']));
  await screen.findByText('Bokeh');

  fireEvent.changeText(screen.getByLabelText('Search library'), 'cai');

  await waitFor(() => expect(screen.queryAllByText('Bokeh').length).toBe(0));
  expect(screen.getByText('Cairn')).toBeOnTheScreen();
});

test('Download all marks every file as downloaded', async () => {
  await openCloud(await launchWithCloudTracks(['Bokeh', 'Cairn']));

  await pressButton('Download all');

  await waitFor(() => expect(screen.queryAllByText('Saltmarsh · Downloaded').length).toBe(2));
});

test('Remove download returns a file to streaming', async () => {
  const app = await launchWithCloudTracks(['Cairn']);
  await downloadTrack(app, 'Cairn');
  await openCloud(app);

  await pressButton('More options for Cairn');
  await pressButton('Remove download');

  expect(await screen.findByText('Saltmarsh · Stream only')).toBeOnTheScreen();
});

test('Delete from cloud deletes the file after a confirmation', async () => {
  const app = await openCloud(await launchWithCloudTracks(['Cairn']));
  await pressButton('More options for Cairn');
  await pressButton('Delete from cloud');
  await screen.findByText('Delete “Cairn” from your cloud?');

  await pressButton('Delete from cloud');

  await screen.findByText('Your cloud is empty');
  expect(await listCloudTitles(app)).toEqual([]);
});

test('offline, only a downloaded file is enabled', async () => {
  const app = await launchWithCloudTracks(['Bokeh', 'Cairn']);
  await downloadTrack(app, 'Cairn');
  await setOnline(app, false);

  await openCloud(app);

  expect(await screen.findByRole('button', { name: /^Bokeh/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Upload' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Cairn/ })).toBeEnabled();
});
