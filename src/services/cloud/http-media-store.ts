import { CloudError } from '@/domain/cloud/cloud-error';
import type { ApiServices } from '@/services/backend/call-api';
import type { UploadReservation } from '@functions/api-types';

import { callCloudApi } from './cloud-api';
import type { FileTransfer, TransferOptions } from './file-transfer';
import type { MediaStore, UploadFile } from './media-store';

/** A platform reports a lost connection with an error of its own. */
function convertTransferError(error: unknown, message: string): CloudError {
  return error instanceof CloudError ? error : new CloudError('network', message, { cause: error });
}

/** Gets signed URLs from the functions, and transfers the bytes directly to and from the storage. */
export function createHttpMediaStore(
  services: ApiServices,
  fileTransfer: FileTransfer,
): MediaStore {
  async function sendFile(
    { path, artworkPath }: UploadFile,
    { key, audioTarget, artworkTarget }: UploadReservation,
    { signal, onProgress }: TransferOptions,
  ): Promise<void> {
    try {
      // Both URLs expire together, so the short transfer goes first.
      if (artworkPath && artworkTarget) {
        await fileTransfer.uploadFile(artworkPath, artworkTarget, { signal });
      }
      await fileTransfer.uploadFile(path, audioTarget, { signal, onProgress });
    } catch (error) {
      // If this request fails too, the reservation expires on the server.
      if (signal?.aborted) {
        const request = { key, onlyIfIncomplete: true };
        await Promise.allSettled([callCloudApi(services, 'deleteCloudFile', request)]);
      }
      throw error;
    }
  }

  return {
    async list(signal) {
      let page = await callCloudApi(services, 'listCloud', {}, signal);
      const files = [...page.files];
      while (page.nextCursor !== null) {
        page = await callCloudApi(services, 'listCloud', { cursor: page.nextCursor }, signal);
        files.push(...page.files);
      }
      return { files, usage: page.usage };
    },

    async upload(trackId, file, onProgress, signal) {
      const upload = await callCloudApi(services, 'createUpload', file.metadata, signal);
      if (upload.status === 'reserved') {
        await sendFile(file, upload, { signal, onProgress }).catch((error: unknown) => {
          throw convertTransferError(error, `The upload of trackId "${trackId}" was interrupted`);
        });
      }
      const key = upload.status === 'reserved' ? upload.key : upload.file.key;
      // Not abortable: once the bytes are stored, the caller must learn that the file exists.
      return callCloudApi(services, 'completeUpload', { key });
    },

    async getStreamUrl(key, signal) {
      return (await callCloudApi(services, 'getDownloadUrl', { key }, signal)).url;
    },

    async download(key, { content, path, ...options }) {
      const urls = await callCloudApi(services, 'getDownloadUrl', { key }, options.signal);
      const url = content === 'audio' ? urls.url : urls.artworkUrl;
      if (url === null) throw new CloudError('notFound', `key "${key}" has no artwork`);
      await fileTransfer.downloadFile(url, path, options).catch((error: unknown) => {
        throw convertTransferError(error, `The download of key "${key}" was interrupted`);
      });
    },

    async deleteFile(key) {
      return (await callCloudApi(services, 'deleteCloudFile', { key })).usage;
    },
  };
}
