import type { AudioNode } from 'react-native-audio-api';

import type { PlaybackError } from '@/domain/playback/playback-error';

/**
 * `position` arrives when audio starts and about every 0.25 s while it flows. `ended` means only
 * that the data ran out, which a dropped connection or a damaged file also causes.
 */
export type SourceEvent =
  | { type: 'position'; positionSec: number }
  | { type: 'buffering' }
  | { type: 'streamTitle'; title: string | null }
  | { type: 'ended' }
  | { type: 'failed'; error: PlaybackError };

/** One open decoder. It opens paused, and cannot restart after it has ended. */
export interface AudioSource {
  /** Starts or resumes, at `contextTime` rounded down to a render quantum if that is given. */
  start(contextTime?: number): void;
  pause(): void;
  seek(positionSec: number): void;
  getPositionSec(): number;
  /** Returns the latest ICY block of a stream, one character a byte, such as `StreamTitle='A - B';`. */
  getIcyMetadata?(): string;
  /** Releases the decoder. No event follows. */
  close(): void;
}

export interface SourceRequest {
  destination: AudioNode;
  startPositionSec: number;
  /** Aborted if the source is superseded while it opens. The caller still closes the result. */
  signal: AbortSignal;
  onEvent(event: SourceEvent): void;
}

export type SourceLocation =
  | { kind: 'file'; uri: string; format: string }
  /** Public radio only: the decoder does not verify certificates. */
  | { kind: 'stream'; url: string };

export interface AudioSourceFactory {
  /** Rejects if `location` is unreadable or its format is not supported. */
  openSource(location: SourceLocation, request: SourceRequest): Promise<AudioSource>;
}
