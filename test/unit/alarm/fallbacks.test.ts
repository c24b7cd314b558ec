import {
  advanceToAlarm,
  getAudibleSounds,
  launchWithAlarm,
  seedPlaylistSource,
  STATION_SOURCE,
} from '@test/support/alarm';
import type { TrackSeed } from '@test/support/library';
import { advanceTime } from '@test/support/playback';
import { getToastMessage, takeLoggedErrors } from '@test/support/test-app';

const CORRUPT_TRACK = { title: 'Corrupt', audio: { isCorrupt: true } };

/** A station alarm. The first of two playlists holds `fallbackSeeds`. */
async function setStationAlarm(fallbackSeeds: TrackSeed[] = ['First']) {
  const app = await launchWithAlarm({ sourceRef: STATION_SOURCE });
  await seedPlaylistSource(app, 'Zulu', ['Last']);
  await seedPlaylistSource(app, 'Alpha', fallbackSeeds);
  return app;
}

async function ringPlaylist(seeds: TrackSeed[]) {
  const app = await launchWithAlarm();
  app.alarmStore
    .getState()
    .updateSound({ sourceRef: await seedPlaylistSource(app, 'Morning', seeds) });
  return advanceToAlarm(app);
}

/** Makes each open of a stream wait for `connectStream`. */
function interceptStreams({ services: { audioSourceFactory } }, connectStream) {
  const { openSource } = audioSourceFactory;
  audioSourceFactory.openSource = async (location, request) => {
    if (location.kind === 'stream') await connectStream();
    return openSource(location, request);
  };
}

function failStreams(app) {
  const connectStream = jest.fn().mockRejectedValue(new Error('Connection refused'));
  interceptStreams(app, connectStream);
  return connectStream;
}

describe('a station falls back to the first playlist', () => {
  test('at once when the phone is offline', async () => {
    const app = await setStationAlarm();
    app.services.networkMonitor.setOnline(false);

    expect(getAudibleSounds(await advanceToAlarm(app))).toEqual(['First']);
  });

  test('at once when it fails to open', async () => {
    const app = await setStationAlarm();
    failStreams(app);

    expect(getAudibleSounds(await advanceToAlarm(app))).toEqual(['First']);
  });

  test('without a retry or a toast', async () => {
    const app = await setStationAlarm();
    const connectStream = failStreams(app);

    await advanceTime(app, 100_000);

    expect(connectStream).toHaveBeenCalledTimes(1);
    expect(getToastMessage(app)).toBeUndefined();
  });

  test.each([
    [9999, []],
    [10_000, ['First']],
    [20_000, ['First']],
  ])(
    'when it takes 15 s to open: after %d ms the audible sounds are %j',
    async (elapsedMs, expectedSounds) => {
      const app = await setStationAlarm();
      const { scheduleDeadline, getCurrentTimeMs } = app.services.scheduler;
      interceptStreams(
        app,
        () => new Promise((resolve) => scheduleDeadline(getCurrentTimeMs() + 15_000, resolve)),
      );

      await advanceTime(await advanceToAlarm(app), elapsedMs);

      expect(getAudibleSounds(app)).toEqual(expectedSounds);
    },
  );

  test.each(['emitEnded', 'emitStall'])('when it dies later with %s', async (methodName) => {
    const app = await advanceToAlarm(await setStationAlarm());
    await advanceTime(app, 60_000);
    failStreams(app);

    app.services.audioSourceFactory.sources.at(-1)[methodName]();
    await advanceTime(app, 10_000);

    expect(getAudibleSounds(app)).toEqual(['First']);
  });

  test('at the volume that it had reached', async () => {
    const app = await advanceToAlarm(await setStationAlarm());
    await advanceTime(app, 60_000);

    app.services.audioSourceFactory.sources.at(-1).emitStall();
    await advanceTime(app, 11_000);

    expect(app.alarmGain.value).toBe(0.8);
  });

  test('at its first playable track', async () => {
    const app = await setStationAlarm([CORRUPT_TRACK, 'Playable']);
    failStreams(app);

    expect(getAudibleSounds(await advanceToAlarm(app))).toEqual(['Playable']);
  });
});

describe('the tone plays', () => {
  test('when a station fails and there is no playlist', async () => {
    const app = await launchWithAlarm({ sourceRef: STATION_SOURCE });
    failStreams(app);

    expect(getAudibleSounds(await advanceToAlarm(app))).toEqual(['tone']);
  });

  test('when a station and the first playlist both fail', async () => {
    const app = await setStationAlarm([CORRUPT_TRACK]);
    failStreams(app);

    expect(getAudibleSounds(await advanceToAlarm(app))).toEqual(['tone']);
  });

  test('when the playlist was deleted', async () => {
    const app = await launchWithAlarm({ sourceRef: { kind: 'playlist', playlistId: 'deleted' } });

    expect(getAudibleSounds(await advanceToAlarm(app))).toEqual(['tone']);
  });

  test('when the playlist is empty', async () => {
    expect(getAudibleSounds(await ringPlaylist([]))).toEqual(['tone']);
  });

  test('when every track of the playlist fails', async () => {
    expect(getAudibleSounds(await ringPlaylist([CORRUPT_TRACK]))).toEqual(['tone']);
  });

  test('when the database cannot be read', async () => {
    const app = await launchWithAlarm({ sourceRef: { kind: 'playlist', playlistId: 'any' } });
    jest.spyOn(app.services.database, 'selectRows').mockRejectedValue(new Error('disk I/O error'));

    await advanceToAlarm(app);

    expect(takeLoggedErrors(app)).toHaveLength(1);
    expect(getAudibleSounds(app)).toEqual(['tone']);
  });
});

test('the alarm skips tracks of the system player', async () => {
  const app = await ringPlaylist([{ title: 'System', source: 'deviceLibrary' }, 'Local']);

  expect(app.playerStore.getState().items).toMatchObject([{ trackId: 'Local' }]);
});
