import { NEW_TRACK_DEFAULTS, type Track } from '@/domain/track';

/** A one-minute local track whose id is its title. */
export function createTrack({
  title = 'A',
  durationMs = 60_000,
  ...fields
}: Partial<Track> = {}): Track {
  const id = fields.id ?? title;
  return {
    ...NEW_TRACK_DEFAULTS,
    id,
    source: 'local',
    uri: `tracks/${encodeURIComponent(id)}.flac`,
    folder: 'Music',
    fileName: `${title}.flac`,
    byteCount: 1000,
    contentHash: `hash-${id}`,
    artworkPath: null,
    addedAt: 0,
    title,
    artist: 'Saltmarsh',
    album: '',
    albumArtist: '',
    isCompilation: false,
    genre: '',
    year: null,
    trackNumber: null,
    discNumber: null,
    format: 'flac',
    durationMs,
    sampleRate: 44_100,
    sampleCount: Math.round(durationMs * 44.1),
    bitDepth: 16,
    bitrateKbps: 800,
    ...fields,
  };
}
