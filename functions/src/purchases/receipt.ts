import * as z from 'zod';

import type { PurchaseSource, ReceiptRefusalReason } from '@functions/api-types';
import { ApiError } from '@functions/http/api-error';

const MAX_FIELD_LENGTH = 20_000;

const fieldSchema = z.string().min(1).max(MAX_FIELD_LENGTH);

export const receiptSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('appStore'), signedTransaction: fieldSchema }),
  z.object({ source: z.literal('playStore'), purchaseJson: fieldSchema, signature: fieldSchema }),
]);

export interface ReceiptConfig {
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  productId: string;
  appStoreEnvironments: string[];
  /** Base64 DER. */
  appStoreRootCertificate: string;
  /** Base64 DER SubjectPublicKeyInfo. */
  playStorePublicKey: string;
}

export interface VerifiedPurchase {
  source: PurchaseSource;
  /** Equal in every receipt for the purchase, including a restored one. */
  purchaseId: string;
  isRevoked: boolean;
}

export function createReceiptError(reason: ReceiptRefusalReason, message: string): ApiError {
  return new ApiError({ error: 'invalidReceipt', reason }, message);
}

/** Refuses a signed purchase of another app or product. */
export function checkProduct(
  config: ReceiptConfig,
  applicationId: string,
  productId: string,
): void {
  if (applicationId !== config.applicationId) {
    throw createReceiptError('wrongApp', `The receipt is for application "${applicationId}"`);
  }
  if (productId !== config.productId) {
    throw createReceiptError('wrongProduct', `The receipt is for product "${productId}"`);
  }
}
