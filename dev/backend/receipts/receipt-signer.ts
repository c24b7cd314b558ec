import { generateKeyPair, randomUUID, sign } from 'node:crypto';
import { promisify } from 'node:util';

import { SignJWT } from 'jose';

import type { AppStoreReceipt, PlayStoreReceipt } from '@functions/api-types';
import type { AppStoreTransaction } from '@functions/purchases/app-store-receipt';
import type { PlayStorePurchase } from '@functions/purchases/play-store-receipt';
import type { ReceiptConfig } from '@functions/purchases/receipt';

import { type ChainOverrides, createCertificateChain } from './certificate-chain';

const APPLICATION_ID = 'app.duskdial.player';
const PRODUCT_ID = 'premium';
const ENVIRONMENT = 'Sandbox';

/** Signs new purchases of premium in each store's format. */
export interface ReceiptSigner {
  /** The configuration under which the functions accept these receipts. */
  receiptConfig: ReceiptConfig;
  signAppStoreReceipt(overrides?: Partial<AppStoreTransaction>): Promise<AppStoreReceipt>;
  signPlayStoreReceipt(overrides?: Partial<PlayStorePurchase>): PlayStoreReceipt;
}

export async function createReceiptSigner(chainOverrides?: ChainOverrides): Promise<ReceiptSigner> {
  const { leaf, intermediate, root } = await createCertificateChain(chainOverrides);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  const playKeys = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  const playPublicKey = playKeys.publicKey.export({ format: 'der', type: 'spki' });

  return {
    receiptConfig: {
      applicationId: APPLICATION_ID,
      productId: PRODUCT_ID,
      appStoreEnvironments: [ENVIRONMENT],
      appStoreRootCertificate: root.certificate.toString('base64'),
      playStorePublicKey: playPublicKey.toString('base64'),
    },
    async signAppStoreReceipt(overrides) {
      const transaction: AppStoreTransaction = {
        originalTransactionId: randomUUID(),
        bundleId: APPLICATION_ID,
        productId: PRODUCT_ID,
        environment: ENVIRONMENT,
        signedDate: Date.now(),
        ...overrides,
      };
      const signedTransaction = await new SignJWT(transaction)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey);
      return { source: 'appStore', signedTransaction };
    },
    signPlayStoreReceipt(overrides) {
      const purchase: PlayStorePurchase = {
        packageName: APPLICATION_ID,
        productId: PRODUCT_ID,
        purchaseState: 0,
        purchaseToken: randomUUID(),
        ...overrides,
      };
      const purchaseJson = JSON.stringify(purchase);
      const signature = sign('sha1', Buffer.from(purchaseJson), playKeys.privateKey);
      return { source: 'playStore', purchaseJson, signature: signature.toString('base64') };
    },
  };
}
