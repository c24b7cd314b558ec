import { createFirebaseAuthService } from '@/services/account/firebase-auth-service';
import { createFirestoreFavourites } from '@/services/account/firestore-favourites';
import type { FileTransfer } from '@/services/cloud/file-transfer';
import { createHttpMediaStore } from '@/services/cloud/http-media-store';
import type { Billing } from '@/services/premium/billing';

import type { BackendServices } from './backend-services';
import type { FirebaseLoader } from './firebase-loader';
import { createHttpBackendClient } from './http-backend-client';

/** `firebaseLoader` and `functionsUrl` are null in a build that has no server. */
export interface BackendOptions {
  billing: Billing;
  fileTransfer: FileTransfer;
  firebaseLoader: FirebaseLoader | null;
  functionsUrl: string | null;
}

export function createBackendServices(options: BackendOptions): BackendServices {
  const { billing, fileTransfer, firebaseLoader, functionsUrl } = options;
  const authService = createFirebaseAuthService(firebaseLoader);
  const backendClient = createHttpBackendClient(functionsUrl);
  return {
    authService,
    backendClient,
    billing,
    fileTransfer,
    mediaStore: createHttpMediaStore({ authService, backendClient }, fileTransfer),
    remoteFavourites: createFirestoreFavourites(firebaseLoader),
  };
}
