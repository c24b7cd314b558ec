import type { DocumentReference, Query } from 'firebase-admin/firestore';

import { drainQuery } from '@functions/drain-query';
import type { ServerContext } from '@functions/server-context';

import { type FileRecord, getObjectKeys, writeFileRecord } from './file-records';
import { deleteObjects, queueObjectDeletion } from './object-deletions';

const PAGE_SIZE = 100;

async function expireReservation(
  context: ServerContext,
  document: DocumentReference<FileRecord>,
): Promise<void> {
  const expiredKeys = await context.firestore.runTransaction(async (transaction) => {
    const before = (await transaction.get(document)).data();
    // The upload may have been completed or renewed since the query.
    if (!before || before.state === 'stored' || before.expiresAt > context.getTime()) return [];
    const objectKeys = getObjectKeys(before.upload);
    writeFileRecord(transaction, document, { before });
    queueObjectDeletion(context, transaction, objectKeys);
    return objectKeys;
  });
  await deleteObjects(context.objectStorage, expiredKeys);
}

/** Releases the expired reservations among `files`, and deletes their objects. */
export function expireReservations(context: ServerContext, files: Query): Promise<void> {
  const query = files.where('expiresAt', '<=', context.getTime()).limit(PAGE_SIZE);
  return drainQuery(query as Query<FileRecord>, async (snapshots) => {
    for (const snapshot of snapshots) await expireReservation(context, snapshot.ref);
  });
}
