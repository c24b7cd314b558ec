import { randomBytes } from 'node:crypto';

import countBy from 'lodash/countBy';

import { callFunction, callFunctionOrThrow } from './support/emulators';
import { setUsage } from './support/server-context';
import { createMetadata, getUsage, putBytes, reserveUpload, uploadFile } from './support/uploads';
import { createUser } from './support/users';

const QUOTA_BYTE_COUNT = 20_000_000_000;

let user;

beforeEach(async () => {
  user = await createUser({ isPremium: true });
});

function requestUpload(metadata = {}, caller = user) {
  return callFunction(caller, 'createUpload', createMetadata(metadata));
}

function setFreeByteCount(byteCount) {
  return setUsage(user, { usedByteCount: QUOTA_BYTE_COUNT - byteCount });
}

function createRefusal(reason) {
  return { status: 403, body: { error: 'quota', reason } };
}

test.each([1000, 500_000_001])(
  'a free user needs premium to upload %d bytes',
  async (byteCount) => {
    const response = await requestUpload({ byteCount }, await createUser());

    expect(response).toMatchObject(createRefusal('premiumRequired'));
  },
);

test('a file of 500 MB is accepted', async () => {
  expect((await requestUpload({ byteCount: 500_000_000 })).status).toBe(200);
});

test('a file over 500 MB is refused', async () => {
  const response = await requestUpload({ byteCount: 500_000_001 });

  expect(response).toMatchObject(createRefusal('fileTooLarge'));
});

test('a file that exactly fills the quota is accepted', async () => {
  await setFreeByteCount(1000);

  expect((await requestUpload({ byteCount: 1000 })).status).toBe(200);
});

test('a file one byte over the quota is refused', async () => {
  await setFreeByteCount(1000);

  expect(await requestUpload({ byteCount: 1001 })).toMatchObject(createRefusal('storageFull'));
});

test('artwork needs free space too', async () => {
  await setFreeByteCount(1000);
  const artwork = { byteCount: 1, contentHash: '0'.repeat(32), extension: 'png' };

  const response = await requestUpload({ byteCount: 1000, artwork });

  expect(response).toMatchObject(createRefusal('storageFull'));
});

test('file number 50,001 is refused', async () => {
  await setUsage(user, { fileCount: 49_999 });
  await reserveUpload(user);

  expect(await requestUpload()).toMatchObject(createRefusal('tooManyFiles'));
});

test('usage counts the audio with its artwork', async () => {
  await uploadFile(user, { audio: randomBytes(1000), artwork: randomBytes(200) });

  expect(await getUsage(user)).toEqual({
    fileCount: 1,
    usedByteCount: 1200,
    reservedByteCount: 0,
    quotaByteCount: QUOTA_BYTE_COUNT,
  });
});

test('twenty concurrent createUpload calls cannot exceed the quota', async () => {
  await setFreeByteCount(1_700_000_000);

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => requestUpload({ byteCount: 500_000_000 })),
  );

  const outcomes = countBy(responses, ({ body }) => body.status ?? body.reason ?? body.error);
  expect(outcomes).toEqual({ reserved: 3, storageFull: 17 });
  expect(await getUsage(user)).toMatchObject({ reservedByteCount: 1_500_000_000 });
});

test('a repeated createUpload renews its reservation', async () => {
  const { key, audio } = await reserveUpload(user);

  expect(await reserveUpload(user, { audio })).toMatchObject({ status: 'reserved', key });
  expect(await getUsage(user)).toMatchObject({ reservedByteCount: 1000 });
});

test('a reserved hash with another size gets its own reservation', async () => {
  const { metadata } = await reserveUpload(user, { audio: randomBytes(1000) });

  await requestUpload({ contentHash: metadata.contentHash, byteCount: 1 });

  expect(await getUsage(user)).toMatchObject({ reservedByteCount: 1001 });
});

test('a file that is already stored needs no upload', async () => {
  const { key, audio } = await uploadFile(user);

  expect(await reserveUpload(user, { audio })).toMatchObject({ status: 'stored', file: { key } });
});

test('a cancelled upload can be retried in the last free space', async () => {
  await setFreeByteCount(1000);
  const { key, audio } = await reserveUpload(user);
  await callFunctionOrThrow(user, 'deleteCloudFile', { key });

  await uploadFile(user, { audio });

  expect(await getUsage(user)).toMatchObject({
    usedByteCount: QUOTA_BYTE_COUNT,
    reservedByteCount: 0,
  });
});

test('replaying an upload URL after a delete does not escape the quota', async () => {
  await setFreeByteCount(1000);
  const { key, audio, audioTarget } = await uploadFile(user);
  await callFunctionOrThrow(user, 'deleteCloudFile', { key });

  await putBytes(audioTarget, audio);

  expect(await requestUpload({ byteCount: 1 })).toMatchObject(createRefusal('storageFull'));
});
