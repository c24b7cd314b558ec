import clamp from 'lodash/clamp';

import { getMediaDurationMs } from '@/domain/media';
import { PlaybackError } from '@/domain/playback/playback-error';
import { getAutoAdvanceIndex, getCurrentItem } from '@/domain/queue/queue';
import { AudioEngine, type EngineEvent } from '@/services/audio/audio-engine';
import { selectMedia } from '@/services/queue/queue-repository';

import { createFailurePolicy } from './failure-policy';
import { createNextItemPreloader } from './next-item-preloader';
import type { PlayerDependencies } from './player-dependencies';
import {
  isAlarmQueue,
  isPlaybackActive,
  type PlayerState,
  type PlayerStateAccess,
} from './player-state';

/** The Vorbis decoder ignores a seek beyond its last sample, where a rounded duration may lie. */
const SEEK_END_MARGIN_MS = 100;

export interface LoadItemOptions {
  shouldPlay: boolean;
  positionMs?: number;
}

/** The only object that commands the engine. Its promises never reject. */
export interface PlaybackController {
  /** Applies `changes`, then loads whichever item is current. Resolves before audio starts. */
  loadItem(changes: Partial<PlayerState>, options: LoadItemOptions): Promise<void>;
  /** Applies `changes` that keep the current item, without interrupting it. */
  applyEdit(changes: Partial<PlayerState>): void;
  play(): Promise<void>;
  pause(): void;
  seekTo(positionMs: number): void;
}

export function createPlaybackController(
  dependencies: PlayerDependencies,
  access: PlayerStateAccess,
): PlaybackController {
  const { context, settingsStore, createPlayable } = dependencies;
  const { getState, setState, positionStore } = access;
  const engine = new AudioEngine(context.audioGraph, handleEngineEvent);
  const preloader = createNextItemPreloader(dependencies, access, engine);
  const failurePolicy = createFailurePolicy(context, access);
  let latestLoadId = 0;

  settingsStore.subscribe(preloader.updateNextItem);
  settingsStore.subscribe(() => engine.updateGains());

  async function loadItem(
    changes: Partial<PlayerState>,
    { shouldPlay, positionMs = 0 }: LoadItemOptions,
  ): Promise<void> {
    const loadId = ++latestLoadId;
    engine.stop();
    preloader.takePreloadedItem();
    const item = getCurrentItem({ ...getState(), ...changes });
    const resetChanges = { ...changes, failure: null, streamTitle: null };
    if (item) setState({ ...resetChanges, status: shouldPlay ? 'loading' : 'paused' });
    else setState({ ...resetChanges, status: 'idle', currentMedia: null });
    positionStore.setState({ positionMs });
    if (!item) return;

    const currentMedia = await selectMedia(context.database, item).catch((error: unknown) => {
      context.logger.logError(error);
      return null;
    });
    if (loadId !== latestLoadId) return;
    setState({ currentMedia });
    if (!isPlaybackActive(getState())) return;
    if (!currentMedia)
      return handleFailure(new PlaybackError('missing', `No media for item.id ${item.id}`));
    const playable = createPlayable(currentMedia, { shouldRetry: !isAlarmQueue(getState()) });
    engine.play(playable, positionStore.getState().positionMs / 1000);
    preloader.updateNextItem();
  }

  function handleEngineEvent(event: EngineEvent): void {
    switch (event.type) {
      case 'position':
        positionStore.setState({ positionMs: Math.round(event.positionSec * 1000) });
        failurePolicy.recordAudio();
        if (getState().status === 'loading') setState({ status: 'playing' });
        return;
      case 'buffering':
        return setState({ status: 'loading' });
      case 'streamTitle':
        return setState({ streamTitle: event.title });
      case 'advanced':
        return handleAdvance();
      case 'ended':
        return handleEnd();
      case 'failed':
        return handleFailure(event.error);
    }
  }

  function handleAdvance(): void {
    const preloadedItem = preloader.takePreloadedItem();
    if (!preloadedItem) throw new Error('The engine advanced, but no item was preloaded');
    failurePolicy.resetCounts();
    const currentIndex = getState().items.findIndex(({ id }) => id === preloadedItem.itemId);
    setState({ currentIndex, currentMedia: preloadedItem.media });
    positionStore.setState({ positionMs: 0 });
    preloader.updateNextItem();
  }

  function handleEnd(): void {
    failurePolicy.resetCounts();
    const state = getState();
    const nextIndex = getAutoAdvanceIndex(state, state.repeat);
    const shouldPlay = nextIndex !== null && isPlaybackActive(state);
    // A finished queue waits at its first item, so that Play starts it again.
    void loadItem({ currentIndex: nextIndex ?? 0 }, { shouldPlay });
  }

  function handleFailure(error: PlaybackError): void {
    const response = failurePolicy.recordFailure(error);
    if (response.action === 'skip') {
      void loadItem({ currentIndex: response.index }, { shouldPlay: isPlaybackActive(getState()) });
    } else {
      setState({ status: 'error', failure: { reason: error.reason, message: response.message } });
    }
  }

  function isStationCurrent(): boolean {
    return Boolean(getCurrentItem(getState())?.stationId);
  }

  return {
    loadItem(changes, options) {
      failurePolicy.resetCounts();
      return loadItem(changes, options);
    },

    applyEdit(changes) {
      setState(changes);
      preloader.updateNextItem();
    },

    async play() {
      if (isPlaybackActive(getState())) return;
      failurePolicy.resetCounts();
      if (engine.hasSource()) {
        setState({ status: 'loading' });
        return engine.resume();
      }
      const positionMs = isStationCurrent() ? 0 : positionStore.getState().positionMs;
      await loadItem({}, { shouldPlay: true, positionMs });
    },

    pause() {
      // A station in the error state would reconnect by itself when the network returns.
      if (!isPlaybackActive(getState()) && getState().status !== 'error') return;
      // A station disconnects, so that it resumes at the live position.
      if (isStationCurrent()) engine.stop();
      else engine.pause();
      setState({ status: 'paused', failure: null });
    },

    seekTo(targetMs) {
      const state = getState();
      if (state.currentMedia?.kind !== 'track') return;
      const maxPositionMs = getMediaDurationMs(state.currentMedia) - SEEK_END_MARGIN_MS;
      const positionMs = clamp(Math.round(targetMs), 0, Math.max(0, maxPositionMs));
      positionStore.setState({ positionMs });
      const isOpening = engine.hasSource() && !engine.seek(positionMs / 1000);
      if (isOpening) void loadItem({}, { shouldPlay: isPlaybackActive(state), positionMs });
    },
  };
}
