import { type PickedFile, planImport } from '@/domain/import/import-plan';
import type { AppStores } from '@/stores/app-stores';
import type { StoreContext } from '@/stores/store-context';

function getFileKey({ uri, byteCount }: PickedFile): string {
  return `${byteCount}:${uri}`;
}

/** Imports the files that a computer has copied to the app, at launch and on each return to it. */
export function connectSharedFiles(
  { appLifecycle, filePicker, logger }: StoreContext,
  { importStore }: AppStores,
): void {
  // A file that fails stays where it is. It is reported once per launch, unless it changes.
  const attemptedFileKeys = new Set<string>();

  async function importSharedFiles(): Promise<void> {
    const selection = await filePicker.listSharedFiles();
    if (!selection) return;
    const files = selection.files.filter((file) => !attemptedFileKeys.has(getFileKey(file)));
    const tasks = planImport(selection.kind, files);
    if (tasks.length === 0) return;
    tasks.forEach(({ file }) => attemptedFileKeys.add(getFileKey(file)));
    await importStore.getState().importSelection({ ...selection, files });
  }

  function startImport(): void {
    importSharedFiles().catch(logger.logError);
  }

  startImport();
  appLifecycle.subscribeToForeground(startImport);
}
