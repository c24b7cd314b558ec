import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import type { CloudUsage } from '@functions/api-types';
import type { Caller } from '@functions/http/authenticate-caller';
import { LIMITS } from '@functions/limits';

/** The totals of an account's file records, stored in its user document. */
export interface UsageRecord {
  fileCount: number;
  usedByteCount: number;
  reservationCount: number;
  reservedByteCount: number;
}

export const EMPTY_USAGE: UsageRecord = {
  fileCount: 0,
  usedByteCount: 0,
  reservationCount: 0,
  reservedByteCount: 0,
};

export function getUserDocument(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}

export function toUsageRecord(userSnapshot: DocumentSnapshot): UsageRecord {
  return { ...EMPTY_USAGE, ...userSnapshot.data() };
}

export async function readCloudUsage(firestore: Firestore, caller: Caller): Promise<CloudUsage> {
  const userSnapshot = await getUserDocument(firestore, caller.userId).get();
  const { fileCount, usedByteCount, reservedByteCount } = toUsageRecord(userSnapshot);
  const quotaByteCount = caller.isPremium ? LIMITS.quotaByteCount : 0;
  return { fileCount, usedByteCount, reservedByteCount, quotaByteCount };
}
