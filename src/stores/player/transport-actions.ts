import {
  getCurrentItem,
  getNextIndex,
  getPreviousIndex,
  type RepeatMode,
} from '@/domain/queue/queue';

import type { PlaybackController } from './playback-controller';
import { isPlaybackActive, type PlayerStateAccess } from './player-state';

const RESTART_THRESHOLD_MS = 3000;

const NEXT_REPEAT_MODES: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' };

export interface TransportActions extends Pick<PlaybackController, 'play' | 'pause' | 'seekTo'> {
  togglePlayback(): Promise<void>;
  skipToIndex(index: number): Promise<void>;
  /** Does nothing at the end of a queue that does not repeat. */
  skipToNext(): Promise<void>;
  /** Restarts the current track instead if more than 3 s of it have played. */
  skipToPrevious(): Promise<void>;
  cycleRepeatMode(): void;
}

export function createTransportActions(
  controller: PlaybackController,
  { getState, positionStore }: PlayerStateAccess,
): TransportActions {
  const { play, pause, seekTo } = controller;

  async function skipToIndex(currentIndex: number): Promise<void> {
    if (getState().items[currentIndex])
      await controller.loadItem({ currentIndex }, { shouldPlay: true });
  }

  return {
    play,
    pause,
    seekTo,
    skipToIndex,
    togglePlayback: async () => (isPlaybackActive(getState()) ? pause() : play()),

    async skipToNext() {
      const state = getState();
      const nextIndex = getNextIndex(state, state.repeat);
      if (nextIndex !== null) await skipToIndex(nextIndex);
    },

    async skipToPrevious() {
      const state = getState();
      const previousIndex = getPreviousIndex(state, state.repeat);
      const isTrack = Boolean(getCurrentItem(state)?.trackId);
      const shouldRestart = isTrack && positionStore.getState().positionMs > RESTART_THRESHOLD_MS;
      if (shouldRestart || previousIndex === null) seekTo(0);
      else await skipToIndex(previousIndex);
    },

    cycleRepeatMode: () => controller.applyEdit({ repeat: NEXT_REPEAT_MODES[getState().repeat] }),
  };
}
