import { fetch } from 'expo/fetch';
import { File } from 'expo-file-system';
import { requireNativeModule } from 'expo-modules-core';

import { createExpoFileTransfer } from '@/services/cloud/expo-file-transfer';
import { createFakeScheduler, flushPromises } from '@test/fakeScheduler';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
// expo-file-system's own JavaScript runs on the in-memory native module that the package ships.
jest.mock('expo-modules-core', () => {
  class SharedObject {
    addListener = () => ({ remove() {} });
  }
  globalThis.expo = { SharedObject };
  const nativeModule = jest.requireActual(
    '../../../node_modules/expo-file-system/mocks/FileSystem',
  );
  return { requireNativeModule: () => nativeModule };
});

const { FileSystemDownloadTask, FileSystemUploadTask } = requireNativeModule('FileSystem');
const TARGET = { url: 'https://storage.invalid/a', headers: { 'Content-MD5': 'hash' } };

const fileTransfer = createExpoFileTransfer({
  cacheStorage: { getUri: (path) => `file:///mock/cache/${path}` },
  fileStorage: { getUri: (path) => `file:///mock/document/${path}` },
  scheduler: createFakeScheduler(),
});

test('an upload is a binary PUT of the file, with the signed headers', async () => {
  const startTask = jest.spyOn(FileSystemUploadTask.prototype, 'start');

  await fileTransfer.uploadFile('a.flac', TARGET, {});

  const [url, file, options] = startTask.mock.lastCall;
  expect([url, file.uri]).toEqual([TARGET.url, 'file:///mock/document/a.flac']);
  expect(options).toMatchObject({ httpMethod: 'PUT', uploadType: 0, headers: TARGET.headers });
});

test('an upload that the storage refuses is an error', async () => {
  jest.spyOn(FileSystemUploadTask.prototype, 'start').mockResolvedValueOnce({ status: 403 });

  await expect(fileTransfer.uploadFile('a.flac', TARGET, {})).rejects.toMatchObject({
    reason: 'server',
  });
});

test('a download goes to a directory that exists', async () => {
  const startTask = jest.spyOn(FileSystemDownloadTask.prototype, 'start');

  await fileTransfer.downloadFile(TARGET.url, 'staging/a', {});

  const [, file] = startTask.mock.lastCall;
  expect(file.uri).toBe('file:///mock/document/staging/a');
  expect(file.parentDirectory.exists).toBe(true);
});

test('a cancelled download rejects although its native task never settles', async () => {
  jest.spyOn(FileSystemDownloadTask.prototype, 'start').mockReturnValueOnce(new Promise(() => {}));
  const controller = new AbortController();
  const onError = jest.fn();
  fileTransfer.downloadFile(TARGET.url, 'staging/a', { signal: controller.signal }).catch(onError);

  controller.abort();
  await flushPromises();

  expect(onError).toHaveBeenCalled();
});

test('a stream reports each chunk after it is in the file', async () => {
  const file = new File('file:///mock/cache/a.flac');
  file.create();
  const body = ReadableStream.from([Buffer.from('dusk'), Buffer.from('dial')]);
  fetch.mockResolvedValue({ status: 200, body });
  const contents = [];

  await fileTransfer.streamFile(TARGET.url, 'a.flac', {
    onProgress: () => contents.push(file.textSync()),
  });

  expect(contents).toEqual(['dusk', 'duskdial']);
});
