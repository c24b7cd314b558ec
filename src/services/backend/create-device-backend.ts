import { createExpoFileTransfer } from '@/services/cloud/expo-file-transfer';
import type { FileTransferDependencies } from '@/services/cloud/file-transfer';
import type { Logger } from '@/services/logging/logger';
import { unavailableBilling } from '@/services/premium/billing';

import { readBackendConfig } from './backend-config';
import type { BackendServices } from './backend-services';
import { createBackendServices } from './create-backend-services';
import { createFirebaseLoader } from './firebase-loader';

/** The phone's services for the server that the build's settings name. */
export function createDeviceBackend(
  dependencies: FileTransferDependencies,
  logger: Logger,
): BackendServices {
  const config = readBackendConfig(logger);
  return createBackendServices({
    billing: unavailableBilling,
    fileTransfer: createExpoFileTransfer(dependencies),
    firebaseLoader: config && createFirebaseLoader(config),
    functionsUrl: config && config.functionsUrl,
  });
}
