// A sidecar is a CUE sheet or a lyrics file. It changes tracks that are already in the library, so
// it has the same effect whether it comes with its audio or later.
import differenceBy from 'lodash/differenceBy';
import differenceWith from 'lodash/differenceWith';
import groupBy from 'lodash/groupBy';
import intersectionBy from 'lodash/intersectionBy';
import isEqual from 'lodash/isEqual';

import { type CueSheet, parseCueSheet } from '@/domain/import/cue-sheet';
import { applyCueSheet } from '@/domain/import/cue-tracks';
import {
  type PickedFile,
  removeFileExtension,
  type SidecarKind,
} from '@/domain/import/import-plan';
import { parseLyrics } from '@/domain/lyrics/parse-lyrics';
import { isImageTrack } from '@/domain/playback/segment';
import { TextFileError } from '@/domain/text/text-file-error';
import type { Track } from '@/domain/track';
import { insertImportedTracks } from '@/services/cloud/insert-imported-tracks';
import type { SqlExecutor } from '@/services/database/database';
import { JSON_VALUES } from '@/services/database/json-sql';
import { readTextFile } from '@/services/files/read-text-file';
import { replaceTracks } from '@/services/library/replace-tracks';
import { createTrackId } from '@/services/library/track-id';
import { selectLocalTracksByHash, selectTracksWhere } from '@/services/library/track-repository';
import { saveFileLyrics, selectLyrics } from '@/services/lyrics/lyrics-repository';

import type { AudioFileFinder } from './audio-file-finder';
import type { ImportResult } from './import-result';
import type { ImportServices } from './stage-track';

export type ImportContext = ImportServices & { audioFileFinder: AudioFileFinder };

/** Returns the tracks that were added or changed. */
async function saveCueTracks(
  transaction: SqlExecutor,
  contentHash: string,
  sheet: CueSheet,
): Promise<Track[]> {
  const oldTracks = await selectLocalTracksByHash(transaction, contentHash);
  const [firstTrack, ...otherTracks] = oldTracks;
  if (!firstTrack) throw new TextFileError('Import it together with its audio file.');
  const tracks = applyCueSheet([firstTrack, ...otherTracks], sheet, createTrackId);
  const changedTracks = differenceWith(tracks, oldTracks, isEqual);
  if (changedTracks.length === 0) return [];

  await replaceTracks(transaction, intersectionBy(changedTracks, oldTracks, 'id'));
  await insertImportedTracks(transaction, differenceBy(changedTracks, oldTracks, 'id'));
  const fileLyrics = !isImageTrack(firstTrack) && (await selectLyrics(transaction, firstTrack.id));
  if (fileLyrics) {
    const savedTracks = await selectLocalTracksByHash(transaction, contentHash);
    await saveFileLyrics(transaction, savedTracks, fileLyrics);
  }
  return changedTracks;
}

async function importCueSheet(
  { audioFileFinder, libraryStorage }: ImportContext,
  file: PickedFile,
  text: string,
): Promise<Track[]> {
  const sheet = parseCueSheet(text);
  const fileEntries = Object.entries(groupBy(sheet.tracks, 'fileName'));
  // An image is often renamed together with its sheet, which then still names the old file.
  const ownNames = fileEntries.length === 1 ? [removeFileExtension(file.name)] : [];
  const sheetsByHash = new Map<string, CueSheet>();
  for (const [fileName, tracks] of fileEntries) {
    const names = [fileName, removeFileExtension(fileName), ...ownNames];
    for (const contentHash of await audioFileFinder.findContentHashes(file.folder, names)) {
      sheetsByHash.set(contentHash, { ...sheet, tracks });
    }
  }
  if (sheetsByHash.size === 0) {
    const fileName = sheet.tracks[0]?.fileName || removeFileExtension(file.name);
    throw new TextFileError(`Its audio file “${fileName}” wasn’t found. Import them together.`);
  }

  const changedTracks: Track[] = [];
  await libraryStorage.commitChange([], async (transaction) => {
    for (const [contentHash, fileSheet] of sheetsByHash) {
      changedTracks.push(...(await saveCueTracks(transaction, contentHash, fileSheet)));
    }
  });
  return changedTracks;
}

async function importLyrics(
  { audioFileFinder, database }: ImportContext,
  { folder, name }: PickedFile,
  text: string,
): Promise<Track[]> {
  const lyrics = parseLyrics(text);
  if (!lyrics) throw new TextFileError('It has no words.');
  const hashes = await audioFileFinder.findContentHashes(folder, [removeFileExtension(name)]);
  return database.runTransaction(async (transaction) => {
    const condition = `contentHash IN ${JSON_VALUES}`;
    const tracks = await selectTracksWhere(transaction, condition, [JSON.stringify(hashes)]);
    if (tracks.length === 0) throw new TextFileError('No song with the same file name was found.');
    return saveFileLyrics(transaction, tracks, lyrics);
  });
}

const SIDECAR_HANDLERS = {
  cueSheet: { importText: importCueSheet, warningPrefix: 'CUE sheet not used.' },
  lyrics: { importText: importLyrics, warningPrefix: 'Lyrics not added.' },
};

/** Commits its own changes, and never rejects. A sidecar that changes nothing is skipped. */
export async function importSidecar(
  context: ImportContext,
  kind: SidecarKind,
  file: PickedFile,
): Promise<ImportResult> {
  const { importText, warningPrefix } = SIDECAR_HANDLERS[kind];
  try {
    const tracks = await importText(context, file, await readTextFile(context.fileStorage, file));
    return tracks.length > 0 ? { outcome: 'imported', file, tracks } : { outcome: 'skipped', file };
  } catch (error) {
    if (!(error instanceof TextFileError)) context.logger.logError(error);
    const cause =
      error instanceof TextFileError ? error.userMessage : 'It couldn’t be read or saved.';
    return { outcome: 'warning', file, message: `${warningPrefix} ${cause}` };
  }
}
