import { CloudError } from '@/domain/cloud/cloud-error';
import type { FileStorage } from '@/services/files/file-storage';
import type { Scheduler } from '@/services/scheduler/scheduler';
import type { UploadTarget } from '@functions/api-types';

export interface TransferOptions {
  signal?: AbortSignal;
  /** Receives the number of bytes transferred so far. */
  onProgress?(byteCount: number): void;
}

export interface StreamOptions {
  signal: AbortSignal;
  /** `uri` holds the bytes so far, where a stored file cannot grow. */
  onProgress(byteCount: number, uri?: string): void;
}

/** Moves files between the app's storage and a URL, without holding them in memory. */
export interface FileTransfer {
  /** Sends `path` in the file storage as the body of a PUT. */
  uploadFile(path: string, target: UploadTarget, options: TransferOptions): Promise<void>;
  /** Writes `path` in the file storage. */
  downloadFile(url: string, path: string, options: TransferOptions): Promise<void>;
  /** Appends to `path` in the cache storage, which can be read while it grows. */
  streamFile(url: string, path: string, options: StreamOptions): Promise<void>;
}

export interface FileTransferDependencies {
  cacheStorage: FileStorage;
  fileStorage: FileStorage;
  scheduler: Scheduler;
}

export function assertSuccessStatus(status: number): void {
  if (status >= 200 && status < 300) return;
  throw new CloudError(status === 404 ? 'notFound' : 'server', `The storage answered ${status}`);
}
