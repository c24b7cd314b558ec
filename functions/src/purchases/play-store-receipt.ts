import { createPublicKey, type KeyObject, verify } from 'node:crypto';

import * as z from 'zod';

import type { PlayStoreReceipt } from '@functions/api-types';

import {
  checkProduct,
  createReceiptError,
  type ReceiptConfig,
  type VerifiedPurchase,
} from './receipt';

// The values in the signed JSON, which differ from Play Billing's PurchaseState constants.
const PURCHASED_STATE = 0;
const CANCELLED_STATE = 1;
const REFUNDED_STATE = 2;

const purchaseSchema = z.object({
  packageName: z.string(),
  productId: z.string(),
  purchaseState: z.int(),
  purchaseToken: z.string().min(1),
});

export type PlayStorePurchase = z.infer<typeof purchaseSchema>;

function verifySignedPurchase(receipt: PlayStoreReceipt, publicKey: KeyObject): PlayStorePurchase {
  const signature = Buffer.from(receipt.signature, 'base64');
  // Google Play signs with SHA1withRSA and offers no other algorithm.
  if (!verify('sha1', Buffer.from(receipt.purchaseJson), publicKey, signature)) {
    throw createReceiptError('untrusted', 'signature does not match purchaseJson');
  }
  try {
    return purchaseSchema.parse(JSON.parse(receipt.purchaseJson));
  } catch (error) {
    throw createReceiptError('untrusted', `purchaseJson is invalid: ${String(error)}`);
  }
}

export function verifyPlayStoreReceipt(
  config: ReceiptConfig,
  receipt: PlayStoreReceipt,
): VerifiedPurchase {
  const key = Buffer.from(config.playStorePublicKey, 'base64');
  const publicKey = createPublicKey({ key, format: 'der', type: 'spki' });
  const purchase = verifySignedPurchase(receipt, publicKey);
  const { packageName, productId, purchaseState, purchaseToken } = purchase;
  checkProduct(config, packageName, productId);
  const isRevoked = purchaseState === CANCELLED_STATE || purchaseState === REFUNDED_STATE;
  if (purchaseState !== PURCHASED_STATE && !isRevoked) {
    throw createReceiptError(
      'pending',
      `The purchase is unpaid: purchaseState is ${purchaseState}`,
    );
  }
  return { source: 'playStore', purchaseId: purchaseToken, isRevoked };
}
