import type { PickedFile, SelectionKind } from '@/domain/import/import-plan';
import { IMPORTED_FOLDER } from '@/domain/library/collection';
import type { FilePicker, FileSelection, SingleFilePicker } from '@/services/files/file-picker';

function convertToPickedFile(file: File): PickedFile {
  const folder = file.webkitRelativePath.split('/').slice(0, -1).join('/') || IMPORTED_FOLDER;
  return { uri: URL.createObjectURL(file), name: file.name, folder, byteCount: file.size };
}

/** Resolves to null if the user cancels. */
function openFileInput(
  options: Partial<Pick<HTMLInputElement, 'multiple' | 'webkitdirectory'>>,
): Promise<PickedFile[] | null> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, ...options });
  document.body.append(input);
  const files = new Promise<PickedFile[] | null>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? [], convertToPickedFile));
    input.oncancel = () => resolve(null);
  });
  input.click();
  return files.finally(() => input.remove());
}

async function pickSelection(kind: SelectionKind): Promise<FileSelection | null> {
  const files = await openFileInput({ multiple: true, webkitdirectory: kind === 'directory' });
  return files && { kind, files };
}

export const browserFilePicker: FilePicker = {
  pickFiles: () => pickSelection('files'),
  pickDirectory: () => pickSelection('directory'),
  listSharedFiles: async () => null,
};

export const browserSingleFilePicker: SingleFilePicker = {
  async pickFile() {
    const files = await openFileInput({ multiple: false });
    return files?.[0] ?? null;
  },
};
