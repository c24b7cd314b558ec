import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { BackendError } from '@/services/backend/backend-client';
import { listFilterChoices } from '@functions/stations/list-filter-choices';
import { filterChoicesSchema, searchStationsSchema } from '@functions/stations/request-schemas';
import { searchStationIndex } from '@functions/stations/search-station-index';
import { createStationIndex } from '@functions/stations/station-index';
import { flushPromises } from '@test/fakeScheduler';
import { createStation } from '@test/support/create-station';
import { getQueuedIds } from '@test/support/playback';
import { longPressButton, pressButton, renderApp } from '@test/support/render-app';
import { launchTestApp, relaunchTestApp, type TestApp } from '@test/support/test-app';

const KILN = createStation('Kiln', { countryCode: 'GB', tags: 'rock' });
const INDEX = createStationIndex([
  KILN,
  createStation('Night Harbour'),
  createStation('Night Ferry', { countryCode: 'DK', codec: 'AAC' }),
  ...times(60, (index) => createStation(`Bulletin ${index}`, { countryCode: 'IE', tags: 'news' })),
]);

function answerSearch({ query }) {
  return searchStationIndex(INDEX, searchStationsSchema.parse(query));
}

function timeOut(): never {
  throw new BackendError('timeout', 'searchStations exceeded 15000 ms');
}

async function openRadio() {
  const app = await launchTestApp();
  app.services.backendClient.setHandler('searchStations', answerSearch);
  app.services.backendClient.setHandler('searchStations/choices', ({ query }) =>
    listFilterChoices(INDEX, filterChoicesSchema.parse(query)),
  );
  await renderApp(app, '/radio');
  await screen.findByText('Kiln');
  return app;
}

async function reopenOffline(app: TestApp) {
  screen.unmount();
  const offlineApp = await relaunchTestApp(app, {
    prepareServices: ({ networkMonitor }) => networkMonitor.setOnline(false),
  });
  await renderApp(offlineApp, '/radio');
  return offlineApp;
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe('search', () => {
  test('the field shows the size of the catalogue', async () => {
    await openRadio();

    expect(screen.getByPlaceholderText('Search 63 stations')).toBeOnTheScreen();
  });

  test('a result shows its country, codec and bitrate', async () => {
    await openRadio();

    await typeText('Search stations', 'ferry');

    await screen.findByText('1 station');
    expect(screen.getByText('Denmark · AAC · 128 kbps')).toBeOnTheScreen();
  });

  test('a late response does not replace a newer one', async () => {
    const app = await openRadio();
    let sendLateResponse;
    app.services.backendClient.setHandler('searchStations', async (request) => {
      if (request.query.query === 'night')
        await new Promise((resolve) => (sendLateResponse = resolve));
      return answerSearch(request);
    });
    await typeText('Search stations', 'night');
    await waitFor(() => expect(sendLateResponse).toBeDefined());
    await typeText('Search stations', 'kiln');
    await screen.findByText('1 station');

    sendLateResponse();
    await flushPromises();

    expect(await screen.findByText('1 station')).toBeOnTheScreen();
  });

  test('Retry repeats a search that timed out', async () => {
    const app = await openRadio();
    app.services.backendClient.setHandler('searchStations', timeOut);
    await typeText('Search stations', 'night');
    await screen.findByText('The server took too long to answer.');
    app.services.backendClient.setHandler('searchStations', answerSearch);

    await pressButton('Retry');

    expect(await screen.findByText('2 stations')).toBeOnTheScreen();
  });

  test('a search with no match says so', async () => {
    await openRadio();

    await typeText('Search stations', 'qqqq');

    expect(await screen.findByText('No stations found')).toBeOnTheScreen();
  });

  test('a country that is found in its sheet filters the results', async () => {
    await openRadio();
    await pressButton('Country');

    await typeText('Search countries', 'denm');
    await waitFor(() => expect(screen.queryByText('Ireland')).not.toBeOnTheScreen());
    await pressButton(/^Denmark/);

    await screen.findByRole('button', { name: 'Remove the country filter Denmark' });
    expect(await screen.findByText('Night Ferry')).toBeOnTheScreen();
  });

  test('a page that fails keeps the earlier results', async () => {
    const app = await openRadio();
    await pressButton('Browse news');
    const summary = await screen.findByText('60 stations');
    app.services.backendClient.setHandler('searchStations', timeOut);

    fireEvent(summary, 'endReached');

    await screen.findByText('Couldn’t load more');
    expect(screen.getByText('Bulletin 0')).toBeOnTheScreen();
  });

  test('the end of the list loads the next page', async () => {
    const app = await openRadio();
    await pressButton('Browse news');

    fireEvent(await screen.findByText('60 stations'), 'endReached');
    await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
    await pressButton('Bulletin 0');

    await waitFor(() => expect(getQueuedIds(app)).toHaveLength(60));
  });
});

test('a starred result is listed under Favourites', async () => {
  await openRadio();
  await typeText('Search stations', 'bulletin 42');

  await pressButton('Add Bulletin 42 to Favourites');
  await pressButton('Favourites');

  await screen.findByText('Browse by tag');
  expect(screen.getByText('Bulletin 42')).toBeOnTheScreen();
});

test('a station’s menu adds it to the queue', async () => {
  const app = await openRadio();

  await longPressButton('Night Harbour');
  await pressButton('Add to queue');

  await waitFor(() =>
    expect(app.playerStore.getState().currentMedia?.station).toEqual(
      createStation('Night Harbour'),
    ),
  );
});

describe('Add station', () => {
  async function fillForm(streamUrl: string) {
    await openRadio();
    await pressButton('Add station');
    await typeText('Name', 'Attic');
    await typeText('Stream address', streamUrl);
  }

  test('saves the station to Favourites', async () => {
    await fillForm('http://attic.invalid/live');

    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Remove Attic from Favourites' }),
    ).toBeOnTheScreen();
  });

  test('explains an invalid address', async () => {
    await fillForm('attic');

    await pressButton('Save');

    expect(
      await screen.findByText('Enter an address that starts with http:// or https://.'),
    ).toBeOnTheScreen();
  });

  test('keeps what was typed when it is closed', async () => {
    await fillForm('http://attic.invalid/live');

    await pressButton('Cancel');
    await pressButton('Add station');

    expect(await screen.findByDisplayValue('http://attic.invalid/live')).toBeOnTheScreen();
  });

  test('is empty again after a save', async () => {
    await fillForm('http://attic.invalid/live');
    await pressButton('Save');
    await screen.findByText('attic.invalid');

    await pressButton('Add station');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  });
});

describe('offline', () => {
  test('acceptance check 10: Radio shows "No connection" with the cached favourites', async () => {
    const app = await openRadio();
    await pressButton('Add Kiln to Favourites');

    await reopenOffline(app);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(await screen.findByText('Kiln')).toBeOnTheScreen();
  });

  test('search is disabled', async () => {
    await reopenOffline(await openRadio());

    expect(screen.getByLabelText('Search stations')).toBeDisabled();
  });

  test('the last results are listed', async () => {
    const app = await openRadio();
    await typeText('Search stations', 'ferry');
    await screen.findByText('1 station');

    await reopenOffline(app);

    expect(await screen.findByText('Night Ferry')).toBeOnTheScreen();
  });

  test('search returns with the connection', async () => {
    const app = await reopenOffline(await openRadio());

    app.services.networkMonitor.setOnline(true);

    await waitFor(() => expect(screen.getByLabelText('Search stations')).toBeEnabled());
  });
});
