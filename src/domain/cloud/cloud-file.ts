import type { AudioFormat, Track } from '@/domain/track';
import type { ApiLimits } from '@functions/api-types';

export const CLOUD_LIMITS = {
  maxFileByteCount: 500_000_000,
  maxArtworkByteCount: 5_000_000,
  quotaByteCount: 20_000_000_000,
  maxTextLength: 1000,
  maxSegmentTextLength: 200,
} as const satisfies Partial<ApiLimits>;

/** An imported or cloud track, whose content the app knows. */
export type FileTrack = Track & { contentHash: string; format: AudioFormat };

export function isFileTrack(track: Track): track is FileTrack {
  return track.source === 'local' || track.source === 'cloud';
}

/** True if playing the track needs a connection. */
export function isStreamOnly(track: Track): boolean {
  return track.source === 'cloud' && !track.downloaded;
}

/** True if this phone has the file and the signed-in account's cloud does not. */
export function canUploadTrack(track: Track): boolean {
  return isFileTrack(track) && track.cloudKey === null;
}

/** Says where the file of a track in the cloud list is. */
export function getStorageLabel(track: Track): string {
  if (track.source === 'local') return 'On this phone';
  if (track.cloudKey === null) return 'Not in your cloud';
  return track.downloaded ? 'Downloaded' : 'Stream only';
}

export function getDownloadPath({ contentHash, format }: FileTrack): string {
  return `downloads/${contentHash}.${format}`;
}
