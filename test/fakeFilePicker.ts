import type { ExternalFile, FileSelection } from '@/services/files/file-picker';

/** Answers each pick with `selection`. Null is a cancelled pick. */
export function createFakeFilePicker() {
  const picker = {
    selection: null as FileSelection | null,
    sharedSelection: null as FileSelection | null,
    pickFiles: async () => picker.selection,
    pickDirectory: async () => picker.selection,
    listSharedFiles: async () => picker.sharedSelection,
  };
  return picker;
}

/** Answers each pick with `file`. Null is a cancelled pick. */
export function createFakeSingleFilePicker() {
  const picker = {
    file: null as ExternalFile | null,
    pickFile: async () => picker.file,
  };
  return picker;
}
