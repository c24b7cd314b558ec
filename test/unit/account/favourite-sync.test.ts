import { flushPromises } from '@test/fakeScheduler';
import {
  FREE_USER,
  launchWithAccount,
  PREMIUM_USER,
  relaunchWithAccount,
  signIn,
  signOut,
} from '@test/support/account';
import { createStation } from '@test/support/create-station';

async function toggleFavourite(app, name) {
  app.stationStore.getState().toggleFavourite(createStation(name));
  await flushPromises();
}

function getFavouriteNames(app) {
  return app.stationStore.getState().favourites.map(({ name }) => name);
}

async function listRemoteNames(app, user = FREE_USER) {
  const records = await app.services.remoteFavourites.listRecords(user.email);
  return records.filter(({ station }) => station.favourite).map(({ station }) => station.name);
}

/** Saves a change that another phone made `offsetMs` from now, and syncs. */
async function receiveChange(app, name, { favourite, offsetMs }) {
  const { remoteFavourites, scheduler } = app.services;
  remoteFavourites.setReachable(true);
  await remoteFavourites.saveRecord(FREE_USER.email, {
    station: createStation(name, { favourite }),
    updatedAt: scheduler.getCurrentTimeMs() + offsetMs,
  });
  await app.favouriteSyncStore.getState().syncFavourites();
}

async function launchWithUnsentFavourite(name) {
  const app = await launchWithAccount(FREE_USER);
  app.services.remoteFavourites.setReachable(false);
  await toggleFavourite(app, name);
  return app;
}

test('a new favourite is sent to the account', async () => {
  const app = await launchWithAccount(FREE_USER);

  await toggleFavourite(app, 'Jazz');

  expect(await listRemoteNames(app)).toEqual(['Jazz']);
});

test('an edit to a favourite is sent to the account', async () => {
  const app = await launchWithAccount(FREE_USER);
  await toggleFavourite(app, 'Jazz');

  const editedStation = createStation('Bebop', { stationId: 'Jazz' });
  app.stationStore.getState().mergeFavourites({ added: [editedStation], removedIds: [] });
  await flushPromises();

  expect(await listRemoteNames(app)).toEqual(['Bebop']);
});

test('favourites saved while signed out join the account that signs in', async () => {
  const app = await launchWithAccount(null);
  await toggleFavourite(app, 'Jazz');

  await signIn(app, FREE_USER);

  expect(await listRemoteNames(app)).toEqual(['Jazz']);
});

test('a favourite from another phone appears', async () => {
  const app = await launchWithAccount(FREE_USER);

  await receiveChange(app, 'Jazz', { favourite: true, offsetMs: 0 });

  expect(getFavouriteNames(app)).toEqual(['Jazz']);
});

test.each([
  [1000, []],
  [-1000, ['Jazz']],
])('the newest change wins against a removal %d ms later', async (offsetMs, expectedNames) => {
  const app = await launchWithUnsentFavourite('Jazz');

  await receiveChange(app, 'Jazz', { favourite: false, offsetMs });

  expect(getFavouriteNames(app)).toEqual(expectedNames);
  expect(await listRemoteNames(app)).toEqual(expectedNames);
});

test('a removal outranks a favourite from a phone whose clock is ahead', async () => {
  const app = await launchWithAccount(FREE_USER);
  await receiveChange(app, 'Jazz', { favourite: true, offsetMs: 60_000 });

  await toggleFavourite(app, 'Jazz');

  expect(await listRemoteNames(app)).toEqual([]);
});

test('a sync failure leaves the local list unchanged', async () => {
  const app = await launchWithUnsentFavourite('Jazz');

  await app.favouriteSyncStore.getState().syncFavourites();

  expect(getFavouriteNames(app)).toEqual(['Jazz']);
});

test('an unsent change is sent after a restart', async () => {
  const app = await launchWithUnsentFavourite('Jazz');
  app.services.remoteFavourites.setReachable(true);

  expect(await listRemoteNames(await relaunchWithAccount(app))).toEqual(['Jazz']);
});

test('another account never receives the favourites', async () => {
  const app = await launchWithAccount(FREE_USER);
  await toggleFavourite(app, 'Jazz');

  await signOut(app);
  await signIn(app, PREMIUM_USER);

  expect(getFavouriteNames(app)).toEqual([]);
  expect(await listRemoteNames(app, PREMIUM_USER)).toEqual([]);
});

test('an unsent favourite returns when its owner signs in again', async () => {
  const app = await launchWithUnsentFavourite('Jazz');

  await signOut(app);
  await signIn(app, FREE_USER);

  expect(getFavouriteNames(app)).toEqual(['Jazz']);
});

test('the favourites return after their stored list became unreadable', async () => {
  const app = await launchWithAccount(FREE_USER);
  await toggleFavourite(app, 'Jazz');
  await app.services.keyValueStorage.setItem('stations', '{');

  expect(getFavouriteNames(await relaunchWithAccount(app))).toEqual(['Jazz']);
});
