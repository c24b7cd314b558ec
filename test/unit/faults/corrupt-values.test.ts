import { flushPromises } from '@test/fakeScheduler';
import { launchWithAccount, PREMIUM_USER, relaunchWithAccount } from '@test/support/account';
import { createStation } from '@test/support/create-station';
import { addPlaylists, getNoticeTitles, PLAYLISTS, readPlaylists } from '@test/support/faults';
import { launchTestApp, relaunchTestApp, takeLoggedErrors } from '@test/support/test-app';

const LABELS_BY_KEY = {
  account: 'account details',
  alarm: 'alarm',
  entitlement: 'plan details',
  equalizer: 'equalizer settings',
  favouriteSync: 'synced stations',
  library: 'sort orders',
  settings: 'settings',
  sleepTimer: 'sleep timer',
  stationResults: 'last station results',
  stations: 'favourite stations',
};
const TRUNCATED_TEXT = '{"version":1,"sta';

/** Restarts a signed-in phone that has playlists and a favourite station. */
async function relaunchWithValues(values) {
  const app = await addPlaylists(await launchWithAccount(PREMIUM_USER));
  app.stationStore.getState().toggleFavourite(createStation('Night FM'));
  await flushPromises();
  for (const [key, text] of Object.entries(values))
    await app.services.keyValueStorage.setItem(key, text);
  return relaunchWithAccount(app);
}

test('these tests cover every key that a launch reads', async () => {
  const { services } = await launchTestApp({
    prepareServices: ({ keyValueStorage }) => jest.spyOn(keyValueStorage, 'getItem'),
  });

  const readKeys = new Set(services.keyValueStorage.getItem.mock.calls.flat());
  expect(readKeys).toEqual(new Set([...Object.keys(LABELS_BY_KEY), 'runningImport']));
});

describe.each(Object.entries(LABELS_BY_KEY))('a corrupt value of %s', (key, label) => {
  test('leaves the playlists intact', async () => {
    expect(await readPlaylists(await relaunchWithValues({ [key]: TRUNCATED_TEXT }))).toEqual(
      PLAYLISTS,
    );
  });

  test('is reported', async () => {
    const app = await relaunchWithValues({ [key]: TRUNCATED_TEXT });

    expect(getNoticeTitles(app)).toEqual([`Your ${label} couldn’t be read`]);
  });

  test('loses nothing that the account holds', async () => {
    const app = await relaunchWithValues({ [key]: TRUNCATED_TEXT });

    expect(app.entitlementStore.getState().premium).toBe(true);
    expect(app.stationStore.getState().favourites).toMatchObject([{ name: 'Night FM' }]);
  });
});

test('a corrupt value of runningImport is ignored', async () => {
  expect(getNoticeTitles(await relaunchWithValues({ runningImport: TRUNCATED_TEXT }))).toEqual([]);
});

test.each([
  '',
  '\0\0\0',
  'null',
  '[]',
  '{"version":0,"state":{}}',
  '{"version":1,"state":{"crossfadeSec":99}}',
])('the text %j counts as corrupt', async (text) => {
  expect(getNoticeTitles(await relaunchWithValues({ settings: text }))).toEqual([
    'Your settings couldn’t be read',
  ]);
});

test('two corrupt values are both reported', async () => {
  const app = await relaunchWithValues({ alarm: TRUNCATED_TEXT, settings: TRUNCATED_TEXT });

  expect(getNoticeTitles(app)).toHaveLength(2);
});

test('a corrupt value is reported at only one launch', async () => {
  const app = await relaunchWithValues({ settings: TRUNCATED_TEXT });

  expect(getNoticeTitles(await relaunchTestApp(app))).toEqual([]);
});

test('a corrupt value is kept for recovery', async () => {
  const { services } = await relaunchWithValues({ settings: TRUNCATED_TEXT });

  expect(await services.keyValueStorage.getItem('settings.unreadable')).toBe(TRUNCATED_TEXT);
});

test('a read that AsyncStorage rejects is reported', async () => {
  const app = await launchTestApp({
    prepareServices({ keyValueStorage }) {
      keyValueStorage.getItem = async (key) => {
        if (key === 'stations') throw new Error('Row too big to fit into CursorWindow');
        return null;
      };
    },
  });

  takeLoggedErrors(app);
  expect(getNoticeTitles(app)).toEqual(['Your favourite stations couldn’t be read']);
});

describe('a value from a newer version', () => {
  const NEWER_TEXT = '{"version":2,"state":{}}';

  test('is reported', async () => {
    expect(getNoticeTitles(await relaunchWithValues({ settings: NEWER_TEXT }))).toEqual([
      'A newer version saved your settings',
    ]);
  });

  test('is not overwritten by a change', async () => {
    const { settingsStore, services } = await relaunchWithValues({ settings: NEWER_TEXT });

    settingsStore.getState().updateSettings({ crossfadeSec: 4 });

    expect(await services.keyValueStorage.getItem('settings')).toBe(NEWER_TEXT);
  });
});
