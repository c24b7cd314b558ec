import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Media } from '@/domain/media';
import type { PlaybackFailureReason } from '@/domain/playback/playback-error';
import { EMPTY_QUEUE, getNextIndex, type Queue, type RepeatMode } from '@/domain/queue/queue';
import type { PlayerSnapshot } from '@/services/queue/queue-repository';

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
  /** The listener's queue, while the alarm's queue replaces it. */
  suspendedQueue: PlayerSnapshot | null;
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
  suspendedQueue: null,
};

/** True from a command to play until a pause, the end of the queue or a failure. */
export function isPlaybackActive({ status }: Pick<PlayerState, 'status'>): boolean {
  return status === 'loading' || status === 'playing';
}

export function isAlarmQueue({ suspendedQueue }: PlayerState): boolean {
  return suspendedQueue !== null;
}

/** Returns the listener's queue and position, also while the alarm's queue replaces them. */
export function getListenerSnapshot({
  getState,
  positionStore,
}: PlayerStateAccess): PlayerSnapshot {
  const { suspendedQueue, items, currentIndex, shuffle, shuffleSeed, nextItemId, repeat } =
    getState();
  const { positionMs } = positionStore.getState();
  return (
    suspendedQueue ?? { items, currentIndex, shuffle, shuffleSeed, nextItemId, repeat, positionMs }
  );
}

export function hasNextItem(state: PlayerState): boolean {
  return getNextIndex(state, state.repeat) !== null;
}

export function createPositionStore(): PositionStore {
  return createStore<PositionState>(() => ({ positionMs: 0 }));
}
