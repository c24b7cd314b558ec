import type { Track } from '@/domain/track';
import type { Unsubscribe } from '@/services/async/emitter';
import type { AudioSource, SourceRequest } from '@/services/audio/audio-source';

/** Plays Device Library tracks outside the audio graph, one at a time. */
export interface SystemPlayer {
  /** Rejects with a PlaybackError. The previous source must have been closed or aborted. */
  openSource(track: Track, request: SourceRequest): Promise<AudioSource>;
  /** Reports a pause or a resume that the app did not command, as from the player's own controls. */
  subscribeToExternalChanges(listener: (isPlaying: boolean) => void): Unsubscribe;
}
