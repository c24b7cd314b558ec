// Runs against the dev server's stand-in, or against the S3-compatible server that
// TEST_BUCKET_URL, TEST_ACCESS_KEY_ID and TEST_SECRET_ACCESS_KEY name.
import { randomUUID } from 'node:crypto';

import { AwsClient } from 'aws4fetch';

import { createS3ObjectStorage } from '@functions/storage/s3-object-storage';
import { describeContent, putBytes } from '@test/support/object-content';
import { startStorageStandIn } from '@test/support/storage-stand-in';

const BYTES = Buffer.from('0123456789');
const LIFETIME_MS = 60_000;

let config;
let storage;
let objectKey;

async function createBucket(bucketUrl) {
  const credentials = {
    region: 'us-east-1',
    accessKeyId: process.env.TEST_ACCESS_KEY_ID,
    secretAccessKey: process.env.TEST_SECRET_ACCESS_KEY,
  };
  await new AwsClient({ ...credentials, service: 's3' }).fetch(bucketUrl, { method: 'PUT' });
  return { ...credentials, bucketUrl };
}

beforeAll(async () => {
  const bucketUrl = process.env.TEST_BUCKET_URL;
  config = bucketUrl ? await createBucket(bucketUrl) : await startStorageStandIn();
  storage = createS3ObjectStorage(config);
});

beforeEach(() => {
  objectKey = `user/${randomUUID()}.audio`;
});

function createTarget(content = describeContent(BYTES)) {
  return storage.createUploadTarget(objectKey, content, LIFETIME_MS);
}

/** Stores BYTES and returns their download URL. */
async function storeObject() {
  expect((await putBytes(await createTarget(), BYTES)).status).toBe(200);
  return storage.createDownloadUrl(objectKey, LIFETIME_MS);
}

async function signTwoMinutesAgo(sign) {
  jest.useFakeTimers({ now: Date.now() - 120_000 });
  return sign().finally(() => jest.useRealTimers());
}

describe('an upload target', () => {
  test('refuses a body of another length', async () => {
    const target = await createTarget({ ...describeContent(BYTES), byteCount: 9 });

    expect((await putBytes(target, BYTES)).status).toBe(403);
  });

  test('stores nothing for other bytes of the same length', async () => {
    const response = await putBytes(await createTarget(), Buffer.from('9876543210'));

    expect([response.status, await storage.getByteCount(objectKey)]).toEqual([400, null]);
  });

  test.each([
    ['Content-MD5', '1B2M2Y8AsgTpgAmY7PhCfg=='],
    ['Content-Type', 'text/html'],
  ])('refuses another %s', async (name, value) => {
    const { url, headers } = await createTarget();

    const response = await putBytes({ url, headers: { ...headers, [name]: value } }, BYTES);

    expect(response.status).toBe(403);
  });

  test('refuses another object key', async () => {
    const { url, headers } = await createTarget();

    const response = await putBytes({ url: url.replace('/user/', '/other/'), headers }, BYTES);

    expect(response.status).toBe(403);
  });

  test('expires', async () => {
    const target = await signTwoMinutesAgo(createTarget);

    expect((await putBytes(target, BYTES)).status).toBe(403);
  });
});

describe('a download URL', () => {
  test('returns the stored bytes', async () => {
    const response = await fetch(await storeObject());

    expect(await response.text()).toBe('0123456789');
  });

  test.each([
    ['bytes=2-4', 'bytes 2-4/10', '234'],
    ['bytes=7-', 'bytes 7-9/10', '789'],
  ])('returns the range %s', async (range, expectedRange, expectedText) => {
    const response = await fetch(await storeObject(), { headers: { Range: range } });

    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Range')).toBe(expectedRange);
    expect(await response.text()).toBe(expectedText);
  });

  test('refuses a range past the end', async () => {
    const response = await fetch(await storeObject(), { headers: { Range: 'bytes=11-' } });

    expect(response.status).toBe(416);
  });

  test.each(['PUT', 'DELETE'])('refuses a %s', async (method) => {
    expect((await fetch(await storeObject(), { method })).status).toBe(403);
  });

  test('is refused without its signature', async () => {
    const [unsignedUrl] = (await storeObject()).split('?');

    expect((await fetch(unsignedUrl)).status).toBe(403);
  });

  test('is refused with a longer lifetime', async () => {
    const url = (await storeObject()).replace('X-Amz-Expires=60', 'X-Amz-Expires=600');

    expect((await fetch(url)).status).toBe(403);
  });

  test('expires', async () => {
    await storeObject();

    const url = await signTwoMinutesAgo(() => storage.createDownloadUrl(objectKey, LIFETIME_MS));

    expect((await fetch(url)).status).toBe(403);
  });
});

test('getByteCount returns the stored size', async () => {
  await storeObject();

  expect(await storage.getByteCount(objectKey)).toBe(10);
});

test('getByteCount rejects when the credentials are wrong', async () => {
  const unauthorizedStorage = createS3ObjectStorage({ ...config, secretAccessKey: 'wrong' });

  await expect(unauthorizedStorage.getByteCount(objectKey)).rejects.toThrow('status 403');
});

test('deleteObject removes the object', async () => {
  const url = await storeObject();

  await storage.deleteObject(objectKey);

  expect((await fetch(url)).status).toBe(404);
});

test('deleteObject succeeds for a missing object', async () => {
  await expect(storage.deleteObject(objectKey)).resolves.toBeUndefined();
});
