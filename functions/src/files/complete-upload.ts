import type { CompleteUploadResponse, FileContent, FileKeyRequest } from '@functions/api-types';
import { ApiError } from '@functions/http/api-error';
import type { Caller } from '@functions/http/authenticate-caller';
import type { ServerContext } from '@functions/server-context';
import type { ObjectStorage } from '@functions/storage/object-storage';

import {
  createNotFoundError,
  getArtworkObjectKey,
  getAudioObjectKey,
  getFileCollection,
  type StoredFileRecord,
  toCloudFile,
  writeFileRecord,
} from './file-records';
import { readCloudUsage } from './usage';

async function checkStoredSize(
  storage: ObjectStorage,
  objectKey: string,
  { byteCount }: FileContent,
): Promise<void> {
  const storedByteCount = await storage.getByteCount(objectKey);
  if (storedByteCount === byteCount) return;
  throw new ApiError(
    { error: 'uploadIncomplete' },
    `Object "${objectKey}" must have ${byteCount} bytes, found ${storedByteCount ?? 'no object'}`,
  );
}

export async function handleCompleteUpload(
  { firestore, objectStorage, getTime }: ServerContext,
  caller: Caller,
  { key }: FileKeyRequest,
): Promise<CompleteUploadResponse> {
  const document = getFileCollection(firestore, caller.userId).doc(key);

  const record = await firestore.runTransaction(async (transaction) => {
    const before = (await transaction.get(document)).data();
    if (!before || before.state === 'deleted') throw createNotFoundError(key);
    if (before.state === 'stored') return before;

    const { upload } = before;
    const { artwork } = upload.metadata;
    await checkStoredSize(objectStorage, getAudioObjectKey(upload), upload.metadata);
    if (artwork) await checkStoredSize(objectStorage, getArtworkObjectKey(upload), artwork);
    const after: StoredFileRecord = { state: 'stored', upload, uploadedAt: getTime() };
    writeFileRecord(transaction, document, { before, after });
    return after;
  });
  return { file: toCloudFile(record), usage: await readCloudUsage(firestore, caller) };
}
