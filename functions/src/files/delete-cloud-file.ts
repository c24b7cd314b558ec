import type { DeleteCloudFileRequest, DeleteCloudFileResponse } from '@functions/api-types';
import type { Caller } from '@functions/http/authenticate-caller';
import type { ServerContext } from '@functions/server-context';

import {
  createNotFoundError,
  type FileRecord,
  getFileCollection,
  getObjectKeys,
  writeFileRecord,
} from './file-records';
import { deleteObjects, queueObjectDeletion } from './object-deletions';
import { readCloudUsage } from './usage';

export async function handleDeleteCloudFile(
  context: ServerContext,
  caller: Caller,
  { key, onlyIfIncomplete }: DeleteCloudFileRequest,
): Promise<DeleteCloudFileResponse> {
  const { firestore, objectStorage, getTime } = context;
  const document = getFileCollection(firestore, caller.userId).doc(key);
  const record = (await document.get()).data();
  if (!record || record.state === 'deleted') throw createNotFoundError(key);
  if (onlyIfIncomplete && record.state === 'stored') {
    return { usage: await readCloudUsage(firestore, caller) };
  }

  // The objects are deleted first: once the record changes, a new upload may reuse their keys.
  await deleteObjects(objectStorage, getObjectKeys(record.upload));

  await firestore.runTransaction(async (transaction) => {
    const before = (await transaction.get(document)).data();
    if (!before) return;
    const { upload } = before;
    if (upload.urlExpiresAt > getTime()) {
      // The upload URLs can write the objects again, so their bytes stay reserved.
      const after: FileRecord = { state: 'deleted', upload, expiresAt: upload.urlExpiresAt };
      writeFileRecord(transaction, document, { before, after });
    } else {
      writeFileRecord(transaction, document, { before });
      queueObjectDeletion(context, transaction, getObjectKeys(upload));
    }
  });
  return { usage: await readCloudUsage(firestore, caller) };
}
