import { QueryClient } from '@tanstack/react-query';

import { createApeSourceFactory } from '@/services/ape/ape-source-factory';
import type { AppServices } from '@/services/app-services';
import { createAudioGraph } from '@/services/audio/audio-graph';
import { addDecodeErrors } from '@/services/audio/decode-errors';
import { createLibraryStorage } from '@/services/library/library-storage';
import { PlaybackCache } from '@/services/playback/playback-cache';
import { addStorageFullNotice, createNoticeStore } from '@/stores/notices/notice-store';
import type { StoreContext } from '@/stores/store-context';
import { createToastStore } from '@/stores/toast/toast-store';

export function createStoreContext(services: AppServices): StoreContext {
  const audioSourceFactory = addDecodeErrors(services.audioSourceFactory);
  const noticeStore = createNoticeStore();
  const logger = addStorageFullNotice(services.logger, noticeStore);
  const playbackCache = new PlaybackCache({ ...services, logger });
  return {
    ...services,
    audioGraph: createAudioGraph(services.audioOutput),
    audioSourceFactory: createApeSourceFactory({ ...services, audioSourceFactory, playbackCache }),
    libraryStorage: createLibraryStorage(services.database, services.fileStorage),
    logger,
    noticeStore,
    playbackCache,
    // Screens offer Retry and show their own offline states.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { retry: false, networkMode: 'always', structuralSharing: false },
      },
    }),
    toastStore: createToastStore(logger),
  };
}
