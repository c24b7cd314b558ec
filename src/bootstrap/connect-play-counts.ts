import { getPlayThresholdMs } from '@/domain/library/play-count';
import { getCurrentItem } from '@/domain/queue/queue';
import type { AppStores } from '@/stores/app-stores';

// The position is reported four times a second, so a longer step is a seek.
const MAX_PLAYBACK_STEP_MS = 2000;

/** Counts a play, for "Most played", once enough of the current track has been heard. */
export function connectPlayCounts({ libraryStore, playerStore, positionStore }: AppStores): void {
  let itemId: number | undefined;
  let listenedMs = 0;

  positionStore.subscribe(({ positionMs }, previousPosition) => {
    const state = playerStore.getState();
    const currentItemId = getCurrentItem(state)?.id;
    if (currentItemId !== itemId || positionMs === 0) listenedMs = 0;
    itemId = currentItemId;

    const stepMs = positionMs - previousPosition.positionMs;
    const isPlaybackStep =
      state.status === 'playing' && stepMs > 0 && stepMs <= MAX_PLAYBACK_STEP_MS;
    if (!isPlaybackStep || state.currentMedia?.kind !== 'track') return;

    const { track } = state.currentMedia;
    const remainingMs = getPlayThresholdMs(track.durationMs) - listenedMs;
    listenedMs += stepMs;
    if (remainingMs > 0 && stepMs >= remainingMs) void libraryStore.getState().recordPlay(track.id);
  });
}
