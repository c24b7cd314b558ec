import { createStationReference } from '@/domain/media';
import { saveQueuedStations } from '@/services/queue/queue-repository';
import { createStation } from '@test/support/create-station';
import { advanceTime, getAudibleTitles } from '@test/support/playback';
import { playStations, setUndecodableContent } from '@test/support/radio';
import { launchTestApp, type TestApp } from '@test/support/test-app';

const STATION = createStation('Kiln');
const NEXT_STATION = createStation('Skerry');
const RETRY_DELAY_MS = 2000;

let app: TestApp;
let openSource: jest.SpyInstance;

beforeEach(async () => {
  app = await launchTestApp();
  openSource = jest.spyOn(app.services.audioSourceFactory, 'openSource');
});

const playStation = () => playStations(app, STATION, NEXT_STATION);
const getStatus = () => app.playerStore.getState().status;
const getLatestSource = () => app.services.audioSourceFactory.sources.at(-1)!;

async function dropConnection() {
  getLatestSource().emitEnded();
  await advanceTime(app, RETRY_DELAY_MS);
}

describe('a station', () => {
  test('shows its song title on the lock screen', async () => {
    await playStation();

    getLatestSource().icyMetadata = "StreamTitle='A - It's Late';";
    await advanceTime(app, 250);

    expect(app.services.mediaSession.nowPlaying).toMatchObject({
      title: 'Kiln',
      subtitle: "A - It's Late",
    });
  });

  test('is followed by the next one of its list', async () => {
    await playStation();

    await app.playerStore.getState().skipToNext();
    await advanceTime(app);

    expect(getAudibleTitles(app)).toEqual([NEXT_STATION.streamUrl]);
  });

  test('resumes on a new connection', async () => {
    await playStation();
    app.playerStore.getState().pause();

    await app.playerStore.getState().play();
    await advanceTime(app);

    expect(app.services.audioSourceFactory.sources.map(({ state }) => state)).toEqual([
      'closed',
      'playing',
    ]);
  });

  test('that is unsupported says so without a retry', async () => {
    setUndecodableContent(app, STATION.streamUrl, { kind: 'unsupported' });

    await playStation();

    expect(app.playerStore.getState().failure?.message).toBe(
      'This stream isn’t supported. Duskdial plays MP3, AAC and HLS stations.',
    );
  });

  test('that is dead is not listed as recently played', async () => {
    setUndecodableContent(app, STATION.streamUrl, { kind: 'unreachable' });

    await playStation();

    expect(app.stationStore.getState().recents).toEqual([]);
  });
});

describe('recovery', () => {
  test('a stall under 10 seconds keeps the connection', async () => {
    await playStation();

    getLatestSource().emitStall();
    await advanceTime(app, 9999);

    expect(getLatestSource().state).toBe('stalled');
  });

  test('a stall of 10 seconds reconnects', async () => {
    await playStation();

    getLatestSource().emitStall();
    await advanceTime(app, 10_000 + RETRY_DELAY_MS);

    expect(getAudibleTitles(app)).toEqual([STATION.streamUrl]);
  });

  test('a dropped connection is retried twice', async () => {
    await playStation();

    await dropConnection();
    await dropConnection();

    expect(getStatus()).toBe('playing');
  });

  test('a third dropped connection shows the error state', async () => {
    await playStation();

    await dropConnection();
    await dropConnection();
    await dropConnection();

    expect(app.playerStore.getState()).toMatchObject({ status: 'error', currentIndex: 0 });
  });

  test('30 seconds of audio restore both retries', async () => {
    await playStation();
    await dropConnection();
    await dropConnection();
    await advanceTime(app, 30_000);

    await dropConnection();
    await dropConnection();

    expect(getStatus()).toBe('playing');
  });

  test('a server that never answers fails after three timeouts', async () => {
    openSource.mockReturnValue(new Promise(() => {}));
    await playStation();

    await advanceTime(app, 3 * 10_000 + 2 * RETRY_DELAY_MS);

    expect(getStatus()).toBe('error');
  });

  test('a pause cancels a pending retry', async () => {
    await playStation();
    getLatestSource().emitEnded();

    app.playerStore.getState().pause();
    await advanceTime(app, 60_000);

    expect(openSource).toHaveBeenCalledTimes(1);
  });

  test('a connection that opens after a pause is closed', async () => {
    const lateSource = { close: jest.fn() };
    let resolveOpen;
    openSource.mockReturnValue(new Promise((resolve) => (resolveOpen = resolve)));
    await playStation();
    app.playerStore.getState().pause();

    resolveOpen(lateSource);
    await advanceTime(app);

    expect(lateSource.close).toHaveBeenCalledTimes(1);
  });

  test('the alarm’s station is not retried', async () => {
    await saveQueuedStations(app.services.database, [STATION]);
    const references = [createStationReference(STATION.stationId)];
    await app.playerStore.getState().playAlarmQueue({ references, origin: 'Alarm' });
    await advanceTime(app);

    getLatestSource().emitEnded();

    expect(getStatus()).toBe('error');
  });
});

describe('after the network is lost', () => {
  beforeEach(async () => {
    await playStation();
    app.services.networkMonitor.setOnline(false);
    app.services.audioSourceFactory.failingUrls.add(STATION.streamUrl);
    await dropConnection();
  });

  async function restoreNetwork() {
    app.services.audioSourceFactory.failingUrls.clear();
    app.services.networkMonitor.setOnline(true);
    await advanceTime(app);
  }

  test('the station resumes if it returns within five minutes', async () => {
    await advanceTime(app, 5 * 60_000);

    await restoreNetwork();

    expect(getStatus()).toBe('playing');
  });

  test('the station stays stopped if it returns later', async () => {
    await advanceTime(app, RETRY_DELAY_MS + 5 * 60_000 + 1);

    await restoreNetwork();

    expect(getStatus()).toBe('error');
  });

  test('the station stays paused if the listener paused it', async () => {
    await advanceTime(app, 60_000);
    app.playerStore.getState().pause();

    await restoreNetwork();

    expect(getStatus()).toBe('paused');
  });

  test('the station resumes if it returns while the last retry hangs', async () => {
    openSource.mockReturnValueOnce(new Promise(() => {}));
    await advanceTime(app, RETRY_DELAY_MS);

    await restoreNetwork();
    await advanceTime(app, 10_000);

    expect(getStatus()).toBe('playing');
  });
});
