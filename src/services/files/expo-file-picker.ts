import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { isHiddenName, type PickedFile } from '@/domain/import/import-plan';
import { IMPORTED_FOLDER } from '@/domain/library/collection';

import type { FilePicker, FileSelection } from './file-picker';

function listFilesRecursively(directory: Directory, folder: string): PickedFile[] {
  return directory
    .list()
    .filter((entry) => !isHiddenName(entry.name))
    .flatMap((entry) =>
      entry instanceof Directory
        ? listFilesRecursively(entry, folder ? `${folder}/${entry.name}` : entry.name)
        : {
            uri: entry.uri,
            name: entry.name,
            folder: folder || IMPORTED_FOLDER,
            byteCount: entry.size,
          },
    );
}

/** A file whose size has changed was still being copied when it was listed, and is kept. */
async function deleteUnchangedFiles(pickedFiles: PickedFile[]): Promise<void> {
  for (const { uri, byteCount } of pickedFiles) {
    const file = new File(uri);
    if (file.exists && file.size === byteCount) file.delete();
  }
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
    release: usesCopies ? () => deleteUnchangedFiles(files) : undefined,
  };
}

async function pickDirectory(): Promise<FileSelection | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    // The name of an Android document tree starts with its volume, as in "primary:Music".
    const name = Platform.OS === 'android' ? directory.name.replace(/^[^:]*:/, '') : directory.name;
    return { kind: 'directory', files: listFilesRecursively(directory, name) };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

async function listSharedFiles(): Promise<FileSelection | null> {
  if (Platform.OS !== 'ios') return null;
  const files = listFilesRecursively(Paths.document, '');
  return { kind: 'directory', files, release: deleteUnchangedFiles };
}

export const expoFilePicker: FilePicker = { pickFiles, pickDirectory, listSharedFiles };
