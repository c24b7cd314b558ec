import { getFileExtension } from '@/domain/import/import-plan';
import { interpretTags, type RawTags } from '@/domain/import/interpret-tags';
import type { Media } from '@/domain/media';
import { NEW_TRACK_DEFAULTS, type Track, type TrackTags } from '@/domain/track';

/** Matches "01 ", "12. " and "1-02 - ", but not the start of "99 Luftballons". */
const TRACK_NUMBER_PREFIX_PATTERN = /^(\d-)?(\d{1,3} ?[.-] |0\d[ _])/;

export type DevicePermission = 'undetermined' | 'granted' | 'denied';

/** A song as the phone's own library lists it. */
export interface DeviceItem {
  /** The system's id, which does not change with the tags or the file name. */
  id: string;
  /** What the system player opens. */
  uri: string;
  /** Empty if the system does not expose the file. */
  fileName: string;
  /** 0 if unknown. */
  durationMs: number;
  /** When the song was added, or when its file was last written. */
  changedAt: number;
  /** Null if the tags have to be read from the file. */
  rawTags: RawTags | null;
}

export function getDeviceTrackId(item: Pick<DeviceItem, 'id'>): string {
  return `device-${item.id}`;
}

/** Returns a value that changes when the item's stored track is out of date. */
export function getItemSignature({ fileName, changedAt, rawTags }: DeviceItem): string {
  const { title, artist, album, genre } = rawTags ?? {};
  return [fileName, changedAt, title, artist, album, genre].join('\n');
}

/** A title that comes from `fileName` omits a track number, so that it sorts among real titles. */
export function interpretDeviceTags(rawTags: RawTags, fileName: string): TrackTags {
  const name = fileName.replace(TRACK_NUMBER_PREFIX_PATTERN, '') || 'Untitled';
  return interpretTags(rawTags, { name, folder: '' });
}

export function createDeviceTrack(item: DeviceItem): Track {
  return {
    ...NEW_TRACK_DEFAULTS,
    ...interpretDeviceTags(item.rawTags ?? {}, item.fileName),
    id: getDeviceTrackId(item),
    source: 'deviceLibrary',
    uri: item.uri,
    folder: '',
    fileName: item.fileName,
    byteCount: 0,
    contentHash: null,
    artworkPath: null,
    addedAt: item.changedAt,
    format: getFileExtension(item.fileName),
    durationMs: item.durationMs,
    sampleRate: null,
    sampleCount: null,
    bitDepth: null,
    bitrateKbps: null,
  };
}

export function isDeviceMedia(media: Media | null): media is Extract<Media, { kind: 'track' }> {
  return media?.kind === 'track' && media.track.source === 'deviceLibrary';
}
