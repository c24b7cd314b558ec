import { createStationReference } from '@/domain/media';
import { createTrackInput, type QueueInput } from '@/domain/queue/queue';
import type { SourceReference } from '@/domain/source-reference';
import { selectAlarmPlaylist, selectFallbackPlaylist } from '@/services/alarm/alarm-playlists';
import { startAlarmTone } from '@/services/alarm/alarm-tone';
import { saveQueuedStations } from '@/services/queue/queue-repository';
import { type CancelDeadline, scheduleTimeout } from '@/services/scheduler/scheduler';
import type { PlayerStore } from '@/stores/player/player-store';
import type { StoreContext } from '@/stores/store-context';

const SILENCE_TIMEOUT_MS = 10_000;
const STATION_ORIGIN = 'Alarm';

export const EMPTY_INPUT: QueueInput = { references: [], origin: '' };

/** No callback follows. */
export type EndAttempt = () => void;

export interface AttemptCallbacks {
  onAudio(): void;
  onFailure(): void;
}

export async function loadSourceInput(
  { database }: StoreContext,
  sourceRef: SourceReference,
  isOnline: boolean,
): Promise<QueueInput> {
  if (sourceRef.kind === 'playlist') {
    const playlist = await selectAlarmPlaylist(database, sourceRef.playlistId, isOnline);
    return playlist ? createTrackInput(playlist.trackIds, playlist.name) : EMPTY_INPUT;
  }
  if (!isOnline) return EMPTY_INPUT;
  await saveQueuedStations(database, [sourceRef.station]);
  return {
    references: [createStationReference(sourceRef.station.stationId)],
    origin: STATION_ORIGIN,
  };
}

export async function loadFallbackInput(
  { database }: StoreContext,
  isOnline: boolean,
): Promise<QueueInput> {
  const playlist = await selectFallbackPlaylist(database, isOnline);
  return playlist ? createTrackInput(playlist.trackIds, playlist.name) : EMPTY_INPUT;
}

/** Plays `pendingInput`. It fails if it is empty, stops with an error or is ever silent for 10 s. */
export function attemptQueue(
  { scheduler, logger }: StoreContext,
  playerStore: PlayerStore,
  pendingInput: Promise<QueueInput>,
  { onAudio, onFailure }: AttemptCallbacks,
): EndAttempt {
  let isActive = true;
  let cancelTimeout: CancelDeadline | null = scheduleSilenceTimeout();

  function scheduleSilenceTimeout(): CancelDeadline {
    return scheduleTimeout(scheduler, SILENCE_TIMEOUT_MS, onFailure);
  }

  async function playInput(): Promise<void> {
    const input = await pendingInput.catch((error: unknown) => {
      logger.logError(error);
      return EMPTY_INPUT;
    });
    if (!isActive) return;
    if (input.references.length === 0) onFailure();
    else await playerStore.getState().playAlarmQueue(input);
  }

  const unsubscribe = playerStore.subscribe(({ status }) => {
    if (status === 'playing') {
      cancelTimeout?.();
      cancelTimeout = null;
      onAudio();
    } else if (status === 'error') {
      onFailure();
    } else {
      cancelTimeout ??= scheduleSilenceTimeout();
    }
  });
  void playInput();

  return () => {
    isActive = false;
    cancelTimeout?.();
    unsubscribe();
  };
}

/** Plays the tone, which has audio once the output is confirmed to render. */
export function attemptTone(
  { audioGraph, audioOutput }: StoreContext,
  onAudio: () => void,
): EndAttempt {
  const unsubscribe = audioOutput.subscribeToStart(onAudio);
  const releaseOutput = audioOutput.acquire();
  const stopTone = startAlarmTone(audioGraph);
  return () => {
    unsubscribe();
    stopTone();
    releaseOutput();
  };
}
