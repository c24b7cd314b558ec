import type { PremiumClaims, Receipt } from '@functions/api-types';
import { ApiError } from '@functions/http/api-error';
import type { Caller } from '@functions/http/authenticate-caller';
import type { ServerContext } from '@functions/server-context';

import { verifyPlayStoreReceipt } from './play-store-receipt';
import { findValidPurchase, recordPurchase } from './purchase-records';
import { createReceiptError, type ReceiptConfig, type VerifiedPurchase } from './receipt';

async function verifyReceipt(config: ReceiptConfig, receipt: Receipt): Promise<VerifiedPurchase> {
  if (receipt.source === 'playStore') return verifyPlayStoreReceipt(config, receipt);
  // Loaded on demand, because the X.509 library would slow the cold start of every function.
  const { verifyAppStoreReceipt } = await import('./app-store-receipt');
  return verifyAppStoreReceipt(config, receipt);
}

/** Makes the premium claims match the user's purchases, and keeps every other claim. */
async function updatePremiumClaims(
  { auth, firestore }: ServerContext,
  userId: string,
): Promise<void> {
  const { customClaims } = await auth.getUser(userId);
  const purchase = await findValidPurchase(firestore, userId);
  await auth.setCustomUserClaims(userId, {
    ...customClaims,
    premium: purchase !== undefined,
    premiumSource: purchase?.source,
  });
}

export async function handleVerifyPurchase(
  context: ServerContext,
  caller: Caller,
  receipt: Receipt,
): Promise<PremiumClaims> {
  const purchase = await verifyReceipt(context.receiptConfig, receipt);
  const record = await recordPurchase(context.firestore, caller.userId, purchase);
  if (record.isRevoked) {
    if (record.userId) await updatePremiumClaims(context, record.userId);
    throw createReceiptError('revoked', 'The store has revoked the purchase');
  }
  if (record.userId !== caller.userId) {
    throw new ApiError({ error: 'purchaseInUse' }, 'The purchase belongs to another account');
  }
  await updatePremiumClaims(context, caller.userId);
  return { premium: true, premiumSource: record.source };
}
