import { IMPORTED_FOLDER } from '@/domain/library/collection';
import type { FileSelection } from '@/services/files/file-picker';
import { createPickedFile, listPickedFiles } from '@dev/node/list-picked-files';

import type { TestApp } from './test-app';

export function selectFiles(...paths: string[]): FileSelection {
  return { kind: 'files', files: paths.map((path) => createPickedFile(path, IMPORTED_FOLDER)) };
}

export function selectDirectory(directory: string): FileSelection {
  return { kind: 'directory', files: listPickedFiles(directory) };
}

/** Resolves to the import store's final state. */
export async function runImport({ importStore }: TestApp, selection: FileSelection) {
  await importStore.getState().importSelection(selection);
  return importStore.getState();
}

export async function listStoredPaths(
  { services }: TestApp,
  directories = ['staging', 'tracks', 'artwork'],
) {
  const files = await Promise.all(directories.map(services.fileStorage.listFiles));
  return files.flat().map(({ path }) => path);
}
