import { formatStationDescription } from './radio/station-labels';
import type { Station } from './station';
import { getArtistLabel, type Track } from './track';

/** What a queue item plays. */
export type Media = { kind: 'track'; track: Track } | { kind: 'station'; station: Station };

export type MediaReference =
  { trackId: string; stationId: null } | { trackId: null; stationId: string };

export function createTrackReference(trackId: string): MediaReference {
  return { trackId, stationId: null };
}

export function createStationReference(stationId: string): MediaReference {
  return { trackId: null, stationId };
}

export function getMediaTitle(media: Media): string {
  return media.kind === 'track' ? media.track.title : media.station.name;
}

export function getMediaSubtitle(media: Media, streamTitle: string | null): string {
  if (media.kind === 'track') return getArtistLabel(media.track);
  return streamTitle ?? formatStationDescription(media.station);
}

/** Returns 0 for a live stream. */
export function getMediaDurationMs(media: Media): number {
  return media.kind === 'track' ? media.track.durationMs : 0;
}

/** The system player and the video source play outside the app's audio graph. */
export function bypassesEffects(media: Media): boolean {
  return media.kind === 'track' && ['deviceLibrary', 'video'].includes(media.track.source);
}
