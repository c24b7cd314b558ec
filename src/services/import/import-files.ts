import takeWhile from 'lodash/takeWhile';
import uniq from 'lodash/uniq';

import { ImportError } from '@/domain/import/import-error';
import type { ImportTask, PickedFile } from '@/domain/import/import-plan';
import { insertImportedTracks } from '@/services/cloud/insert-imported-tracks';
import type { SqlExecutor } from '@/services/database/database';
import { selectLocalTracksByHash, updateTrack } from '@/services/library/track-repository';
import { saveFileLyrics } from '@/services/lyrics/lyrics-repository';

import { type AudioCopier, createAudioCopier } from './audio-copier';
import { createAudioFileFinder } from './audio-file-finder';
import type { ImportResult } from './import-result';
import { type ImportContext, importSidecar } from './import-sidecar';
import { createCoverStager } from './stage-artwork';
import {
  type ImportBatch,
  type ImportServices,
  type StagedImport,
  stageImport,
} from './stage-track';

const MAX_BATCH_FILE_COUNT = 100;
const MAX_BATCH_DURATION_MS = 500;

export interface ImportOptions {
  /** Aborting stops the import after the current file and keeps what was imported. */
  signal: AbortSignal;
  onFileStart(file: PickedFile): void;
  /** Called when a batch has been saved, with one result for each of its files. */
  onBatchEnd(results: ImportResult[]): void;
}

/** Runs `runTask` on a prefix of `tasks`: as many as fit in MAX_BATCH_DURATION_MS. */
async function runBatch(
  { scheduler }: ImportContext,
  tasks: readonly ImportTask[],
  { signal, onFileStart }: ImportOptions,
  runTask: (task: ImportTask) => Promise<ImportResult>,
): Promise<ImportResult[]> {
  const deadlineMs = scheduler.getCurrentTimeMs() + MAX_BATCH_DURATION_MS;
  const results: ImportResult[] = [];
  for (const task of tasks) {
    onFileStart(task.file);
    results.push(await runTask(task));
    if (signal.aborted || scheduler.getCurrentTimeMs() >= deadlineMs) break;
  }
  return results;
}

/** Appends to `batch` unless the file fails or is a duplicate. */
async function stageAudioFile(
  context: ImportContext,
  task: ImportTask,
  batch: ImportBatch,
  audioCopier: AudioCopier,
): Promise<ImportResult> {
  const { file } = task;
  try {
    const stagingPath = await audioCopier.takeNextCopy();
    const { contentHash, stagedImport } = await stageImport(context, task, stagingPath, batch);
    context.audioFileFinder.addSelectedFile({ ...file, contentHash });
    if (!stagedImport) return { outcome: 'skipped', file };
    batch.stagedImports.push(stagedImport);
    return { outcome: 'imported', file, tracks: stagedImport.newTracks };
  } catch (error) {
    context.audioFileFinder.addSelectedFile({ ...file, contentHash: null });
    if (error instanceof ImportError) return { outcome: 'failed', file, reason: error.reason };
    context.logger.logError(error);
    return { outcome: 'failed', file, reason: 'notSaved' };
  }
}

async function writeRows(transaction: SqlExecutor, stagedImports: StagedImport[]): Promise<void> {
  const newTracks = stagedImports.flatMap((staged) => staged.newTracks);
  await insertImportedTracks(transaction, newTracks);
  for (const track of stagedImports.flatMap((staged) => staged.restoredTracks)) {
    await updateTrack(transaction, track.id, { availability: 'available' });
  }
  for (const { contentHash, lyrics } of stagedImports) {
    if (!lyrics) continue;
    // A track that replaced a cloud track is stored under that one's id.
    const savedTracks = await selectLocalTracksByHash(transaction, contentHash);
    await saveFileLyrics(transaction, savedTracks, lyrics);
  }
}

async function commitBatch(
  { libraryStorage, logger }: ImportContext,
  stagedImports: StagedImport[],
  results: ImportResult[],
): Promise<ImportResult[]> {
  if (stagedImports.length === 0) return results;
  try {
    const stagedFiles = uniq(stagedImports.flatMap((staged) => staged.stagedFiles));
    await libraryStorage.commitChange(stagedFiles, (transaction) =>
      writeRows(transaction, stagedImports),
    );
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

/** A sidecar needs its audio to be committed, so a batch holds only audio or only sidecars. */
function getBatchTasks(tasks: readonly ImportTask[], startIndex: number): ImportTask[] {
  const nextTasks = tasks.slice(startIndex, startIndex + MAX_BATCH_FILE_COUNT);
  return takeWhile(nextTasks, ({ kind }) => kind === nextTasks[0]?.kind);
}

/** Imports `tasks` in batches. A file that fails is reported and the others continue. */
export async function importFiles(
  services: ImportServices,
  tasks: readonly ImportTask[],
  options: ImportOptions,
): Promise<void> {
  const context = { ...services, audioFileFinder: createAudioFileFinder(services.database) };
  const audioFiles = tasks.filter(({ kind }) => kind === 'audio').map(({ file }) => file);
  const audioCopier = createAudioCopier(services.fileStorage, audioFiles);
  let taskIndex = 0;
  while (taskIndex < tasks.length && !options.signal.aborted) {
    const batch: ImportBatch = { stagedImports: [], stageCover: createCoverStager(context) };
    const results = await runBatch(context, getBatchTasks(tasks, taskIndex), options, (task) =>
      task.kind === 'audio'
        ? stageAudioFile(context, task, batch, audioCopier)
        : importSidecar(context, task.kind, task.file),
    );
    options.onBatchEnd(await commitBatch(context, batch.stagedImports, results));
    taskIndex += results.length;
  }
  await audioCopier.discardLookahead();
}
