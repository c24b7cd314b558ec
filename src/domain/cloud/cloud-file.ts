import { NEW_TRACK_DEFAULTS, type AudioFormat, type Track } from '@/domain/track';
import type { ApiLimits, CloudArtwork, CloudFile, CloudFileMetadata } from '@functions/api-types';

export const CLOUD_LIMITS = {
  maxFileByteCount: 500_000_000,
  maxArtworkByteCount: 5_000_000,
  quotaByteCount: 20_000_000_000,
  maxTextLength: 1000,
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

function truncateText(text: string): string {
  // The cut must not leave the first half of a surrogate pair.
  return text.slice(0, CLOUD_LIMITS.maxTextLength).replace(/[\ud800-\udbff]$/, '');
}

export function createCloudMetadata(
  track: FileTrack,
  artwork: CloudArtwork | null,
): CloudFileMetadata {
  const { byteCount, contentHash, isCompilation, year, trackNumber, discNumber } = track;
  const { format, durationMs, sampleRate, sampleCount, bitDepth, bitrateKbps } = track;
  return {
    byteCount,
    contentHash,
    fileName: truncateText(track.fileName),
    tags: {
      title: truncateText(track.title),
      artist: truncateText(track.artist),
      album: truncateText(track.album),
      albumArtist: truncateText(track.albumArtist),
      genre: truncateText(track.genre),
      isCompilation,
      year,
      trackNumber,
      discNumber,
    },
    properties: { format, durationMs, sampleRate, sampleCount, bitDepth, bitrateKbps },
    artwork,
  };
}

/** `uri` stays empty until the track is downloaded, and `artworkPath` until its cover is. */
export function createCloudTrack(id: string, ownerId: string, file: CloudFile): Track {
  return {
    ...NEW_TRACK_DEFAULTS,
    ...file.tags,
    ...file.properties,
    id,
    source: 'cloud',
    uri: '',
    folder: '',
    fileName: file.fileName,
    byteCount: file.byteCount,
    contentHash: file.contentHash,
    artworkPath: null,
    addedAt: file.uploadedAt,
    cloudKey: file.key,
    ownerId,
  };
}

/** Equals the path that the importer gives the same image, so both share one file. */
export function getCloudArtworkPath({ contentHash, extension }: CloudArtwork): string {
  return `artwork/${contentHash}.${extension}`;
}

export function getDownloadPath({ contentHash, format }: FileTrack): string {
  return `downloads/${contentHash}.${format}`;
}
