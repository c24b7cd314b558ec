import { shallow } from 'zustand/vanilla/shallow';

import type { Media } from '@/domain/media';
import { chooseTransition } from '@/domain/playback/transition';
import { getAutoAdvanceIndex, type QueueItem } from '@/domain/queue/queue';
import type { AudioEngine } from '@/services/audio/audio-engine';
import { selectMedia } from '@/services/queue/queue-repository';

import type { PlayerDependencies } from './player-dependencies';
import { isAlarmQueue, type PlayerStateAccess } from './player-state';

export interface PreloadedItem {
  itemId: number;
  media: Media;
}

/** Keeps the engine's next playable equal to the item that follows in the queue. */
export interface NextItemPreloader {
  /** Call after any change to the queue, the repeat mode or the settings. */
  updateNextItem(): void;
  /** Returns the item that the engine was given, and forgets it. */
  takePreloadedItem(): PreloadedItem | null;
}

export function createNextItemPreloader(
  { context, settingsStore, createPlayable }: PlayerDependencies,
  { getState }: PlayerStateAccess,
  engine: AudioEngine,
): NextItemPreloader {
  let latestInputs: unknown[] = [];
  let preloadedItem: PreloadedItem | null = null;

  async function preloadItem(item: QueueItem, inputs: unknown[]): Promise<void> {
    const media = await selectMedia(context.database, item);
    const { currentMedia } = getState();
    if (inputs !== latestInputs || !media || !currentMedia) return;
    const transition = chooseTransition(currentMedia, media, settingsStore.getState());
    if (!transition) return;
    preloadedItem = { itemId: item.id, media };
    const playable = createPlayable(media, { shouldRetry: !isAlarmQueue(getState()) });
    engine.setNext({ playable, transition });
  }

  return {
    updateNextItem() {
      if (!engine.hasSource()) return;
      const state = getState();
      const nextIndex = getAutoAdvanceIndex(state, state.repeat);
      const nextItem = nextIndex === null ? undefined : state.items[nextIndex];
      const inputs = [nextItem?.id, settingsStore.getState()];
      if (shallow(inputs, latestInputs)) return;

      latestInputs = inputs;
      preloadedItem = null;
      engine.setNext(null);
      if (nextItem) preloadItem(nextItem, inputs).catch(context.logger.logError);
    },
    takePreloadedItem() {
      const item = preloadedItem;
      latestInputs = [];
      preloadedItem = null;
      return item;
    },
  };
}
