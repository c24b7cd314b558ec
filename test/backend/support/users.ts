import { randomUUID } from 'node:crypto';

import { EMULATOR_PORTS } from '@dev/backend/emulator-config';
import { DEV_HOST } from '@dev/server/listen-host';

import { adminAuth, sendJson } from './emulators';

const AUTH_URL = `http://${DEV_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1`;

/** Calls the Auth emulator as a client does. */
export async function callAuthApi(method: string, body: object) {
  return (await sendJson('POST', `${AUTH_URL}/accounts:${method}?key=demo`, body)).json();
}

/** Returns the user with a new ID token, which holds their current claims. */
export async function signIn({ email, password }: { email: string; password: string }) {
  const { localId, idToken } = await callAuthApi('signInWithPassword', { email, password });
  const claims = await adminAuth.verifyIdToken(idToken);
  return { userId: localId as string, email, password, idToken: idToken as string, claims };
}

export type TestUser = Awaited<ReturnType<typeof signIn>>;

/** Creates a signed-in user that no other test shares. */
export async function createUser({ isPremium = false } = {}) {
  const login = { email: `${randomUUID().slice(0, 8)}@duskdial.test`, password: 'test-password' };
  const { uid } = await adminAuth.createUser(login);
  if (isPremium) {
    await adminAuth.setCustomUserClaims(uid, { premium: true, premiumSource: 'appStore' });
  }
  return signIn(login);
}
