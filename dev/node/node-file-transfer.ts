import fs from 'node:fs';
import { type IncomingMessage, request } from 'node:http';
import { fileURLToPath } from 'node:url';

import { fetchChunks } from '@/services/cloud/fetch-chunks';
import {
  assertSuccessStatus,
  type FileTransfer,
  type FileTransferDependencies,
  type TransferOptions,
} from '@/services/cloud/file-transfer';

/** Transfers over http, and reads the file URLs of the fake media store. */
export function createNodeFileTransfer({
  cacheStorage,
  fileStorage,
  scheduler,
}: FileTransferDependencies): FileTransfer {
  async function appendUrl(
    url: string,
    fileUri: string,
    { signal, onProgress }: TransferOptions,
  ): Promise<void> {
    function onChunk(chunk: Uint8Array, byteCount: number): void {
      fs.appendFileSync(fileURLToPath(fileUri), chunk);
      onProgress?.(byteCount);
    }

    if (!url.startsWith('file:')) return fetchChunks({ fetch, scheduler, url, signal, onChunk });
    const bytes = fs.readFileSync(fileURLToPath(url));
    onChunk(bytes, bytes.length);
  }

  return {
    async uploadFile(path, target, { signal, onProgress }) {
      const absolutePath = fileURLToPath(fileStorage.getUri(path));
      const headers = { ...target.headers, 'Content-Length': fs.statSync(absolutePath).size };
      const body = fs.createReadStream(absolutePath);
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        const upload = request(target.url, { method: 'PUT', headers, signal }, resolve);
        body.on('data', () => onProgress?.(body.bytesRead));
        body.pipe(upload).on('error', reject);
      }).finally(() => body.destroy());
      assertSuccessStatus(response.resume().statusCode ?? 0);
    },

    async downloadFile(url, path, options) {
      await fileStorage.writeFile(path, new Uint8Array(0));
      await appendUrl(url, fileStorage.getUri(path), options);
    },

    streamFile: (url, path, options) => appendUrl(url, cacheStorage.getUri(path), options),
  };
}
