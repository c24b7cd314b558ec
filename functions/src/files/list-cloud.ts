import { FieldPath, type Query } from 'firebase-admin/firestore';

import type { ListCloudRequest, ListCloudResponse } from '@functions/api-types';
import type { Caller } from '@functions/http/authenticate-caller';
import { LIMITS } from '@functions/limits';
import type { ServerContext } from '@functions/server-context';

import { getFileCollection, type StoredFileRecord, toCloudFile } from './file-records';
import { readCloudUsage } from './usage';

export async function handleListCloud(
  { firestore }: ServerContext,
  caller: Caller,
  { cursor, pageSize = LIMITS.maxPageSize }: ListCloudRequest,
): Promise<ListCloudResponse> {
  // Ordering by uploadedAt omits the reservations, which lack that field.
  let query = getFileCollection(firestore, caller.userId)
    .orderBy('uploadedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(pageSize + 1) as Query<StoredFileRecord>;
  if (cursor) {
    const [uploadedAt, key] = cursor.split('_');
    query = query.startAfter(Number(uploadedAt), key);
  }

  const [{ docs }, usage] = await Promise.all([query.get(), readCloudUsage(firestore, caller)]);
  const files = docs.slice(0, pageSize).map((snapshot) => toCloudFile(snapshot.data()));
  const lastFile = files.at(-1);
  const hasNextPage = lastFile && docs.length > pageSize;
  return {
    files,
    nextCursor: hasNextPage ? `${lastFile.uploadedAt}_${lastFile.key}` : null,
    usage,
  };
}
