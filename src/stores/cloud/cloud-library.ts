import { CloudError } from '@/domain/cloud/cloud-error';
import { createEmitter, type Unsubscribe } from '@/services/async/emitter';
import { createTaskQueue } from '@/services/async/task-queue';
import {
  deleteOwnerRows,
  selectActiveUserId,
  selectHiddenTrackIds,
  selectMissingArtwork,
  updateActiveUserId,
} from '@/services/cloud/cloud-repository';
import { downloadArtwork } from '@/services/cloud/download-content';
import { linkCloudTracks } from '@/services/cloud/link-cloud-tracks';
import { deleteOtherOwnersJobs } from '@/services/cloud/transfer-repository';
import type { SqlExecutor } from '@/services/database/database';
import { invalidateLibraryQueries } from '@/stores/library/library-queries';
import type { PlayerStore } from '@/stores/player/player-store';
import type { StoreContext } from '@/stores/store-context';

type WriteRows = (transaction: SqlExecutor) => Promise<void>;

/** Applies changes in the cloud to the tracks, the queue and the screens. */
export interface CloudLibrary {
  /** Runs `writeRows`, then makes the tracks agree with the cloud files, in one transaction. */
  commitChange(writeRows?: WriteRows): Promise<void>;
  activateOwner(ownerId: string | null): Promise<void>;
  /** Deletes the account's listing, cloud tracks and downloads, and every cached stream. */
  deleteOwner(ownerId: string): Promise<void>;
  /** Works in the background. A cover that fails is requested again by the next call. */
  downloadCovers(ownerId: string, signal: AbortSignal): void;
  /** Reports the cloud tracks that commitChange deleted because their file is gone. */
  subscribeToDeletions(listener: (trackIds: string[]) => void): Unsubscribe;
}

export function createCloudLibrary(context: StoreContext, playerStore: PlayerStore): CloudLibrary {
  const { database, libraryStorage, logger, playbackCache, queryClient } = context;
  const deletionEmitter = createEmitter<string[]>();
  const enqueueOwnerChange = createTaskQueue();
  const enqueueCoverDownload = createTaskQueue();

  async function removeFromQueue(trackIds: string[]): Promise<void> {
    if (trackIds.length === 0) return;
    const trackIdSet = new Set<string | null>(trackIds);
    await playerStore.getState().removeItems(({ trackId }) => trackIdSet.has(trackId));
  }

  async function commitChange(writeRows?: WriteRows): Promise<void> {
    let deletedTrackIds: string[] = [];
    await libraryStorage.commitChange([], async (transaction) => {
      await writeRows?.(transaction);
      deletedTrackIds = await linkCloudTracks(transaction);
    });
    invalidateLibraryQueries(queryClient);
    if (deletedTrackIds.length > 0) deletionEmitter.emit(deletedTrackIds);
    await removeFromQueue(deletedTrackIds);
  }

  async function activateOwner(ownerId: string | null): Promise<void> {
    if ((await selectActiveUserId(database)) !== ownerId) {
      await commitChange(async (transaction) => {
        await updateActiveUserId(transaction, ownerId);
        await deleteOtherOwnersJobs(transaction, ownerId);
      });
    }
    await removeFromQueue(await selectHiddenTrackIds(database));
  }

  async function deleteOwner(ownerId: string): Promise<void> {
    let deletedTrackIds: string[] = [];
    await commitChange(async (transaction) => {
      deletedTrackIds = await deleteOwnerRows(transaction, ownerId);
    });
    await removeFromQueue(deletedTrackIds);
    await playbackCache.clearFiles();
  }

  async function downloadCovers(ownerId: string, signal: AbortSignal): Promise<void> {
    for (const missingArtwork of await selectMissingArtwork(database, ownerId)) {
      if (signal.aborted) return;
      try {
        await downloadArtwork(context, missingArtwork, signal);
        invalidateLibraryQueries(queryClient, 'track');
      } catch (error) {
        if (!(error instanceof CloudError)) throw error;
        const affectsOnlyThisCover = error.reason === 'notFound' || error.reason === 'damaged';
        if (!affectsOnlyThisCover) return;
      }
    }
  }

  return {
    commitChange,
    deleteOwner,
    subscribeToDeletions: deletionEmitter.subscribe,
    activateOwner: (ownerId) => enqueueOwnerChange(() => activateOwner(ownerId)),
    downloadCovers(ownerId, signal) {
      enqueueCoverDownload(() => downloadCovers(ownerId, signal)).catch(logger.logError);
    },
  };
}
