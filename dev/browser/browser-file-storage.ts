import { createMD5, md5 } from 'hash-wasm';
import { createStore, del, entries, set } from 'idb-keyval';
import memoize from 'lodash/memoize';

import type { FileStorage } from '@/services/files/file-storage';

const getObjectUrl = memoize((file: File) => URL.createObjectURL(file));

/** Keeps files in IndexedDB, which reads a file's bytes only on demand. */
export async function createBrowserFileStorage(name: string): Promise<FileStorage> {
  const store = createStore(name, 'files');
  const files = new Map(await entries<string, File>(store));

  function getFile(path: string): File {
    const file = files.get(path);
    if (!file) throw new Error(`No file at path "${path}"`);
    return file;
  }

  async function saveFile(path: string, content: BlobPart): Promise<void> {
    const file = new File([content], path);
    await set(path, file, store);
    files.set(path, file);
  }

  async function deleteFile(path: string): Promise<void> {
    files.delete(path);
    await del(path, store);
  }

  return {
    getUri: (path) => (files.has(path) ? getObjectUrl(getFile(path)) : ''),
    hasFile: async (path) => files.has(path),
    listFiles: async (directory) =>
      [...files]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
        .map(([path, file]) => ({ path, byteCount: file.size, modifiedAt: file.lastModified })),
    async openFile(path) {
      const file = getFile(path);
      return {
        byteCount: file.size,
        readBytes: async (position, length) =>
          new Uint8Array(await file.slice(position, position + length).arrayBuffer()),
        close: async () => {},
      };
    },
    async copyFile(sourceUri, path) {
      const response = await fetch(sourceUri);
      if (!response.ok) throw new Error(`sourceUri ${sourceUri} answered ${response.status}`);
      await saveFile(path, await response.blob());
    },
    writeFile: (path, bytes) => saveFile(path, new Uint8Array(bytes)),
    async moveFile(sourcePath, path) {
      await saveFile(path, getFile(sourcePath));
      await deleteFile(sourcePath);
    },
    deleteFile,
    async hashFile(path) {
      const hasher = await createMD5();
      for await (const chunk of getFile(path).stream()) hasher.update(chunk);
      return hasher.digest();
    },
    hashBytes: md5,
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
