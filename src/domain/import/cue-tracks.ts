import { convertSamplesToMs, isImageTrack } from '@/domain/playback/segment';
import { TextFileError } from '@/domain/text/text-file-error';
import { NEW_TRACK_DEFAULTS, type ReplayGain, type Track, type TrackTags } from '@/domain/track';

import { CUE_FRAMES_PER_SECOND, type CueSheet, type CueTrack } from './cue-sheet';
import { interpretTags } from './interpret-tags';
import { interpretReplayGain } from './replay-gain-tags';

/** What the sheet omits comes from `track`. */
function getCueTags(track: Track, { fields }: CueSheet, cueTrack: CueTrack): TrackTags {
  const getField = (name: string): string => cueTrack.fields.get(name) || fields.get(name) || '';
  const rawTags = {
    title: cueTrack.fields.get('TITLE') || track.title,
    artist: getField('PERFORMER') || track.artist,
    album: fields.get('TITLE') || track.album,
    albumArtist: fields.get('PERFORMER') || track.albumArtist,
    isCompilation: track.isCompilation,
    genre: getField('REM GENRE') || track.genre,
    year: Number(/\d{4}/.exec(getField('REM DATE'))?.[0] ?? track.year),
    trackNumber: cueTrack.trackNumber,
    discNumber: Number.parseInt(getField('REM DISCNUMBER'), 10) || (track.discNumber ?? undefined),
  };
  return interpretTags(rawTags, { name: track.fileName, folder: track.folder });
}

function getCueReplayGain(track: Track, sheet: CueSheet, cueTrack: CueTrack): ReplayGain {
  const replayGain = interpretReplayGain(
    (name) => cueTrack.fields.get(`REM ${name}`) ?? sheet.fields.get(`REM ${name}`),
  );
  if (replayGain.albumGainDb !== null) return replayGain;
  // The track tags of an image that has not been split describe the whole disc.
  return track.albumGainDb === null && !isImageTrack(track)
    ? { ...replayGain, albumGainDb: track.trackGainDb, albumPeak: track.trackPeak }
    : { ...replayGain, albumGainDb: track.albumGainDb, albumPeak: track.albumPeak };
}

/** A pregap stays at the end of the track before it, and the first track's at its beginning. */
function getStartSamples({ tracks }: CueSheet, sampleRate: number): number[] {
  return tracks.map(({ startFrame }, index) =>
    index === 0 ? 0 : Math.round((startFrame * sampleRate) / CUE_FRAMES_PER_SECOND),
  );
}

function splitImage(tracks: [Track, ...Track[]], sheet: CueSheet, createId: () => string): Track[] {
  const [image] = tracks;
  const { fileName, cloudKey, ownerId } = image;
  const sampleRate = image.sampleRate ?? 0;
  const estimatedSampleCount = Math.round((image.durationMs * sampleRate) / 1000);
  const imageSampleCount = image.imageSampleCount ?? image.sampleCount ?? estimatedSampleCount;
  const startSamples = getStartSamples(sheet, sampleRate);
  const tracksByStart = new Map(tracks.map((track) => [track.segmentStartSample ?? 0, track]));
  if (startSamples.some((startSample) => startSample >= imageSampleCount)) {
    throw new TextFileError(`Its tracks go beyond the end of “${fileName}”.`);
  }
  if ([...tracksByStart.keys()].some((startSample) => !startSamples.includes(startSample))) {
    throw new TextFileError(
      `“${fileName}” is already split differently. Delete its songs and import it again.`,
    );
  }

  return sheet.tracks.map((cueTrack, index) => {
    const [segmentStartSample = 0, endSample = imageSampleCount] = startSamples.slice(index);
    const sampleCount = endSample - segmentStartSample;
    const newTrack = { ...image, ...NEW_TRACK_DEFAULTS, id: createId(), cloudKey, ownerId };
    const track = tracksByStart.get(segmentStartSample) ?? newTrack;
    const defaultTags = {
      title: `Track ${cueTrack.trackNumber}`,
      album: track.album || track.title,
    };
    return {
      ...track,
      ...getCueTags({ ...track, ...defaultTags }, sheet, cueTrack),
      ...getCueReplayGain(image, sheet, cueTrack),
      segmentStartSample,
      imageSampleCount,
      sampleCount,
      durationMs: convertSamplesToMs(sampleCount, sampleRate),
    };
  });
}

/**
 * Returns the tracks of one audio file as `sheet` describes them. `tracks` are its present tracks,
 * whose ids are all kept, and `sheet.tracks` must be only this file's. Throws a TextFileError if
 * the sheet does not fit the file.
 */
export function applyCueSheet(
  tracks: [Track, ...Track[]],
  sheet: CueSheet,
  createId: () => string,
): Track[] {
  const [track] = tracks;
  if (sheet.tracks.length > 1 || isImageTrack(track)) return splitImage(tracks, sheet, createId);

  // A file that is one track may have been retagged since its sheet was written.
  if (track.artist || track.album) return tracks;
  return sheet.tracks.map((cueTrack) => ({
    ...track,
    ...getCueTags(track, sheet, cueTrack),
    ...getCueReplayGain(track, sheet, cueTrack),
  }));
}
