import { fetch } from 'expo/fetch';
import { File, FileMode } from 'expo-file-system';

import { fetchChunks } from './fetch-chunks';
import {
  assertSuccessStatus,
  type FileTransfer,
  type FileTransferDependencies,
} from './file-transfer';

/** Uploads and downloads are native tasks, which iOS continues while the app is suspended. */
export function createExpoFileTransfer({
  cacheStorage,
  fileStorage,
  scheduler,
}: FileTransferDependencies): FileTransfer {
  return {
    async uploadFile(path, { url, headers }, { signal, onProgress }) {
      const { status } = await new File(fileStorage.getUri(path)).upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
      });
      assertSuccessStatus(status);
    },

    async downloadFile(url, path, { signal, onProgress }) {
      const file = new File(fileStorage.getUri(path));
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await File.createDownloadTask(url, file, {
        signal,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      }).downloadAsync();
    },

    async streamFile(url, path, { signal, onProgress }) {
      const handle = new File(cacheStorage.getUri(path)).open(FileMode.Append);
      try {
        await fetchChunks({
          fetch,
          scheduler,
          url,
          signal,
          onChunk(chunk, byteCount) {
            handle.writeBytes(chunk);
            onProgress(byteCount);
          },
        });
      } finally {
        handle.close();
      }
    },
  };
}
