import partition from 'lodash/partition';

import { isSidecarFile, type PickedFile, planImport } from '@/domain/import/import-plan';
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
    const [attemptedFiles, newFiles] = partition(selection.files, (file) =>
      attemptedFileKeys.has(getFileKey(file)),
    );
    const tasks = planImport(selection.kind, newFiles);
    if (tasks.length === 0) return;
    tasks.forEach(({ file }) => attemptedFileKeys.add(getFileKey(file)));
    // A CUE sheet or a lyrics file may have arrived before its audio.
    const folders = new Set(tasks.map(({ file }) => file.folder));
    const sidecars = attemptedFiles.filter(
      (file) => isSidecarFile(file) && folders.has(file.folder),
    );
    const files = [...newFiles, ...sidecars];
    await importStore.getState().importSelection({ ...selection, files });
  }

  function startImport(): void {
    importSharedFiles().catch(logger.logError);
  }

  startImport();
  appLifecycle.subscribeToForeground(startImport);
}
