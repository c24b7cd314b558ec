import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Media } from '@/domain/media';
import type { PlaybackFailureReason } from '@/domain/playback/playback-error';
import { EMPTY_QUEUE, getNextIndex, type Queue, type RepeatMode } from '@/domain/queue/queue';

/** `loading` lasts from a command to play until audio flows, and returns while a source stalls. */
export type PlayerStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'error';

export interface PlayerFailure {
  reason: PlaybackFailureReason;
  /** In the listener's words. */
  message: string;
}

export interface PlayerState extends Queue {
  status: PlayerStatus;
  repeat: RepeatMode;
  /** The current item's track or station. It follows `currentIndex` after one database read. */
  currentMedia: Media | null;
  /** The song that the current station announces. */
  streamTitle: string | null;
  /** Set while `status` is `error`. */
  failure: PlayerFailure | null;
}

/** Separate from PlayerState, so that its four updates a second reach only what displays it. */
export interface PositionState {
  positionMs: number;
}

export type PositionStore = StoreApi<PositionState>;

export interface PlayerStateAccess {
  getState(): PlayerState;
  setState(changes: Partial<PlayerState>): void;
  subscribe(listener: () => void): void;
  positionStore: PositionStore;
}

export const INITIAL_PLAYER_STATE: PlayerState = {
  ...EMPTY_QUEUE,
  status: 'idle',
  repeat: 'off',
  currentMedia: null,
  streamTitle: null,
  failure: null,
};

/** True from a command to play until a pause, the end of the queue or a failure. */
export function isPlaybackActive({ status }: Pick<PlayerState, 'status'>): boolean {
  return status === 'loading' || status === 'playing';
}

export function hasNextItem(state: PlayerState): boolean {
  return getNextIndex(state, state.repeat) !== null;
}

export function createPositionStore(): PositionStore {
  return createStore<PositionState>(() => ({ positionMs: 0 }));
}
