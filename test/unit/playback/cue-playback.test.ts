import { createTrackInput } from '@/domain/queue/queue';
import { advanceTime } from '@test/support/playback';
import {
  DISC_FILES,
  DISC_IMAGE,
  DISC_SHEET,
  importAsFiles,
  selectAllTracks,
} from '@test/support/sidecars';
import { launchTestApp, relaunchTestApp } from '@test/support/test-app';

async function playImportedTracks(files, startIndex, settings = {}) {
  const app = await launchTestApp();
  app.settingsStore.getState().updateSettings(settings);
  await importAsFiles(app, files);
  const trackIds = (await selectAllTracks(app)).map(({ id }) => id);
  await app.playerStore.getState().playQueue(createTrackInput(trackIds, 'Music'), startIndex);
  await advanceTime(app);
  return app;
}

/** That track runs from 20 s to 45.2 s of the image. */
function playSecondTrack(settings) {
  return playImportedTracks(DISC_FILES, 1, settings);
}

function getImagePositionsSec(app) {
  const { sources } = app.services.audioSourceFactory;
  return sources
    .filter(({ state }) => state === 'playing')
    .map((source) => source.getPositionSec());
}

test('a CUE track starts at its position in the image', async () => {
  expect(getImagePositionsSec(await playSecondTrack())).toEqual([20]);
});

test('its position counts from its own start', async () => {
  const app = await playSecondTrack();

  await advanceTime(app, 3000);

  expect(app.positionStore.getState().positionMs).toBe(3000);
});

test('a seek counts from its own start', async () => {
  const app = await playSecondTrack();

  app.playerStore.getState().seekTo(10_000);

  expect(getImagePositionsSec(app)).toEqual([30]);
});

test.each([true, false])('the next track follows it when gapless is %s', async (gapless) => {
  const app = await playSecondTrack({ gapless });

  await advanceTime(app, 26_000);

  expect(app.playerStore.getState()).toMatchObject({ currentIndex: 2, status: 'playing' });
});

test('it is not crossfaded into the next track of the disc', async () => {
  const app = await playSecondTrack({ crossfadeSec: 5 });

  await advanceTime(app, 24_000);

  expect(getImagePositionsSec(app)).toEqual([44]);
});

test('the image stops at its end when nothing follows', async () => {
  const app = await playSecondTrack();
  app.playerStore.getState().clearUpcoming();

  await advanceTime(app, 25_500);

  expect(getImagePositionsSec(app)).toEqual([]);
});

test('a queued image that is split leaves its first track in the queue', async () => {
  const app = await playImportedTracks({ 'disc.flac': DISC_IMAGE }, 0);

  await importAsFiles(app, { 'album.cue': DISC_SHEET });

  const { playerStore } = await relaunchTestApp(app);
  expect(playerStore.getState().currentMedia.track.title).toBe('Departure');
});
