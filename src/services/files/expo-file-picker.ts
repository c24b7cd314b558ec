import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from '@/domain/import/import-plan';
import { IMPORTED_FOLDER } from '@/domain/library/collection';
import type { Logger } from '@/services/logging/logger';
import { asyncFilesModule } from '@modules/device-audio/async-files';

import { listFilesRecursively } from './directory-listing';
import type { FilePicker, FileSelection } from './file-picker';
import { selectSharedFiles } from './shared-directory';

async function deleteFiles(files: PickedFile[]): Promise<void> {
  for (const { uri } of files) await asyncFilesModule.deleteFile(uri);
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && /CANCELLED/.test(String(error.code));
}

async function pickFiles(): Promise<FileSelection | null> {
  // iOS deletes its own copies of picked files shortly after the picker closes. Android grants
  // access to the originals, which must not be deleted.
  const usesCopies = Platform.OS === 'ios';
  // No type filter: neither platform classifies every supported format, such as APE, as audio.
  const result = await getDocumentAsync({ multiple: true, copyToCacheDirectory: usesCopies });
  if (result.canceled) return null;
  const files = result.assets.map(({ uri, name, size }) => ({
    uri,
    name,
    folder: IMPORTED_FOLDER,
    byteCount: size ?? new File(uri).size,
  }));
  return {
    kind: 'files',
    files,
    release: usesCopies ? () => deleteFiles(files) : undefined,
  };
}

async function pickDirectory(): Promise<FileSelection | null> {
  try {
    // On iOS the directory's security scope stays open for the life of the process.
    const directory = await Directory.pickDirectoryAsync();
    const { uri, name } =
      Platform.OS === 'android' ? await asyncFilesModule.getTreeRoot(directory.uri) : directory;
    return { kind: 'directory', files: await listFilesRecursively(uri, name) };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export function createExpoFilePicker(logger: Logger): FilePicker {
  return {
    pickFiles,
    pickDirectory,
    listSharedFiles: async () =>
      Platform.OS === 'ios' ? selectSharedFiles(Paths.document.uri, logger) : null,
  };
}
