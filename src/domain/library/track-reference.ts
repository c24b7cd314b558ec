import { cleanText } from '@/domain/text/normalize';
import type { Track } from '@/domain/track';

/** Describes a track in an exported file, where the id of an imported track means nothing. */
export interface TrackReference extends Pick<
  Track,
  'contentHash' | 'segmentStartSample' | 'fileName' | 'title' | 'artist' | 'album' | 'durationMs'
> {
  /** The id of a device track, which has no `contentHash`. Another phone reuses it for another song. */
  deviceId: string | null;
}

/** A track that an exported file may refer to. */
export type ReferableTrack = TrackReference &
  Pick<Track, 'id' | 'source' | 'folder' | 'sampleRate'>;

/** Returns one line of text that identifies a file on any phone, or a device track on its own. */
export function getTrackKey(track: TrackReference): string {
  const { contentHash, segmentStartSample } = track;
  if (contentHash === null) return cleanText(`${track.deviceId}/${track.fileName || track.title}`);
  return segmentStartSample === null ? contentHash : `${contentHash}@${segmentStartSample}`;
}

/** Returns the keys that suggest, the stronger first, that two device tracks are the same song. */
function getSimilarityKeys(track: TrackReference, offsetSec: number): string[] {
  if (track.contentHash !== null) return [];
  const durationSec = Math.round(track.durationMs / 1000) + offsetSec;
  const tagKey = [durationSec, track.title, track.artist, track.album].join('\n');
  const keys = track.fileName ? [tagKey, `${durationSec}\n${track.fileName}`] : [tagKey];
  return keys.map((key) => key.normalize('NFC'));
}

/** If a local track and a cloud track have one key, the result holds the local track. */
export function indexTracksByKey(tracks: readonly ReferableTrack[]): Map<string, ReferableTrack> {
  const tracksByKey = new Map<string, ReferableTrack>();
  for (const track of tracks) {
    const key = getTrackKey(track);
    if (track.source === 'local' || !tracksByKey.has(key)) tracksByKey.set(key, track);
  }
  return tracksByKey;
}

/** A key that several tracks share maps to null. */
function indexTrackIdsBySimilarity(tracks: readonly ReferableTrack[]): Map<string, string | null> {
  const trackIds = new Map<string, string | null>();
  for (const track of tracks) {
    for (const key of getSimilarityKeys(track, 0)) {
      trackIds.set(key, trackIds.has(key) ? null : track.id);
    }
  }
  return trackIds;
}

/** Returns the id of the track that each of `references` describes, or null if there is none. */
export function resolveTrackReferences(
  references: readonly TrackReference[],
  tracks: readonly ReferableTrack[],
): (string | null)[] {
  const tracksByKey = indexTracksByKey(tracks);
  const similarTrackIds = indexTrackIdsBySimilarity(tracks);

  function findSimilarTrackId(reference: TrackReference): string | null {
    // The system and the tag reader measure one file's duration slightly differently.
    const keys = [0, -1, 1].flatMap((offsetSec) => getSimilarityKeys(reference, offsetSec));
    return keys.map((key) => similarTrackIds.get(key)).find(Boolean) ?? null;
  }

  return references.map(
    (reference) => tracksByKey.get(getTrackKey(reference))?.id ?? findSimilarTrackId(reference),
  );
}
