import once from 'lodash/once';

import { PlaybackError } from '@/domain/playback/playback-error';
import type { Track } from '@/domain/track';
import { createEmitter } from '@/services/async/emitter';
import type { AudioSource, SourceRequest } from '@/services/audio/audio-source';
import type { Logger } from '@/services/logging/logger';
import type { SystemPlayerModule, SystemPlayerStatus } from '@modules/device-audio/system-player';

import type { SystemPlayer } from './system-player';

/** Longer than the interval between two statuses. */
const END_TOLERANCE_SEC = 1;

const REFUSAL_MESSAGE = 'It may need a connection or an Apple Music subscription.';

interface SourceDependencies {
  nativeModule: SystemPlayerModule;
  logger: Logger;
  onExternalChange(isPlaying: boolean): void;
}

interface Transport extends Omit<AudioSource, 'close'> {
  handleProgress(status: SystemPlayerStatus): void;
}

function createStatusError({ uri }: Track, { state }: SystemPlayerStatus): PlaybackError {
  const message = `The system player reported state "${state}" for track.uri "${uri}"`;
  return state === 'refused'
    ? new PlaybackError('disabled', message, { userMessage: REFUSAL_MESSAGE })
    : new PlaybackError('decode', message);
}

/** Commands the open item, and compares what the player reports with those commands. */
function createTransport(
  { nativeModule, logger, onExternalChange }: SourceDependencies,
  { durationMs }: Track,
  { onEvent }: SourceRequest,
): Transport {
  let shouldPlay = false;
  /** Null after a pause command, because a `playing` status can still be on its way. */
  let reportedState: SystemPlayerStatus['state'] | null = null;
  let positionSec = 0;

  function isAtEnd(): boolean {
    return positionSec > 0 && positionSec >= durationMs / 1000 - END_TOLERANCE_SEC;
  }

  return {
    start() {
      shouldPlay = true;
      nativeModule.play().catch(logger.logError);
    },
    pause() {
      if (!shouldPlay) return;
      shouldPlay = false;
      reportedState = null;
      nativeModule.pause().catch(logger.logError);
    },
    seek(targetSec) {
      positionSec = targetSec;
      nativeModule.seek(targetSec).catch(logger.logError);
    },
    getPositionSec: () => positionSec,
    handleProgress(status) {
      const previousState = reportedState;
      reportedState = status.state;
      if (status.state === 'playing') {
        if (previousState === 'paused' && !shouldPlay) onExternalChange(true);
        positionSec = status.positionSec;
        return onEvent({ type: 'position', positionSec });
      }
      if (!shouldPlay) return;
      const wasPlaying = previousState === 'playing';
      // iOS also stops and rewinds its only item when the listener presses its own Next button.
      const hasRewound = wasPlaying && positionSec > 0 && status.positionSec === 0;
      if (isAtEnd() || hasRewound) return onEvent({ type: 'ended' });
      if (!wasPlaying) return;
      shouldPlay = false;
      onExternalChange(false);
    },
  };
}

function openSource(
  dependencies: SourceDependencies,
  sourceId: number,
  track: Track,
  request: SourceRequest,
): Promise<AudioSource> {
  const { nativeModule, logger } = dependencies;
  const { handleProgress, ...transport } = createTransport(dependencies, track, request);
  let isOpen = false;

  return new Promise((resolve, reject) => {
    const subscription = nativeModule.addListener('onStatus', (status) => {
      if (status.sourceId === sourceId) handleStatus(status);
    });
    // A second call would close the item of the next source.
    const close = once(() => {
      subscription.remove();
      nativeModule.close().catch(logger.logError);
    });

    function handleFailure(error: PlaybackError): void {
      close();
      if (isOpen) request.onEvent({ type: 'failed', error });
      else reject(error);
    }

    function handleStatus(status: SystemPlayerStatus): void {
      switch (status.state) {
        case 'ready':
          isOpen = true;
          if (request.startPositionSec > 0) transport.seek(request.startPositionSec);
          return resolve({ ...transport, close });
        case 'playing':
        case 'paused':
          if (isOpen) handleProgress(status);
          return;
        case 'ended':
          return request.onEvent({ type: 'ended' });
        case 'failed':
        case 'refused':
          return handleFailure(createStatusError(track, status));
      }
    }

    // The next source needs the player at once, so a superseded one does not finish opening.
    request.signal.addEventListener('abort', () => {
      close();
      reject(new PlaybackError('disabled', `Opening track.uri "${track.uri}" was aborted`));
    });
    nativeModule.open(sourceId, track.uri).catch((cause: unknown) => {
      handleFailure(new PlaybackError('missing', `No item at track.uri "${track.uri}"`, { cause }));
    });
  });
}

export function createNativeSystemPlayer(
  nativeModule: SystemPlayerModule,
  logger: Logger,
): SystemPlayer {
  const externalChanges = createEmitter<boolean>();
  const dependencies = { nativeModule, logger, onExternalChange: externalChanges.emit };
  let nextSourceId = 1;
  return {
    openSource: (track, request) => openSource(dependencies, nextSourceId++, track, request),
    subscribeToExternalChanges: externalChanges.subscribe,
  };
}
