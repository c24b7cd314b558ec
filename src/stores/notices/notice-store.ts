import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Notice, STORAGE_FULL_NOTICE } from '@/domain/storage/notices';
import { isStorageFullError } from '@/domain/storage/storage-full';
import type { Logger } from '@/services/logging/logger';

/** Unlike a toast, a notice replaces no other and waits until the listener has seen it. */
export interface NoticeState {
  notices: readonly Notice[];
  /** Ignores a notice whose title has already been added since launch. */
  addNotice(notice: Notice): void;
  clearNotices(): void;
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  const addedTitles = new Set<string>();
  return createStore<NoticeState>((set, get) => ({
    notices: [],
    addNotice(notice) {
      if (addedTitles.has(notice.title)) return;
      addedTitles.add(notice.title);
      set({ notices: [...get().notices, notice] });
    },
    clearNotices: () => set({ notices: [] }),
  }));
}

/** Every failed write is logged, including those in the background, so the logger sees a full disk. */
export function addStorageFullNotice(logger: Logger, noticeStore: NoticeStore): Logger {
  return {
    ...logger,
    logError(error) {
      logger.logError(error);
      if (isStorageFullError(error)) noticeStore.getState().addNotice(STORAGE_FULL_NOTICE);
    },
  };
}
