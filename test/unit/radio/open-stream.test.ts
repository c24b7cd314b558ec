import times from 'lodash/times';

import { isStationReachable } from '@/services/radio/station-reachability';
import { createStation } from '@test/support/create-station';
import { getAudibleTitles } from '@test/support/playback';
import { playStations, setUndecodableContent } from '@test/support/radio';
import { launchTestApp, type TestApp } from '@test/support/test-app';

const STATION = createStation('Kiln');

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp();
  jest.spyOn(app.services.audioSourceFactory, 'openSource');
});

describe('a playlist', () => {
  const ENTRY_URLS = times(50, (index) => `http://radio.invalid/${index}`);

  test('plays its first entry that opens', async () => {
    setUndecodableContent(app, STATION.streamUrl, { kind: 'playlist', entryUrls: ENTRY_URLS });
    setUndecodableContent(app, ENTRY_URLS[0], { kind: 'unreachable' });
    setUndecodableContent(app, ENTRY_URLS[1], { kind: 'unsupported' });

    await playStations(app, STATION);

    expect(getAudibleTitles(app)).toEqual([ENTRY_URLS[2]]);
  });

  test('may list another playlist', async () => {
    setUndecodableContent(app, STATION.streamUrl, { kind: 'playlist', entryUrls: [ENTRY_URLS[0]] });
    setUndecodableContent(app, ENTRY_URLS[0], { kind: 'playlist', entryUrls: [ENTRY_URLS[1]] });

    await playStations(app, STATION);

    expect(getAudibleTitles(app)).toEqual([ENTRY_URLS[1]]);
  });

  test('that lists itself is followed three levels deep', async () => {
    setUndecodableContent(app, STATION.streamUrl, {
      kind: 'playlist',
      entryUrls: [STATION.streamUrl],
    });

    await playStations(app, STATION);

    expect(app.services.audioSourceFactory.openSource).toHaveBeenCalledTimes(4);
  });

  test('is abandoned after ten URLs', async () => {
    setUndecodableContent(app, STATION.streamUrl, { kind: 'playlist', entryUrls: ENTRY_URLS });
    ENTRY_URLS.forEach((url) => setUndecodableContent(app, url, { kind: 'unsupported' }));

    await playStations(app, STATION);

    expect(app.services.audioSourceFactory.openSource).toHaveBeenCalledTimes(10);
  });
});

describe('isStationReachable', () => {
  test('is true for a station that opens', async () => {
    expect(await isStationReachable(app.context, STATION)).toBe(true);
  });

  test('is false for a dead station', async () => {
    setUndecodableContent(app, STATION.streamUrl, { kind: 'unreachable' });

    expect(await isStationReachable(app.context, STATION)).toBe(false);
  });

  test('leaves no connection open', async () => {
    await isStationReachable(app.context, STATION);

    expect(app.services.audioSourceFactory.sources).toMatchObject([{ state: 'closed' }]);
  });
});
