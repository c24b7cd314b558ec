import type { AudioSource, SourceRequest } from './audio-source';

/** What the engine needs to know to play one track, station or tone. */
export interface Playable {
  openSource(request: SourceRequest): Promise<AudioSource>;
  /** Null for a live stream or an unknown length. */
  durationSec: number | null;
  /** Linear gain. */
  gain: number;
  bypassesEqualizer: boolean;
}
