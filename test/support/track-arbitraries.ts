import fc from 'fast-check';

import type { Track } from '@/domain/track';
import { insertTracks } from '@/services/library/library-writer';

import { createTrack } from './create-track';
import type { TestApp } from './test-app';

/** Mostly text that collides with another track's, or that has a meaning in an exported file. */
const textArbitrary = fc.oneof(
  fc.constantFrom('A', 'a', '01', '#1', '50% off', '%41', 'x, y', '"q"', 'a\nb', 'http://x', '夜'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 8 }),
);

const fileArbitrary = fc.record({
  kind: fc.constantFrom('local', 'discImage', 'android', 'ios'),
  folder: fc.array(textArbitrary, { minLength: 1, maxLength: 2 }).map((names) => names.join('/')),
  fileName: textArbitrary.map((name) => `${name}.mp3`),
  title: textArbitrary,
  artist: fc.oneof(fc.constant(''), textArbitrary),
  durationMs: fc.constantFrom(0, 60_000, 61_499),
});

function createFileTracks({ kind, ...fields }, fileIndex: number): Partial<Track>[] {
  const file = { ...fields, id: `track-${fileIndex}`, contentHash: `hash-${fileIndex}` };
  const deviceFile = { ...file, source: 'deviceLibrary', contentHash: null, folder: '' };
  switch (kind) {
    case 'android':
      return [deviceFile];
    case 'ios':
      return [{ ...deviceFile, fileName: '' }];
    case 'discImage':
      return [0, 588, 44_100].map((start) => ({
        ...file,
        id: `${file.id}-${start}`,
        segmentStartSample: start,
      }));
    default:
      return [file];
  }
}

/** A library of local files, disc images and the device tracks of both platforms. */
export const tracksArbitrary = fc
  .array(fileArbitrary, { minLength: 1, maxLength: 8 })
  .map((files) => files.flatMap(createFileTracks).map(createTrack));

/** Some of the ids of `tracks`, in any order. */
export function createTrackIdsArbitrary(tracks: Track[], minLength = 0) {
  return fc.shuffledSubarray(
    tracks.map(({ id }) => id),
    { minLength },
  );
}

/** Adds rows that have no audio file. */
export function insertTrackRows({ services }: TestApp, tracks: Track[]) {
  return services.database.runTransaction((transaction) => insertTracks(transaction, tracks));
}
