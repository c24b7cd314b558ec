import uniqueId from 'lodash/uniqueId';

import type { FileTransferDependencies } from '@/services/cloud/file-transfer';
import { createFakeMediaStore } from '@dev/fakeMediaStore';
import { createNodeFileStorage } from '@dev/node/node-file-storage';
import { createNodeFileTransfer } from '@dev/node/node-file-transfer';
import { createFakeAuthService } from '@test/fakeAuthService';
import { createFakeBackendClient } from '@test/fakeBackendClient';
import { createFakeBilling } from '@test/fakeBilling';
import { createFakeKeyValueStorage } from '@test/fakeKeyValueStorage';
import { createFakeRemoteFavourites } from '@test/fakeRemoteFavourites';

export function createTestBackend(dependencies: FileTransferDependencies, cloudDirectory: string) {
  const authService = createFakeAuthService();
  const cloud = { directory: createNodeFileStorage(cloudDirectory), filesByUserId: new Map() };
  return {
    authService,
    backendClient: createFakeBackendClient(),
    billing: createFakeBilling(createFakeKeyValueStorage(), async () => ({
      source: 'appStore',
      signedTransaction: uniqueId('transaction'),
    })),
    fileTransfer: createNodeFileTransfer(dependencies),
    mediaStore: createFakeMediaStore({ ...dependencies, authService }, cloud),
    remoteFavourites: createFakeRemoteFavourites(),
  };
}
