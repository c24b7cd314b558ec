import { PlaybackCache } from '@/services/playback/playback-cache';
import { createNodeFileStorage } from '@dev/node/node-file-storage';
import { createFakeScheduler } from '@test/fakeScheduler';
import { createTemporaryDirectory } from '@test/support/temporary-directory';

export function createCache(maxByteCount?: number) {
  const services = {
    cacheStorage: createNodeFileStorage(createTemporaryDirectory()),
    scheduler: createFakeScheduler(),
    logger: {
      logError(error: unknown) {
        throw error;
      },
    },
  };
  return { ...services, playbackCache: new PlaybackCache(services, maxByteCount) };
}
