import { randomBytes } from 'node:crypto';
import { join } from 'node:path';

import { json, Router } from 'express';

import type { Settings } from '@functions/settings';
import type { S3Credentials } from '@functions/storage/s3-object-storage';

import { DEV_SERVER_ORIGIN, EMULATOR_DIRECTORY } from './emulator-environment';
import { createReceiptSigner } from './receipts/receipt-signer';
import { BUCKET_PATH, createStorageRouter } from './storage/storage-routes';

/**
 * Stands in for the object storage and the app stores, with keys that last until the process exits.
 * The JSON body of a POST to /receipts, if any, replaces fields of the new purchase.
 */
export function createBackendRouter(): Router {
  const signerPromise = createReceiptSigner();
  const credentials: S3Credentials = {
    region: 'us-east-1',
    accessKeyId: 'duskdial-dev',
    secretAccessKey: randomBytes(32).toString('hex'),
  };

  async function getSettings(): Promise<Settings> {
    const { receiptConfig } = await signerPromise;
    return {
      STORAGE_BUCKET_URL: `${DEV_SERVER_ORIGIN}${BUCKET_PATH}`,
      STORAGE_REGION: credentials.region,
      STORAGE_ACCESS_KEY_ID: credentials.accessKeyId,
      STORAGE_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      APPLICATION_ID: receiptConfig.applicationId,
      PREMIUM_PRODUCT_ID: receiptConfig.productId,
      APP_STORE_ENVIRONMENTS: receiptConfig.appStoreEnvironments.join(','),
      APP_STORE_ROOT_CERTIFICATE: receiptConfig.appStoreRootCertificate,
      PLAY_STORE_PUBLIC_KEY: receiptConfig.playStorePublicKey,
    };
  }

  return Router()
    .use(createStorageRouter(join(EMULATOR_DIRECTORY, 'storage'), credentials))
    .get('/function-settings', async (_request, response) => {
      response.json(await getSettings());
    })
    .post('/receipts/appStore', json(), async (request, response) => {
      const signer = await signerPromise;
      response.json(await signer.signAppStoreReceipt(request.body));
    })
    .post('/receipts/playStore', json(), async (request, response) => {
      const signer = await signerPromise;
      response.json(signer.signPlayStoreReceipt(request.body));
    });
}
