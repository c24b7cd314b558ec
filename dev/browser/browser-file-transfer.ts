import { fetchChunks } from '@/services/cloud/fetch-chunks';
import {
  assertSuccessStatus,
  type FileTransfer,
  type FileTransferDependencies,
  type StreamOptions,
  type TransferOptions,
} from '@/services/cloud/file-transfer';
import type { FileStorage } from '@/services/files/file-storage';
import type { UploadTarget } from '@functions/api-types';

/** Resolves to the HTTP status. Unlike fetch, XMLHttpRequest reports the progress of an upload. */
function sendBlob(
  blob: Blob,
  { url, headers }: UploadTarget,
  { signal, onProgress }: TransferOptions,
): Promise<number> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded }) => onProgress?.(loaded);
    request.onload = () => resolve(request.status);
    request.onerror = request.onabort = ({ type }) => reject(new Error(`PUT ended with "${type}"`));
    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}

export function createBrowserFileTransfer({
  cacheStorage,
  fileStorage,
  scheduler,
}: FileTransferDependencies): FileTransfer {
  /** A stored file cannot grow, so each report has the URL of a blob with the bytes so far. */
  async function saveUrl(
    url: string,
    storage: FileStorage,
    path: string,
    { signal, onProgress }: Partial<StreamOptions>,
  ): Promise<void> {
    let blob = new Blob();
    await fetchChunks({
      fetch,
      scheduler,
      url,
      signal,
      onChunk(chunk, byteCount) {
        blob = new Blob([blob, chunk]);
        onProgress?.(byteCount, URL.createObjectURL(blob));
      },
    });
    await storage.copyFile(URL.createObjectURL(blob), path);
  }

  return {
    async uploadFile(path, target, options) {
      const blob = await (await fetch(fileStorage.getUri(path))).blob();
      assertSuccessStatus(await sendBlob(blob, target, options));
    },
    downloadFile: (url, path, options) => saveUrl(url, fileStorage, path, options),
    streamFile: (url, path, options) => saveUrl(url, cacheStorage, path, options),
  };
}
