import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';

import type { ReferableTrack } from '@/domain/library/track-reference';
import { getIdentityKey } from '@/domain/text/normalize';

/** Maps each suffix of each track's path, such as "/a/1.mp3", to the tracks that have it. */
export type PathIndex = Map<string, ReferableTrack[]>;

export interface SuffixMatch {
  segmentCount: number;
  tracks: ReferableTrack[];
}

/** Returns the segments of `path`, the file name first. Case and Unicode form are normalized. */
function getReversedSegments(path: string): string[] {
  const segments = getIdentityKey(path).split(/[\\/]/);
  return compact(segments.map((segment) => segment.trim())).reverse();
}

export function createPathIndex(tracks: readonly ReferableTrack[]): PathIndex {
  const index: PathIndex = new Map();
  for (const track of tracks) {
    let suffix = '';
    for (const segment of getReversedSegments(`${track.folder}/${track.fileName}`)) {
      suffix = `/${segment}${suffix}`;
      const suffixTracks = index.get(suffix);
      if (suffixTracks) suffixTracks.push(track);
      else index.set(suffix, [track]);
    }
  }
  return index;
}

function findPathSuffix(index: PathIndex, path: string): SuffixMatch {
  let match: SuffixMatch = { segmentCount: 0, tracks: [] };
  let suffix = '';
  for (const segment of getReversedSegments(path)) {
    suffix = `/${segment}${suffix}`;
    const tracks = index.get(suffix);
    if (!tracks) break;
    match = { segmentCount: match.segmentCount + 1, tracks };
  }
  return match;
}

/** Returns `location` unchanged if it is not valid percent-encoding, as in "50% off.mp3". */
export function decodeLocation(location: string): string {
  try {
    return decodeURIComponent(location);
  } catch {
    return location;
  }
}

/** Returns the tracks whose path shares the most trailing segments with a path or URL. */
export function findLongestSuffix(index: PathIndex, location: string): SuffixMatch {
  const literalMatch = findPathSuffix(index, location);
  if (!location.includes('%')) return literalMatch;
  // Some players percent-encode relative paths too, and others do not encode their file URLs.
  const decodedMatch = findPathSuffix(index, decodeLocation(location));
  const isUrl = /^[a-z]{2,}:\//i.test(location);
  const matches = isUrl ? [decodedMatch, literalMatch] : [literalMatch, decodedMatch];
  return maxBy(matches, 'segmentCount') ?? literalMatch;
}
