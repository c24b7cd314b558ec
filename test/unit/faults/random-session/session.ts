import { createDeviceItem } from '@test/fakeDeviceLibrary';
import { recordTones } from '@test/support/alarm';
import { createStation } from '@test/support/create-station';
import { recordGain } from '@test/support/gain-recorder';
import { seedTracks, type TrackSeed } from '@test/support/library';
import { seedPlaylist } from '@test/support/playlists';
import { launchTestApp, relaunchTestApp, type TestApp } from '@test/support/test-app';

export const STATIONS = ['Harbour FM', 'Dune FM', 'Dead FM'].map((name) => createStation(name));

export const DEVICE_ITEMS = ['Device 1', 'Device 2', 'Device gone'].map((name) =>
  createDeviceItem(name, { durationMs: 8000 }),
);

export type Session = Awaited<ReturnType<typeof startSession>>;

function prepareServices({ audioSourceFactory, deviceLibrary, systemPlayer }) {
  Object.assign(deviceLibrary, { permission: 'granted', items: DEVICE_ITEMS });
  systemPlayer.missingUris.add(DEVICE_ITEMS.at(-1).uri);
  audioSourceFactory.failingUrls.add(STATIONS.at(-1).streamUrl);
}

function attachRecorders(app: TestApp) {
  return {
    ...app,
    alarmGain: recordGain(app, 'alarmGain'),
    sleepGain: recordGain(app, 'sleepGain'),
    playingTones: recordTones(app),
  };
}

/** One track of each kind: ordinary, shorter than a fade, corrupt, truncated, and a disc image. */
export function createTrackSeeds(prefix: string): TrackSeed[] {
  const image = {
    uri: `tracks/${prefix}-image.flac`,
    durationMs: 6000,
    imageSampleCount: 12 * 44_100,
    audio: { title: `${prefix} image`, durationMs: 12_000 },
  };
  return [
    { title: `${prefix} long`, durationMs: 25_000 },
    { title: `${prefix} medium`, durationMs: 9000 },
    { title: `${prefix} inexact`, durationMs: 7000, sampleCount: null },
    { title: `${prefix} short`, durationMs: 600 },
    { title: `${prefix} corrupt`, audio: { isCorrupt: true } },
    { title: `${prefix} truncated`, durationMs: 20_000, audio: { durationMs: 4000 } },
    { ...image, title: `${prefix} image 1`, segmentStartSample: 0 },
    { ...image, title: `${prefix} image 2`, segmentStartSample: 6 * 44_100 },
  ];
}

/** The app, which a restart replaces, and what the commands and checks remember between steps. */
export async function startSession() {
  const app = attachRecorders(await launchTestApp({ prepareServices }));
  const trackIds = await seedTracks(app, createTrackSeeds('0'));
  return {
    app,
    playlist: await seedPlaylist(app, 'Mix', trackIds),
    importCount: 0,
    /** The crossfade setting when the present overlap began. */
    overlapLimitSec: 0,
  };
}

export async function restartSession(session: Session) {
  session.app = attachRecorders(await relaunchTestApp(session.app, { prepareServices }));
}
