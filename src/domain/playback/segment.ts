import { formatByteCount } from '@/domain/text/format';
import type { Track } from '@/domain/track';

import { getExactDurationSec } from './transition';

/** The part of a disc image that one track plays. */
export interface Segment {
  startSec: number;
  durationSec: number;
}

export function isImageTrack(track: Track): boolean {
  return track.segmentStartSample !== null;
}

/** Returns null if the track is a whole file. */
export function getSegment(track: Track): Segment | null {
  const { segmentStartSample, sampleRate } = track;
  if (segmentStartSample === null || sampleRate === null) return null;
  return { startSec: segmentStartSample / sampleRate, durationSec: getExactDurationSec(track) };
}

export function convertSamplesToMs(sampleCount: number, sampleRate: number): number {
  return Math.round((sampleCount / sampleRate) * 1000);
}

/** Returns the length of the track's whole file. */
export function getFileDurationMs({ imageSampleCount, sampleRate, durationMs }: Track): number {
  if (imageSampleCount === null || sampleRate === null) return durationMs;
  return convertSamplesToMs(imageSampleCount, sampleRate);
}

/** "28 MB", or "312 MB (whole disc)" for a track that shares its file. */
export function formatFileSize(track: Track): string {
  const size = formatByteCount(track.byteCount);
  return isImageTrack(track) ? `${size} (whole disc)` : size;
}
