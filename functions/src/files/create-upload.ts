import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';

import { HOUR_MS, MINUTE_MS } from '@/domain/clock/durations';
import type {
  CloudFileMetadata,
  CreateUploadResponse,
  UploadReservation,
} from '@functions/api-types';
import type { Caller } from '@functions/http/authenticate-caller';
import type { ServerContext } from '@functions/server-context';
import type { ObjectStorage } from '@functions/storage/object-storage';

import { expireReservations } from './expire-reservations';
import {
  type FileRecord,
  getArtworkObjectKey,
  getAudioObjectKey,
  getFileCollection,
  toCloudFile,
  type Upload,
  writeFileRecord,
} from './file-records';
import { checkFreeSpace, checkPlanLimits } from './quota';
import { getUserDocument, toUsageRecord } from './usage';

const URL_LIFETIME_MS = 15 * MINUTE_MS;
// Long enough to send 500 MB at 200 kbit/s.
const RESERVATION_LIFETIME_MS = 6 * HOUR_MS;
// An account's concurrent uploads all contend for its usage document.
const MAX_ATTEMPT_COUNT = 10;

// A key is reused only for the same bytes, so its earlier URLs cannot write more than it reserves.
function hasSameContent(first: CloudFileMetadata, second: CloudFileMetadata): boolean {
  return (
    first.contentHash === second.contentHash &&
    first.byteCount === second.byteCount &&
    isDeepStrictEqual(first.artwork, second.artwork)
  );
}

/** Returns the stored file that has this audio, or else a new or renewed reservation. */
async function reserveUpload(
  { firestore, getTime }: ServerContext,
  transaction: Transaction,
  userId: string,
  metadata: CloudFileMetadata,
): Promise<FileRecord> {
  const files = getFileCollection(firestore, userId);
  const sameAudioQuery = files.where('upload.metadata.contentHash', '==', metadata.contentHash);
  const usage = toUsageRecord(await transaction.get(getUserDocument(firestore, userId)));
  const records = (await transaction.get(sameAudioQuery)).docs.map((snapshot) => snapshot.data());
  const storedRecord = records.find((record) => record.state === 'stored');
  if (storedRecord) return storedRecord;

  const before = records.find((record) => hasSameContent(record.upload.metadata, metadata));
  if (!before) checkFreeSpace(usage, metadata);
  const key = before?.upload.key ?? files.doc().id;
  const after: FileRecord = {
    state: 'pending',
    upload: { userId, key, metadata, urlExpiresAt: getTime() + URL_LIFETIME_MS },
    expiresAt: getTime() + RESERVATION_LIFETIME_MS,
  };
  writeFileRecord(transaction, files.doc(key), { before, after });
  return after;
}

async function signUpload(storage: ObjectStorage, upload: Upload): Promise<UploadReservation> {
  const { key, metadata, urlExpiresAt } = upload;
  const [audioTarget, artworkTarget] = await Promise.all([
    storage.createUploadTarget(getAudioObjectKey(upload), metadata, URL_LIFETIME_MS),
    metadata.artwork &&
      storage.createUploadTarget(getArtworkObjectKey(upload), metadata.artwork, URL_LIFETIME_MS),
  ]);
  return { status: 'reserved', key, audioTarget, artworkTarget, expiresAt: urlExpiresAt };
}

export async function handleCreateUpload(
  context: ServerContext,
  caller: Caller,
  metadata: CloudFileMetadata,
): Promise<CreateUploadResponse> {
  checkPlanLimits(caller, metadata);
  await expireReservations(context, getFileCollection(context.firestore, caller.userId));
  const record = await context.firestore.runTransaction(
    (transaction) => reserveUpload(context, transaction, caller.userId, metadata),
    { maxAttempts: MAX_ATTEMPT_COUNT },
  );
  if (record.state === 'stored') return { status: 'stored', file: toCloudFile(record) };
  return signUpload(context.objectStorage, record.upload);
}
