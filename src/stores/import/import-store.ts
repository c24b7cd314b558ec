import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ImportTask, type PickedFile, planImport } from '@/domain/import/import-plan';
import { createTaskQueue } from '@/services/async/task-queue';
import type { FileSelection } from '@/services/files/file-picker';
import { importFiles } from '@/services/import/import-files';
import type { ImportFailure, ImportResult, ImportWarning } from '@/services/import/import-result';
import { invalidateLibraryQueries } from '@/stores/library/library-queries';
import type { StoreContext } from '@/stores/store-context';

/** A refresh reads each open list again, which takes longer as the library grows. */
const MIN_REFRESH_INTERVAL_MS = 2000;

export interface ImportProgress {
  status: 'idle' | 'running' | 'done' | 'cancelled';
  totalCount: number;
  importedCount: number;
  skippedCount: number;
  failures: ImportFailure[];
  warnings: ImportWarning[];
  currentFileName: string;
  latestArtworkPath: string | null;
}

export interface ImportState extends ImportProgress {
  /** Joins the running import if there is one. Resolves when `selection` has been processed. */
  importSelection(selection: FileSelection): Promise<void>;
  cancelImport(): void;
  /** Forgets a finished import's report. */
  clearReport(): void;
}

export type ImportStore = StoreApi<ImportState>;

const IDLE_PROGRESS: ImportProgress = {
  status: 'idle',
  totalCount: 0,
  importedCount: 0,
  skippedCount: 0,
  failures: [],
  warnings: [],
  currentFileName: '',
  latestArtworkPath: null,
};

export function getProcessedCount(progress: ImportProgress): number {
  const { importedCount, skippedCount, failures, warnings } = progress;
  return importedCount + skippedCount + failures.length + warnings.length;
}

export function getProgressPercent(progress: ImportProgress): number {
  return Math.floor((getProcessedCount(progress) / Math.max(1, progress.totalCount)) * 100);
}

function addResult(progress: ImportProgress, result: ImportResult): ImportProgress {
  switch (result.outcome) {
    case 'imported':
      return {
        ...progress,
        importedCount: progress.importedCount + 1,
        latestArtworkPath: result.tracks[0]?.artworkPath ?? null,
      };
    case 'skipped':
      return { ...progress, skippedCount: progress.skippedCount + 1 };
    case 'failed':
      return { ...progress, failures: [...progress.failures, result] };
    case 'warning':
      return { ...progress, warnings: [...progress.warnings, result] };
  }
}

export function createImportStore(context: StoreContext): ImportStore {
  const enqueueTask = createTaskQueue();
  const pendingControllers = new Set<AbortController>();
  let nextRefreshTimeMs = 0;

  function refreshScreens(): void {
    nextRefreshTimeMs = context.scheduler.getCurrentTimeMs() + MIN_REFRESH_INTERVAL_MS;
    invalidateLibraryQueries(context.queryClient);
  }

  return createStore<ImportState>((set, get) => {
    async function runImport(
      selection: FileSelection,
      tasks: ImportTask[],
      signal: AbortSignal,
    ): Promise<void> {
      const storedFiles: PickedFile[] = [];
      await importFiles(context, tasks, {
        signal,
        onFileStart: (file) => set({ currentFileName: file.name }),
        onBatchEnd(results) {
          const storedResults = results.filter(
            ({ outcome }) => outcome === 'imported' || outcome === 'skipped',
          );
          storedFiles.push(...storedResults.map(({ file }) => file));
          set(results.reduce(addResult, get()));
          if (context.scheduler.getCurrentTimeMs() >= nextRefreshTimeMs) refreshScreens();
        },
      }).finally(refreshScreens);
      await selection.release?.(storedFiles);
    }

    return {
      ...IDLE_PROGRESS,

      async importSelection(selection) {
        const tasks = planImport(selection.kind, selection.files);
        const abortController = new AbortController();
        if (pendingControllers.size === 0) set(IDLE_PROGRESS);
        pendingControllers.add(abortController);
        set({ status: 'running', totalCount: get().totalCount + tasks.length });

        const { signal } = abortController;
        await enqueueTask(() => runImport(selection, tasks, signal)).catch(context.logger.logError);

        pendingControllers.delete(abortController);
        if (pendingControllers.size === 0) set({ status: signal.aborted ? 'cancelled' : 'done' });
      },

      cancelImport: () => pendingControllers.forEach((controller) => controller.abort()),

      clearReport() {
        if (get().status !== 'running') set(IDLE_PROGRESS);
      },
    };
  });
}
