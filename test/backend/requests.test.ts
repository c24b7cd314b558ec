import { FREE_LOGIN, PREMIUM_LOGIN } from '@dev/backend/test-logins';

import { adminAuth, callFunction, FUNCTIONS_URL, sendJson } from './support/emulators';
import { createMetadata } from './support/uploads';
import { createUser, signIn } from './support/users';

const UNAUTHENTICATED = { status: 401, body: { error: 'unauthenticated' } };

function changeTokenClaims(idToken: string, changes: object) {
  const [header, payload, signature] = idToken.split('.');
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), ...changes };
  return [header, Buffer.from(JSON.stringify(claims)).toString('base64url'), signature].join('.');
}

describe('authentication', () => {
  test.each([
    'verifyPurchase',
    'createUpload',
    'completeUpload',
    'listCloud',
    'getDownloadUrl',
    'deleteCloudFile',
    'deleteAccount',
  ])('%s refuses a request without an ID token', async (name) => {
    const response = await sendJson('POST', `${FUNCTIONS_URL}/${name}`, {});

    expect(response.status).toBe(401);
  });

  test('a malformed token is refused', async () => {
    expect(await callFunction({ idToken: 'abc' }, 'listCloud')).toMatchObject(UNAUTHENTICATED);
  });

  test.each([
    ['an expired token', { exp: 1 }],
    ['another project’s token', { aud: 'demo-other' }],
  ])('%s is refused', async (_description, changes) => {
    const idToken = changeTokenClaims((await createUser()).idToken, changes);

    expect(await callFunction({ idToken }, 'listCloud')).toMatchObject(UNAUTHENTICATED);
  });

  test('a disabled user’s token is refused', async () => {
    const user = await createUser();

    await adminAuth.updateUser(user.userId, { disabled: true });

    expect(await callFunction(user, 'listCloud')).toMatchObject(UNAUTHENTICATED);
  });

  test.each([
    { ...FREE_LOGIN, quotaByteCount: 0 },
    { ...PREMIUM_LOGIN, quotaByteCount: 20_000_000_000 },
  ])('the test login $email has a quota of $quotaByteCount bytes', async (login) => {
    const { body } = await callFunction(await signIn(login), 'listCloud');

    expect(body.usage.quotaByteCount).toBe(login.quotaByteCount);
  });
});

describe('validation', () => {
  const metadata = createMetadata();
  const artwork = { byteCount: 1, contentHash: metadata.contentHash, extension: 'jpg' };
  const segment = { ...metadata, startSample: 0, sampleCount: 1 };

  test.each([
    ['createUpload', 'byteCount', { ...metadata, byteCount: -1 }],
    ['createUpload', 'byteCount', { ...metadata, byteCount: 0.5 }],
    ['createUpload', 'contentHash', { ...metadata, contentHash: '../library.db' }],
    ['createUpload', 'tags.title', { ...metadata, tags: { title: 'a'.repeat(1001) } }],
    ['createUpload', 'properties.format', { ...metadata, properties: { format: 'exe' } }],
    [
      'createUpload',
      'artwork.byteCount',
      { ...metadata, artwork: { ...artwork, byteCount: 5_000_001 } },
    ],
    [
      'createUpload',
      'artwork.extension',
      { ...metadata, artwork: { ...artwork, extension: 'svg' } },
    ],
    ['createUpload', 'segments', { ...metadata, segments: Array(100).fill(segment) }],
    ['completeUpload', 'key', {}],
    ['getDownloadUrl', 'key', { key: '../../other/files/key' }],
    ['listCloud', 'pageSize', { pageSize: 1001 }],
    ['listCloud', 'cursor', { cursor: '1_a/b' }],
    ['listCloud', 'body', []],
    ['verifyPurchase', 'source', { source: 'dev' }],
  ])('%s names an invalid %s in a 400', async (name, parameter, body) => {
    const response = await callFunction(await signIn(PREMIUM_LOGIN), name, body);

    expect(response).toMatchObject({ status: 400, body: { error: 'invalidParameter', parameter } });
  });
});

test('a GET is refused with the allowed method', async () => {
  const response = await fetch(`${FUNCTIONS_URL}/listCloud`);

  expect([response.status, response.headers.get('Allow')]).toEqual([405, 'POST']);
});

test('an account’s data is marked as not cacheable', async () => {
  const headers = { Authorization: `Bearer ${(await createUser()).idToken}` };

  const response = await sendJson('POST', `${FUNCTIONS_URL}/listCloud`, {}, headers);

  expect(response.headers.get('Cache-Control')).toBe('no-store');
});
