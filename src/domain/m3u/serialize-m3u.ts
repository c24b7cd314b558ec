import compact from 'lodash/compact';

import { getTrackKey, type ReferableTrack } from '@/domain/library/track-reference';

import { TRACK_KEY_DIRECTIVE } from './parse-m3u';

/** Control characters, and every other character that some reader takes for the end of a line. */
const LINE_BREAK_PATTERN = /[\u0000-\u001f\u0085\u2028\u2029]+/g;

function removeLineBreaks(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, ' ');
}

export function getM3uLabel({ artist, title }: ReferableTrack): string {
  return artist ? `${artist} - ${title}` : title;
}

/** A song of the iOS music library has no file name, so its label stands in for one. */
function getLocation(track: ReferableTrack): string {
  const path = compact([track.folder, track.fileName || getM3uLabel(track)]).join('/');
  // Without the prefix, a folder such as "#1 Hits" would start a comment.
  return /^[^#]/.test(removeLineBreaks(path).trim()) ? path : `./${path}`;
}

/** M3U cannot name a part of a file. With these options, VLC plays only the CUE track. */
function getSegmentLines({ segmentStartSample, sampleRate, durationMs }: ReferableTrack): string[] {
  if (segmentStartSample === null || sampleRate === null) return [];
  const startSec = segmentStartSample / sampleRate;
  return [
    `#EXTVLCOPT:start-time=${startSec.toFixed(3)}`,
    `#EXTVLCOPT:stop-time=${(startSec + durationMs / 1000).toFixed(3)}`,
  ];
}

function getEntryLines(track: ReferableTrack): string[] {
  return [
    `#${TRACK_KEY_DIRECTIVE}:${getTrackKey(track)}`,
    `#EXTINF:${Math.round(track.durationMs / 1000)},${getM3uLabel(track)}`,
    ...getSegmentLines(track),
    getLocation(track),
  ];
}

/** Returns extended M3U whose paths are relative to the directory that holds the imported folders. */
export function serializeM3u(name: string, tracks: readonly ReferableTrack[]): string {
  return ['#EXTM3U', `#PLAYLIST:${name}`]
    .concat(tracks.flatMap(getEntryLines))
    .map((line) => `${removeLineBreaks(line)}\n`)
    .join('');
}
