import { createHash } from 'node:crypto';

import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { PurchaseSource } from '@functions/api-types';

import type { VerifiedPurchase } from './receipt';

export interface PurchaseRecord {
  /** Null once the account is deleted, so that the buyer can restore to a new one. */
  userId: string | null;
  source: PurchaseSource;
  isRevoked: boolean;
}

function getPurchaseCollection(firestore: Firestore): CollectionReference<PurchaseRecord> {
  return firestore.collection('purchases') as CollectionReference<PurchaseRecord>;
}

/** The first account to present a purchase owns it, and a revocation is permanent. */
export function recordPurchase(
  firestore: Firestore,
  userId: string,
  { source, purchaseId, isRevoked }: VerifiedPurchase,
): Promise<PurchaseRecord> {
  // A purchase token may be too long for a document id, or contain a slash.
  const documentId = createHash('sha256').update(`${source}:${purchaseId}`).digest('hex');
  const document = getPurchaseCollection(firestore).doc(documentId);

  return firestore.runTransaction(async (transaction) => {
    const before = (await transaction.get(document)).data();
    const after = {
      userId: before?.userId ?? userId,
      source,
      isRevoked: before?.isRevoked || isRevoked,
    };
    transaction.set(document, after);
    return after;
  });
}

export async function findValidPurchase(
  firestore: Firestore,
  userId: string,
): Promise<PurchaseRecord | undefined> {
  const { docs } = await getPurchaseCollection(firestore).where('userId', '==', userId).get();
  return docs.map((snapshot) => snapshot.data()).find((record) => !record.isRevoked);
}

export async function releasePurchases(firestore: Firestore, userId: string): Promise<void> {
  const { docs } = await getPurchaseCollection(firestore).where('userId', '==', userId).get();
  await Promise.all(docs.map((snapshot) => snapshot.ref.update({ userId: null })));
}
