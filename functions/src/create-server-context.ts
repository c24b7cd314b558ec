import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { ServerContext } from './server-context';
import type { Settings } from './settings';
import { createS3ObjectStorage } from './storage/s3-object-storage';

/** Initializes the Admin SDK's default app, so a process calls it once. */
export function createServerContext(settings: Settings): ServerContext {
  const app = initializeApp();
  return {
    auth: getAuth(app),
    firestore: getFirestore(app),
    objectStorage: createS3ObjectStorage({
      bucketUrl: settings.STORAGE_BUCKET_URL,
      region: settings.STORAGE_REGION,
      accessKeyId: settings.STORAGE_ACCESS_KEY_ID,
      secretAccessKey: settings.STORAGE_SECRET_ACCESS_KEY,
    }),
    receiptConfig: {
      applicationId: settings.APPLICATION_ID,
      productId: settings.PREMIUM_PRODUCT_ID,
      appStoreEnvironments: settings.APP_STORE_ENVIRONMENTS.split(',').map((name) => name.trim()),
      appStoreRootCertificate: settings.APP_STORE_ROOT_CERTIFICATE,
      playStorePublicKey: settings.PLAY_STORE_PUBLIC_KEY,
    },
    getTime: Date.now,
  };
}
