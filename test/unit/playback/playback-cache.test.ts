import { once } from 'node:events';

import { flushPromises } from '@test/fakeScheduler';

import { createCache } from './create-cache';

const FILE_BYTE_COUNT = 100;

/** `finishWrite` receives the signal, and decides when and how the write settles. */
async function acquireFile({ cacheStorage, playbackCache }, key, finishWrite = (_signal) => {}) {
  const writeFile = jest.fn(async (path, { signal }) => {
    await cacheStorage.writeFile(path, new Uint8Array(FILE_BYTE_COUNT));
    await finishWrite(signal);
  });
  const file = playbackCache.acquireFile({ key, extension: 'mp3', writeFile });
  await flushPromises();
  return { ...file, writeFile };
}

async function playFiles(cache, keys) {
  for (const key of keys) {
    (await acquireFile(cache, key)).release();
    await cache.scheduler.advanceTime(1000);
  }
}

function waitForAbort(signal) {
  return once(signal, 'abort');
}

async function listCompletePaths({ cacheStorage }) {
  return (await cacheStorage.listFiles('playback')).map(({ path }) => path);
}

test('a complete file is not written again', async () => {
  const cache = createCache();
  (await acquireFile(cache, 'a')).release();

  const { writeFile } = await acquireFile(cache, 'a');

  expect(writeFile).not.toHaveBeenCalled();
});

test('a second reader shares the write in progress', async () => {
  const cache = createCache();
  await acquireFile(cache, 'a', waitForAbort);

  const { writeFile } = await acquireFile(cache, 'a');

  expect(writeFile).not.toHaveBeenCalled();
});

test('a write continues while one of its readers remains', async () => {
  const cache = createCache();
  const firstFile = await acquireFile(cache, 'a', waitForAbort);
  const secondFile = await acquireFile(cache, 'a');

  firstFile.release();
  await flushPromises();

  expect(secondFile.getState().status).toBe('writing');
});

test('a failed write is not shared', async () => {
  const cache = createCache();
  await acquireFile(cache, 'a', () => Promise.reject(new Error('The connection was reset')));

  expect((await acquireFile(cache, 'a')).getState().status).toBe('complete');
});

test('an incomplete file is deleted when it is released', async () => {
  const cache = createCache();

  (await acquireFile(cache, 'a', waitForAbort)).release();
  await flushPromises();

  expect(await cache.playbackCache.getByteCount()).toBe(0);
});

test('a file with no key is deleted when it is released', async () => {
  const cache = createCache();

  await playFiles(cache, [null]);

  expect(await cache.playbackCache.getByteCount()).toBe(0);
});

test('the least recently used file is deleted when the limit is exceeded', async () => {
  const cache = createCache(2 * FILE_BYTE_COUNT);

  await playFiles(cache, ['a', 'b', 'a', 'c']);

  expect(await listCompletePaths(cache)).toEqual(['playback/a.mp3', 'playback/c.mp3']);
});

test('clearing keeps only the complete file that is in use', async () => {
  const cache = createCache();
  await playFiles(cache, ['a', 'b']);
  await acquireFile(cache, 'a');

  await cache.playbackCache.clearFiles();

  expect(await listCompletePaths(cache)).toEqual(['playback/a.mp3']);
});

test('clearing keeps a file that is being written', async () => {
  const cache = createCache();
  await acquireFile(cache, 'a', waitForAbort);

  await cache.playbackCache.clearFiles();

  expect(await cache.playbackCache.getByteCount()).toBe(FILE_BYTE_COUNT);
});

test('trimming deletes a partial file that an earlier process left', async () => {
  const { cacheStorage, playbackCache } = createCache();
  await cacheStorage.writeFile('playback-partial/abandoned.wav', new Uint8Array(1));

  await playbackCache.trimFiles();

  expect(await playbackCache.getByteCount()).toBe(0);
});
