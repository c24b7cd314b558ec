import { readFileSync } from 'node:fs';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import omit from 'lodash/omit';

import { DEV_PROJECT_ID, EMULATOR_PORTS } from '@dev/backend/emulator-config';
import { DEV_HOST } from '@dev/server/listen-host';
import type { FavouriteStationDocument } from '@functions/api-types';

const STATIONS_PATH = 'users/owner/favouriteStations';

const STATION: FavouriteStationDocument = {
  name: 'Harbour Jazz',
  streamUrl: 'http://radio.example/jazz',
  tags: 'jazz,smooth',
  countryCode: 'GB',
  codec: 'MP3',
  bitrate: 128,
  favicon: '',
  favourite: true,
  updatedAt: 2000,
};

let environment;
let clients;

beforeAll(async () => {
  // The SDK logs every write that the rules refuse.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: DEV_PROJECT_ID,
    firestore: {
      host: DEV_HOST,
      port: EMULATOR_PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  clients = {
    owner: environment.authenticatedContext('owner', { premium: true }).firestore(),
    otherUser: environment.authenticatedContext('other', { premium: true }).firestore(),
    signedOutClient: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

function addStation(station = STATION, client = clients.owner) {
  return client.collection(STATIONS_PATH).add(station);
}

describe('the owner of a favourite station', () => {
  test('can read it', async () => {
    const document = await addStation();

    expect((await document.get({ source: 'server' })).data()).toEqual(STATION);
  });

  test('can list it', async () => {
    await assertSucceeds(clients.owner.collection(STATIONS_PATH).get({ source: 'server' }));
  });

  test('can delete it', async () => {
    await assertSucceeds((await addStation()).delete());
  });

  test.each([2000, 2001])('can replace a change at 2000 with one at %d', async (updatedAt) => {
    await assertSucceeds((await addStation()).update({ favourite: false, updatedAt }));
  });

  test('cannot replace a change with an older one', async () => {
    await assertFails((await addStation()).update({ favourite: false, updatedAt: 1999 }));
  });

  test.each(Object.keys(STATION))('cannot omit %s', async (field) => {
    await assertFails(addStation(omit(STATION, field)));
  });

  describe.each([
    ['a premium field', { premium: true }],
    ['a role field', { role: 'admin' }],
    ['an empty name', { name: '' }],
    ['a name of 501 characters', { name: 'a'.repeat(501) }],
    ['a stream URL that is not http', { streamUrl: 'file:///library.db' }],
    ['tags that are not text', { tags: ['jazz'] }],
    ['a negative bitrate', { bitrate: -1 }],
    ['a favourite flag that is not a boolean', { favourite: 'yes' }],
    ['a time two hours ahead', { updatedAt: Date.now() + 7_200_000 }],
  ])('given %s', (_description, fields) => {
    test('cannot create it', async () => {
      await assertFails(addStation({ ...STATION, ...fields }));
    });

    test('cannot update it', async () => {
      await assertFails((await addStation()).update(fields));
    });
  });
});

describe.each(['otherUser', 'signedOutClient'])('%s', (clientName) => {
  test.each([
    ['read', (client, path) => client.doc(path).get()],
    ['list', (client) => client.collection(STATIONS_PATH).get()],
    ['query across accounts for', (client) => client.collectionGroup('favouriteStations').get()],
    ['create', (client) => addStation(STATION, client)],
    ['update', (client, path) => client.doc(path).update({ updatedAt: 3000 })],
    ['delete', (client, path) => client.doc(path).delete()],
  ])('cannot %s the owner’s favourite station', async (_action, sendRequest) => {
    const { path } = await addStation();

    await assertFails(sendRequest(clients[clientName], path));
  });
});

describe.each([
  ['premium', 'users/owner', { premium: true }],
  ['a role', 'users/owner', { role: 'admin' }],
  ['usage', 'users/owner', { usedByteCount: 0 }],
  ['a file record', 'users/owner/files/key', { state: 'stored' }],
  ['a purchase', 'purchases/id', { userId: 'owner', isRevoked: false }],
  ['an object deletion', 'objectDeletions/id', { objectKeys: ['other/key.audio'], dueAt: 0 }],
  ['an account deletion', 'accountDeletions/other', { dueAt: 0 }],
  ['an unknown document', 'unknown/owner', { name: 'value' }],
])('%s', (_description, path, fields) => {
  const clientNames = ['owner', 'otherUser', 'signedOutClient'];

  test.each(clientNames)('cannot be written by %s', async (clientName) => {
    await assertFails(clients[clientName].doc(path).set(fields));
  });

  test.each(clientNames)('cannot be deleted by %s', async (clientName) => {
    await assertFails(clients[clientName].doc(path).delete());
  });

  test.each(clientNames)('cannot be read by %s', async (clientName) => {
    await assertFails(clients[clientName].doc(path).get());
  });
});
