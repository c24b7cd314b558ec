import { HOUR_MS, MINUTE_MS } from '@/domain/clock/durations';
import { handleDeleteAccount } from '@functions/accounts/delete-account';
import { runCleanup } from '@functions/cleanup';

import { callFunction, callFunctionOrThrow, createReceipt } from './support/emulators';
import { getContext, hasObject, seedFileRecords, toCaller } from './support/server-context';
import { putBytes, uploadFile } from './support/uploads';
import { callAuthApi, createUser } from './support/users';

let user;

beforeEach(async () => {
  user = await createUser({ isPremium: true });
});

function getUserDocument() {
  return getContext().firestore.doc(`users/${user.userId}`);
}

async function listUserCollections() {
  return (await getUserDocument().listCollections()).map(({ id }) => id);
}

test('a deleted user cannot sign in', async () => {
  const { email, password } = user;

  await callFunctionOrThrow(user, 'deleteAccount');

  const { error } = await callAuthApi('signInWithPassword', { email, password });
  expect(error.message).toBe('EMAIL_NOT_FOUND');
});

test('a deleted user’s unexpired token is refused', async () => {
  await callFunctionOrThrow(user, 'deleteAccount');

  expect((await callFunction(user, 'listCloud')).status).toBe(401);
});

test('only the account’s own objects are deleted', async () => {
  const otherUser = await createUser({ isPremium: true });
  const { key, audio } = await uploadFile(user);
  const { key: otherKey } = await uploadFile(otherUser, { audio });

  await callFunctionOrThrow(user, 'deleteAccount');

  expect(await hasObject(user, key)).toBe(false);
  expect(await hasObject(otherUser, otherKey)).toBe(true);
});

test('the account’s documents are deleted', async () => {
  await uploadFile(user);
  await getUserDocument().collection('favouriteStations').add({ name: 'Harbour Jazz' });

  await callFunctionOrThrow(user, 'deleteAccount');

  expect((await getUserDocument().get()).exists).toBe(false);
  expect(await listUserCollections()).toEqual([]);
});

test('the cleanup deletes a library that is too large for one request', async () => {
  await seedFileRecords(user, 251);
  await callFunctionOrThrow(user, 'deleteAccount');
  expect(await listUserCollections()).toEqual(['files']);

  await runCleanup(getContext(15 * MINUTE_MS));

  expect(await listUserCollections()).toEqual([]);
});

test('the cleanup deletes a favourite that another phone writes within the hour', async () => {
  await callFunctionOrThrow(user, 'deleteAccount');
  await runCleanup(getContext(55 * MINUTE_MS));
  await getUserDocument().collection('favouriteStations').add({ name: 'Harbour Jazz' });

  await runCleanup(getContext(70 * MINUTE_MS));

  expect(await listUserCollections()).toEqual([]);
});

test('an object replayed after the account is deleted is removed a day later', async () => {
  const { key, audio, audioTarget } = await uploadFile(user);
  await callFunctionOrThrow(user, 'deleteAccount');
  expect((await putBytes(audioTarget, audio)).status).toBe(200);

  await runCleanup(getContext(24 * HOUR_MS));

  expect(await hasObject(user, key)).toBe(false);
});

test('a deleted account’s purchase can be restored to a new account', async () => {
  const receipt = await createReceipt('appStore');
  await callFunctionOrThrow(user, 'verifyPurchase', receipt);

  await callFunctionOrThrow(user, 'deleteAccount');

  expect((await callFunction(await createUser(), 'verifyPurchase', receipt)).status).toBe(200);
});

test('a sign-in older than five minutes cannot delete the account', async () => {
  const deletion = handleDeleteAccount(getContext(6 * MINUTE_MS), toCaller(user));

  await expect(deletion).rejects.toMatchObject({ body: { error: 'recentSignInRequired' } });
});
