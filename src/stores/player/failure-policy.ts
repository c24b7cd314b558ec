import { getMediaTitle, type Media } from '@/domain/media';
import type { PlaybackError } from '@/domain/playback/playback-error';
import { getNextIndex } from '@/domain/queue/queue';
import type { TrackAvailability } from '@/domain/track';
import { updateTrack } from '@/services/library/track-repository';
import { invalidateTrackQuery } from '@/stores/library/library-queries';
import type { StoreContext } from '@/stores/store-context';

import { isAlarmQueue, type PlayerStateAccess } from './player-state';

const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export type FailureResponse =
  { action: 'skip'; index: number } | { action: 'stop'; message: string };

/** Marks tracks that fail, and decides whether playback continues after a failure. */
export interface FailurePolicy {
  recordFailure(error: PlaybackError): FailureResponse;
  /** Clears the mark of the current track, which has produced audio. */
  recordAudio(): void;
  /** Ends a run of failures, when a track plays to its end or the listener gives a command. */
  resetCounts(): void;
}

export function createFailurePolicy(
  { database, queryClient, toastStore, logger }: StoreContext,
  { getState, setState }: PlayerStateAccess,
): FailurePolicy {
  let failureCount = 0;
  let skipCount = 0;

  function markAvailability(media: Media | null, availability: TrackAvailability): void {
    if (media?.kind !== 'track' || media.track.availability === availability) return;
    const { track } = media;
    setState({ currentMedia: { kind: 'track', track: { ...track, availability } } });
    updateTrack(database, track.id, { availability })
      .then(() => invalidateTrackQuery(queryClient, track.id))
      .catch(logger.logError);
  }

  function chooseResponse({ reason, userMessage }: PlaybackError): FailureResponse {
    const state = getState();
    if (failureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) {
      return {
        action: 'stop',
        message: 'Playback stopped: three songs in a row couldn’t be played.',
      };
    }
    const index = getNextIndex(state, state.repeat);
    const isSkippable = reason !== 'network' && state.currentMedia?.kind !== 'station';
    const hasTriedEveryItem = skipCount >= state.items.length;
    if (index === null || !isSkippable || hasTriedEveryItem)
      return { action: 'stop', message: userMessage };
    return { action: 'skip', index };
  }

  /** The alarm tries each of its items once, whatever the reason for the failures. */
  function chooseAlarmResponse({ userMessage }: PlaybackError): FailureResponse {
    const state = getState();
    const index = getNextIndex(state, 'all');
    if (index === null || skipCount >= state.items.length)
      return { action: 'stop', message: userMessage };
    return { action: 'skip', index };
  }

  return {
    recordFailure(error) {
      const { currentMedia } = getState();
      skipCount++;
      if (error.reason === 'decode' || error.reason === 'missing') {
        failureCount++;
        markAvailability(currentMedia, error.reason === 'decode' ? 'unplayable' : 'unavailable');
      }
      if (isAlarmQueue(getState())) return chooseAlarmResponse(error);
      const response = chooseResponse(error);
      const title = currentMedia ? `“${getMediaTitle(currentMedia)}”` : 'a song';
      const message =
        response.action === 'stop' ? response.message : `Skipped ${title}. ${error.userMessage}`;
      toastStore.getState().showError(message);
      return response;
    },
    recordAudio: () => markAvailability(getState().currentMedia, 'available'),
    resetCounts() {
      failureCount = 0;
      skipCount = 0;
    },
  };
}
