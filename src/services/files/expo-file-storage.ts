import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { asyncFilesModule } from '@modules/device-audio/async-files';

import type { FileStorage, RandomAccessFile } from './file-storage';

/** Returns the persistent directory. On iOS it is not Documents, which file sharing exposes. */
export function getDataDirectory(): Directory {
  return Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'Application Support', 'Duskdial')
    : new Directory(Paths.document, 'Duskdial');
}

export function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'Duskdial');
}

export function openRandomAccessFile(file: File): RandomAccessFile {
  const handle = file.open(FileMode.ReadOnly);
  const byteCount = file.size;
  return {
    byteCount,
    async readBytes(position, length) {
      if (position >= byteCount) return new Uint8Array(0);
      handle.offset = position;
      return handle.readBytes(Math.min(length, byteCount - position));
    },
    close: async () => handle.close(),
  };
}

async function hashBytes(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.MD5, new Uint8Array(bytes));
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createExpoFileStorage(rootDirectory: Directory): FileStorage {
  function getUri(path: string): string {
    return Paths.join(rootDirectory, path);
  }

  function getFile(path: string): File {
    return new File(rootDirectory, path);
  }

  function prepareDestination(path: string): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    getUri,
    hasFile: async (path) => getFile(path).exists,
    async listFiles(directoryPath) {
      const directory = new Directory(rootDirectory, directoryPath);
      const entries = directory.exists ? await asyncFilesModule.listDirectory(directory.uri) : [];
      return entries
        .filter((entry) => !entry.isDirectory)
        .map(({ name, byteCount, changedAt }) => ({
          path: `${directoryPath}/${name}`,
          byteCount,
          modifiedAt: changedAt,
        }));
    },
    openFile: async (path) => openRandomAccessFile(getFile(path)),
    copyFile: async (sourceUri, path) => new File(sourceUri).copy(prepareDestination(path)),
    writeFile: async (path, bytes) => prepareDestination(path).write(bytes),
    moveFile: async (sourcePath, path) =>
      getFile(sourcePath).move(prepareDestination(path), { overwrite: true }),
    deleteFile: (path) => asyncFilesModule.deleteFile(getUri(path)),
    hashFile: (path) => asyncFilesModule.hashFile(getUri(path)),
    hashBytes,
    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}
