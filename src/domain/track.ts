export const AUDIO_FORMATS = ['mp3', 'flac', 'ape', 'opus', 'ogg', 'm4a', 'wav'] as const;

export type AudioFormat = (typeof AUDIO_FORMATS)[number];

export type TrackSource = 'local' | 'cloud' | 'deviceLibrary' | 'video';

/** `unplayable`: decoding failed. `unavailable`: the file or its source is gone. */
export type TrackAvailability = 'available' | 'unplayable' | 'unavailable';

/** A text tag that the file does not have is an empty string. */
export interface TrackTags {
  title: string;
  artist: string;
  album: string;
  albumArtist: string;
  isCompilation: boolean;
  genre: string;
  year: number | null;
  trackNumber: number | null;
  discNumber: number | null;
}

export interface AudioProperties {
  /** An AudioFormat, except for tracks that the system player decodes. */
  format: string;
  durationMs: number;
  sampleRate: number | null;
  /** Decoded frames per channel, or null if the file does not state the exact number. */
  sampleCount: number | null;
  /** Null for lossy formats. */
  bitDepth: number | null;
  bitrateKbps: number | null;
}

/** Gains are relative to the ReplayGain reference level. A peak of 1 is full scale. */
export interface ReplayGain {
  trackGainDb: number | null;
  trackPeak: number | null;
  albumGainDb: number | null;
  albumPeak: number | null;
}

export interface Track extends TrackTags, AudioProperties, ReplayGain {
  id: string;
  source: TrackSource;
  /** For a file that the app stores, its path relative to the file storage. */
  uri: string;
  /** Slash-separated path under which Library lists the track. */
  folder: string;
  fileName: string;
  byteCount: number;
  contentHash: string | null;
  /**
   * Where the track starts in a disc image, or null if it is a whole file. The tracks of an image
   * share its uri, fileName, byteCount and contentHash. durationMs and sampleCount are their own.
   */
  segmentStartSample: number | null;
  /** The length of that disc image. */
  imageSampleCount: number | null;
  artworkPath: string | null;
  addedAt: number;
  cloudKey: string | null;
  downloaded: boolean;
  /** The account that owns the cloud copy. */
  ownerId: string | null;
  availability: TrackAvailability;
  favourite: boolean;
  playCount: number;
  lastPlayedAt: number | null;
}

export const NO_REPLAY_GAIN: ReplayGain = {
  trackGainDb: null,
  trackPeak: null,
  albumGainDb: null,
  albumPeak: null,
};

export const NEW_TRACK_DEFAULTS = {
  ...NO_REPLAY_GAIN,
  segmentStartSample: null,
  imageSampleCount: null,
  cloudKey: null,
  downloaded: false,
  ownerId: null,
  availability: 'available',
  favourite: false,
  playCount: 0,
  lastPlayedAt: null,
} satisfies Partial<Track>;

export function pickReplayGain(track: Track): ReplayGain {
  const { trackGainDb, trackPeak, albumGainDb, albumPeak } = track;
  return { trackGainDb, trackPeak, albumGainDb, albumPeak };
}

const UNKNOWN_ARTIST = 'Unknown artist';

export function getArtistLabel(track: Pick<Track, 'artist'>): string {
  return track.artist || UNKNOWN_ARTIST;
}

/** Video tracks are unavailable for as long as the video source is. */
export function getAvailability(track: Pick<Track, 'source' | 'availability'>): TrackAvailability {
  return track.source === 'video' ? 'unavailable' : track.availability;
}
