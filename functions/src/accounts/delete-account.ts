import { FirebaseAuthError } from 'firebase-admin/auth';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { MINUTE_MS } from '@/domain/clock/durations';
import type { EmptyObject } from '@functions/api-types';
import { drainQuery } from '@functions/drain-query';
import { type FileRecord, getFileCollection, getObjectKeys } from '@functions/files/file-records';
import { deleteObjects, queueObjectDeletion } from '@functions/files/object-deletions';
import { getUserDocument } from '@functions/files/usage';
import { ApiError } from '@functions/http/api-error';
import type { Caller } from '@functions/http/authenticate-caller';
import { releasePurchases } from '@functions/purchases/purchase-records';
import type { ServerContext } from '@functions/server-context';

const DELETIONS_COLLECTION = 'accountDeletions';
const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;
// An ID token's lifetime plus a margin. The rules accept a deleted user's token until it expires.
const DELETION_PERIOD_MS = 65 * MINUTE_MS;
const PAGE_SIZE = 250;

async function deleteUser({ auth, firestore }: ServerContext, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
  await releasePurchases(firestore, userId);
}

async function deleteFiles(
  context: ServerContext,
  snapshots: QueryDocumentSnapshot<FileRecord>[],
): Promise<void> {
  const objectKeys = snapshots.flatMap((snapshot) => getObjectKeys(snapshot.data().upload));
  await deleteObjects(context.objectStorage, objectKeys);
  await context.firestore.runTransaction(async (transaction) => {
    snapshots.forEach((snapshot) => transaction.delete(snapshot.ref));
    queueObjectDeletion(context, transaction, objectKeys);
  });
}

async function deleteUserData(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  const query = getFileCollection(firestore, userId).limit(PAGE_SIZE);
  await drainQuery(query, (snapshots) => deleteFiles(context, snapshots));
  await firestore.recursiveDelete(getUserDocument(firestore, userId));
}

/** A larger library would outlast the app's timeout, so finishAccountDeletions deletes it. */
async function deleteUserDataIfSmall(context: ServerContext, userId: string): Promise<void> {
  const snapshot = await getFileCollection(context.firestore, userId).count().get();
  if (snapshot.data().count <= PAGE_SIZE) await deleteUserData(context, userId);
}

export async function handleDeleteAccount(
  context: ServerContext,
  { userId, signedInAt }: Caller,
): Promise<EmptyObject> {
  const { firestore, getTime } = context;
  if (getTime() - signedInAt > MAX_SIGN_IN_AGE_MS) {
    throw new ApiError(
      { error: 'recentSignInRequired' },
      `auth_time must be within the last ${MAX_SIGN_IN_AGE_MS} ms`,
    );
  }
  const endsAt = getTime() + DELETION_PERIOD_MS;
  await firestore.collection(DELETIONS_COLLECTION).doc(userId).set({ endsAt });
  await deleteUser(context, userId);
  // A deleted user cannot retry, so a failure is only logged and left to finishAccountDeletions.
  await deleteUserDataIfSmall(context, userId).catch(logger.error);
  return {};
}

/** Repeats each account's deletion until none of its ID tokens can write a document. */
export async function finishAccountDeletions(context: ServerContext): Promise<void> {
  const startTime = context.getTime();
  const { docs } = await context.firestore.collection(DELETIONS_COLLECTION).get();
  for (const snapshot of docs) {
    await deleteUser(context, snapshot.id);
    await deleteUserData(context, snapshot.id);
    if (snapshot.get('endsAt') <= startTime) await snapshot.ref.delete();
  }
}
