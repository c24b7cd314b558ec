import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { AUDIO_FORMATS } from '@/domain/track';
import { selectStreamOnlyTrackIds } from '@/services/cloud/cloud-repository';
import { flushPromises } from '@test/fakeScheduler';
import { joinApeFiles, readApeFixture, TONE_FREQUENCY_HZ } from '@test/support/ape';

import './host/runtime';
import {
  assertCloseTo,
  importPaths,
  launchNativeApp,
  measureTone,
  type NativeApp,
  playTracks,
} from './support/native-app';
import { createRunDirectory, createToneFile, TONE_AMPLITUDE } from './support/tone-file';

// The host runtime installs the TurboModule, so this import must follow it.
const { nativeApeDecoder } = await import('@/services/ape/native-ape-decoder');

const USER = { email: 'paula@example.com', password: 'paula-password' };

function createAudioFile(format: string) {
  if (format !== 'ape') return createToneFile(`tone.${format}`, { frequencyHz: TONE_FREQUENCY_HZ });
  const path = join(createRunDirectory(), 'tone.ape');
  writeFileSync(path, joinApeFiles(Array(3).fill(readApeFixture('tone-1khz.ape'))));
  return path;
}

/** Uploads `path` and deletes its local track. Returns the ids of the cloud tracks. */
async function moveToCloud(app: NativeApp, path: string) {
  const claims = { premium: true, premiumSource: 'appStore' };
  app.services.authService.accounts.set(USER.email, { password: USER.password, claims });
  await app.accountStore.getState().signIn(USER);
  await flushPromises();
  const trackIds = await importPaths(app, [path]);
  app.uploadStore.getState().addJobs(trackIds);
  await flushPromises();
  await app.libraryStore.getState().deleteTracks(trackIds);
  await flushPromises();
  return selectStreamOnlyTrackIds(app.services.database, USER.email);
}

for (const format of AUDIO_FORMATS) {
  test(`a cloud ${format} file plays from the cache`, async (context) => {
    const app = await launchNativeApp(context, () => ({ apeDecoder: nativeApeDecoder }));

    await playTracks(app, await moveToCloud(app, createAudioFile(format)));

    assertCloseTo(await measureTone(TONE_FREQUENCY_HZ), TONE_AMPLITUDE, 0.05);
  });
}
