import type { AudioSource, SourceRequest } from './audio-source';

/** What the engine needs to know to play one track, station or tone. */
export interface Playable {
  openSource(request: SourceRequest): Promise<AudioSource>;
  /** Null for a live stream or an unknown length. */
  durationSec: number | null;
  /** Returns the linear gain. The engine calls it again in updateGains. */
  getGain(): number;
  bypassesEqualizer: boolean;
}
