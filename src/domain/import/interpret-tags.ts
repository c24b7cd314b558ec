import { inferDiscNumber, removeDiscSuffix } from '@/domain/library/discs';
import { cleanText } from '@/domain/text/normalize';
import type { TrackTags } from '@/domain/track';

import { removeFileExtension } from './import-plan';

/** Tags as a file states them. */
export type RawTags = { [Name in keyof TrackTags]?: NonNullable<TrackTags[Name]> };

function getPositiveInteger(value: number | undefined): number | null {
  return value !== undefined && Number.isSafeInteger(value) && value > 0 ? value : null;
}

/** Cleans `rawTags` and fills in what the file's name and folder say. */
export function interpretTags(rawTags: RawTags, file: { name: string; folder: string }): TrackTags {
  const album = cleanText(rawTags.album ?? '');
  return {
    title: cleanText(rawTags.title ?? '') || cleanText(removeFileExtension(file.name)),
    artist: cleanText(rawTags.artist ?? ''),
    album: removeDiscSuffix(album),
    albumArtist: cleanText(rawTags.albumArtist ?? ''),
    isCompilation: rawTags.isCompilation ?? false,
    genre: cleanText(rawTags.genre ?? ''),
    year: getPositiveInteger(rawTags.year),
    trackNumber: getPositiveInteger(rawTags.trackNumber),
    discNumber: getPositiveInteger(rawTags.discNumber) ?? inferDiscNumber(album, file.folder),
  };
}
