import { signOut } from '@test/support/account';
import {
  advanceToAlarm,
  getAudibleSounds,
  seedPlaylistSource,
  setAlarm,
} from '@test/support/alarm';
import { findTrack, launchWithCloudTracks } from '@test/support/cloud';
import { advanceTime, getQueuedIds, startPlayback } from '@test/support/playback';
import { seedPlaylist } from '@test/support/playlists';

/** The listener's queue is A, B, C. */
async function ringPlaylist(titles: string[]) {
  const app = await startPlayback();
  const sourceRef = await seedPlaylistSource(app, 'Morning', titles);
  return advanceToAlarm(await setAlarm(app, { sourceRef }));
}

test('deleting the ringing track plays the next one', async () => {
  const app = await ringPlaylist(['X', 'Y']);

  await app.libraryStore.getState().deleteTracks(['X']);
  await advanceTime(app);

  expect(getAudibleSounds(app)).toEqual(['Y']);
});

test('deleting every track of a ringing playlist plays the tone', async () => {
  const app = await ringPlaylist(['X']);

  await app.libraryStore.getState().deleteTracks(['X']);
  await advanceTime(app, 10_000);

  expect(getAudibleSounds(app)).toEqual(['tone']);
});

test('a sign-out while cloud tracks ring plays the tone', async () => {
  const phone = await launchWithCloudTracks(['X']);
  const playlist = await seedPlaylist(phone, 'Morning', [(await findTrack(phone, 'X')).id]);
  const sourceRef = { kind: 'playlist', playlistId: playlist.id } as const;
  const app = await advanceToAlarm(await setAlarm(phone, { sourceRef }));

  await signOut(app);
  await advanceTime(app, 10_000);

  expect(getAudibleSounds(app)).toEqual(['tone']);
});

test('"Keep listening" with no music left restores the previous queue', async () => {
  const app = await ringPlaylist(['X']);
  await app.libraryStore.getState().deleteTracks(['X']);

  app.alarmStore.getState().keepListening();
  await advanceTime(app);

  expect(getQueuedIds(app)).toEqual(['A', 'B', 'C']);
});
