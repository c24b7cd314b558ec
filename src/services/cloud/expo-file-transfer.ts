import { fetch } from 'expo/fetch';
import { File, FileMode } from 'expo-file-system';

import { fetchChunks } from './fetch-chunks';
import {
  assertSuccessStatus,
  type FileTransfer,
  type FileTransferDependencies,
} from './file-transfer';

/** On Android, a download that is cancelled between two reads never settles. */
function rejectOnAbort(download: Promise<unknown>, signal?: AbortSignal): Promise<unknown> {
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The download was aborted')));
    download.then(resolve, reject);
  });
}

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
      const task = File.createDownloadTask(url, file, {
        signal,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      });
      await rejectOnAbort(task.downloadAsync(), signal);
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
