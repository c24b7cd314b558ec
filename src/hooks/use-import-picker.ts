import { router } from 'expo-router';

import type { SelectionKind } from '@/domain/import/import-plan';

import { useServices, useStores } from './use-app';

/** Returns a function that opens the system picker, starts the import and shows its progress. */
export function useImportPicker(navigation: 'push' | 'replace'): (kind: SelectionKind) => void {
  const { filePicker } = useServices();
  const { importStore, toastStore } = useStores();

  async function importPickedFiles(kind: SelectionKind): Promise<void> {
    const selection = await (kind === 'files'
      ? filePicker.pickFiles()
      : filePicker.pickDirectory());
    if (!selection) return;
    void importStore.getState().importSelection(selection);
    router[navigation]('/import-progress');
  }

  return (kind) => {
    importPickedFiles(kind).catch((error: unknown) =>
      toastStore.getState().showError('Those files couldn’t be opened.', error),
    );
  };
}
