import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import { indexTracksByKey, type ReferableTrack } from '@/domain/library/track-reference';
import { getIdentityKey } from '@/domain/text/normalize';

import type { M3uEntry } from './parse-m3u';
import { createPathIndex, findLongestSuffix, type PathIndex } from './path-index';
import { getM3uLabel } from './serialize-m3u';

const DURATION_TOLERANCE_MS = 5000;

type EntryFailure =
  { outcome: 'unmatched' | 'stream' } | { outcome: 'ambiguous'; candidateCount: number };

/** An entry for a whole disc image matches each of the image's tracks. */
type EntryMatch = { outcome: 'matched'; tracks: ReferableTrack[] } | EntryFailure;

export type OmittedEntry = EntryFailure & M3uEntry;

export interface PlaylistMatch {
  /** In the order of the entries. A track that is listed twice occurs twice. */
  trackIds: string[];
  omittedEntries: OmittedEntry[];
}

const UNMATCHED: EntryMatch = { outcome: 'unmatched' };

function groupByLabel(tracks: ReferableTrack[]): Map<string, ReferableTrack[]> {
  return new Map(Object.entries(groupBy(tracks, (track) => getIdentityKey(getM3uLabel(track)))));
}

function contradictsDuration({ durationMs }: M3uEntry, tracks: ReferableTrack[]): boolean {
  const totalMs = sumBy(tracks, 'durationMs');
  if (durationMs === undefined || totalMs === 0) return false;
  return Math.abs(totalMs - durationMs) > DURATION_TOLERANCE_MS;
}

/** True for one track, and for the CUE tracks of one disc image. */
function isOneFile(tracks: ReferableTrack[]): boolean {
  const contentHash = tracks[0]?.contentHash;
  if (!contentHash) return tracks.length === 1;
  return tracks.every((track) => track.contentHash === contentHash);
}

function createEntryMatcher(tracks: readonly ReferableTrack[]): (entry: M3uEntry) => EntryMatch {
  const tracksByKey = indexTracksByKey(tracks);
  const [namedTracks, unnamedTracks] = partition(tracks, 'fileName');
  // Only a local track has a folder. A device or cloud track of the same name is usually its copy.
  const pathIndexes = partition(namedTracks, { source: 'local' }).map(createPathIndex);
  // Memoized, because thousands of entries may have the same thousands of candidates.
  const getTracksByLabel = memoize(groupByLabel);

  function findByLabel(entry: M3uEntry, candidates: ReferableTrack[]): ReferableTrack[] {
    return (entry.label && getTracksByLabel(candidates).get(getIdentityKey(entry.label))) || [];
  }

  function chooseCandidates(entry: M3uEntry, candidates: ReferableTrack[]): EntryMatch {
    if (candidates.length === 0) return UNMATCHED;
    const labelledTracks = candidates.length > 1 ? findByLabel(entry, candidates) : [];
    if (labelledTracks.length === 1 && !contradictsDuration(entry, labelledTracks)) {
      return { outcome: 'matched', tracks: labelledTracks };
    }
    return isOneFile(candidates)
      ? { outcome: 'matched', tracks: candidates }
      : { outcome: 'ambiguous', candidateCount: candidates.length };
  }

  function matchPath(entry: M3uEntry, pathIndex: PathIndex): EntryMatch {
    const suffix = findLongestSuffix(pathIndex, entry.location);
    const match = chooseCandidates(entry, suffix.tracks);
    if (match.outcome !== 'matched' || suffix.segmentCount > 1) return match;
    // A name such as "01.mp3" alone may belong to a song of another album.
    return contradictsDuration(entry, match.tracks) ? UNMATCHED : match;
  }

  return (entry) => {
    const keyedTrack = entry.trackKey && tracksByKey.get(entry.trackKey);
    if (keyedTrack) return { outcome: 'matched', tracks: [keyedTrack] };
    if (/^https?:\/\//i.test(entry.location)) return { outcome: 'stream' };
    for (const pathIndex of pathIndexes) {
      const match = matchPath(entry, pathIndex);
      if (match.outcome !== 'unmatched') return match;
    }
    return chooseCandidates(entry, findByLabel(entry, unnamedTracks));
  };
}

/** Takes time in proportion to the entries plus the tracks. An image's `tracks` must be in order. */
export function matchEntries(
  entries: readonly M3uEntry[],
  tracks: readonly ReferableTrack[],
): PlaylistMatch {
  const matchEntry = createEntryMatcher(tracks);
  const result: PlaylistMatch = { trackIds: [], omittedEntries: [] };
  for (const entry of entries) {
    const match = matchEntry(entry);
    if (match.outcome === 'matched') result.trackIds.push(...match.tracks.map(({ id }) => id));
    else result.omittedEntries.push({ ...entry, ...match });
  }
  return result;
}
