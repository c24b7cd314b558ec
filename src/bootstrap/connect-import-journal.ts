import { createInterruptedImportNotice } from '@/domain/storage/notices';
import { createTaskQueue } from '@/services/async/task-queue';
import type { AppStores } from '@/stores/app-stores';
import type { StoreContext } from '@/stores/store-context';

/** Holds the number of files while an import runs. */
const RUNNING_IMPORT_KEY = 'runningImport';

/** Reports an import that a killed process left unfinished. Call it before any import starts. */
export function connectImportJournal(
  { keyValueStorage, logger, noticeStore }: StoreContext,
  { importStore }: AppStores,
): void {
  const enqueueTask = createTaskQueue();

  // The import cannot resume by itself, because access to picked files ends with the process.
  async function reportInterruptedImport(): Promise<void> {
    const fileCount = Number(await keyValueStorage.getItem(RUNNING_IMPORT_KEY));
    if (!fileCount) return;
    noticeStore.getState().addNotice(createInterruptedImportNotice(fileCount));
    await keyValueStorage.removeItem(RUNNING_IMPORT_KEY);
  }

  enqueueTask(reportInterruptedImport).catch(logger.logError);
  importStore.subscribe(({ status, totalCount }, previousState) => {
    if (status === previousState.status && totalCount === previousState.totalCount) return;
    enqueueTask(() =>
      status === 'running'
        ? keyValueStorage.setItem(RUNNING_IMPORT_KEY, String(totalCount))
        : keyValueStorage.removeItem(RUNNING_IMPORT_KEY),
    ).catch(logger.logError);
  });
}
