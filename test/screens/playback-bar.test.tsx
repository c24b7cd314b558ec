import { screen } from '@testing-library/react-native';

import { seedTracks } from '@test/support/library';
import { advanceTime, getAudibleTitles, getQueuedIds, startPlayback } from '@test/support/playback';
import { pressButton, renderApp } from '@test/support/render-app';
import { launchTestApp } from '@test/support/test-app';

test('there is no playback bar without a queue', async () => {
  await renderApp(await launchTestApp());

  expect(screen.queryByRole('button', { name: /^Open Now Playing/ })).not.toBeOnTheScreen();
});

test('tapping a track queues its list, starting at that track', async () => {
  const app = await launchTestApp();
  await seedTracks(app, ['Alpha', 'Bravo', 'Charlie']);
  await renderApp(app);

  await pressButton('All songs');
  await pressButton('Bravo');

  expect(await screen.findByRole('button', { name: /^Open Now Playing: Bravo/ })).toBeOnTheScreen();
  expect(getQueuedIds(app)).toEqual(['Alpha', 'Bravo', 'Charlie']);
});

test('Pause silences the track', async () => {
  const app = await startPlayback();
  await renderApp(app);

  await pressButton('Pause');

  expect(getAudibleTitles(app)).toEqual([]);
});

test('Next plays the following track', async () => {
  const app = await startPlayback();
  await renderApp(app);

  await pressButton('Next');
  await advanceTime(app);

  expect(getAudibleTitles(app)).toEqual(['B']);
});
