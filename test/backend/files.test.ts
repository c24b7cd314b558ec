import { randomBytes } from 'node:crypto';

import { adminAuth, callFunction, callFunctionOrThrow } from './support/emulators';
import { getContext, hasObject, seedFileRecords } from './support/server-context';
import {
  createMetadata,
  describeContent,
  getUsage,
  putBytes,
  reserveUpload,
  transferFile,
  uploadFile,
} from './support/uploads';
import { createUser, signIn } from './support/users';

const ARTWORK = randomBytes(200);
const NOT_FOUND = { status: 404, body: { error: 'notFound' } };
const UPLOAD_INCOMPLETE = { status: 409, body: { error: 'uploadIncomplete' } };

let user;

beforeEach(async () => {
  user = await createUser({ isPremium: true });
});

async function fetchBytes(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

async function listKeyPages(pageSize?) {
  const pages = [];
  let cursor;
  do {
    const { files, nextCursor } = await callFunctionOrThrow(user, 'listCloud', {
      cursor,
      pageSize,
    });
    pages.push(files.map(({ key }) => key));
    cursor = nextCursor;
  } while (cursor);
  return pages;
}

describe('listCloud', () => {
  test('returns an uploaded file with its metadata', async () => {
    const { key, metadata } = await uploadFile(user, {
      artwork: ARTWORK,
      metadata: { fileName: '../夜の歌 50% <b>.flac' },
    });

    const { files } = await callFunctionOrThrow(user, 'listCloud');

    expect(files).toEqual([{ ...metadata, key, uploadedAt: expect.any(Number) }]);
  });

  test('returns the segments of a disc image', async () => {
    const { tags, replayGain } = createMetadata();
    const segments = [0, 588].map((startSample) => ({
      startSample,
      sampleCount: 588,
      tags,
      replayGain,
    }));
    await uploadFile(user, { metadata: { segments } });

    const { files } = await callFunctionOrThrow(user, 'listCloud');

    expect(files[0].segments).toEqual(segments);
  });

  test('omits an incomplete upload', async () => {
    await transferFile(user);

    expect(await listKeyPages()).toEqual([[]]);
  });

  test('omits a deleted file', async () => {
    const { key } = await uploadFile(user);

    await callFunctionOrThrow(user, 'deleteCloudFile', { key });

    expect(await listKeyPages()).toEqual([[]]);
  });

  test('omits another user’s file', async () => {
    await uploadFile(await createUser({ isPremium: true }));

    expect(await listKeyPages()).toEqual([[]]);
  });

  test('pages from newest to oldest, across equal upload times', async () => {
    await seedFileRecords(user, 4);

    expect(await listKeyPages(2)).toEqual([
      ['file3', 'file2'],
      ['file1', 'file0'],
    ]);
  });

  test('returns 5,000 files in five calls', async () => {
    await seedFileRecords(user, 5000);

    const pages = await listKeyPages();

    expect([pages.length, new Set(pages.flat()).size]).toEqual([5, 5000]);
  });
});

describe('completeUpload', () => {
  test('refuses an upload whose audio is missing', async () => {
    const { key } = await reserveUpload(user);

    expect(await callFunction(user, 'completeUpload', { key })).toMatchObject(UPLOAD_INCOMPLETE);
  });

  test('refuses an upload whose artwork is missing', async () => {
    const { key, audio, audioTarget } = await reserveUpload(user, { artwork: ARTWORK });

    await putBytes(audioTarget, audio);

    expect(await callFunction(user, 'completeUpload', { key })).toMatchObject(UPLOAD_INCOMPLETE);
  });

  test('refuses an object that is larger than its reservation', async () => {
    const { key } = await reserveUpload(user, { audio: randomBytes(1000) });
    const bytes = randomBytes(1001);
    const objectKey = `${user.userId}/${key}.audio`;
    const { objectStorage } = getContext();

    await putBytes(
      await objectStorage.createUploadTarget(objectKey, describeContent(bytes), 60_000),
      bytes,
    );

    const { body } = await callFunction(user, 'completeUpload', { key });
    expect(body.message).toMatch('must have 1000 bytes, found 1001');
  });

  test('refuses a cancelled upload whose bytes arrive afterwards', async () => {
    const { key, audio, audioTarget } = await reserveUpload(user);
    await callFunctionOrThrow(user, 'deleteCloudFile', { key });

    await putBytes(audioTarget, audio);

    expect(await callFunction(user, 'completeUpload', { key })).toMatchObject(NOT_FOUND);
  });

  test('counts a file once when it is repeated', async () => {
    const { key } = await uploadFile(user);

    const { usage } = await callFunctionOrThrow(user, 'completeUpload', { key });

    expect(usage).toMatchObject({ fileCount: 1, usedByteCount: 1000, reservedByteCount: 0 });
  });
});

describe('getDownloadUrl', () => {
  test('returns the URL of the audio', async () => {
    const { key, audio } = await uploadFile(user);

    const { url } = await callFunctionOrThrow(user, 'getDownloadUrl', { key });

    expect(await fetchBytes(url)).toEqual(audio);
  });

  test('returns the URL of the artwork', async () => {
    const { key } = await uploadFile(user, { artwork: ARTWORK });

    const { artworkUrl } = await callFunctionOrThrow(user, 'getDownloadUrl', { key });

    expect(await fetchBytes(artworkUrl)).toEqual(ARTWORK);
  });

  test('refuses an incomplete upload', async () => {
    const { key } = await transferFile(user);

    expect(await callFunction(user, 'getDownloadUrl', { key })).toMatchObject(NOT_FOUND);
  });
});

test.each(['audio', 'artwork'])('deleteCloudFile deletes the %s object', async (part) => {
  const { key } = await uploadFile(user, { artwork: ARTWORK });
  expect(await hasObject(user, key, part)).toBe(true);

  await callFunctionOrThrow(user, 'deleteCloudFile', { key });

  expect(await hasObject(user, key, part)).toBe(false);
});

test.each(['completeUpload', 'getDownloadUrl', 'deleteCloudFile'])(
  '%s refuses another user’s key',
  async (name) => {
    const { key } = await uploadFile(user);
    const otherUser = await createUser({ isPremium: true });

    expect(await callFunction(otherUser, name, { key })).toMatchObject(NOT_FOUND);
    expect(await getUsage(user)).toMatchObject({ fileCount: 1 });
  },
);

test.each(['getDownloadUrl', 'deleteCloudFile'])(
  '%s works for an owner who is no longer premium',
  async (name) => {
    const { key } = await uploadFile(user);

    await adminAuth.setCustomUserClaims(user.userId, null);

    expect((await callFunction(await signIn(user), name, { key })).status).toBe(200);
  },
);
