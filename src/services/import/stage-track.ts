import compact from 'lodash/compact';

import { ImportError, MAX_IMPORT_BYTE_COUNT } from '@/domain/import/import-error';
import type { ImportTask, PickedFile } from '@/domain/import/import-plan';
import { interpretTags } from '@/domain/import/interpret-tags';
import type { Lyrics } from '@/domain/lyrics/lyrics';
import { NEW_TRACK_DEFAULTS, type Track } from '@/domain/track';
import type { AppServices } from '@/services/app-services';
import { type FileStorage, readStoredFile } from '@/services/files/file-storage';
import { hasFreeSpace } from '@/services/files/free-space';
import {
  createStagingPath,
  type LibraryStorage,
  type StagedFile,
} from '@/services/library/library-storage';
import { createTrackId } from '@/services/library/track-id';
import { selectLocalTracksByHash } from '@/services/library/track-repository';
import { readMetadata } from '@/services/metadata/read-metadata';

import type { StageCover } from './stage-artwork';

const TRACK_DIRECTORY = 'tracks';

export type ImportServices = Pick<
  AppServices,
  'database' | 'fileStorage' | 'scheduler' | 'logger'
> & {
  libraryStorage: LibraryStorage;
};

export interface StagedImport {
  contentHash: string;
  stagedFiles: StagedFile[];
  newTracks: Track[];
  lyrics: Lyrics | null;
  /** Existing tracks whose file was missing and that this import restores. */
  restoredTracks: Track[];
}

/** The files that one commit will add. */
export interface ImportBatch {
  stagedImports: StagedImport[];
  stageCover: StageCover;
}

async function copyPickedFile(
  fileStorage: FileStorage,
  file: PickedFile,
  stagingPath: string,
): Promise<void> {
  if (file.byteCount === 0) throw new ImportError('empty');
  if (file.byteCount > MAX_IMPORT_BYTE_COUNT) throw new ImportError('tooLarge');
  if (!(await hasFreeSpace(fileStorage, file.byteCount))) throw new ImportError('noSpace');
  try {
    await fileStorage.copyFile(file.uri, stagingPath);
  } catch (error) {
    const reason = (await hasFreeSpace(fileStorage, 0)) ? 'unreadable' : 'noSpace';
    throw new ImportError(reason, { cause: error });
  }
}

async function stageNewTrack(
  services: ImportServices,
  { file, coverFile }: ImportTask,
  stagingPath: string,
  contentHash: string,
  stageCover: StageCover,
): Promise<StagedImport> {
  const { fileStorage, scheduler } = services;
  const { rawTags, properties, replayGain, lyrics, artwork } = await readStoredFile(
    fileStorage,
    stagingPath,
    readMetadata,
  );
  const stagedArtwork = await stageCover(artwork, coverFile);
  const track: Track = {
    ...NEW_TRACK_DEFAULTS,
    ...interpretTags(rawTags, file),
    ...properties,
    ...replayGain,
    id: createTrackId(),
    source: 'local',
    uri: `${TRACK_DIRECTORY}/${contentHash}.${properties.format}`,
    folder: file.folder.normalize('NFC'),
    fileName: file.name.normalize('NFC'),
    byteCount: file.byteCount,
    contentHash,
    artworkPath: stagedArtwork?.path ?? null,
    addedAt: scheduler.getCurrentTimeMs(),
  };
  const stagedFiles = compact([{ stagingPath, path: track.uri }, stagedArtwork]);
  return { contentHash, stagedFiles, newTracks: [track], lyrics, restoredTracks: [] };
}

/**
 * Copies a file to the staging directory and reads it. `stagedImport` is null if the content is
 * already in the library or in the batch. Only a StagedImport leaves a file behind.
 */
export async function stageImport(
  services: ImportServices,
  task: ImportTask,
  { stagedImports, stageCover }: ImportBatch,
): Promise<{ contentHash: string; stagedImport: StagedImport | null }> {
  const { database, fileStorage } = services;
  const stagingPath = createStagingPath();
  let stagedImport: StagedImport | null = null;
  try {
    await copyPickedFile(fileStorage, task.file, stagingPath);
    const contentHash = await fileStorage.hashFile(stagingPath);
    const isInBatch = stagedImports.some((staged) => staged.contentHash === contentHash);
    if (isInBatch) return { contentHash, stagedImport };

    const existingTracks = await selectLocalTracksByHash(database, contentHash);
    const existingPath = existingTracks[0]?.uri;
    if (existingPath === undefined) {
      stagedImport = await stageNewTrack(services, task, stagingPath, contentHash, stageCover);
    } else if (!(await fileStorage.hasFile(existingPath))) {
      stagedImport = {
        contentHash,
        stagedFiles: [{ stagingPath, path: existingPath }],
        newTracks: [],
        lyrics: null,
        restoredTracks: existingTracks,
      };
    }
    return { contentHash, stagedImport };
  } finally {
    if (!stagedImport) await fileStorage.deleteFile(stagingPath);
  }
}
