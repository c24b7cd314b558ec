import { isDeviceMedia } from '@/domain/device-library/device-item';
import { createTaskQueue } from '@/services/async/task-queue';
import {
  type DetailScope,
  selectUntaggedTrackIds,
} from '@/services/device-library/device-track-repository';
import { readTrackDetails } from '@/services/device-library/read-track-details';
import { selectTrack } from '@/services/library/track-repository';
import { invalidateLibraryQueries, invalidateTrackQuery } from '@/stores/library/library-queries';
import type { PlayerStore } from '@/stores/player/player-store';
import type { StoreContext } from '@/stores/store-context';

/** New titles reorder the list, so it is refreshed after this many tracks and not after each. */
const REFRESH_TRACK_COUNT = 500;

/** Reads one file at a time, so that a row on screen waits for at most one background read. */
export interface DetailReader {
  /** Reads the tags and artwork of a track that is shown, unless `signal` aborts before its turn. */
  readShownTrack(trackId: string, signal?: AbortSignal): Promise<void>;
  /** Reads the tags that search and sorting still lack, until `signal` aborts or the app is hidden. */
  readRemainingTags(signal: AbortSignal, onProgress: (percent: number) => void): Promise<void>;
}

export function createDetailReader(context: StoreContext, playerStore: PlayerStore): DetailReader {
  const { appLifecycle, database, logger, queryClient } = context;
  const enqueueTask = createTaskQueue();
  /** A file that could not be opened is tried again at the next launch. */
  const failedIds = new Set<string>();

  function isCurrentTrack(trackId: string): boolean {
    const { currentMedia } = playerStore.getState();
    return isDeviceMedia(currentMedia) && currentMedia.track.id === trackId;
  }

  async function updateCurrentMedia(trackId: string): Promise<void> {
    const track = await selectTrack(database, trackId);
    if (track && isCurrentTrack(trackId)) {
      playerStore.setState({ currentMedia: { kind: 'track', track } });
    }
  }

  async function readTrack(trackId: string, scope: DetailScope): Promise<void> {
    if (failedIds.has(trackId)) return;
    try {
      if (!(await readTrackDetails(context, trackId, scope))) return;
      invalidateTrackQuery(queryClient, trackId);
      if (isCurrentTrack(trackId)) await updateCurrentMedia(trackId);
    } catch (error) {
      failedIds.add(trackId);
      logger.logError(error);
    }
  }

  return {
    readShownTrack: (trackId, signal) =>
      enqueueTask(async () => {
        if (!signal?.aborted) await readTrack(trackId, 'tagsAndArtwork');
      }),

    async readRemainingTags(signal, onProgress) {
      const trackIds = (await selectUntaggedTrackIds(database)).filter((id) => !failedIds.has(id));
      let readCount = 0;
      for (const trackId of trackIds) {
        if (signal.aborted || !appLifecycle.isForeground()) break;
        onProgress(Math.floor((readCount / trackIds.length) * 100));
        await enqueueTask(() => readTrack(trackId, 'tags'));
        readCount++;
        if (readCount % REFRESH_TRACK_COUNT === 0) invalidateLibraryQueries(queryClient);
      }
      if (readCount > 0) invalidateLibraryQueries(queryClient);
    },
  };
}
