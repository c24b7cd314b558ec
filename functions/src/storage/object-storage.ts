import type { FileContent, UploadTarget } from '@functions/api-types';

/** A private store of objects, which clients reach only through signed URLs. */
export interface ObjectStorage {
  /** The target accepts only bytes that have the length and the hash of `content`. */
  createUploadTarget(
    objectKey: string,
    content: FileContent,
    lifetimeMs: number,
  ): Promise<UploadTarget>;
  createDownloadUrl(objectKey: string, lifetimeMs: number): Promise<string>;
  /** Returns null if the object does not exist. */
  getByteCount(objectKey: string): Promise<number | null>;
  /** Succeeds if the object does not exist. */
  deleteObject(objectKey: string): Promise<void>;
}
