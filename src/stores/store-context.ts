import type { QueryClient } from '@tanstack/react-query';

import type { AppServices } from '@/services/app-services';
import type { AudioGraph } from '@/services/audio/audio-graph';
import type { LibraryStorage } from '@/services/library/library-storage';
import type { PlaybackCache } from '@/services/playback/playback-cache';

import type { NoticeStore } from './notices/notice-store';
import type { ToastStore } from './toast/toast-store';

/** The first parameter of a store factory: the services, and the objects that all stores share. */
export interface StoreContext extends AppServices {
  audioGraph: AudioGraph;
  libraryStorage: LibraryStorage;
  noticeStore: NoticeStore;
  playbackCache: PlaybackCache;
  queryClient: QueryClient;
  toastStore: ToastStore;
}
