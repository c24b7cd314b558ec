import times from 'lodash/times';

import { customStationSchema } from '@/domain/radio/custom-station';
import { formatStationDetails, getMonogram } from '@/domain/radio/station-labels';
import { createStation } from '@test/support/create-station';
import { advanceTime, getAudibleTitles, getQueuedIds, startPlayback } from '@test/support/playback';
import { playStations } from '@test/support/radio';
import {
  getToastMessage,
  launchTestApp,
  relaunchTestApp,
  type TestApp,
} from '@test/support/test-app';

const KILN = createStation('Kiln');

function getNames(app: TestApp, listName: 'favourites' | 'recents') {
  return app.stationStore.getState()[listName].map(({ name }) => name);
}

describe('favourites', () => {
  test('are sorted by name', async () => {
    const app = await launchTestApp();

    ['radio 10', 'Radio 2', 'Écho'].forEach((name) =>
      app.stationStore.getState().toggleFavourite(createStation(name)),
    );

    expect(getNames(app, 'favourites')).toEqual(['Écho', 'Radio 2', 'radio 10']);
  });

  test('survive a restart', async () => {
    const app = await launchTestApp();
    app.stationStore.getState().toggleFavourite(KILN);

    const { stationStore } = await relaunchTestApp(app);

    expect(stationStore.getState().favourites).toEqual([{ ...KILN, favourite: true }]);
  });

  test('return after Undo', async () => {
    const app = await launchTestApp();
    app.stationStore.getState().toggleFavourite(KILN);
    app.stationStore.getState().toggleFavourite(KILN);

    app.toastStore.getState().toast.action.onPress();

    expect(getNames(app, 'favourites')).toEqual(['Kiln']);
  });

  test('are limited to 1,000', async () => {
    const app = await launchTestApp();
    const added = times(1000, (index) => createStation(String(index)));
    app.stationStore.getState().mergeFavourites({ added, removedIds: [] });

    app.stationStore.getState().toggleFavourite(KILN);

    expect(getToastMessage(app)).toBe(
      'You can keep 1,000 favourite stations. Remove one to add another.',
    );
  });
});

describe('recents', () => {
  test('list each station once, the latest first', async () => {
    const app = await launchTestApp();

    for (const name of ['A', 'B', 'C', 'B']) await playStations(app, createStation(name));

    expect(getNames(app, 'recents')).toEqual(['B', 'C', 'A']);
  });

  test('keep 20 stations', async () => {
    const app = await launchTestApp();

    for (const name of times(21, String)) await playStations(app, createStation(name));

    expect(getNames(app, 'recents')).toHaveLength(20);
  });
});

describe('in a queue of tracks', () => {
  test('Play next puts the station after the current track', async () => {
    const app = await startPlayback();

    await app.stationStore.getState().playStationNext(KILN);

    expect(getQueuedIds(app)).toEqual(['A', 'Kiln', 'B', 'C']);
  });

  test('a station added to the queue plays when the last track ends', async () => {
    const app = await startPlayback({ startIndex: 2 });

    await app.stationStore.getState().addStationToQueue(KILN);
    await advanceTime(app, 61_000);

    expect(getAudibleTitles(app)).toEqual([KILN.streamUrl]);
  });
});

describe('a custom station', () => {
  test.each([
    [{ name: ' ' }, 'Enter a name for the station.'],
    [{ name: 'a'.repeat(121) }, 'Use at most 120 characters.'],
    [{ streamUrl: 'radio.example/live' }, 'Enter an address that starts with http:// or https://.'],
    [
      { streamUrl: 'file:///music/a.mp3' },
      'Enter an address that starts with http:// or https://.',
    ],
    [{ streamUrl: `http://a.example/${'a'.repeat(2000)}` }, 'Use at most 2,000 characters.'],
  ])('with invalid input %# gets a message', (fields, expectedMessage) => {
    const result = customStationSchema.safeParse({
      name: 'Kiln',
      streamUrl: 'http://a.example/',
      ...fields,
    });

    expect(result.error.issues[0].message).toBe(expectedMessage);
  });

  test('may have a pasted address with spaces around it and a capital', () => {
    const input = customStationSchema.parse({
      name: 'Kiln',
      streamUrl: ' Http://a.example/Live\n',
    });

    expect(input.streamUrl).toBe('http://a.example/Live');
  });

  test('is refused if its stream is already a favourite', async () => {
    const { stationStore } = await launchTestApp();
    stationStore.getState().toggleFavourite(KILN);

    const message = stationStore
      .getState()
      .saveCustomStation({ name: 'Copy', streamUrl: KILN.streamUrl });

    expect(message).toBe('This stream is already in Favourites as “Kiln”.');
  });

  test('that is in the queue plays from its edited address', async () => {
    const app = await launchTestApp();
    const { saveCustomStation } = app.stationStore.getState();
    saveCustomStation({ name: 'Attic', streamUrl: 'http://radio.invalid/wrong' });
    const [station] = app.stationStore.getState().favourites;
    await playStations(app, station);
    app.playerStore.getState().pause();

    saveCustomStation(
      { name: 'Attic', streamUrl: 'http://radio.invalid/right' },
      station.stationId,
    );
    await app.playerStore.getState().play();
    await advanceTime(app);

    expect(getAudibleTitles(app)).toEqual(['http://radio.invalid/right']);
  });

  test.each(['alarmStore', 'sleepStore'])('has its edited address in %s', async (storeName) => {
    const app = await launchTestApp();
    const { saveCustomStation } = app.stationStore.getState();
    saveCustomStation({ name: 'Attic', streamUrl: 'http://radio.invalid/wrong' }, 'custom-1');
    const [station] = app.stationStore.getState().favourites;
    app[storeName].setState({ sourceRef: { kind: 'station', station } });

    saveCustomStation({ name: 'Attic', streamUrl: 'http://radio.invalid/right' }, 'custom-1');

    const { sourceRef } = app[storeName].getState();
    expect(sourceRef.station.streamUrl).toBe('http://radio.invalid/right');
  });
});

test.each([
  ['Night Harbour FM', 'NH'],
  ['kexp', 'KE'],
  ['- 0 N - Jazz', '0N'],
  ['中国之声', '中国'],
  ['***', ''],
])('the monogram of "%s" is "%s"', (name, expectedMonogram) => {
  expect(getMonogram(name)).toBe(expectedMonogram);
});

test.each([
  [{}, 'Portugal · MP3 · 128 kbps'],
  [{ countryCode: '', bitrate: 0 }, 'MP3'],
  [
    { countryCode: '', bitrate: 0, codec: '', streamUrl: 'http://me:secret@a.example:8000/live' },
    'a.example:8000',
  ],
])('a station with %j has the details "%s"', (fields, expectedDetails) => {
  expect(formatStationDetails(createStation('Kiln', fields))).toBe(expectedDetails);
});
