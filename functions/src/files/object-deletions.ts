import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { HOUR_MS } from '@/domain/clock/durations';
import { drainQuery } from '@functions/drain-query';
import type { ServerContext } from '@functions/server-context';
import type { ObjectStorage } from '@functions/storage/object-storage';

const DELETION_DELAY_MS = 24 * HOUR_MS;
const CONCURRENT_REQUEST_COUNT = 25;
const PAGE_SIZE = 100;

interface ObjectDeletion {
  objectKeys: string[];
  dueAt: number;
}

function getDeletionCollection(firestore: Firestore): CollectionReference<ObjectDeletion> {
  return firestore.collection('objectDeletions') as CollectionReference<ObjectDeletion>;
}

export async function deleteObjects(storage: ObjectStorage, objectKeys: string[]): Promise<void> {
  for (let index = 0; index < objectKeys.length; index += CONCURRENT_REQUEST_COUNT) {
    const batch = objectKeys.slice(index, index + CONCURRENT_REQUEST_COUNT);
    await Promise.all(batch.map((objectKey) => storage.deleteObject(objectKey)));
  }
}

/**
 * Schedules a second deletion of objects whose record `transaction` removes. A server checks a
 * URL's expiry when the request starts, so a slow PUT can create an object after the first one.
 */
export function queueObjectDeletion(
  { firestore, getTime }: ServerContext,
  transaction: Transaction,
  objectKeys: string[],
): void {
  const dueAt = getTime() + DELETION_DELAY_MS;
  transaction.create(getDeletionCollection(firestore).doc(), { objectKeys, dueAt });
}

export function runQueuedObjectDeletions(context: ServerContext): Promise<void> {
  const { firestore, objectStorage, getTime } = context;
  const query = getDeletionCollection(firestore).where('dueAt', '<=', getTime()).limit(PAGE_SIZE);
  return drainQuery(query, async (snapshots) => {
    for (const snapshot of snapshots) {
      await deleteObjects(objectStorage, snapshot.data().objectKeys);
      await snapshot.ref.delete();
    }
  });
}
