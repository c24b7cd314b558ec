import {
  type CollectionReference,
  type DocumentReference,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import type { CloudFile, CloudFileMetadata } from '@functions/api-types';
import { ApiError } from '@functions/http/api-error';

import { EMPTY_USAGE, getUserDocument, type UsageRecord } from './usage';

export const FILES_COLLECTION = 'files';

export interface Upload {
  userId: string;
  key: string;
  metadata: CloudFileMetadata;
  /** Until this time, a signed URL can write the file's objects. */
  urlExpiresAt: number;
}

/** Holds quota for objects that may exist: before completion, or after an early deletion. */
export interface ReservationRecord {
  state: 'pending' | 'deleted';
  upload: Upload;
  expiresAt: number;
}

export interface StoredFileRecord {
  state: 'stored';
  upload: Upload;
  uploadedAt: number;
}

export type FileRecord = ReservationRecord | StoredFileRecord;

export function getFileCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<FileRecord> {
  const collection = getUserDocument(firestore, userId).collection(FILES_COLLECTION);
  return collection as CollectionReference<FileRecord>;
}

export function getAudioObjectKey({ userId, key }: Upload): string {
  return `${userId}/${key}.audio`;
}

export function getArtworkObjectKey({ userId, key }: Upload): string {
  return `${userId}/${key}.artwork`;
}

export function getObjectKeys(upload: Upload): string[] {
  const audioKey = getAudioObjectKey(upload);
  return upload.metadata.artwork ? [audioKey, getArtworkObjectKey(upload)] : [audioKey];
}

export function getTotalByteCount(metadata: CloudFileMetadata): number {
  return metadata.byteCount + (metadata.artwork?.byteCount ?? 0);
}

export function toCloudFile({ upload, uploadedAt }: StoredFileRecord): CloudFile {
  return { ...upload.metadata, key: upload.key, uploadedAt };
}

export function createNotFoundError(key: string): ApiError {
  return new ApiError({ error: 'notFound' }, `The account has no file with key "${key}"`);
}

function getRecordUsage(record: FileRecord | undefined): UsageRecord {
  if (!record) return EMPTY_USAGE;
  const byteCount = getTotalByteCount(record.upload.metadata);
  return record.state === 'stored'
    ? { ...EMPTY_USAGE, fileCount: 1, usedByteCount: byteCount }
    : { ...EMPTY_USAGE, reservationCount: 1, reservedByteCount: byteCount };
}

/** Creates, replaces or deletes a record, and applies the difference to its owner's usage. */
export function writeFileRecord(
  transaction: Transaction,
  document: DocumentReference<FileRecord>,
  change: { before: FileRecord; after?: undefined } | { before?: FileRecord; after: FileRecord },
): void {
  const { userId } = (change.after ? change.after : change.before).upload;
  const usageBefore = getRecordUsage(change.before);
  const usageAfter = getRecordUsage(change.after);
  const getIncrement = (name: keyof UsageRecord): FieldValue =>
    FieldValue.increment(usageAfter[name] - usageBefore[name]);

  if (change.after) transaction.set(document, change.after);
  else transaction.delete(document);
  transaction.set(
    getUserDocument(document.firestore, userId),
    {
      fileCount: getIncrement('fileCount'),
      usedByteCount: getIncrement('usedByteCount'),
      reservationCount: getIncrement('reservationCount'),
      reservedByteCount: getIncrement('reservedByteCount'),
    },
    { merge: true },
  );
}
