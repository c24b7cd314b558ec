import { ImportError, type ImportFailureReason } from '@/domain/import/import-error';
import type { ImportTask, PickedFile } from '@/domain/import/import-plan';
import type { Track } from '@/domain/track';
import { insertImportedTracks } from '@/services/cloud/insert-imported-tracks';
import type { LibraryStorage } from '@/services/library/library-storage';
import { updateTrack } from '@/services/library/track-repository';

import { type ImportServices, type StagedImport, stageImport } from './stage-track';

const MAX_BATCH_FILE_COUNT = 100;
const MAX_BATCH_DURATION_MS = 500;

export type ImportResult =
  | { outcome: 'imported'; file: PickedFile; tracks: Track[] }
  | { outcome: 'skipped'; file: PickedFile }
  | { outcome: 'failed'; file: PickedFile; reason: ImportFailureReason };

export interface ImportOptions {
  /** Aborting stops the import after the current file and keeps what was imported. */
  signal: AbortSignal;
  onFileStart(file: PickedFile): void;
  /** Called after each transaction, with one result for each of its files. */
  onBatchEnd(results: ImportResult[]): void;
}

type ImportDependencies = ImportServices & { libraryStorage: LibraryStorage };

interface Batch {
  stagedImports: StagedImport[];
  results: ImportResult[];
}

/** Stages a prefix of `tasks`: as many files as fit in MAX_BATCH_DURATION_MS. */
async function stageBatch(
  services: ImportServices,
  tasks: readonly ImportTask[],
  { signal, onFileStart }: ImportOptions,
): Promise<Batch> {
  const { scheduler, logger } = services;
  const deadlineMs = scheduler.getCurrentTimeMs() + MAX_BATCH_DURATION_MS;
  const stagedImports: StagedImport[] = [];
  const results: ImportResult[] = [];
  for (const task of tasks) {
    const { file } = task;
    onFileStart(file);
    try {
      const pendingHashes = stagedImports.map(({ contentHash }) => contentHash);
      const stagedImport = await stageImport(services, task, pendingHashes);
      if (stagedImport) {
        stagedImports.push(stagedImport);
        results.push({ outcome: 'imported', file, tracks: stagedImport.newTracks });
      } else {
        results.push({ outcome: 'skipped', file });
      }
    } catch (error) {
      if (!(error instanceof ImportError)) logger.logError(error);
      const reason = error instanceof ImportError ? error.reason : 'notSaved';
      results.push({ outcome: 'failed', file, reason });
    }
    if (signal.aborted || scheduler.getCurrentTimeMs() >= deadlineMs) break;
  }
  return { stagedImports, results };
}

async function commitBatch(
  { libraryStorage, logger }: ImportDependencies,
  { stagedImports, results }: Batch,
): Promise<ImportResult[]> {
  if (stagedImports.length === 0) return results;
  try {
    const stagedFiles = stagedImports.flatMap((staged) => staged.stagedFiles);
    await libraryStorage.commitChange(stagedFiles, async (transaction) => {
      const newTracks = stagedImports.flatMap((staged) => staged.newTracks);
      await insertImportedTracks(transaction, newTracks);
      for (const track of stagedImports.flatMap((staged) => staged.restoredTracks)) {
        await updateTrack(transaction, track.id, { availability: 'available' });
      }
    });
    return results;
  } catch (error) {
    logger.logError(error);
    // A skipped file may duplicate one of this batch, so it is not known to be stored either.
    return results.map((result) =>
      result.outcome === 'failed'
        ? result
        : { outcome: 'failed', file: result.file, reason: 'notSaved' },
    );
  }
}

/** Imports `tasks` in batches. A file that fails is reported and the others continue. */
export async function importFiles(
  dependencies: ImportDependencies,
  tasks: readonly ImportTask[],
  options: ImportOptions,
): Promise<void> {
  let taskIndex = 0;
  while (taskIndex < tasks.length && !options.signal.aborted) {
    const batchTasks = tasks.slice(taskIndex, taskIndex + MAX_BATCH_FILE_COUNT);
    const batch = await stageBatch(dependencies, batchTasks, options);
    options.onBatchEnd(await commitBatch(dependencies, batch));
    taskIndex += batch.results.length;
  }
}
