import compact from 'lodash/compact';

import type { ImportTask } from '@/domain/import/import-plan';
import { interpretTags } from '@/domain/import/interpret-tags';
import type { Lyrics } from '@/domain/lyrics/lyrics';
import { NEW_TRACK_DEFAULTS, type Track } from '@/domain/track';
import type { AppServices } from '@/services/app-services';
import { readStoredFile } from '@/services/files/file-storage';
import { type LibraryStorage, type StagedFile } from '@/services/library/library-storage';
import { createTrackId } from '@/services/library/track-id';
import {
  selectLocalPathByHash,
  selectLocalTracksByHash,
} from '@/services/library/track-repository';
import { type FileMetadata, readMetadata } from '@/services/metadata/read-metadata';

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

interface AudioCopy {
  stagingPath: string;
  contentHash: string;
  metadata: FileMetadata;
}

async function stageNewTrack(
  { scheduler }: ImportServices,
  { file, coverFile }: ImportTask,
  { stagingPath, contentHash, metadata }: AudioCopy,
  stageCover: StageCover,
): Promise<StagedImport> {
  const { rawTags, properties, replayGain, lyrics, artwork } = metadata;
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
 * Reads the task's copy at `stagingPath`. `stagedImport` is null if the content is
 * already in the library or in the batch. Only a StagedImport leaves a file behind.
 */
export async function stageImport(
  services: ImportServices,
  task: ImportTask,
  stagingPath: string,
  { stagedImports, stageCover }: ImportBatch,
): Promise<{ contentHash: string; stagedImport: StagedImport | null }> {
  const { database, fileStorage } = services;
  let stagedImport: StagedImport | null = null;
  try {
    // A native thread hashes the file while JavaScript reads its tags.
    const [contentHash, metadata] = await Promise.all([
      fileStorage.hashFile(stagingPath),
      readStoredFile(fileStorage, stagingPath, readMetadata),
    ]);
    const isInBatch = stagedImports.some((staged) => staged.contentHash === contentHash);
    if (isInBatch) return { contentHash, stagedImport };

    const existingPath = await selectLocalPathByHash(database, contentHash);
    if (existingPath === null) {
      const copy = { stagingPath, contentHash, metadata };
      stagedImport = await stageNewTrack(services, task, copy, stageCover);
    } else if (!(await fileStorage.hasFile(existingPath))) {
      stagedImport = {
        contentHash,
        stagedFiles: [{ stagingPath, path: existingPath }],
        newTracks: [],
        lyrics: null,
        restoredTracks: await selectLocalTracksByHash(database, contentHash),
      };
    }
    return { contentHash, stagedImport };
  } finally {
    if (!stagedImport) await fileStorage.deleteFile(stagingPath);
  }
}
