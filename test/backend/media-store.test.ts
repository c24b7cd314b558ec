// The contract of MediaStore, for the HTTP implementation on the emulators and for the fake.
import { randomBytes } from 'node:crypto';

import { createHttpBackendClient } from '@/services/backend/http-backend-client';
import { createHttpMediaStore } from '@/services/cloud/http-media-store';
import { createFakeMediaStore } from '@dev/fakeMediaStore';
import { createNodeFileStorage } from '@dev/node/node-file-storage';
import { createNodeFileTransfer } from '@dev/node/node-file-transfer';
import { createFakeScheduler } from '@test/fakeScheduler';
import { createTemporaryDirectory } from '@test/support/temporary-directory';

import { FUNCTIONS_URL } from './support/emulators';
import { createMetadata, describeContent } from './support/uploads';
import { createUser } from './support/users';

const fileStorage = createNodeFileStorage(createTemporaryDirectory());
const scheduler = createFakeScheduler();
const fileTransfer = createNodeFileTransfer({ fileStorage, cacheStorage: fileStorage, scheduler });
const cloud = {
  directory: createNodeFileStorage(createTemporaryDirectory()),
  filesByUserId: new Map(),
};
const httpClient = createHttpBackendClient(FUNCTIONS_URL);

/** Requests one file per page, so that two files are enough to need a second page. */
const backendClient = {
  callFunction: (request) =>
    httpClient.callFunction(
      request.functionName === 'listCloud'
        ? { ...request, body: { ...request.body, pageSize: 1 } }
        : request,
    ),
};

const IMPLEMENTATIONS = {
  HTTP: (authService) => createHttpMediaStore({ authService, backendClient }, fileTransfer),
  fake: (authService) => createFakeMediaStore({ authService, fileStorage, scheduler }, cloud),
};

async function writeRandomFile(byteCount) {
  const bytes = randomBytes(byteCount);
  const content = describeContent(bytes);
  await fileStorage.writeFile(content.contentHash, bytes);
  return content;
}

async function createUploadFile(overrides = {}) {
  const audio = await writeRandomFile(300_000);
  const artwork = await writeRandomFile(1000);
  const metadata = createMetadata({
    ...audio,
    artwork: { ...artwork, extension: 'jpg' },
    ...overrides,
  });
  return { path: audio.contentHash, artworkPath: artwork.contentHash, metadata };
}

async function uploadNewFile(mediaStore, overrides = {}) {
  return (await mediaStore.upload('track', await createUploadFile(overrides), () => {})).file;
}

describe.each(Object.entries(IMPLEMENTATIONS))('the %s media store', (_name, createMediaStore) => {
  async function createStoreForNewUser({ isPremium = true } = {}) {
    const { idToken, claims } = await createUser({ isPremium });
    return createMediaStore({ getToken: async () => ({ idToken, claims }) });
  }

  test('lists every upload, newest first, with the usage', async () => {
    const mediaStore = await createStoreForNewUser();
    const firstFile = await uploadNewFile(mediaStore);
    const secondFile = await uploadNewFile(mediaStore);

    expect(await mediaStore.list()).toMatchObject({
      files: [secondFile, firstFile],
      usage: { fileCount: 2, usedByteCount: 602_000, quotaByteCount: 20_000_000_000 },
    });
  });

  test('reports the progress of an upload up to the size of the file', async () => {
    const mediaStore = await createStoreForNewUser();
    const onProgress = jest.fn();

    await mediaStore.upload('track', await createUploadFile(), onProgress);

    expect(onProgress.mock.calls.length).toBeGreaterThan(1);
    expect(onProgress).toHaveBeenLastCalledWith(300_000);
  });

  test('stores the same content once', async () => {
    const mediaStore = await createStoreForNewUser();
    const uploadFile = await createUploadFile();
    const firstUpload = await mediaStore.upload('track', uploadFile, () => {});

    expect(await mediaStore.upload('track', uploadFile, () => {})).toEqual(firstUpload);
  });

  test('stores nothing of a cancelled upload', async () => {
    const mediaStore = await createStoreForNewUser();
    const controller = new AbortController();

    const upload = mediaStore.upload(
      'track',
      await createUploadFile(),
      () => controller.abort(),
      controller.signal,
    );

    await expect(upload).rejects.toMatchObject({ name: 'CloudError' });
    expect((await mediaStore.list()).files).toEqual([]);
  });

  test.each(['audio', 'artwork'])('downloads the uploaded %s', async (content) => {
    const mediaStore = await createStoreForNewUser();
    const file = await uploadNewFile(mediaStore);
    const { contentHash } = content === 'audio' ? file : file.artwork;

    await mediaStore.download(file.key, { content, path: 'downloads/copy' });

    expect(await fileStorage.hashFile('downloads/copy')).toBe(contentHash);
  });

  test('gives a URL that streams the uploaded bytes', async () => {
    const mediaStore = await createStoreForNewUser();
    const { key, contentHash } = await uploadNewFile(mediaStore);

    await fileTransfer.streamFile(await mediaStore.getStreamUrl(key), key, {});

    expect(await fileStorage.hashFile(key)).toBe(contentHash);
  });

  test('forgets a deleted file', async () => {
    const mediaStore = await createStoreForNewUser();
    const { key } = await uploadNewFile(mediaStore);

    expect(await mediaStore.deleteFile(key)).toMatchObject({ fileCount: 0, usedByteCount: 0 });
    await expect(mediaStore.getStreamUrl(key)).rejects.toMatchObject({ reason: 'notFound' });
  });

  test('refuses a free user’s upload', async () => {
    const mediaStore = await createStoreForNewUser({ isPremium: false });

    await expect(uploadNewFile(mediaStore)).rejects.toMatchObject({ reason: 'premiumRequired' });
  });

  test('refuses a file over 500 MB', async () => {
    const upload = uploadNewFile(await createStoreForNewUser(), { byteCount: 500_000_001 });

    await expect(upload).rejects.toMatchObject({ reason: 'fileTooLarge' });
  });

  test('refuses another user’s key', async () => {
    const { key } = await uploadNewFile(await createStoreForNewUser());
    const otherStore = await createStoreForNewUser();

    await expect(otherStore.getStreamUrl(key)).rejects.toMatchObject({ reason: 'notFound' });
  });
});

test('a cancelled upload keeps the same file that another phone has completed', async () => {
  const { idToken, claims } = await createUser({ isPremium: true });
  const authService = { getToken: async () => ({ idToken, claims }) };
  const otherPhone = IMPLEMENTATIONS.HTTP(authService);
  const file = await createUploadFile();
  const controller = new AbortController();
  const slowTransfer = {
    async uploadFile() {
      await otherPhone.upload('track', file, () => {});
      controller.abort();
      throw new Error('The upload was aborted');
    },
  };
  const phone = createHttpMediaStore({ authService, backendClient }, slowTransfer);

  await Promise.allSettled([phone.upload('track', file, () => {}, controller.signal)]);

  expect((await otherPhone.list()).files).toHaveLength(1);
});
