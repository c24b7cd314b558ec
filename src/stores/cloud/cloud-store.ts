import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  CloudError,
  getCloudFailureMessage,
  getCloudFailureReason,
} from '@/domain/cloud/cloud-error';
import { createTaskQueue } from '@/services/async/task-queue';
import {
  deleteCloudFile,
  insertCloudFiles,
  replaceCloudFiles,
  unmarkDownloaded,
} from '@/services/cloud/cloud-repository';
import type { PlayerStore } from '@/stores/player/player-store';
import type { StoreContext } from '@/stores/store-context';
import type { CloudUsage, CompleteUploadResponse } from '@functions/api-types';

import { type CloudLibrary, createCloudLibrary } from './cloud-library';

export interface CloudState extends Pick<CloudLibrary, 'subscribeToDeletions'> {
  /** The account whose cloud tracks the database shows. It follows a sign-in by one transaction. */
  ownerId: string | null;
  /** Null until the server has answered. */
  usage: CloudUsage | null;
  isRefreshing: boolean;
  /** Why the latest refresh failed, in the listener's words. */
  failureMessage: string | null;
  /** Shows the cloud tracks of `ownerId`, and takes those of other accounts out of the queue. */
  setOwner(ownerId: string | null): Promise<void>;
  /** Replaces the stored listing with the server's. A failure keeps the stored one. */
  refreshFiles(): Promise<void>;
  recordUpload(ownerId: string, upload: CompleteUploadResponse): Promise<void>;
  /** Keeps the track if this phone has its file. */
  deleteFile(key: string): Promise<void>;
  removeDownload(trackId: string): Promise<void>;
  /** Gives each cloud file whose local track was deleted a cloud track. */
  relinkTracks(): Promise<void>;
  deleteOwnerData(ownerId: string): Promise<void>;
}

export type CloudStore = StoreApi<CloudState>;

const SIGNED_OUT_STATE = { ownerId: null, usage: null, isRefreshing: false, failureMessage: null };

export function createCloudStore(context: StoreContext, playerStore: PlayerStore): CloudStore {
  const { logger, mediaStore } = context;
  const { showError, showToast } = context.toastStore.getState();
  const { activateOwner, commitChange, deleteOwner, downloadCovers, subscribeToDeletions } =
    createCloudLibrary(context, playerStore);
  // A listing that was requested before an upload or a deletion must be saved before it.
  const enqueueTask = createTaskQueue();
  let sessionController = new AbortController();

  function reportFailure(error: unknown): string {
    if (!(error instanceof CloudError)) logger.logError(error);
    return getCloudFailureMessage(error);
  }

  return createStore<CloudState>((set, get) => {
    async function saveListing(ownerId: string, signal: AbortSignal): Promise<CloudUsage> {
      const { files, usage } = await mediaStore.list(signal);
      if (!signal.aborted) {
        await commitChange((transaction) => replaceCloudFiles(transaction, ownerId, files));
      }
      return usage;
    }

    async function deleteRemoteFile(key: string): Promise<void> {
      const { signal } = sessionController;
      try {
        const usage = await mediaStore.deleteFile(key);
        if (!signal.aborted) set({ usage });
      } catch (error) {
        if (getCloudFailureReason(error) !== 'notFound') throw error;
      }
    }

    return {
      ...SIGNED_OUT_STATE,
      subscribeToDeletions,

      async setOwner(ownerId) {
        sessionController.abort();
        sessionController = new AbortController();
        const { signal } = sessionController;
        set(SIGNED_OUT_STATE);
        await activateOwner(ownerId);
        if (!signal.aborted) set({ ownerId });
      },

      async refreshFiles() {
        const { ownerId, isRefreshing } = get();
        if (ownerId === null || isRefreshing) return;
        const { signal } = sessionController;
        set({ isRefreshing: true });
        try {
          const usage = await enqueueTask(() => saveListing(ownerId, signal));
          if (signal.aborted) return;
          set({ usage, isRefreshing: false, failureMessage: null });
          downloadCovers(ownerId, signal);
        } catch (error) {
          if (!signal.aborted) set({ isRefreshing: false, failureMessage: reportFailure(error) });
        }
      },

      recordUpload: (ownerId, { file, usage }) =>
        enqueueTask(async () => {
          await commitChange((transaction) => insertCloudFiles(transaction, ownerId, [file]));
          if (get().ownerId === ownerId) set({ usage });
        }),

      async deleteFile(key) {
        try {
          await enqueueTask(async () => {
            await deleteRemoteFile(key);
            await commitChange((transaction) => deleteCloudFile(transaction, key));
          });
          showToast('Deleted from your cloud');
        } catch (error) {
          showError(`Couldn’t delete it from your cloud. ${reportFailure(error)}`);
        }
      },

      removeDownload: (trackId) =>
        commitChange((transaction) => unmarkDownloaded(transaction, trackId)).then(
          () => showToast('Download removed'),
          (error: unknown) => showError('The download couldn’t be removed. Try again.', error),
        ),

      async relinkTracks() {
        const { ownerId } = get();
        if (ownerId === null) return;
        const { signal } = sessionController;
        await commitChange();
        downloadCovers(ownerId, signal);
      },

      deleteOwnerData: (ownerId) => enqueueTask(() => deleteOwner(ownerId)),
    };
  });
}
