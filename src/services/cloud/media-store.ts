import type {
  CloudFile,
  CloudFileMetadata,
  CloudUsage,
  CompleteUploadResponse,
} from '@functions/api-types';

import type { TransferOptions } from './file-transfer';

export interface CloudListing {
  files: CloudFile[];
  usage: CloudUsage;
}

/** The paths are in the app's file storage. */
export interface UploadFile {
  path: string;
  /** Null exactly when `metadata.artwork` is. */
  artworkPath: string | null;
  metadata: CloudFileMetadata;
}

export interface DownloadOptions extends TransferOptions {
  content: 'audio' | 'artwork';
  /** Where to write in the app's file storage. A failed download may leave a partial file. */
  path: string;
}

/** The signed-in account's cloud files. Its promises reject with a CloudError. */
export interface MediaStore {
  list(signal?: AbortSignal): Promise<CloudListing>;
  /** Content that the account already has is not sent again. `onProgress` counts sent bytes. */
  upload(
    trackId: string,
    file: UploadFile,
    onProgress: (byteCount: number) => void,
    signal?: AbortSignal,
  ): Promise<CompleteUploadResponse>;
  /** The URL is short-lived and needs no header. */
  getStreamUrl(key: string, signal?: AbortSignal): Promise<string>;
  download(key: string, options: DownloadOptions): Promise<void>;
  deleteFile(key: string): Promise<CloudUsage>;
}
