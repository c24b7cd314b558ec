// Converts between a cloud file's metadata and its tracks. Only a disc image has several.
import { convertSamplesToMs, getFileDurationMs } from '@/domain/playback/segment';
import { NEW_TRACK_DEFAULTS, pickReplayGain, type Track, type TrackTags } from '@/domain/track';
import type {
  CloudArtwork,
  CloudFile,
  CloudFileMetadata,
  CloudSegment,
} from '@functions/api-types';

import { CLOUD_LIMITS, type FileTrack } from './cloud-file';

function truncateText(text: string, maxLength: number): string {
  // The cut must not leave the first half of a surrogate pair.
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

function createCloudTags(track: Track, maxLength: number): TrackTags {
  const { isCompilation, year, trackNumber, discNumber } = track;
  return {
    title: truncateText(track.title, maxLength),
    artist: truncateText(track.artist, maxLength),
    album: truncateText(track.album, maxLength),
    albumArtist: truncateText(track.albumArtist, maxLength),
    genre: truncateText(track.genre, maxLength),
    isCompilation,
    year,
    trackNumber,
    discNumber,
  };
}

function createCloudSegments(tracks: Track[]): CloudSegment[] {
  return tracks.flatMap((track) => {
    const { segmentStartSample: startSample, sampleCount } = track;
    if (startSample === null || sampleCount === null) return [];
    const tags = createCloudTags(track, CLOUD_LIMITS.maxSegmentTextLength);
    return { startSample, sampleCount, tags, replayGain: pickReplayGain(track) };
  });
}

/** `fileTracks` are all the tracks that share the file of `track`. */
export function createCloudMetadata(
  track: FileTrack,
  fileTracks: Track[],
  artwork: CloudArtwork | null,
): CloudFileMetadata {
  const { byteCount, contentHash, format, sampleRate, bitDepth, bitrateKbps } = track;
  const durationMs = getFileDurationMs(track);
  const sampleCount = track.imageSampleCount ?? track.sampleCount;
  return {
    byteCount,
    contentHash,
    fileName: truncateText(track.fileName, CLOUD_LIMITS.maxTextLength),
    tags: createCloudTags(track, CLOUD_LIMITS.maxTextLength),
    properties: { format, durationMs, sampleRate, sampleCount, bitDepth, bitrateKbps },
    replayGain: pickReplayGain(track),
    segments: createCloudSegments(fileTracks),
    artwork,
  };
}

/** `uri` stays empty until the file is downloaded, and `artworkPath` until its cover is. */
export function createCloudTracks(
  file: CloudFile,
  ownerId: string,
  createId: () => string,
): Track[] {
  const track: Track = {
    ...NEW_TRACK_DEFAULTS,
    ...file.tags,
    ...file.properties,
    ...file.replayGain,
    id: createId(),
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
  const { sampleRate, sampleCount: imageSampleCount } = file.properties;
  if (file.segments.length === 0 || !sampleRate) return [track];
  return file.segments.map(({ startSample, sampleCount, tags, replayGain }) => ({
    ...track,
    ...tags,
    ...replayGain,
    id: createId(),
    segmentStartSample: startSample,
    imageSampleCount,
    sampleCount,
    durationMs: convertSamplesToMs(sampleCount, sampleRate),
  }));
}
