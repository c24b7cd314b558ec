import type { PickedFile, SelectionKind } from '@/domain/import/import-plan';
import { IMPORTED_FOLDER } from '@/domain/library/collection';
import type { FilePicker, FileSelection } from '@/services/files/file-picker';

function convertToPickedFile(file: File): PickedFile {
  const folder = file.webkitRelativePath.split('/').slice(0, -1).join('/') || IMPORTED_FOLDER;
  return { uri: URL.createObjectURL(file), name: file.name, folder, byteCount: file.size };
}

function openFileInput(kind: SelectionKind): Promise<FileSelection | null> {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    hidden: true,
    multiple: true,
    webkitdirectory: kind === 'directory',
  });
  document.body.append(input);
  const selection = new Promise<FileSelection | null>((resolve) => {
    input.onchange = () =>
      resolve({ kind, files: Array.from(input.files ?? [], convertToPickedFile) });
    input.oncancel = () => resolve(null);
  });
  input.click();
  return selection.finally(() => input.remove());
}

export const browserFilePicker: FilePicker = {
  pickFiles: () => openFileInput('files'),
  pickDirectory: () => openFileInput('directory'),
  listSharedFiles: async () => null,
};
