import { nanoid } from 'nanoid/non-secure';

import { createTaskQueue } from '@/services/async/task-queue';
import type { Database, SqlExecutor } from '@/services/database/database';
import type { FileStorage } from '@/services/files/file-storage';

import { addOrphanCandidates, deleteOrphanFiles } from './orphan-files';

/** Holds files that are not in the library yet. It is emptied at launch. */
const STAGING_DIRECTORY = 'staging';

export interface StagedFile {
  stagingPath: string;
  /** The path that a track's `uri` or `artworkPath` refers to. */
  path: string;
}

/** Changes the library's rows and files together, so that neither outlives the other. */
export interface LibraryStorage {
  /**
   * Moves `stagedFiles` into the library, runs `writeRows` in a transaction, and deletes the files
   * that no track refers to afterwards, also when a step fails.
   */
  commitChange(
    stagedFiles: readonly StagedFile[],
    writeRows: (transaction: SqlExecutor) => Promise<void>,
  ): Promise<void>;
  /** Deletes what a killed process left behind. */
  recoverFiles(): Promise<void>;
}

export function createStagingPath(): string {
  return `${STAGING_DIRECTORY}/${nanoid()}`;
}

export function createLibraryStorage(database: Database, fileStorage: FileStorage): LibraryStorage {
  // One change's clean-up must not delete the files of another whose rows are not written yet.
  const enqueueTask = createTaskQueue();

  async function moveStagedFile({ stagingPath, path }: StagedFile): Promise<void> {
    // A path is derived from its content, so an existing file is identical.
    if (await fileStorage.hasFile(path)) await fileStorage.deleteFile(stagingPath);
    else await fileStorage.moveFile(stagingPath, path);
  }

  return {
    commitChange: (stagedFiles, writeRows) =>
      enqueueTask(async () => {
        try {
          const paths = stagedFiles.map(({ path }) => path);
          await addOrphanCandidates(database, paths);
          for (const stagedFile of stagedFiles) await moveStagedFile(stagedFile);
          await database.runTransaction(writeRows);
        } catch (error) {
          for (const { stagingPath } of stagedFiles) await fileStorage.deleteFile(stagingPath);
          throw error;
        } finally {
          await deleteOrphanFiles(database, fileStorage);
        }
      }),

    recoverFiles: () =>
      enqueueTask(async () => {
        for (const { path } of await fileStorage.listFiles(STAGING_DIRECTORY)) {
          await fileStorage.deleteFile(path);
        }
        await deleteOrphanFiles(database, fileStorage);
      }),
  };
}
