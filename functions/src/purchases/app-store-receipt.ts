import type { X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader, importSPKI } from 'jose';
import * as z from 'zod';

import type { AppStoreReceipt } from '@functions/api-types';

import { parseCertificate, verifyCertificateChain } from './app-store-certificates';
import {
  checkProduct,
  createReceiptError,
  type ReceiptConfig,
  type VerifiedPurchase,
} from './receipt';

const ALGORITHM = 'ES256';

const transactionSchema = z.object({
  originalTransactionId: z.string().min(1),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
});

export type AppStoreTransaction = z.infer<typeof transactionSchema>;

async function verifyTransaction(jws: string, root: X509Certificate): Promise<AppStoreTransaction> {
  try {
    const transaction = transactionSchema.parse(decodeJwt(jws));
    const { x5c = [] } = decodeProtectedHeader(jws);
    const leaf = await verifyCertificateChain(x5c, root, new Date(transaction.signedDate));
    const publicKey = await importSPKI(leaf.publicKey.toString('pem'), ALGORITHM);
    await compactVerify(jws, publicKey, { algorithms: [ALGORITHM] });
    return transaction;
  } catch (error) {
    throw createReceiptError('untrusted', `signedTransaction is invalid: ${String(error)}`);
  }
}

export async function verifyAppStoreReceipt(
  config: ReceiptConfig,
  receipt: AppStoreReceipt,
): Promise<VerifiedPurchase> {
  const root = parseCertificate(config.appStoreRootCertificate);
  const transaction = await verifyTransaction(receipt.signedTransaction, root);
  const { bundleId, productId, environment, originalTransactionId, revocationDate } = transaction;
  checkProduct(config, bundleId, productId);
  if (!config.appStoreEnvironments.includes(environment)) {
    throw createReceiptError(
      'wrongEnvironment',
      `The receipt is from environment "${environment}"`,
    );
  }
  return {
    source: 'appStore',
    purchaseId: `${environment}:${originalTransactionId}`,
    isRevoked: revocationDate !== undefined,
  };
}
